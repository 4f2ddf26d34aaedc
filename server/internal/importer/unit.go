package importer

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/importer/rentroll"
	"turnstead/internal/optional"
)

type plannedUnit struct {
	source *rentroll.Unit
	target *targetProperty
	// existing is nil for a new unit.
	existing *db.Unit

	// These are the values after the import.
	id        uuid.UUID
	number    string
	floorPlan string
	rentCents int
}

// unitIndex holds one property's units by lower-case number.
type unitIndex map[string]*db.Unit

func (p *plan) planUnits(ctx context.Context, tx *db.Tx) error {
	indexes, err := p.loadUnitIndexes(ctx, tx)
	if err != nil {
		return err
	}

	type unitKey struct {
		target *targetProperty
		number string
	}
	isPlanned := map[unitKey]bool{}
	for _, current := range p.groups {
		index := indexes[optional.Get(current.target.id)]
		for _, source := range current.units {
			existing := cmp.Or(index[strings.ToLower(source.GetQualifiedNumber())], index[strings.ToLower(source.Number)])
			unit := newPlannedUnit(source, current.target, existing)
			key := unitKey{target: current.target, number: strings.ToLower(unit.number)}
			if isPlanned[key] {
				p.addProblem(source, "duplicate_unit")
				continue
			}
			isPlanned[key] = true
			p.units = append(p.units, unit)
		}
	}
	return nil
}

func (p *plan) loadUnitIndexes(ctx context.Context, tx *db.Tx) (map[uuid.UUID]unitIndex, error) {
	indexes := map[uuid.UUID]unitIndex{}
	var propertyIDs []uuid.UUID
	for _, current := range p.groups {
		if propertyID := current.target.id; propertyID != nil {
			indexes[*propertyID], propertyIDs = unitIndex{}, append(propertyIDs, *propertyID)
		}
	}
	units, err := tx.ListUnitsOfProperties(ctx, propertyIDs)
	if err != nil {
		return nil, fmt.Errorf("list units of %d properties: %w", len(propertyIDs), err)
	}

	// A unit that was typed as "Unit 101" is also found as "101", unless another unit has that number.
	for _, unit := range units {
		index, number := indexes[unit.PropertyID], strings.ToLower(unit.Number)
		index[number] = &unit
		if shortNumber := rentroll.TrimUnitPrefix(number); index[shortNumber] == nil {
			index[shortNumber] = &unit
		}
	}
	return indexes, nil
}

// newPlannedUnit keeps an existing floor plan or rent when the file has none, or a rent of 0.
func newPlannedUnit(source *rentroll.Unit, target *targetProperty, existing *db.Unit) *plannedUnit {
	base := optional.GetOr(existing, db.Unit{ID: uuid.New(), Number: source.Number})
	return &plannedUnit{
		source:    source,
		target:    target,
		existing:  existing,
		id:        base.ID,
		number:    base.Number,
		floorPlan: cmp.Or(source.FloorPlan, base.FloorPlan),
		rentCents: cmp.Or(optional.Get(source.RentCents), base.MarketRentCents),
	}
}

func (u *plannedUnit) getChange() api.ImportRowChange {
	switch {
	case u.existing == nil:
		return api.ImportRowChangeNew
	case u.floorPlan != u.existing.FloorPlan || u.rentCents != u.existing.MarketRentCents:
		return api.ImportRowChangeChanged
	default:
		return api.ImportRowChangeUnchanged
	}
}

func (p *plan) groupUnitsByChange() map[api.ImportRowChange][]*plannedUnit {
	return db.GroupRows(p.units, (*plannedUnit).getChange)
}
