package notification

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
)

const (
	// batchDelay is how long a person's first pending notification waits for others to join its e-mail.
	batchDelay    = time.Minute
	reminderDelay = 24 * time.Hour
)

// CreateReminders notifies, once per assignment, each assignee who has not answered within
// reminderDelay. QueueUpdateEmails then e-mails the notification.
func (m Mailer) CreateReminders(ctx context.Context) error {
	return m.runInWritableOrganizations(ctx, func(tx *db.Tx) error {
		userIDs, err := tx.CreateAssignmentReminders(ctx, tx.Now.Add(-reminderDelay))
		if err != nil {
			return fmt.Errorf("create assignment reminders: %w", err)
		}
		tx.PublishAfterCommit(db.Event{Name: db.EventNotificationNew, UserIDs: userIDs})
		return nil
	})
}

// QueueUpdateEmails composes one e-mail per member from their pending notifications.
func (m Mailer) QueueUpdateEmails(ctx context.Context) error {
	var recipients []db.ListUpdateEmailRecipientsRow
	err := m.Pool.RunAsJobs(ctx, func(tx *db.Tx) (err error) {
		recipients, err = tx.ListUpdateEmailRecipients(ctx, tx.Now.Add(-batchDelay))
		return err
	})
	if err != nil {
		return fmt.Errorf("list recipients of update e-mails: %w", err)
	}

	var recipientErrors []error
	for _, recipient := range recipients {
		recipientErrors = append(recipientErrors, m.Pool.RunAsSystem(ctx, recipient.OrgID, func(tx *db.Tx) error {
			return m.queueUpdateEmail(ctx, tx, recipient.UserID)
		}))
	}
	return errors.Join(recipientErrors...)
}

func (m Mailer) queueUpdateEmail(ctx context.Context, tx *db.Tx, userID uuid.UUID) error {
	updates, err := tx.ClaimEmailNotifications(ctx, userID)
	if err != nil {
		return fmt.Errorf("claim notifications of user %s: %w", userID, err)
	}
	email, err := m.createDraft(ctx, tx, userID)
	if err != nil {
		return err
	}
	updates = slices.DeleteFunc(updates, func(update db.ClaimEmailNotificationsRow) bool {
		return !isEmailEnabled(email.recipient, update.Notification.Event)
	})
	if len(updates) == 0 {
		return nil
	}

	params := domain.Params{"organization": email.organizationName, "count": len(updates)}
	email.appendList(email.translateText("updates.heading", params), db.ConvertRows(updates, email.formatUpdate))
	if len(updates) == 1 {
		return email.queueEmail(ctx, tx, email.formatHeadline(updates[0].Notification))
	}
	return email.queueEmail(ctx, tx, email.translateText("updates.subject", params))
}

func isEmailEnabled(user db.User, event domain.NotificationEvent) bool {
	if event == domain.EventTaskReminder {
		return user.EmailReminders
	}
	return user.EmailWorkUpdates
}

func (d *draft) formatHeadline(notification db.Notification) string {
	trade, _ := notification.Params["trade"].(string)
	title := d.translateText("events."+string(notification.Event)+".title", nil)
	return title + ": " + d.formatTopic(notification.PropertyName, notification.UnitNumber, trade)
}

func (d *draft) formatUpdate(update db.ClaimEmailNotificationsRow) string {
	notification := update.Notification
	reason, _ := notification.Params["body"].(string)
	params := domain.Params{
		"actor":      update.ActorName,
		"reason":     strings.Join(strings.Fields(reason), " "),
		"unanswered": notification.Params["status"] == string(domain.StatusAssigned),
	}
	for _, name := range []string{"due_date", "deadline"} {
		if value, ok := notification.Params[name].(string); ok {
			date, err := civil.ParseDate(value)
			d.err = errors.Join(d.err, err)
			params[name] = d.formatDate(date)
		}
	}
	return d.formatHeadline(notification) + "\n  " + d.translateText("events."+string(notification.Event)+".detail", params)
}
