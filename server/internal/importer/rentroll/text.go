package rentroll

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	delimiters     = ",;\t|"
	maxRecordBytes = 64 << 10
)

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// readDelimitedText uses the delimiter that gives the best header.
func readDelimitedText(content []byte, chosenColumns Columns) (Report, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	text := lineEndingReplacer.Replace(string(decoded))
	if err != nil || strings.ContainsRune(text, 0) {
		return Report{}, errUnreadableFile
	}

	var candidates []sheet
	for _, delimiter := range delimiters {
		candidates = append(candidates, sheet{rows: iterateRecords(text, delimiter)})
	}
	tables, err := findTables(candidates)
	if err != nil {
		return Report{}, err
	}
	return readSheets([]sheet{findBestTable(tables).sheet}, chosenColumns, false)
}

func iterateRecords(text string, delimiter rune) iter.Seq2[row, error] {
	return func(yield func(row, error) bool) {
		input := &io.LimitedReader{R: strings.NewReader(text)}
		reader := csv.NewReader(input)
		reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, true
		// Trimming would also consume the tab after an empty cell.
		reader.TrimLeadingSpace = delimiter != '\t'

		// A line break inside a cell does not start a new row in a spreadsheet.
		embeddedLineCount := 0
		for {
			input.N = maxRecordBytes
			startOffset := reader.InputOffset()
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) && input.N > 0 {
				return
			}
			if err != nil {
				yield(row{}, errUnreadableFile)
				return
			}

			lineNumber, _ := reader.FieldPos(0)
			rowNumber := lineNumber - embeddedLineCount
			record := strings.Trim(text[startOffset:reader.InputOffset()], "\n")
			lineBreakCount := strings.Count(record, "\n")
			// With LazyQuotes, an unclosed quote makes the following rows part of its cell.
			if input.N == 0 || (lineBreakCount > 0 && strings.Count(record, `"`)%2 == 1) {
				yield(row{}, errUnclosedQuote.WithDetails(map[string]any{"row_number": rowNumber}))
				return
			}
			embeddedLineCount += lineBreakCount
			if current := newRow(rowNumber, cells); len(current.cells) > 0 && !yield(current, nil) {
				return
			}
		}
	}
}
