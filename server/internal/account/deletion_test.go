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

func deleteAccount(client *apitest.Client, query string) apitest.Response {
	return client.Send(http.MethodDelete, "/me?"+query, nil)
}

func TestDeletionErasesPersonalData(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.Vendor.Send(http.MethodPatch, "/me", apitest.Body{"phone": "(555) 0142", "company": "Metro Floors LLC"}).RequireSuccess()
	org.Vendor.Send(http.MethodPost, "/auth/code", apitest.Body{"email": org.Vendor.Email}).RequireSuccess()
	invite := apitest.Post[api.Invite](org.PM, "/invites", apitest.Body{"role": "tech"})
	org.PM.Send(http.MethodPost, "/invites/"+invite.ID.String()+"/email", apitest.Body{"email": org.Vendor.Email}).RequireSuccess()

	deleteAccount(org.Vendor, "").RequireSuccess()

	rows := apitest.QueryColumn[string](org.Server, `
		SELECT users::text FROM users UNION ALL SELECT memberships::text FROM memberships
		UNION ALL SELECT invites::text FROM invites UNION ALL SELECT sign_in_codes::text FROM sign_in_codes`)
	for _, row := range rows {
		assert.NotRegexp(t, `Metro Floors|\(555\)|`+org.Vendor.Email, row)
	}
}

func TestDeletionEndsEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn("ana@example.com"), server.SignIn("ana@example.com")

	deleteAccount(phone, "").RequireSuccess()

	tablet.Send(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestDeletedAddressSignsInAsNewUser(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	deleteAccount(org.Tech, "").RequireSuccess()

	assert.NotEqual(t, org.Tech.UserID, org.SignIn(org.Tech.Email).UserID)
}

func TestDeletionKeepsFinishedWorkWithoutName(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.FinishTasks(domain.TradeMaintenance)

	deleteAccount(org.Tech, "").RequireSuccess()

	task := turn.GetTask(domain.TradeMaintenance)
	assert.Equal(t, &org.Tech.UserID, task.AssigneeID)
	assert.Empty(t, task.AssigneeName)
}

func TestDeletionLeavesEveryOrganization(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	createOwnOrganization(org.Tech, "Birch Homes")
	ownOrgID := apitest.Get[api.Account](org.Tech, "/me").Organization.ID

	deleteAccount(org.Tech, "closed_org_ids="+ownOrgID.String()).RequireSuccess()

	assert.Nil(t, turn.GetTask(domain.TradeMaintenance).AssigneeID)
	closedNames := apitest.QueryColumn[string](org.Server, "SELECT name FROM organizations WHERE closed_at IS NOT NULL")
	assert.Equal(t, []string{"Birch Homes"}, closedNames)
}

func TestDeletionWithoutConsentToCloseChangesNothing(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	createOwnOrganization(org.Tech, "Birch Homes")

	deleteAccount(org.Tech, "").RequireError(http.StatusConflict, "closure_required")

	assert.Equal(t, "Luis Vega", turn.GetTask(domain.TradeMaintenance).AssigneeName)
}

func TestDeletedMemberCannotBeReactivated(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	deleteAccount(org.Tech, "").RequireSuccess()

	org.PM.UpdateMember(org.Tech, apitest.Body{"active": true}).RequireError(http.StatusNotFound, "not_found")
}

func TestLastManagerNeedsActiveMemberAsSuccessor(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.PM.UpdateMember(org.Tech, apitest.Body{"active": false}).RequireSuccess()
	queries := []string{
		"",
		"closed_org_ids=" + org.ID.String(),
		"successor_membership_ids=" + org.PM.MembershipID.String(),
		"successor_membership_ids=" + org.Tech.MembershipID.String(),
		"successor_membership_ids=" + org.CreateOrganization().SM.MembershipID.String(),
	}

	for _, query := range queries {
		deleteAccount(org.PM, query).RequireError(http.StatusConflict, "successor_required")
	}
}

func TestSuccessorBecomesManagerOfAllProperties(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	deleteAccount(org.PM, "successor_membership_ids="+org.SM.MembershipID.String()).RequireSuccess()

	account := apitest.Get[api.Account](org.SM, "/me")
	assert.Equal(t, domain.RolePM, *account.Role)
	assert.Empty(t, account.Membership.PropertyIDs)
}

func TestSuccessionListsOtherActiveMembers(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.PM.UpdateMember(org.Vendor, apitest.Body{"active": false}).RequireSuccess()

	successions := apitest.Get[api.SuccessionList](org.PM, "/me/successions").Items

	require.Len(t, successions, 1)
	assert.Equal(t, []api.SuccessorCandidate{
		{MembershipID: *org.SM.MembershipID, DisplayName: "Dana Ortiz", Role: "sm"},
		{MembershipID: *org.Tech.MembershipID, DisplayName: "Luis Vega", Role: "tech"},
	}, successions[0].Candidates)
}

func TestSecondUnlimitedManagerMakesSuccessionUnnecessary(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.AddUnlimitedManager()

	assert.Empty(t, apitest.Get[api.SuccessionList](org.PM, "/me/successions").Items)
	deleteAccount(org.PM, "").RequireSuccess()
}
