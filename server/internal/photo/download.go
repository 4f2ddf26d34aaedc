package photo

import (
	"context"
	"fmt"
	"os"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

// cacheControl keeps a photo out of HTTP caches, which do not check access. The app has its own image cache.
const cacheControl = "no-store"

// DownloadPhoto implements GET /photos/{id}/file.
func (h Handler) DownloadPhoto(ctx context.Context, request api.DownloadPhotoRequestObject) (api.DownloadPhotoResponseObject, error) {
	file, size, err := h.openVisibleFile(ctx, request.ID, FileSuffix)
	headers := api.DownloadPhoto200ResponseHeaders{CacheControl: cacheControl}
	return api.DownloadPhoto200ImageJpegResponse{Body: file, ContentLength: size, Headers: headers}, err
}

// DownloadThumbnail implements GET /photos/{id}/thumbnail.
func (h Handler) DownloadThumbnail(ctx context.Context, request api.DownloadThumbnailRequestObject) (api.DownloadThumbnailResponseObject, error) {
	file, size, err := h.openVisibleFile(ctx, request.ID, thumbnailSuffix)
	headers := api.DownloadThumbnail200ResponseHeaders{CacheControl: cacheControl}
	return api.DownloadThumbnail200ImageJpegResponse{Body: file, ContentLength: size, Headers: headers}, err
}

// openVisibleFile returns a file of a photo that the caller may see, and its size. The response closes it.
func (h Handler) openVisibleFile(ctx context.Context, photoID uuid.UUID, suffix string) (*os.File, int64, error) {
	row, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (db.GetPhotoRow, error) { return tx.GetPhoto(ctx, photoID) })
	if err != nil {
		return nil, 0, fmt.Errorf("get photo %s: %w", photoID, err)
	}
	return h.PhotoStorage.OpenFile(row.Photo.StorageKey + suffix)
}
