package rentroll

import (
	"regexp"
	"slices"
	"strings"
)

// Status is a unit's occupancy.
type Status int

// The statuses. When the rows of a unit differ, such as those of roommates, the highest applies.
const (
	StatusUnknown Status = iota
	// StatusUnavailable is a model, office or down unit.
	StatusUnavailable
	StatusVacant
	StatusVacantReady
	StatusOccupied
	StatusNotice

	// These describe the resident of a row, and are never the Status of a Unit.
	statusFutureResident
	statusFormerResident
	statusRenewal
)

// statusPhrasePattern matches a text that consists of occupancy words only, such as "Future Residents/Applicants".
var statusPhrasePattern = regexp.MustCompile(`(?i)^(?:(?:current|notices?|ntvl?|vacant|occupied|future|former|past|pending|` +
	`residents?|tenants?|applicants?|evictions?|renewals?|(?:un)?rented|(?:un|pre)?leased|leases|(?:un)?ready|` +
	`(?:un)?available|model|down|admin|units?|move|ins?|outs?|on|to|vacate|not?|and|pre|made|rent|details?|list(?:ing)?)\b[\s/&,:()-]*)+(?:\d+\))?$`)

func parseStatus(text string) Status {
	name := NormalizeName(text)
	containsAny := func(words ...string) bool {
		return slices.ContainsFunc(words, func(word string) bool { return strings.Contains(name, word) })
	}
	isVacant := containsAny("vacant", "unoccupied")
	isOnNotice := containsAny("notice", "ntv", "evict", "moveout", "vacating", "aviso") && !containsAny("nonotice")

	switch {
	case isVacant && isOnNotice:
		return StatusUnknown
	case isOnNotice:
		return StatusNotice
	case containsAny("model", "down", "admin", "office", "excluded"):
		return StatusUnavailable
	case containsAny("notready", "unready", "notrentready", "notmadeready", "makeready"):
		return StatusVacant
	case containsAny("ready"):
		return StatusVacantReady
	case isVacant:
		return StatusVacant
	case containsAny("occupied", "current", "ocupad"):
		return StatusOccupied
	case containsAny("renewal"):
		return statusRenewal
	case containsAny("future", "applicant", "pending", "approved"):
		return statusFutureResident
	case containsAny("former", "past"):
		return statusFormerResident
	default:
		return StatusUnknown
	}
}

func isAffirmative(text string) bool {
	return slices.Contains([]string{"yes", "y", "true", "1", "x", "ready", "sí", "si"}, strings.ToLower(text))
}

func (s Status) describesResident() bool {
	return s >= statusFutureResident
}
