package task

import (
	"context"
	"fmt"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

var (
	errPhotoRequired      = apperror.New(apperror.Invalid, "photo_required", "Add a photo to finish.")
	errInspectionRequired = apperror.New(apperror.Conflict, "inspection_required", "Every turn needs an inspection.")
)

func updateStatus(ctx context.Context, change *turnchange.Change, task *db.Task, update api.TaskUpdate) (turnchange.Entry, error) {
	isReassigned := update.ExpectedAssigneeID != nil && !optional.Equal(update.ExpectedAssigneeID, task.AssigneeID)
	if isReassigned || change.Turn.Stage.IsClosed() {
		return turnchange.Entry{}, turnchange.ErrTaskUpdated
	}
	change.OccurredAt = domain.ClampOccurredAt(update.OccurredAt, task.StatusChangedAt, change.Tx.Now)
	status, reason := *update.Status, optional.GetTrimmed(update.Reason)
	entry := turnchange.Entry{
		Kind:   domain.AuditTaskStatus,
		Code:   "task_" + string(status),
		Params: domain.Params{"assignee_id": task.AssigneeID},
		Body:   reason,
		Task:   task,
	}
	switch status {
	case domain.StatusAssigned:
		entry.Code = "task_reopened"
		return entry, reopenTask(ctx, change, task)
	case domain.StatusWithdrawn:
		return entry, withdrawTask(change, task)
	default:
		return entry, recordProgress(ctx, change, task, status, reason)
	}
}

// recordProgress records the assignee's own step, which a manager may enter for them.
func recordProgress(ctx context.Context, change *turnchange.Change, task *db.Task, status domain.TaskStatus, reason string) error {
	if task.AssigneeID == nil || !domain.CanTransition(task.Status, status, change.Tx.Actor.Role) {
		return turnchange.ErrTaskUpdated
	}
	if status == domain.StatusFinished {
		hasPhoto, err := change.Tx.HasTaskPhoto(ctx, task.ID)
		if err != nil {
			return fmt.Errorf("find photo of task %s: %w", task.ID, err)
		}
		if !hasPhoto {
			return errPhotoRequired
		}
	}

	change.SetTaskStatus(task, status)
	if status != domain.StatusDeclined {
		change.NotifyServiceManagers(domain.EventTaskStatusChanged, task, nil)
		return nil
	}
	task.DeclinedBy, task.DeclineReason, task.AssigneeID = task.AssigneeID, reason, nil
	change.NotifyServiceManagers(domain.EventTaskDeclined, task, domain.Params{"body": reason})
	return nil
}

func reopenTask(ctx context.Context, change *turnchange.Change, task *db.Task) error {
	if !change.Tx.Actor.Role.IsManager() {
		return apperror.ErrForbidden
	}
	if task.Status.IsUnfinished() {
		return turnchange.ErrTaskUpdated
	}
	return change.ReopenTask(ctx, task)
}

func withdrawTask(change *turnchange.Change, task *db.Task) error {
	switch {
	case !change.Tx.Actor.Role.IsManager():
		return apperror.ErrForbidden
	case !task.Status.IsUnfinished():
		return turnchange.ErrTaskUpdated
	case task.Trade == domain.TradeInspection && countInspections(change.Tasks) == 1:
		return errInspectionRequired
	}
	change.SetTaskStatus(task, domain.StatusWithdrawn)
	change.NotifyAssignee(domain.EventTaskWithdrawn, task, nil)
	return nil
}

func countInspections(tasks []*db.Task) int {
	inspectionCount := 0
	for _, task := range tasks {
		if task.Trade == domain.TradeInspection && task.Status != domain.StatusWithdrawn {
			inspectionCount++
		}
	}
	return inspectionCount
}
