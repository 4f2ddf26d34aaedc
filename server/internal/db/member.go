package db

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/apperror"
	"turnstead/internal/domain"
)

// The refusals of a member's transaction.
var (
	ErrMembershipInactive = apperror.New(
		apperror.Unauthenticated, "membership_inactive", "Your access to this organization has ended.")
	errMembershipRequired = apperror.New(apperror.Forbidden, "membership_required", "Ask your manager for an invite.")
	errPlanLapsed         = apperror.New(
		apperror.PaymentRequired, "plan_lapsed", "The subscription has lapsed, so records are read-only.")
)

// Actor is the active membership on whose behalf a transaction runs.
type Actor struct {
	OrgID       uuid.UUID
	UserID      uuid.UUID
	Role        domain.Role
	PropertyIDs []uuid.UUID
	PlanStatus  domain.PlanStatus
}

// ManagesAllProperties reports whether the actor is a pm without a property limit.
func (a Actor) ManagesAllProperties() bool {
	return a.Role == domain.RolePM && len(a.PropertyIDs) == 0
}

// GetPropertyFilter returns the properties to which a manager's list narrows its query: propertyID, or
// else the manager's own. It is empty for all properties. Row-level security enforces access either way,
// but its condition cannot use an index.
func (a Actor) GetPropertyFilter(propertyID *uuid.UUID) []uuid.UUID {
	if propertyID != nil {
		return []uuid.UUID{*propertyID}
	}
	return a.PropertyIDs
}

// Permission says who may run an operation. Row-level security then limits the rows that it reaches.
type Permission struct {
	roles            []domain.Role
	allowsLapsedPlan bool
}

// The permissions.
var (
	PropertyManagers = Permission{roles: []domain.Role{domain.RolePM}}
	Managers         = Permission{roles: []domain.Role{domain.RolePM, domain.RoleSM}}
	Members          = Permission{roles: []domain.Role{domain.RolePM, domain.RoleSM, domain.RoleTech, domain.RoleVendor}}
)

// AllowLapsedPlan returns the permission for a write that a read-only organization may still make.
func (p Permission) AllowLapsedPlan() Permission {
	p.allowsLapsedPlan = true
	return p
}

// Read runs query in a transaction as the context's caller.
func Read[T any](ctx context.Context, pool *Pool, permission Permission, query func(*Tx) (T, error)) (T, error) {
	var result T
	err := pool.runAsMember(ctx, permission, func(tx *Tx) (err error) {
		result, err = query(tx)
		return err
	})
	return result, err
}

// Write runs command in a transaction as the context's caller, unless the plan has lapsed. When the
// caller repeats an idempotency key, Write returns the first result instead, so T must survive a
// JSON round trip.
func Write[T any](ctx context.Context, pool *Pool, permission Permission, command func(*Tx) (T, error)) (T, error) {
	var result T
	err := pool.runAsMember(ctx, permission, func(tx *Tx) error {
		return tx.runIdempotently(ctx, &result, func() (err error) {
			if err := tx.RequireWritablePlan(); err != nil && !permission.allowsLapsedPlan {
				return err
			}
			result, err = command(tx)
			return err
		})
	})
	return result, err
}

// Execute is Write for a command without a result.
func Execute(ctx context.Context, pool *Pool, permission Permission, command func(*Tx) error) error {
	_, err := Write(ctx, pool, permission, func(tx *Tx) (struct{}, error) { return struct{}{}, command(tx) })
	return err
}

func (p *Pool) runAsMember(ctx context.Context, permission Permission, operation func(*Tx) error) error {
	caller := GetCaller(ctx)
	if caller.MembershipID == nil {
		return errMembershipRequired
	}
	return p.runTransaction(ctx, func(tx *Tx) error {
		if err := tx.loadActor(ctx, caller); err != nil {
			return err
		}
		if !slices.Contains(permission.roles, tx.Actor.Role) {
			return apperror.ErrForbidden
		}
		return operation(tx)
	})
}

// loadActor holds its own SQL, because sqlc does not expand the columns of a RETURNS TABLE function.
func (tx *Tx) loadActor(ctx context.Context, caller Caller) error {
	const query = "SELECT org_id, user_id, role, property_ids, plan_status FROM begin_member_transaction($1, $2, $3)"
	actor := &tx.Actor
	err := tx.db.QueryRow(ctx, query, caller.SessionID, caller.MembershipID, tx.Now).
		Scan(&actor.OrgID, &actor.UserID, &actor.Role, &actor.PropertyIDs, &actor.PlanStatus)
	if IsNotFound(err) {
		return ErrMembershipInactive
	}
	if err != nil {
		return fmt.Errorf("begin transaction for membership %s: %w", caller.MembershipID, err)
	}
	tx.databaseRole = roleWorker
	if actor.Role.IsManager() {
		tx.databaseRole = roleManager
	}
	return nil
}
