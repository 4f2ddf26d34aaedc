package rentroll

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"cloud.google.com/go/civil"

	"turnstead/internal/optional"
)

// These limits equal those of the same fields in openapi.yaml.
const (
	// MaxPropertyNameLength is counted in characters.
	MaxPropertyNameLength = 100
	maxAddressLength      = 200
	maxUnitNumberLength   = 40
	maxFloorPlanLength    = 60
	maxRentCents          = 100_000_000
)

// bedBathPattern matches the floor plans "2/2.00" and "2/1.50", which become "2 bd / 2 ba" and "2 bd / 1.5 ba".
var bedBathPattern = regexp.MustCompile(`^(\d)/(\d)(?:\.0|(\.5))0$`)

type unitKey struct {
	propertyName string
	number       string
}

func newUnitKey(unit Unit) unitKey {
	return unitKey{propertyName: strings.ToLower(unit.Property.Name), number: strings.ToLower(unit.Number)}
}

// unitBuilder converts unit rows and collects their problems.
type unitBuilder struct {
	dateParser dateParser
	problems   []Problem
}

// buildUnits returns one Unit for the rows of each unit.
func buildUnits(rows []unitRow, parser dateParser) ([]Unit, []Problem) {
	builder := &unitBuilder{dateParser: parser}
	parsedRows := make([]Unit, 0, len(rows))
	for _, current := range rows {
		if parsed, isValid := builder.parseRow(current); isValid {
			parsedRows = append(parsedRows, parsed)
		}
	}
	qualifyRepeatedNumbers(parsedRows)

	var keys []unitKey
	rowsByKey := make(map[unitKey][]*Unit, len(parsedRows))
	for index, parsed := range parsedRows {
		key := newUnitKey(parsed)
		if rowsByKey[key] == nil {
			keys = append(keys, key)
		}
		rowsByKey[key] = append(rowsByKey[key], &parsedRows[index])
	}
	units := make([]Unit, 0, len(keys))
	for _, key := range keys {
		if unit, isValid := builder.mergeRows(rowsByKey[key]); isValid && builder.checkTexts(unit) {
			units = append(units, unit)
		}
	}
	return units, builder.problems
}

// parseRow returns false for an unreadable number or rent. An unreadable date leaves the row valid, without that date.
func (b *unitBuilder) parseRow(current unitRow) (Unit, bool) {
	number, isText := parseUnitNumber(current.number, current.formattedNumber)
	if !isText || number == "" {
		b.addProblem(current.position, "converted_unit", number)
		return Unit{}, false
	}
	rentCents, problemCode := parseAmount(current.rent)
	if optional.Get(rentCents) > maxRentCents {
		problemCode = "invalid_rent"
	}
	if problemCode != "" {
		b.addProblem(current.position, problemCode, current.rent)
		return Unit{}, false
	}

	moveOutDate := b.parseDate(current.position, current.moveOutDate)
	return Unit{
		Position:    current.position,
		Property:    current.property,
		Building:    current.building,
		Number:      number,
		FloorPlan:   bedBathPattern.ReplaceAllString(current.floorPlan, "$1 bd / $2$3 ba"),
		RentCents:   rentCents,
		Status:      current.status,
		MoveOutDate: moveOutDate,
		LeaseDate:   b.parseLeaseDate(current, moveOutDate),
	}, true
}

// parseLeaseDate takes a plain move-in date only when it is not that of the resident who is leaving.
func (b *unitBuilder) parseLeaseDate(current unitRow, moveOutDate *civil.Date) *civil.Date {
	switch {
	case current.nextMoveInDate != "":
		return b.parseDate(current.position, current.nextMoveInDate)
	case current.status == statusFutureResident:
		return b.parseDate(current.position, current.moveInDate)
	case moveOutDate != nil:
		if moveInDate, _ := b.dateParser.parseDate(current.moveInDate); moveInDate != nil && moveInDate.After(*moveOutDate) {
			return moveInDate
		}
	}
	return nil
}

func (b *unitBuilder) parseDate(position Position, text string) *civil.Date {
	date, problemCode := b.dateParser.parseDate(text)
	if problemCode != "" {
		b.problems = append(b.problems, Problem{Position: position, Code: problemCode, Value: text})
	}
	return date
}

// checkTexts reports whether every text of unit can be saved.
func (b *unitBuilder) checkTexts(unit Unit) bool {
	checkText := func(text string, maxLength int) bool {
		if isUndecoded(text) || utf8.RuneCountInString(text) > maxLength {
			b.addProblem(unit.Position, "text_too_long", text)
			return false
		}
		return true
	}
	return checkText(unit.Number, maxUnitNumberLength) && checkText(unit.FloorPlan, maxFloorPlanLength) &&
		checkText(unit.Property.Name, MaxPropertyNameLength) && checkText(unit.Property.Address, maxAddressLength)
}

func isUndecoded(text string) bool {
	return strings.ContainsRune(text, utf8.RuneError)
}

func (b *unitBuilder) addConflict(rows []*Unit, code string) {
	for _, current := range rows {
		b.addProblem(current.Position, code, current.Number)
	}
}

// addProblem replaces code when value did not decode, because that is the cause to correct.
func (b *unitBuilder) addProblem(position Position, code, value string) {
	if isUndecoded(value) {
		code = "undecodable_text"
	}
	b.problems = append(b.problems, Problem{Position: position, Code: code, Value: value})
}
