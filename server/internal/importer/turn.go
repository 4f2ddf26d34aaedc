package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/importer/rentroll"
	"turnstead/internal/optional"
)

// maxDaysFromToday is about 10 years, the limit that the router applies to a date in a JSON request.
const maxDaysFromToday = 3650

type existingTurn = db.ListTurnDatesOfUnitsRow

// plannedTurn is a turn to create, or new dates for an open turn.
type plannedTurn struct {
	unit *plannedUnit
	// existing is nil for a new turn.
	existing    *existingTurn
	moveOutDate civil.Date
	leaseDate   *civil.Date
}

func (p *plan) planTurns(ctx context.Context, tx *db.Tx) error {
	datedUnits := slices.DeleteFunc(slices.Clone(p.units), func(unit *plannedUnit) bool {
		return unit.source.MoveOutDate == nil && unit.source.LeaseDate == nil
	})
	turns, err := tx.ListTurnDatesOfUnits(ctx, db.ConvertRows(datedUnits, getUnitID))
	if err != nil {
		return fmt.Errorf("list turns of %d units: %w", len(datedUnits), err)
	}
	turnsByUnitID := db.GroupRows(turns, func(turn existingTurn) uuid.UUID { return turn.UnitID })

	for _, unit := range datedUnits {
		switch turn, isProposed := proposeTurn(unit, turnsByUnitID[unit.id]); {
		case !isProposed:
		case turn.hasDistantDate():
			p.addProblem(unit.source, "distant_date")
		case domain.ValidateLeaseDate(turn.leaseDate, turn.moveOutDate) != nil:
			p.addProblem(unit.source, "lease_before_move_out")
		case unit.target.isArchived || optional.Get(unit.existing).Archived:
			p.addProblem(unit.source, "archived_unit")
		default:
			p.turns = append(p.turns, turn)
		}
	}
	return nil
}

func getUnitID(unit *plannedUnit) uuid.UUID {
	return unit.id
}

func proposeTurn(unit *plannedUnit, turns []existingTurn) (plannedTurn, bool) {
	source := unit.source
	if source.MoveOutDate != nil && slices.ContainsFunc(turns, func(turn existingTurn) bool { return coversMoveOut(turn, *source.MoveOutDate) }) {
		return plannedTurn{}, false
	}
	if index := slices.IndexFunc(turns, func(turn existingTurn) bool { return !turn.Stage.IsClosed() }); index >= 0 {
		return proposeDates(unit, &turns[index])
	}
	if !needsTurn(source, unit.target.today) {
		return plannedTurn{}, false
	}
	return plannedTurn{unit: unit, moveOutDate: *source.MoveOutDate, leaseDate: source.LeaseDate}, true
}

// coversMoveOut reports whether turn is closed and has already dealt with moveOutDate.
func coversMoveOut(turn existingTurn, moveOutDate civil.Date) bool {
	wasLeasedAfterwards := turn.Stage == domain.StageLeased && optional.Get(turn.LeaseDate).After(moveOutDate)
	return wasLeasedAfterwards || (turn.Stage.IsClosed() && turn.MoveOutDate == moveOutDate)
}

func needsTurn(unit *rentroll.Unit, today civil.Date) bool {
	if unit.MoveOutDate == nil {
		return false
	}
	switch unit.Status {
	case rentroll.StatusNotice, rentroll.StatusVacant:
		return true
	case rentroll.StatusOccupied:
		return !unit.MoveOutDate.Before(today)
	case rentroll.StatusUnknown:
		return unit.LeaseDate == nil || unit.LeaseDate.After(today)
	default:
		return false
	}
}

// proposeDates keeps each date of the open turn that the file does not state.
func proposeDates(unit *plannedUnit, existing *existingTurn) (plannedTurn, bool) {
	turn := plannedTurn{unit: unit, existing: existing, moveOutDate: existing.MoveOutDate, leaseDate: cmp.Or(unit.source.LeaseDate, existing.LeaseDate)}
	if needsTurn(unit.source, unit.target.today) {
		turn.moveOutDate = *unit.source.MoveOutDate
	}
	return turn, turn.changesMoveOut() || turn.changesLeaseDate()
}

func (t plannedTurn) hasDistantDate() bool {
	today := t.unit.target.today
	lastDate := domain.MaxDate(t.moveOutDate, optional.GetOr(t.leaseDate, t.moveOutDate))
	return today.DaysSince(t.moveOutDate) > maxDaysFromToday || lastDate.DaysSince(today) > maxDaysFromToday
}

func (t plannedTurn) changesMoveOut() bool {
	return t.moveOutDate != t.existing.MoveOutDate
}

func (t plannedTurn) changesLeaseDate() bool {
	return !optional.Equal(t.leaseDate, t.existing.LeaseDate)
}

func (t plannedTurn) listWarnings() []api.ImportWarning {
	warnings := []api.ImportWarning{}
	if t.existing == nil {
		return warnings
	}
	stage := t.existing.Stage
	if t.existing.DatesEdited {
		warnings = append(warnings, api.ImportWarningDatesEdited)
	}
	if t.changesMoveOut() && stage != domain.StageNotice && stage != domain.StageVacant {
		warnings = append(warnings, api.ImportWarningWorkStarted)
	}
	if t.changesLeaseDate() && (stage == domain.StageReady || !optional.Get(t.leaseDate).After(t.unit.target.today)) {
		warnings = append(warnings, api.ImportWarningClosesTurn)
	}
	return warnings
}

// getKey identifies the proposal as the user saw it, so a selection does not apply to a turn that changed since.
func (t plannedTurn) getKey() string {
	if t.existing == nil {
		return fmt.Sprintf("new %.31s %d", t.unit.source.SheetName, t.unit.source.RowNumber)
	}
	return fmt.Sprintf("%s %s %s %s", t.existing.ID, t.existing.MoveOutDate, optional.Get(t.existing.LeaseDate), t.listWarnings())
}
