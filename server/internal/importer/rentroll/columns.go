package rentroll

import (
	"regexp"
	"slices"
	"strings"
)

// Field is a kind of value that a column can hold.
type Field string

// The fields.
const (
	FieldUnit       Field = "unit"
	FieldProperty   Field = "property"
	FieldBuilding   Field = "building"
	FieldFloorPlan  Field = "floor_plan"
	FieldMarketRent Field = "market_rent"
	FieldStatus     Field = "status"
	FieldRentReady  Field = "rent_ready"
	FieldMoveOut    Field = "move_out"
	FieldMoveIn     Field = "move_in"
	FieldNextMoveIn Field = "next_move_in"
)

// Fields lists every field in the order of the preview.
var Fields = []Field{
	FieldUnit, FieldFloorPlan, FieldMarketRent, FieldStatus, FieldMoveOut,
	FieldNextMoveIn, FieldMoveIn, FieldRentReady, FieldProperty, FieldBuilding,
}

// NoColumn is the chosen column of a field that stays unused.
const NoColumn = -1

// Columns holds the zero-based column index of each field that is in use.
type Columns map[Field]int

// headerNames lists each field's header names, best first, in the form that NormalizeName returns.
// "Units" is absent because it heads a count.
var headerNames = map[Field]string{
	FieldUnit: `bldgunit buildingunit bldgapt unit unitnumber unitno unitnum unitnbr unitname apt aptnumber aptno aptnum
		apartment apartmentnumber apartmentno aptunit unitapt unitspace unitcode unitid suite unidad apartamento`,
	FieldProperty: `propertyname property communityname community sitename site propertycode propiedad`,
	FieldBuilding: `building bldg buildingnumber buildingno bldgnumber bldgno buildingname edificio`,
	FieldFloorPlan: `floorplan floorplanname floorplancode floorplantype unittype apttype plan layout
		bdba bedbath bedsbaths bedroomsbathrooms type tipodeunidad tipo`,
	FieldMarketRent: `marketrent mktrent monthlymarketrent marketrentamount unitmarketrent currentmarketrent grossmarketrent
		marketaddl marketrate market rentademercado askingrent advertisedrent budgetedrent scheduledrent unitrent
		rent monthlyrent baserent rentamount renta effectiverent newrent currentrent leaserent actualrent lastrent`,
	FieldStatus:    `unitleasestatus unitstatus status occupancystatus leasestatus residentstatus occupancy estado`,
	FieldRentReady: `rentready ready madeready unitready`,
	FieldMoveOut: `moveout moveoutdate expectedmoveout expectedmoveoutdate scheduledmoveout scheduledmoveoutdate
		estimatedmoveout estmoveout actualmoveout movedout noticefordate vacatedate lastmoveout lastmoveoutdate
		vacantsince datevacant datevacated fechadesalida salida`,
	FieldMoveIn: `movein moveindate fechadeentrada entrada`,
	FieldNextMoveIn: `nextmovein nextmoveindate futuremovein futuremoveindate scheduledmovein scheduledmoveindate
		expectedmovein expectedmoveindate newmovein`,
}

// headerMatch is the meaning of a header name. A higher score is a better name for the field.
type headerMatch struct {
	field Field
	score int
}

const bestNameScore = 100

var (
	matchesByName = indexHeaderNames()
	// bracketedSuffixPattern matches the end of "Rent (USD)" and of "Elm Flats (elm01)".
	bracketedSuffixPattern = regexp.MustCompile(`\s*[(\[][^()\[\]]*[)\]]$`)
)

func indexHeaderNames() map[string]headerMatch {
	matches := map[string]headerMatch{}
	for field, names := range headerNames {
		for rank, name := range strings.Fields(names) {
			matches[name] = headerMatch{field: field, score: bestNameScore - rank}
		}
	}
	return matches
}

// matchHeaderName returns the zero headerMatch for an unknown name.
func matchHeaderName(name string) headerMatch {
	return matchesByName[NormalizeName(bracketedSuffixPattern.ReplaceAllString(name, ""))]
}

// matchColumns returns the best column of each field, and the sum of their scores.
func matchColumns(names []string) (Columns, int) {
	columns, scores, totalScore := Columns{}, map[Field]int{}, 0
	for index, name := range names {
		if match := matchHeaderName(name); match.score > scores[match.field] {
			totalScore += match.score - scores[match.field]
			columns[match.field], scores[match.field] = index, match.score
		}
	}
	return columns, totalScore
}

func (c Columns) hasField(field Field) bool {
	_, isUsed := c[field]
	return isUsed
}

// getCell returns "" when field is unused.
func (c Columns) getCell(cells []string, field Field) string {
	if !c.hasField(field) {
		return ""
	}
	return getCellAt(cells, c[field])
}

func getCellAt(cells []string, index int) string {
	if index >= len(cells) {
		return ""
	}
	return cells[index]
}

func equalNames(a, b []string) bool {
	return slices.EqualFunc(a, b, strings.EqualFold)
}
