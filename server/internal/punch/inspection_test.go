package punch_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

// startInspection finishes the turn's other tasks and returns the vendor who has started its inspection.
func startInspection(org *apitest.Organization, turn apitest.Turn) *apitest.Client {
	inspector := org.AddMember("Clear Inspections", domain.RoleVendor, domain.TradeInspection)
	org.SM.Send(http.MethodPatch, turn.GetTaskPath(domain.TradeInspection), apitest.Body{"assignee_id": inspector.UserID}).RequireSuccess()
	turn.FinishTasks(domain.TradeMaintenance, domain.TradeCarpet)
	turn.SetTaskStatus(inspector, domain.TradeInspection, domain.StatusAccepted, domain.StatusStarted)
	return inspector
}

func failInspection(client *apitest.Client, turn apitest.Turn) apitest.Response {
	return client.Send(http.MethodPost, turn.GetTaskPath(domain.TradeInspection)+"/failure", apitest.Body{})
}

func TestFailNeedsOpenItem(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	failInspection(startInspection(org, turn), turn).RequireError(http.StatusBadRequest, "punch_item_required")
}

func TestFailReopensOnlyTheTradesConcernedOnce(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	inspector := startInspection(org, turn)
	addItem(inspector, turn, domain.TradeCarpet)
	addItem(inspector, turn, domain.TradeCarpet)

	failInspection(inspector, turn).RequireSuccess()

	carpetTask := apitest.Get[api.Task](org.Vendor, turn.GetTaskPath(domain.TradeCarpet))
	assert.Equal(t, domain.StatusAssigned, carpetTask.Status)
	assert.Equal(t, 1, carpetTask.ReworkCount)
	assert.Len(t, carpetTask.PunchItems, 2)
	assert.Equal(t, domain.StatusFinished, turn.GetTask(domain.TradeMaintenance).Status)
}

func TestFailLeavesInspectionUnfinished(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	inspector := startInspection(org, turn)
	addItem(inspector, turn, domain.TradeCarpet)

	failInspection(inspector, turn).RequireSuccess()

	inspection := turn.GetTask(domain.TradeInspection)
	assert.Equal(t, domain.StatusStarted, inspection.Status)
	assert.NotNil(t, inspection.InspectionFailedAt)
	assert.Equal(t, domain.StageInProgress, turn.Reload().Stage)
}

func TestFailNotifiesServiceManagerAndAssignee(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	inspector := startInspection(org, turn)
	addItem(inspector, turn, domain.TradeCarpet)

	failInspection(inspector, turn).RequireSuccess()

	assert.Contains(t, org.ListNotificationEvents(org.SM), "inspection_failed")
	assert.Contains(t, org.ListNotificationEvents(org.Vendor), "task_reopened")
}

func TestReplayedFailWritesOneEntry(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	inspector := startInspection(org, turn)
	addItem(inspector, turn, domain.TradeCarpet)

	for range 2 {
		failInspection(inspector.WithHeader("Idempotency-Key", "mutation-1"), turn).RequireSuccess()
	}

	assert.Equal(t, []string{"inspection_failed", "punch_item_added"}, listAuditCodes(turn)[:2])
}

func TestPassedInspectionCannotFail(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	addItem(org.SM, turn, domain.TradeCarpet)
	turn.FinishAllTasks()

	failInspection(org.SM, turn).RequireError(http.StatusConflict, "task_updated")
}

func TestOnlyInspectionCanFail(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	org.SM.Send(http.MethodPost, turn.GetTaskPath(domain.TradeCarpet)+"/failure", apitest.Body{}).
		RequireError(http.StatusBadRequest, "not_an_inspection")
}

func TestOtherWorkerCannotFailInspection(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	failInspection(org.Tech, turn).RequireError(http.StatusNotFound, "not_found")
}

func TestInspectorReadsOtherItemsWithoutTheirTasks(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	addItem(org.SM, turn, domain.TradeCarpet)
	inspector := startInspection(org, turn)

	items := apitest.Get[api.Task](inspector, turn.GetTaskPath(domain.TradeInspection)).PunchItems

	require.Len(t, items, 1)
	assert.Nil(t, items[0].TaskID)
	assert.False(t, items[0].NeedsAssignee)
}
