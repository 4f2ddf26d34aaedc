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
	photosByItem, err := photo.ListByOwner(ctx, tx, db.ConvertRows(rows, func(row db.ListPunchItemsRow) uuid.UUID { return row.PunchItem.ID }))
	if err != nil {
		return nil, err
	}
	return db.ConvertRows(rows, func(row db.ListPunchItemsRow) api.PunchItem {
		item := row.PunchItem
		return api.PunchItem{
			ID:             item.ID,
			TurnID:         item.TurnID,
			TaskID:         row.VisibleTaskID,
			Description:    item.Description,
			Trade:          item.Trade,
			ResidentDamage: item.ResidentDamage,
			Done:           item.DoneAt != nil,
			NeedsAssignee:  tx.Actor.Role.IsManager() && item.DoneAt == nil && !row.HasAssignee,
			CreatedAt:      item.CreatedAt,
			DoneAt:         item.DoneAt,
			Photos:         photosByItem[item.ID],
		}
	}), nil
}
