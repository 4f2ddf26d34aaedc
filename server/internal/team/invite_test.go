package team_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func redeemInvite(client *apitest.Client, code string) apitest.Response {
	return client.Send(http.MethodPost, "/invites/redeem", apitest.Body{"code": code, "display_name": "Ana Ruiz"})
}

func createTechInvite(org *apitest.Organization) api.Invite {
	return apitest.Post[api.Invite](org.PM, "/invites", apitest.Body{"role": "tech"})
}

func TestInviteCarriesRoleAndTrades(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	account := apitest.Get[api.Account](org.AddMember("Coat & Co.", domain.RoleVendor, domain.TradePaint), "/me")

	assert.Equal(t, domain.RoleVendor, *account.Role)
	assert.Equal(t, []domain.Trade{"paint"}, account.Membership.Trades)
}

func TestInviteCodeIgnoresCaseAndSeparators(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	code := strings.ToLower(createTechInvite(org).Code)

	redeemInvite(org.SignInNewUser(), code[:4]+" - "+code[4:]).RequireSuccess()
}

func TestInviteIsSingleUse(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	invite := createTechInvite(org)
	redeemInvite(org.SignInNewUser(), invite.Code).RequireSuccess()

	redeemInvite(org.SignInNewUser(), invite.Code).RequireError(http.StatusBadRequest, "invalid_invite")
}

func TestRedeemerMayRepeatTheRequest(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	invite, client := createTechInvite(org), org.SignInNewUser()
	redeemInvite(client, invite.Code).RequireSuccess()

	redeemInvite(client, invite.Code).RequireSuccess()
}

func TestInviteExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	invite := createTechInvite(org)
	org.AdvanceTime(7 * apitest.Day)

	redeemInvite(org.SignInNewUser(), invite.Code).RequireError(http.StatusBadRequest, "invalid_invite")
}

func TestMemberCannotRedeemSecondInvite(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	redeemInvite(org.Vendor, createTechInvite(org).Code).RequireError(http.StatusConflict, "already_member")
}

func TestServiceManagerCannotInvitePropertyManager(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPost, "/invites", apitest.Body{"role": "pm", "property_ids": []uuid.UUID{org.Property.ID}}).
		RequireError(http.StatusForbidden, "grant_too_broad")
}

func TestManagerCannotGrantUnmanagedProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	otherProperty := org.CreateProperty("Cedar Ridge", "America/Chicago")

	org.SM.Send(http.MethodPost, "/invites", apitest.Body{"role": "sm", "property_ids": []uuid.UUID{otherProperty.ID}}).
		RequireError(http.StatusForbidden, "grant_too_broad")
}

func TestLimitedPropertyManagerCannotGrantAllProperties(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.AddMember("Sam Reed", domain.RolePM).Send(http.MethodPost, "/invites", apitest.Body{"role": "pm"}).
		RequireError(http.StatusForbidden, "grant_too_broad")
}

func TestRepeatedSaveCreatesOneInvite(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	client := org.PM.WithHeader("Idempotency-Key", "invite-form")

	first := apitest.Post[api.Invite](client, "/invites", apitest.Body{"role": "tech"})
	second := apitest.Post[api.Invite](client, "/invites", apitest.Body{"role": "tech"})

	assert.Equal(t, first.Code, second.Code)
}

func listInvites(client *apitest.Client) []api.Invite {
	return apitest.Get[api.InviteList](client, "/invites").Items
}

func revokeInvite(client *apitest.Client, invite api.Invite) apitest.Response {
	return client.Send(http.MethodDelete, "/invites/"+invite.ID.String(), nil)
}

func sendInviteEmail(client *apitest.Client, invite api.Invite) apitest.Response {
	return client.Send(http.MethodPost, "/invites/"+invite.ID.String()+"/email", apitest.Body{"email": " Ana@Example.com"})
}

func TestWorkerCannotListInvites(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.Tech.Send(http.MethodGet, "/invites", nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestInviteListOmitsUsedAndExpiredInvites(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	createTechInvite(org)
	org.AdvanceTime(7 * apitest.Day)
	org.AddMember("Ana Ruiz", domain.RoleTech)
	pending := createTechInvite(org)

	assert.Equal(t, []api.Invite{pending}, listInvites(org.PM))
}

func TestInviteBeyondManagersAccessIsHidden(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	limitedPM := org.AddMember("Sam Reed", domain.RolePM)
	otherProperty := org.CreateProperty("Cedar Ridge", "America/Chicago")
	testCases := map[string]struct {
		manager *apitest.Client
		request apitest.Body
	}{
		"higher role":        {org.SM, apitest.Body{"role": "pm", "property_ids": []uuid.UUID{org.Property.ID}}},
		"other property":     {org.SM, apitest.Body{"role": "sm", "property_ids": []uuid.UUID{org.Property.ID, otherProperty.ID}}},
		"all properties":     {limitedPM, apitest.Body{"role": "pm"}},
		"other organization": {org.CreateOrganization().PM, apitest.Body{"role": "tech"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			invite := apitest.Post[api.Invite](org.PM, "/invites", testCase.request)

			assert.NotContains(t, listInvites(testCase.manager), invite)
			assert.Equal(t, http.StatusNotFound, sendInviteEmail(testCase.manager, invite).Status)
			assert.Equal(t, http.StatusNotFound, revokeInvite(testCase.manager, invite).Status)
		})
	}
}

func TestRevokedInviteCannotBeRedeemed(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	invite := createTechInvite(org)

	revokeInvite(org.SM, invite).RequireSuccess()

	redeemInvite(org.SignInNewUser(), invite.Code).RequireError(http.StatusBadRequest, "invalid_invite")
}

func TestInviteEmailNamesSenderOrganizationAndCode(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	invite := createTechInvite(org)

	sendInviteEmail(org.SM, invite).RequireSuccess()

	messages := org.Mailbox.ListMessages("ana@example.com")
	require.Len(t, messages, 1)
	assert.Contains(t, messages[0].Body, "Dana Ortiz invited you to join Alder Living on Turnstead.")
	assert.Contains(t, messages[0].Body, invite.Code)
	assert.Equal(t, "ana@example.com", listInvites(org.PM)[0].Email)
}

func TestFailedInviteEmailIsNotRecordedAsSent(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.Mailbox.SetSendError(errors.New("connection refused"))

	sendInviteEmail(org.PM, createTechInvite(org)).RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	assert.Empty(t, listInvites(org.PM)[0].Email)
}

func TestInviteEmailsAreLimitedPerDay(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	invite := createTechInvite(org)
	for range 100 {
		sendInviteEmail(org.PM, invite).RequireSuccess()
	}

	sendInviteEmail(org.PM, invite).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLossOfAccessRevokesMembersInvites(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	updates := map[string]apitest.Body{
		"deactivation":     {"active": false},
		"demotion":         {"role": "tech"},
		"fewer properties": {"property_ids": []uuid.UUID{}},
	}
	for name, update := range updates {
		t.Run(name, func(t *testing.T) {
			manager := org.AddMember("Sam Reed", domain.RoleSM)
			invite := apitest.Post[api.Invite](manager, "/invites", apitest.Body{"role": "sm", "property_ids": []uuid.UUID{org.Property.ID}})

			org.PM.UpdateMember(manager, update).RequireSuccess()

			assert.Equal(t, http.StatusBadRequest, redeemInvite(org.SignInNewUser(), invite.Code).Status)
		})
	}
}

func TestPromotionKeepsMembersInvites(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	invite := apitest.Post[api.Invite](org.SM, "/invites", apitest.Body{"role": "tech"})

	org.PM.UpdateMember(org.SM, apitest.Body{"role": "pm"}).RequireSuccess()

	assert.Equal(t, []api.Invite{invite}, listInvites(org.PM))
}
