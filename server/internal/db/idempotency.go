package db

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"

	"turnstead/internal/apperror"
)

var errIdempotencyKeyReused = apperror.New(
	apperror.Conflict, "idempotency_key_reused", "This was already saved with different values.")

// runIdempotently runs command, which fills result, unless the caller's idempotency key is already
// stored; then it fills result with the stored response. Inserting the key first makes a concurrent
// duplicate wait for this transaction.
func (tx *Tx) runIdempotently(ctx context.Context, result any, command func() error) error {
	caller := GetCaller(ctx)
	key := caller.IdempotencyKey
	if key == "" {
		return command()
	}

	insertedCount, err := tx.InsertIdempotencyKey(ctx, InsertIdempotencyKeyParams{Key: key, RequestHash: caller.RequestHash})
	if err != nil {
		return fmt.Errorf("insert idempotency key %q: %w", key, err)
	}
	if insertedCount == 0 {
		return tx.loadStoredResponse(ctx, caller, result)
	}

	if err := command(); err != nil {
		return err
	}
	response, err := json.Marshal(result)
	if err != nil {
		return fmt.Errorf("encode response for idempotency key %q: %w", key, err)
	}
	return tx.SaveIdempotentResponse(ctx, SaveIdempotentResponseParams{Key: key, Response: response})
}

func (tx *Tx) loadStoredResponse(ctx context.Context, caller Caller, result any) error {
	stored, err := tx.GetIdempotencyKey(ctx, caller.IdempotencyKey)
	if err != nil {
		return fmt.Errorf("get idempotency key %q: %w", caller.IdempotencyKey, err)
	}
	if !bytes.Equal(stored.RequestHash, caller.RequestHash) {
		return errIdempotencyKeyReused
	}
	return json.Unmarshal(stored.Response, result)
}
