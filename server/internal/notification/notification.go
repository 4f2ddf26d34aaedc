// Package notification serves the inbox.
package notification

import "turnstead/internal/db"

// Handler serves the notification operations.
type Handler struct {
	Pool *db.Pool
}
