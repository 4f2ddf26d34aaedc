// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
)

// ipv6PrefixBits groups IPv6 addresses by network, because one client controls a whole /64.
const ipv6PrefixBits = 64

var errRateLimited = apperror.New(apperror.RateLimited, "rate_limited", "Too many attempts. Try again later.")

// Limit allows MaxAttemptCount attempts per subject in each fixed Window.
type Limit struct {
	Name            string
	MaxAttemptCount int
	Window          time.Duration
}

// RecordAttempt counts one attempt by subject and refuses it when it is over the limit. It commits
// on its own, so that an attempt counts even when the request then fails.
func (l Limit) RecordAttempt(ctx context.Context, pool *db.Pool, subject string) error {
	return pool.RunAsAuth(ctx, func(tx *db.Tx) error {
		attemptCount, err := tx.IncrementRateLimitCounter(ctx, db.IncrementRateLimitCounterParams{
			Key:       fmt.Sprintf("%s:%x", l.Name, sha256.Sum256([]byte(subject))),
			ExpiresAt: tx.Now.Add(l.Window),
		})
		if err != nil {
			return fmt.Errorf("increment rate limit counter %s: %w", l.Name, err)
		}
		if attemptCount > l.MaxAttemptCount {
			return errRateLimited
		}
		return nil
	})
}

// RecordClientAttempt is RecordAttempt with the request's client IP as the subject.
func (l Limit) RecordClientAttempt(ctx context.Context, pool *db.Pool) error {
	address := middleware.GetClientIPAddr(ctx)
	network, err := address.Prefix(min(address.BitLen(), ipv6PrefixBits))
	if err != nil {
		return fmt.Errorf("get network of client IP %s: %w", address, err)
	}
	return l.RecordAttempt(ctx, pool, network.String())
}
