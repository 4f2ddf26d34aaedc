package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
)

// RefreshTokens implements POST /auth/refresh.
func (h Handler) RefreshTokens(ctx context.Context, request api.RefreshTokensRequestObject) (api.RefreshTokensResponseObject, error) {
	tokenHash := hashRefreshToken(request.Body.RefreshToken)

	var tokens api.Tokens
	err := h.Pool.RunAsAuth(ctx, func(tx *db.Tx) error {
		session, err := tx.LockSessionByToken(ctx, tokenHash)
		if db.IsNotFound(err) {
			return apperror.ErrUnauthenticated
		}
		if err != nil {
			return fmt.Errorf("lock session: %w", err)
		}
		// The presented token is the one that the client is known to hold, so it is the one that stays valid.
		session.TokenHash = tokenHash
		tokens, err = h.issueMembershipTokens(ctx, tx, session, request.Body.MembershipID)
		return err
	})
	return api.RefreshTokens200JSONResponse(tokens), err
}

// SignOut implements POST /auth/sign-out.
func (h Handler) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.Pool.RunAsAuth(ctx, func(tx *db.Tx) error {
		userIDs, err := tx.DeleteSessionByToken(ctx, hashRefreshToken(request.Body.RefreshToken))
		if err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		tx.PublishAfterCommit(db.Event{Name: db.EventAccessChanged, UserIDs: userIDs})
		return nil
	})
}

// issueMembershipTokens issues tokens for membershipID. When it is nil, they are for the user's
// newest active membership, or for none.
func (h Handler) issueMembershipTokens(ctx context.Context, tx *db.Tx, session db.Session, membershipID *uuid.UUID) (api.Tokens, error) {
	membership, err := tx.GetActiveMembership(ctx, db.GetActiveMembershipParams{UserID: session.UserID, MembershipID: membershipID})
	switch {
	case db.IsNotFound(err) && membershipID != nil:
		return api.Tokens{}, db.ErrMembershipInactive
	case db.IsNotFound(err):
		return h.TokenIssuer.IssueTokens(ctx, tx, session, nil)
	case err != nil:
		return api.Tokens{}, fmt.Errorf("get membership of user %s: %w", session.UserID, err)
	default:
		return h.TokenIssuer.IssueTokens(ctx, tx, session, &membership)
	}
}
