// Package importer reads rent rolls and move-out reports.
package importer

import "turnstead/internal/db"

// Handler serves the importer operations.
type Handler struct {
	Pool *db.Pool
}

// NewHandler returns a Handler.
func NewHandler(pool *db.Pool) Handler {
	return Handler{Pool: pool}
}
