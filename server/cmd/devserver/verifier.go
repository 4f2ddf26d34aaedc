package main

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"turnstead/internal/billing"
	"turnstead/internal/domain"
)

// fakeReceiptVerifier accepts the receipts of dev/FakeBilling.js, which have the form "fake:<plan status>".
type fakeReceiptVerifier struct{}

func (fakeReceiptVerifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt string) (domain.PlanStatus, error) {
	statusName, hasPrefix := strings.CutPrefix(receipt, "fake:")
	status, err := billing.ParsePlanStatus(statusName)
	if !hasPrefix || err != nil {
		return "", billing.ErrInvalidReceipt
	}
	return status, nil
}
