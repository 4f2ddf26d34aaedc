package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

func refreshTokens(server *apitest.Server, refreshToken string) apitest.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/refresh", apitest.Body{"refresh_token": refreshToken})
}

func TestAccessTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	accessToken := server.SignInNewUser().Tokens.AccessToken
	server.AdvanceTime(15 * time.Minute)

	server.NewClient().WithHeader("Authorization", "Bearer "+accessToken).Send(http.MethodGet, "/me", nil).
		RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshCanBeRepeatedAfterLostResponses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	refreshToken := server.SignInNewUser().Tokens.RefreshToken

	for range 3 {
		refreshTokens(server, refreshToken).RequireSuccess()
	}
}

func TestRefreshTokenEndsWhenItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstToken := server.SignInNewUser().Tokens.RefreshToken
	secondToken := apitest.Decode[api.Tokens](refreshTokens(server, firstToken)).RefreshToken
	refreshTokens(server, secondToken).RequireSuccess()

	refreshTokens(server, firstToken).RequireError(http.StatusUnauthorized, "unauthenticated")
}

func TestRefreshRefusesAnotherUsersMembership(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	body := apitest.Body{"refresh_token": org.Vendor.Tokens.RefreshToken, "membership_id": org.PM.MembershipID}

	org.NewClient().Send(http.MethodPost, "/auth/refresh", body).RequireError(http.StatusUnauthorized, "membership_inactive")
}

func TestSignOutEndsBothTokens(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.NewClient().Send(http.MethodPost, "/auth/sign-out", apitest.Body{"refresh_token": org.SM.Tokens.RefreshToken}).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, refreshTokens(org.Server, org.SM.Tokens.RefreshToken).Status)
	assert.Equal(t, http.StatusUnauthorized, org.SM.Send(http.MethodGet, "/tasks", nil).Status)
}
