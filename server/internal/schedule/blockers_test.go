package schedule_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// today is the property's date at apitest.StartTime, a Monday.
const today = "2027-01-11"

func listBlockers(org *apitest.Organization) api.BlockerList {
	return apitest.Get[api.BlockerList](org.SM, "/blockers")
}

func listCauseKinds(blockers []api.Blocker) []api.BlockerCauseKind {
	var kinds []api.BlockerCauseKind
	for _, blocker := range blockers {
		for _, cause := range blocker.Causes {
			kinds = append(kinds, cause.Kind)
		}
	}
	return kinds
}

func createBlockedTurn(org *apitest.Organization, update apitest.Body) apitest.Turn {
	turn := org.CreateTurn(today)
	apitest.Patch[api.Turn](org.SM, turn.Path, update)
	org.SM.Send(http.MethodPut, turn.Path+"/blocker", apitest.Body{"reason": "Waiting on a range"}).RequireSuccess()
	return turn
}

func TestNewTurnIsNeitherBlockedNorAtRisk(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn(today)

	assert.Equal(t, api.BlockerList{Items: []api.Blocker{}, AtRiskItems: []api.Blocker{}}, listBlockers(org))
}

func TestDeclinedTaskBlocksTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn(today).SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusDeclined)

	assert.Equal(t, []api.BlockerCauseKind{"task_declined"}, listCauseKinds(listBlockers(org).Items))
}

func TestTaskDueYesterdayWithoutStartBlocksTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-09")

	assert.Equal(t, []api.BlockerCauseKind{"task_not_started"}, listCauseKinds(listBlockers(org).Items))
}

func TestLateStartedTaskIsOnlyAForecastRisk(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-09").SetTaskStatus(org.SM, domain.TradeMaintenance, domain.StatusStarted)

	assert.Equal(t, []api.BlockerCauseKind{"forecast"}, listCauseKinds(listBlockers(org).AtRiskItems))
}

func TestBlockersSortPreLeasedFirstThenByDailyLoss(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	lowRent := createBlockedTurn(org, apitest.Body{"market_rent_cents": 120000})
	highRent := createBlockedTurn(org, apitest.Body{"market_rent_cents": 200000})
	preLeased := createBlockedTurn(org, apitest.Body{"market_rent_cents": 100000, "lease_date": "2027-02-01"})

	actual := db.ConvertRows(listBlockers(org).Items, func(item api.Blocker) uuid.UUID { return item.TurnID })

	assert.Equal(t, []uuid.UUID{preLeased.ID, highRent.ID, lowRent.ID}, actual)
}

func TestBlockersSumDailyLoss(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	createBlockedTurn(org, apitest.Body{})
	createBlockedTurn(org, apitest.Body{})

	assert.EqualValues(t, 9600, listBlockers(org).DailyLossCents)
}

func TestBlockersFilterByProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	createBlockedTurn(org, apitest.Body{})
	otherProperty := org.CreateProperty("Cedar Ridge", "America/Chicago")

	assert.Empty(t, apitest.Get[api.BlockerList](org.PM, "/blockers?property_id="+otherProperty.ID.String()).Items)
}

func TestUnassignedTaskPutsTurnAtRisk(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn(today, apitest.Body{"tasks": []apitest.Body{{"trade": "paint", "due_date": today}}})

	assert.Equal(t, []api.BlockerCauseKind{"task_unassigned"}, listCauseKinds(listBlockers(org).AtRiskItems))
}

func TestTaskNotAcceptedAfterOneDayPutsTurnAtRisk(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn(today).SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted)

	org.AdvanceTime(apitest.Day)

	assert.Equal(t, []api.BlockerCauseKind{"task_not_accepted"}, listCauseKinds(listBlockers(org).AtRiskItems))
}

func TestReminderNotifiesAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPost, org.CreateTurn(today).GetTaskPath(domain.TradeCarpet)+"/reminder", nil).RequireSuccess()

	assert.Equal(t, []string{"task_assigned", "task_reminder"}, org.ListNotificationEvents(org.Vendor))
}
