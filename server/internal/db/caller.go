package db

import (
	"context"

	"github.com/google/uuid"
)

// Caller identifies the sender of an authenticated request. Each transaction checks it against the database.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	// MembershipID is nil when the access token is for no organization.
	MembershipID *uuid.UUID
	// IdempotencyKey is empty when the request has none.
	IdempotencyKey string
	// RequestHash distinguishes different requests that share an IdempotencyKey.
	RequestHash []byte
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the context's caller, or a zero Caller that matches no session.
func GetCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}
