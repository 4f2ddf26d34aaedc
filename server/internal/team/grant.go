package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

var (
	errGrantTooBroad = apperror.New(
		apperror.Forbidden, "grant_too_broad", "You cannot give a higher role or more properties than you have.")
	errTradeRequired = apperror.NewInvalidField("trades", "trade_required", "Choose at least one trade.")
)

// grant is the access that an invite or a membership gives.
type grant struct {
	role        domain.Role
	trades      []domain.Trade
	propertyIDs []uuid.UUID
}

// validateGrant refuses a grant that exceeds the actor's own role or properties.
func validateGrant(ctx context.Context, tx *db.Tx, requested grant) error {
	if requested.role == domain.RoleVendor && len(requested.trades) == 0 {
		return errTradeRequired
	}
	if requested.role == domain.RolePM && tx.Actor.Role != domain.RolePM {
		return errGrantTooBroad
	}
	if requested.role == domain.RolePM && len(requested.propertyIDs) == 0 && !tx.Actor.ManagesAllProperties() {
		return errGrantTooBroad
	}
	visibleCount, err := tx.CountVisibleProperties(ctx, requested.propertyIDs)
	if err != nil {
		return fmt.Errorf("count visible properties: %w", err)
	}
	if visibleCount != len(requested.propertyIDs) {
		return errGrantTooBroad
	}
	return nil
}
