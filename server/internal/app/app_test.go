package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/app"
	"turnstead/internal/config"
)

func findUnusedAddress(t *testing.T) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	return listener.Addr().String()
}

func TestServerServesAndStopsWithoutRedis(t *testing.T) {
	t.Parallel()
	settings := config.Server{
		Database:       config.Database{URL: apitest.CreateDatabase(t)},
		SMTP:           config.SMTP{From: "no-reply@example.com", Host: "127.0.0.1", Port: 587, TLS: "none"},
		RedisURL:       "redis://" + findUnusedAddress(t),
		HTTPAddr:       findUnusedAddress(t),
		JWTSecret:      "a secret that only the tests use",
		PhotoDirectory: t.TempDir(),
	}
	ctx, stopServer := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, "http://"+settings.HTTPAddr+"/readyz", nil)
	require.NoError(t, err)

	go func() { serveErrors <- app.Serve(ctx, settings, nil) }()

	assert.Eventually(t, func() bool {
		response, err := http.DefaultClient.Do(request)
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
	}, time.Minute, 10*time.Millisecond)
	stopServer()
	assert.NoError(t, <-serveErrors)
}
