package task

import (
	"context"

	"cloud.google.com/go/civil"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

// AddTask implements POST /turns/{id}/tasks.
func (h Handler) AddTask(ctx context.Context, request api.AddTaskRequestObject) (api.AddTaskResponseObject, error) {
	task, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Task, error) {
		var entry turnchange.Entry
		err := turnchange.ApplyAsManager(ctx, tx, request.ID, func(change *turnchange.Change) (_ turnchange.Entry, err error) {
			entry, err = addTask(ctx, change, *request.Body)
			return entry, err
		})
		if err != nil {
			return api.Task{}, err
		}
		return Load(ctx, tx, entry.Task.ID)
	})
	return api.AddTask201JSONResponse(task), err
}

// UpdateTask implements PATCH /tasks/{id}.
func (h Handler) UpdateTask(ctx context.Context, request api.UpdateTaskRequestObject) (api.UpdateTaskResponseObject, error) {
	update := *request.Body
	editsFields := update.AssigneeID.IsSpecified() || update.DueDate != nil || update.Scope != nil
	if editsFields == (update.Status != nil) {
		return nil, apperror.ErrInvalidRequest.WithField("status")
	}
	applyUpdate := func(tx *db.Tx) error {
		return turnchange.ApplyToTask(ctx, tx, request.ID, func(change *turnchange.Change, task *db.Task) (turnchange.Entry, error) {
			if editsFields {
				return editTask(ctx, change, task, update)
			}
			return updateStatus(ctx, change, task, update)
		})
	}

	// A worker cannot read a task after declining it.
	if optional.Get(update.Status) == domain.StatusDeclined {
		return api.UpdateTask204Response{}, db.Execute(ctx, h.Pool, db.Members, applyUpdate)
	}
	task, err := db.Write(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.Task, error) {
		if err := applyUpdate(tx); err != nil {
			return api.Task{}, err
		}
		return Load(ctx, tx, request.ID)
	})
	return api.UpdateTask200JSONResponse(task), err
}

// ReportProblem implements POST /tasks/{id}/problem.
func (h Handler) ReportProblem(ctx context.Context, request api.ReportProblemRequestObject) (api.ReportProblemResponseObject, error) {
	return api.ReportProblem204Response{}, db.Execute(ctx, h.Pool, db.Members, func(tx *db.Tx) error {
		return turnchange.ApplyToTask(ctx, tx, request.ID, func(change *turnchange.Change, task *db.Task) (turnchange.Entry, error) {
			if !task.Status.IsUnfinished() {
				return turnchange.Entry{}, turnchange.ErrTaskUpdated
			}
			change.SetOccurredAt(request.Body.OccurredAt)
			entry := change.SetBlocker(request.Body.Category, optional.GetTrimmed(request.Body.Reason))
			entry.Task = task
			return entry, nil
		})
	})
}

func addTask(ctx context.Context, change *turnchange.Change, input api.NewTask) (turnchange.Entry, error) {
	if change.Turn.Stage.IsClosed() {
		return turnchange.Entry{}, turnchange.ErrTurnClosed
	}
	reason := optional.GetTrimmed(input.Reason)
	if err := extendDeadline(change, input.DueDate, reason); err != nil {
		return turnchange.Entry{}, err
	}
	task, err := change.AddTask(input.Trade, optional.GetTrimmed(input.Scope), input.DueDate)
	if err != nil {
		return turnchange.Entry{}, err
	}
	params := domain.Params{"assignee_id": input.AssigneeID, "due_date": input.DueDate}
	entry := turnchange.Entry{Kind: domain.AuditScheduleEdit, Code: "task_added", Params: params, Body: reason, Task: task}
	return entry, change.AssignTask(ctx, task, input.AssigneeID)
}

// editTask returns an entry whose params hold the fields that changed.
func editTask(ctx context.Context, change *turnchange.Change, task *db.Task, update api.TaskUpdate) (turnchange.Entry, error) {
	if !change.Tx.Actor.Role.IsManager() {
		return turnchange.Entry{}, apperror.ErrForbidden
	}
	if !task.Status.IsUnfinished() {
		return turnchange.Entry{}, turnchange.ErrTaskUpdated
	}
	reason := optional.GetTrimmed(update.Reason)
	changedFields := domain.Params{}

	if scope := optional.GetOr(optional.Trim(update.Scope), task.Scope); scope != task.Scope {
		task.Scope, changedFields["scope"] = scope, scope
	}
	dueDate := optional.GetOr(update.DueDate, task.DueDate)
	isMoved := dueDate != task.DueDate
	if isMoved {
		if err := extendDeadline(change, dueDate, reason); err != nil {
			return turnchange.Entry{}, err
		}
		task.DueDate, changedFields["due_date"] = dueDate, dueDate
	}
	if assigneeID := optional.ApplyPatch(update.AssigneeID, task.AssigneeID); !optional.Equal(assigneeID, task.AssigneeID) {
		if err := change.AssignTask(ctx, task, assigneeID); err != nil {
			return turnchange.Entry{}, err
		}
		changedFields["assignee_id"] = assigneeID
	} else if isMoved {
		change.NotifyAssignee(domain.EventTaskRescheduled, task, nil)
	}

	if len(changedFields) == 0 {
		return turnchange.Entry{}, nil
	}
	return turnchange.Entry{Kind: domain.AuditScheduleEdit, Code: "task_updated", Params: changedFields, Body: reason, Task: task}, nil
}

// extendDeadline validates dueDate and, given a reason, moves an earlier deadline to it.
func extendDeadline(change *turnchange.Change, dueDate civil.Date, reason string) error {
	if dueDate.Before(change.Turn.MoveOutDate) {
		return domain.ErrDueDateOutOfRange
	}
	if dueDate.After(change.Turn.Deadline) && reason == "" {
		return domain.ErrReasonRequired
	}
	change.Turn.Deadline = domain.MaxDate(change.Turn.Deadline, dueDate)
	return nil
}
