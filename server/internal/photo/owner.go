package photo

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/turnchange"
)

// maxPhotosPerOwner applies to tasks and punch items. A walk has the photos that its items name.
const maxPhotosPerOwner = 50

var errTooManyPhotos = apperror.New(apperror.Invalid, "too_many_photos", "A task or punch item can have up to 50 photos.")

// lockOwner checks that the actor may add the photo to its owner, and runs action under the system role with
// the owner's turn locked. A photo has no audit entry and does not affect the stage.
func lockOwner(ctx context.Context, tx *db.Tx, form uploadForm, action func(*turnchange.Change) error) error {
	var turnID uuid.UUID
	var err error
	switch form.ownerType {
	case OwnerTask:
		return turnchange.ApplyToTask(ctx, tx, form.ownerID, func(change *turnchange.Change, _ *db.Task) (turnchange.Entry, error) {
			return turnchange.Entry{}, action(change)
		})
	case OwnerWalk:
		turnID, err = tx.GetWalkPhotoTurnID(ctx, db.GetWalkPhotoTurnIDParams{WalkID: form.ownerID, PhotoID: form.id})
	case OwnerPunch:
		turnID, err = getPunchItemTurnID(ctx, tx, form.ownerID)
	}
	if err != nil {
		return fmt.Errorf("get turn of %s %s: %w", form.ownerType, form.ownerID, err)
	}
	return turnchange.Apply(ctx, tx, turnID, func(change *turnchange.Change) (turnchange.Entry, error) {
		return turnchange.Entry{}, action(change)
	})
}

// getPunchItemTurnID finds an item that the actor sees, or that the actor reported for someone else's trade.
func getPunchItemTurnID(ctx context.Context, tx *db.Tx, itemID uuid.UUID) (uuid.UUID, error) {
	item, err := tx.GetPunchPhotoOwner(ctx, itemID)
	if !db.IsNotFound(err) {
		return item.TurnID, err
	}
	err = tx.AsSystem(ctx, func() (err error) {
		item, err = tx.GetPunchPhotoOwner(ctx, itemID)
		return err
	})
	if err == nil && item.CreatedBy != tx.Actor.UserID {
		return uuid.Nil, apperror.ErrNotFound
	}
	return item.TurnID, err
}

func checkPhotoCount(ctx context.Context, tx *db.Tx, form uploadForm) error {
	if form.ownerType == OwnerWalk {
		return nil
	}
	photoCount, err := tx.CountPhotosOfOwner(ctx, db.CountPhotosOfOwnerParams{OwnerType: form.ownerType, OwnerID: form.ownerID})
	if err != nil {
		return fmt.Errorf("count photos of %s %s: %w", form.ownerType, form.ownerID, err)
	}
	if photoCount >= maxPhotosPerOwner {
		return errTooManyPhotos
	}
	return nil
}

// publishUpload tells the managers and the assignees concerned. Through its punch items, any task can
// show a walk's or a punch item's photo.
func publishUpload(change *turnchange.Change, form uploadForm) {
	tx, turnID, managerIDs := change.Tx, change.Turn.ID, change.ListManagerIDs()
	tx.PublishAfterCommit(db.Event{Name: db.EventTurnUpdated, UserIDs: managerIDs, TurnID: turnID})
	for _, task := range change.Tasks {
		isOwner := task.ID == form.ownerID
		var userIDs []uuid.UUID
		if isOwner {
			userIDs = append(userIDs, managerIDs...)
		}
		if task.AssigneeID != nil && (isOwner || form.ownerType != OwnerTask) {
			userIDs = append(userIDs, *task.AssigneeID)
		}
		tx.PublishAfterCommit(db.Event{Name: db.EventTaskUpdated, UserIDs: userIDs, TurnID: turnID, TaskID: task.ID})
	}
}
