package jobs

import (
	"context"
	"errors"
	"time"

	"turnstead/internal/db"
)

// idempotencyKeyRetention is far longer than a phone keeps a mutation whose response was lost.
const idempotencyKeyRetention = 365 * 24 * time.Hour

// DeleteExpiredRows deletes expired sign-in codes, sessions and rate limit counters, and old idempotency keys.
func DeleteExpiredRows(ctx context.Context, pool *db.Pool) error {
	return errors.Join(
		pool.RunAsAuth(ctx, func(tx *db.Tx) error { return tx.DeleteExpiredSignInCodes(ctx) }),
		pool.RunAsAuth(ctx, func(tx *db.Tx) error { return tx.DeleteExpiredSessions(ctx) }),
		pool.RunAsAuth(ctx, func(tx *db.Tx) error { return tx.DeleteExpiredRateLimitCounters(ctx) }),
		pool.RunAsJobs(ctx, func(tx *db.Tx) error {
			return tx.DeleteOldIdempotencyKeys(ctx, tx.Now.Add(-idempotencyKeyRetention))
		}),
	)
}
