package property

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

var (
	errUnitNumberTaken = apperror.New(
		apperror.Conflict, "unit_number_taken", "This property already has that unit number.").WithField("number")
	errUnitHasOpenTurn = apperror.New(apperror.Conflict, "unit_has_open_turn", "Lease or cancel this unit's active turn first.")
)

// ListUnits implements GET /properties/{id}/units.
func (h Handler) ListUnits(ctx context.Context, request api.ListUnitsRequestObject) (api.ListUnitsResponseObject, error) {
	rows, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.UnitDetail, error) {
		if _, err := tx.GetPropertyDetail(ctx, request.ID); err != nil {
			return nil, fmt.Errorf("get property %s: %w", request.ID, err)
		}
		return tx.ListUnits(ctx, request.ID)
	})
	return api.ListUnits200JSONResponse{Items: db.ConvertRows(rows, convertUnit)}, err
}

// CreateUnit implements POST /properties/{id}/units.
func (h Handler) CreateUnit(ctx context.Context, request api.CreateUnitRequestObject) (api.CreateUnitResponseObject, error) {
	unit, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Unit, error) {
		if _, err := tx.LockProperty(ctx, request.ID); err != nil {
			return api.Unit{}, fmt.Errorf("lock property %s: %w", request.ID, err)
		}
		unitID, err := tx.CreateUnit(ctx, db.CreateUnitParams{
			PropertyID:      request.ID,
			Number:          strings.TrimSpace(request.Body.Number),
			FloorPlan:       optional.GetTrimmed(request.Body.FloorPlan),
			MarketRentCents: request.Body.MarketRentCents,
		})
		if err != nil {
			return api.Unit{}, convertUnitWriteError(err)
		}
		return loadUnit(ctx, tx, unitID)
	})
	return api.CreateUnit201JSONResponse(unit), err
}

// UpdateUnit implements PATCH /units/{id}.
func (h Handler) UpdateUnit(ctx context.Context, request api.UpdateUnitRequestObject) (api.UpdateUnitResponseObject, error) {
	unit, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Unit, error) {
		current, err := lockUnit(ctx, tx, request.ID)
		if err != nil {
			return api.Unit{}, err
		}
		if optional.Get(request.Body.Archived) && current.OpenTurnID != nil {
			return api.Unit{}, errUnitHasOpenTurn
		}
		err = tx.UpdateUnit(ctx, db.UpdateUnitParams{
			ID:              request.ID,
			Number:          optional.Trim(request.Body.Number),
			FloorPlan:       optional.Trim(request.Body.FloorPlan),
			MarketRentCents: request.Body.MarketRentCents,
			Archived:        request.Body.Archived,
		})
		if err != nil {
			return api.Unit{}, convertUnitWriteError(err)
		}
		return loadUnit(ctx, tx, request.ID)
	})
	return api.UpdateUnit200JSONResponse(unit), err
}

// DeleteUnit implements DELETE /units/{id}.
func (h Handler) DeleteUnit(ctx context.Context, request api.DeleteUnitRequestObject) (api.DeleteUnitResponseObject, error) {
	return api.DeleteUnit204Response{}, db.Execute(ctx, h.Pool, db.Managers, func(tx *db.Tx) error {
		current, err := lockUnit(ctx, tx, request.ID)
		if err != nil {
			return err
		}
		if current.OpenTurnID != nil {
			return errUnitHasOpenTurn
		}
		return tx.DeleteUnit(ctx, request.ID)
	})
}

// lockUnit reads the unit after it holds the lock, so OpenTurnID stays true until commit.
func lockUnit(ctx context.Context, tx *db.Tx, unitID uuid.UUID) (db.UnitDetail, error) {
	if _, err := tx.LockUnit(ctx, unitID); err != nil {
		return db.UnitDetail{}, fmt.Errorf("lock unit %s: %w", unitID, err)
	}
	return tx.GetUnitDetail(ctx, unitID)
}

func convertUnitWriteError(err error) error {
	if db.ViolatesConstraint(err, "units_unique_number") {
		return errUnitNumberTaken
	}
	return fmt.Errorf("write unit: %w", err)
}

func loadUnit(ctx context.Context, tx *db.Tx, unitID uuid.UUID) (api.Unit, error) {
	row, err := tx.GetUnitDetail(ctx, unitID)
	return convertUnit(row), err
}

func convertUnit(row db.UnitDetail) api.Unit {
	return api.Unit{
		ID:              row.ID,
		PropertyID:      row.PropertyID,
		Number:          row.Number,
		FloorPlan:       row.FloorPlan,
		MarketRentCents: row.MarketRentCents,
		Archived:        row.Archived,
		OpenTurnID:      row.OpenTurnID,
		OpenTurnStage:   row.OpenTurnStage,
	}
}
