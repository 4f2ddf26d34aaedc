package punch

import (
	"context"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

var errItemDone = apperror.New(apperror.Conflict, "punch_item_done", "This punch item is already done.")

// AssignPunchItem implements POST /punch-items/{id}/assignment.
func (h Handler) AssignPunchItem(ctx context.Context, request api.AssignPunchItemRequestObject) (api.AssignPunchItemResponseObject, error) {
	return api.AssignPunchItem204Response{}, db.Execute(ctx, h.Pool, db.Managers, func(tx *db.Tx) error {
		return applyToItem(ctx, tx, request.ID, func(change *turnchange.Change, item db.PunchItem) (turnchange.Entry, error) {
			return assignItem(ctx, change, item, request.Body.AssigneeID)
		})
	})
}

func assignItem(ctx context.Context, change *turnchange.Change, item db.PunchItem, assigneeID *uuid.UUID) (turnchange.Entry, error) {
	if item.DoneAt != nil {
		return turnchange.Entry{}, errItemDone
	}
	var err error
	task := findUnfinishedTask(change, item.Trade, item.TaskID)
	switch {
	case task == nil:
		task, err = reopenOrAddTask(ctx, change, item, assigneeID)
	case !optional.Equal(item.TaskID, &task.ID):
		err = attachOpenItems(ctx, change, task)
	case !isReassignment(task, assigneeID):
		return turnchange.Entry{}, nil
	}
	if err != nil {
		return turnchange.Entry{}, err
	}
	if isReassignment(task, assigneeID) {
		if err := change.AssignTask(ctx, task, assigneeID); err != nil {
			return turnchange.Entry{}, err
		}
	}
	entry := buildEntry("punch_item_assigned", item.Description, item.Trade)
	entry.Task, entry.Params["assignee_id"] = task, task.AssigneeID
	return entry, nil
}

func isReassignment(task *db.Task, assigneeID *uuid.UUID) bool {
	return assigneeID != nil && !optional.Equal(assigneeID, task.AssigneeID)
}

// reopenOrAddTask adds a task only when the trade has no finished one. It is due on the next working
// day, within the turn's dates.
func reopenOrAddTask(ctx context.Context, change *turnchange.Change, item db.PunchItem, assigneeID *uuid.UUID) (*db.Task, error) {
	if task := findFinishedTask(change, item); task != nil {
		// The previous assignee is not notified of work that goes to someone else.
		if isReassignment(task, assigneeID) {
			task.AssigneeID = nil
		}
		return task, change.ReopenTask(ctx, task)
	}
	dueDate := change.Calendar.AddWorkingDays(domain.MaxDate(change.Today, change.Turn.MoveOutDate), 1)
	if dueDate.After(change.Turn.Deadline) {
		dueDate = change.Turn.Deadline
	}
	return change.AddTask(item.Trade, "", dueDate)
}
