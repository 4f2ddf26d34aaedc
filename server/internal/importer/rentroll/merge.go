package rentroll

import (
	"cmp"

	"cloud.google.com/go/civil"

	"turnstead/internal/optional"
)

// mergeRows returns false when the rows state different rents. The rows of future and former residents
// only fill in what the unit's own rows leave out.
func (b *unitBuilder) mergeRows(rows []*Unit) (Unit, bool) {
	var ownRows, residentRows []*Unit
	for _, current := range rows {
		if current.Status.describesResident() {
			residentRows = append(residentRows, current)
		} else {
			ownRows = append(ownRows, current)
		}
	}

	unit := Unit{Position: rows[0].Position, Property: rows[0].Property, Building: rows[0].Building, Number: rows[0].Number}
	hasRentConflict, hasDateConflict := false, false
	for _, current := range ownRows {
		if optional.Get(unit.RentCents) == 0 {
			unit.RentCents = cmp.Or(current.RentCents, unit.RentCents)
		}
		unit.FloorPlan, unit.Status = cmp.Or(unit.FloorPlan, current.FloorPlan), max(unit.Status, current.Status)
		unit.MoveOutDate, unit.LeaseDate = cmp.Or(unit.MoveOutDate, current.MoveOutDate), getEarlierDate(unit.LeaseDate, current.LeaseDate)
		hasRentConflict = hasRentConflict || (optional.Get(current.RentCents) != 0 && *current.RentCents != *unit.RentCents)
		hasDateConflict = hasDateConflict || (current.MoveOutDate != nil && *current.MoveOutDate != *unit.MoveOutDate)
	}
	for _, current := range residentRows {
		applyResidentRow(&unit, current)
	}

	switch {
	case hasRentConflict:
		b.addConflict(ownRows, "conflicting_rent")
	case hasDateConflict:
		b.addConflict(ownRows, "conflicting_move_out")
		unit.MoveOutDate = nil
	}
	return unit, !hasRentConflict
}

func applyResidentRow(unit, residentRow *Unit) {
	unit.FloorPlan, unit.RentCents = cmp.Or(unit.FloorPlan, residentRow.FloorPlan), cmp.Or(unit.RentCents, residentRow.RentCents)
	if residentRow.Status == statusFutureResident {
		unit.LeaseDate = getEarlierDate(unit.LeaseDate, residentRow.LeaseDate)
	}
	if residentRow.MoveOutDate == nil || (unit.Status != StatusVacant && unit.Status != StatusUnknown) {
		return
	}
	// A move-out that precedes the move-in of its row is the previous resident's.
	moveOutDate := *residentRow.MoveOutDate
	isPreviousResident := residentRow.Status == statusFormerResident || optional.Get(residentRow.LeaseDate).After(moveOutDate)
	if isPreviousResident && moveOutDate.After(optional.Get(unit.MoveOutDate)) {
		unit.MoveOutDate = &moveOutDate
	}
}

func getEarlierDate(a, b *civil.Date) *civil.Date {
	if a == nil || (b != nil && b.Before(*a)) {
		return b
	}
	return a
}
