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
		photosByOwner[row.Photo.OwnerID] = append(photosByOwner[row.Photo.OwnerID], convertPhoto(row.Photo, row.AuthorName))
	}
	return photosByOwner, nil
}

// ListByIDs returns those of photoIDs that are uploaded and that the actor may see, by id.
func ListByIDs(ctx context.Context, tx *db.Tx, photoIDs []uuid.UUID) (map[uuid.UUID]api.Photo, error) {
	photosByID := make(map[uuid.UUID]api.Photo, len(photoIDs))
	if len(photoIDs) == 0 {
		return photosByID, nil
	}
	rows, err := tx.ListPhotosByID(ctx, photoIDs)
	if err != nil {
		return nil, fmt.Errorf("list %d photos by id: %w", len(photoIDs), err)
	}
	for _, row := range rows {
		photosByID[row.Photo.ID] = convertPhoto(row.Photo, row.AuthorName)
	}
	return photosByID, nil
}

func convertPhoto(row db.Photo, authorName string) api.Photo {
	return api.Photo{
		ID:          row.ID,
		OwnerType:   row.OwnerType,
		OwnerID:     row.OwnerID,
		Phase:       row.Phase,
		Width:       row.Width,
		Height:      row.Height,
		AuthorName:  authorName,
		TakenAt:     row.TakenAt,
		UploadState: api.PhotoUploadStateUploaded,
	}
}
