package rentroll

import (
	"iter"
	"strings"
	"unicode"

	"golang.org/x/text/width"
)

var dashReplacer = strings.NewReplacer("–", "-", "—", "-", "‑", "-", "−", "-")

// sheet is a grid of cells. Each iteration of rows starts at the first row and omits blank rows.
type sheet struct {
	name string
	rows iter.Seq2[row, error]
}

type row struct {
	number int
	cells  []string
	// filledCells holds the cells that are not empty.
	filledCells []string
	// formattedCells holds a workbook's cells as Excel displays them. It is nil for a text file.
	formattedCells []string
}

// newRow cleans cells in place.
func newRow(number int, cells []string) row {
	filledCells := make([]string, 0, len(cells))
	cellCount := 0
	for index, cell := range cells {
		cells[index] = cleanCell(cell)
		if cells[index] != "" {
			filledCells = append(filledCells, cells[index])
			cellCount = index + 1
		}
	}
	return row{number: number, cells: cells[:cellCount], filledCells: filledCells}
}

// cleanCell unifies white space, dashes and character widths, and removes the marks that make a
// spreadsheet keep a value as text: ="0101" and '0101.
func cleanCell(cell string) string {
	cell = dashReplacer.Replace(width.Fold.String(strings.TrimFunc(cell, isInvisible)))
	if quotedText, isFormula := strings.CutPrefix(cell, `="`); isFormula {
		cell = strings.TrimSuffix(quotedText, `"`)
	}
	cell = strings.TrimPrefix(cell, "'")
	if !strings.ContainsFunc(cell, isInvisible) {
		return cell
	}
	return strings.Join(strings.FieldsFunc(cell, isInvisible), " ")
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200B' || character == '\uFEFF'
}

func containsDigit(text string) bool {
	return strings.ContainsAny(text, "0123456789")
}

// NormalizeName returns the lower-case letters and digits of name.
func NormalizeName(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, name)
}
