package team

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
)

var (
	errSuccessorRequired = apperror.New(
		apperror.Conflict, "successor_required", "Choose who takes over as property manager.")
	errClosureRequired = apperror.New(
		apperror.Conflict, "closure_required", "You are the only member left, so the organization must be closed.")
)

// Succession holds a departing user's choices for the organizations in which they are the last pm
// with all properties.
type Succession struct {
	SuccessorMembershipIDs []uuid.UUID
	ClosedOrgIDs           []uuid.UUID
}

// LeaveOrganization deactivates membership on behalf of its own user, within an auth transaction.
func LeaveOrganization(ctx context.Context, tx *db.Tx, membership db.Membership, succession Succession) error {
	return tx.InOrganization(ctx, membership, func() error {
		if err := tx.LockTeam(ctx); err != nil {
			return fmt.Errorf("lock organization %s: %w", membership.OrgID, err)
		}
		row, err := lockMembership(ctx, tx, membership.UserID)
		if err != nil {
			return err
		}
		deactivated := row.Membership
		deactivated.Active = false
		if err := saveMembership(ctx, tx, row.Membership, deactivated); err != nil {
			return err
		}
		return applySuccession(ctx, tx, succession)
	})
}

func applySuccession(ctx context.Context, tx *db.Tx, succession Succession) error {
	counts, err := tx.CountActiveMembers(ctx)
	switch {
	case err != nil:
		return fmt.Errorf("count active members: %w", err)
	case counts.UnlimitedManagerCount > 0:
		return nil
	case counts.MemberCount > 0:
		return promoteSuccessors(ctx, tx, succession.SuccessorMembershipIDs)
	case slices.Contains(succession.ClosedOrgIDs, tx.Actor.OrgID):
		return tx.CloseOrganization(ctx)
	default:
		return errClosureRequired
	}
}

// promoteSuccessors relies on row-level security to skip the membershipIDs of other organizations.
func promoteSuccessors(ctx context.Context, tx *db.Tx, membershipIDs []uuid.UUID) error {
	userIDs, err := tx.PromoteSuccessors(ctx, membershipIDs)
	if err != nil {
		return fmt.Errorf("promote successors: %w", err)
	}
	if len(userIDs) == 0 {
		return errSuccessorRequired
	}
	tx.PublishAfterCommit(db.Event{Name: db.EventAccessChanged, UserIDs: userIDs})
	return nil
}
