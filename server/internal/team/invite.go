package team

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/auth"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/mail"
	"turnstead/internal/optional"
	"turnstead/internal/ratelimit"
)

const (
	inviteLifetime   = 7 * 24 * time.Hour
	inviteCodeLength = 8
	// inviteAlphabet omits 0, 1, I and O, which are easily misread. Its length divides 256, so a
	// random byte selects each character with equal probability.
	inviteAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

var inviteEmailLimit = ratelimit.Limit{Name: "invite_email", MaxAttemptCount: 100, Window: 24 * time.Hour}

// CreateInvite implements POST /invites.
func (h Handler) CreateInvite(ctx context.Context, request api.CreateInviteRequestObject) (api.CreateInviteResponseObject, error) {
	requested := grant{role: request.Body.Role, propertyIDs: optional.GetOr(request.Body.PropertyIDs, []uuid.UUID{})}
	trades := optional.GetOr(request.Body.Trades, []domain.Trade{})
	invite, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Invite, error) {
		if err := lockTeam(ctx, tx); err != nil {
			return api.Invite{}, err
		}
		if err := validateTrades(requested.role, trades); err != nil {
			return api.Invite{}, err
		}
		if err := validateGrant(ctx, tx, grant{}, requested); err != nil {
			return api.Invite{}, err
		}
		row, err := tx.CreateInvite(ctx, db.CreateInviteParams{
			Code:        generateInviteCode(),
			Role:        requested.role,
			Trades:      trades,
			PropertyIDs: requested.propertyIDs,
			ExpiresAt:   tx.Now.Add(inviteLifetime),
		})
		return convertInvite(row), err
	})
	return api.CreateInvite201JSONResponse(invite), err
}

// ListInvites implements GET /invites. It omits an invite that exceeds the caller's own access,
// because its code would give them that access under a second account.
func (h Handler) ListInvites(ctx context.Context, _ api.ListInvitesRequestObject) (api.ListInvitesResponseObject, error) {
	rows, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.Invite, error) {
		rows, err := tx.ListPendingInvites(ctx)
		return slices.DeleteFunc(rows, func(row db.Invite) bool { return !canGrantInvite(tx.Actor, row) }), err
	})
	return api.ListInvites200JSONResponse{Items: db.ConvertRows(rows, convertInvite)}, err
}

// RevokeInvite implements DELETE /invites/{id}.
func (h Handler) RevokeInvite(ctx context.Context, request api.RevokeInviteRequestObject) (api.RevokeInviteResponseObject, error) {
	return api.RevokeInvite204Response{}, db.Execute(ctx, h.Pool, db.Managers, func(tx *db.Tx) error {
		if _, err := lockPendingInvite(ctx, tx, request.ID); err != nil {
			return err
		}
		return tx.RevokeInvite(ctx, request.ID)
	})
}

// SendInviteEmail implements POST /invites/{id}/email. It holds no transaction while it waits for the SMTP server.
func (h Handler) SendInviteEmail(ctx context.Context, request api.SendInviteEmailRequestObject) (api.SendInviteEmailResponseObject, error) {
	email, err := mail.NormalizeAddress(request.Body.Email)
	if err != nil {
		return nil, err
	}
	message, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (mail.Message, error) {
		if err := tx.RequireWritablePlan(); err != nil {
			return mail.Message{}, err
		}
		return h.composeInviteMessage(ctx, tx, request.ID, email, optional.Get(request.Body.Language))
	})
	if err != nil {
		return nil, err
	}
	if err := inviteEmailLimit.RecordAttempt(ctx, h.Pool, db.GetCaller(ctx).UserID.String()); err != nil {
		return nil, err
	}
	if err := h.MailSender.Send(ctx, message); err != nil {
		return nil, fmt.Errorf("send invite %s: %w: %w", request.ID, err, auth.ErrMailFailed)
	}
	invite, err := db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Invite, error) {
		row, err := tx.SetInviteEmail(ctx, db.SetInviteEmailParams{ID: request.ID, Email: email})
		return convertInvite(row), err
	})
	return api.SendInviteEmail200JSONResponse(invite), err
}

func (h Handler) composeInviteMessage(ctx context.Context, tx *db.Tx, inviteID uuid.UUID, email, language string) (mail.Message, error) {
	invite, err := lockPendingInvite(ctx, tx, inviteID)
	if err != nil {
		return mail.Message{}, err
	}
	sender, err := tx.GetInviteSender(ctx)
	if err != nil {
		return mail.Message{}, fmt.Errorf("get sender of invite %s: %w", inviteID, err)
	}
	return h.MailCatalog.ComposeMessage(email, language, "invite", map[string]any{
		"sender": sender.DisplayName, "organization": sender.OrgName, "code": invite.Code,
	})
}

// lockPendingInvite reports an invite that the actor could not have created as not found.
func lockPendingInvite(ctx context.Context, tx *db.Tx, inviteID uuid.UUID) (db.Invite, error) {
	invite, err := tx.LockPendingInvite(ctx, inviteID)
	if err != nil {
		return db.Invite{}, fmt.Errorf("lock invite %s: %w", inviteID, err)
	}
	if !canGrantInvite(tx.Actor, invite) {
		return db.Invite{}, apperror.ErrNotFound
	}
	return invite, nil
}

func canGrantInvite(actor db.Actor, invite db.Invite) bool {
	return getActorGrant(actor).includes(grant{role: invite.Role, propertyIDs: invite.PropertyIDs})
}

func generateInviteCode() string {
	code := make([]byte, inviteCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = inviteAlphabet[int(value)%len(inviteAlphabet)]
	}
	return string(code)
}

func convertInvite(row db.Invite) api.Invite {
	return api.Invite{
		ID:          row.ID,
		Code:        row.Code,
		Role:        row.Role,
		Trades:      row.Trades,
		PropertyIDs: row.PropertyIDs,
		Email:       row.Email,
		ExpiresAt:   row.ExpiresAt,
	}
}
