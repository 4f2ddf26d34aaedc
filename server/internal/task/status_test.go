package task_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// today is the property's date at apitest.StartTime, a Monday.
const today = "2027-01-11"

func TestAcceptAndStartWriteTwoEntriesAndStartTheTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted, domain.StatusStarted)

	entries := turn.ListAuditEntries()
	codes := db.ConvertRows(entries, func(entry api.AuditEntry) string { return entry.Code })
	assert.Equal(t, []string{"task_started", "task_accepted", "turn_scheduled"}, codes)
	assert.Equal(t, "in_progress", entries[0].Params["to_stage"])
}

func TestWorkerCannotSkipAccept(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.Tech.Send(http.MethodPatch, org.CreateTurn(today).GetTaskPath(domain.TradeMaintenance), apitest.Body{"status": "started"}).
		RequireError(http.StatusConflict, "task_updated")
}

func TestFinishNeedsPhoto(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusAccepted, domain.StatusStarted)

	org.Vendor.Send(http.MethodPatch, turn.GetTaskPath(domain.TradeCarpet), apitest.Body{"status": "finished"}).
		RequireError(http.StatusBadRequest, "photo_required")
}

func TestDeclineClearsAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusDeclined)

	task := turn.GetTask(domain.TradeMaintenance)
	assert.Nil(t, task.AssigneeID)
	assert.Equal(t, "Luis Vega", task.DeclinedByName)
}

func TestDeclineNotifiesServiceManager(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn(today).SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusDeclined)

	assert.Equal(t, []string{"task_declined"}, org.ListNotificationEvents(org.SM))
}

func TestReplayedDeclineSucceeds(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := org.CreateTurn(today).GetTaskPath(domain.TradeMaintenance)
	client := org.Tech.WithHeader("Idempotency-Key", "decline")
	client.Send(http.MethodPatch, path, apitest.Body{"status": "declined"}).RequireSuccess()

	assert.Equal(t, http.StatusNoContent, client.Send(http.MethodPatch, path, apitest.Body{"status": "declined"}).Status)
}

func TestFormerAssigneeGetsConflict(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := org.CreateTurn(today).GetTaskPath(domain.TradeMaintenance)
	apitest.Patch[api.Task](org.SM, path, apitest.Body{"assignee_id": org.SM.UserID})

	apiError := org.Tech.Send(http.MethodPatch, path, apitest.Body{"status": "accepted"}).RequireError(http.StatusConflict, "task_updated")

	assert.Equal(t, "Change not applied — task was updated.", apiError.Message)
}

func TestManagerStatusForFormerAssigneeGetsConflict(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := org.CreateTurn(today).GetTaskPath(domain.TradeInspection)
	apitest.Patch[api.Task](org.PM, path, apitest.Body{"assignee_id": org.Tech.UserID})

	org.SM.Send(http.MethodPatch, path, apitest.Body{"status": "declined", "expected_assignee_id": org.SM.UserID}).
		RequireError(http.StatusConflict, "task_updated")
}

func TestWorkerCannotWithdrawOwnTask(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.Tech.Send(http.MethodPatch, org.CreateTurn(today).GetTaskPath(domain.TradeMaintenance), apitest.Body{"status": "withdrawn"}).
		RequireError(http.StatusForbidden, "forbidden")
}

func TestOnlyInspectionCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPatch, org.CreateTurn(today).GetTaskPath(domain.TradeInspection), apitest.Body{"status": "withdrawn"}).
		RequireError(http.StatusConflict, "inspection_required")
}

func TestWithdrawnTaskDoesNotPreventReady(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishTasks(domain.TradeMaintenance, domain.TradeInspection)

	turn.SetTaskStatus(org.SM, domain.TradeCarpet, domain.StatusWithdrawn)

	assert.Equal(t, domain.StageReady, turn.Reload().Stage)
}

func TestReopenedTaskReturnsTurnToInProgress(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()

	turn.SetTaskStatus(org.SM, domain.TradeCarpet, domain.StatusAssigned)

	assert.Equal(t, domain.StageInProgress, turn.Reload().Stage)
}

func TestStatusRecordedByManagerNamesTheManager(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	turn.SetTaskStatus(org.SM, domain.TradeCarpet, domain.StatusStarted)

	assert.Equal(t, "Dana Ortiz", turn.ListAuditEntries()[0].ActorName)
}

func TestQueuedStatusKeepsItsOwnTime(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted)
	org.SetTime("2027-01-18T17:00:00Z")

	task := apitest.Patch[api.Task](org.Tech, turn.GetTaskPath(domain.TradeMaintenance),
		apitest.Body{"status": "started", "occurred_at": "2027-01-15T22:00:00Z"})

	assert.Equal(t, apitest.ParseTime("2027-01-15T22:00:00Z"), task.StartedAt.UTC())
}

func TestFinishNotifiesNextAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn(today).FinishTasks(domain.TradeMaintenance)

	assert.Equal(t, []string{"task_assigned", "predecessor_tasks_finished"}, org.ListNotificationEvents(org.Vendor))
}

func TestConcurrentFinishesMoveTurnToInspectionOnce(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	clientsByPath := map[string]*apitest.Client{}
	for trade, client := range map[domain.Trade]*apitest.Client{"maintenance": org.Tech, "carpet": org.Vendor} {
		turn.SetTaskStatus(client, trade, domain.StatusAccepted, domain.StatusStarted)
		turn.InsertTaskPhoto(trade)
		clientsByPath[turn.GetTaskPath(trade)] = client
	}

	var group sync.WaitGroup
	for path, client := range clientsByPath {
		group.Go(func() { client.Send(http.MethodPatch, path, apitest.Body{"status": "finished"}) })
	}
	group.Wait()

	entries := turn.ListAuditEntries()
	assert.Equal(t, []any{"inspection", nil}, []any{entries[0].Params["to_stage"], entries[1].Params["to_stage"]})
}
