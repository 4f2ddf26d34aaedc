// Package board lists turns for the board.
package board

import "turnstead/internal/db"

// Handler serves the board operations.
type Handler struct {
	Pool *db.Pool
}
