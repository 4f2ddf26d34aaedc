package notification

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/mail"
)

// maxListLength keeps the e-mail about a large import readable.
const maxListLength = 50

// draft builds one e-mail in its recipient's language. It collects errors, and queueEmail returns them.
type draft struct {
	recipient        db.User
	organizationName string
	catalog          *mail.Catalog
	paragraphs       []string
	err              error
}

func (m Mailer) createDraft(ctx context.Context, tx *db.Tx, userID uuid.UUID) (*draft, error) {
	row, err := tx.GetEmailRecipient(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("get e-mail recipient %s: %w", userID, err)
	}
	return &draft{recipient: row.User, organizationName: row.OrganizationName, catalog: m.Catalog}, nil
}

// translateText returns the text of the message "notification.<key>".
func (d *draft) translateText(key string, params domain.Params) string {
	text, err := d.catalog.Translate(d.recipient.Language, "notification."+key, params)
	d.err = errors.Join(d.err, err)
	return text
}

func (d *draft) formatDate(date civil.Date) string {
	return d.translateText("date", domain.Params{
		"weekday": d.translateText("weekday."+date.In(time.UTC).Format("Mon"), nil),
		"month":   d.translateText("month."+date.In(time.UTC).Format("Jan"), nil),
		"day":     date.Day,
	})
}

// formatTopic names what a line is about: a unit and, unless trade is empty, its work.
func (d *draft) formatTopic(propertyName, unitNumber, trade string) string {
	params := domain.Params{"property": propertyName, "unit": unitNumber}
	if trade != "" {
		params["trade"] = d.translateText("trade_"+trade, nil)
	}
	return d.translateText("topic", params)
}

func (d *draft) appendList(heading string, items []string) {
	if omittedCount := len(items) - maxListLength; omittedCount > 0 {
		items = append(items[:maxListLength], d.translateText("omitted", domain.Params{"count": omittedCount}))
	}
	d.paragraphs = append(d.paragraphs, heading+"\n- "+strings.Join(items, "\n- "))
}

func (d *draft) queueEmail(ctx context.Context, tx *db.Tx, subject string) error {
	body := strings.Join(d.paragraphs, "\n\n") + "\n\n" + d.translateText("footer", nil)
	if d.err != nil {
		return fmt.Errorf("compose e-mail to user %s: %w", d.recipient.ID, d.err)
	}
	return tx.InsertPendingEmail(ctx, db.InsertPendingEmailParams{UserID: d.recipient.ID, Subject: subject, Body: body})
}
