// Package punch manages punch items and failed inspections.
package punch

import "turnstead/internal/db"

// Handler serves the punch operations.
type Handler struct {
	Pool *db.Pool
}
