package export

import (
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"cloud.google.com/go/civil"
)

// formulaPrefixes includes the full-width forms, which some editions of Excel also accept.
const formulaPrefixes = "=+-@＝＋－＠"

// escapeFormula makes a spreadsheet treat cell as text. No exported number is negative.
func escapeFormula(cell string) string {
	visibleText := strings.TrimLeftFunc(cell, func(character rune) bool {
		return unicode.IsSpace(character) || !unicode.IsPrint(character)
	})
	if firstCharacter, _ := utf8.DecodeRuneInString(visibleText); strings.ContainsRune(formulaPrefixes, firstCharacter) {
		return "'" + cell
	}
	return cell
}

// reformattedNumberPattern matches what a spreadsheet would show as another number, a date or a time:
// 0101, 1.10, 2E1, twelve digits or more, 3-12, 3-12-0010, 3-2010 and 2010-3.
var reformattedNumberPattern = regexp.MustCompile(
	`^(0\d+|\d+\.\d*0|\d+[eE]\d+|\d{12,}|(\d{1,2}|\d{4})([-/:]\d{1,2})([-/:]\d{1,4})?|\d{1,2}[-/]\d{4})$`)

// escapeUnitNumber makes a spreadsheet keep number as text. An import removes the apostrophe.
func escapeUnitNumber(number string) string {
	if reformattedNumberPattern.MatchString(number) {
		return "'" + number
	}
	return number
}

func formatDollars(cents int64) string {
	return fmt.Sprintf("%d.%02d", cents/100, cents%100)
}

func formatDate(date *civil.Date) string {
	if date == nil {
		return ""
	}
	return date.String()
}

// formatTime omits the zone, since Excel would then read the cell as text.
func formatTime(instant *time.Time, location *time.Location) string {
	if instant == nil {
		return ""
	}
	return instant.In(location).Format("2006-01-02 15:04")
}
