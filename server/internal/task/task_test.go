package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestVendorListsOnlyOwnTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	tasks := apitest.Get[api.TaskList](org.Vendor, "/tasks").Items

	require.Len(t, tasks, 1)
	assert.Equal(t, turn.GetTask(domain.TradeCarpet).ID, tasks[0].ID)
}

func TestAccessFollowsAssigneeNotTrade(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	otherVendor := org.AddMember("Valley Carpet", domain.RoleVendor, domain.TradeCarpet)

	otherVendor.Send(http.MethodGet, org.CreateTurn(today).GetTaskPath(domain.TradeCarpet), nil).
		RequireError(http.StatusNotFound, "not_found")
}

func TestTaskListHoldsNoMoney(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-01")

	response := org.Vendor.Send(http.MethodGet, "/tasks", nil)

	response.RequireSuccess()
	assert.NotContains(t, string(response.Body), "cents")
}

func TestPredecessorTasksFinishedFollowsEarlierWork(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	path := turn.GetTaskPath(domain.TradeCarpet)
	require.False(t, apitest.Get[api.Task](org.Vendor, path).PredecessorTasksFinished)

	turn.FinishTasks(domain.TradeMaintenance)

	assert.True(t, apitest.Get[api.Task](org.Vendor, path).PredecessorTasksFinished)
}

func TestFinishedTaskLeavesListAfterSevenDays(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn(today).FinishTasks(domain.TradeCarpet)

	org.AdvanceTime(7 * apitest.Day)

	assert.Empty(t, apitest.Get[api.TaskList](org.Vendor, "/tasks").Items)
}
