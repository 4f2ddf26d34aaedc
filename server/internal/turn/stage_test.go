package turn_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func rollBack(org *apitest.Organization, turn apitest.Turn) apitest.Response {
	return org.SM.Send(http.MethodPost, turn.Path+"/rollback", apitest.Body{"reason": "Entered by mistake"})
}

func advanceToReady(org *apitest.Organization, turn apitest.Turn) {
	apitest.Post[api.Turn](org.SM, turn.Path+"/advance", apitest.Body{"stage": "ready", "reason": "Done in-house"})
}

func TestStageFollowsTheWork(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	var stages []domain.Stage
	for _, task := range turn.Tasks {
		turn.FinishTasks(task.Trade)
		stages = append(stages, turn.Reload().Stage)
	}

	assert.Equal(t, []domain.Stage{"in_progress", "inspection", "ready"}, stages)
}

func TestSettingVacantEarlyMakesTodayTheMoveOutDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	turn := apitest.Post[api.Turn](org.SM, org.CreateTurn("2027-01-20").Path+"/advance", apitest.Body{"stage": "vacant"})

	assert.Equal(t, today, turn.MoveOutDate.String())
}

func TestManualAdvanceHoldsAfterTaskIsAccepted(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	apitest.Post[api.Turn](org.SM, turn.Path+"/advance", apitest.Body{"stage": "inspection"})

	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted)

	assert.Equal(t, domain.StageInspection, turn.Reload().Stage)
}

func TestManualReadyWithUnfinishedWorkNeedsReason(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPost, org.CreateTurn(today).Path+"/advance", apitest.Body{"stage": "ready"}).
		RequireError(http.StatusBadRequest, "reason_required")
}

func TestManualReadyWithdrawsUnfinishedWork(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	advanceToReady(org, turn)

	assert.Equal(t, domain.StatusWithdrawn, turn.GetTask(domain.TradeCarpet).Status)
}

func TestRollbackNeedsReason(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()

	org.SM.Send(http.MethodPost, turn.Path+"/rollback", apitest.Body{"reason": " "}).RequireError(http.StatusBadRequest, "reason_required")
}

func TestRollbackWritesReasonToAuditTrail(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()

	rollBack(org, turn).RequireSuccess()

	entry := turn.ListAuditEntries()[0]
	assert.Equal(t, "Entered by mistake", entry.Body)
	assert.Equal(t, domain.Params{"from_stage": "ready", "to_stage": "inspection"}, entry.Params)
}

func TestRollbackFromReadyClearsReadyTime(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()

	assert.Nil(t, apitest.Decode[api.Turn](rollBack(org, turn)).ReadyAt)
}

func TestRollbackHoldsAfterNote(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()
	rollBack(org, turn).RequireSuccess()

	apitest.Post[api.AuditEntry](org.SM, "/audit", apitest.Body{"turn_id": turn.ID, "body": "Check the blinds"})

	assert.Equal(t, domain.StageInspection, turn.Reload().Stage)
}

func TestRollbackRestoresWithdrawnWork(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusAccepted)
	advanceToReady(org, turn)

	rollBack(org, turn).RequireSuccess()

	assert.Equal(t, domain.StatusAccepted, turn.GetTask(domain.TradeCarpet).Status)
}

func TestVacantRollsBackOnlyAsHoldover(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	rollBack(org, org.CreateTurn(today)).RequireError(http.StatusConflict, "holdover_required")
}

func TestNewTaskReturnsReadyTurnToInProgress(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()

	apitest.Post[api.Task](org.SM, turn.Path+"/tasks", apitest.Body{"trade": "paint", "due_date": today})

	assert.Equal(t, domain.StageInProgress, turn.Reload().Stage)
	assert.Nil(t, turn.Reload().ReadyAt)
}

func TestNewTaskAfterManualReadyRestoresOnlyTheInspection(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	advanceToReady(org, turn)

	apitest.Post[api.Task](org.SM, turn.Path+"/tasks", apitest.Body{"trade": "paint", "due_date": today})

	assert.Equal(t, domain.StatusAssigned, turn.GetTask(domain.TradeInspection).Status)
	assert.Equal(t, domain.StatusWithdrawn, turn.GetTask(domain.TradeCarpet).Status)
}

func TestCancellingWithdrawsTasksAndNotifiesAssignees(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	apitest.Post[api.Turn](org.SM, turn.Path+"/cancel", apitest.Body{"reason": "Resident renewed"})

	assert.Equal(t, domain.StatusWithdrawn, turn.GetTask(domain.TradeCarpet).Status)
	assert.Equal(t, []string{"task_assigned", "turn_cancelled"}, org.ListNotificationEvents(org.Vendor))
}

func TestBlockerKeepsItsReasonAndAuthor(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	org.SM.Send(http.MethodPut, turn.Path+"/blocker", apitest.Body{"reason": "Waiting on a range"}).RequireSuccess()

	assert.Equal(t, "Waiting on a range", turn.Reload().BlockerReason)
	assert.Equal(t, "Dana Ortiz", turn.Reload().BlockedByName)
}

func TestClearingBlockerUnblocksTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	org.SM.Send(http.MethodPut, turn.Path+"/blocker", apitest.Body{"reason": "Waiting on a range"}).RequireSuccess()

	org.SM.Send(http.MethodDelete, turn.Path+"/blocker", nil).RequireSuccess()

	assert.False(t, turn.Reload().Blocked)
}
