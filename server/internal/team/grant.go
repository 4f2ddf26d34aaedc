package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

var (
	errGrantTooBroad = apperror.New(
		apperror.Forbidden, "grant_too_broad", "You cannot give a higher role or more properties than you have.")
	errTradeRequired = apperror.NewInvalidField("trades", "trade_required", "Choose at least one trade.")
)

// rankByRole is 0 for both worker roles.
var rankByRole = map[domain.Role]int{domain.RoleSM: 1, domain.RolePM: 2}

// grant is the access that an invite or a membership gives. The zero grant gives none.
type grant struct {
	role        domain.Role
	propertyIDs []uuid.UUID
}

func getActorGrant(actor db.Actor) grant {
	return grant{role: actor.Role, propertyIDs: actor.PropertyIDs}
}

func getMembershipGrant(membership db.Membership) grant {
	return grant{role: membership.Role, propertyIDs: membership.PropertyIDs}
}

func (g grant) hasAllProperties() bool {
	return g.role == domain.RolePM && len(g.propertyIDs) == 0
}

func (g grant) outranks(other grant) bool {
	return rankByRole[g.role] > rankByRole[other.role] || (g.hasAllProperties() && !other.hasAllProperties())
}

// includes reports whether other has neither a higher role nor a property that g lacks.
func (g grant) includes(other grant) bool {
	return g.hasAllProperties() || (!other.outranks(g) && len(subtractIDs(other.propertyIDs, g.propertyIDs)) == 0)
}

// validateGrant refuses a change from current to requested that adds anything the actor does not have.
// A higher role applies to all of the member's properties, so a promotion needs every one of them.
func validateGrant(ctx context.Context, tx *db.Tx, current, requested grant) error {
	addedIDs := subtractIDs(requested.propertyIDs, current.propertyIDs)
	added := grant{propertyIDs: addedIDs}
	if requested.outranks(current) {
		added = requested
	}
	if !getActorGrant(tx.Actor).includes(added) {
		return errGrantTooBroad
	}
	visibleCount, err := tx.CountVisibleProperties(ctx, addedIDs)
	if err != nil {
		return fmt.Errorf("count visible properties: %w", err)
	}
	if visibleCount != len(addedIDs) {
		return errGrantTooBroad
	}
	return nil
}

func validateTrades(role domain.Role, trades []domain.Trade) error {
	if role == domain.RoleVendor && len(trades) == 0 {
		return errTradeRequired
	}
	return nil
}

// lockTeam serializes the changes to an organization's access. It then reads the acting manager again,
// because the previous holder of the lock may have demoted or deactivated them.
func lockTeam(ctx context.Context, tx *db.Tx) error {
	if err := tx.AsSystem(ctx, func() error { return tx.LockTeam(ctx) }); err != nil {
		return fmt.Errorf("lock organization %s: %w", tx.Actor.OrgID, err)
	}
	membership, err := tx.GetMembership(ctx, db.GetMembershipParams{OrgID: tx.Actor.OrgID, UserID: tx.Actor.UserID})
	switch {
	case err != nil:
		return fmt.Errorf("get membership of user %s: %w", tx.Actor.UserID, err)
	case !membership.Active:
		return db.ErrMembershipInactive
	case !membership.Role.IsManager():
		return apperror.ErrForbidden
	}
	tx.Actor.Role, tx.Actor.PropertyIDs = membership.Role, membership.PropertyIDs
	return nil
}

func subtractIDs(ids, excludedIDs []uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return slices.Contains(excludedIDs, id) })
}
