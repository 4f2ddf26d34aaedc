// Package team creates organizations and manages their invites and members.
package team

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/auth"
	"turnstead/internal/billing"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/mail"
)

// Handler serves the organization, invite and member operations.
type Handler struct {
	Pool        *db.Pool
	TokenIssuer auth.TokenIssuer
	MailSender  mail.Sender
	MailCatalog *mail.Catalog
}

// CreateOrganization implements POST /organizations.
func (h Handler) CreateOrganization(ctx context.Context, request api.CreateOrganizationRequestObject) (api.CreateOrganizationResponseObject, error) {
	tokens, err := h.joinOrganization(ctx, request.Body.DisplayName, func(tx *db.Tx, userID uuid.UUID) (db.Membership, error) {
		return createOrganization(ctx, tx, userID, strings.TrimSpace(request.Body.Name))
	})
	return api.CreateOrganization201JSONResponse(tokens), err
}

// joinOrganization saves the caller's display name and returns tokens for the result of createMembership.
func (h Handler) joinOrganization(
	ctx context.Context, displayName string, createMembership func(*db.Tx, uuid.UUID) (db.Membership, error),
) (api.Tokens, error) {
	var tokens api.Tokens
	err := h.Pool.RunAsUser(ctx, func(tx *db.Tx, session db.Session) error {
		err := tx.SetDisplayName(ctx, db.SetDisplayNameParams{ID: session.UserID, DisplayName: strings.TrimSpace(displayName)})
		if err != nil {
			return fmt.Errorf("set display name of user %s: %w", session.UserID, err)
		}
		membership, err := createMembership(tx, session.UserID)
		if err != nil {
			return err
		}
		tokens, err = h.TokenIssuer.IssueTokens(ctx, tx, session, &membership)
		return err
	})
	return tokens, err
}

// createOrganization returns the user's existing membership when they already manage an organization
// with this name, so that a repeated request does not create a second one.
func createOrganization(ctx context.Context, tx *db.Tx, userID uuid.UUID, name string) (db.Membership, error) {
	existing, err := tx.GetOwnedOrganizationMembership(ctx, db.GetOwnedOrganizationMembershipParams{UserID: userID, Name: name})
	if !db.IsNotFound(err) {
		return existing, err
	}
	orgID, err := tx.CreateOrganization(ctx, db.CreateOrganizationParams{Name: name, TrialEndsAt: tx.Now.Add(billing.TrialDuration)})
	if err != nil {
		return db.Membership{}, fmt.Errorf("create organization: %w", err)
	}
	return tx.CreateMembership(ctx, db.CreateMembershipParams{
		OrgID: orgID, UserID: userID, Role: domain.RolePM, Trades: []domain.Trade{}, PropertyIDs: []uuid.UUID{},
	})
}
