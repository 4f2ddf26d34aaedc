package walk

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/punch"
	"turnstead/internal/turnchange"
)

const (
	maxWalkCount  = 100
	conditionGood = "good"
)

var errTooManyWalks = apperror.New(apperror.Invalid, "too_many_walks", "A turn can have up to 100 walks.")

// SaveWalk implements POST /walks.
func (h Handler) SaveWalk(ctx context.Context, request api.SaveWalkRequestObject) (api.SaveWalkResponseObject, error) {
	input := *request.Body
	walkID := cmp.Or(optional.Get(input.ID), uuid.New())
	saved, err := db.Write(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.Walk, error) {
		if err := authorizeWalker(ctx, tx, input.TurnID); err != nil {
			return api.Walk{}, err
		}
		err := turnchange.Apply(ctx, tx, input.TurnID, func(change *turnchange.Change) (turnchange.Entry, error) {
			return saveWalk(ctx, change, walkID, input)
		})
		if err != nil {
			return api.Walk{}, err
		}
		walks, err := loadWalks(ctx, tx, db.ListWalksParams{TurnID: input.TurnID, WalkID: &walkID})
		if err != nil {
			return api.Walk{}, err
		}
		return walks[0], nil
	})
	return api.SaveWalk201JSONResponse(saved), err
}

func saveWalk(ctx context.Context, change *turnchange.Change, walkID uuid.UUID, input api.NewWalk) (turnchange.Entry, error) {
	if err := validateWalk(ctx, change.Tx, input); err != nil {
		return turnchange.Entry{}, err
	}
	change.SetOccurredAt(input.OccurredAt)
	row := db.InsertWalkParams{
		ID:         walkID,
		PropertyID: change.Turn.PropertyID,
		TurnID:     change.Turn.ID,
		Kind:       optional.GetOr(input.Kind, suggestKind(change.Turn.Stage, change.Turn.MoveOutReached)),
		WalkedAt:   change.OccurredAt,
	}
	if err := insertWalk(ctx, change.Tx, row, input.Items); err != nil {
		return turnchange.Entry{}, fmt.Errorf("insert walk %s: %w", walkID, err)
	}
	if input.Rooms != nil {
		params := db.SaveFloorPlanRoomsParams{UnitID: change.Turn.UnitID, Rooms: *input.Rooms, WalkedAt: row.WalkedAt}
		if err := change.Tx.SaveFloorPlanRooms(ctx, params); err != nil {
			return turnchange.Entry{}, fmt.Errorf("save rooms of unit %s: %w", params.UnitID, err)
		}
	}

	var punchItems []punch.NewItem
	if !change.Turn.Stage.IsClosed() {
		punchItems = listPunchItems(input.Items)
	}
	params := domain.Params{"walk_id": walkID, "walk_kind": row.Kind, "count": len(punchItems)}
	return turnchange.Entry{Kind: domain.AuditWalk, Code: "walk_saved", Params: params}, punch.AddItems(ctx, change, punchItems)
}

func validateWalk(ctx context.Context, tx *db.Tx, input api.NewWalk) error {
	var photoIDs []uuid.UUID
	for index, item := range input.Items {
		if item.PunchItem != nil && item.Condition == conditionGood {
			return apperror.ErrInvalidRequest.WithField(fmt.Sprintf("items.%d.punch_item", index))
		}
		photoIDs = append(photoIDs, optional.Get(item.PhotoIDs)...)
	}

	walkCount, err := tx.CountWalks(ctx, input.TurnID)
	if err != nil {
		return fmt.Errorf("count walks of turn %s: %w", input.TurnID, err)
	}
	if walkCount >= maxWalkCount {
		return errTooManyWalks
	}

	// A walk's photos are uploaded after it. A stored photo has another owner, and a punch item would expose it.
	hasStoredPhoto, err := tx.HasStoredPhoto(ctx, photoIDs)
	if err != nil {
		return fmt.Errorf("find %d photos: %w", len(photoIDs), err)
	}
	if hasStoredPhoto {
		return apperror.ErrInvalidRequest.WithField("items")
	}
	return nil
}

func insertWalk(ctx context.Context, tx *db.Tx, row db.InsertWalkParams, items []api.NewWalkItem) error {
	if err := tx.InsertWalk(ctx, row); err != nil {
		return err
	}
	itemRows := make([]db.InsertWalkItemsParams, len(items))
	for index, item := range items {
		itemRows[index] = db.InsertWalkItemsParams{
			WalkID:         row.ID,
			Position:       index,
			PropertyID:     row.PropertyID,
			Room:           strings.TrimSpace(item.Room),
			Item:           strings.TrimSpace(item.Item),
			Condition:      item.Condition,
			Note:           optional.GetTrimmed(item.Note),
			ResidentDamage: optional.Get(item.ResidentDamage),
			PhotoIds:       optional.GetOr(item.PhotoIDs, []uuid.UUID{}),
		}
	}
	return tx.InsertWalkItems(ctx, itemRows).Close()
}

func listPunchItems(items []api.NewWalkItem) []punch.NewItem {
	var punchItems []punch.NewItem
	for _, item := range items {
		if item.PunchItem != nil {
			punchItems = append(punchItems, punch.NewItem{
				ID:             optional.Get(item.PunchItem.ID),
				Description:    strings.TrimSpace(item.PunchItem.Description),
				Trade:          item.PunchItem.Trade,
				ResidentDamage: optional.Get(item.ResidentDamage),
				WalkPhotoIDs:   optional.Get(item.PhotoIDs),
			})
		}
	}
	return punchItems
}
