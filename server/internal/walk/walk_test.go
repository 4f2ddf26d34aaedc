package walk_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func saveRooms(client *apitest.Client, turn apitest.Turn, occurredAt string, rooms ...string) {
	request := buildWalk(turn, nil)
	request["rooms"], request["occurred_at"] = rooms, occurredAt
	client.Send(http.MethodPost, "/walks", request).RequireSuccess()
}

func TestWorkerListsOnlyOwnWalks(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	for _, client := range []*apitest.Client{org.SM, org.Tech} {
		client.Send(http.MethodPost, "/walks", buildWalk(turn, nil)).RequireSuccess()
	}

	walks := listWalks(org.Tech, turn).Items

	require.Len(t, walks, 1)
	assert.Equal(t, "Luis Vega", walks[0].WalkedByName)
}

func TestNextWalkOfFloorPlanGetsItsRooms(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	saveRooms(org.SM, turn, apitest.StartTime, "kitchen", "laundry")

	assert.Equal(t, []string{"kitchen", "laundry"}, listWalks(org.Tech, org.CreateTurn("2027-01-11")).Rooms)
}

func TestOtherFloorPlanDoesNotGetTheRooms(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	otherTurn := org.CreateTurn("2027-01-11")
	org.PM.Send(http.MethodPatch, "/units/"+otherTurn.UnitID.String(), apitest.Body{"floor_plan": "Studio"}).RequireSuccess()

	saveRooms(org.SM, turn, apitest.StartTime, "kitchen", "laundry")

	assert.Equal(t, []string{}, listWalks(org.SM, otherTurn).Rooms)
}

func TestOlderWalkDoesNotReplaceRooms(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	org.AdvanceTime(3 * apitest.Day)
	saveRooms(org.SM, turn, "2027-01-13T20:00:00Z", "kitchen", "laundry")

	saveRooms(org.Tech, turn, "2027-01-12T20:00:00Z", "kitchen")

	assert.Equal(t, []string{"kitchen", "laundry"}, listWalks(org.SM, turn).Rooms)
}

func TestSuggestedKindFollowsTheTurn(t *testing.T) {
	t.Parallel()
	org, vacantTurn := createTurn(t)
	noticeTurn, inspectionTurn := org.CreateTurn("2027-01-25"), org.CreateTurn("2027-01-11")
	inspectionTurn.FinishTasks(domain.TradeMaintenance, domain.TradeCarpet)

	assert.Equal(t, "pre_move_out", listWalks(org.SM, noticeTurn).SuggestedKind)
	assert.Equal(t, "move_out", listWalks(org.SM, vacantTurn).SuggestedKind)
	assert.Equal(t, "final", listWalks(org.SM, inspectionTurn).SuggestedKind)
}
