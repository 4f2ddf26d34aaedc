// Package turnchange is the one path by which a turn or its tasks change. Apply locks the turn, lets
// an action edit it in memory, evaluates the stage, and saves the result with one audit entry, its
// notifications and its live events.
package turnchange

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// ErrTurnClosed refuses a change that needs an open turn.
var ErrTurnClosed = apperror.New(apperror.Conflict, "turn_closed", "This turn is closed.")

// Entry is the audit entry of one action. An Entry without a Kind means that the action changed nothing.
type Entry struct {
	// ID is generated when it is zero.
	ID               uuid.UUID
	Kind             domain.AuditKind
	Code             string
	Params           domain.Params
	Body             string
	Task             *db.Task
	RetractedEntryID *uuid.UUID
}

// Action edits a locked turn and describes what it did. It runs under the system role.
type Action func(change *Change) (Entry, error)

// Change is a locked turn. Apply saves edits to Turn and Tasks.
type Change struct {
	Tx   *db.Tx
	Turn db.Turn
	// Tasks are in working order: by due date and position, with inspections last.
	Tasks    []*db.Task
	Calendar domain.Calendar
	// Today is the current date at the property.
	Today civil.Date
	// OccurredAt is when the user acted, which for a queued mutation is before Tx.Now.
	OccurredAt time.Time

	location      *time.Location
	propertyName  string
	unitNumber    string
	managers      []db.ListPropertyManagersRow
	originalTurn  db.Turn
	originalTasks map[uuid.UUID]db.Task
	notifications []notification
	workChanged   bool
	workAdded     bool
}

// Apply runs action on the turn. The caller must have authorized access to turnID.
func Apply(ctx context.Context, tx *db.Tx, turnID uuid.UUID, action Action) error {
	if err := tx.UseGenericPlans(ctx); err != nil {
		return err
	}
	return tx.AsSystem(ctx, func() error {
		change, err := lockTurn(ctx, tx, turnID)
		if err != nil {
			return fmt.Errorf("lock turn %s: %w", turnID, err)
		}
		entry, err := action(change)
		if err != nil || entry.Kind == "" {
			return err
		}
		if err := change.evaluateStage(ctx); err != nil {
			return fmt.Errorf("evaluate stage of turn %s: %w", turnID, err)
		}
		if err := change.save(ctx, entry); err != nil {
			return fmt.Errorf("save %s on turn %s: %w", entry.Code, turnID, err)
		}
		return nil
	})
}

// ApplyAsManager is Apply after a check that the acting manager can see the turn.
func ApplyAsManager(ctx context.Context, tx *db.Tx, turnID uuid.UUID, action Action) error {
	if err := tx.UseGenericPlans(ctx); err != nil {
		return err
	}
	if _, err := tx.GetVisibleTurnID(ctx, turnID); err != nil {
		return fmt.Errorf("get turn %s: %w", turnID, err)
	}
	return Apply(ctx, tx, turnID, action)
}

// ApplyToTask is Apply on the turn of a task, for a manager who can see it or for its current assignee.
func ApplyToTask(ctx context.Context, tx *db.Tx, taskID uuid.UUID, action func(*Change, *db.Task) (Entry, error)) error {
	if err := tx.UseGenericPlans(ctx); err != nil {
		return err
	}
	turnID, err := tx.GetTaskTurnID(ctx, taskID)
	if err != nil {
		return fmt.Errorf("get turn of task %s: %w", taskID, err)
	}
	return Apply(ctx, tx, turnID, func(change *Change) (Entry, error) {
		task := change.FindTask(taskID)
		if !tx.Actor.Role.IsManager() && !change.IsAssignedToActor(task) {
			return Entry{}, ErrTaskUpdated
		}
		return action(change, task)
	})
}

// lockTurn reads the tasks in a statement after the lock, so that it sees the previous holder's commit.
func lockTurn(ctx context.Context, tx *db.Tx, turnID uuid.UUID) (*Change, error) {
	row, err := tx.LockTurn(ctx, turnID)
	if err != nil {
		return nil, err
	}
	tasks, err := tx.ListTasksOfTurn(ctx, turnID)
	if err != nil {
		return nil, err
	}
	managers, err := tx.ListPropertyManagers(ctx, row.Property.ID)
	if err != nil {
		return nil, err
	}
	location, err := time.LoadLocation(row.Property.TimeZone)
	if err != nil {
		return nil, err
	}

	change := &Change{
		Tx:            tx,
		Turn:          row.Turn,
		Calendar:      domain.Calendar{WorkingDays: row.Property.WorkingDays, NonWorkingDates: row.Property.NonWorkingDates},
		Today:         civil.DateOf(tx.Now.In(location)),
		OccurredAt:    tx.Now,
		location:      location,
		propertyName:  row.Property.Name,
		unitNumber:    row.UnitNumber,
		managers:      managers,
		originalTurn:  row.Turn,
		originalTasks: make(map[uuid.UUID]db.Task, len(tasks)),
	}
	for _, task := range tasks {
		change.originalTasks[task.ID] = task
		change.Tasks = append(change.Tasks, &task)
	}
	return change, nil
}

// SetOccurredAt sets OccurredAt to the time that a phone reports, limited to the life of the turn.
func (c *Change) SetOccurredAt(occurredAt *time.Time) {
	c.OccurredAt = domain.ClampOccurredAt(occurredAt, c.Turn.CreatedAt, c.Tx.Now)
}

// GetStartOfDay returns the first instant of date at the property.
func (c *Change) GetStartOfDay(date civil.Date) time.Time {
	return date.In(c.location)
}

// SetBlocker blocks the turn and notifies its service managers.
func (c *Change) SetBlocker(category, reason string) Entry {
	c.Turn.BlockedAt, c.Turn.BlockedBy = new(c.OccurredAt), new(c.Tx.Actor.UserID)
	c.Turn.BlockerCategory, c.Turn.BlockerReason = category, reason
	c.NotifyServiceManagers(domain.EventBlockerSet, nil, domain.Params{"category": category, "body": reason})
	return Entry{Kind: domain.AuditBlocker, Code: "blocker_set", Params: domain.Params{"category": category}, Body: reason}
}

// ClearBlocker removes the turn's blocker, if it has one.
func (c *Change) ClearBlocker() {
	c.Turn.BlockedAt, c.Turn.BlockedBy, c.Turn.BlockerReason = nil, nil, ""
}
