package httpserver

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.PaymentRequired: http.StatusPaymentRequired,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

var (
	errBodyTooLarge = apperror.New(apperror.TooLarge, "too_large", "The request is too large.")
	errDuplicateRow = apperror.New(apperror.Conflict, "already_exists", "This was already saved.")
	errUnavailable  = apperror.New(apperror.Unavailable, "unavailable", "The server is busy. Try again.")
	errInternal     = apperror.New(apperror.Internal, "internal", "Something went wrong on our side. Try again.")
)

// writeError is the only place where an error becomes a response. It exposes no text but an apperror's.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError := classifyError(err)
	status := statusByKind[appError.Kind]
	if status >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
		route := chi.RouteContext(r.Context()).RoutePattern()
		slog.ErrorContext(r.Context(), "handle request", "method", r.Method, "route", route, "error", err)
	}

	body := api.Error{Code: appError.Code, Message: appError.Message, Details: appError.Details, FieldErrors: []api.FieldError{}}
	if appError.Field != "" {
		body.FieldErrors = []api.FieldError{{Field: appError.Field, Code: appError.Code, Message: appError.Message}}
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		slog.DebugContext(r.Context(), "write error response", "error", err)
	}
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if db.IsNotFound(err) {
		return apperror.ErrNotFound
	}
	if isConnectionFailure(err) {
		return errUnavailable
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return classifyPostgresError(pgError)
	}
	return errInternal
}

// isConnectionFailure reports whether a connection could not be made, broke or timed out.
func isConnectionFailure(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, context.DeadlineExceeded)
}

func classifyPostgresError(pgError *pgconn.PgError) *apperror.Error {
	switch code := pgError.Code; {
	// PostgreSQL refuses some time zone names that Go accepts, such as "America//Denver".
	case code == pgerrcode.InvalidParameterValue:
		return apperror.ErrInvalidRequest
	// The guard does not inspect the text of a multipart body.
	case code == pgerrcode.CharacterNotInRepertoire, code == pgerrcode.UntranslatableCharacter:
		return errUnstorableText
	case code == pgerrcode.UniqueViolation:
		return errDuplicateRow
	case pgerrcode.IsConnectionException(code), pgerrcode.IsTransactionRollback(code),
		pgerrcode.IsInsufficientResources(code), pgerrcode.IsOperatorIntervention(code):
		return errUnavailable
	default:
		return errInternal
	}
}

// writeInvalidRequest answers a request that does not match openapi.yaml, naming the field when it is known.
func writeInvalidRequest(w http.ResponseWriter, r *http.Request, err error) {
	appError := apperror.ErrInvalidRequest
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		name := requestError.Parameter.Name
		appError = apperror.NewInvalidField(name, "invalid_value", "Parameter "+name+" is not valid.")
	} else if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field := strings.Join(schemaError.JSONPointer(), ".")
		appError = apperror.NewInvalidField(field, "invalid_value", "Field "+field+" is not valid: "+schemaError.Reason)
	}
	writeError(w, r, appError)
}
