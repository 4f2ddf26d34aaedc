// Package planning keeps turn templates and suggests the dates and assignees of new turns.
package planning

import "turnstead/internal/db"

// Handler serves the planning operations.
type Handler struct {
	Pool *db.Pool
}
