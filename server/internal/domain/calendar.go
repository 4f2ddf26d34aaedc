package domain

import (
	"slices"

	"cloud.google.com/go/civil"
)

// Calendar says on which dates a property's crews work.
type Calendar struct {
	// WorkingDays holds at least one weekday number, 0 for Sunday to 6 for Saturday.
	WorkingDays     []int
	NonWorkingDates []civil.Date
}

// IsWorkingDay reports whether crews work on date.
func (c Calendar) IsWorkingDay(date civil.Date) bool {
	return slices.Contains(c.WorkingDays, int(date.Weekday())) && !slices.Contains(c.NonWorkingDates, date)
}

// AddWorkingDays returns the date that is dayCount working days after date, or before it when
// dayCount is negative. A dayCount of 0 returns date, even when it is not a working day.
func (c Calendar) AddWorkingDays(date civil.Date, dayCount int) civil.Date {
	step := 1
	if dayCount < 0 {
		step = -1
	}
	for dayCount != 0 {
		date = date.AddDays(step)
		if c.IsWorkingDay(date) {
			dayCount -= step
		}
	}
	return date
}

// CountWorkingDays returns the number of working days after start, up to and including end.
// It is negative when end is before start.
func (c Calendar) CountWorkingDays(start, end civil.Date) int {
	if end.Before(start) {
		return -c.CountWorkingDays(end, start)
	}
	dayCount := 0
	for date := start.AddDays(1); !date.After(end); date = date.AddDays(1) {
		if c.IsWorkingDay(date) {
			dayCount++
		}
	}
	return dayCount
}

// MaxDate returns the later of a and b.
func MaxDate(a, b civil.Date) civil.Date {
	if a.After(b) {
		return a
	}
	return b
}
