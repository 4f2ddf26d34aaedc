package rentroll

import (
	"cmp"
	"maps"
	"slices"
	"strings"
)

// maxHeaderRowIndex is how many non-blank rows may precede the header.
const maxHeaderRowIndex = 40

type header struct {
	// position is that of the header's last row.
	position Position
	// rows holds one row, or two when names such as "Market" and "Rent" are split over both.
	rows    []row
	names   []string
	columns Columns
	// score is 0 without a unit column.
	score int
}

// table is a sheet that has a header.
type table struct {
	sheet
	header    header
	titleRows []row
}

// findTables returns the sheets that have a header. When none has, it returns the first read error or errNoUnits.
func findTables(sheets []sheet) ([]table, error) {
	var tables []table
	var firstErr error
	for _, current := range sheets {
		rows, err := readLeadingRows(current)
		firstErr = cmp.Or(firstErr, err)
		if found, rowIndex := findHeader(rows); found.score > 0 {
			found.position.SheetName = current.name
			tables = append(tables, table{sheet: current, header: found, titleRows: rows[:rowIndex]})
		}
	}
	if len(tables) == 0 {
		return nil, cmp.Or[error](firstErr, errNoUnits)
	}
	return tables, nil
}

func findBestTable(tables []table) table {
	return slices.MaxFunc(tables, func(a, b table) int { return cmp.Compare(a.header.score, b.header.score) })
}

// readLeadingRows returns, with an error, the rows that precede it.
func readLeadingRows(source sheet) ([]row, error) {
	var rows []row
	for current, err := range source.rows {
		if err != nil || len(rows) > maxHeaderRowIndex {
			return rows, err
		}
		rows = append(rows, current)
	}
	return rows, nil
}

// findHeader returns the best header above the first unit, and the index of its first row.
func findHeader(rows []row) (best header, bestIndex int) {
	for index, current := range rows {
		if len(current.filledCells) > 1 && containsDigit(best.columns.getCell(current.cells, FieldUnit)) {
			break
		}
		if candidate := newHeader(current.cells, current); candidate.score > best.score {
			best, bestIndex = candidate, index
		}
		if index == 0 {
			continue
		}
		previous := rows[index-1]
		if candidate := newHeader(joinNames(previous.cells, current.cells), previous, current); candidate.score > best.score {
			best, bestIndex = candidate, index-1
		}
	}
	return best, bestIndex
}

func newHeader(names []string, rows ...row) header {
	columns, score := matchColumns(names)
	if !columns.hasField(FieldUnit) {
		return header{}
	}
	return header{position: Position{RowNumber: rows[len(rows)-1].number}, rows: rows, names: names, columns: columns, score: score}
}

// joinNames combines two header rows. A complete lower name, such as "Move Out" under "Dates", stands alone.
func joinNames(upperNames, lowerNames []string) []string {
	names := make([]string, max(len(upperNames), len(lowerNames)))
	for index := range names {
		lowerName := getCellAt(lowerNames, index)
		names[index] = strings.TrimSpace(getCellAt(upperNames, index) + " " + lowerName)
		if matchHeaderName(names[index]).score == 0 && strings.ContainsAny(lowerName, " -") && matchHeaderName(lowerName).score > 0 {
			names[index] = lowerName
		}
	}
	return names
}

// containsRow reports whether current repeats a row of the header, as each page of a printed report does.
func (h header) containsRow(current row) bool {
	return slices.ContainsFunc(h.rows, func(headerRow row) bool { return equalNames(headerRow.cells, current.cells) })
}

// hasDuplicateName reports whether a later column has the name of the column at index.
func (h header) hasDuplicateName(index int) bool {
	return slices.ContainsFunc(h.names[index+1:], func(name string) bool { return strings.EqualFold(name, h.names[index]) })
}

// scanHeaderRow reports whether current starts another block. A block with a unit column is read by
// its own header, and any other block is a summary.
func (s *scanner) scanHeaderRow(current row) bool {
	if s.mainHeader.containsRow(current) {
		s.columns, s.isInSummary = s.mainColumns, false
		return true
	}
	isTitle := len(current.filledCells) == 1
	if !isTitle && slices.ContainsFunc(current.filledCells, containsDigit) {
		return false
	}
	columns, _ := matchColumns(current.cells)
	switch {
	case !isTitle && columns.hasField(FieldUnit):
		// A field that the user switched off stays off.
		maps.DeleteFunc(columns, func(field Field, _ int) bool {
			return s.mainHeader.columns.hasField(field) && !s.mainColumns.hasField(field)
		})
		s.columns, s.isInSummary = columns, false
	case len(s.unitRows) > 0 && (summaryPattern.MatchString(current.filledCells[0]) || (!isTitle && isSummaryHeader(current))):
		s.isInSummary = true
	default:
		return false
	}
	return true
}

// isSummaryHeader reports whether a row without digits has a cell that heads figures.
func isSummaryHeader(current row) bool {
	return slices.ContainsFunc(current.filledCells, func(cell string) bool {
		field := matchHeaderName(cell).field
		return field == FieldFloorPlan || field == FieldMarketRent || field == FieldStatus ||
			slices.Contains([]string{"units", "ofunits", "unitcount", "count", "amount", "chargecode", "description"}, NormalizeName(cell))
	})
}
