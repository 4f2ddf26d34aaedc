package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/mail"
)

const (
	// A rejected message is retried after 1, 2, 4, ... minutes, which adds up to almost three days.
	firstRetryDelay   = time.Minute
	maxRejectionCount = 12
	deliveryTimeout   = time.Minute
)

// Mailer holds the e-mail jobs. The Queue methods compose messages into PostgreSQL, in the transaction
// that marks their cause as handled, and DeliverEmails sends them. Every method can run concurrently
// on several instances.
type Mailer struct {
	Pool    *db.Pool
	Sender  mail.Sender
	Catalog *mail.Catalog
}

// DeliverEmails sends the pending messages, oldest first. It stops at a failure of the SMTP server,
// and continues past a message that the server rejects.
func (m Mailer) DeliverEmails(ctx context.Context) error {
	for ctx.Err() == nil {
		err := m.deliverNextEmail(ctx)
		if db.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return err
		}
	}
	return ctx.Err()
}

// deliverNextEmail outlives ctx, because a message that is sent but not recorded would be sent again.
func (m Mailer) deliverNextEmail(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), deliveryTimeout)
	defer cancel()
	return m.Pool.RunAsJobs(ctx, func(tx *db.Tx) error {
		row, err := tx.LockNextPendingEmail(ctx)
		if err != nil {
			return fmt.Errorf("lock next pending e-mail: %w", err)
		}
		email := row.PendingEmail
		if row.Active && row.Address != nil {
			err = m.Sender.Send(ctx, mail.Message{To: *row.Address, Subject: email.Subject, Body: email.Body})
		}
		if errors.Is(err, mail.ErrRejected) {
			return recordRejection(ctx, tx, email, err)
		}
		if err != nil {
			return fmt.Errorf("send e-mail %d: %w", email.ID, err)
		}
		return tx.DeletePendingEmail(ctx, email.ID)
	})
}

func recordRejection(ctx context.Context, tx *db.Tx, email db.PendingEmail, cause error) error {
	if email.RejectionCount >= maxRejectionCount {
		slog.ErrorContext(ctx, "discard rejected e-mail", "email_id", email.ID, "user_id", email.UserID, "error", cause)
		return tx.DeletePendingEmail(ctx, email.ID)
	}
	slog.WarnContext(ctx, "postpone rejected e-mail", "email_id", email.ID, "user_id", email.UserID, "error", cause)
	nextAttemptAt := tx.Now.Add(firstRetryDelay << email.RejectionCount)
	return tx.RecordEmailRejection(ctx, db.RecordEmailRejectionParams{ID: email.ID, NextAttemptAt: nextAttemptAt})
}

// runInWritableOrganizations runs operation in one transaction per organization. It skips those with
// a lapsed plan, whose members could not act on a reminder.
func (m Mailer) runInWritableOrganizations(ctx context.Context, operation func(*db.Tx) error) error {
	var orgIDs []uuid.UUID
	err := m.Pool.RunAsJobs(ctx, func(tx *db.Tx) (err error) {
		orgIDs, err = tx.ListWritableOrganizationIDs(ctx)
		return err
	})
	if err != nil {
		return fmt.Errorf("list writable organizations: %w", err)
	}

	var orgErrors []error
	for _, orgID := range orgIDs {
		if err := m.Pool.RunAsSystem(ctx, orgID, operation); err != nil {
			orgErrors = append(orgErrors, fmt.Errorf("organization %s: %w", orgID, err))
		}
	}
	return errors.Join(orgErrors...)
}
