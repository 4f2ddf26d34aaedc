package db

import (
	"context"
	"encoding/json"
	"log/slog"
	"slices"
	"time"

	"github.com/google/uuid"
)

// EventChannel is the PostgreSQL channel on which every instance receives live events.
const EventChannel = "turnstead_events"

// The names of live events.
const (
	EventTurnUpdated     = "turn:updated"
	EventTaskUpdated     = "task:updated"
	EventNotificationNew = "notification:new"
	// EventAccessChanged tells instances to close the users' sockets, which then authenticate again.
	// A zero OrgID means the users' sockets in every organization.
	EventAccessChanged = "access:changed"
)

const (
	// maxRecipientsPerPayload keeps a payload under the 8,000-byte limit of pg_notify.
	maxRecipientsPerPayload = 150
	publishTimeout          = 5 * time.Second
)

// Event tells members that a row changed. It carries ids only; each app refetches under its own permissions.
type Event struct {
	Name    string      `json:"name"`
	OrgID   uuid.UUID   `json:"org_id"`
	UserIDs []uuid.UUID `json:"user_ids"`
	TurnID  uuid.UUID   `json:"turn_id,omitzero"`
	TaskID  uuid.UUID   `json:"task_id,omitzero"`
}

// PublishAfterCommit sends event to its UserIDs in the actor's organization if the transaction commits.
func (tx *Tx) PublishAfterCommit(event Event) {
	event.OrgID = tx.Actor.OrgID
	for userIDs := range slices.Chunk(event.UserIDs, maxRecipientsPerPayload) {
		event.UserIDs = userIDs
		tx.events = append(tx.events, event)
	}
}

// publishEvents only logs a failure: the change is committed, and apps also refetch on their own.
func (p *Pool) publishEvents(ctx context.Context, events []Event) {
	if len(events) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	if err := p.notifyChannel(ctx, events); err != nil {
		slog.ErrorContext(ctx, "publish events", "event_count", len(events), "error", err)
	}
}

func (p *Pool) notifyChannel(ctx context.Context, events []Event) error {
	payloads := make([]string, len(events))
	for index, event := range events {
		payload, err := json.Marshal(event)
		if err != nil {
			return err
		}
		payloads[index] = string(payload)
	}
	return New(p.Pool).PublishEvents(ctx, PublishEventsParams{Channel: EventChannel, Payloads: payloads})
}
