// Package auth signs users in with an e-mailed code and manages their sessions.
package auth

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/mail"
	"turnstead/internal/optional"
	"turnstead/internal/ratelimit"
)

const (
	codeLifetime        = 10 * time.Minute
	codeValueCount      = 1_000_000
	maxCodeAttemptCount = 5
)

var (
	addressBurstLimit = ratelimit.Limit{Name: "code_burst", MaxAttemptCount: 10, Window: 15 * time.Minute}
	addressDailyLimit = ratelimit.Limit{Name: "code_daily", MaxAttemptCount: 50, Window: 24 * time.Hour}
	// The client limits let several hundred people behind one office IP sign in together.
	clientCodeLimit   = ratelimit.Limit{Name: "code_client", MaxAttemptCount: 1000, Window: 15 * time.Minute}
	clientVerifyLimit = ratelimit.Limit{Name: "verify_client", MaxAttemptCount: 2000, Window: 15 * time.Minute}

	errInvalidCode = apperror.NewInvalidField("code", "invalid_code", "That code is wrong or has expired.")
)

// ErrMailFailed reports that the SMTP server did not accept a message with a sign-in or invite code.
var ErrMailFailed = apperror.New(apperror.Unavailable, "mail_unavailable", "We could not send the e-mail. Try again.")

// Handler serves the /auth operations.
type Handler struct {
	Pool        *db.Pool
	TokenIssuer TokenIssuer
	MailSender  mail.Sender
	MailCatalog *mail.Catalog
}

// SendSignInCode implements POST /auth/code. It sends the e-mail itself, so sign-in does not need Redis.
func (h Handler) SendSignInCode(ctx context.Context, request api.SendSignInCodeRequestObject) (api.SendSignInCodeResponseObject, error) {
	email, err := mail.NormalizeAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.recordCodeRequest(ctx, email); err != nil {
		return nil, err
	}
	code, err := h.createCode(ctx, email)
	if err != nil {
		return nil, fmt.Errorf("create sign-in code: %w", err)
	}
	message, err := h.MailCatalog.ComposeMessage(
		email, optional.Get(request.Body.Language), "sign_in_code", map[string]any{"code": code})
	if err != nil {
		return nil, fmt.Errorf("compose sign-in message: %w", err)
	}
	if err := h.MailSender.Send(ctx, message); err != nil {
		return nil, fmt.Errorf("send sign-in message: %w: %w", err, ErrMailFailed)
	}
	return api.SendSignInCode204Response{}, nil
}

// VerifySignInCode implements POST /auth/verify. The first sign-in of an address creates its user.
func (h Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	email, err := mail.NormalizeAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.recordCodeAttempt(ctx, email); err != nil {
		return nil, err
	}
	codeHash := h.TokenIssuer.hashSignInCode(email, strings.Join(strings.Fields(request.Body.Code), ""))

	var tokens api.Tokens
	err = h.Pool.RunAsAuth(ctx, func(tx *db.Tx) error {
		deletedCount, err := tx.DeleteSignInCode(ctx, db.DeleteSignInCodeParams{Email: email, CodeHash: codeHash})
		if err != nil {
			return fmt.Errorf("delete sign-in code: %w", err)
		}
		if deletedCount == 0 {
			return errInvalidCode
		}
		userID, err := tx.UpsertUser(ctx, db.UpsertUserParams{Email: email, Language: request.Body.Language})
		if err != nil {
			return fmt.Errorf("upsert user: %w", err)
		}
		tokens, err = h.issueMembershipTokens(ctx, tx, db.Session{ID: uuid.New(), UserID: userID}, nil)
		return err
	})
	return api.VerifySignInCode200JSONResponse(tokens), err
}

func (h Handler) recordCodeRequest(ctx context.Context, email string) error {
	if err := clientCodeLimit.RecordClientAttempt(ctx, h.Pool); err != nil {
		return err
	}
	if err := addressBurstLimit.RecordAttempt(ctx, h.Pool, email); err != nil {
		return err
	}
	return addressDailyLimit.RecordAttempt(ctx, h.Pool, email)
}

// createCode replaces the address's previous code.
func (h Handler) createCode(ctx context.Context, email string) (string, error) {
	value, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", value)
	return code, h.Pool.RunAsAuth(ctx, func(tx *db.Tx) error {
		return tx.SaveSignInCode(ctx, db.SaveSignInCodeParams{
			Email: email, CodeHash: h.TokenIssuer.hashSignInCode(email, code), ExpiresAt: tx.Now.Add(codeLifetime),
		})
	})
}

// recordCodeAttempt commits before the code is compared, so that a wrong code uses up an attempt.
func (h Handler) recordCodeAttempt(ctx context.Context, email string) error {
	if err := clientVerifyLimit.RecordClientAttempt(ctx, h.Pool); err != nil {
		return err
	}
	return h.Pool.RunAsAuth(ctx, func(tx *db.Tx) error {
		params := db.RecordSignInAttemptParams{Email: email, MaxAttemptCount: maxCodeAttemptCount}
		updatedCount, err := tx.RecordSignInAttempt(ctx, params)
		if err != nil {
			return fmt.Errorf("record sign-in attempt: %w", err)
		}
		if updatedCount == 0 {
			return errInvalidCode
		}
		return nil
	})
}
