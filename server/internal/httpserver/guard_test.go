package httpserver

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/auth"
)

func createGuard(t *testing.T) requestGuard {
	t.Helper()
	guard, err := newRequestGuard(auth.TokenIssuer{Now: time.Now})
	require.NoError(t, err)
	return guard
}

func TestWaitingHandlerIsCancelledAfterThirtySeconds(t *testing.T) {
	t.Parallel()
	router := chi.NewRouter()
	router.With(createGuard(t).wrapHandler).Get("/healthz", func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })

	synctest.Test(t, func(t *testing.T) {
		startTime := time.Now()

		router.ServeHTTP(httptest.NewRecorder(), httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/healthz", nil))

		assert.Equal(t, 30*time.Second, time.Since(startTime))
	})
}

func TestUploadsAndExportsMayTakeTenMinutes(t *testing.T) {
	t.Parallel()
	paths := createGuard(t).document.Paths

	assert.Equal(t, 10*time.Minute, getTimeout(paths.Value("/photos").Post))
	assert.Equal(t, 10*time.Minute, getTimeout(paths.Value("/exports/{kind}").Get))
}
