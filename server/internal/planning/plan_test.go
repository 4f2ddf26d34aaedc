package planning_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// moveOutDate is a Friday.
const moveOutDate = "2027-01-29"

// The indexes of the Standard template's tasks.
const (
	maintenanceIndex = iota
	paintIndex
	cleaningIndex
	carpetIndex
	inspectionIndex
)

// planTurns plans unitCount new units as the sm. overrides replaces fields of the request.
func planTurns(org *apitest.Organization, unitCount int, overrides apitest.Body) api.TurnPlan {
	unitIDs := make([]uuid.UUID, unitCount)
	for index := range unitIDs {
		unitIDs[index] = org.CreateUnit(org.Property).ID
	}
	request := apitest.Body{"property_id": org.Property.ID, "unit_ids": unitIDs, "move_out_date": moveOutDate}
	maps.Copy(request, overrides)
	return apitest.Post[api.TurnPlan](org.SM, "/turn-plans", request)
}

func listDueDates(turn api.NewTurn) []string {
	return db.ConvertRows(turn.Tasks, func(task api.NewTask) string { return task.DueDate.String() })
}

func TestPlanUsesDefaultTemplate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	turn := planTurns(org, 1, nil).Turns[0]

	assert.Equal(t, "2027-02-05", turn.Deadline.String())
	assert.Equal(t, []string{"2027-02-01", "2027-02-02", "2027-02-03", "2027-02-04", "2027-02-05"}, listDueDates(turn))
}

func TestPlanFollowsPropertyCalendarAndTarget(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	apitest.Patch[api.Property](org.SM, "/properties/"+org.Property.ID.String(), apitest.Body{
		"target_days": 10, "working_days": []int{1, 2, 3, 4, 5, 6}, "non_working_dates": []string{"2027-02-01"},
	})

	turn := planTurns(org, 1, apitest.Body{"template_id": listTemplates(org.SM)[1].ID}).Turns[0]

	assert.Equal(t, "2027-02-08", turn.Deadline.String())
	assert.Equal(t, []string{"2027-01-30", "2027-02-02", "2027-02-02", "2027-02-03"}, listDueDates(turn))
}

func TestPlanKeepsChosenValues(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	turn := planTurns(org, 1, apitest.Body{"deadline": "2027-02-12", "tasks": []apitest.Body{
		{"trade": "maintenance", "scope": "Locks", "working_day_offset": 1, "assignee_id": org.PM.UserID},
		{"trade": "carpet", "scope": "", "working_day_offset": 2, "assignee_id": nil, "due_date": "2027-02-07"},
	}}).Turns[0]

	assert.Equal(t, "2027-02-12", turn.Deadline.String())
	assert.Equal(t, []api.NewTask{
		{Trade: "maintenance", Scope: new("Locks"), AssigneeID: &org.PM.UserID, DueDate: apitest.ParseDate("2027-02-01")},
		{Trade: "carpet", Scope: new(""), DueDate: apitest.ParseDate("2027-02-07")},
	}, turn.Tasks)
}

func TestPlanWithoutUnitsHasSummary(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	plan := planTurns(org, 0, nil)

	assert.Empty(t, plan.Turns)
	assert.Equal(t, 7, plan.DaysToReady)
	assert.Equal(t, 0, plan.DaysOverTarget)
	assert.Equal(t, 2, plan.NotifiedCount)
}

func TestPlanReportsMoveInAtRisk(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	plan := planTurns(org, 1, apitest.Body{"deadline": "2027-02-05", "lease_date": "2027-02-05"})

	assert.True(t, plan.MoveInAtRisk)
}

func TestPlanCountsTasksAtPropertiesThatCallerCannotSee(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	otherUnit := org.CreateUnit(org.CreateProperty("Cedar Ridge", "America/Chicago"))
	org.CreateTurnAs(org.PM, "2027-01-31", apitest.Body{"unit_id": otherUnit.ID})

	plan := planTurns(org, 1, nil)

	assert.Equal(t, map[uuid.UUID]int{org.Tech.UserID: 1}, plan.Tasks[maintenanceIndex].ExistingTaskCounts)
}

func TestPlanKnowsCapacityOfAssigneeFromAnotherProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	otherProperty := org.CreateProperty("Cedar Ridge", "America/Chicago")
	apitest.Patch[api.Member](org.PM, "/members/"+org.Tech.UserID.String(), apitest.Body{"property_ids": []uuid.UUID{otherProperty.ID}})
	task := apitest.Body{"trade": "paint", "scope": "", "working_day_offset": 1, "assignee_id": org.Tech.UserID}

	plan := planTurns(org, 4, apitest.Body{"tasks": []apitest.Body{task}, "spread": true})

	assert.Equal(t, "2027-02-02", plan.Tasks[0].LastDueDate.String())
}

func TestPlanDoesNotCountFinishedTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-31").FinishTasks(domain.TradeMaintenance)

	assert.Empty(t, planTurns(org, 1, nil).Tasks[maintenanceIndex].ExistingTaskCounts)
}

func TestPlanOffersSpreadOnlyAboveDailyCapacity(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for unitCount, expected := range map[int]bool{3: false, 4: true} {
		plan := planTurns(org, unitCount, nil)
		assert.Equal(t, expected, plan.Tasks[maintenanceIndex].OverCapacity, "%d units", unitCount)
		assert.Equal(t, expected, plan.CanSpread, "%d units", unitCount)
	}
}

func TestSpreadPlanFitsDailyCapacity(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	plan := planTurns(org, 14, apitest.Body{"spread": true})

	maintenance := plan.Tasks[maintenanceIndex]
	assert.False(t, maintenance.OverCapacity)
	assert.Equal(t, "2027-02-01", maintenance.FirstDueDate.String())
	assert.Equal(t, "2027-02-05", maintenance.LastDueDate.String())
	assert.Equal(t, "2027-02-11", plan.LastDeadline.String())
	assert.Equal(t, 6, plan.DaysOverTarget)
}

func TestPlanRequiresManagerOfProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	property := org.CreateProperty("Cedar Ridge", "America/Chicago")
	request := apitest.Body{"property_id": property.ID, "unit_ids": []uuid.UUID{}, "move_out_date": moveOutDate}

	org.SM.Send(http.MethodPost, "/turn-plans", request).RequireError(http.StatusNotFound, "not_found")
	org.Tech.Send(http.MethodPost, "/turn-plans", request).RequireError(http.StatusForbidden, "forbidden")
}
