package rentroll

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLayouts(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, text, expectedUnits string }{
		{"20 title rows", strings.Repeat("Report: all\n", 20) + "Rent,Unit\n900,1", "#1 $900.00"},
		{"title with field names", "Unit:,All,Status:,All\nUnit,Status,Rent\n1,,900", "#1 $900.00"},
		{"one column", "Unit\n101\nB\nBasement", "#101; #B; #Basement"},
		{"market rent wins", "Unit,Rent,Market Rent ($),Last Rent\n1,800,900,700", "#1 $900.00"},
		{"split header above the unit header", ",Market,Lease\nUnit,Rent,Rent\n1,900,800", "#1 $900.00"},
		{"repeated header", "Unit,Rent\n1,900\nPage 2 of 2\nUnit,Rent\n2,950", "#1 $900.00; #2 $950.00"},
		{"property column filled once", "Property,Unit\nElm,1\n,2\nOak,1", "Elm #1; Elm #2; Oak #1"},
		{"property sections", "Unit,Rent\nElm Flats\n1,900\nFuture Heights\n1,950", "Elm Flats #1 $900.00; Future Heights #1 $950.00"},
		{"section beside an unused column", "Unit,Rent,Checked\n-> Elm,,yes\n1,900,yes", "Elm #1 $900.00"},
		{"property in the total row", "Unit,Name,Rent\n1,,900\nTotal,Elm (e1),900\n1,,950\nTotal,Oak (o1),950", "Elm #1 $900.00; Oak #1 $950.00"},
		{"floor plan sections", "Unit,Rent\nA1\n1,900\nFloor Plan: Loft\n2,950\nUnit Type:,C3\n3,990", "#1 A1 $900.00; #2 Loft $950.00; #3 C3 $990.00"},
		{"bedrooms and bathrooms", "Unit,BD/BA\n1,2/1.50", "#1 2 bd / 1.5 ba"},
		{"unlabeled total", "Unit,Rent\n7,900\n8,950\n,1850", "#7 $900.00; #8 $950.00"},
		{"pre-leased unit in one row", "Unit,Status,Move In,Move Out\n1,Future,2/5/2027,1/3/2027", "#1 out 2027-01-03 lease 2027-02-05"},
		{"property with status", "Unit,Move In\nElm - Vacant\n1\nElm - Future\n1,2/5/2027", "Elm #1 lease 2027-02-05"},
		{"roommate row", "Elm\nUnit,Name,Rent\n1,Ana Ruiz,900\n,Luis Vega,\n2,Sam Lee,950", "Elm #1 $900.00; Elm #2 $950.00"},
		{"resident named Total", "Unit,Name,Rent\n7,Total Wine,900", "#7 $900.00"},
		{"unit count beside a total", "Plan,Unit,Rent\nA,7,900\nTotal,1,900\nAverage,,900", "#7 A $900.00"},
		{"summary block", "Unit,Rent\n1,900\nFloor Plan,Units\nA1,1", "#1 $900.00"},
		{"charges that repeat the unit", "Unit,Market Rent,Charge\n1,900,rent\n1,0.00,parking\n1,900,pet", "#1 $900.00"},
		{"numbers shared by buildings", "Bldg,Unit\nA,1\nB,1\nB,2", "#A-1; #B-1; #B-2"},
		{"numbers kept as text", "Unit\n\"=\"\"0101\"\"\"\n'0102\nApt. 0103\n104.0", "#0101; #0102; #0103; #104"},
		{"second header", "Unit,Move Out\n1,1/31/2027\nFuture Resident Details\nMove In,Unit\n2/5/2027,1", "#1 out 2027-01-31 lease 2027-02-05"},
		{"applicant without a unit", "Unit,Status,Move In,Move Out\n1,NTV,,1/31/2027\n,Applicant,2/5/2027,", "#1 out 2027-01-31 lease 2027-02-05"},
		{"former resident of an occupied unit", "Unit,Status,Move Out\n1,Former resident,1/31/2026\n1,Occupied,", "#1"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			report := readReport(t, testCase.text)

			assert.Equal(t, testCase.expectedUnits, strings.Join(describeUnits(report), "; "))
			assert.Empty(t, report.Problems)
		})
	}
}

func TestProblems(t *testing.T) {
	t.Parallel()
	expectedByText := map[string]string{
		"Unit,Floor Plan\n1,Jard\xEDn":                   "2 undecodable_text",
		"Unit,Rent\n1,900\n\n,950":                       "4 missing_unit",
		"Unit,Note,Rent\n1,\"two\nlines\",900\n2,,ask":   "3 invalid_rent",
		"Unit,Rent\n1,1000000.01":                        "2 invalid_rent",
		"Unit,Rent\n12-Jan,900\n#REF!,900":               "2 converted_unit; 3 converted_unit",
		"Unit,Rent,Rent\n1,900,950":                      "1 duplicate_column",
		"Unit,Move Out\n1,2/30/2027":                     "2 invalid_date",
		"Unit,Move Out\n1,1/31/27\n2,31/1/27\n3,2/3/27":  "4 ambiguous_date",
		"Unit,Move Out\n1,1/30/2027\n1,1/31/2027":        "2 conflicting_move_out; 3 conflicting_move_out",
		"Unit,Rent\n1,900\nSummary\n2,950":               "4 summary_row",
		"Unit,Rent\n" + strings.Repeat("1", 41) + ",900": "2 text_too_long",
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, strings.Join(describeProblems(readReport(t, text)), "; "), text)
	}
}

func TestPrintedRent(t *testing.T) {
	t.Parallel()
	expectedByText := map[string]*int{
		"Unit,Rent\n7,1": nil,
		"Unit,Rent\n7,1\nSubtotal,1\n8,2\nSubtotal,2":          new(300),
		"Unit,Rent\n7,1\nSubtotal,1\n8,2\nTotal,3":             new(300),
		"Unit,Rent\n7,1\nSubtotal,1\n8,2\nSubtotal,2\nTotal,9": new(900),
	}
	for text, expected := range expectedByText {
		assert.Equal(t, expected, readReport(t, text).PrintedRentCents, text)
	}
}

func TestChosenColumnsReplaceFoundColumns(t *testing.T) {
	t.Parallel()
	report, err := Read([]byte("Unit,Plan,Rent,Price\n1,A1,900,950"), Columns{FieldMarketRent: 3, FieldFloorPlan: NoColumn})

	require.NoError(t, err)
	assert.Equal(t, []string{"#1 $950.00"}, describeUnits(report))
}

func TestRefusals(t *testing.T) {
	t.Parallel()
	testCases := []struct{ content, expectedCode string }{
		{"", "import_no_units"},
		{"Unit,Rent\n", "import_no_units"},
		{string(readSample(t, "availability-summary.xlsx")), "import_no_units"},
		{"%PDF-1.7", "import_pdf"},
		{"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", "import_old_workbook"},
		{"\x89PNG\r\n\x1A\n\x00", "import_unreadable"},
		{string(readSample(t, "rent-roll-charges.xlsx")[:2000]), "import_unreadable"},
		{"Unit,Name\n1,\"Ruiz\n2,Vega\n", "import_unclosed_quote"},
		{"Unit,Name\n1" + strings.Repeat(",", 2*maxRecordBytes), "import_unclosed_quote"},
		{string(buildLargeText(t, maxUnitCount+1)), "import_too_many_units"},
	}
	for _, testCase := range testCases {
		_, err := Read([]byte(testCase.content), nil)

		assert.ErrorContains(t, err, testCase.expectedCode)
	}
}
