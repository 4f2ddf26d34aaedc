package rentroll

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"cloud.google.com/go/civil"
	"github.com/xuri/excelize/v2"
)

const (
	minYear = 2000
	// placeholderYear and later years mean "no date" in property management systems.
	placeholderYear = 2099

	monthNamePattern = `(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|` +
		`sep(?:tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`
)

var (
	serialDatePattern = regexp.MustCompile(`^\d{5}(?:\.\d+)?$`)
	// numericDatePattern captures the first number, the separator and the second number of "1/31/2027".
	numericDatePattern = regexp.MustCompile(`^(\d{1,2})([/.-])(\d{1,2})[/.-](?:20)?\d\d\b`)
	// dateDecorationPattern matches a leading weekday and a trailing time.
	dateDecorationPattern = regexp.MustCompile(`(?i)^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?:T| | at )\d{1,2}:\d\d.*$`)
	ordinalPattern        = regexp.MustCompile(`(?i)(\d)(?:st|nd|rd|th)\b`)
	dateSeparatorReplacer = strings.NewReplacer("/", " ", "-", " ", ".", " ", ",", " ", "september", "sep", "sept", "sep")

	// The layouts apply after each separator has become one space.
	monthFirstLayouts  = []string{"1 2 2006", "1 2 06"}
	dayFirstLayouts    = []string{"2 1 2006", "2 1 06"}
	unambiguousLayouts = []string{
		"2006 1 2", "20060102", "Jan 2 2006", "January 2 2006", "Jan 2 06", "2 Jan 2006", "2 January 2006", "2 Jan 06", "2006 Jan 2",
	}
)

// dateParser reads "02/03/2027" month first, unless the file's other dates show that the day comes first.
type dateParser struct {
	uses1904Dates      bool
	hasDayFirstDates   bool
	hasMonthFirstDates bool
}

// observeCells records the order of each date that can be read in only one way. A unit number may
// resemble a date, so the cell at unitIndex is left out.
func (p *dateParser) observeCells(cells []string, unitIndex int) {
	for index, cell := range cells {
		if parts := numericDatePattern.FindStringSubmatch(cell); parts != nil && index != unitIndex {
			isFirstDay, isSecondDay := exceedsMonthCount(parts[1]), exceedsMonthCount(parts[3])
			p.hasDayFirstDates = p.hasDayFirstDates || (isFirstDay && !isSecondDay)
			p.hasMonthFirstDates = p.hasMonthFirstDates || (isSecondDay && !isFirstDay)
		}
	}
}

func exceedsMonthCount(digits string) bool {
	return len(digits) == 2 && digits > "12"
}

// parseDate returns the date in text, or a problem code. It returns neither for an empty text or a placeholder date.
func (p *dateParser) parseDate(text string) (date *civil.Date, problemCode string) {
	if text == "" {
		return nil, ""
	}
	layouts := p.chooseLayouts(text)
	if layouts == nil {
		return nil, "ambiguous_date"
	}
	instant, err := p.parseTime(text, layouts)
	switch {
	case err != nil || instant.Year() < minYear:
		return nil, "invalid_date"
	case instant.Year() >= placeholderYear:
		return nil, ""
	default:
		return new(civil.DateOf(instant)), ""
	}
}

// chooseLayouts returns nil when the order of day and month in text cannot be known.
func (p *dateParser) chooseLayouts(text string) []string {
	parts := numericDatePattern.FindStringSubmatch(strings.TrimLeft(dateDecorationPattern.ReplaceAllString(text, ""), "., "))
	if parts == nil {
		return unambiguousLayouts
	}
	first, separator, second := parts[1], parts[2], parts[3]
	switch {
	case exceedsMonthCount(first):
		return dayFirstLayouts
	case exceedsMonthCount(second), first == second:
		return monthFirstLayouts
	case p.hasDayFirstDates && p.hasMonthFirstDates:
		return nil
	case p.hasDayFirstDates:
		return dayFirstLayouts
	case separator == "." && !p.hasMonthFirstDates:
		return nil
	default:
		return monthFirstLayouts
	}
}

func (p *dateParser) parseTime(text string, layouts []string) (instant time.Time, err error) {
	if serial, err := strconv.ParseFloat(text, 64); err == nil && serialDatePattern.MatchString(text) {
		return excelize.ExcelDateToTime(serial, p.uses1904Dates)
	}
	text = ordinalPattern.ReplaceAllString(dateDecorationPattern.ReplaceAllString(text, ""), "$1")
	text = strings.Join(strings.Fields(dateSeparatorReplacer.Replace(strings.ToLower(text))), " ")
	for _, layout := range layouts {
		if instant, err = time.Parse(layout, text); err == nil {
			break
		}
	}
	return instant, err
}
