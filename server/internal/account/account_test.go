package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func createOwnOrganization(client *apitest.Client, name string) {
	client.SetTokens(apitest.Post[api.Tokens](client, "/organizations", apitest.Body{"name": name, "display_name": "Luis Vega"}))
}

func TestProfileUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	account := apitest.Patch[api.Account](org.Tech, "/me", apitest.Body{"phone": " 555-0142 ", "language": "es", "email_reminders": false})

	expected := api.User{
		ID: org.Tech.UserID, Email: org.Tech.Email, DisplayName: "Luis Vega", Phone: "555-0142", Language: "es",
		EmailWorkUpdates: true, EmailReminders: false, EmailMorningSummary: true,
	}
	assert.Equal(t, expected, account.User)
}

func TestProfileNeedsNoMembership(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser()

	assert.Equal(t, "Ana Ruiz", apitest.Patch[api.Account](client, "/me", apitest.Body{"display_name": "Ana Ruiz"}).User.DisplayName)
}

func TestBlankNameIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser()

	client.Send(http.MethodPatch, "/me", apitest.Body{"display_name": "  "}).RequireError(http.StatusBadRequest, "invalid_value")
}

func TestCompanyNeedsMembership(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser()

	client.Send(http.MethodPatch, "/me", apitest.Body{"company": "Coat & Co."}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestVendorsCompanyNamesTheirTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")

	org.Vendor.Send(http.MethodPatch, "/me", apitest.Body{"company": "Coat & Co."}).RequireSuccess()

	assert.Equal(t, "Coat & Co.", turn.GetTask(domain.TradeCarpet).AssigneeName)
}

func TestRenamedTechnicianKeepsTasksAndHistory(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted)
	expectedTask, expectedEntries := turn.GetTask(domain.TradeMaintenance), turn.ListAuditEntries()
	expectedTask.AssigneeName = "Luis Vega Soto"

	org.Tech.Send(http.MethodPatch, "/me", apitest.Body{"display_name": "Luis Vega Soto"}).RequireSuccess()

	assert.Equal(t, expectedTask, turn.GetTask(domain.TradeMaintenance))
	entries := turn.ListAuditEntries()
	require.Len(t, entries, 2)
	assert.Equal(t, expectedEntries[0].ID, entries[0].ID)
	assert.Equal(t, "Luis Vega Soto", entries[0].ActorName)
}

func TestMembershipsCountOwnUnfinishedTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	org.CreateTurn("2027-01-11").FinishTasks(domain.TradeMaintenance)
	techMembershipID := *org.Tech.MembershipID
	createOwnOrganization(org.Tech, "Birch Homes")

	actual := apitest.Get[api.MembershipSummaryList](org.Tech, "/me/memberships").Items

	assert.Equal(t, []api.MembershipSummary{
		{ID: techMembershipID, OrgName: "Alder Living", Role: "tech", OpenTaskCount: 1},
		{ID: *org.Tech.MembershipID, OrgName: "Birch Homes", Role: "pm", OpenTaskCount: 0},
	}, actual)
}
