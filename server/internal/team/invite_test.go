package team_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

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
