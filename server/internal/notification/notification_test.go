package notification_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func getInbox(client *apitest.Client) api.NotificationList {
	return apitest.Get[api.NotificationList](client, "/notifications")
}

func getReadPath(notification api.Notification) string {
	return "/notifications/" + notification.ID.String() + "/read"
}

func TestInboxDescribesAssignment(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")

	inbox := getInbox(org.Vendor)

	require.Len(t, inbox.Items, 1)
	actual := inbox.Items[0]
	assert.Equal(t, domain.EventTaskAssigned, actual.Event)
	assert.Equal(t, turn.GetTask(domain.TradeCarpet).ID, *actual.TaskID)
	assert.Equal(t, []string{"Dana Ortiz", "101", "Maple Court"}, []string{actual.ActorName, actual.UnitNumber, actual.PropertyName})
	assert.Equal(t, api.Params{"trade": "carpet", "due_date": "2027-01-13", "status": "assigned", "by_assignee": false}, actual.Params)
}

func TestInboxDatesAreInPropertyTime(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.SetTime("2027-01-12T07:59:00Z")
	org.CreateTurn("2027-01-11")
	org.SetTime("2027-01-12T08:00:00Z")

	actual := getInbox(org.Tech).Items[0]

	assert.Equal(t, "2027-01-11", actual.CreatedDate.String())
	assert.Equal(t, "2027-01-12", actual.Today.String())
}

func TestInboxPagesNewestFirst(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	for index := range 51 {
		apitest.Post[api.AuditEntry](org.SM, "/audit", apitest.Body{"turn_id": turn.ID, "body": strconv.Itoa(index)})
	}

	firstPage := getInbox(org.PM)
	secondPage := apitest.Get[api.NotificationList](org.PM, "/notifications?cursor="+*firstPage.NextCursor)

	assert.Equal(t, 51, firstPage.UnreadCount)
	assert.Equal(t, "50", firstPage.Items[0].Params["body"])
	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, "0", secondPage.Items[0].Params["body"])
	assert.Nil(t, secondPage.NextCursor)
}

func TestCancellationNotifiesManagerWithOwnTaskOnce(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")

	apitest.Post[api.Turn](org.PM, turn.Path+"/cancel", apitest.Body{"reason": "Resident renewed"})

	assert.Equal(t, []string{"turn_cancelled"}, org.ListNotificationEvents(org.SM))
}

func TestMarkReadChangesOneNotification(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	org.CreateTurn("2027-01-11")

	org.Tech.Send(http.MethodPost, getReadPath(getInbox(org.Tech).Items[0]), nil).RequireSuccess()

	inbox := getInbox(org.Tech)
	assert.Equal(t, []bool{true, false}, []bool{inbox.Items[0].Read, inbox.Items[1].Read})
	assert.Equal(t, 1, inbox.UnreadCount)
}

func TestMarkReadHidesAnotherUsersNotification(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")

	response := org.PM.Send(http.MethodPost, getReadPath(getInbox(org.Tech).Items[0]), nil)

	response.RequireError(http.StatusNotFound, "not_found")
}

func TestMarkAllReadChangesOnlyTheCallersNotifications(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")

	org.Tech.Send(http.MethodPost, "/notifications/read", nil).RequireSuccess()

	assert.Equal(t, 0, getInbox(org.Tech).UnreadCount)
	assert.Equal(t, 1, getInbox(org.Vendor).UnreadCount)
}

func TestLapsedPlanAllowsMarkingRead(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	org.ExecuteSQL("UPDATE organizations SET plan_status = 'lapsed'")

	for _, path := range []string{getReadPath(getInbox(org.Tech).Items[0]), "/notifications/read"} {
		assert.Equal(t, http.StatusNoContent, org.Tech.Send(http.MethodPost, path, nil).Status, path)
	}
}

func TestDemotedManagerLosesManagerNotifications(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	apitest.Post[api.AuditEntry](org.PM, "/audit", apitest.Body{"turn_id": turn.ID, "body": "Rent goes up to $1,600"})
	require.Len(t, getInbox(org.SM).Items, 1)

	org.ExecuteSQL("UPDATE memberships SET role = 'tech' WHERE user_id = $1", org.SM.UserID)

	assert.Equal(t, api.NotificationList{Items: []api.Notification{}}, getInbox(org.SM))
}
