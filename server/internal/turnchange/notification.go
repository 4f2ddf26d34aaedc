package turnchange

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

// emailedEvents change who works where or when, so they must reach people who do not have the app open.
var emailedEvents = []domain.NotificationEvent{
	domain.EventTaskAssigned,
	domain.EventTaskUnassigned,
	domain.EventTaskDeclined,
	domain.EventTaskReopened,
	domain.EventTaskWithdrawn,
	domain.EventTaskRescheduled,
	domain.EventTaskReminder,
	domain.EventPredecessorTasksFinished,
	domain.EventTurnRescheduled,
	domain.EventTurnCancelled,
}

type notification struct {
	event   domain.NotificationEvent
	taskID  *uuid.UUID
	params  domain.Params
	userIDs []uuid.UUID
}

// NotifyUsers sends event to the active members among userIDs, never to the actor. task and params may be nil.
func (c *Change) NotifyUsers(userIDs []uuid.UUID, event domain.NotificationEvent, task *db.Task, params domain.Params) {
	recipientIDs := slices.DeleteFunc(slices.Clone(userIDs), func(userID uuid.UUID) bool {
		// A person can have several tasks on a turn and also manage it, but it is cancelled only once.
		return userID == c.Tx.Actor.UserID || (event == domain.EventTurnCancelled && c.hasNotification(userID, event))
	})
	if len(recipientIDs) == 0 {
		return
	}
	pending := notification{event: event, params: domain.Params{}, userIDs: recipientIDs}
	if task != nil {
		pending.taskID = &task.ID
		pending.params = domain.Params{
			"trade": task.Trade, "due_date": task.DueDate, "status": task.Status, "by_assignee": c.IsAssignedToActor(task),
		}
	}
	maps.Copy(pending.params, params)
	c.notifications = append(c.notifications, pending)
}

func (c *Change) hasNotification(userID uuid.UUID, event domain.NotificationEvent) bool {
	return slices.ContainsFunc(c.notifications, func(pending notification) bool {
		return pending.event == event && slices.Contains(pending.userIDs, userID)
	})
}

// NotifyAssignee sends event to the task's current assignee, if it has one. params must hold nothing
// that a worker may not see.
func (c *Change) NotifyAssignee(event domain.NotificationEvent, task *db.Task, params domain.Params) {
	if task.AssigneeID != nil {
		c.NotifyUsers([]uuid.UUID{*task.AssigneeID}, event, task, params)
	}
}

// NotifyManagers sends event to every pm and sm of the property.
func (c *Change) NotifyManagers(event domain.NotificationEvent, task *db.Task, params domain.Params) {
	c.NotifyUsers(c.ListManagerIDs(), event, task, params)
}

// NotifyServiceManagers sends event to the users of ListServiceManagerIDs.
func (c *Change) NotifyServiceManagers(event domain.NotificationEvent, task *db.Task, params domain.Params) {
	c.NotifyUsers(c.ListServiceManagerIDs(), event, task, params)
}

// ListManagerIDs returns every pm and sm of the property.
func (c *Change) ListManagerIDs() []uuid.UUID {
	userIDs := make([]uuid.UUID, len(c.managers))
	for index, manager := range c.managers {
		userIDs[index] = manager.UserID
	}
	return userIDs
}

// ListServiceManagerIDs returns the managers who run the turn: the property's service managers and
// the manager who scheduled it. Without any, it returns the property's other managers.
func (c *Change) ListServiceManagerIDs() []uuid.UUID {
	var userIDs []uuid.UUID
	for _, manager := range c.managers {
		if manager.Role == domain.RoleSM || manager.UserID == c.Turn.CreatedBy {
			userIDs = append(userIDs, manager.UserID)
		}
	}
	if len(userIDs) == 0 {
		return c.ListManagerIDs()
	}
	return userIDs
}

// notifyNextAssignee notifies the first unfinished task's assignee when this change ended the last task before it.
func (c *Change) notifyNextAssignee() {
	predecessorEnded := false
	for _, task := range c.Tasks {
		if !task.Status.IsUnfinished() {
			predecessorEnded = predecessorEnded || c.originalTasks[task.ID].Status.IsUnfinished()
			continue
		}
		isWaiting := task.Status != domain.StatusStarted || task.InspectionFailedAt != nil
		if predecessorEnded && c.Turn.MoveOutReached && isWaiting {
			c.NotifyAssignee(domain.EventPredecessorTasksFinished, task, nil)
		}
		return
	}
}

func (c *Change) saveNotifications(ctx context.Context) error {
	var recipientIDs []uuid.UUID
	for _, pending := range c.notifications {
		err := c.Tx.CreateNotifications(ctx, db.CreateNotificationsParams{
			UserIDs:      pending.userIDs,
			PropertyID:   c.Turn.PropertyID,
			TurnID:       c.Turn.ID,
			TaskID:       pending.taskID,
			Event:        pending.event,
			Params:       pending.params,
			UnitNumber:   c.unitNumber,
			PropertyName: c.propertyName,
			TimeZone:     c.location.String(),
			Managers:     c.ListManagerIDs(),
			EmailPending: slices.Contains(emailedEvents, pending.event),
		})
		if err != nil {
			return fmt.Errorf("insert %s notifications: %w", pending.event, err)
		}
		recipientIDs = append(recipientIDs, pending.userIDs...)
	}
	c.Tx.PublishAfterCommit(db.Event{Name: db.EventNotificationNew, UserIDs: recipientIDs, TurnID: c.Turn.ID})
	return nil
}

// publishUpdates tells managers that the turn changed, and each task's current and previous assignee
// that the task changed. A task's details include its turn's dates, punch items and predecessors, so
// every entry but a note or a blocker concerns all tasks.
func (c *Change) publishUpdates(entry Entry) {
	managerIDs := c.ListManagerIDs()
	c.Tx.PublishAfterCommit(db.Event{Name: db.EventTurnUpdated, UserIDs: managerIDs, TurnID: c.Turn.ID})

	concernsAllTasks := !slices.Contains(
		[]domain.AuditKind{domain.AuditNote, domain.AuditNoteRetraction, domain.AuditBlocker}, entry.Kind)
	for _, task := range c.Tasks {
		if task != entry.Task && !concernsAllTasks {
			continue
		}
		var userIDs []uuid.UUID
		if task == entry.Task {
			userIDs = slices.Clone(managerIDs)
		}
		if task.AssigneeID != nil {
			userIDs = append(userIDs, *task.AssigneeID)
		}
		if previousID := c.originalTasks[task.ID].AssigneeID; previousID != nil && !optional.Equal(previousID, task.AssigneeID) {
			userIDs = append(userIDs, *previousID)
		}
		c.Tx.PublishAfterCommit(db.Event{Name: db.EventTaskUpdated, UserIDs: userIDs, TurnID: c.Turn.ID, TaskID: task.ID})
	}
}
