// Package health answers liveness and readiness probes.
package health

import (
	"context"
	"time"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
)

const pingTimeout = 2 * time.Second

var errDatabaseUnavailable = apperror.New(apperror.Unavailable, "unavailable", "PostgreSQL is unreachable.")

// Handler serves the health operations.
type Handler struct {
	Pool *db.Pool
}

// GetLiveness implements GET /healthz.
func (h Handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{Status: "ok"}, nil
}

// GetReadiness implements GET /readyz. It ignores Redis and SMTP, because the API works without them.
func (h Handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, pingTimeout)
	defer cancel()
	if h.Pool.Ping(ctx) != nil {
		return nil, errDatabaseUnavailable
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
