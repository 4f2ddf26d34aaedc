package team

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/optional"
	"turnstead/internal/ratelimit"
)

var (
	userRedemptionLimit   = ratelimit.Limit{Name: "redeem_user", MaxAttemptCount: 20, Window: time.Hour}
	clientRedemptionLimit = ratelimit.Limit{Name: "redeem_client", MaxAttemptCount: 1000, Window: 15 * time.Minute}

	errInvalidInvite = apperror.NewInvalidField("code", "invalid_invite", "That invite code is wrong, used or expired.")
	errAlreadyMember = apperror.New(apperror.Conflict, "already_member", "You already belong to this organization.")
	errDeactivated   = apperror.New(
		apperror.Conflict, "member_deactivated", "Your access was turned off. Ask a manager to reactivate you.")
)

// RedeemInvite implements POST /invites/redeem.
func (h Handler) RedeemInvite(ctx context.Context, request api.RedeemInviteRequestObject) (api.RedeemInviteResponseObject, error) {
	if err := clientRedemptionLimit.RecordClientAttempt(ctx, h.Pool); err != nil {
		return nil, err
	}
	if err := userRedemptionLimit.RecordAttempt(ctx, h.Pool, db.GetCaller(ctx).UserID.String()); err != nil {
		return nil, err
	}
	tokens, err := h.joinOrganization(ctx, request.Body.DisplayName, func(tx *db.Tx, userID uuid.UUID) (db.Membership, error) {
		return redeemInvite(ctx, tx, userID, *request.Body)
	})
	return api.RedeemInvite200JSONResponse(tokens), err
}

// redeemInvite accepts a code again from the user who redeemed it, in case the first response was lost.
func redeemInvite(ctx context.Context, tx *db.Tx, userID uuid.UUID, redemption api.InviteRedemption) (db.Membership, error) {
	invite, err := tx.LockRedeemableInvite(ctx, db.LockRedeemableInviteParams{Code: normalizeInviteCode(redemption.Code), UserID: userID})
	if db.IsNotFound(err) {
		return db.Membership{}, errInvalidInvite
	}
	if err != nil {
		return db.Membership{}, fmt.Errorf("lock invite: %w", err)
	}

	existing, err := tx.GetMembership(ctx, db.GetMembershipParams{OrgID: invite.OrgID, UserID: userID})
	switch {
	case db.IsNotFound(err):
		return createInvitedMembership(ctx, tx, invite, userID, optional.GetTrimmed(redemption.Company))
	case err != nil:
		return db.Membership{}, fmt.Errorf("get membership of user %s: %w", userID, err)
	case !existing.Active:
		return db.Membership{}, errDeactivated
	case invite.UsedBy == nil:
		return db.Membership{}, errAlreadyMember
	default:
		return existing, nil
	}
}

func createInvitedMembership(ctx context.Context, tx *db.Tx, invite db.Invite, userID uuid.UUID, company string) (db.Membership, error) {
	if err := tx.MarkInviteUsed(ctx, db.MarkInviteUsedParams{ID: invite.ID, UserID: userID}); err != nil {
		return db.Membership{}, fmt.Errorf("mark invite %s used: %w", invite.ID, err)
	}
	return tx.CreateMembership(ctx, db.CreateMembershipParams{
		OrgID: invite.OrgID, UserID: userID, Role: invite.Role, Trades: invite.Trades, Company: company, PropertyIDs: invite.PropertyIDs,
	})
}

func normalizeInviteCode(input string) string {
	return strings.ToUpper(strings.Join(strings.Fields(strings.ReplaceAll(input, "-", "")), ""))
}
