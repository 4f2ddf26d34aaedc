package punch

import (
	"context"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

// UpdatePunchItem implements PATCH /punch-items/{id}.
func (h Handler) UpdatePunchItem(ctx context.Context, request api.UpdatePunchItemRequestObject) (api.UpdatePunchItemResponseObject, error) {
	return api.UpdatePunchItem204Response{}, db.Execute(ctx, h.Pool, db.Members, func(tx *db.Tx) error {
		return applyToItem(ctx, tx, request.ID, func(change *turnchange.Change, item db.PunchItem) (turnchange.Entry, error) {
			return updateItem(ctx, change, item, *request.Body)
		})
	})
}

func updateItem(ctx context.Context, change *turnchange.Change, original db.PunchItem, update api.PunchItemUpdate) (turnchange.Entry, error) {
	item := original
	item.Description = optional.GetOr(optional.Trim(update.Description), item.Description)
	item.Trade = optional.GetOr(update.Trade, item.Trade)
	item.ResidentDamage = optional.GetOr(update.ResidentDamage, item.ResidentDamage)
	isTradeChanged := item.Trade != original.Trade
	if isTradeChanged && !change.Tx.Actor.Role.IsManager() {
		return turnchange.Entry{}, apperror.ErrForbidden
	}

	change.OccurredAt = domain.ClampOccurredAt(update.OccurredAt, optional.GetOr(item.DoneAt, item.CreatedAt), change.Tx.Now)
	wasDone := original.DoneAt != nil
	isDone := optional.GetOr(update.Done, wasDone)
	code := "punch_item_updated"
	switch {
	case isDone && !wasDone:
		code, item.DoneAt, item.DoneBy = "punch_item_completed", &change.OccurredAt, &change.Tx.Actor.UserID
	case wasDone && !isDone:
		code, item.DoneAt, item.DoneBy = "punch_item_reopened", nil, nil
		change.MarkWorkAdded()
	case !isTradeChanged && item.Description == original.Description && item.ResidentDamage == original.ResidentDamage:
		return turnchange.Entry{}, nil
	}
	change.MarkWorkChanged()

	if isTradeChanged {
		item.TaskID = nil
	}
	if !isDone && (wasDone || isTradeChanged) {
		task := findUnfinishedTask(change, item.Trade, item.TaskID)
		if task != nil {
			item.TaskID = &task.ID
		}
		notifyItemsAdded(change, task)
	}
	return buildEntry(code, item.Description, item.Trade), change.Tx.SavePunchItem(ctx, db.SavePunchItemParams{
		ID:             item.ID,
		TaskID:         item.TaskID,
		Description:    item.Description,
		Trade:          item.Trade,
		ResidentDamage: item.ResidentDamage,
		DoneBy:         item.DoneBy,
		DoneAt:         item.DoneAt,
	})
}
