package rentroll

import (
	"archive/zip"
	"bytes"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func addSheet(t testing.TB, file *excelize.File, name string, rows ...[]any) {
	t.Helper()
	_, err := file.NewSheet(name)
	require.NoError(t, err)
	for index, cells := range rows {
		require.NoError(t, file.SetSheetRow(name, "A"+strconv.Itoa(index+1), &cells))
	}
}

func encodeWorkbook(t testing.TB, file *excelize.File) []byte {
	t.Helper()
	buffer, err := file.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}

// readFormattedRow reads one unit whose cells all have numberFormat.
func readFormattedRow(t *testing.T, numberFormat string, cells ...any) Report {
	t.Helper()
	file := excelize.NewFile()
	addSheet(t, file, "Sheet1", []any{"Unit", "Rent"}, cells)
	styleID, err := file.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, file.SetCellStyle("Sheet1", "A2", "B2", styleID))
	return readReport(t, encodeWorkbook(t, file))
}

func TestWorkbookFormatPadsUnitButDoesNotRoundRent(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"#0101 $1495.50"}, describeUnits(readFormattedRow(t, "0000", 101, 1495.5)))
}

func TestWorkbookUnitThatBecameADateIsReported(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"2 converted_unit"}, describeProblems(readFormattedRow(t, "m/d/yyyy", 39295)))
}

func TestWorkbookSheetsWithOneHeaderAreProperties(t *testing.T) {
	t.Parallel()
	file := excelize.NewFile()
	addSheet(t, file, "Sheet1", []any{"Report parameters"})
	addSheet(t, file, "Elm Flats", []any{"Unit", "Rent"}, []any{1, 900})
	addSheet(t, file, "Oak Court", []any{"Unit", "Rent"}, []any{1, 950})

	report := readReport(t, encodeWorkbook(t, file))

	assert.Equal(t, []string{"Elm Flats #1 $900.00", "Oak Court #1 $950.00"}, describeUnits(report))
}

func TestWorkbookSheetWithAnotherHeaderIsReported(t *testing.T) {
	t.Parallel()
	file := excelize.NewFile()
	addSheet(t, file, "Parking", []any{"Unit", "Space"}, []any{1, 14})
	addSheet(t, file, "Rents", []any{"Unit", "Rent"}, []any{1, 900})

	report := readReport(t, encodeWorkbook(t, file))

	assert.Equal(t, []Problem{{Position: Position{SheetName: "Parking", RowNumber: 1}, Code: "sheet_skipped", Value: "Parking"}}, report.Problems)
}

func TestWorkbookWith1904Dates(t *testing.T) {
	t.Parallel()
	file := excelize.NewFile()
	require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))
	addSheet(t, file, "Sheet1", []any{"Unit", "Move Out"}, []any{1, 44959})

	assert.Equal(t, []string{"#1 out 2027-02-03"}, describeUnits(readReport(t, encodeWorkbook(t, file))))
}

func TestWorkbookUnzippedSizeIsBounded(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: maxUnzippedBytes + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	_, err = Read(content.Bytes(), nil)

	assert.ErrorIs(t, err, errContentTooLarge)
}
