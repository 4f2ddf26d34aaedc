package billing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// TrialDuration is the length of a free trial.
const TrialDuration = 30 * 24 * time.Hour

// ParsePlanStatus returns the plan status that text names.
func ParsePlanStatus(text string) (domain.PlanStatus, error) {
	switch status := domain.PlanStatus(text); status {
	case domain.PlanTrial, domain.PlanActive, domain.PlanPastDue, domain.PlanLapsed:
		return status, nil
	default:
		return "", fmt.Errorf("plan status is %q, expected trial, active, past_due or lapsed", text)
	}
}

// SetPlanStatus is the operator's way to change a plan. Setting trial after the trial has ended starts a new one.
func SetPlanStatus(ctx context.Context, pool *db.Pool, orgID uuid.UUID, status domain.PlanStatus) error {
	return pool.RunAsSystem(ctx, orgID, func(tx *db.Tx) error { return savePlanStatus(ctx, tx, status) })
}

// savePlanStatus makes every member's app reconnect and read the new status, which resumes a paused queue.
func savePlanStatus(ctx context.Context, tx *db.Tx, status domain.PlanStatus) error {
	updatedCount, err := tx.SetPlanStatus(ctx, db.SetPlanStatusParams{PlanStatus: status, NewTrialEndsAt: tx.Now.Add(TrialDuration)})
	if err != nil {
		return fmt.Errorf("set plan of organization %s to %s: %w", tx.Actor.OrgID, status, err)
	}
	if updatedCount == 0 {
		return fmt.Errorf("organization %s does not exist", tx.Actor.OrgID)
	}
	userIDs, err := tx.ListPlanUserIDs(ctx)
	if err != nil {
		return fmt.Errorf("list members of organization %s: %w", tx.Actor.OrgID, err)
	}
	tx.PublishAfterCommit(db.Event{Name: db.EventAccessChanged, UserIDs: userIDs})
	return nil
}
