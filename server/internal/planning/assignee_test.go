package planning_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func getDefaultAssigneesPath(property api.Property) string {
	return "/properties/" + property.ID.String() + "/default-assignees"
}

func setDefaultAssignee(org *apitest.Organization, trade domain.Trade, assigneeID uuid.UUID) apitest.Response {
	input := api.DefaultAssigneesInput{AssigneeIDs: api.AssigneeIDsByTrade{trade: assigneeID}}
	return org.SM.Send(http.MethodPut, getDefaultAssigneesPath(org.Property), input)
}

func TestPlanSuggestsOnlyWorkerOfTrade(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	tasks := planTurns(org, 0, nil).Tasks

	assert.Equal(t, &org.Tech.UserID, tasks[maintenanceIndex].AssigneeID)
	assert.Equal(t, &org.Vendor.UserID, tasks[carpetIndex].AssigneeID)
	assert.Nil(t, tasks[paintIndex].AssigneeID)
	assert.Nil(t, tasks[cleaningIndex].AssigneeID)
}

func TestPlanGivesInspectionToCaller(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	assert.Equal(t, &org.SM.UserID, planTurns(org, 0, nil).Tasks[inspectionIndex].AssigneeID)
}

func TestPlanSuggestsNobodyAmongSeveralWorkers(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.AddMember("Sam Reed", domain.RoleTech)

	assert.Nil(t, planTurns(org, 0, nil).Tasks[maintenanceIndex].AssigneeID)
}

func TestPlanSuggestsDefaultAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	setDefaultAssignee(org, domain.TradeCarpet, org.Tech.UserID).RequireSuccess()

	assert.Equal(t, &org.Tech.UserID, planTurns(org, 0, nil).Tasks[carpetIndex].AssigneeID)
}

func TestPlanIgnoresDefaultAssigneeWhoIsNoLongerEligible(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	for _, statement := range []string{
		"UPDATE memberships SET active = false WHERE user_id = $1",
		"UPDATE memberships SET trades = '{paint}' WHERE user_id = $1",
	} {
		vendor := org.AddMember("Rug Works", domain.RoleVendor, domain.TradeCarpet)
		setDefaultAssignee(org, domain.TradeCarpet, vendor.UserID).RequireSuccess()

		org.ExecuteSQL(statement, vendor.UserID)

		assert.Equal(t, &org.Vendor.UserID, planTurns(org, 0, nil).Tasks[carpetIndex].AssigneeID, statement)
	}
}

func TestSetDefaultAssigneesReplacesPreviousOnes(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	setDefaultAssignee(org, domain.TradeCleaning, org.Tech.UserID).RequireSuccess()

	setDefaultAssignee(org, domain.TradePaint, org.Tech.UserID).RequireSuccess()

	actual := apitest.Get[api.DefaultAssignees](org.SM, getDefaultAssigneesPath(org.Property))
	assert.Equal(t, api.AssigneeIDsByTrade{"paint": org.Tech.UserID}, actual.AssigneeIDs)
}

func TestIneligibleDefaultAssigneeIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for trade, assigneeID := range map[domain.Trade]uuid.UUID{
		"paint": org.Vendor.UserID, "maintenance": org.SignInNewUser().UserID, "roofing": org.Tech.UserID,
	} {
		setDefaultAssignee(org, trade, assigneeID).RequireError(http.StatusBadRequest, "default_assignee_ineligible")
	}
}

func TestDefaultAssigneesRequireManagerOfProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := getDefaultAssigneesPath(org.CreateProperty("Cedar Ridge", "America/Chicago"))

	org.SM.Send(http.MethodGet, path, nil).RequireError(http.StatusNotFound, "not_found")
	org.SM.Send(http.MethodPut, path, apitest.Body{"assignee_ids": apitest.Body{}}).RequireError(http.StatusNotFound, "not_found")
	org.Tech.Send(http.MethodGet, path, nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestPlanIgnoresDefaultManagerWhoLostTheProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	inspector := org.AddMember("Sam Reed", domain.RoleSM)
	setDefaultAssignee(org, domain.TradeInspection, inspector.UserID).RequireSuccess()

	org.PM.UpdateMember(inspector, apitest.Body{"property_ids": []string{}}).RequireSuccess()

	assert.Equal(t, &org.SM.UserID, planTurns(org, 0, nil).Tasks[inspectionIndex].AssigneeID)
}
