// Package photo stores and serves photos.
package photo

import (
	"turnstead/internal/db"
	"turnstead/internal/storage"
)

// The values of a photo's owner_type.
const (
	OwnerTask  = "task"
	OwnerWalk  = "walk"
	OwnerPunch = "punch"
)

// A file's key is its photo's storage_key followed by one of these suffixes.
const (
	FileSuffix      = ".jpg"
	thumbnailSuffix = ".thumbnail.jpg"
)

// Handler serves the photo operations.
type Handler struct {
	Pool         *db.Pool
	PhotoStorage *storage.Directory

	imageProcessor imageProcessor
}

// NewHandler returns a Handler.
func NewHandler(pool *db.Pool, photoStorage *storage.Directory) Handler {
	return Handler{Pool: pool, PhotoStorage: photoStorage, imageProcessor: newImageProcessor()}
}
