package photo

import (
	"github.com/google/uuid"

	"turnstead/internal/api"
)

// SelectByIDs returns those of photoIDs that are in photosByID, a result of ListByIDs, in order. It is never nil.
func SelectByIDs(photosByID map[uuid.UUID]api.Photo, photoIDs []uuid.UUID) []api.Photo {
	photos := []api.Photo{}
	for _, photoID := range photoIDs {
		if photo, ok := photosByID[photoID]; ok {
			photos = append(photos, photo)
		}
	}
	return photos
}
