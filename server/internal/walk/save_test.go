package walk_test

import (
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

// createTurn schedules a turn that moves out today.
func createTurn(t *testing.T) (*apitest.Organization, apitest.Turn) {
	t.Helper()
	org := apitest.NewServer(t).CreateOrganization()
	return org, org.CreateTurn("2027-01-11")
}

// buildWalk returns a walk of one item. itemFields replace fields of that item.
func buildWalk(turn apitest.Turn, itemFields apitest.Body) apitest.Body {
	item := apitest.Body{"room": "living", "item": "carpet", "condition": "replace", "note": "Pet stain", "photo_ids": []uuid.UUID{}}
	maps.Copy(item, itemFields)
	return apitest.Body{"id": uuid.New(), "turn_id": turn.ID, "items": []apitest.Body{item}}
}

func buildPunchItem() apitest.Body {
	return apitest.Body{"description": "Replace carpet", "trade": "carpet"}
}

func listWalks(client *apitest.Client, turn apitest.Turn) api.WalkList {
	return apitest.Get[api.WalkList](client, turn.Path+"/walks")
}

// saveWalkWithPhoto saves a walk whose item has one photo and becomes a carpet punch item, and uploads the photo.
func saveWalkWithPhoto(t *testing.T, client *apitest.Client, turn apitest.Turn) (photoID uuid.UUID) {
	t.Helper()
	photoID = uuid.New()
	itemFields := apitest.Body{"photo_ids": []uuid.UUID{photoID}, "resident_damage": true, "punch_item": buildPunchItem()}
	form := apitest.BuildPhotoForm(t, "walk", apitest.Post[api.Walk](client, "/walks", buildWalk(turn, itemFields)).ID)
	form["id"] = photoID.String()
	client.UploadPhoto(form).RequireSuccess()
	return photoID
}

func TestWalkIsSavedAtOccurredAt(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	org.AdvanceTime(3 * apitest.Day)
	request := buildWalk(turn, nil)
	request["occurred_at"] = "2027-01-12T20:00:00Z"

	walk := apitest.Post[api.Walk](org.Tech, "/walks", request)

	assert.Equal(t, apitest.ParseTime("2027-01-12T20:00:00Z"), walk.WalkedAt.UTC())
	assert.Equal(t, "Luis Vega", walk.WalkedByName)
	assert.Equal(t, []api.WalkItem{
		{Room: "living", Item: "carpet", Condition: "replace", Note: "Pet stain", PhotoIDs: []uuid.UUID{}, Photos: []api.Photo{}},
	}, walk.Items)
}

func TestWalkItemBecomesPunchItemWithItsPhoto(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	photoID := saveWalkWithPhoto(t, org.Tech, turn)

	items := apitest.Get[api.Task](org.Vendor, turn.GetTaskPath(domain.TradeCarpet)).PunchItems
	require.Len(t, items, 1)
	assert.True(t, items[0].ResidentDamage)
	require.Len(t, items[0].Photos, 1)
	assert.Equal(t, photoID, items[0].Photos[0].ID)
}

func TestFormerAssigneeSavesWalkAndPhoto(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	org.SM.Send(http.MethodPatch, turn.GetTaskPath(domain.TradeMaintenance), apitest.Body{"assignee_id": org.SM.UserID}).RequireSuccess()

	saveWalkWithPhoto(t, org.Tech, turn)

	assert.Len(t, listWalks(org.SM, turn).Items[0].Items[0].Photos, 1)
}

func TestClosedTurnKeepsWalkWithoutPunchItems(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	org.SM.Send(http.MethodPost, turn.Path+"/cancel", apitest.Body{"reason": "Renewed"}).RequireSuccess()

	saveWalkWithPhoto(t, org.Tech, turn)

	assert.Len(t, listWalks(org.SM, turn).Items, 1)
	assert.Empty(t, turn.Reload().PunchItems)
}

func TestVendorCannotWalk(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	org.Vendor.Send(http.MethodPost, "/walks", buildWalk(turn, nil)).RequireError(http.StatusForbidden, "forbidden")
}

func TestInspectionVendorCanWalk(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	inspector := org.AddMember("Clear Inspections", domain.RoleVendor, domain.TradeInspection)
	org.SM.Send(http.MethodPatch, turn.GetTaskPath(domain.TradeInspection), apitest.Body{"assignee_id": inspector.UserID}).RequireSuccess()

	assert.Equal(t, http.StatusCreated, inspector.Send(http.MethodPost, "/walks", buildWalk(turn, nil)).Status)
}

func TestTurnIsHiddenFromPeopleWhoAreNotOnIt(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	for _, client := range []*apitest.Client{org.AddMember("Sam Reed", domain.RoleTech), org.CreateOrganization().PM} {
		client.Send(http.MethodPost, "/walks", buildWalk(turn, nil)).RequireError(http.StatusNotFound, "not_found")
		client.Send(http.MethodGet, turn.Path+"/walks", nil).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestReplayedWalkSucceedsAndSavesOnce(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	client, request := org.Tech.WithHeader("Idempotency-Key", "mutation-1"), buildWalk(turn, apitest.Body{"punch_item": buildPunchItem()})
	client.Send(http.MethodPost, "/walks", request).RequireSuccess()

	replayed := apitest.Post[api.Walk](client, "/walks", request)

	assert.Equal(t, request["id"], replayed.ID)
	assert.Len(t, turn.Reload().PunchItems, 1)
	assert.Len(t, turn.ListAuditEntries(), 2)
}

func TestSimultaneousSavesMakeOneWalk(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	client, request := org.Tech.WithHeader("Idempotency-Key", "mutation-1"), buildWalk(turn, nil)

	var group sync.WaitGroup
	statuses := make([]int, 2)
	for index := range statuses {
		group.Go(func() { statuses[index] = client.Send(http.MethodPost, "/walks", request).Status })
	}
	group.Wait()

	assert.Equal(t, []int{http.StatusCreated, http.StatusCreated}, statuses)
	assert.Len(t, listWalks(org.SM, turn).Items, 1)
}

func TestInvalidItemIsRefused(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	photoIDs := make([]uuid.UUID, 21)
	for index := range photoIDs {
		photoIDs[index] = uuid.New()
	}

	for name, itemFields := range map[string]apitest.Body{
		"21 photos":                 {"photo_ids": photoIDs},
		"another walk's photo":      {"photo_ids": []uuid.UUID{saveWalkWithPhoto(t, org.SM, turn)}},
		"unknown condition":         {"condition": "broken"},
		"punch item of a good item": {"condition": "good", "punch_item": buildPunchItem()},
		"note of 801 characters":    {"note": strings.Repeat("a", 801)},
		"NUL byte":                  {"note": "a\x00b"},
	} {
		assert.Equal(t, http.StatusBadRequest, org.Tech.Send(http.MethodPost, "/walks", buildWalk(turn, itemFields)).Status, name)
	}
}

func TestWalkPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	org.ExecuteSQL(`
		INSERT INTO walks (id, org_id, property_id, turn_id, kind, walked_by, walked_at)
		SELECT gen_random_uuid(), $1, $2, $3, 'final', $4, now() FROM generate_series(1, 100)`,
		org.ID, turn.PropertyID, turn.ID, org.SM.UserID)

	org.Tech.Send(http.MethodPost, "/walks", buildWalk(turn, nil)).RequireError(http.StatusBadRequest, "too_many_walks")
}
