// Package photo stores and serves photos.
package photo

import (
	"turnstead/internal/db"
	"turnstead/internal/storage"
)

// Handler serves the photo operations.
type Handler struct {
	Pool         *db.Pool
	PhotoStorage *storage.Directory
}

// NewHandler returns a Handler.
func NewHandler(pool *db.Pool, photoStorage *storage.Directory) Handler {
	return Handler{Pool: pool, PhotoStorage: photoStorage}
}
