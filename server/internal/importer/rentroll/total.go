package rentroll

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

var (
	totalLabelPattern = regexp.MustCompile(`(?i)^(?:grand |sub-? ?)?totals?\b|\b(?:sub)?totals?:?$|^sum$`)
	// unitCountPattern matches "2 Units", "Total 3 Units", "Total Units: 3" and "Total Records: 2".
	unitCountPattern = regexp.MustCompile(`(?i)^(?:(?:grand )?totals?:? \(?)?([\d,]+) units?\)?$|^(?:total (?:units|records)|unit count):? ?([\d,]+)$`)
	statisticPattern = regexp.MustCompile(`(?i)^(?:averages?|avg|mean|median|count|occupancy|notes?)\b`)
	summaryPattern   = regexp.MustCompile(`(?i)\b(?:summary|statistics|recap|breakdown)\b`)
)

// printedTotal collects one figure from a file's subtotal and total rows.
type printedTotal struct {
	last *int
	// subtotalSum adds the totals that directly follow units. A total that follows another total includes it.
	subtotalSum int
	largest     int
	// unitRowCount is the number of unit rows above the last total.
	unitRowCount int
}

func (p *printedTotal) addValue(value, unitRowCount int) {
	if unitRowCount > p.unitRowCount {
		p.subtotalSum += value
	}
	p.last, p.largest, p.unitRowCount = &value, max(p.largest, value), unitRowCount
}

// resolve returns the total for the whole file, or nil when it prints none. computedTotal identifies a
// grand total that directly follows a group without a subtotal.
func (p *printedTotal) resolve(computedTotal int) *int {
	if p.last == nil || *p.last == computedTotal {
		return p.last
	}
	return new(max(p.subtotalSum, p.largest))
}

// findUnitCount returns the number of units that one of cells states.
func findUnitCount(cells ...string) (int, bool) {
	for _, cell := range cells {
		if parts := unitCountPattern.FindStringSubmatch(cell); parts != nil {
			count, err := strconv.ParseInt(strings.ReplaceAll(parts[1]+parts[2], ",", ""), 10, 32)
			return int(count), err == nil
		}
	}
	return 0, false
}

func isTotalLabel(cell string) bool {
	return totalLabelPattern.MatchString(cell) || unitCountPattern.MatchString(cell)
}

// isTotalRow accepts a label in any column. Beside a label, the unit column may only hold a count of
// the rows above, so a resident named "Total Wine" does not hide a unit.
func (s *scanner) isTotalRow(current row) bool {
	unitCell := s.getCell(current, FieldUnit)
	if isTotalLabel(unitCell) {
		return true
	}
	isRowCount := slices.Contains([]string{strconv.Itoa(len(s.unitRows)), strconv.Itoa(len(s.unitRows) - s.totaledRowCount)}, unitCell)
	hasNoUnit := NormalizeName(unitCell) == "" || isRowCount || strings.EqualFold(unitCell, s.property.Name)
	return hasNoUnit && slices.ContainsFunc(current.filledCells, isTotalLabel)
}

// isUnlabeledTotal reports whether rentCents is the sum of two or more unit rows directly above it.
func (s *scanner) isUnlabeledTotal(rentCents int) bool {
	return rentCents > 0 && rentCents == s.untotaledRentCents && len(s.unitRows)-s.printedRentCents.unitRowCount > 1
}

func (s *scanner) scanTotalRow(current row) {
	if count, isFound := findUnitCount(append(current.filledCells, getLeadingText(current))...); isFound {
		s.printedUnitCount.addValue(count, len(s.unitRows))
	}
	if rentCents, problemCode := parseAmount(s.getCell(current, FieldMarketRent)); rentCents != nil && problemCode == "" {
		s.printedRentCents.addValue(*rentCents, len(s.unitRows))
		s.untotaledRentCents = 0
		s.applyTrailingProperty(current)
	}
	s.totaledRowCount = len(s.unitRows)
}

// applyTrailingProperty serves reports that name each property only in its total row: "Total | Elm Flats (elm01)".
func (s *scanner) applyTrailingProperty(current row) {
	index := slices.IndexFunc(current.filledCells, func(cell string) bool {
		return bracketedSuffixPattern.MatchString(cell) && !isTotalLabel(cell) && parseProperty(cell).Name != ""
	})
	if index < 0 || s.hasSections || s.columns.hasField(FieldProperty) {
		return
	}
	property := splitProperty(current.filledCells[index])
	for ; s.firstUnnamedIndex < len(s.unitRows); s.firstUnnamedIndex++ {
		s.unitRows[s.firstUnnamedIndex].property = property
	}
}
