// Package httpserver routes requests to the feature packages and maps their errors to responses.
package httpserver

import (
	"net/http"
	"net/netip"
	"slices"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/cors"
	"github.com/klauspost/compress/gzhttp"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/auth"
	"turnstead/internal/billing"
	"turnstead/internal/config"
	"turnstead/internal/db"
	"turnstead/internal/mail"
	"turnstead/internal/storage"
)

const corsMaxAgeSeconds = 7200

// Dependencies holds what the feature packages need.
type Dependencies struct {
	Settings     config.Server
	Pool         *db.Pool
	TokenIssuer  auth.TokenIssuer
	MailSender   mail.Sender
	MailCatalog  *mail.Catalog
	PhotoStorage *storage.Directory
	// ReceiptVerifier is nil when no billing provider is configured.
	ReceiptVerifier billing.ReceiptVerifier
	// SocketHandler serves /socket.io/. Without it the router has no live updates.
	SocketHandler http.Handler
}

// NewRouter returns the handler of every operation in openapi.yaml.
func NewRouter(dependencies Dependencies) (http.Handler, error) {
	guard, err := newRequestGuard(dependencies.TokenIssuer)
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(middleware.Recoverer, middleware.ClientIPFromRemoteAddr)
	if trustedProxies := dependencies.Settings.TrustedProxies; len(trustedProxies) > 0 {
		router.Use(readForwardedIP(trustedProxies))
	}
	if origins := dependencies.Settings.CORSOrigins; len(origins) > 0 {
		router.Use(allowOrigins(origins))
	}
	router.Use(middleware.SetHeader("X-Content-Type-Options", "nosniff"))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { writeError(w, r, apperror.ErrNotFound) })
	if dependencies.SocketHandler != nil {
		router.Handle("/socket.io/", dependencies.SocketHandler)
	}

	strictHandler := api.NewStrictHandlerWithOptions(newFeatureHandlers(dependencies), nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeInvalidRequest,
		ResponseErrorHandlerFunc: writeError,
	})
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{
		BaseRouter:       router.With(addETag, compressResponse),
		Middlewares:      []api.MiddlewareFunc{guard.wrapHandler},
		ErrorHandlerFunc: writeInvalidRequest,
	})
	return router, nil
}

func compressResponse(next http.Handler) http.Handler {
	return gzhttp.GzipHandler(next)
}

// readForwardedIP takes the client IP from X-Forwarded-For, but only on a connection from trustedProxies.
func readForwardedIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.Maybe(middleware.ClientIPFromXFF(prefixes...), func(r *http.Request) bool {
		peerAddress := middleware.GetClientIPAddr(r.Context())
		return slices.ContainsFunc(trustedProxies, func(prefix netip.Prefix) bool { return prefix.Contains(peerAddress) })
	})
}

func allowOrigins(origins []string) func(http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: origins,
		AllowedMethods: []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders: []string{"Authorization", "Content-Type", "Idempotency-Key", "If-None-Match"},
		ExposedHeaders: []string{"Content-Disposition", "ETag"},
		MaxAge:         corsMaxAgeSeconds,
	})
}
