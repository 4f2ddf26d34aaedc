package httpserver_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/apitest"
)

// addCurrentETag returns a client that sends the current ETag of path in If-None-Match.
func addCurrentETag(client *apitest.Client, path string) *apitest.Client {
	return client.WithHeader("If-None-Match", client.Send(http.MethodGet, path, nil).Header.Get("ETag"))
}

func TestUnchangedJSONIsNotSentAgain(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	response := addCurrentETag(org.PM, "/properties").Send(http.MethodGet, "/properties", nil)

	assert.Equal(t, http.StatusNotModified, response.Status)
}

func TestChangedJSONIsSentAgain(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	client := addCurrentETag(org.PM, "/properties")
	org.CreateProperty("Birch Row", "America/Denver")

	response := client.Send(http.MethodGet, "/properties", nil)

	assert.Contains(t, string(response.Body), "Birch Row")
}

func TestCachesMustRevalidateJSON(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignInNewUser()

	response := client.Send(http.MethodGet, "/me", nil)

	assert.Equal(t, "private, no-cache", response.Header.Get("Cache-Control"))
}

func TestMatchingETagIsRefusedAfterSignOut(t *testing.T) {
	t.Parallel()
	client := addCurrentETag(apitest.NewServer(t).SignInNewUser(), "/me")
	client.Send(http.MethodPost, "/auth/sign-out", apitest.Body{"refresh_token": client.Tokens.RefreshToken}).RequireSuccess()

	response := client.Send(http.MethodGet, "/me", nil)

	assert.Equal(t, http.StatusUnauthorized, response.Status)
}

func TestStreamedExportHasNoETag(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	response := org.PM.Send(http.MethodGet, "/exports/units", nil)

	response.RequireSuccess()
	assert.Empty(t, response.Header.Get("ETag"))
}
