package team_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

func deactivateTech(org *apitest.Organization) {
	org.SM.UpdateMember(org.Tech, apitest.Body{"active": false}).RequireSuccess()
}

func createTurnAtUnmanagedProperty(org *apitest.Organization) apitest.Turn {
	unit := org.CreateUnit(org.CreateProperty("Cedar Ridge", "America/Chicago"))
	return org.CreateTurnAs(org.PM, "2027-01-11", apitest.Body{"unit_id": unit.ID})
}

func TestDeactivatedTokenStopsAtOnce(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	deactivateTech(org)

	org.Tech.Send(http.MethodGet, "/tasks", nil).RequireError(http.StatusUnauthorized, "membership_inactive")
}

func TestDeactivationPublishesAccessChange(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	listener, err := pgx.Connect(t.Context(), org.DatabaseURL)
	require.NoError(t, err)
	defer func() { require.NoError(t, listener.Close(t.Context())) }()
	_, err = listener.Exec(t.Context(), "LISTEN "+db.EventChannel)
	require.NoError(t, err)

	deactivateTech(org)

	notification, err := listener.WaitForNotification(t.Context())
	require.NoError(t, err)
	var actual db.Event
	require.NoError(t, json.Unmarshal([]byte(notification.Payload), &actual))
	assert.Equal(t, db.Event{Name: "access:changed", OrgID: org.ID, UserIDs: []uuid.UUID{org.Tech.UserID}}, actual)
}

func TestReactivationRestoresAccess(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	deactivateTech(org)

	org.SM.UpdateMember(org.Tech, apitest.Body{"active": true}).RequireSuccess()

	org.Tech.Send(http.MethodGet, "/tasks", nil).RequireSuccess()
}

func TestDeactivationUnassignsTasksAtEveryProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := createTurnAtUnmanagedProperty(org)

	deactivateTech(org)

	assert.Nil(t, turn.GetTask(domain.TradeMaintenance).AssigneeID)
	assert.Equal(t, "Metro Floors", turn.GetTask(domain.TradeCarpet).AssigneeName)
}

func TestDeactivationKeepsFinishedTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.FinishTasks(domain.TradeMaintenance)

	deactivateTech(org)

	assert.Equal(t, "Luis Vega", turn.GetTask(domain.TradeMaintenance).AssigneeName)
}

func TestDeactivationWritesOneAuditEntryPerTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11", apitest.Body{"tasks": []apitest.Body{
		{"trade": "maintenance", "assignee_id": org.Tech.UserID, "due_date": "2027-01-12"},
		{"trade": "paint", "assignee_id": org.Tech.UserID, "due_date": "2027-01-13"},
	}})

	deactivateTech(org)

	entries := turn.ListAuditEntries()
	require.Len(t, entries, 2)
	assert.Equal(t, "assignee_deactivated", entries[0].Code)
	assert.Equal(t, "Dana Ortiz", entries[0].ActorName)
}

func TestConcurrentAssignmentLeavesNoTaskWithDeactivatedMember(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	carpetPath := org.CreateTurn("2027-01-11").GetTaskPath(domain.TradeCarpet)

	statuses := sendConcurrently(
		func() apitest.Response { return org.SM.UpdateMember(org.Tech, apitest.Body{"active": false}) },
		func() apitest.Response {
			return org.PM.Send(http.MethodPatch, carpetPath, apitest.Body{"assignee_id": org.Tech.UserID})
		},
	)

	require.Equal(t, http.StatusOK, statuses[0])
	assert.Empty(t, apitest.QueryColumn[string](org.Server, "SELECT trade FROM tasks WHERE assignee_id = $1", org.Tech.UserID))
}

func TestMemberTasksAtUnmanagedPropertiesAreOnlyCounted(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	createTurnAtUnmanagedProperty(org)

	list := apitest.Get[api.MemberTaskList](org.SM, "/members/"+org.Tech.UserID.String()+"/tasks")

	require.Len(t, list.Items, 1)
	assert.Equal(t, "Maple Court", list.Items[0].PropertyName)
	assert.Equal(t, 2, list.TotalCount)
}

func TestManagerWhoLosesAPropertyLosesItsTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")

	org.PM.UpdateMember(org.SM, apitest.Body{"property_ids": []string{}}).RequireSuccess()

	assert.Nil(t, turn.GetTask(domain.TradeInspection).AssigneeID)
	assert.Equal(t, "assignee_lost_property", turn.ListAuditEntries()[0].Code)
}

func TestPromotedTechnicianKeepsTasksAtManagedProperties(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")

	org.PM.UpdateMember(org.Tech, apitest.Body{"role": "sm"}).RequireSuccess()

	assert.Equal(t, &org.Tech.UserID, turn.GetTask(domain.TradeMaintenance).AssigneeID)
}
