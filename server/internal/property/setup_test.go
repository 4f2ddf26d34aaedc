package property_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

func createSoleManager(server *apitest.Server) *apitest.Client {
	manager := server.SignInNewUser()
	manager.SetTokens(apitest.Post[api.Tokens](manager, "/organizations", apitest.Body{"name": "Birch Homes", "display_name": "Sam Lee"}))
	return manager
}

func TestSetupProgressIgnoresOtherOrganizations(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateOrganization().CreateTurn("2027-01-11")

	progress := apitest.Get[api.SetupProgress](createSoleManager(server), "/setup-progress")

	assert.Equal(t, api.SetupProgress{}, progress)
}

func TestSetupProgressCountsAnUnusedInvite(t *testing.T) {
	t.Parallel()
	manager := createSoleManager(apitest.NewServer(t))

	apitest.Post[api.Invite](manager, "/invites", apitest.Body{"role": "tech"})

	assert.True(t, apitest.Get[api.SetupProgress](manager, "/setup-progress").HasTeam)
}

func TestSetupProgressCountsAClosedTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	apitest.Patch[api.Turn](org.SM, org.CreateTurn("2027-01-04").Path, apitest.Body{"lease_date": "2027-01-08"})

	assert.True(t, apitest.Get[api.SetupProgress](org.SM, "/setup-progress").HasTurn)
}
