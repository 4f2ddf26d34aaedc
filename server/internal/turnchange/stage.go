package turnchange

import (
	"context"
	"slices"
	"time"

	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// MarkWorkChanged makes Apply evaluate the stage, which can then move forward. Task methods call it
// themselves; an action calls it after it completes a punch item.
func (c *Change) MarkWorkChanged() {
	c.workChanged = true
}

// MarkWorkAdded is MarkWorkChanged for new or reopened work, which can also move the stage back.
func (c *Change) MarkWorkAdded() {
	c.workChanged, c.workAdded = true, true
}

// MarkReady moves the turn to ready, and on to leased when it is pre-leased.
func (c *Change) MarkReady(readyAt time.Time) {
	c.Turn.Stage, c.Turn.ReadyAt = domain.StageReady, &readyAt
	c.ClearBlocker()
	c.NotifyManagers(domain.EventTurnReady, nil, nil)
	if c.Turn.LeaseDate != nil {
		c.MarkLeased()
	}
}

// MarkLeased closes the turn as leased and records the stage that a rollback restores.
func (c *Change) MarkLeased() {
	c.Turn.StageBeforeLease = new(c.Turn.Stage)
	c.Turn.Stage = domain.StageLeased
	c.ClearBlocker()
}

// ConvertTaskState returns the fields of task that the domain rules read.
func ConvertTaskState(task db.Task) domain.TaskState {
	return domain.TaskState{Trade: task.Trade, Status: task.Status, DueDate: task.DueDate}
}

// ListTaskStates returns ConvertTaskState of every task.
func (c *Change) ListTaskStates() []domain.TaskState {
	states := make([]domain.TaskState, len(c.Tasks))
	for index, task := range c.Tasks {
		states[index] = ConvertTaskState(*task)
	}
	return states
}

// evaluateStage runs only after a change to the work or the arrival of move-out, so a rollback holds
// until the next of those.
func (c *Change) evaluateStage(ctx context.Context) error {
	c.Turn.MoveOutReached = !c.Today.Before(c.Turn.MoveOutDate)
	moveOutArrived := c.Turn.MoveOutReached && !c.originalTurn.MoveOutReached
	if c.Turn.Stage.IsClosed() || (!c.workChanged && !moveOutArrived) {
		return nil
	}

	doneTimes, err := c.Tx.ListPunchItemDoneTimes(ctx, c.Turn.ID)
	if err != nil {
		return err
	}
	progress := domain.Progress{MoveOutReached: c.Turn.MoveOutReached, Tasks: c.ListTaskStates()}
	for _, doneAt := range doneTimes {
		if doneAt == nil {
			progress.OpenPunchItemCount++
		}
	}

	switch stage := domain.EvaluateStage(c.Turn.Stage, progress, c.workAdded); stage {
	case c.Turn.Stage:
		return nil
	case domain.StageReady:
		c.MarkReady(c.findCompletionTime(doneTimes))
		return nil
	default:
		c.Turn.Stage, c.Turn.ReadyAt = stage, nil
		return c.restoreInspection(ctx)
	}
}

// findCompletionTime returns the latest of move-out, the tasks' last events and doneTimes, none of which is nil.
func (c *Change) findCompletionTime(doneTimes []*time.Time) time.Time {
	times := []time.Time{c.GetStartOfDay(c.Turn.MoveOutDate)}
	for _, task := range c.Tasks {
		times = append(times, task.StatusChangedAt)
	}
	for _, doneAt := range doneTimes {
		times = append(times, *doneAt)
	}
	return slices.MaxFunc(times, time.Time.Compare)
}

// restoreInspection restores an inspection that a manual advance to ready withdrew, because a turn
// that is not ready always has one. The advance's other withdrawals become permanent.
func (c *Change) restoreInspection(ctx context.Context) error {
	for _, task := range c.Tasks {
		if task.Trade != domain.TradeInspection {
			task.WithdrawnForStage, task.StatusBeforeWithdrawal = nil, nil
		}
	}
	return c.RestoreWithdrawnTasks(ctx, domain.StageReady)
}
