package domain

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
)

// TaskStatus is the state of a task. A task without an assignee is assigned or declined.
type TaskStatus string

// The task statuses.
const (
	StatusAssigned  TaskStatus = "assigned"
	StatusAccepted  TaskStatus = "accepted"
	StatusDeclined  TaskStatus = "declined"
	StatusStarted   TaskStatus = "started"
	StatusFinished  TaskStatus = "finished"
	StatusWithdrawn TaskStatus = "withdrawn"
)

var progressOrder = []TaskStatus{StatusAssigned, StatusAccepted, StatusStarted, StatusFinished}

// TaskState is the part of a task on which the stage and the forecast depend.
type TaskState struct {
	Trade   Trade
	Status  TaskStatus
	DueDate civil.Date
}

// IsUnfinished reports whether the task still has to be done.
func (s TaskStatus) IsUnfinished() bool {
	return s != StatusFinished && s != StatusWithdrawn
}

// CanTransition reports whether a member with role may record next on a task whose status is previous.
// A worker takes one step at a time. A manager may skip steps, to record work that was phoned in.
func CanTransition(previous, next TaskStatus, role Role) bool {
	if next == StatusDeclined {
		return previous == StatusAssigned || previous == StatusAccepted
	}
	previousIndex := slices.Index(progressOrder, previous)
	stepCount := slices.Index(progressOrder, next) - previousIndex
	return previousIndex >= 0 && (stepCount == 1 || (stepCount > 1 && role.IsManager()))
}

// ClampOccurredAt limits the time that a phone reports for an action to the range from
// previousEventAt to receivedAt. A nil occurredAt means receivedAt.
func ClampOccurredAt(occurredAt *time.Time, previousEventAt, receivedAt time.Time) time.Time {
	switch {
	case occurredAt == nil || occurredAt.After(receivedAt):
		return receivedAt
	case occurredAt.Before(previousEventAt):
		return previousEventAt
	default:
		return *occurredAt
	}
}

// IsOverdueWithoutStart reports whether the task was due before today and nobody has started or declined it.
func (t TaskState) IsOverdueWithoutStart(today civil.Date) bool {
	return (t.Status == StatusAssigned || t.Status == StatusAccepted) && t.DueDate.Before(today)
}
