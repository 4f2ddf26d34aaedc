package punch

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

const maxItemCount = 1000

var errTooManyItems = apperror.New(apperror.Invalid, "too_many_punch_items", "A turn can have up to 1,000 punch items.")

// NewItem is a punch item to add.
type NewItem struct {
	// ID is generated when it is zero.
	ID              uuid.UUID
	PreferredTaskID *uuid.UUID
	Description     string
	Trade           domain.Trade
	ResidentDamage  bool
	WalkPhotoIDs    []uuid.UUID
}

// AddPunchItem implements POST /punch-items.
func (h Handler) AddPunchItem(ctx context.Context, request api.AddPunchItemRequestObject) (api.AddPunchItemResponseObject, error) {
	input := *request.Body
	item := NewItem{
		ID:              cmp.Or(optional.Get(input.ID), uuid.New()),
		PreferredTaskID: input.TaskID,
		Description:     strings.TrimSpace(input.Description),
		Trade:           input.Trade,
		ResidentDamage:  optional.Get(input.ResidentDamage),
	}
	itemID, err := db.Write(ctx, h.Pool, db.Members, func(tx *db.Tx) (uuid.UUID, error) {
		applyAction := applyAsAssignee
		if tx.Actor.Role.IsManager() {
			applyAction = turnchange.ApplyAsManager
		}
		return item.ID, applyAction(ctx, tx, input.TurnID, func(change *turnchange.Change) (turnchange.Entry, error) {
			if change.Turn.Stage.IsClosed() {
				return turnchange.Entry{}, turnchange.ErrTurnClosed
			}
			change.SetOccurredAt(input.OccurredAt)
			return buildEntry("punch_item_added", item.Description, item.Trade), AddItems(ctx, change, []NewItem{item})
		})
	})
	return api.AddPunchItem201JSONResponse{ID: itemID}, err
}

// applyAsAssignee is turnchange.Apply for a worker who has a task on the turn that is not withdrawn.
func applyAsAssignee(ctx context.Context, tx *db.Tx, turnID uuid.UUID, action turnchange.Action) error {
	return turnchange.Apply(ctx, tx, turnID, func(change *turnchange.Change) (turnchange.Entry, error) {
		hasTask := slices.ContainsFunc(change.Tasks, func(task *db.Task) bool {
			return change.IsAssignedToActor(task) && task.Status != domain.StatusWithdrawn
		})
		if !hasTask {
			return turnchange.Entry{}, apperror.ErrNotFound
		}
		return action(change)
	})
}

// AddItems adds items to an open turn, attaches each to an unfinished task of its trade, and notifies
// the people who have to act on them.
func AddItems(ctx context.Context, change *turnchange.Change, items []NewItem) error {
	if len(items) == 0 {
		return nil
	}
	existingCount, err := change.Tx.CountPunchItems(ctx, change.Turn.ID)
	if err != nil {
		return fmt.Errorf("count punch items of turn %s: %w", change.Turn.ID, err)
	}
	if existingCount+len(items) > maxItemCount {
		return errTooManyItems
	}

	rows := make([]db.InsertPunchItemsParams, len(items))
	itemTasks := make([]*db.Task, len(items))
	for index, item := range items {
		rows[index] = db.InsertPunchItemsParams{
			ID:             cmp.Or(item.ID, uuid.New()),
			PropertyID:     change.Turn.PropertyID,
			TurnID:         change.Turn.ID,
			Description:    item.Description,
			Trade:          item.Trade,
			ResidentDamage: item.ResidentDamage,
			WalkPhotoIds:   append([]uuid.UUID{}, item.WalkPhotoIDs...),
			CreatedAt:      change.OccurredAt,
		}
		if task := findUnfinishedTask(change, item.Trade, item.PreferredTaskID); task != nil {
			rows[index].TaskID, itemTasks[index] = &task.ID, task
		}
	}
	if err := change.Tx.InsertPunchItems(ctx, rows).Close(); err != nil {
		return fmt.Errorf("insert %d punch items: %w", len(rows), err)
	}
	change.MarkWorkAdded()
	notifyItemsAdded(change, itemTasks...)
	return nil
}
