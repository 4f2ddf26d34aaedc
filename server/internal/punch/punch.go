// Package punch manages punch items and failed inspections.
package punch

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

// Handler serves the punch operations.
type Handler struct {
	Pool *db.Pool
}

// applyToItem is turnchange.Apply on the open turn of a punch item that the actor can read.
func applyToItem(
	ctx context.Context, tx *db.Tx, itemID uuid.UUID, action func(*turnchange.Change, db.PunchItem) (turnchange.Entry, error),
) error {
	visibleItem, err := tx.GetPunchItem(ctx, itemID)
	if err != nil {
		return fmt.Errorf("get punch item %s: %w", itemID, err)
	}
	return turnchange.Apply(ctx, tx, visibleItem.TurnID, func(change *turnchange.Change) (turnchange.Entry, error) {
		// The item or its task may have changed before the turn was locked.
		item, err := tx.GetPunchItem(ctx, itemID)
		switch {
		case err != nil:
			return turnchange.Entry{}, fmt.Errorf("reload punch item %s: %w", itemID, err)
		case !canAccessItem(change, item):
			return turnchange.Entry{}, turnchange.ErrTaskUpdated
		case change.Turn.Stage.IsClosed():
			return turnchange.Entry{}, turnchange.ErrTurnClosed
		}
		return action(change, item)
	})
}

func canAccessItem(change *turnchange.Change, item db.PunchItem) bool {
	return change.Tx.Actor.Role.IsManager() || slices.ContainsFunc(change.Tasks, func(task *db.Task) bool {
		return change.IsAssignedToActor(task) && (task.Trade == domain.TradeInspection || optional.Equal(item.TaskID, &task.ID))
	})
}

// findTask returns a task of trade whose status matches, or nil. Among several it prefers
// preferredID, then the actor's own, then the first in working order.
func findTask(change *turnchange.Change, trade domain.Trade, preferredID *uuid.UUID, matchStatus func(domain.TaskStatus) bool) *db.Task {
	var found *db.Task
	for _, task := range change.Tasks {
		switch {
		case task.Trade != trade || !matchStatus(task.Status):
			continue
		case optional.Equal(preferredID, &task.ID):
			return task
		case found == nil || (change.IsAssignedToActor(task) && !change.IsAssignedToActor(found)):
			found = task
		}
	}
	return found
}

func findUnfinishedTask(change *turnchange.Change, trade domain.Trade, preferredID *uuid.UUID) *db.Task {
	return findTask(change, trade, preferredID, domain.TaskStatus.IsUnfinished)
}

func findFinishedTask(change *turnchange.Change, item db.PunchItem) *db.Task {
	return findTask(change, item.Trade, item.TaskID, func(status domain.TaskStatus) bool { return status == domain.StatusFinished })
}

// attachOpenItems gives task the open items of its trade that have no unfinished task.
func attachOpenItems(ctx context.Context, change *turnchange.Change, task *db.Task) error {
	params := db.AttachOpenPunchItemsParams{TaskID: task.ID, TurnID: task.TurnID, Trade: task.Trade}
	if err := change.Tx.AttachOpenPunchItems(ctx, params); err != nil {
		return fmt.Errorf("attach open punch items to task %s: %w", task.ID, err)
	}
	return nil
}

// notifyItemsAdded takes the task of each added item, or nil for an item without one. It sends one
// notification to each task's assignee, and one to the service managers for the items that nobody has.
func notifyItemsAdded(change *turnchange.Change, itemTasks ...*db.Task) {
	countsByTask, unassignedCount := map[*db.Task]int{}, 0
	for _, task := range itemTasks {
		if task == nil || task.AssigneeID == nil {
			unassignedCount++
		} else {
			countsByTask[task]++
		}
	}
	for task, itemCount := range countsByTask {
		change.NotifyAssignee(domain.EventPunchItemsAdded, task, domain.Params{"count": itemCount})
	}
	if unassignedCount > 0 {
		change.NotifyServiceManagers(domain.EventPunchItemsAdded, nil, domain.Params{"count": unassignedCount})
	}
}

func buildEntry(code, description string, trade domain.Trade) turnchange.Entry {
	return turnchange.Entry{Kind: domain.AuditPunchItem, Code: code, Params: domain.Params{"trade": trade}, Body: description}
}
