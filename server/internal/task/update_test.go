package task_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestReassignmentResetsStatus(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusAccepted, domain.StatusStarted)

	task := apitest.Patch[api.Task](org.SM, turn.GetTaskPath(domain.TradeCarpet), apitest.Body{"assignee_id": org.Tech.UserID})

	assert.Equal(t, domain.StatusAssigned, task.Status)
	assert.Nil(t, task.StartedAt)
}

func TestAssignmentHistoryKeepsEachAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusAccepted, domain.StatusDeclined)
	org.AdvanceTime(time.Hour)

	task := apitest.Patch[api.Task](org.SM, turn.GetTaskPath(domain.TradeCarpet), apitest.Body{"assignee_id": org.Tech.UserID})

	history := apitest.QueryColumn[string](org.Server, `
		SELECT format('%s accepted=%s declined=%s ended=%s',
			display_name, accepted_at IS NOT NULL, declined_at IS NOT NULL, ended_at IS NOT NULL)
		FROM task_assignments JOIN users ON users.id = assignee_id WHERE task_id = $1 ORDER BY assigned_at`, task.ID)
	assert.Equal(t, []string{"Metro Floors accepted=t declined=t ended=t", "Luis Vega accepted=f declined=f ended=f"}, history)
}

func TestDueDatePastDeadlineNeedsReason(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPatch, org.CreateTurn(today).GetTaskPath(domain.TradeCarpet), apitest.Body{"due_date": "2027-01-20"}).
		RequireError(http.StatusBadRequest, "reason_required")
}

func TestDueDatePastDeadlineExtendsItAndKeepsTheOriginal(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	apitest.Patch[api.Task](org.SM, turn.GetTaskPath(domain.TradeCarpet), apitest.Body{"due_date": "2027-01-20", "reason": "Back order"})

	assert.Equal(t, "2027-01-20", turn.Reload().Deadline.String())
	assert.Equal(t, "2027-01-18", turn.Reload().OriginalDeadline.String())
}

func TestWorkerCannotMoveOwnTask(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.Vendor.Send(http.MethodPatch, org.CreateTurn(today).GetTaskPath(domain.TradeCarpet), apitest.Body{"due_date": "2027-01-15"}).
		RequireError(http.StatusForbidden, "forbidden")
}

func TestReportedProblemBlocksTurnAndNotifiesServiceManager(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	org.Tech.Send(http.MethodPost, turn.GetTaskPath(domain.TradeMaintenance)+"/problem", apitest.Body{"category": "no_access"}).RequireSuccess()

	assert.True(t, turn.Reload().Blocked)
	assert.Equal(t, []string{"blocker_set"}, org.ListNotificationEvents(org.SM))
}
