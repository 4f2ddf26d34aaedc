package notification

import (
	"context"
	"fmt"

	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// summaryStartHour is the hour, in property time, from which a day's summary is due.
const summaryStartHour = 7

// summarySections orders the sections that ListMorningSummaryItems returns.
var summarySections = []string{"blocked", "overdue", "unassigned", "late", "due", "moving_out"}

// QueueMorningSummaries composes one e-mail a day for each service manager and each time zone of
// their properties, unless it would be empty.
func (m Mailer) QueueMorningSummaries(ctx context.Context) error {
	return m.runInWritableOrganizations(ctx, func(tx *db.Tx) error {
		summaries, err := tx.ClaimMorningSummaries(ctx, summaryStartHour)
		if err != nil {
			return fmt.Errorf("claim morning summaries: %w", err)
		}
		for _, summary := range summaries {
			if err := m.queueMorningSummary(ctx, tx, summary); err != nil {
				return fmt.Errorf("queue summary of %s for user %s: %w", summary.SummaryDate, summary.UserID, err)
			}
		}
		return nil
	})
}

func (m Mailer) queueMorningSummary(ctx context.Context, tx *db.Tx, summary db.MorningSummary) error {
	email, err := m.createDraft(ctx, tx, summary.UserID)
	if err != nil || !email.recipient.EmailMorningSummary {
		return err
	}
	items, err := tx.ListMorningSummaryItems(ctx, db.ListMorningSummaryItemsParams{UserID: summary.UserID, TimeZone: summary.TimeZone})
	if err != nil || len(items) == 0 {
		return err
	}

	linesBySection := map[string][]string{}
	for _, item := range items {
		line := email.translateText("summary."+item.Section+".line", domain.Params{
			"topic": email.formatTopic(item.PropertyName, item.UnitNumber, item.TradeName),
			"date":  email.formatDate(item.ItemDate),
		})
		linesBySection[item.Section] = append(linesBySection[item.Section], line)
	}
	for _, section := range summarySections {
		if lines := linesBySection[section]; len(lines) > 0 {
			email.appendList(email.translateText("summary."+section+".heading", nil), lines)
		}
	}
	return email.queueEmail(ctx, tx, email.translateText("summary.subject", domain.Params{
		"organization": email.organizationName, "date": email.formatDate(summary.SummaryDate),
	}))
}
