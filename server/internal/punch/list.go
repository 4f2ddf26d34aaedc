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
	photosByItem, err := listPhotosByItem(ctx, tx, rows)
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

// listPhotosByItem returns each item's photos, starting with those of its walk item.
func listPhotosByItem(ctx context.Context, tx *db.Tx, rows []db.ListPunchItemsRow) (map[uuid.UUID][]api.Photo, error) {
	var itemIDs, walkPhotoIDs []uuid.UUID
	for _, row := range rows {
		itemIDs = append(itemIDs, row.PunchItem.ID)
		walkPhotoIDs = append(walkPhotoIDs, row.PunchItem.WalkPhotoIds...)
	}
	photosByItem, err := photo.ListByOwner(ctx, tx, itemIDs)
	if err != nil {
		return nil, err
	}
	walkPhotosByID, err := photo.ListByIDs(ctx, tx, walkPhotoIDs)
	if err != nil {
		return nil, err
	}
	for _, row := range rows {
		item := row.PunchItem
		photosByItem[item.ID] = append(photo.SelectByIDs(walkPhotosByID, item.WalkPhotoIds), photosByItem[item.ID]...)
	}
	return photosByItem, nil
}
