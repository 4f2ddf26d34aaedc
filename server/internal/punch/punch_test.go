package punch_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// createTurn schedules a turn that moves out today, a Monday.
func createTurn(t *testing.T) (*apitest.Organization, apitest.Turn) {
	t.Helper()
	org := apitest.NewServer(t).CreateOrganization()
	return org, org.CreateTurn("2027-01-11")
}

func buildItem(turn apitest.Turn, trade domain.Trade) apitest.Body {
	return apitest.Body{"id": uuid.New(), "turn_id": turn.ID, "description": "Re-caulk tub", "trade": trade}
}

// addItem returns the new item's URL path.
func addItem(client *apitest.Client, turn apitest.Turn, trade domain.Trade) string {
	return "/punch-items/" + apitest.Post[api.PunchItemReference](client, "/punch-items", buildItem(turn, trade)).ID.String()
}

func updateItem(client *apitest.Client, itemPath string, update apitest.Body) {
	client.Send(http.MethodPatch, itemPath, update).RequireSuccess()
}

func listAuditCodes(turn apitest.Turn) []string {
	return db.ConvertRows(turn.ListAuditEntries(), func(entry api.AuditEntry) string { return entry.Code })
}

func TestItemAttachesToUnfinishedTaskOfItsTrade(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	addItem(org.SM, turn, domain.TradeCarpet)

	assert.Equal(t, new(turn.GetTask(domain.TradeCarpet).ID), turn.Reload().PunchItems[0].TaskID)
	assert.Equal(t, []string{"task_assigned", "punch_items_added"}, org.ListNotificationEvents(org.Vendor))
}

func TestItemPrefersTheNamedTaskOfItsTrade(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	secondTask := apitest.Post[api.Task](org.SM, turn.Path+"/tasks", apitest.Body{"trade": "carpet", "due_date": "2027-01-15"})
	item := buildItem(turn, domain.TradeCarpet)
	item["task_id"] = secondTask.ID

	org.SM.Send(http.MethodPost, "/punch-items", item).RequireSuccess()

	assert.Equal(t, &secondTask.ID, turn.Reload().PunchItems[0].TaskID)
}

func TestItemWithoutTaskNeedsAssigneeAndNotifiesServiceManager(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	addItem(org.Tech, turn, domain.TradePaint)

	assert.True(t, turn.Reload().PunchItems[0].NeedsAssignee)
	assert.Equal(t, []string{"punch_items_added"}, org.ListNotificationEvents(org.SM))
}

func TestOpenItemOfFinishedTaskNeedsAssignee(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	addItem(org.SM, turn, domain.TradeCarpet)
	require.False(t, turn.Reload().PunchItems[0].NeedsAssignee)

	turn.FinishTasks(domain.TradeCarpet)

	assert.True(t, turn.Reload().PunchItems[0].NeedsAssignee)
}

func TestNewItemReturnsReadyTurnToInspection(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	turn.FinishAllTasks()

	addItem(org.SM, turn, domain.TradeCarpet)

	assert.Equal(t, domain.StageInspection, turn.Reload().Stage)
	assert.Nil(t, turn.Reload().ReadyAt)
}

func TestTickingLastItemMakesTurnReadyAtOccurredAt(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradeMaintenance)
	turn.FinishAllTasks()
	org.AdvanceTime(3 * apitest.Day)

	updateItem(org.Tech, itemPath, apitest.Body{"done": true, "occurred_at": "2027-01-12T20:00:00Z"})

	require.Equal(t, domain.StageReady, turn.Reload().Stage)
	assert.Equal(t, "2027-01-12T20:00:00Z", turn.Reload().ReadyAt.UTC().Format(time.RFC3339))
}

func TestReopeningItemReturnsReadyTurnToInspection(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradeMaintenance)
	updateItem(org.Tech, itemPath, apitest.Body{"done": true})
	turn.FinishAllTasks()

	updateItem(org.SM, itemPath, apitest.Body{"done": false})

	assert.Equal(t, domain.StageInspection, turn.Reload().Stage)
}

func TestSecondTickWritesNoEntry(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradeMaintenance)
	updateItem(org.Tech, itemPath, apitest.Body{"done": true})

	updateItem(org.SM, itemPath, apitest.Body{"done": true})

	assert.Equal(t, []string{"punch_item_completed", "punch_item_added", "turn_scheduled"}, listAuditCodes(turn))
}

func TestWorkerEditsDescriptionAndResidentDamage(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradeCarpet)

	updateItem(org.Vendor, itemPath, apitest.Body{"description": " Pet stain ", "resident_damage": true})

	item := turn.Reload().PunchItems[0]
	assert.Equal(t, "Pet stain", item.Description)
	assert.True(t, item.ResidentDamage)
}

func TestChangingTradeMovesItemToThatTask(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradeCarpet)

	updateItem(org.SM, itemPath, apitest.Body{"trade": "maintenance"})

	assert.Equal(t, new(turn.GetTask(domain.TradeMaintenance).ID), turn.Reload().PunchItems[0].TaskID)
}

func TestWorkerCannotChangeTrade(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	org.Vendor.Send(http.MethodPatch, addItem(org.SM, turn, domain.TradeCarpet), apitest.Body{"trade": "maintenance"}).
		RequireError(http.StatusForbidden, "forbidden")
}

func TestItemIsHiddenFromOtherWorkersAndOrganizations(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradeMaintenance)

	for _, client := range []*apitest.Client{org.Vendor, org.CreateOrganization().PM} {
		client.Send(http.MethodPatch, itemPath, apitest.Body{"done": true}).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestOnlyPeopleOnTheTurnAddItems(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	otherOrg := org.CreateOrganization()

	for _, client := range []*apitest.Client{org.AddMember("Sam Reed", domain.RoleTech), otherOrg.PM, otherOrg.Tech} {
		client.Send(http.MethodPost, "/punch-items", buildItem(turn, domain.TradeCarpet)).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestClosedTurnRefusesItems(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	turn.FinishAllTasks()
	org.SM.Send(http.MethodPatch, turn.Path, apitest.Body{"lease_date": "2027-01-20"}).RequireSuccess()

	org.SM.Send(http.MethodPost, "/punch-items", buildItem(turn, domain.TradeCarpet)).RequireError(http.StatusConflict, "turn_closed")
}

func TestInvalidDescriptionIsRefused(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	for _, description := range []string{"  ", strings.Repeat("a", 1001), "a\x00b"} {
		item := buildItem(turn, domain.TradeCarpet)
		item["description"] = description
		assert.Equal(t, http.StatusBadRequest, org.SM.Send(http.MethodPost, "/punch-items", item).Status)
	}
}

func TestItemPastTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	org.ExecuteSQL(`
		INSERT INTO punch_items (id, org_id, property_id, turn_id, description, trade, created_by, created_at)
		SELECT gen_random_uuid(), $1, $2, $3, 'Item', 'other', $4, now() FROM generate_series(1, 999)`,
		org.ID, turn.PropertyID, turn.ID, org.SM.UserID)
	addItem(org.SM, turn, domain.TradeCarpet)

	org.SM.Send(http.MethodPost, "/punch-items", buildItem(turn, domain.TradeCarpet)).
		RequireError(http.StatusBadRequest, "too_many_punch_items")
}

func TestReplayedAdditionSavesOneItem(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	client, item := org.Tech.WithHeader("Idempotency-Key", "mutation-1"), buildItem(turn, domain.TradeCarpet)
	client.Send(http.MethodPost, "/punch-items", item).RequireSuccess()

	replayed := apitest.Post[api.PunchItemReference](client, "/punch-items", item)

	assert.Equal(t, item["id"], replayed.ID)
	assert.Equal(t, []string{"punch_item_added", "turn_scheduled"}, listAuditCodes(turn))
}

func TestReplayedTickDoesNotUndoLaterReopening(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	client, itemPath := org.Tech.WithHeader("Idempotency-Key", "mutation-1"), addItem(org.SM, turn, domain.TradeMaintenance)
	updateItem(client, itemPath, apitest.Body{"done": true})
	updateItem(org.SM, itemPath, apitest.Body{"done": false})

	updateItem(client, itemPath, apitest.Body{"done": true})

	assert.False(t, turn.Reload().PunchItems[0].Done)
}
