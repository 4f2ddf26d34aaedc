package rentroll

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	// reportWordsPattern matches where a title stops being a property's name: "Maple Court| unit list".
	reportWordsPattern = regexp.MustCompile(`(?i)\b(?:rent ?roll|reports?|as of|(?:pending |upcoming )?move.?(?:outs?|ins?)|units?|` +
		`(?:apartment )?list|availability|vacancy|vacancies|notices?|summary|details?|parameters|page \d|sheet ?\d*|table \d|` +
		`printed|export(?:ed)?|generated|created|prepared|run (?:on|by|date)|confidential|continued|monthly|weekly|daily|` +
		`(?:for selected|all) properties|all$|\d+[/.-]\d+[/.-]\d+|` + monthNamePattern + `[ .]+\d+)\b`)
	titleSeparatorPattern = regexp.MustCompile(` [-|] `)
	// floorPlanPattern matches "A1", "2x2", "1 Bed / 1 Bath" and "Studio".
	floorPlanPattern = regexp.MustCompile(`(?i)^(?:[a-z]{1,4}\d[a-z]?$|\d ?[x/] ?\d(?:\.\d+)?(?:$| )|studio$)|\b(?:\d|one|two|three)[ -]?(?:bed(?:room)?s?|bd|br)\b`)
	// unpunctuatedLabelPattern matches a section such as "Building 3".
	unpunctuatedLabelPattern = regexp.MustCompile(`(?i)^(building|bldg\.?|floor ?plan|unit type) (.+)$`)
	// dividerPattern matches a section that names no field, such as "Floor 2".
	dividerPattern = regexp.MustCompile(`(?i)^(?:(?:floor|phase|level) \w+|\w+ floor)$`)
)

// section is a row that gives the rows below it the value of one field.
type section struct {
	field Field
	value string
}

// parseLabeledSection reads "-> Maple Court", "Floor Plan: A1" or "Building 3". It returns the zero section for other text.
func parseLabeledSection(text string) section {
	if value, hasArrow := strings.CutPrefix(text, "->"); hasArrow {
		return section{field: FieldProperty, value: strings.TrimSpace(value)}
	}
	if label, value, hasColon := strings.Cut(text, ":"); hasColon {
		return section{field: matchHeaderName(label).field, value: strings.TrimSpace(value)}
	}
	if parts := unpunctuatedLabelPattern.FindStringSubmatch(text); parts != nil {
		return section{field: matchHeaderName(parts[1]).field, value: parts[2]}
	}
	return section{}
}

// parseProperty returns the property in a title or a section, such as "Maple Court - 120 Main St" or
// "Rent Roll - Elm Flats (elm01)". It returns the zero Property when text names none.
func parseProperty(text string) Property {
	if strings.ContainsAny(text, ":=*`") {
		return Property{}
	}
	parts := titleSeparatorPattern.Split(text, -1)
	for index, part := range parts {
		if location := reportWordsPattern.FindStringIndex(part); location != nil {
			part = part[:location[0]]
		}
		if property := newProperty(part, getCellAt(parts, index+1)); strings.ContainsFunc(property.Name, unicode.IsLetter) {
			return property
		}
	}
	return Property{}
}

// splitProperty reads a text that is known to name a property.
func splitProperty(text string) Property {
	if name, address, _ := strings.Cut(text, " - "); isAddress(address) {
		return newProperty(name, address)
	}
	return newProperty(text, "")
}

func newProperty(name, address string) Property {
	property := Property{Name: strings.Trim(bracketedSuffixPattern.ReplaceAllString(strings.TrimSpace(name), ""), " ,-#(")}
	if isAddress(address) {
		property.Address = address
	}
	return property
}

func isAddress(text string) bool {
	houseNumber, street, _ := strings.Cut(text, " ")
	return containsDigit(houseNumber) && street != ""
}

// findTitleProperty prefers a labeled title, such as "Property: Maple Court", to the first one that could be a name.
func findTitleProperty(titleRows []row) Property {
	var firstProperty Property
	for _, title := range titleRows {
		labeled := parseLabeledSection(getLeadingText(title))
		if labeled.field == FieldProperty && parseProperty(labeled.value).Name != "" {
			return splitProperty(labeled.value)
		}
		if firstProperty.Name == "" {
			firstProperty = parseProperty(title.filledCells[0])
		}
	}
	return firstProperty
}

// getLeadingText returns the first cell, joined with the next when it is a label such as "Property:".
func getLeadingText(current row) string {
	if strings.HasSuffix(current.filledCells[0], ":") {
		return current.filledCells[0] + getCellAt(current.filledCells, 1)
	}
	return current.filledCells[0]
}

// scanSectionRow reports whether current is a heading or a remark. Beside a labeled or a status
// heading, the columns that are not in use may hold anything.
func (s *scanner) scanSectionRow(current row) bool {
	text := getLeadingText(current)
	isLabelAndValue := len(current.filledCells) == 2 && text != current.filledCells[0]
	isAlone := len(current.filledCells) == 1 || isLabelAndValue
	if !isAlone {
		text = s.getCell(current, FieldUnit)
		if slices.ContainsFunc(Fields, func(field Field) bool { return field != FieldUnit && s.getCell(current, field) != "" }) {
			return false
		}
	}

	switch labeled := parseLabeledSection(text); {
	case labeled.field != "" && labeled.field != FieldUnit:
		s.startSection(labeled)
	case statusPhrasePattern.MatchString(text) && s.startsInHeadingColumn(current):
		s.startSection(section{field: FieldStatus, value: text})
	default:
		return isAlone && s.scanUnlabeledHeading(current, text)
	}
	return true
}

// scanUnlabeledHeading returns false when text, the only cell of current, is a unit or a rent.
func (s *scanner) scanUnlabeledHeading(current row, text string) bool {
	// Properties are named from the first unit on, or not at all.
	canBeProperty := !s.columns.hasField(FieldProperty) && (s.property.Name != "" || len(s.unitRows) == s.firstUnnamedIndex)

	switch {
	case text == s.getCell(current, FieldMarketRent) && !strings.ContainsFunc(text, unicode.IsLetter):
		return false
	case text == s.getCell(current, FieldProperty):
		s.startProperty(parseProperty(text))
	case text == s.getCell(current, FieldFloorPlan) && (current.cells[0] == "" || floorPlanPattern.MatchString(text)):
		s.startSection(section{field: FieldFloorPlan, value: text})
	case !s.startsInHeadingColumn(current), NormalizeName(text) == "", dividerPattern.MatchString(text):
	case s.columns.hasField(FieldMarketRent) && !s.columns.hasField(FieldFloorPlan) && s.isFloorPlanHeading(text):
		s.startSection(section{field: FieldFloorPlan, value: text})
	case text == s.getCell(current, FieldUnit) && (resemblesUnitNumber(text) || (!canBeProperty && !strings.Contains(text, " "))):
		return false
	case canBeProperty && !floorPlanPattern.MatchString(text):
		s.startProperty(parseProperty(text))
		// A heading may name both: "Elm Flats - Vacant".
		if _, suffix, _ := strings.Cut(text, " - "); statusPhrasePattern.MatchString(suffix) {
			s.status = parseStatus(suffix)
		}
	}
	return true
}

// startsInHeadingColumn keeps a roommate's name or a charge code, alone in its own column, from becoming a heading.
func (s *scanner) startsInHeadingColumn(current row) bool {
	firstHeaderName := s.mainHeader.names[0]
	isFirstColumnKnown := firstHeaderName == "" || matchHeaderName(firstHeaderName).field != ""
	return (current.cells[0] != "" && isFirstColumnKnown) || s.getCell(current, FieldUnit) != "" || s.getCell(current, FieldStatus) != ""
}

// isFloorPlanHeading tells the heading "A1" from a unit A1 without a rent: the first heading precedes the first unit.
func (s *scanner) isFloorPlanHeading(text string) bool {
	return floorPlanPattern.MatchString(text) && (s.floorPlan != "" || len(s.unitRows) == 0 || s.unitRows[len(s.unitRows)-1].property != s.property)
}

func (s *scanner) startSection(heading section) {
	switch heading.field {
	case FieldProperty:
		s.startProperty(splitProperty(heading.value))
	case FieldBuilding:
		s.building, s.hasSections = heading.value, true
	case FieldFloorPlan:
		s.floorPlan, s.hasSections = heading.value, true
	case FieldStatus:
		s.status = parseStatus(heading.value)
	}
}

// startProperty ends the sections inside the previous property. A status section that began before
// the first property spans properties, so it continues.
func (s *scanner) startProperty(property Property) {
	if property.Name == "" || property.Name == s.property.Name {
		return
	}
	if !s.hasSections && len(s.unitRows) == s.firstUnnamedIndex {
		s.statusSpansProperties = s.status != StatusUnknown
	}
	if !s.statusSpansProperties {
		s.status = StatusUnknown
	}
	s.property, s.propertyText, s.building, s.floorPlan = property, "", "", ""
	s.hasSections, s.isInSummary = true, false
}
