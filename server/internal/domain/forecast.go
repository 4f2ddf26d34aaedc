package domain

import (
	"slices"

	"cloud.google.com/go/civil"
)

// Risk compares a forecast with a turn's deadline and lease date.
type Risk string

// The risks.
const (
	RiskOnTrack      Risk = "on_track"
	RiskAtRisk       Risk = "at_risk"
	RiskMoveInAtRisk Risk = "move_in_at_risk"
)

// Delay describes the unfinished task that is the most working days late.
type Delay struct {
	Trade           Trade
	WorkingDayCount int
	LaterTaskCount  int
}

// Forecast is the expected end of a turn that is not ready yet.
type Forecast struct {
	ReadyDate civil.Date
	// Delay is nil when no task is late.
	Delay *Delay
}

// CalculateForecast adds the largest delay of any unfinished task to the last unfinished task's due
// date. The result is never before today.
func CalculateForecast(calendar Calendar, today civil.Date, tasks []TaskState) Forecast {
	unfinished := slices.DeleteFunc(slices.Clone(tasks), func(task TaskState) bool { return !task.Status.IsUnfinished() })
	if len(unfinished) == 0 {
		return Forecast{ReadyDate: today}
	}

	compareDueDates := func(a, b TaskState) int { return a.DueDate.Compare(b.DueDate) }
	first, last := slices.MinFunc(unfinished, compareDueDates), slices.MaxFunc(unfinished, compareDueDates)
	lateDayCount := calendar.CountWorkingDays(first.DueDate, MaxDate(first.DueDate, today))

	forecast := Forecast{ReadyDate: MaxDate(today, calendar.AddWorkingDays(last.DueDate, lateDayCount))}
	if lateDayCount > 0 {
		forecast.Delay = &Delay{Trade: first.Trade, WorkingDayCount: lateDayCount, LaterTaskCount: len(unfinished) - 1}
	}
	return forecast
}

// AssessRisk compares readyDate with the deadline and the optional lease date.
func AssessRisk(readyDate, deadline civil.Date, leaseDate *civil.Date) Risk {
	switch {
	case leaseDate != nil && !readyDate.Before(*leaseDate):
		return RiskMoveInAtRisk
	case readyDate.After(deadline):
		return RiskAtRisk
	default:
		return RiskOnTrack
	}
}
