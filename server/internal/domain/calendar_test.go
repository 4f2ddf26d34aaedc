package domain_test

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/domain"
)

// weekdayCalendar has Monday, January 18, 2027 as a non-working date.
var weekdayCalendar = domain.Calendar{WorkingDays: []int{1, 2, 3, 4, 5}, NonWorkingDates: []civil.Date{createJanuaryDate(18)}}

func createJanuaryDate(day int) civil.Date {
	return civil.Date{Year: 2027, Month: time.January, Day: day}
}

func TestAddWorkingDays(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ startDay, dayCount, expectedDay int }{
		"within a week":                     {11, 2, 13},
		"over a weekend and a holiday":      {15, 1, 19},
		"backward over a weekend":           {11, -1, 8},
		"zero days from a non-working date": {16, 0, 16},
	} {
		actual := weekdayCalendar.AddWorkingDays(createJanuaryDate(testCase.startDay), testCase.dayCount)
		assert.Equal(t, createJanuaryDate(testCase.expectedDay), actual, name)
	}
}

func TestCountWorkingDays(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ startDay, endDay, expected int }{
		"same date":                    {11, 11, 0},
		"over a weekend and a holiday": {14, 20, 3},
		"backward":                     {12, 8, -2},
	} {
		actual := weekdayCalendar.CountWorkingDays(createJanuaryDate(testCase.startDay), createJanuaryDate(testCase.endDay))
		assert.Equal(t, testCase.expected, actual, name)
	}
}
