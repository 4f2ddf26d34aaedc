package property_test

import (
	"net/http"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

func listPropertyNames(client *apitest.Client) []string {
	return db.ConvertRows(apitest.Get[api.PropertyList](client, "/properties").Items, func(item api.Property) string { return item.Name })
}

func TestTargetDefaultsToSevenDays(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	assert.Equal(t, 7, org.Property.TargetDays)
}

func TestServiceManagerSeesOnlyGrantedProperties(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateProperty("Cedar Ridge", "America/Chicago")

	assert.Equal(t, []string{"Maple Court"}, listPropertyNames(org.SM))
}

func TestLimitedManagerGetsAccessToCreatedProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	apitest.Post[api.Property](org.SM, "/properties", apitest.Body{"name": "Cedar Ridge", "time_zone": "America/Chicago"})

	assert.Equal(t, []string{"Cedar Ridge", "Maple Court"}, listPropertyNames(org.SM))
}

func TestUnknownTimeZoneIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for _, timeZone := range []string{"", "Local", "CET", "America/Springfield"} {
		org.PM.Send(http.MethodPost, "/properties", apitest.Body{"name": "Cedar Ridge", "time_zone": timeZone}).
			RequireError(http.StatusBadRequest, "invalid_time_zone")
	}
}

func TestUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := "/properties/" + org.Property.ID.String()
	apitest.Patch[api.Property](org.PM, path, apitest.Body{"working_days": []int{1, 6}, "non_working_dates": []string{"2027-01-18"}})

	property := apitest.Patch[api.Property](org.PM, path, apitest.Body{"target_days": 5})

	assert.Equal(t, []int{1, 6}, property.WorkingDays)
	assert.Equal(t, []civil.Date{apitest.ParseDate("2027-01-18")}, property.NonWorkingDates)
}

func TestOpenTurnPreventsArchivingAndDeletingProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	path := "/properties/" + org.Property.ID.String()

	org.PM.Send(http.MethodPatch, path, apitest.Body{"archived": true}).RequireError(http.StatusConflict, "property_has_open_turns")
	org.PM.Send(http.MethodDelete, path, nil).RequireError(http.StatusConflict, "property_has_open_turns")
}

func TestDeletedPropertyIsNotListed(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.PM.Send(http.MethodDelete, "/properties/"+org.Property.ID.String(), nil).RequireSuccess()

	assert.Empty(t, listPropertyNames(org.PM))
}

func TestAuditTrailSurvivesPropertyDeletion(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	apitest.Post[api.Turn](org.SM, turn.Path+"/cancel", apitest.Body{"reason": "Renewed"})

	org.PM.Send(http.MethodDelete, "/properties/"+org.Property.ID.String(), nil).RequireSuccess()

	assert.Len(t, turn.ListAuditEntries(), 2)
}
