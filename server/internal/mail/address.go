package mail

import (
	netmail "net/mail"
	"strings"

	"turnstead/internal/apperror"
)

var errInvalidAddress = apperror.NewInvalidField("email", "invalid_email", "Enter a valid e-mail address.")

// NormalizeAddress returns input in lower case without white space, or an error when the result is
// not a bare e-mail address.
func NormalizeAddress(input string) (string, error) {
	address := strings.ToLower(strings.Join(strings.Fields(input), ""))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address {
		return "", errInvalidAddress
	}
	return address, nil
}
