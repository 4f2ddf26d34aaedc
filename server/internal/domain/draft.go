package domain

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// Draft is a turn before it is scheduled. Its nil dates are to be suggested; the others were chosen
// by the user and are kept, even when they are invalid.
type Draft struct {
	Calendar    Calendar
	Today       civil.Date
	TargetDays  int
	MoveOutDate civil.Date
	Deadline    *civil.Date
	// LeaseDate is optional and never suggested.
	LeaseDate *civil.Date
	// Tasks are in working order.
	Tasks []DraftTask
}

// DraftTask is one task of a Draft.
type DraftTask struct {
	WorkingDayOffset int
	DueDate          *civil.Date
	AssigneeID       *uuid.UUID
}

// SuggestSchedule fills in the draft's dates. Suggested due dates keep the order of the tasks and lie
// between move-out and the deadline. A task that the user postponed postpones the ones after it.
func (d Draft) SuggestSchedule() Schedule {
	schedule := Schedule{MoveOutDate: d.MoveOutDate, Deadline: d.getEndDate(d.TargetDays)}
	endDate := schedule.Deadline
	if d.Deadline != nil {
		schedule.Deadline = *d.Deadline
	}

	previousDate, delay := d.MoveOutDate, 0
	for index, offsetDate := range d.listOffsetDates(endDate) {
		if chosenDate := d.Tasks[index].DueDate; chosenDate != nil {
			previousDate = clampDate(*chosenDate, d.MoveOutDate, endDate)
			delay = d.Calendar.CountWorkingDays(offsetDate, previousDate)
			schedule.DueDates = append(schedule.DueDates, *chosenDate)
			continue
		}
		latestDate := d.getLatestDueDate(index, endDate)
		previousDate = clampDate(d.postponeDate(offsetDate, delay, latestDate), previousDate, latestDate)
		schedule.DueDates = append(schedule.DueDates, previousDate)
	}
	return schedule
}

// getEndDate returns the last date for work: a valid chosen deadline, or else dayCount days after
// move-out but before the lease date.
func (d Draft) getEndDate(dayCount int) civil.Date {
	if d.Deadline != nil && !d.Deadline.Before(d.MoveOutDate) {
		return *d.Deadline
	}
	endDate := d.MoveOutDate.AddDays(dayCount)
	if d.LeaseDate != nil {
		return clampDate(d.LeaseDate.AddDays(-1), d.MoveOutDate, endDate)
	}
	return endDate
}

// listOffsetDates converts each task's offset to a date up to endDate, and scales the offsets down
// when they do not fit. After a past move-out, today is day 1, unless endDate has passed too.
func (d Draft) listOffsetDates(endDate civil.Date) []civil.Date {
	startDate, minOffset := d.MoveOutDate, 0
	if d.Today.After(startDate) && !d.Today.After(endDate) {
		startDate, minOffset = d.Today.AddDays(-1), 1
	} else if !d.Calendar.IsWorkingDay(startDate) {
		minOffset = 1
	}

	maxOffset := minOffset
	for _, task := range d.Tasks {
		maxOffset = max(maxOffset, task.WorkingDayOffset)
	}
	workingDayCount := d.Calendar.CountWorkingDays(startDate, endDate)

	dates := make([]civil.Date, len(d.Tasks))
	for index, task := range d.Tasks {
		offset := max(minOffset, task.WorkingDayOffset)
		if maxOffset > workingDayCount {
			offset = divideRoundingUp(offset*workingDayCount, maxOffset)
		}
		// The lower bound matters only when no working day is left before endDate.
		dates[index] = MaxDate(d.Calendar.AddWorkingDays(startDate, offset), startDate.AddDays(minOffset))
	}
	return dates
}

// getLatestDueDate returns the first chosen due date after the task at index, limited to endDate.
func (d Draft) getLatestDueDate(index int, endDate civil.Date) civil.Date {
	for _, task := range d.Tasks[index+1:] {
		if task.DueDate != nil && !task.DueDate.Before(d.MoveOutDate) {
			return clampDate(*task.DueDate, d.MoveOutDate, endDate)
		}
	}
	return endDate
}

// postponeDate adds up to dayCount working days to date, and stops before it would pass latestDate.
func (d Draft) postponeDate(date civil.Date, dayCount int, latestDate civil.Date) civil.Date {
	for range dayCount {
		nextDate := d.Calendar.AddWorkingDays(date, 1)
		if nextDate.After(latestDate) {
			break
		}
		date = nextDate
	}
	return date
}

func clampDate(date, earliestDate, latestDate civil.Date) civil.Date {
	if date.After(latestDate) {
		date = latestDate
	}
	return MaxDate(date, earliestDate)
}

func divideRoundingUp(dividend, divisor int) int {
	return (dividend + divisor - 1) / divisor
}
