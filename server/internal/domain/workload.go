package domain

import (
	"maps"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// maxSpreadDays is the number of days after move-out beyond which spreading postpones no task.
const maxSpreadDays = 90

// AssigneeDate is one member's day.
type AssigneeDate struct {
	AssigneeID uuid.UUID
	Date       civil.Date
}

// Workload holds how many unfinished tasks members have, and can take, per day.
type Workload struct {
	TaskCounts      map[AssigneeDate]int
	DailyCapacities map[uuid.UUID]int
}

// GetFreeCapacity returns how many more tasks fit into the day. It is negative for an overbooked day.
func (w Workload) GetFreeCapacity(day AssigneeDate) int {
	return w.DailyCapacities[day.AssigneeID] - w.TaskCounts[day]
}

// AddSchedules returns a copy of the workload that includes tasks on the due dates of each schedule.
func (w Workload) AddSchedules(tasks []DraftTask, schedules []Schedule) Workload {
	w.TaskCounts = maps.Clone(w.TaskCounts)
	for _, schedule := range schedules {
		for index, task := range tasks {
			if task.AssigneeID != nil {
				w.TaskCounts[AssigneeDate{*task.AssigneeID, schedule.DueDates[index]}]++
			}
		}
	}
	return w
}

// SpreadSchedules returns one schedule for each of unitCount units. A task whose assignee has a full
// day moves to their next free working day, and the unit's later tasks and suggested deadline follow.
// No task moves past a chosen date or up to the lease date, so such a limit can leave a day overbooked.
func (d Draft) SpreadSchedules(unitCount int, workload Workload) []Schedule {
	workload.TaskCounts = maps.Clone(workload.TaskCounts)
	suggested := d.SuggestSchedule()
	schedules := make([]Schedule, unitCount)
	for index := range schedules {
		schedules[index] = d.reserveCapacity(suggested, workload)
	}
	return schedules
}

// reserveCapacity fits one unit's schedule into workload, and adds its tasks to workload.
func (d Draft) reserveCapacity(schedule Schedule, workload Workload) Schedule {
	schedule.DueDates = slices.Clone(schedule.DueDates)
	endDate := clampDate(d.getEndDate(maxSpreadDays), d.MoveOutDate, d.MoveOutDate.AddDays(maxSpreadDays))
	delay := 0
	for index, task := range d.Tasks {
		dueDate := schedule.DueDates[index]
		if task.DueDate == nil {
			latestDate := d.getLatestDueDate(index, endDate)
			dueDate = d.findFreeDate(task, d.postponeDate(dueDate, delay, latestDate), latestDate, workload)
			if d.Deadline == nil {
				schedule.Deadline = MaxDate(schedule.Deadline, dueDate)
			}
		}
		delay = d.Calendar.CountWorkingDays(schedule.DueDates[index], dueDate)
		schedule.DueDates[index] = dueDate
		if task.AssigneeID != nil {
			workload.TaskCounts[AssigneeDate{*task.AssigneeID, dueDate}]++
		}
	}
	return schedule
}

// findFreeDate returns the first date from startDate to latestDate on which the task's assignee has
// capacity, or else the least overbooked one.
func (d Draft) findFreeDate(task DraftTask, startDate, latestDate civil.Date, workload Workload) civil.Date {
	if task.AssigneeID == nil {
		return startDate
	}
	bestDay := AssigneeDate{*task.AssigneeID, startDate}
	for day := bestDay; !day.Date.After(latestDate); day.Date = d.Calendar.AddWorkingDays(day.Date, 1) {
		if workload.GetFreeCapacity(day) > 0 {
			return day.Date
		}
		if workload.GetFreeCapacity(day) > workload.GetFreeCapacity(bestDay) {
			bestDay = day
		}
	}
	return bestDay.Date
}
