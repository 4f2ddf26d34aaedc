// Package account serves the signed-in user's own record. Its operations need no membership.
package account

import (
	"context"
	"fmt"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

// Handler serves the /me operations.
type Handler struct {
	Pool *db.Pool
}

// GetAccount implements GET /me.
func (h Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	var account api.Account
	err := h.Pool.RunAsUser(ctx, func(tx *db.Tx, _ db.Session) (err error) {
		account, err = loadAccount(ctx, tx)
		return err
	})
	return api.GetAccount200JSONResponse(account), err
}

func loadAccount(ctx context.Context, tx *db.Tx) (api.Account, error) {
	caller := db.GetCaller(ctx)
	user, err := tx.GetUser(ctx, caller.UserID)
	if err != nil {
		return api.Account{}, fmt.Errorf("get user %s: %w", caller.UserID, err)
	}
	account := api.Account{User: api.User{
		ID: user.ID, Email: optional.Get(user.Email), DisplayName: user.DisplayName, Phone: user.Phone, Language: user.Language,
	}}
	if caller.MembershipID == nil {
		return account, nil
	}

	membership, err := tx.GetActiveMembership(ctx, db.GetActiveMembershipParams{UserID: user.ID, MembershipID: caller.MembershipID})
	if db.IsNotFound(err) {
		return api.Account{}, db.ErrMembershipInactive
	}
	if err != nil {
		return api.Account{}, fmt.Errorf("get membership %s: %w", caller.MembershipID, err)
	}
	organization, err := tx.GetOrganization(ctx, membership.OrgID)
	if err != nil {
		return api.Account{}, fmt.Errorf("get organization %s: %w", membership.OrgID, err)
	}

	account.Role = &membership.Role
	account.Membership = &api.Membership{
		ID: membership.ID, Trades: membership.Trades, Company: membership.Company, PropertyIDs: membership.PropertyIDs,
	}
	account.Organization = &api.Organization{
		ID:          organization.ID,
		Name:        organization.Name,
		PlanStatus:  domain.PlanStatus(organization.CurrentPlanStatus),
		TrialEndsAt: organization.TrialEndsAt,
	}
	return account, nil
}
