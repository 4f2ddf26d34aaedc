package main

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestSetPlanChangesPlanStatus(t *testing.T) {
	org := apitest.NewServer(t).CreateOrganization()
	t.Setenv("DATABASE_URL", org.DatabaseURL)

	require.NoError(t, runSubcommand(t.Context(), []string{"set-plan", org.ID.String(), "past_due"}))

	assert.Equal(t, domain.PlanPastDue, apitest.Get[api.Account](org.PM, "/me").Organization.PlanStatus)
}

func TestSetPlanNamesInvalidArgument(t *testing.T) {
	t.Setenv("DATABASE_URL", apitest.CreateDatabase(t))
	unknownID := uuid.Nil.String()
	argumentsByError := map[string][]string{
		"usage: turnstead":            {"set-plan", unknownID},
		`parse ORG_ID "alder"`:        {"set-plan", "alder", "active"},
		`plan status is "paid"`:       {"set-plan", unknownID, "paid"},
		unknownID + " does not exist": {"set-plan", unknownID, "active"},
	}
	for expected, arguments := range argumentsByError {
		assert.ErrorContains(t, runSubcommand(t.Context(), arguments), expected)
	}
}
