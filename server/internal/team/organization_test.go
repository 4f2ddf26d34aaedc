package team_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestCreatorBecomesPropertyManagerOnThirtyDayTrial(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	account := apitest.Get[api.Account](org.PM, "/me")

	assert.Equal(t, domain.RolePM, *account.Role)
	assert.Equal(t, domain.PlanTrial, account.Organization.PlanStatus)
	assert.Equal(t, apitest.ParseTime("2027-02-10T17:00:00Z"), account.Organization.TrialEndsAt.UTC())
}

func TestRepeatedRequestCreatesOneOrganization(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignInNewUser()

	for range 2 {
		client.Send(http.MethodPost, "/organizations", apitest.Body{"name": "Alder Living", "display_name": "Priya"}).RequireSuccess()
	}

	assert.Equal(t, []string{"Alder Living"}, apitest.QueryColumn[string](server, "SELECT name FROM organizations"))
}
