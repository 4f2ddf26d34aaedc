// Package apperror defines the errors that a client may see. Any other error is reported as internal.
package apperror

// Kind classifies an error. The HTTP server maps each kind to one status code.
type Kind int

// The kinds of error.
const (
	Invalid Kind = iota
	Unauthenticated
	PaymentRequired
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Internal
	Unavailable
)

// Error is a refusal. The app translates it by Code, and Message is the English text.
type Error struct {
	Kind    Kind
	Code    string
	Message string
	// Field is the dotted path of the request field that caused the refusal, if there is one.
	Field   string
	Details map[string]any
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an error that concerns the whole request.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewInvalidField returns an error that concerns one request field.
func NewInvalidField(field, code, message string) *Error {
	return New(Invalid, code, message).WithField(field)
}

// WithField returns a copy of the error that names field.
func (e *Error) WithField(field string) *Error {
	clone := *e
	clone.Field = field
	return &clone
}

// WithDetails returns a copy of the error that carries details.
func (e *Error) WithDetails(details map[string]any) *Error {
	clone := *e
	clone.Details = details
	return &clone
}

// Errors that several features return.
var (
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated", "Sign in again.")
	ErrForbidden       = New(Forbidden, "forbidden", "Your role does not allow this.")
	ErrNotFound        = New(NotFound, "not_found", "This is no longer available.")
	ErrInvalidRequest  = New(Invalid, "invalid_request", "The request is not valid.")
)
