package db

import (
	"context"
	"fmt"

	"turnstead/internal/domain"
)

// InOrganization runs operation under the system role of the membership's organization, on behalf of
// its user. It lets one auth transaction change several organizations.
func (tx *Tx) InOrganization(ctx context.Context, membership Membership, operation func() error) error {
	if err := tx.SetActorSettings(ctx, SetActorSettingsParams{OrgID: membership.OrgID, UserID: membership.UserID}); err != nil {
		return fmt.Errorf("set actor to membership %s: %w", membership.ID, err)
	}
	previousActor := tx.Actor
	defer func() { tx.Actor = previousActor }()
	tx.Actor = Actor{OrgID: membership.OrgID, UserID: membership.UserID}
	return tx.AsSystem(ctx, operation)
}

// RequireWritablePlan applies the plan check of Write to an effect outside the database, such as an e-mail.
func (tx *Tx) RequireWritablePlan() error {
	if tx.Actor.PlanStatus == domain.PlanLapsed {
		return errPlanLapsed
	}
	return nil
}
