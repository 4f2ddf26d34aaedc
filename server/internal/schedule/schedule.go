// Package schedule serves the service manager's schedule: blockers, and work by day and week.
package schedule

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/turnchange"
)

// Handler serves the schedule operations.
type Handler struct {
	Pool *db.Pool
}

// SendReminder implements POST /tasks/{id}/reminder.
func (h Handler) SendReminder(ctx context.Context, request api.SendReminderRequestObject) (api.SendReminderResponseObject, error) {
	return api.SendReminder204Response{}, db.Execute(ctx, h.Pool, db.Managers, func(tx *db.Tx) error {
		return turnchange.ApplyToTask(ctx, tx, request.ID, func(change *turnchange.Change, task *db.Task) (turnchange.Entry, error) {
			if task.AssigneeID == nil || !task.Status.IsUnfinished() {
				return turnchange.Entry{}, turnchange.ErrTaskUpdated
			}
			change.NotifyAssignee(domain.EventTaskReminder, task, nil)
			params := domain.Params{"assignee_id": task.AssigneeID}
			return turnchange.Entry{Kind: domain.AuditScheduleEdit, Code: "reminder_sent", Params: params, Task: task}, nil
		})
	})
}

type propertyCalendar struct {
	domain.Calendar
	today civil.Date
}

// loadCalendars returns the calendar of propertyID, or of each of the actor's properties when it is nil.
func loadCalendars(ctx context.Context, tx *db.Tx, propertyID *uuid.UUID) (map[uuid.UUID]propertyCalendar, error) {
	rows, err := tx.ListPropertyCalendars(ctx, propertyID)
	if err != nil {
		return nil, fmt.Errorf("list property calendars: %w", err)
	}
	calendars := make(map[uuid.UUID]propertyCalendar, len(rows))
	for _, row := range rows {
		calendar := domain.Calendar{WorkingDays: row.WorkingDays, NonWorkingDates: row.NonWorkingDates}
		calendars[row.ID] = propertyCalendar{Calendar: calendar, today: row.Today}
	}
	return calendars, nil
}

func convertTask(task db.Task, today civil.Date) api.ScheduledTask {
	return api.ScheduledTask{
		ID:         task.ID,
		Trade:      task.Trade,
		Scope:      task.Scope,
		AssigneeID: task.AssigneeID,
		DueDate:    task.DueDate,
		Status:     task.Status,
		Blocking:   task.Status == domain.StatusDeclined || turnchange.ConvertTaskState(task).IsOverdueWithoutStart(today),
	}
}

func getTurnID(task db.Task) uuid.UUID {
	return task.TurnID
}
