package rentroll

import (
	"regexp"
	"strings"
)

var (
	unitPrefixPattern = regexp.MustCompile(`(?i)^(?:(?:unit|apt|apartment|unidad)[ .#:]+|# ?)`)
	// unitNumberPattern matches "101", "B", "3-12-0010" and "PH 2".
	unitNumberPattern = regexp.MustCompile(`^(?:\pL{1,2}|(?:\pL{1,3} )?[\pL\d.-]*\d[\pL\d.-]*(?: \pL{1,2})?)$`)
	// convertedNumberPattern matches what Excel makes of the unit numbers 1-12 ("12-Jan") and 1E05 ("1.00E+05"), and its errors.
	convertedNumberPattern = regexp.MustCompile(`(?i)^(?:\d{1,2}-` + monthNamePattern + `(?:-\d+)?|` + monthNamePattern + `-\d\d|` +
		`\d(?:\.\d+)?E\+\d+|#[\w/]+[!?]|#n/a|nan)$`)
	paddedNumberPattern = regexp.MustCompile(`^[\d-]+$`)
)

// TrimUnitPrefix returns "101" for "Unit 101", "Apt. 101" and "#101".
func TrimUnitPrefix(number string) string {
	if prefix := unitPrefixPattern.FindString(number); prefix != number {
		return number[len(prefix):]
	}
	return number
}

// resemblesUnitNumber tells a unit from a heading, when text is the only cell of its row.
func resemblesUnitNumber(text string) bool {
	return unitNumberPattern.MatchString(TrimUnitPrefix(text))
}

// parseUnitNumber returns false when a spreadsheet has converted the number to a date, an exponent or an error.
// formattedText is how a workbook displays the cell, or "".
func parseUnitNumber(text, formattedText string) (string, bool) {
	isFormatted := formattedText != "" && formattedText != text
	if isFormatted && serialDatePattern.MatchString(text) {
		date, _ := new(dateParser).parseDate(formattedText)
		if date != nil || convertedNumberPattern.MatchString(formattedText) {
			return formattedText, false
		}
	}
	if isFormatted && paddedNumberPattern.MatchString(formattedText) {
		return formattedText, true
	}
	// Some programs write the whole number 101 as 101.0.
	return TrimUnitPrefix(strings.TrimSuffix(text, ".0")), !convertedNumberPattern.MatchString(text)
}

// GetQualifiedNumber returns the number with its building, such as "B-101".
func (u Unit) GetQualifiedNumber() string {
	if u.Building == "" {
		return u.Number
	}
	return u.Building + "-" + u.Number
}

// qualifyRepeatedNumbers adds the building to every number of a property in which buildings share a number.
func qualifyRepeatedNumbers(units []Unit) {
	buildings := map[unitKey]string{}
	isQualified := map[string]bool{}
	for _, unit := range units {
		if unit.Building == "" {
			continue
		}
		key := newUnitKey(unit)
		if building, isSeen := buildings[key]; isSeen && !strings.EqualFold(building, unit.Building) {
			isQualified[key.propertyName] = true
		}
		buildings[key] = unit.Building
	}
	for index, unit := range units {
		if unit.Building != "" && isQualified[newUnitKey(unit).propertyName] {
			units[index].Number, units[index].Building = unit.GetQualifiedNumber(), ""
		}
	}
}
