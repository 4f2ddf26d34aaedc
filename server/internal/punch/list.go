package punch

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/photo"
)

// ListByTurns returns the punch items of turnIDs that the actor may see, with their photos.
func ListByTurns(ctx context.Context, tx *db.Tx, turnIDs []uuid.UUID) ([]api.PunchItem, error) {
	rows, err := tx.ListPunchItems(ctx, turnIDs)
	if err != nil {
		return nil, fmt.Errorf("list punch items of %d turns: %w", len(turnIDs), err)
	}
	photosByOwner, err := photo.ListByOwner(ctx, tx, db.ConvertRows(rows, func(row db.PunchItem) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	return db.ConvertRows(rows, func(row db.PunchItem) api.PunchItem {
		return api.PunchItem{
			ID:             row.ID,
			TurnID:         row.TurnID,
			TaskID:         row.TaskID,
			Description:    row.Description,
			Trade:          row.Trade,
			ResidentDamage: row.ResidentDamage,
			Done:           row.DoneAt != nil,
			Photos:         photosByOwner[row.ID],
		}
	}), nil
}
