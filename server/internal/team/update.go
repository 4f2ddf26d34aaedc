package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

var (
	errLastManager = apperror.New(
		apperror.Conflict, "last_property_manager", "First make someone else a property manager with all properties.")
	errPropertyRequired = apperror.NewInvalidField("property_ids", "property_required", "Choose at least one property.")
)

// UpdateMember implements PATCH /members/{user_id}.
func (h Handler) UpdateMember(ctx context.Context, request api.UpdateMemberRequestObject) (api.UpdateMemberResponseObject, error) {
	permission := db.Managers
	if isOnlyDeactivation(*request.Body) {
		permission = permission.AllowLapsedPlan()
	}
	member, err := db.Write(ctx, h.Pool, permission, func(tx *db.Tx) (api.Member, error) {
		if err := lockTeam(ctx, tx); err != nil {
			return api.Member{}, err
		}
		if err := tx.AsSystem(ctx, func() error { return updateMember(ctx, tx, request.UserID, *request.Body) }); err != nil {
			return api.Member{}, err
		}
		members, err := loadMembers(ctx, tx, &request.UserID)
		if err != nil {
			return api.Member{}, fmt.Errorf("load member %s: %w", request.UserID, err)
		}
		return members[0], nil
	})
	return api.UpdateMember200JSONResponse(member), err
}

func isOnlyDeactivation(update api.MemberUpdate) bool {
	return !optional.GetOr(update.Active, true) && update == api.MemberUpdate{Active: update.Active}
}

func updateMember(ctx context.Context, tx *db.Tx, userID uuid.UUID, update api.MemberUpdate) error {
	row, err := lockMembership(ctx, tx, userID)
	if err != nil {
		return err
	}
	if row.DeletedAt != nil {
		return apperror.ErrNotFound
	}
	current := row.Membership
	updated := applyUpdate(tx.Actor, current, update)
	if err := authorizeUpdate(ctx, tx, current, updated); err != nil {
		return err
	}
	if err := validateTrades(updated.Role, updated.Trades); err != nil {
		return err
	}
	// An empty list means all properties, so removing the last one would widen the member's access.
	expectsAllProperties := optional.GetOr(update.AllProperties, getMembershipGrant(current).hasAllProperties())
	if getMembershipGrant(updated).hasAllProperties() && !expectsAllProperties {
		return errPropertyRequired
	}
	if err := saveMembership(ctx, tx, current, updated); err != nil {
		return err
	}

	counts, err := tx.CountActiveMembers(ctx)
	if err != nil {
		return fmt.Errorf("count active members: %w", err)
	}
	if counts.UnlimitedManagerCount == 0 {
		return errLastManager
	}
	return nil
}

func applyUpdate(actor db.Actor, current db.Membership, update api.MemberUpdate) db.Membership {
	updated := current
	updated.Role = optional.GetOr(update.Role, current.Role)
	updated.Trades = optional.GetOr(update.Trades, current.Trades)
	updated.Company = optional.GetOr(optional.Trim(update.Company), current.Company)
	updated.DailyCapacity = optional.GetOr(update.DailyCapacity, current.DailyCapacity)
	updated.Active = optional.GetOr(update.Active, current.Active)
	updated.PropertyIDs = optional.GetOr(update.PropertyIDs, current.PropertyIDs)

	// A worker's properties give no access, so none of them has to outlast a promotion.
	becomesManager := updated.Role.IsManager() && !current.Role.IsManager()
	if !actor.ManagesAllProperties() && !becomesManager {
		unmanagedIDs := subtractIDs(current.PropertyIDs, actor.PropertyIDs)
		updated.PropertyIDs = append(subtractIDs(updated.PropertyIDs, unmanagedIDs), unmanagedIDs...)
	}
	if updated.Role == domain.RolePM && optional.Get(update.AllProperties) {
		updated.PropertyIDs = []uuid.UUID{}
	}
	return updated
}

func authorizeUpdate(ctx context.Context, tx *db.Tx, current, updated db.Membership) error {
	if !canEditMember(tx.Actor, current) {
		return apperror.ErrForbidden
	}
	if tx.Actor.Role == domain.RoleSM && current.Role.IsManager() && !updated.Active {
		return apperror.ErrForbidden
	}
	reactivatesManager := updated.Role.IsManager() && updated.Active && !current.Active
	if reactivatesManager && !getActorGrant(tx.Actor).includes(getMembershipGrant(updated)) {
		return errGrantTooBroad
	}
	return validateGrant(ctx, tx, getMembershipGrant(current), getMembershipGrant(updated))
}

// canEditMember keeps an sm from editing another manager, whom they could otherwise demote and then deactivate.
func canEditMember(actor db.Actor, member db.Membership) bool {
	if actor.Role == domain.RoleSM {
		return !member.Role.IsManager() || member.UserID == actor.UserID
	}
	return !getMembershipGrant(member).outranks(getActorGrant(actor))
}
