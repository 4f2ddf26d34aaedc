package db

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"turnstead/internal/apperror"
)

// The database roles, which the first migration describes.
const (
	roleAnonymous = "turnstead_anonymous"
	roleAuth      = "turnstead_auth"
	roleJobs      = "turnstead_jobs"
	roleManager   = "turnstead_manager"
	roleWorker    = "turnstead_worker"
	roleSystem    = "turnstead_system"
)

// Tx is a transaction. It commits when the function that received it returns nil.
type Tx struct {
	*Queries
	// Actor has only OrgID in a system transaction, and is zero in an auth or jobs transaction.
	Actor Actor
	// Now is the start of the transaction, with PostgreSQL's microsecond precision.
	Now time.Time

	databaseRole     string
	events           []Event
	usesGenericPlans bool
}

// UseGenericPlans makes the rest of the transaction reuse one index-based plan per statement. It suits
// statements that find a few rows by key, which take longer to plan than to run, and not optional filters.
func (tx *Tx) UseGenericPlans(ctx context.Context) error {
	if tx.usesGenericPlans {
		return nil
	}
	tx.usesGenericPlans = true
	if err := tx.SetGenericPlanMode(ctx); err != nil {
		return fmt.Errorf("set generic plan mode: %w", err)
	}
	return nil
}

// AsSystem runs operation under the system role and then restores the previous role. The caller
// must have authorized the operation.
func (tx *Tx) AsSystem(ctx context.Context, operation func() error) error {
	previousRole := tx.databaseRole
	if err := tx.switchRole(ctx, roleSystem); err != nil {
		return err
	}
	if err := operation(); err != nil {
		return err
	}
	return tx.switchRole(ctx, previousRole)
}

func (tx *Tx) switchRole(ctx context.Context, databaseRole string) error {
	if tx.databaseRole == databaseRole {
		return nil
	}
	tx.databaseRole = databaseRole
	return tx.SetDatabaseRole(ctx, databaseRole)
}

// RunAsAuth runs operation with access to the account tables of every organization.
func (p *Pool) RunAsAuth(ctx context.Context, operation func(*Tx) error) error {
	return p.runAsRole(ctx, roleAuth, nil, operation)
}

// RunAsUser is RunAsAuth for a signed-in caller, with or without a membership. It locks the session first.
func (p *Pool) RunAsUser(ctx context.Context, operation func(*Tx, Session) error) error {
	return p.runInSession(ctx, (*Queries).LockSession, operation)
}

// ReadAsUser is RunAsUser for an operation that writes nothing, so it checks the session without a lock.
func (p *Pool) ReadAsUser(ctx context.Context, operation func(*Tx, Session) error) error {
	return p.runInSession(ctx, (*Queries).GetSession, operation)
}

type sessionQuery func(queries *Queries, ctx context.Context, sessionID uuid.UUID) (Session, error)

func (p *Pool) runInSession(ctx context.Context, loadSession sessionQuery, operation func(*Tx, Session) error) error {
	return p.RunAsAuth(ctx, func(tx *Tx) error {
		session, err := loadSession(tx.Queries, ctx, GetCaller(ctx).SessionID)
		if IsNotFound(err) {
			return apperror.ErrUnauthenticated
		}
		if err != nil {
			return fmt.Errorf("load session: %w", err)
		}
		return operation(tx, session)
	})
}

// RunAsJobs runs operation with the cross-organization grants that find pending background work.
func (p *Pool) RunAsJobs(ctx context.Context, operation func(*Tx) error) error {
	return p.runAsRole(ctx, roleJobs, nil, operation)
}

// RunAsSystem runs operation without a user, with access to every row of one organization.
func (p *Pool) RunAsSystem(ctx context.Context, orgID uuid.UUID, operation func(*Tx) error) error {
	return p.runAsRole(ctx, roleSystem, &orgID, func(tx *Tx) error {
		tx.Actor.OrgID = orgID
		return operation(tx)
	})
}

func (p *Pool) runAsRole(ctx context.Context, databaseRole string, orgID *uuid.UUID, operation func(*Tx) error) error {
	return p.runTransaction(ctx, func(tx *Tx) error {
		tx.databaseRole = databaseRole
		params := BeginRoleTransactionParams{DatabaseRole: databaseRole, RequestTime: tx.Now, OrgID: orgID}
		if err := tx.BeginRoleTransaction(ctx, params); err != nil {
			return fmt.Errorf("begin transaction as %s: %w", databaseRole, err)
		}
		return operation(tx)
	})
}

func (p *Pool) runTransaction(ctx context.Context, operation func(*Tx) error) error {
	tx := &Tx{Now: p.Now().Truncate(time.Microsecond)}
	err := pgx.BeginFunc(ctx, p.Pool, func(pgxTx pgx.Tx) error {
		tx.Queries = New(pgxTx)
		return operation(tx)
	})
	if err != nil {
		return err
	}
	p.publishEvents(ctx, tx.events)
	return nil
}
