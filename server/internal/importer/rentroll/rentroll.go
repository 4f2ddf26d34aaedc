// Package rentroll reads units and move-outs from a CSV, TSV or XLSX report. It finds columns by their
// header names and performs no I/O.
package rentroll

import (
	"bytes"
	"cmp"
	"slices"

	"cloud.google.com/go/civil"

	"turnstead/internal/apperror"
)

const (
	maxUnitCount = 50_000
	// MaxPropertyCount bounds the property names in one file.
	MaxPropertyCount = 500
	// maxUnitRowCount bounds the rows that name a unit, including those that repeat one.
	maxUnitRowCount = 4 * maxUnitCount
	// maxRowCount bounds the rows that are not blank.
	maxRowCount = 10 * maxUnitCount
)

var (
	errOldWorkbook = apperror.New(apperror.Invalid, "import_old_workbook",
		"This is an old .xls workbook, or it has a password. Open it in Excel and save it as .xlsx without a password.")
	errPDF = apperror.New(apperror.Invalid, "import_pdf",
		"A PDF can't be imported. Export the same report as Excel or CSV.")
	errUnreadableFile = apperror.New(apperror.Invalid, "import_unreadable",
		"This file is damaged or is not a spreadsheet. Export the report again as Excel (.xlsx) or CSV UTF-8.")
	errUnclosedQuote = apperror.New(apperror.Invalid, "import_unclosed_quote",
		"A row has a quotation mark that is never closed, or is too long. Correct it, or export the report as Excel.")
	errNoUnits = apperror.New(apperror.Invalid, "import_no_units",
		"This file has no unit rows. Export a report that lists each unit, with a column named Unit.")
	errTooManyUnits = apperror.New(apperror.TooLarge, "import_too_many_units",
		"This file has over 50,000 units or 500 properties. Export fewer properties at a time.")
	errContentTooLarge = apperror.New(apperror.TooLarge, "import_content_too_large",
		"This file holds too much data. Remove the sheets, rows and columns that you don't need.")
)

// Report is the content of a file.
type Report struct {
	// Headers holds the name of each column.
	Headers []string
	Columns Columns
	// Units holds each valid unit once, in the order of the file.
	Units    []Unit
	Problems []Problem
	// PrintedUnitCount and PrintedRentCents are the file's own totals, or nil when it prints none.
	PrintedUnitCount *int
	PrintedRentCents *int
}

// Property is a property as the file names it. It is zero when the file does not.
type Property struct {
	Name    string
	Address string
}

// Position locates a row as a spreadsheet shows it. SheetName is empty in a file with one sheet.
type Position struct {
	SheetName string
	RowNumber int
}

// Unit combines the rows of one unit. An empty or nil field is one that the file does not state.
type Unit struct {
	Position
	Property    Property
	Building    string
	Number      string
	FloorPlan   string
	RentCents   *int
	Status      Status
	MoveOutDate *civil.Date
	// LeaseDate is the next resident's move-in.
	LeaseDate *civil.Date
}

// Problem is a cell or a row that could not be used. Code is a value of ImportProblem.code in openapi.yaml.
type Problem struct {
	Position
	Code  string
	Value string
}

// Read returns the report in content. Each of chosenColumns replaces the column that was found for its field.
func Read(content []byte, chosenColumns Columns) (Report, error) {
	switch {
	case bytes.HasPrefix(content, []byte("PK\x03\x04")):
		return readWorkbook(content, chosenColumns)
	case bytes.HasPrefix(content, []byte("%PDF")):
		return Report{}, errPDF
	// Some systems save HTML or XML with the .xls extension.
	case bytes.HasPrefix(content, []byte("\xD0\xCF\x11\xE0")), bytes.HasPrefix(content, []byte("<")):
		return Report{}, errOldWorkbook
	default:
		return readDelimitedText(content, chosenColumns)
	}
}

// SumRentCents returns the market rent of all units.
func (r Report) SumRentCents() int {
	sum := 0
	for _, unit := range r.Units {
		if unit.RentCents != nil {
			sum += *unit.RentCents
		}
	}
	return sum
}

// readSheets reads the sheet with the best header, and every other sheet with the same header.
func readSheets(sheets []sheet, chosenColumns Columns, uses1904Dates bool) (Report, error) {
	tables, err := findTables(sheets)
	if err != nil {
		return Report{}, err
	}
	mainHeader := findBestTable(tables).header
	differsFromMain := func(t table) bool { return !equalNames(t.header.names, mainHeader.names) }

	scanner := newScanner(mainHeader, chosenColumns, uses1904Dates)
	for _, table := range tables {
		if differsFromMain(table) {
			scanner.addProblem(table.header.position, "sheet_skipped", table.name)
		}
	}
	tables = slices.DeleteFunc(tables, differsFromMain)
	for _, table := range tables {
		if err := scanner.scanTable(table, len(tables) > 1); err != nil {
			return Report{}, err
		}
	}
	return buildReport(scanner)
}

func buildReport(scanner *scanner) (Report, error) {
	units, unitProblems := buildUnits(scanner.unitRows, scanner.dateParser)
	report := Report{
		Headers:  scanner.mainHeader.names,
		Columns:  scanner.mainColumns,
		Units:    units,
		Problems: slices.Concat(scanner.problems, unitProblems),
	}
	if len(scanner.unitRows) == 0 {
		return Report{}, errNoUnits
	}
	propertyNames := map[string]bool{}
	for _, unit := range units {
		propertyNames[unit.Property.Name] = true
	}
	if len(units) > maxUnitCount || len(propertyNames) > MaxPropertyCount {
		return Report{}, errTooManyUnits
	}

	SortProblems(report.Problems)
	report.PrintedUnitCount = scanner.printedUnitCount.resolve(len(units))
	report.PrintedRentCents = scanner.printedRentCents.resolve(report.SumRentCents())
	return report, nil
}

// SortProblems orders problems by sheet and row.
func SortProblems(problems []Problem) {
	slices.SortStableFunc(problems, func(a, b Problem) int {
		return cmp.Or(cmp.Compare(a.SheetName, b.SheetName), cmp.Compare(a.RowNumber, b.RowNumber))
	})
}
