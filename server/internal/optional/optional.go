// Package optional reads request fields that are nil when omitted.
package optional

import (
	"strings"

	"github.com/oapi-codegen/nullable"
)

// Get returns *value, or the zero value when value is nil.
func Get[T any](value *T) T {
	var zero T
	return GetOr(value, zero)
}

// GetOr returns *value, or fallback when value is nil.
func GetOr[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}

// Equal reports whether a and b are both nil or point to equal values.
func Equal[T comparable](a, b *T) bool {
	if a == nil || b == nil {
		return a == b
	}
	return *a == *b
}

// Trim returns text without surrounding white space, or nil when text is nil.
func Trim(text *string) *string {
	if text == nil {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// GetTrimmed returns text without surrounding white space, or "" when text is nil.
func GetTrimmed(text *string) string {
	return Get(Trim(text))
}

// ApplyPatch returns the value of a clearable field: current when patch is omitted, and nil when it is null.
func ApplyPatch[T any](patch nullable.Nullable[T], current *T) *T {
	switch {
	case !patch.IsSpecified():
		return current
	case patch.IsNull():
		return nil
	default:
		return new(patch.MustGet())
	}
}
