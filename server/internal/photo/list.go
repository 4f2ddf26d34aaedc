package photo

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

// ListByOwner returns the photos that the actor may see, with a non-nil list for each of ownerIDs.
func ListByOwner(ctx context.Context, tx *db.Tx, ownerIDs []uuid.UUID) (map[uuid.UUID][]api.Photo, error) {
	photosByOwner := make(map[uuid.UUID][]api.Photo, len(ownerIDs))
	if len(ownerIDs) == 0 {
		return photosByOwner, nil
	}
	rows, err := tx.ListPhotosByOwner(ctx, ownerIDs)
	if err != nil {
		return nil, fmt.Errorf("list photos of %d owners: %w", len(ownerIDs), err)
	}
	for _, ownerID := range ownerIDs {
		photosByOwner[ownerID] = []api.Photo{}
	}
	for _, row := range rows {
		photosByOwner[row.Photo.OwnerID] = append(photosByOwner[row.Photo.OwnerID], convertPhoto(row))
	}
	return photosByOwner, nil
}

func convertPhoto(row db.ListPhotosByOwnerRow) api.Photo {
	return api.Photo{
		ID:          row.Photo.ID,
		OwnerType:   row.Photo.OwnerType,
		OwnerID:     row.Photo.OwnerID,
		Width:       row.Photo.Width,
		Height:      row.Photo.Height,
		AuthorName:  row.AuthorName,
		TakenAt:     row.Photo.TakenAt,
		UploadState: api.PhotoUploadStateUploaded,
	}
}
