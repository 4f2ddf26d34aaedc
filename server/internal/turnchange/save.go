package turnchange

import (
	"cmp"
	"context"
	"fmt"
	"maps"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

func (c *Change) save(ctx context.Context, entry Entry) error {
	if err := c.saveTurn(ctx); err != nil {
		return err
	}
	for _, task := range c.Tasks {
		if err := c.saveTask(ctx, *task); err != nil {
			return fmt.Errorf("save task %s: %w", task.ID, err)
		}
	}
	if err := c.saveEntry(ctx, entry); err != nil {
		return fmt.Errorf("insert audit entry: %w", err)
	}
	c.publishUpdates(entry)
	c.notifyNextAssignee()
	return c.saveNotifications(ctx)
}

func (c *Change) saveTurn(ctx context.Context) error {
	turn := c.Turn
	if turn == c.originalTurn {
		return nil
	}
	return c.Tx.SaveTurn(ctx, db.SaveTurnParams{
		ID:               turn.ID,
		Stage:            turn.Stage,
		MoveOutDate:      turn.MoveOutDate,
		MoveOutReached:   turn.MoveOutReached,
		Deadline:         turn.Deadline,
		LeaseDate:        turn.LeaseDate,
		CancelledDate:    turn.CancelledDate,
		ReadyAt:          turn.ReadyAt,
		StageBeforeLease: turn.StageBeforeLease,
		DatesEdited:      turn.DatesEdited,
		MarketRentCents:  turn.MarketRentCents,
		BlockedAt:        turn.BlockedAt,
		BlockedBy:        turn.BlockedBy,
		BlockerCategory:  turn.BlockerCategory,
		BlockerReason:    turn.BlockerReason,
	})
}

func (c *Change) saveTask(ctx context.Context, task db.Task) error {
	original, existed := c.originalTasks[task.ID]
	if task == original {
		return nil
	}
	if err := c.Tx.SaveTask(ctx, db.SaveTaskParams(task)); err != nil {
		return err
	}
	wasUnfinished := existed && original.Status.IsUnfinished()
	if task.Status.IsUnfinished() && !wasUnfinished {
		params := db.AttachOpenPunchItemsParams{TaskID: task.ID, TurnID: task.TurnID, Trade: task.Trade}
		if err := c.Tx.AttachOpenPunchItems(ctx, params); err != nil {
			return fmt.Errorf("attach open punch items: %w", err)
		}
	}
	if task.ReworkCount > original.ReworkCount {
		params := db.MarkAssignmentForReworkParams{TaskID: task.ID, FinishedAt: original.FinishedAt}
		if err := c.Tx.MarkAssignmentForRework(ctx, params); err != nil {
			return fmt.Errorf("mark assignment for rework: %w", err)
		}
	}
	return c.saveAssignmentHistory(ctx, original, task)
}

// saveAssignmentHistory keeps one task_assignments row current for as long as a task is unfinished and assigned.
func (c *Change) saveAssignmentHistory(ctx context.Context, original, task db.Task) error {
	previousID, currentID := getResponsibleUserID(original), getResponsibleUserID(task)
	assignmentChanged := !optional.Equal(previousID, currentID)

	if previousID != nil && (assignmentChanged || task.Status != original.Status) {
		params := db.UpdateCurrentTaskAssignmentParams{TaskID: task.ID}
		switch task.Status {
		case domain.StatusAccepted, domain.StatusStarted:
			params.AcceptedAt = &c.OccurredAt
		case domain.StatusFinished:
			params.FinishedAt = &c.OccurredAt
		case domain.StatusDeclined:
			params.DeclinedAt = &c.OccurredAt
		}
		if assignmentChanged {
			params.EndedAt = &c.OccurredAt
		}
		if err := c.Tx.UpdateCurrentTaskAssignment(ctx, params); err != nil {
			return fmt.Errorf("update current assignment: %w", err)
		}
	}

	if currentID == nil || !assignmentChanged {
		return nil
	}
	return c.Tx.StartTaskAssignment(ctx, db.StartTaskAssignmentParams{
		PropertyID: task.PropertyID, TurnID: task.TurnID, TaskID: task.ID, AssigneeID: *currentID, AssignedAt: c.OccurredAt,
	})
}

func getResponsibleUserID(task db.Task) *uuid.UUID {
	if !task.Status.IsUnfinished() {
		return nil
	}
	return task.AssigneeID
}

func (c *Change) saveEntry(ctx context.Context, entry Entry) error {
	row := db.InsertAuditEntryParams{
		ID:               cmp.Or(entry.ID, uuid.New()),
		PropertyID:       c.Turn.PropertyID,
		TurnID:           c.Turn.ID,
		Kind:             entry.Kind,
		Code:             entry.Code,
		Params:           domain.Params{},
		Body:             entry.Body,
		RetractedEntryID: entry.RetractedEntryID,
		OccurredAt:       c.OccurredAt,
	}
	maps.Copy(row.Params, entry.Params)
	if entry.Task != nil {
		row.TaskID, row.Params["trade"] = &entry.Task.ID, entry.Task.Trade
	}
	if c.Turn.Stage != c.originalTurn.Stage {
		row.Params["from_stage"], row.Params["to_stage"] = c.originalTurn.Stage, c.Turn.Stage
	}
	if c.Turn.Deadline != c.originalTurn.Deadline {
		row.Params["from_deadline"], row.Params["to_deadline"] = c.originalTurn.Deadline, c.Turn.Deadline
	}
	return c.Tx.InsertAuditEntry(ctx, row)
}
