package turn

import (
	"context"
	"fmt"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

// DateSource says who chose a new turn's move-out and lease dates.
type DateSource int

// The date sources. A later import may replace imported dates without asking.
const (
	DatesFromUser DateSource = iota
	DatesFromImport
)

var (
	errOpenTurnExists = apperror.New(apperror.Conflict, "open_turn_exists", "This unit already has an active turn.")
	errUnitArchived   = apperror.New(apperror.Conflict, "unit_archived", "This unit or its property is archived.")
)

// ScheduleTurn implements POST /turns.
func (h Handler) ScheduleTurn(ctx context.Context, request api.ScheduleTurnRequestObject) (api.ScheduleTurnResponseObject, error) {
	turn, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Turn, error) {
		turnID, err := Schedule(ctx, tx, *request.Body, DatesFromUser)
		if err != nil {
			return api.Turn{}, err
		}
		return Load(ctx, tx, turnID)
	})
	return api.ScheduleTurn201JSONResponse(turn), err
}

// Schedule creates a turn and its tasks as the acting manager, and notifies the assignees.
func Schedule(ctx context.Context, tx *db.Tx, input api.NewTurn, dateSource DateSource) (uuid.UUID, error) {
	if err := validateNewTurn(input); err != nil {
		return uuid.Nil, err
	}
	unit, err := lockAvailableUnit(ctx, tx, input.UnitID)
	if err != nil {
		return uuid.Nil, err
	}

	turnID := uuid.New()
	return turnID, tx.AsSystem(ctx, func() error {
		err := tx.InsertTurn(ctx, db.InsertTurnParams{
			ID:              turnID,
			PropertyID:      unit.PropertyID,
			UnitID:          unit.ID,
			MoveOutDate:     input.MoveOutDate,
			Deadline:        input.Deadline,
			LeaseDate:       input.LeaseDate,
			DatesEdited:     dateSource == DatesFromUser,
			MarketRentCents: unit.MarketRentCents,
		})
		if err != nil {
			return fmt.Errorf("insert turn for unit %s: %w", unit.ID, err)
		}
		return turnchange.Apply(ctx, tx, turnID, func(change *turnchange.Change) (turnchange.Entry, error) {
			params := domain.Params{"move_out_date": input.MoveOutDate, "deadline": input.Deadline}
			entry := turnchange.Entry{Kind: domain.AuditScheduleEdit, Code: "turn_scheduled", Params: params}
			return entry, addInitialTasks(ctx, change, input.Tasks)
		})
	})
}

func validateNewTurn(input api.NewTurn) error {
	schedule := domain.Schedule{
		MoveOutDate: input.MoveOutDate,
		Deadline:    input.Deadline,
		DueDates:    db.ConvertRows(input.Tasks, func(task api.NewTask) civil.Date { return task.DueDate }),
	}
	if err := schedule.Validate(); err != nil {
		return err
	}
	return domain.ValidateLeaseDate(input.LeaseDate, input.MoveOutDate)
}

// lockAvailableUnit returns a unit that can take an open turn, and keeps it so until commit.
func lockAvailableUnit(ctx context.Context, tx *db.Tx, unitID uuid.UUID) (db.Unit, error) {
	row, err := tx.LockUnitForScheduling(ctx, unitID)
	if err != nil {
		return db.Unit{}, fmt.Errorf("lock unit %s: %w", unitID, err)
	}
	details := map[string]any{"unit_id": unitID, "unit_number": row.Unit.Number}
	if row.Unit.Archived || row.PropertyArchived {
		return db.Unit{}, errUnitArchived.WithDetails(details)
	}

	openTurnID, err := tx.GetOpenTurnID(ctx, unitID)
	if db.IsNotFound(err) {
		return row.Unit, nil
	}
	if err != nil {
		return db.Unit{}, fmt.Errorf("get open turn of unit %s: %w", unitID, err)
	}
	details["turn_id"] = openTurnID
	return db.Unit{}, errOpenTurnExists.WithDetails(details)
}

// addInitialTasks adds an inspection when inputs has none. An inspection without an assignee goes to
// the scheduling manager.
func addInitialTasks(ctx context.Context, change *turnchange.Change, inputs []api.NewTask) error {
	if !slices.ContainsFunc(inputs, func(input api.NewTask) bool { return input.Trade == domain.TradeInspection }) {
		inputs = slices.Concat(inputs, []api.NewTask{{Trade: domain.TradeInspection, DueDate: change.Turn.Deadline}})
	}
	for _, input := range inputs {
		if input.Trade == domain.TradeInspection && input.AssigneeID == nil {
			input.AssigneeID = new(change.Tx.Actor.UserID)
		}
		task, err := change.AddTask(input.Trade, optional.GetTrimmed(input.Scope), input.DueDate)
		if err != nil {
			return err
		}
		if err := change.AssignTask(ctx, task, input.AssigneeID); err != nil {
			return err
		}
	}
	return nil
}
