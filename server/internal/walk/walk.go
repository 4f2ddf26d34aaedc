// Package walk records unit walks.
package walk

import "turnstead/internal/db"

// Handler serves the walk operations.
type Handler struct {
	Pool *db.Pool
}
