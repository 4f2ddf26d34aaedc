package rentroll

import (
	"math"
	"regexp"
	"strconv"
	"strings"
)

const maxAmountDollars = 1e11

var (
	currencyReplacer = strings.NewReplacer(
		"us$", "", "usd", "", "$", "", " ", "", "'", "", "’", "", "/month", "", "/mo", "", "*", "")

	decimalPointPattern = regexp.MustCompile(`^(?:\d+|\d{1,3}(?:,\d{3})+)(?:\.\d*)?(?:e\+?\d+)?$`)
	decimalCommaPattern = regexp.MustCompile(`^(?:\d+|\d{1,3}(?:\.\d{3})+),\d{1,2}$`)
	// ambiguousAmountPattern matches "1.460", which is either $1,460 or $1.46.
	ambiguousAmountPattern = regexp.MustCompile(`^[1-9]\d?\.\d{3}$`)
)

// parseAmount returns the cents in text, or a problem code. It returns neither for an empty text.
func parseAmount(text string) (cents *int, problemCode string) {
	if text == "" {
		return nil, ""
	}
	signedNumber := currencyReplacer.Replace(strings.ToLower(text))
	number := strings.Trim(signedNumber, "+-()")
	switch {
	case ambiguousAmountPattern.MatchString(number):
		return nil, "ambiguous_rent"
	case decimalPointPattern.MatchString(number):
		number = strings.ReplaceAll(number, ",", "")
	case decimalCommaPattern.MatchString(number):
		number = strings.Replace(strings.ReplaceAll(number, ".", ""), ",", ".", 1)
	default:
		return nil, "invalid_rent"
	}

	dollars, err := strconv.ParseFloat(number, 64)
	switch {
	case err != nil || dollars > maxAmountDollars:
		return nil, "invalid_rent"
	case dollars > 0 && strings.ContainsAny(signedNumber, "-("):
		return nil, "negative_rent"
	default:
		return new(int(math.Round(dollars * 100))), ""
	}
}
