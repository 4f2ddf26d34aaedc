package domain_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/domain"
)

// createAssignedDraft returns a draft with tasks on January 11 and 12. The first one's assignee does one task a day.
func createAssignedDraft() (domain.Draft, domain.Workload) {
	assigneeID := uuid.New()
	draft := createDraft(8, 1, 2)
	draft.Tasks[0].AssigneeID = &assigneeID
	return draft, domain.Workload{TaskCounts: map[domain.AssigneeDate]int{}, DailyCapacities: map[uuid.UUID]int{assigneeID: 1}}
}

func listDueDaysByUnit(schedules []domain.Schedule) [][]int {
	var days [][]int
	for _, schedule := range schedules {
		days = append(days, listDueDays(schedule))
	}
	return days
}

func TestSpreadMovesEachUnitToNextFreeDay(t *testing.T) {
	t.Parallel()
	draft, workload := createAssignedDraft()

	assert.Equal(t, [][]int{{11, 12}, {12, 13}, {13, 14}}, listDueDaysByUnit(draft.SpreadSchedules(3, workload)))
}

func TestSpreadSkipsDayThatIsAlreadyFull(t *testing.T) {
	t.Parallel()
	draft, workload := createAssignedDraft()
	workload.TaskCounts[domain.AssigneeDate{AssigneeID: *draft.Tasks[0].AssigneeID, Date: createJanuaryDate(12)}] = 1

	assert.Equal(t, [][]int{{11, 12}, {13, 14}}, listDueDaysByUnit(draft.SpreadSchedules(2, workload)))
}

func TestSpreadExtendsOnlyDeadlinesThatWorkPasses(t *testing.T) {
	t.Parallel()
	draft, workload := createAssignedDraft()

	schedules := draft.SpreadSchedules(5, workload)

	assert.Equal(t, createJanuaryDate(15), schedules[3].Deadline)
	assert.Equal(t, createJanuaryDate(19), schedules[4].Deadline)
}

func TestSpreadOverbooksEvenlyBeforeChosenDeadline(t *testing.T) {
	t.Parallel()
	draft, workload := createAssignedDraft()
	draft.Deadline = new(createJanuaryDate(12))

	assert.Equal(t, [][]int{{11, 12}, {12, 12}, {11, 12}, {12, 12}}, listDueDaysByUnit(draft.SpreadSchedules(4, workload)))
}
