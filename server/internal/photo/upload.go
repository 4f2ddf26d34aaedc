package photo

import (
	"context"
	"errors"
	"fmt"
	"path"
	"time"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/turnchange"
)

const minTakenYear = 2000

var errIDInUse = apperror.New(apperror.Conflict, "already_exists", "Another photo has this id.").WithField("id")

// UploadPhoto implements POST /photos. No transaction is open while it reads the body or decodes the image.
func (h Handler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (_ api.UploadPhotoResponseObject, err error) {
	source, err := h.PhotoStorage.CreateTemporaryFile()
	if err != nil {
		return nil, fmt.Errorf("create temporary file for upload: %w", err)
	}
	defer func() { err = errors.Join(err, source.Close()) }()
	form, err := readForm(request.Body, source)
	if err != nil {
		return nil, err
	}

	// A replay or a refusal needs no decoding. A replay succeeds even when its owner is no longer accessible.
	photo, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (*api.Photo, error) {
		if photo, err := findStoredPhoto(ctx, tx, form); photo != nil || err != nil {
			return photo, err
		}
		return nil, lockOwner(ctx, tx, form, func(*turnchange.Change) error { return nil })
	})
	if err != nil {
		return nil, err
	}
	if photo == nil {
		processed, err := h.imageProcessor.processImage(ctx, source)
		if err != nil {
			return nil, err
		}
		if photo, err = h.savePhoto(ctx, form, processed); err != nil {
			return nil, fmt.Errorf("save photo %s: %w", form.id, err)
		}
	}
	return api.UploadPhoto201JSONResponse(*photo), nil
}

// findStoredPhoto returns the actor's earlier upload of form, or nil when its id is unused.
func findStoredPhoto(ctx context.Context, tx *db.Tx, form uploadForm) (photo *api.Photo, err error) {
	err = tx.AsSystem(ctx, func() error {
		row, err := tx.GetPhoto(ctx, form.id)
		if db.IsNotFound(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("get photo %s: %w", form.id, err)
		}
		if row.Photo.TakenBy != tx.Actor.UserID || row.Photo.OwnerType != form.ownerType || row.Photo.OwnerID != form.ownerID {
			return errIDInUse
		}
		photo = new(convertPhoto(row.Photo, row.AuthorName))
		return nil
	})
	return photo, err
}

func (h Handler) savePhoto(ctx context.Context, form uploadForm, processed processedImage) (*api.Photo, error) {
	// The request hash omits a multipart body, so a reused Idempotency-Key would confirm a photo without storing it.
	caller := db.GetCaller(ctx)
	caller.IdempotencyKey = ""

	return db.Write(db.WithCaller(ctx, caller), h.Pool, db.Members, func(tx *db.Tx) (photo *api.Photo, err error) {
		err = lockOwner(ctx, tx, form, func(change *turnchange.Change) (err error) {
			// A concurrent duplicate may have held the lock first.
			if photo, err = findStoredPhoto(ctx, tx, form); photo != nil || err != nil {
				return err
			}
			if err := h.insertPhoto(ctx, change, form, processed); err != nil {
				return err
			}
			publishUpload(change, form)
			photo, err = findStoredPhoto(ctx, tx, form)
			return err
		})
		return photo, err
	})
}

// insertPhoto writes the files between the row's insertion, which reserves the id, and its commit.
// If the commit fails, the app's next attempt replaces the same files.
func (h Handler) insertPhoto(ctx context.Context, change *turnchange.Change, form uploadForm, processed processedImage) error {
	tx, turn := change.Tx, change.Turn
	if err := checkPhotoCount(ctx, tx, form); err != nil {
		return err
	}
	storageKey := path.Join(turn.OrgID.String(), turn.ID.String(), form.id.String())
	err := tx.InsertPhoto(ctx, db.InsertPhotoParams{
		ID:         form.id,
		PropertyID: turn.PropertyID,
		TurnID:     turn.ID,
		OwnerType:  form.ownerType,
		OwnerID:    form.ownerID,
		Phase:      form.phase,
		StorageKey: storageKey,
		Width:      processed.size.X,
		Height:     processed.size.Y,
		TakenAt:    correctTakenAt(form.takenAt, tx.Now),
	})
	if err != nil {
		return err
	}

	fileKey, thumbnailKey := storageKey+FileSuffix, storageKey+thumbnailSuffix
	err = errors.Join(h.PhotoStorage.WriteFile(fileKey, processed.file), h.PhotoStorage.WriteFile(thumbnailKey, processed.thumbnail))
	if err != nil {
		return errors.Join(err, h.PhotoStorage.RemoveFile(fileKey), h.PhotoStorage.RemoveFile(thumbnailKey))
	}
	return nil
}

// correctTakenAt replaces a time that only a wrong clock gives. A library photo may predate its turn.
func correctTakenAt(takenAt, now time.Time) time.Time {
	if takenAt.Year() < minTakenYear || takenAt.After(now) {
		return now
	}
	return takenAt
}
