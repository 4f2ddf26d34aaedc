package turn_test

import (
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

// today is the property's date at apitest.StartTime, a Monday.
const today = "2027-01-11"

func TestInitialStageFollowsMoveOutDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for moveOutDate, expected := range map[string]domain.Stage{"2027-01-10": "vacant", today: "vacant", "2027-01-12": "notice"} {
		assert.Equal(t, expected, org.CreateTurn(moveOutDate).Stage, moveOutDate)
	}
}

func TestSchedulingNotifiesAssigneesButNotTheActor(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn(today)

	assert.Equal(t, []string{"task_assigned"}, org.ListNotificationEvents(org.Tech))
	assert.Empty(t, org.ListNotificationEvents(org.SM))
}

func TestMissingInspectionGoesToSchedulingManager(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	inspection := org.CreateTurn(today).GetTask(domain.TradeInspection)

	assert.Equal(t, &org.SM.UserID, inspection.AssigneeID)
}

func TestDeadlineBeforeMoveOutIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	request := org.BuildTurnRequest(today)
	request["deadline"] = "2027-01-10"

	apiError := org.SM.Send(http.MethodPost, "/turns", request).RequireError(http.StatusBadRequest, "deadline_before_move_out")

	assert.Equal(t, "Deadline must be on or after move-out.", apiError.Message)
}

func TestDueDateOutsideTheTurnIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	request := org.BuildTurnRequest(today)

	for _, dueDate := range []string{"2027-01-10", "2027-01-19"} {
		request["tasks"] = []apitest.Body{{"trade": "paint", "due_date": dueDate}}
		apiError := org.SM.Send(http.MethodPost, "/turns", request).RequireError(http.StatusBadRequest, "due_date_out_of_range")
		assert.Equal(t, "tasks.0.due_date", apiError.FieldErrors[0].Field)
	}
}

func TestVendorCannotBeAssignedAnotherTrade(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	request := org.BuildTurnRequest(today)
	request["tasks"] = []apitest.Body{{"trade": "cleaning", "assignee_id": org.Vendor.UserID, "due_date": today}}

	org.SM.Send(http.MethodPost, "/turns", request).RequireError(http.StatusBadRequest, "vendor_trade_mismatch")
}

func TestArchivedUnitCannotBeScheduled(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	request := org.BuildTurnRequest(today)
	apitest.Patch[api.Unit](org.SM, fmt.Sprint("/units/", request["unit_id"]), apitest.Body{"archived": true})

	org.SM.Send(http.MethodPost, "/turns", request).RequireError(http.StatusConflict, "unit_archived")
}

func TestConcurrentSchedulingCreatesOneTurnAndLinksToIt(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	request := org.BuildTurnRequest(today)

	responses := make([]apitest.Response, 2)
	var group sync.WaitGroup
	for index, manager := range []*apitest.Client{org.SM, org.PM} {
		group.Go(func() { responses[index] = manager.Send(http.MethodPost, "/turns", request) })
	}
	group.Wait()

	slices.SortFunc(responses, func(a, b apitest.Response) int { return a.Status - b.Status })
	conflict := responses[1].RequireError(http.StatusConflict, "open_turn_exists")
	assert.Equal(t, apitest.Decode[api.Turn](responses[0]).ID.String(), conflict.Details["turn_id"])
}

func TestRepeatedSaveCreatesOneTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	request, client := org.BuildTurnRequest(today), org.SM.WithHeader("Idempotency-Key", "schedule-form")

	responses := make([]apitest.Response, 2)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = client.Send(http.MethodPost, "/turns", request) })
	}
	group.Wait()

	assert.Equal(t, apitest.Decode[api.Turn](responses[0]).ID, apitest.Decode[api.Turn](responses[1]).ID)
}

func TestIdempotencyKeyCannotBeReusedForAnotherRequest(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	client := org.SM.WithHeader("Idempotency-Key", "schedule-form")
	org.CreateTurnAs(client, today)

	client.Send(http.MethodPost, "/turns", org.BuildTurnRequest(today)).RequireError(http.StatusConflict, "idempotency_key_reused")
}
