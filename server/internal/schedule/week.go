package schedule

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"cloud.google.com/go/civil"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

const daysPerWeek = 7

// GetScheduleWeek implements GET /schedule.
func (h Handler) GetScheduleWeek(ctx context.Context, request api.GetScheduleWeekRequestObject) (api.GetScheduleWeekResponseObject, error) {
	week, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.ScheduleWeek, error) {
		return loadWeek(ctx, tx, request.Params)
	})
	return api.GetScheduleWeek200JSONResponse(week), err
}

func loadWeek(ctx context.Context, tx *db.Tx, params api.GetScheduleWeekParams) (api.ScheduleWeek, error) {
	calendars, err := loadCalendars(ctx, tx, params.PropertyID)
	if err != nil {
		return api.ScheduleWeek{}, err
	}
	week := createWeek(slices.Collect(maps.Values(calendars)), params.Date, tx.Now)
	propertyIDs, endDate := slices.Collect(maps.Keys(calendars)), week.StartDate.AddDays(daysPerWeek-1)

	tasks, err := tx.ListWeekTasks(ctx, db.ListWeekTasksParams{
		PropertyIDs: propertyIDs, StartDate: week.StartDate, EndDate: endDate, IncludesLateTasks: findMonday(week.Today) == week.StartDate,
	})
	if err != nil {
		return api.ScheduleWeek{}, fmt.Errorf("list tasks of week %s: %w", week.StartDate, err)
	}
	tasksByTurn := db.GroupRows(tasks, getTurnID)
	turns, err := tx.ListWeekTurns(ctx, db.ListWeekTurnsParams{
		PropertyIDs: propertyIDs, TurnIDs: slices.Collect(maps.Keys(tasksByTurn)), StartDate: week.StartDate, EndDate: endDate,
	})
	if err != nil {
		return api.ScheduleWeek{}, fmt.Errorf("list turns of week %s: %w", week.StartDate, err)
	}

	week.Items = db.ConvertRows(turns, func(turn db.ListWeekTurnsRow) api.WeekTurn {
		return api.WeekTurn{
			TurnID:           turn.ID,
			UnitNumber:       turn.UnitNumber,
			PropertyName:     turn.PropertyName,
			Stage:            turn.Stage,
			MoveOutDate:      turn.MoveOutDate,
			LeaseDate:        turn.LeaseDate,
			DaysSinceMoveOut: turn.DaysSinceMoveOut,
			DaysOverdue:      turn.DaysOverdue,
			Tasks: db.ConvertRows(tasksByTurn[turn.ID], func(task db.Task) api.ScheduledTask {
				return convertTask(task, calendars[task.PropertyID].today)
			}),
		}
	})
	return week, nil
}

// createWeek returns the week of date, or the current one, without items. When the properties'
// dates differ, today is the earliest.
func createWeek(calendars []propertyCalendar, date *api.QueryDate, now time.Time) api.ScheduleWeek {
	today := civil.DateOf(now.UTC())
	if len(calendars) > 0 {
		today = slices.MinFunc(calendars, func(a, b propertyCalendar) int { return a.today.Compare(b.today) }).today
	}
	week := api.ScheduleWeek{Today: today, StartDate: findMonday(today), WorkingDates: []civil.Date{}}
	if date != nil {
		week.StartDate = findMonday(civil.DateOf(date.Time))
	}
	for dayOffset := range daysPerWeek {
		weekDate := week.StartDate.AddDays(dayOffset)
		if slices.ContainsFunc(calendars, func(calendar propertyCalendar) bool { return calendar.IsWorkingDay(weekDate) }) {
			week.WorkingDates = append(week.WorkingDates, weekDate)
		}
	}
	return week
}

// findMonday returns the Monday on or before date.
func findMonday(date civil.Date) civil.Date {
	for date.Weekday() != time.Monday {
		date = date.AddDays(-1)
	}
	return date
}
