package punch_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestAssigningReopensFinishedTask(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	turn.FinishTasks(domain.TradeCarpet)
	itemPath := addItem(org.SM, turn, domain.TradeCarpet)

	org.SM.Send(http.MethodPost, itemPath+"/assignment", apitest.Body{}).RequireSuccess()

	assert.Equal(t, domain.StatusAssigned, turn.GetTask(domain.TradeCarpet).Status)
	assert.False(t, turn.Reload().PunchItems[0].NeedsAssignee)
	assert.Equal(t, []string{"task_assigned", "task_reopened"}, org.ListNotificationEvents(org.Vendor))
}

func TestAssigningToAnotherMemberDoesNotNotifyPreviousAssignee(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	turn.FinishTasks(domain.TradeCarpet)
	itemPath := addItem(org.SM, turn, domain.TradeCarpet)

	org.SM.Send(http.MethodPost, itemPath+"/assignment", apitest.Body{"assignee_id": org.Tech.UserID}).RequireSuccess()

	assert.Equal(t, "Luis Vega", turn.GetTask(domain.TradeCarpet).AssigneeName)
	assert.Equal(t, []string{"task_assigned"}, org.ListNotificationEvents(org.Vendor))
}

func TestAssigningAddsTaskDueOnNextWorkingDay(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradePaint)

	org.SM.Send(http.MethodPost, itemPath+"/assignment", apitest.Body{"assignee_id": org.Tech.UserID}).RequireSuccess()

	task := turn.GetTask(domain.TradePaint)
	assert.Equal(t, "2027-01-12", task.DueDate.String())
	assert.Equal(t, &task.ID, turn.Reload().PunchItems[0].TaskID)
}

func TestAddedTaskIsNotDueAfterDeadline(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	org.AdvanceTime(10 * apitest.Day)

	org.SM.Send(http.MethodPost, addItem(org.SM, turn, domain.TradePaint)+"/assignment", apitest.Body{}).RequireSuccess()

	assert.Equal(t, "2027-01-18", turn.GetTask(domain.TradePaint).DueDate.String())
}

func TestRepeatedAssignmentChangesNothing(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradePaint)

	for range 2 {
		org.SM.Send(http.MethodPost, itemPath+"/assignment", apitest.Body{"assignee_id": org.Tech.UserID}).RequireSuccess()
	}

	assert.Equal(t, []string{"punch_item_assigned", "punch_item_added", "turn_scheduled"}, listAuditCodes(turn))
}

func TestAssigningRefusesVendorOfAnotherTrade(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradePaint)

	org.SM.Send(http.MethodPost, itemPath+"/assignment", apitest.Body{"assignee_id": org.Vendor.UserID}).
		RequireError(http.StatusBadRequest, "vendor_trade_mismatch")
}

func TestDoneItemCannotBeAssigned(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)
	itemPath := addItem(org.SM, turn, domain.TradePaint)
	updateItem(org.SM, itemPath, apitest.Body{"done": true})

	org.SM.Send(http.MethodPost, itemPath+"/assignment", apitest.Body{}).RequireError(http.StatusConflict, "punch_item_done")
}

func TestWorkerCannotAssign(t *testing.T) {
	t.Parallel()
	org, turn := createTurn(t)

	org.Tech.Send(http.MethodPost, addItem(org.Tech, turn, domain.TradeMaintenance)+"/assignment", apitest.Body{}).
		RequireError(http.StatusForbidden, "forbidden")
}
