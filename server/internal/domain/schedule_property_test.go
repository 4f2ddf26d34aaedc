package domain_test

import (
	"errors"
	"flag"
	"log"
	"slices"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"turnstead/internal/domain"
)

// TestMain makes the property tests repeatable. Pass -rapid.seed=0 to run them with a random seed.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "20270111"), flag.Set("rapid.checks", "2000")); err != nil {
		log.Fatalf("set rapid flags: %v", err)
	}
	m.Run()
}

func createDateGenerator(baseDate civil.Date, minDayCount, maxDayCount int) *rapid.Generator[civil.Date] {
	return rapid.Map(rapid.IntRange(minDayCount, maxDayCount), baseDate.AddDays)
}

func drawCalendar(t *rapid.T) domain.Calendar {
	return domain.Calendar{
		WorkingDays:     rapid.SliceOfNDistinct(rapid.IntRange(0, 6), 1, 7, rapid.ID).Draw(t, "workingDays"),
		NonWorkingDates: rapid.SliceOfN(createDateGenerator(createJanuaryDate(1), 0, 90), 0, 20).Draw(t, "nonWorkingDates"),
	}
}

// drawSchedule returns a valid schedule whose due dates are sorted and may be non-working days.
func drawSchedule(t *rapid.T) domain.Schedule {
	moveOutDate := createDateGenerator(createJanuaryDate(1), 0, 60).Draw(t, "moveOutDate")
	dayCount := rapid.IntRange(0, 30).Draw(t, "deadlineDayCount")
	dueDates := rapid.SliceOfN(createDateGenerator(moveOutDate, 0, dayCount), 1, 8).Draw(t, "dueDates")
	slices.SortFunc(dueDates, civil.Date.Compare)
	return domain.Schedule{MoveOutDate: moveOutDate, Deadline: moveOutDate.AddDays(dayCount), DueDates: dueDates}
}

// drawDraft returns a draft whose chosen dates, if it has any, are valid and in order.
func drawDraft(t *rapid.T) domain.Draft {
	chosen := drawSchedule(t)
	draft := domain.Draft{
		Calendar:    drawCalendar(t),
		Today:       createDateGenerator(chosen.MoveOutDate, -30, 30).Draw(t, "today"),
		TargetDays:  rapid.IntRange(1, 120).Draw(t, "targetDays"),
		MoveOutDate: chosen.MoveOutDate,
		Deadline:    rapid.Ptr(rapid.Just(chosen.Deadline), true).Draw(t, "deadline"),
		LeaseDate:   rapid.Ptr(createDateGenerator(chosen.MoveOutDate, 0, 40), true).Draw(t, "leaseDate"),
	}
	offset := 0
	for _, dueDate := range chosen.DueDates {
		offset += rapid.IntRange(0, 7).Draw(t, "offsetIncrement")
		task := domain.DraftTask{WorkingDayOffset: offset, AssigneeID: &uuid.UUID{rapid.ByteMax(2).Draw(t, "assigneeIndex")}}
		if draft.Deadline != nil {
			task.DueDate = rapid.Ptr(rapid.Just(dueDate), true).Draw(t, "dueDate")
		}
		draft.Tasks = append(draft.Tasks, task)
	}
	return draft
}

func drawSpreadSchedules(t *rapid.T, draft domain.Draft) []domain.Schedule {
	workload := domain.Workload{TaskCounts: map[domain.AssigneeDate]int{}, DailyCapacities: map[uuid.UUID]int{}}
	for _, task := range draft.Tasks {
		date := createDateGenerator(draft.MoveOutDate, 0, 14).Draw(t, "busyDate")
		workload.TaskCounts[domain.AssigneeDate{AssigneeID: *task.AssigneeID, Date: date}] = rapid.IntRange(0, 5).Draw(t, "taskCount")
		workload.DailyCapacities[*task.AssigneeID] = rapid.IntRange(1, 4).Draw(t, "dailyCapacity")
	}
	return draft.SpreadSchedules(rapid.IntRange(1, 14).Draw(t, "unitCount"), workload)
}

func requireValidAndOrdered(t *rapid.T, schedule domain.Schedule) {
	require.NoError(t, schedule.Validate())
	require.True(t, slices.IsSortedFunc(schedule.DueDates, civil.Date.Compare), "due dates %v are out of order", schedule.DueDates)
}

func TestSuggestedDatesAreValidAndOrdered(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		requireValidAndOrdered(t, drawDraft(t).SuggestSchedule())
	})
}

func TestSpreadDatesAreValidAndOrdered(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		for _, schedule := range drawSpreadSchedules(t, drawDraft(t)) {
			requireValidAndOrdered(t, schedule)
		}
	})
}

func TestChosenDatesAreNeverChanged(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		draft := drawDraft(t)
		for _, schedule := range append(drawSpreadSchedules(t, draft), draft.SuggestSchedule()) {
			if draft.Deadline != nil {
				require.Equal(t, *draft.Deadline, schedule.Deadline)
			}
			for index, task := range draft.Tasks {
				if task.DueDate != nil {
					require.Equal(t, *task.DueDate, schedule.DueDates[index])
				}
			}
		}
	})
}

func TestShiftTasksKeepsDatesValidAndOrdered(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		requireValidAndOrdered(t, drawSchedule(t).ShiftTasks(drawCalendar(t), rapid.IntRange(-20, 20).Draw(t, "dayCount")))
	})
}

func TestShiftFirstTaskKeepsDatesValidAndOrdered(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		schedule := drawSchedule(t)
		firstDueDate := createDateGenerator(schedule.MoveOutDate, 0, 45).Draw(t, "firstDueDate")
		requireValidAndOrdered(t, schedule.ShiftFirstTask(drawCalendar(t), firstDueDate))
	})
}

func TestShiftMoveOutKeepsDatesValidAndOrdered(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		schedule := drawSchedule(t)
		moveOutDate := createDateGenerator(schedule.MoveOutDate, -45, 45).Draw(t, "newMoveOutDate")
		requireValidAndOrdered(t, schedule.ShiftMoveOut(drawCalendar(t), moveOutDate))
	})
}
