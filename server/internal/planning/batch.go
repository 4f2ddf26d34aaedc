package planning

import (
	"bytes"
	"context"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/turn"
)

var errDuplicateUnit = apperror.NewInvalidField("turns", "invalid_value", "Field turns names a unit_id twice.")

// ScheduleTurns implements POST /turn-batches.
func (h Handler) ScheduleTurns(ctx context.Context, request api.ScheduleTurnsRequestObject) (api.ScheduleTurnsResponseObject, error) {
	// Every batch locks its units in the same order, so overlapping batches cannot deadlock.
	inputs := slices.SortedFunc(slices.Values(request.Body.Turns), func(a, b api.NewTurn) int {
		return bytes.Compare(a.UnitID[:], b.UnitID[:])
	})
	rows, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.ListScheduledTurnsRow, error) {
		var turnIDs []uuid.UUID
		for index, input := range inputs {
			if index > 0 && input.UnitID == inputs[index-1].UnitID {
				return nil, errDuplicateUnit
			}
			turnID, err := turn.Schedule(ctx, tx, input, turn.DatesFromUser)
			if err != nil {
				return nil, err
			}
			turnIDs = append(turnIDs, turnID)
		}
		return tx.ListScheduledTurns(ctx, turnIDs)
	})
	return api.ScheduleTurns201JSONResponse{Items: db.ConvertRows(rows, convertScheduledTurn)}, err
}

func convertScheduledTurn(row db.ListScheduledTurnsRow) api.ScheduledTurn {
	return api.ScheduledTurn{ID: row.ID, UnitID: row.UnitID, Stage: row.Stage}
}
