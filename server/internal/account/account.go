// Package account serves the signed-in user's own record. Its operations need no membership.
package account

import (
	"context"
	"fmt"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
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
	err := h.Pool.ReadAsUser(ctx, func(tx *db.Tx, _ db.Session) (err error) {
		account, err = loadAccount(ctx, tx)
		return err
	})
	return api.GetAccount200JSONResponse(account), err
}

// UpdateAccount implements PATCH /me.
func (h Handler) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	var account api.Account
	err := h.Pool.RunAsUser(ctx, func(tx *db.Tx, _ db.Session) (err error) {
		if err := saveProfile(ctx, tx, *request.Body); err != nil {
			return err
		}
		account, err = loadAccount(ctx, tx)
		return err
	})
	return api.UpdateAccount200JSONResponse(account), err
}

// ListOwnMemberships implements GET /me/memberships.
func (h Handler) ListOwnMemberships(ctx context.Context, _ api.ListOwnMembershipsRequestObject) (api.ListOwnMembershipsResponseObject, error) {
	var rows []db.ListMembershipSummariesRow
	err := h.Pool.ReadAsUser(ctx, func(tx *db.Tx, session db.Session) (err error) {
		rows, err = tx.ListMembershipSummaries(ctx, session.UserID)
		return err
	})
	items := db.ConvertRows(rows, func(row db.ListMembershipSummariesRow) api.MembershipSummary {
		return api.MembershipSummary{ID: row.ID, OrgName: row.OrgName, Role: row.Role, OpenTaskCount: row.OpenTaskCount}
	})
	return api.ListOwnMemberships200JSONResponse{Items: items}, err
}

func saveProfile(ctx context.Context, tx *db.Tx, update api.AccountUpdate) error {
	caller := db.GetCaller(ctx)
	err := tx.UpdateProfile(ctx, db.UpdateProfileParams{
		ID:                  caller.UserID,
		DisplayName:         optional.Trim(update.DisplayName),
		Phone:               optional.Trim(update.Phone),
		Language:            update.Language,
		EmailWorkUpdates:    update.EmailWorkUpdates,
		EmailReminders:      update.EmailReminders,
		EmailMorningSummary: update.EmailMorningSummary,
	})
	if err != nil {
		return fmt.Errorf("update profile of user %s: %w", caller.UserID, err)
	}
	if update.Company == nil {
		return nil
	}
	if caller.MembershipID == nil {
		return apperror.ErrInvalidRequest.WithField("company")
	}
	return tx.SetCompany(ctx, db.SetCompanyParams{ID: *caller.MembershipID, Company: optional.GetTrimmed(update.Company)})
}

func loadAccount(ctx context.Context, tx *db.Tx) (api.Account, error) {
	caller := db.GetCaller(ctx)
	user, err := tx.GetUser(ctx, caller.UserID)
	if err != nil {
		return api.Account{}, fmt.Errorf("get user %s: %w", caller.UserID, err)
	}
	account := api.Account{User: api.User{
		ID:                  user.ID,
		Email:               optional.Get(user.Email),
		DisplayName:         user.DisplayName,
		Phone:               user.Phone,
		Language:            user.Language,
		EmailWorkUpdates:    user.EmailWorkUpdates,
		EmailReminders:      user.EmailReminders,
		EmailMorningSummary: user.EmailMorningSummary,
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
