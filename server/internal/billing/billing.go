// Package billing keeps an organization's plan status.
package billing

import (
	"context"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// ReceiptVerifier asks a billing provider which plan status a receipt gives an organization.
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
