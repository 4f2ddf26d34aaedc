// Package billing keeps an organization's plan status.
package billing

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

const hoursPerDay = 24

// The refusals of POST /billing/sync.
var (
	ErrInvalidReceipt     = apperror.NewInvalidField("receipt", "invalid_receipt", "We could not confirm this purchase.")
	errBillingUnavailable = apperror.New(apperror.Forbidden, "billing_unavailable", "Plans cannot be bought in the app.")
)

// ReceiptVerifier asks a billing provider which plan status a receipt gives an organization. It
// returns ErrInvalidReceipt when the provider does not know the receipt.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, orgID uuid.UUID, receipt string) (domain.PlanStatus, error)
}

// Handler serves the billing operations.
type Handler struct {
	Pool *db.Pool
	// ReceiptVerifier is nil when no billing provider is configured.
	ReceiptVerifier ReceiptVerifier
	SupportEmail    string
}

// GetSubscription implements GET /billing.
func (h Handler) GetSubscription(ctx context.Context, _ api.GetSubscriptionRequestObject) (api.GetSubscriptionResponseObject, error) {
	subscription, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.Subscription, error) {
		return h.loadSubscription(ctx, tx)
	})
	return api.GetSubscription200JSONResponse(subscription), err
}

// SyncSubscription implements POST /billing/sync.
func (h Handler) SyncSubscription(ctx context.Context, request api.SyncSubscriptionRequestObject) (api.SyncSubscriptionResponseObject, error) {
	subscription, err := db.Write(ctx, h.Pool, db.PropertyManagers.AllowLapsedPlan(), func(tx *db.Tx) (api.Subscription, error) {
		if h.ReceiptVerifier == nil {
			return api.Subscription{}, errBillingUnavailable
		}
		status, err := h.ReceiptVerifier.VerifyReceipt(ctx, tx.Actor.OrgID, request.Body.Receipt)
		if err != nil {
			return api.Subscription{}, fmt.Errorf("verify receipt of organization %s: %w", tx.Actor.OrgID, err)
		}
		if err := tx.AsSystem(ctx, func() error { return savePlanStatus(ctx, tx, status) }); err != nil {
			return api.Subscription{}, err
		}
		return h.loadSubscription(ctx, tx)
	})
	return api.SyncSubscription200JSONResponse(subscription), err
}

// loadSubscription uses the system role, because a worker reads neither organizations nor users.
func (h Handler) loadSubscription(ctx context.Context, tx *db.Tx) (api.Subscription, error) {
	var organization db.GetOrganizationRow
	var contacts []db.ListBillingContactsRow
	err := tx.AsSystem(ctx, func() (err error) {
		if organization, err = tx.GetOrganization(ctx, tx.Actor.OrgID); err != nil {
			return err
		}
		contacts, err = tx.ListBillingContacts(ctx)
		return err
	})
	if err != nil {
		return api.Subscription{}, fmt.Errorf("load subscription of organization %s: %w", tx.Actor.OrgID, err)
	}

	subscription := api.Subscription{
		PlanStatus:   domain.PlanStatus(organization.CurrentPlanStatus),
		TrialEndsAt:  organization.TrialEndsAt,
		Contacts:     db.ConvertRows(contacts, convertContact),
		SupportEmail: h.SupportEmail,
	}
	if subscription.PlanStatus == domain.PlanTrial {
		subscription.TrialDaysLeft = int(math.Ceil(organization.TrialEndsAt.Sub(tx.Now).Hours() / hoursPerDay))
	}
	return subscription, nil
}

func convertContact(row db.ListBillingContactsRow) api.BillingContact {
	return api.BillingContact{UserID: row.ID, DisplayName: row.DisplayName, Phone: row.Phone}
}
