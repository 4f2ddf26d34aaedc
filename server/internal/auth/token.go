package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// sessionLifetime starts again at every refresh.
	sessionLifetime = 90 * 24 * time.Hour
)

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID    uuid.UUID  `json:"sid"`
	MembershipID *uuid.UUID `json:"membership_id,omitempty"`
	// Role selects the app's tabs. The server reads the role from the membership instead.
	Role domain.Role `json:"role,omitempty"`
}

// TokenIssuer creates and verifies tokens.
type TokenIssuer struct {
	Secret []byte
	Now    db.Clock
}

// ParseAccessToken verifies the signature and expiry of token. Whether its session and membership
// are still active is checked by each transaction.
func (i TokenIssuer) ParseAccessToken(token string) (db.Caller, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return i.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(i.Now))
	if err != nil {
		return db.Caller{}, apperror.ErrUnauthenticated
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return db.Caller{}, apperror.ErrUnauthenticated
	}
	return db.Caller{UserID: userID, SessionID: claims.SessionID, MembershipID: claims.MembershipID}, nil
}

// IssueTokens rotates the session's refresh token and signs an access token for membership, which
// may be nil. session.TokenHash stays valid until the new refresh token is used.
func (i TokenIssuer) IssueTokens(ctx context.Context, tx *db.Tx, session db.Session, membership *db.Membership) (api.Tokens, error) {
	refreshToken := rand.Text()
	err := tx.SaveSession(ctx, db.SaveSessionParams{
		ID:                session.ID,
		UserID:            session.UserID,
		TokenHash:         hashRefreshToken(refreshToken),
		PreviousTokenHash: session.TokenHash,
		ExpiresAt:         tx.Now.Add(sessionLifetime),
	})
	if err != nil {
		return api.Tokens{}, fmt.Errorf("save session %s: %w", session.ID, err)
	}

	claims := accessClaims{SessionID: session.ID}
	claims.Subject = session.UserID.String()
	claims.IssuedAt = jwt.NewNumericDate(tx.Now)
	claims.ExpiresAt = jwt.NewNumericDate(tx.Now.Add(accessTokenLifetime))
	if membership != nil {
		claims.MembershipID, claims.Role = &membership.ID, membership.Role
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(i.Secret)
	if err != nil {
		return api.Tokens{}, fmt.Errorf("sign access token: %w", err)
	}
	return api.Tokens{AccessToken: accessToken, RefreshToken: refreshToken}, nil
}

// hashSignInCode is keyed, because a plain hash of six digits is reversed by trying all of them.
func (i TokenIssuer) hashSignInCode(email, code string) []byte {
	mac := hmac.New(sha256.New, i.Secret)
	mac.Write([]byte("sign-in code\n" + email + "\n" + code))
	return mac.Sum(nil)
}

func hashRefreshToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
