package planning

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

var trades = []domain.Trade{
	domain.TradeMaintenance, domain.TradePaint, domain.TradeCleaning,
	domain.TradeCarpet, domain.TradeInspection, domain.TradeOther,
}

var errDefaultAssigneeIneligible = apperror.New(
	apperror.Invalid, "default_assignee_ineligible", "Choose an active team member who does this trade.")

// GetDefaultAssignees implements GET /properties/{id}/default-assignees.
func (h Handler) GetDefaultAssignees(ctx context.Context, request api.GetDefaultAssigneesRequestObject) (api.GetDefaultAssigneesResponseObject, error) {
	assignees, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.DefaultAssignees, error) {
		planner, err := LoadPlanner(ctx, tx, request.ID, nil)
		if err != nil {
			return api.DefaultAssignees{}, err
		}
		return planner.defaultAssignees, nil
	})
	return api.GetDefaultAssignees200JSONResponse(assignees), err
}

// SetDefaultAssignees implements PUT /properties/{id}/default-assignees.
func (h Handler) SetDefaultAssignees(ctx context.Context, request api.SetDefaultAssigneesRequestObject) (api.SetDefaultAssigneesResponseObject, error) {
	return api.SetDefaultAssignees204Response{}, db.Execute(ctx, h.Pool, db.Managers, func(tx *db.Tx) error {
		if _, err := tx.LockProperty(ctx, request.ID); err != nil {
			return fmt.Errorf("lock property %s: %w", request.ID, err)
		}
		memberships, err := listMemberships(ctx, tx, request.ID, slices.Collect(maps.Values(request.Body.AssigneeIDs)))
		if err != nil {
			return err
		}
		if err := tx.DeleteDefaultAssignees(ctx, request.ID); err != nil {
			return fmt.Errorf("delete default assignees of property %s: %w", request.ID, err)
		}
		for trade, assigneeID := range request.Body.AssigneeIDs {
			if !slices.Contains(trades, trade) || !canAssign(memberships, assigneeID, request.ID, trade) {
				return errDefaultAssigneeIneligible.WithField("assignee_ids." + string(trade))
			}
			params := db.InsertDefaultAssigneeParams{PropertyID: request.ID, Trade: trade, AssigneeID: assigneeID}
			if err := tx.InsertDefaultAssignee(ctx, params); err != nil {
				return fmt.Errorf("insert default %s assignee of property %s: %w", trade, request.ID, err)
			}
		}
		return nil
	})
}

// listMemberships returns the active members who work at the property or are among assigneeIDs.
func listMemberships(ctx context.Context, tx *db.Tx, propertyID uuid.UUID, assigneeIDs []uuid.UUID) ([]db.Membership, error) {
	memberships, err := tx.ListAssignableMemberships(ctx, db.ListAssignableMembershipsParams{PropertyID: propertyID, UserIDs: assigneeIDs})
	if err != nil {
		return nil, fmt.Errorf("list memberships of property %s: %w", propertyID, err)
	}
	return memberships, nil
}

// resolveDefaultAssignees leaves out the saved defaults who can no longer take their trade.
func resolveDefaultAssignees(
	propertyID uuid.UUID, savedDefaults []db.ListDefaultAssigneesRow, memberships []db.Membership,
) api.DefaultAssignees {
	assignees := api.DefaultAssignees{AssigneeIDs: api.AssigneeIDsByTrade{}, FallbackAssigneeIDs: api.AssigneeIDsByTrade{}}
	for _, saved := range savedDefaults {
		if canAssign(memberships, saved.AssigneeID, propertyID, saved.Trade) {
			assignees.AssigneeIDs[saved.Trade] = saved.AssigneeID
		}
	}
	for _, trade := range trades {
		if workerIDs := listWorkerIDs(memberships, propertyID, trade); len(workerIDs) == 1 {
			assignees.FallbackAssigneeIDs[trade] = workerIDs[0]
		}
	}
	return assignees
}

func canAssign(memberships []db.Membership, userID, propertyID uuid.UUID, trade domain.Trade) bool {
	return slices.ContainsFunc(memberships, func(membership db.Membership) bool {
		return membership.UserID == userID && membership.CanWorkAt(propertyID) &&
			(membership.Role != domain.RoleVendor || slices.Contains(membership.Trades, trade))
	})
}

// listWorkerIDs returns the technicians and vendors of trade, except those who list other properties
// only. Every technician does maintenance.
func listWorkerIDs(memberships []db.Membership, propertyID uuid.UUID, trade domain.Trade) []uuid.UUID {
	var workerIDs []uuid.UUID
	for _, membership := range memberships {
		hasTrade := slices.Contains(membership.Trades, trade) ||
			(membership.Role == domain.RoleTech && trade == domain.TradeMaintenance)
		servesProperty := len(membership.PropertyIDs) == 0 || slices.Contains(membership.PropertyIDs, propertyID)
		if !membership.Role.IsManager() && hasTrade && servesProperty {
			workerIDs = append(workerIDs, membership.UserID)
		}
	}
	return workerIDs
}
