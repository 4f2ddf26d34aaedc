package export

import (
	"fmt"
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
