package export

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"
	"unicode"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/optional"
	"turnstead/internal/photo"
)

const maxSubjectLength = 40

var directoriesByOwnerType = map[string]string{photo.OwnerTask: "tasks", photo.OwnerWalk: "walks", photo.OwnerPunch: "punch-items"}

// DownloadPhotoArchive implements GET /turns/{id}/photo-archive.
func (h Handler) DownloadPhotoArchive(ctx context.Context, request api.DownloadPhotoArchiveRequestObject) (api.DownloadPhotoArchiveResponseObject, error) {
	var location *time.Location
	photos, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.ListArchivePhotosRow, error) {
		turn, err := tx.GetReportTurn(ctx, request.ID)
		if err != nil {
			return nil, err
		}
		if location, err = time.LoadLocation(turn.TimeZone); err != nil {
			return nil, err
		}
		return tx.ListArchivePhotos(ctx, request.ID)
	})
	if err != nil {
		return nil, fmt.Errorf("list photos of turn %s: %w", request.ID, err)
	}

	return newAttachment(ctx, "photos.zip", "application/zip", func(output io.Writer) error {
		archive := zip.NewWriter(output)
		for index, row := range photos {
			row.TakenAt = row.TakenAt.In(location)
			if err := h.addPhoto(archive, index+1, row); err != nil {
				return fmt.Errorf("add photo %s: %w", row.StorageKey, err)
			}
		}
		return archive.Close()
	}), nil
}

func (h Handler) addPhoto(archive *zip.Writer, number int, row db.ListArchivePhotosRow) (err error) {
	file, _, err := h.PhotoStorage.OpenFile(row.StorageKey + photo.FileSuffix)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	// A JPEG is already compressed.
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: buildEntryName(number, row), Method: zip.Store, Modified: row.TakenAt})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, file)
	return err
}

// buildEntryName keeps only the letters and digits of the subject, which may be a user's text.
func buildEntryName(number int, row db.ListArchivePhotosRow) string {
	name := fmt.Sprintf("%03d %s %.*s %s", number, row.TakenAt.Format(time.DateOnly), maxSubjectLength, row.Subject, optional.Get(row.Phase))
	words := strings.FieldsFunc(name, func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Digit) })
	return directoriesByOwnerType[row.OwnerType] + "/" + strings.ToLower(strings.Join(words, "-")) + ".jpg"
}
