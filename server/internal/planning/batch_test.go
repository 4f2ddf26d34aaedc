package planning_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func scheduleTurns(client *apitest.Client, turns ...api.NewTurn) apitest.Response {
	return client.Send(http.MethodPost, "/turn-batches", api.TurnBatch{Turns: turns})
}

func countTurns(org *apitest.Organization) int {
	return apitest.QueryColumn[int](org.Server, "SELECT count(*) FROM turns")[0]
}

func TestBatchSchedulesEveryPlannedTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	plan := planTurns(org, 14, apitest.Body{"spread": true})

	turns := apitest.Decode[api.ScheduledTurnList](scheduleTurns(org.SM, plan.Turns...)).Items

	assert.Len(t, turns, 14)
	assert.Equal(t, domain.StageNotice, turns[0].Stage)
	assert.Len(t, org.ListNotificationEvents(org.Vendor), 14)
}

func TestBatchWithConflictNamesUnitAndSavesNothing(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turns := planTurns(org, 5, nil).Turns
	existing := apitest.Post[api.Turn](org.PM, "/turns", turns[2])

	conflict := scheduleTurns(org.SM, turns...).RequireError(http.StatusConflict, "open_turn_exists")

	assert.Equal(t, "103", conflict.Details["unit_number"])
	assert.Equal(t, existing.ID.String(), conflict.Details["turn_id"])
	assert.Equal(t, 1, countTurns(org))
}

func TestBatchWithUnitOutsideAccessSavesNothing(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turns := planTurns(org, 3, nil).Turns
	turns[2].UnitID = org.CreateUnit(org.CreateProperty("Cedar Ridge", "America/Chicago")).ID

	scheduleTurns(org.SM, turns...).RequireError(http.StatusNotFound, "not_found")

	assert.Equal(t, 0, countTurns(org))
}

func TestBatchRefusesDuplicateUnit(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := planTurns(org, 1, nil).Turns[0]

	scheduleTurns(org.SM, turn, turn).RequireError(http.StatusBadRequest, "invalid_value")

	assert.Equal(t, 0, countTurns(org))
}

func TestRepeatedBatchReturnsFirstResponse(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turns, client := planTurns(org, 2, nil).Turns, org.SM.WithHeader("Idempotency-Key", "schedule-form")
	expected := apitest.Decode[api.ScheduledTurnList](scheduleTurns(client, turns...))

	actual := apitest.Decode[api.ScheduledTurnList](scheduleTurns(client, turns...))

	assert.Equal(t, expected, actual)
}

func TestConcurrentBatchesInOppositeOrderDoNotDeadlock(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turns := planTurns(org, 6, nil).Turns
	reversedTurns := slices.Clone(turns)
	slices.Reverse(reversedTurns)

	statuses := make([]int, 2)
	var group sync.WaitGroup
	group.Go(func() { statuses[0] = scheduleTurns(org.SM, turns...).Status })
	group.Go(func() { statuses[1] = scheduleTurns(org.PM, reversedTurns...).Status })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
}

func TestLapsedOrganizationCannotScheduleBatch(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turns := planTurns(org, 1, nil).Turns
	org.ExecuteSQL("UPDATE organizations SET plan_status = 'lapsed'")

	scheduleTurns(org.SM, turns...).RequireError(http.StatusPaymentRequired, "plan_lapsed")
}
