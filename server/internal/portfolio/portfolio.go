// Package portfolio ranks properties and assignees by their results.
package portfolio

import "turnstead/internal/db"

// Handler serves the portfolio operations.
type Handler struct {
	Pool *db.Pool
}
