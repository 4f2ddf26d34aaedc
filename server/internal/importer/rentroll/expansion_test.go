package rentroll

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// checkRepeatedString checks a workbook whose one row repeats a shared string of 32,000 bytes.
func checkRepeatedString(t *testing.T, cellCount int, numberFormat string) error {
	t.Helper()
	file := excelize.NewFile()
	addSheet(t, file, "Sheet1", slices.Repeat([]any{strings.Repeat("a", 32_000)}, cellCount))
	_, err := file.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	content := encodeWorkbook(t, file)
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	return checkRowExpansion(archive, nil)
}

func TestLongStringInANarrowRowIsAccepted(t *testing.T) {
	t.Parallel()
	assert.NoError(t, checkRepeatedString(t, 100, "@"))
}

func TestLongStringAcrossAWideRowIsRefused(t *testing.T) {
	t.Parallel()
	assert.ErrorIs(t, checkRepeatedString(t, 2100, "@"), errContentTooLarge)
}

func TestFormatThatRepeatsALongStringIsRefused(t *testing.T) {
	t.Parallel()
	assert.ErrorIs(t, checkRepeatedString(t, 100, strings.Repeat("@", 30)), errContentTooLarge)
}

func TestRowsWhoseNumberDoesNotIncreaseCountAsOne(t *testing.T) {
	t.Parallel()
	var expansion rowExpansion

	expansion.measurePart(xml.NewDecoder(strings.NewReader(`<row r="2"><c/></row><row r="1"><c/></row><row><c/></row><row><c/></row>`)))

	assert.Equal(t, int64(3), expansion.cellCount)
}
