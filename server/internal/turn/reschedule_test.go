package turn_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

var holdover = apitest.Body{"move_out_date": "2027-01-14", "reason": "Resident is still here"}

func listDueDates(turn api.Turn) []string {
	return db.ConvertRows(turn.Tasks, func(task api.TurnTask) string { return task.DueDate.String() })
}

func TestHoldoverReturnsTurnToNotice(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	assert.Equal(t, domain.StageNotice, apitest.Post[api.Turn](org.SM, org.CreateTurn(today).Path+"/reschedule", holdover).Stage)
}

func TestHoldoverShiftsDeadlineAndUnfinishedTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishTasks(domain.TradeMaintenance)

	actual := apitest.Post[api.Turn](org.SM, turn.Path+"/reschedule", holdover)

	assert.Equal(t, "2027-01-21", actual.Deadline.String())
	assert.Equal(t, []string{"2027-01-12", "2027-01-18", "2027-01-21"}, listDueDates(actual))
}

func TestHoldoverNotifiesAssignees(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	apitest.Post[api.Turn](org.SM, org.CreateTurn(today).Path+"/reschedule", holdover)

	assert.Equal(t, []string{"task_assigned", "task_rescheduled"}, org.ListNotificationEvents(org.Vendor))
}

func TestHoldoverPastLeaseDateIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today, apitest.Body{"lease_date": "2027-01-13"})

	org.SM.Send(http.MethodPost, turn.Path+"/reschedule", holdover).RequireError(http.StatusBadRequest, "lease_before_move_out")
}

func TestHoldoverMayClearLeaseDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today, apitest.Body{"lease_date": "2027-01-13"})
	request := apitest.Body{"move_out_date": "2027-01-14", "lease_date": nil, "reason": "Resident is still here"}

	assert.Nil(t, apitest.Post[api.Turn](org.SM, turn.Path+"/reschedule", request).LeaseDate)
}

func TestEarlyMoveOutMakesTurnVacant(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	turn := apitest.Post[api.Turn](org.SM, org.CreateTurn("2027-01-18").Path+"/reschedule", apitest.Body{"move_out_date": today})

	assert.Equal(t, domain.StageVacant, turn.Stage)
}

func TestRescheduleWithoutDatesShiftsByTheDelay(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	org.AdvanceTime(2 * apitest.Day)

	actual := apitest.Post[api.Turn](org.SM, turn.Path+"/reschedule", apitest.Body{"reason": "Parts came late"})

	assert.Equal(t, []string{"2027-01-13", "2027-01-14", "2027-01-19"}, listDueDates(actual))
}

func TestReschedulePastDeadlineNeedsReason(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPost, org.CreateTurn(today).Path+"/reschedule", apitest.Body{"first_due_date": "2027-01-13"}).
		RequireError(http.StatusBadRequest, "reason_required")
}

func TestRescheduleWritesOneAuditEntry(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	apitest.Post[api.Turn](org.SM, turn.Path+"/reschedule", holdover)

	assert.Len(t, turn.ListAuditEntries(), 2)
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	apitest.Post[api.ReschedulePreview](org.SM, turn.Path+"/reschedule/preview", holdover)

	assert.Equal(t, turn.Turn, turn.Reload())
}

func TestLateWorkMovesToTheNextWorkingDayOnAWeekend(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	org.SetTime("2027-01-16T17:00:00Z")

	preview := apitest.Post[api.ReschedulePreview](org.SM, turn.Path+"/reschedule/preview", apitest.Body{})

	assert.Equal(t, "2027-01-18", preview.Tasks[0].DueDate.String())
}
