package turnchange

import (
	"context"
	"fmt"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

const maxTaskCount = 100

// The refusals of a task change.
var (
	ErrTaskUpdated      = apperror.New(apperror.Conflict, "task_updated", "Change not applied — task was updated.")
	errAssigneeInactive = apperror.NewInvalidField("assignee_id", "assignee_inactive", "Choose an active team member.")
	errVendorTrade      = apperror.NewInvalidField("assignee_id", "vendor_trade_mismatch", "This vendor does not do that trade.")
	errAssigneeProperty = apperror.NewInvalidField("assignee_id", "assignee_lacks_property", "This manager does not have this property.")
	errTooManyTasks     = apperror.New(apperror.Invalid, "too_many_tasks", "A turn can have up to 100 tasks.")
)

// FindTask returns the turn's task with taskID, or nil.
func (c *Change) FindTask(taskID uuid.UUID) *db.Task {
	for _, task := range c.Tasks {
		if task.ID == taskID {
			return task
		}
	}
	return nil
}

// ListUnfinishedTasks returns the tasks that are neither finished nor withdrawn.
func (c *Change) ListUnfinishedTasks() []*db.Task {
	return slices.DeleteFunc(slices.Clone(c.Tasks), func(task *db.Task) bool { return !task.Status.IsUnfinished() })
}

// IsAssignedToActor reports whether the acting user is the task's assignee.
func (c *Change) IsAssignedToActor(task *db.Task) bool {
	return optional.Equal(task.AssigneeID, &c.Tx.Actor.UserID)
}

// AddTask appends an unassigned task. The caller validates dueDate.
func (c *Change) AddTask(trade domain.Trade, scope string, dueDate civil.Date) (*db.Task, error) {
	if len(c.Tasks) >= maxTaskCount {
		return nil, errTooManyTasks
	}
	task := &db.Task{
		ID:         uuid.New(),
		OrgID:      c.Turn.OrgID,
		PropertyID: c.Turn.PropertyID,
		TurnID:     c.Turn.ID,
		Trade:      trade,
		Scope:      scope,
		Position:   len(c.Tasks),
		DueDate:    dueDate,
	}
	c.SetTaskStatus(task, domain.StatusAssigned)
	c.Tasks = append(c.Tasks, task)
	c.MarkWorkAdded()
	return task, nil
}

// SetTaskStatus sets the status and its timestamps. The caller checks the transition.
func (c *Change) SetTaskStatus(task *db.Task, status domain.TaskStatus) {
	task.Status, task.StatusChangedAt, task.FinishedAt = status, c.OccurredAt, nil
	task.DeclinedBy, task.DeclineReason = nil, ""
	task.WithdrawnForStage, task.StatusBeforeWithdrawal = nil, nil
	if task.StartedAt == nil && (status == domain.StatusStarted || status == domain.StatusFinished) {
		task.StartedAt = new(c.OccurredAt)
	}
	if status == domain.StatusFinished {
		task.FinishedAt, task.InspectionFailedAt = new(c.OccurredAt), nil
	}
	c.MarkWorkChanged()
}

// AssignTask gives an unfinished task to assigneeID, or unassigns it when assigneeID is nil, and
// notifies the previous and the new assignee.
func (c *Change) AssignTask(ctx context.Context, task *db.Task, assigneeID *uuid.UUID) error {
	if assigneeID != nil {
		membership, err := c.findActiveMembership(ctx, *assigneeID)
		switch {
		case err != nil:
			return err
		case membership == nil:
			return errAssigneeInactive
		case !membership.CanWorkAt(c.Turn.PropertyID):
			return errAssigneeProperty
		case membership.Role == domain.RoleVendor && !slices.Contains(membership.Trades, task.Trade):
			return errVendorTrade
		}
	}
	c.NotifyAssignee(domain.EventTaskUnassigned, task, nil)
	task.AssigneeID, task.StartedAt = assigneeID, nil
	c.SetTaskStatus(task, domain.StatusAssigned)
	c.NotifyAssignee(domain.EventTaskAssigned, task, nil)
	return nil
}

// ReopenTask returns a finished or withdrawn task to its assignee as assigned.
func (c *Change) ReopenTask(ctx context.Context, task *db.Task) error {
	c.SetTaskStatus(task, domain.StatusAssigned)
	c.MarkWorkAdded()
	return c.returnToAssignee(ctx, task)
}

// WithdrawUnfinishedTasks withdraws the remaining work because the turn moves to stage, and sends
// event to each assignee.
func (c *Change) WithdrawUnfinishedTasks(stage domain.Stage, event domain.NotificationEvent) {
	for _, task := range c.ListUnfinishedTasks() {
		task.WithdrawnForStage, task.StatusBeforeWithdrawal = &stage, new(task.Status)
		task.Status, task.StatusChangedAt = domain.StatusWithdrawn, c.OccurredAt
		c.NotifyAssignee(event, task, nil)
	}
}

// RestoreWithdrawnTasks undoes WithdrawUnfinishedTasks for stage, without an evaluation of the stage.
func (c *Change) RestoreWithdrawnTasks(ctx context.Context, stage domain.Stage) error {
	for _, task := range c.Tasks {
		if !optional.Equal(task.WithdrawnForStage, &stage) {
			continue
		}
		task.Status, task.StatusChangedAt = *task.StatusBeforeWithdrawal, c.OccurredAt
		task.WithdrawnForStage, task.StatusBeforeWithdrawal = nil, nil
		if err := c.returnToAssignee(ctx, task); err != nil {
			return err
		}
	}
	return nil
}

// returnToAssignee notifies the assignee of a task that is unfinished again. While the task was
// inactive, the turn's dates may have moved and the assignee may have lost their access.
func (c *Change) returnToAssignee(ctx context.Context, task *db.Task) error {
	task.DueDate = domain.MaxDate(task.DueDate, c.Turn.MoveOutDate)
	if task.DueDate.After(c.Turn.Deadline) {
		task.DueDate = c.Turn.Deadline
	}
	if task.AssigneeID == nil {
		return nil
	}
	membership, err := c.findActiveMembership(ctx, *task.AssigneeID)
	if err != nil {
		return err
	}
	if membership == nil || !membership.CanWorkAt(c.Turn.PropertyID) {
		task.AssigneeID, task.Status = nil, domain.StatusAssigned
	}
	c.NotifyAssignee(domain.EventTaskReopened, task, nil)
	return nil
}

// findActiveMembership returns nil when userID is not an active member.
func (c *Change) findActiveMembership(ctx context.Context, userID uuid.UUID) (*db.Membership, error) {
	membership, err := c.Tx.LockAssigneeMembership(ctx, userID)
	if db.IsNotFound(err) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get membership of user %s: %w", userID, err)
	}
	return &membership, nil
}
