package httpserver

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"turnstead"
	"turnstead/internal/apperror"
	"turnstead/internal/auth"
	"turnstead/internal/db"
	"turnstead/internal/storable"
)

const (
	defaultMaxBodyBytes     = 1 << 20
	maxIdempotencyKeyLength = 100
	// The timeouts end a handler's wait for a service that does not answer.
	requestTimeout  = 30 * time.Second
	transferTimeout = 10 * time.Minute
)

// requestGuard applies an operation's rules from openapi.yaml before its handler runs:
// authentication, then the body limit, then the schema. It gives the handler a deadline.
type requestGuard struct {
	document    *openapi3.T
	tokenIssuer auth.TokenIssuer
}

func newRequestGuard(tokenIssuer auth.TokenIssuer) (requestGuard, error) {
	document, err := openapi3.NewLoader().LoadFromData(turnstead.OpenAPIDocument)
	if err != nil {
		return requestGuard{}, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// The validator would buffer a whole upload to check a security requirement; authenticateRequest checks it instead.
	document.Security = nil
	return requestGuard{document: document, tokenIssuer: tokenIssuer}, nil
}

// wrapHandler must run after routing, because it finds the operation by chi's route pattern.
func (g requestGuard) wrapHandler(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		route := g.findRoute(r)
		caller, err := g.authenticateRequest(r, route.Operation)
		if err != nil {
			writeError(w, r, err)
			return
		}
		body, err := limitBody(w, r, route.Operation)
		if err != nil {
			writeError(w, r, err)
			return
		}
		if !hasStorableText(r, body) {
			writeError(w, r, errUnstorableText)
			return
		}
		if err := validateRequest(r, route, g.tokenIssuer.Now()); err != nil {
			writeInvalidRequest(w, r, err)
			return
		}
		if caller.IdempotencyKey != "" {
			caller.RequestHash = hashRequest(r, body)
		}
		ctx, cancel := context.WithTimeout(db.WithCaller(r.Context(), caller), getTimeout(route.Operation))
		defer cancel()
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

// getTimeout allows longer for an upload or a CSV export, which advance at the speed of the client's connection.
func getTimeout(operation *openapi3.Operation) time.Duration {
	response := operation.Responses.Status(http.StatusOK)
	if isMultipart(operation) || (response != nil && response.Value.Content["text/csv"] != nil) {
		return transferTimeout
	}
	return requestTimeout
}

func (g requestGuard) findRoute(r *http.Request) *routers.Route {
	path := chi.RouteContext(r.Context()).RoutePattern()
	pathItem := g.document.Paths.Value(path)
	return &routers.Route{
		Spec: g.document, Path: path, PathItem: pathItem, Method: r.Method, Operation: pathItem.GetOperation(r.Method),
	}
}

func (g requestGuard) authenticateRequest(r *http.Request, operation *openapi3.Operation) (db.Caller, error) {
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; isPublic {
		return db.Caller{}, nil
	}
	token, hasBearerScheme := strings.CutPrefix(r.Header.Get("Authorization"), "Bearer ")
	if !hasBearerScheme {
		return db.Caller{}, apperror.ErrUnauthenticated
	}
	caller, err := g.tokenIssuer.ParseAccessToken(token)
	if err != nil {
		return db.Caller{}, err
	}
	caller.IdempotencyKey = r.Header.Get("Idempotency-Key")
	if len(caller.IdempotencyKey) > maxIdempotencyKeyLength || !storable.IsText(caller.IdempotencyKey) {
		return db.Caller{}, apperror.ErrInvalidRequest.WithField("Idempotency-Key")
	}
	return caller, nil
}

// limitBody returns the buffered request body. A multipart body stays unread for its handler to stream.
func limitBody(w http.ResponseWriter, r *http.Request, operation *openapi3.Operation) ([]byte, error) {
	maxBytes := int64(defaultMaxBodyBytes)
	if declaredBytes, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
		maxBytes = int64(declaredBytes)
	}
	if r.ContentLength > maxBytes {
		return nil, errBodyTooLarge
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBytes)
	if operation.RequestBody == nil || isMultipart(operation) {
		return nil, nil
	}
	body, err := io.ReadAll(r.Body)
	if err != nil {
		return nil, classifyReadError(err)
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return body, nil
}

// classifyReadError reports a body that was cut off as a 5xx, after which the app retries.
func classifyReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if isConnectionFailure(err) {
		return fmt.Errorf("read request body: %w", err)
	}
	return apperror.ErrInvalidRequest
}

func isMultipart(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["multipart/form-data"] != nil
}

func hashRequest(r *http.Request, body []byte) []byte {
	hash := sha256.New()
	hash.Write([]byte(r.Method + " " + r.URL.RequestURI() + "\n"))
	hash.Write(body)
	return hash.Sum(nil)
}
