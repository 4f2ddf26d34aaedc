// Package schedule serves the service manager's schedule: blockers, and work by day and week.
package schedule

import "turnstead/internal/db"

// Handler serves the schedule operations.
type Handler struct {
	Pool *db.Pool
}
