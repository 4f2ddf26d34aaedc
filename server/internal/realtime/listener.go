package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"turnstead/internal/db"
)

const (
	reconnectDelay = time.Second
	// pingInterval bounds how long a connection that died without a TCP reset goes unnoticed.
	pingInterval   = 20 * time.Second
	commandTimeout = 10 * time.Second
)

// Run forwards events until ctx ends, then closes every socket. It reconnects to PostgreSQL for as
// long as it takes, and logs one warning per interruption.
func (h *Hub) Run(ctx context.Context) {
	defer h.server.Close(nil)
	for isFirstAttempt := true; ; isFirstAttempt = false {
		err := h.forwardEvents(ctx)
		wasListening := h.isListening.Swap(false)
		if ctx.Err() != nil {
			return
		}
		if wasListening || isFirstAttempt {
			slog.WarnContext(ctx, "live updates are interrupted until PostgreSQL is reachable", "error", err)
			h.generation.Add(1)
			h.server.Engine().Close()
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

// forwardEvents listens on a connection outside the pool, and returns the error that ended it.
func (h *Hub) forwardEvents(ctx context.Context) (err error) {
	connectCtx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(connectCtx, h.pool.Config().ConnConfig)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	if _, err := connection.Exec(connectCtx, "LISTEN "+db.EventChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", db.EventChannel, err)
	}
	h.isListening.Store(true)

	for {
		payload, err := waitForPayload(ctx, connection)
		if err != nil {
			return fmt.Errorf("wait for notification on %s: %w", db.EventChannel, err)
		}
		if err := h.dispatchPayload(payload); err != nil {
			slog.ErrorContext(ctx, "dispatch live event", "error", err)
		}
	}
}

func (h *Hub) dispatchPayload(payload string) error {
	var event db.Event
	if err := json.Unmarshal([]byte(payload), &event); err != nil {
		return fmt.Errorf("decode payload %q: %w", payload, err)
	}
	return h.dispatchEvent(event)
}

func waitForPayload(ctx context.Context, connection *pgx.Conn) (string, error) {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, pingInterval)
		notification, err := connection.WaitForNotification(waitCtx)
		cancelWait()
		if err == nil {
			return notification.Payload, nil
		}
		if !errors.Is(err, context.DeadlineExceeded) {
			return "", err
		}

		pingCtx, cancelPing := context.WithTimeout(ctx, commandTimeout)
		err = connection.Ping(pingCtx)
		cancelPing()
		if err != nil {
			return "", err
		}
	}
}
