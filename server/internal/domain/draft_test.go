package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/domain"
)

// createDraft returns a draft with a target of 7 days, on Friday, January 1, 2027.
func createDraft(moveOutDay int, offsets ...int) domain.Draft {
	draft := domain.Draft{
		Calendar: weekdayCalendar, Today: createJanuaryDate(1), TargetDays: 7, MoveOutDate: createJanuaryDate(moveOutDay),
	}
	for _, offset := range offsets {
		draft.Tasks = append(draft.Tasks, domain.DraftTask{WorkingDayOffset: offset})
	}
	return draft
}

func listDueDays(schedule domain.Schedule) []int {
	var days []int
	for _, dueDate := range schedule.DueDates {
		days = append(days, dueDate.Day)
	}
	return days
}

func TestSuggestedDeadlineFollowsTarget(t *testing.T) {
	t.Parallel()
	assert.Equal(t, createJanuaryDate(15), createDraft(8, 1).SuggestSchedule().Deadline)
}

func TestSuggestedDueDates(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		moveOutDay            int
		offsets, expectedDays []int
	}{
		"skip a weekend":                       {8, []int{1, 2, 5}, []int{11, 12, 15}},
		"skip a holiday":                       {15, []int{1, 2}, []int{19, 20}},
		"start on move-out day":                {11, []int{0, 1}, []int{11, 12}},
		"start after a weekend move-out":       {9, []int{0, 2}, []int{11, 12}},
		"are scaled down to meet the deadline": {8, []int{2, 4, 10}, []int{11, 12, 15}},
	} {
		schedule := createDraft(testCase.moveOutDay, testCase.offsets...).SuggestSchedule()
		assert.Equal(t, testCase.expectedDays, listDueDays(schedule), name)
	}
}

func TestWorkStartsTodayAfterPastMoveOut(t *testing.T) {
	t.Parallel()
	draft := createDraft(8, 1, 2)
	draft.Today = createJanuaryDate(13)

	assert.Equal(t, []int{13, 14}, listDueDays(draft.SuggestSchedule()))
}

func TestSuggestedScheduleEndsBeforeLeaseDate(t *testing.T) {
	t.Parallel()
	draft := createDraft(11, 1, 5)
	draft.LeaseDate = new(createJanuaryDate(15))

	schedule := draft.SuggestSchedule()

	assert.Equal(t, createJanuaryDate(14), schedule.Deadline)
	assert.Equal(t, []int{12, 14}, listDueDays(schedule))
}

func TestLaterChosenDateMovesFollowingTasks(t *testing.T) {
	t.Parallel()
	draft := createDraft(8, 1, 2, 3)
	draft.Tasks[1].DueDate = new(createJanuaryDate(14))

	assert.Equal(t, []int{11, 14, 15}, listDueDays(draft.SuggestSchedule()))
}

func TestDeadlineBeforeMoveOutIsKept(t *testing.T) {
	t.Parallel()
	draft := createDraft(8, 1)
	draft.Deadline = new(createJanuaryDate(7))

	assert.ErrorIs(t, draft.SuggestSchedule().Validate(), domain.ErrDeadlineBeforeMoveOut)
}
