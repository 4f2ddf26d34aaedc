// Package walk records unit walks.
package walk

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/photo"
)

// Handler serves the walk operations.
type Handler struct {
	Pool *db.Pool
}

// ListWalks implements GET /turns/{id}/walks.
func (h Handler) ListWalks(ctx context.Context, request api.ListWalksRequestObject) (api.ListWalksResponseObject, error) {
	list, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.WalkList, error) {
		if err := authorizeWalker(ctx, tx, request.ID); err != nil {
			return api.WalkList{}, err
		}
		var defaults db.GetWalkDefaultsRow
		err := tx.AsSystem(ctx, func() (err error) {
			defaults, err = tx.GetWalkDefaults(ctx, request.ID)
			return err
		})
		if err != nil {
			return api.WalkList{}, fmt.Errorf("get walk defaults of turn %s: %w", request.ID, err)
		}
		walks, err := loadWalks(ctx, tx, db.ListWalksParams{TurnID: request.ID})
		return api.WalkList{
			Items:         walks,
			UnitNumber:    defaults.UnitNumber,
			TimeZone:      defaults.TimeZone,
			SuggestedKind: suggestKind(defaults.Stage, defaults.MoveOutReached),
			Rooms:         defaults.Rooms,
		}, err
	})
	return api.ListWalks200JSONResponse(list), err
}

// authorizeWalker accepts a manager who can see the turn, and a technician or inspection assignee who
// was ever assigned to it.
func authorizeWalker(ctx context.Context, tx *db.Tx, turnID uuid.UUID) error {
	if tx.Actor.Role.IsManager() {
		if _, err := tx.GetVisibleTurnID(ctx, turnID); err != nil {
			return fmt.Errorf("get turn %s: %w", turnID, err)
		}
		return nil
	}
	// A worker cannot read the trade of a task that was reassigned.
	return tx.AsSystem(ctx, func() error {
		trades, err := tx.ListTradesEverAssigned(ctx, db.ListTradesEverAssignedParams{TurnID: turnID, UserID: tx.Actor.UserID})
		switch {
		case err != nil:
			return fmt.Errorf("list assignments of turn %s: %w", turnID, err)
		case len(trades) == 0:
			return apperror.ErrNotFound
		case tx.Actor.Role == domain.RoleVendor && !slices.Contains(trades, domain.TradeInspection):
			return apperror.ErrForbidden
		}
		return nil
	})
}

func suggestKind(stage domain.Stage, moveOutReached bool) api.WalkKind {
	switch {
	case !moveOutReached:
		return "pre_move_out"
	case stage.Before(domain.StageInspection):
		return "move_out"
	default:
		return "final"
	}
}

// loadWalks returns the walks that match filter and that the actor may see, with their items and photos.
func loadWalks(ctx context.Context, tx *db.Tx, filter db.ListWalksParams) ([]api.Walk, error) {
	rows, err := tx.ListWalks(ctx, filter)
	if err != nil {
		return nil, fmt.Errorf("list walks of turn %s: %w", filter.TurnID, err)
	}
	itemsByWalk, err := listItemsByWalk(ctx, tx, db.ConvertRows(rows, func(row db.ListWalksRow) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, err
	}
	return db.ConvertRows(rows, func(row db.ListWalksRow) api.Walk {
		return api.Walk{
			ID:           row.ID,
			TurnID:       row.TurnID,
			Kind:         row.Kind,
			WalkedBy:     row.WalkedBy,
			WalkedByName: row.WalkedByName,
			WalkedAt:     row.WalkedAt,
			Items:        append([]api.WalkItem{}, itemsByWalk[row.ID]...),
		}
	}), nil
}

func listItemsByWalk(ctx context.Context, tx *db.Tx, walkIDs []uuid.UUID) (map[uuid.UUID][]api.WalkItem, error) {
	rows, err := tx.ListWalkItems(ctx, walkIDs)
	if err != nil {
		return nil, fmt.Errorf("list items of %d walks: %w", len(walkIDs), err)
	}
	var photoIDs []uuid.UUID
	for _, row := range rows {
		photoIDs = append(photoIDs, row.PhotoIds...)
	}
	photosByID, err := photo.ListByIDs(ctx, tx, photoIDs)
	if err != nil {
		return nil, err
	}

	itemsByWalk := make(map[uuid.UUID][]api.WalkItem, len(walkIDs))
	for _, row := range rows {
		itemsByWalk[row.WalkID] = append(itemsByWalk[row.WalkID], api.WalkItem{
			Room:           row.Room,
			Item:           row.Item,
			Condition:      row.Condition,
			Note:           row.Note,
			ResidentDamage: row.ResidentDamage,
			PhotoIDs:       row.PhotoIds,
			Photos:         photo.SelectByIDs(photosByID, row.PhotoIds),
		})
	}
	return itemsByWalk, nil
}
