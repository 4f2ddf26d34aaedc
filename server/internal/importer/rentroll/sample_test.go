package rentroll

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

func readSample(t testing.TB, fileName string) []byte {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "testdata", fileName))
	require.NoError(t, err)
	return content
}

func readReport[T string | []byte](t testing.TB, content T) Report {
	t.Helper()
	report, err := Read([]byte(content), nil)
	require.NoError(t, err)
	return report
}

// describeUnits returns the property, number, floor plan, rent and dates that each unit has.
func describeUnits(report Report) []string {
	var descriptions []string
	for _, unit := range report.Units {
		text := unit.Property.Name + " #" + unit.Number + " " + unit.FloorPlan
		if unit.RentCents != nil {
			text += fmt.Sprintf(" $%.2f", float64(*unit.RentCents)/100)
		}
		if unit.MoveOutDate != nil {
			text += " out " + unit.MoveOutDate.String()
		}
		if unit.LeaseDate != nil {
			text += " lease " + unit.LeaseDate.String()
		}
		descriptions = append(descriptions, strings.Join(strings.Fields(text), " "))
	}
	return descriptions
}

func describeProblems(report Report) []string {
	var descriptions []string
	for _, problem := range report.Problems {
		descriptions = append(descriptions, fmt.Sprint(problem.RowNumber, " ", problem.Code))
	}
	return descriptions
}

func TestSamplesGiveExpectedTotals(t *testing.T) {
	t.Parallel()
	for _, line := range strings.Split(strings.TrimSpace(string(readSample(t, "expected.tsv"))), "\n")[1:] {
		fields := strings.Split(line, "\t")
		t.Run(fields[0], func(t *testing.T) {
			t.Parallel()
			expectedCents, err := strconv.Atoi("0" + fields[2])
			require.NoError(t, err)

			report, _ := Read(readSample(t, fields[0]), nil)

			assert.Equal(t, fields[1], strconv.Itoa(len(report.Units)))
			assert.Equal(t, expectedCents, report.SumRentCents())
		})
	}
}

var expectedSampleUnits = map[string][]string{
	"units-clean.csv": {"#0101 A1 $1460.00", "#0102 A1 $1495.50", "#2-204 B2 $1825.00", "#12B Jardín $2100.00"},
	"units-typed.csv": {
		"Maple Court #0101 A1 $1460.00", "Maple Court #0102 A1 $1495.50", "Maple Court #2-204 B2 $1825.00", "Maple Court #12B Jardín $2100.00",
	},
	"rent-roll-grouped.csv": {
		"MAPLE COURT #101 1 bd / 1 ba $1460.00", "MAPLE COURT #102 2 bd / 2 ba $1825.00 out 2027-01-31", "CEDAR RIDGE #101 $1150.00",
	},
	"vacancy-detail.csv": {
		"MAPLE COURT #204 2 bd / 2 ba $1460.00 out 2027-01-02",
		"MAPLE COURT #207 1 bd / 1 ba $1310.00 out 2027-01-29 lease 2027-02-08",
		"MAPLE COURT #310 1 bd / 1 ba $1310.00 out 2026-11-30",
	},
	"rent-roll-titled.csv": {
		"Harbor View Apartments #3-12-0010 A1 $1400.00",
		"Harbor View Apartments #3-12-0011 A1 $1425.00 out 2027-01-31 lease 2027-02-10",
		"Harbor View Apartments #8-01-2007 B1 $1780.00",
	},
	"pending-move-outs.csv": {"Harbor View #3-12-0011 out 2027-01-31", "Harbor View #3-12-0010 out 2027-02-03"},
	"rent-roll-charges.xlsx": {
		"Elm Flats #0101 elmA1 $1510.00", "Elm Flats #0102 elmB2 $1960.00 out 2027-02-01 lease 2027-02-12", "Elm Flats #0103 elmA1 $1510.00",
	},
}

func TestSamplesGiveExpectedUnits(t *testing.T) {
	t.Parallel()
	for fileName, expected := range expectedSampleUnits {
		report := readReport(t, readSample(t, fileName))

		assert.Equal(t, expected, describeUnits(report), fileName)
		assert.Empty(t, report.Problems, fileName)
	}
}

func TestSampleErrorsAreReportedByRow(t *testing.T) {
	t.Parallel()
	report := readReport(t, readSample(t, "units-with-errors.csv"))

	assert.Equal(t, []string{"3 invalid_rent", "4 negative_rent", "5 conflicting_rent", "6 conflicting_rent"}, describeProblems(report))
}

func replaceDelimiter(t *testing.T, text string, delimiter rune) string {
	t.Helper()
	reader := csv.NewReader(strings.NewReader(text))
	reader.FieldsPerRecord = -1
	records, err := reader.ReadAll()
	require.NoError(t, err)
	var output bytes.Buffer
	writer := csv.NewWriter(&output)
	writer.Comma = delimiter
	require.NoError(t, writer.WriteAll(records))
	return output.String()
}

func reformatDates(t *testing.T, text, layout string) string {
	t.Helper()
	return regexp.MustCompile(`\d+/\d+/\d{4}`).ReplaceAllStringFunc(text, func(literal string) string {
		date, err := time.Parse("1/2/2006", literal)
		require.NoError(t, err)
		return date.Format(layout)
	})
}

func TestSamplesSurviveBeingSavedAgain(t *testing.T) {
	t.Parallel()
	for _, fileName := range []string{"units-clean.csv", "rent-roll-grouped.csv", "vacancy-detail.csv", "rent-roll-titled.csv", "pending-move-outs.csv"} {
		text := string(readSample(t, fileName))
		utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
		require.NoError(t, err)
		variants := map[string]string{
			"semicolons": replaceDelimiter(t, text, ';'),
			"tabs":       replaceDelimiter(t, text, '\t'),
			"CRLF":       strings.ReplaceAll(text, "\n", "\r\n"),
			"CR":         strings.ReplaceAll(text, "\n", "\r"),
			"upper case": strings.ToUpper(text),
			"lower case": strings.ToLower(text),
			"en dashes":  strings.ReplaceAll(text, " - ", " – "),
			"UTF-16":     utf16Text,
		}
		for _, layout := range []string{"2006-01-02", "2006-01-02T15:04:05", "1/2/06", "2-Jan-06", "January 2 2006", "02.01.2006", "02/01/2006"} {
			variants[layout] = reformatDates(t, text, layout)
		}

		expected := strings.ToLower(strings.Join(expectedSampleUnits[fileName], "\n"))
		for variantName, variant := range variants {
			actual := strings.ToLower(strings.Join(describeUnits(readReport(t, variant)), "\n"))
			assert.Equal(t, expected, actual, "%s with %s", fileName, variantName)
		}
	}
}
