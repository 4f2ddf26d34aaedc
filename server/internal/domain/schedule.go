package domain

import (
	"fmt"

	"cloud.google.com/go/civil"

	"turnstead/internal/apperror"
)

// The refusals of a turn's dates.
var (
	ErrDeadlineBeforeMoveOut = apperror.NewInvalidField(
		"deadline", "deadline_before_move_out", "Deadline must be on or after move-out.")
	ErrDueDateOutOfRange = apperror.NewInvalidField(
		"due_date", "due_date_out_of_range", "Due date must be between move-out and the deadline.")
	ErrLeaseBeforeMoveOut = apperror.NewInvalidField(
		"lease_date", "lease_before_move_out", "Lease date must be on or after move-out.")
	ErrReasonRequired = apperror.NewInvalidField("reason", "reason_required", "Enter a reason.")
)

// Schedule holds a turn's dates. DueDates are those of its unfinished tasks.
type Schedule struct {
	MoveOutDate civil.Date
	Deadline    civil.Date
	DueDates    []civil.Date
}

// Validate checks that the deadline is on or after move-out and that every due date is between them.
func (s Schedule) Validate() error {
	if s.Deadline.Before(s.MoveOutDate) {
		return ErrDeadlineBeforeMoveOut
	}
	for index, dueDate := range s.DueDates {
		if dueDate.Before(s.MoveOutDate) || dueDate.After(s.Deadline) {
			return ErrDueDateOutOfRange.WithField(fmt.Sprintf("tasks.%d.due_date", index))
		}
	}
	return nil
}

// ValidateLeaseDate checks that an optional lease date is on or after move-out.
func ValidateLeaseDate(leaseDate *civil.Date, moveOutDate civil.Date) error {
	if leaseDate != nil && leaseDate.Before(moveOutDate) {
		return ErrLeaseBeforeMoveOut
	}
	return nil
}

// ShiftTasks moves every due date by dayCount working days, never before move-out, and extends the
// deadline to the last one.
func (s Schedule) ShiftTasks(calendar Calendar, dayCount int) Schedule {
	return s.mapDueDates(func(dueDate civil.Date) civil.Date {
		return calendar.AddWorkingDays(dueDate, dayCount)
	})
}

// ShiftFirstTask moves the earliest due date, which is DueDates[0], to firstDueDate. Each later
// task keeps its distance from it in working days.
func (s Schedule) ShiftFirstTask(calendar Calendar, firstDueDate civil.Date) Schedule {
	return s.mapDueDates(func(dueDate civil.Date) civil.Date {
		return calendar.AddWorkingDays(firstDueDate, calendar.CountWorkingDays(s.DueDates[0], dueDate))
	})
}

// ShiftMoveOut moves the whole turn to moveOutDate: the deadline by calendar days and the tasks by
// working days.
func (s Schedule) ShiftMoveOut(calendar Calendar, moveOutDate civil.Date) Schedule {
	shifted := Schedule{
		MoveOutDate: moveOutDate,
		Deadline:    s.Deadline.AddDays(moveOutDate.DaysSince(s.MoveOutDate)),
		DueDates:    s.DueDates,
	}
	return shifted.ShiftTasks(calendar, calendar.CountWorkingDays(s.MoveOutDate, moveOutDate))
}

func (s Schedule) mapDueDates(shiftDate func(civil.Date) civil.Date) Schedule {
	shifted := Schedule{MoveOutDate: s.MoveOutDate, Deadline: s.Deadline}
	for _, dueDate := range s.DueDates {
		shiftedDate := MaxDate(shiftDate(dueDate), s.MoveOutDate)
		shifted.DueDates = append(shifted.DueDates, shiftedDate)
		shifted.Deadline = MaxDate(shifted.Deadline, shiftedDate)
	}
	return shifted
}
