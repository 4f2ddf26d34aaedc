package rentroll

import (
	"cmp"
	"maps"
	"slices"
	"strings"

	"turnstead/internal/optional"
)

// unitRow is the text of one row that names a unit, with the values of the sections above it.
type unitRow struct {
	position                                Position
	property                                Property
	status                                  Status
	building, number, formattedNumber       string
	floorPlan, rent                         string
	moveOutDate, moveInDate, nextMoveInDate string
}

// scanner separates unit rows from titles, sections, charges, totals and summaries.
type scanner struct {
	mainHeader  header
	mainColumns Columns
	dateParser  dateParser

	rowCount         int
	unitRows         []unitRow
	problems         []Problem
	printedUnitCount printedTotal
	printedRentCents printedTotal
	// totaledRowCount is the number of unit rows above the last total row.
	totaledRowCount int
	// untotaledRentCents is the rent of the unit rows below the last printed rent total.
	untotaledRentCents int

	tableState
}

// tableState is what the earlier rows of a table say about its next row.
type tableState struct {
	sheetName string
	columns   Columns
	// propertyText is the cell from which property was parsed.
	propertyText        string
	property            Property
	building, floorPlan string
	status              Status
	// hasSections is true after a property, building or floor plan section.
	hasSections           bool
	statusSpansProperties bool
	isInSummary           bool
	// firstUnnamedIndex is the first of unitRows that no total row has given a property.
	firstUnnamedIndex int
}

func newScanner(mainHeader header, chosenColumns Columns, uses1904Dates bool) *scanner {
	s := &scanner{mainHeader: mainHeader, mainColumns: maps.Clone(mainHeader.columns), dateParser: dateParser{uses1904Dates: uses1904Dates}}
	for _, field := range Fields {
		if index, isFound := mainHeader.columns[field]; isFound && !chosenColumns.hasField(field) && mainHeader.hasDuplicateName(index) {
			s.addProblem(mainHeader.position, "duplicate_column", mainHeader.names[index])
		}
	}
	maps.Copy(s.mainColumns, chosenColumns)
	maps.DeleteFunc(s.mainColumns, func(_ Field, index int) bool { return index <= NoColumn })
	return s
}

// scanTable reads one sheet. With isNamedBySheet, the sheet's name is the property unless a title names one.
func (s *scanner) scanTable(source table, isNamedBySheet bool) error {
	s.tableState = tableState{
		sheetName: source.name, columns: s.mainColumns, property: findTitleProperty(source.titleRows), firstUnnamedIndex: len(s.unitRows),
	}
	if isNamedBySheet && statusPhrasePattern.MatchString(source.name) {
		s.status = parseStatus(source.name)
	} else if isNamedBySheet {
		s.property = cmp.Or(s.property, parseProperty(source.name))
	}
	for _, title := range source.titleRows {
		if count, isFound := findUnitCount(getLeadingText(title)); isFound && !isNamedBySheet {
			s.printedUnitCount.addValue(count, 0)
		}
	}

	for current, err := range source.rows {
		if err != nil {
			return err
		}
		if current.number > source.header.position.RowNumber {
			s.scanRow(current)
		}
		if s.rowCount++; s.rowCount > maxRowCount {
			return errContentTooLarge
		}
		if len(s.unitRows)+len(s.problems) > maxUnitRowCount {
			return errTooManyUnits
		}
	}
	return nil
}

func (s *scanner) scanRow(current row) {
	switch {
	case s.scanHeaderRow(current):
	case s.isTotalRow(current):
		if !s.isInSummary {
			s.scanTotalRow(current)
		}
	case s.scanSectionRow(current):
	case s.isInSummary:
		s.scanSummaryRow(current)
	case !statisticPattern.MatchString(cmp.Or(s.getCell(current, FieldUnit), current.filledCells[0])):
		s.scanUnitRow(current)
	}
}

// scanSummaryRow reports a row that could be a unit, in case the summary's header was misjudged.
func (s *scanner) scanSummaryRow(current row) {
	number := s.getCell(current, FieldUnit)
	if containsDigit(number) && resemblesUnitNumber(number) && !floorPlanPattern.MatchString(number) {
		s.addProblem(Position{SheetName: s.sheetName, RowNumber: current.number}, "summary_row", number)
	}
}

func (s *scanner) scanUnitRow(current row) {
	if text := s.getCell(current, FieldProperty); text != "" && text != s.propertyText {
		s.propertyText, s.property = text, splitProperty(text)
	}
	scanned := unitRow{
		position:        Position{SheetName: s.sheetName, RowNumber: current.number},
		property:        s.property,
		status:          s.parseRowStatus(current),
		building:        cmp.Or(s.getValue(current, FieldBuilding), s.building),
		number:          s.getValue(current, FieldUnit),
		formattedNumber: s.columns.getCell(current.formattedCells, FieldUnit),
		floorPlan:       cmp.Or(s.getValue(current, FieldFloorPlan), s.floorPlan),
		rent:            s.getValue(current, FieldMarketRent),
		moveOutDate:     s.getValue(current, FieldMoveOut),
		moveInDate:      s.getValue(current, FieldMoveIn),
		nextMoveInDate:  s.getValue(current, FieldNextMoveIn),
	}

	// An applicant's row may leave the unit blank, under the row of the current resident.
	if scanned.number == "" && scanned.status.describesResident() && !s.status.describesResident() && len(s.unitRows) > 0 {
		previous := s.unitRows[len(s.unitRows)-1]
		scanned.building, scanned.number, scanned.formattedNumber = previous.building, previous.number, previous.formattedNumber
	}
	rentCents, _ := parseAmount(scanned.rent)
	switch {
	case scanned.number != "":
		s.dateParser.observeCells(current.cells, s.columns[FieldUnit])
		s.unitRows = append(s.unitRows, scanned)
		s.untotaledRentCents += optional.Get(rentCents)
	case s.isUnlabeledTotal(optional.Get(rentCents)):
		s.scanTotalRow(current)
	case strings.ContainsAny(scanned.rent+scanned.moveOutDate, "123456789"):
		s.addProblem(scanned.position, "missing_unit", "")
	}
}

func (s *scanner) parseRowStatus(current row) Status {
	if s.status.describesResident() {
		return s.status
	}
	status := cmp.Or(parseStatus(s.getCell(current, FieldStatus)), s.status)
	if (status == StatusVacant || status == StatusUnknown) && isAffirmative(s.getCell(current, FieldRentReady)) {
		return StatusVacantReady
	}
	return status
}

func (s *scanner) getCell(current row, field Field) string {
	return s.columns.getCell(current.cells, field)
}

// getValue is getCell, with "" for a placeholder such as "N/A" or "--/--".
func (s *scanner) getValue(current row, field Field) string {
	cell := s.getCell(current, field)
	if strings.Trim(cell, "-/.$ ") == "" || slices.Contains([]string{"n/a", "na", "none", "null", "tbd"}, strings.ToLower(cell)) {
		return ""
	}
	return cell
}

func (s *scanner) addProblem(position Position, code, value string) {
	s.problems = append(s.problems, Problem{Position: position, Code: code, Value: value})
}
