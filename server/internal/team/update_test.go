package team_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

// sendConcurrently returns the status of each request.
func sendConcurrently(requests ...func() apitest.Response) []int {
	statuses := make([]int, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { statuses[index] = sendRequest().Status })
	}
	group.Wait()
	return statuses
}

func TestManagerEditsVendor(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	member := apitest.Decode[api.Member](org.SM.UpdateMember(org.Vendor, apitest.Body{
		"trades": []string{"carpet", "paint"}, "company": " Coat & Co. ", "daily_capacity": 6,
	}))

	assert.Equal(t, []domain.Trade{"carpet", "paint"}, member.Trades)
	assert.Equal(t, "Coat & Co.", member.Name)
	assert.Equal(t, 6, member.DailyCapacity)
}

func TestVendorNeedsTrade(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.PM.UpdateMember(org.Tech, apitest.Body{"role": "vendor"}).RequireError(http.StatusBadRequest, "trade_required")
}

func TestDemotionAppliesToExistingToken(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.PM.UpdateMember(org.SM, apitest.Body{"role": "tech"}).RequireSuccess()

	org.SM.Send(http.MethodGet, "/properties", nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestUpdateBeyondActorsAccessIsForbidden(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	limitedPM, otherSM := org.AddMember("Sam Reed", domain.RolePM), org.AddMember("Ana Ruiz", domain.RoleSM)
	inactiveSM := org.AddMember("Kim Lee", domain.RoleSM)
	bothIDs := []uuid.UUID{org.Property.ID, org.CreateProperty("Cedar Ridge", "America/Chicago").ID}
	org.PM.UpdateMember(otherSM, apitest.Body{"property_ids": bothIDs}).RequireSuccess()
	org.PM.UpdateMember(org.Vendor, apitest.Body{"property_ids": bothIDs}).RequireSuccess()
	org.PM.UpdateMember(inactiveSM, apitest.Body{"property_ids": bothIDs, "active": false}).RequireSuccess()

	testCases := map[string]struct {
		actor, member *apitest.Client
		update        apitest.Body
	}{
		"worker edits themselves":                {org.Tech, org.Tech, apitest.Body{"daily_capacity": 1}},
		"sm deactivates an sm":                   {org.SM, otherSM, apitest.Body{"active": false}},
		"sm deactivates themselves":              {org.SM, org.SM, apitest.Body{"active": false}},
		"sm demotes an sm":                       {org.SM, otherSM, apitest.Body{"role": "tech"}},
		"sm promotes themselves":                 {org.SM, org.SM, apitest.Body{"role": "pm"}},
		"sm takes another property":              {org.SM, org.SM, apitest.Body{"property_ids": bothIDs}},
		"sm promotes a worker to pm":             {org.SM, org.Tech, apitest.Body{"role": "pm"}},
		"sm promotes across properties":          {org.SM, org.Vendor, apitest.Body{"role": "sm"}},
		"limited pm edits an unlimited pm":       {limitedPM, org.PM, apitest.Body{"daily_capacity": 1}},
		"limited pm takes all properties":        {limitedPM, limitedPM, apitest.Body{"all_properties": true}},
		"limited pm empties their own list":      {limitedPM, limitedPM, apitest.Body{"property_ids": []uuid.UUID{}}},
		"limited pm promotes across properties":  {limitedPM, otherSM, apitest.Body{"role": "pm"}},
		"limited pm reactivates a wider manager": {limitedPM, inactiveSM, apitest.Body{"active": true}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, http.StatusForbidden, testCase.actor.UpdateMember(testCase.member, testCase.update).Status)
		})
	}
}

func TestMemberOfAnotherOrganizationIsNotFound(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateOrganization().PM.UpdateMember(org.Tech, apitest.Body{"active": false}).RequireError(http.StatusNotFound, "not_found")
}

func TestPropertyOfAnotherOrganizationCannotBeGranted(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.PM.UpdateMember(org.SM, apitest.Body{"property_ids": []uuid.UUID{org.CreateOrganization().Property.ID}}).
		RequireError(http.StatusForbidden, "grant_too_broad")
}

func TestUpdateKeepsPropertiesThatActorDoesNotManage(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	otherID := org.CreateProperty("Cedar Ridge", "America/Chicago").ID
	org.PM.UpdateMember(org.SM, apitest.Body{"property_ids": []uuid.UUID{org.Property.ID, otherID}}).RequireSuccess()

	response := org.AddMember("Sam Reed", domain.RolePM).UpdateMember(org.SM, apitest.Body{"property_ids": []uuid.UUID{}})

	assert.Equal(t, []uuid.UUID{otherID}, apitest.Decode[api.Member](response).PropertyIDs)
}

func TestRemovingLimitedManagersLastPropertyIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.PM.UpdateMember(org.AddMember("Sam Reed", domain.RolePM), apitest.Body{"property_ids": []uuid.UUID{}}).
		RequireError(http.StatusBadRequest, "property_required")
}

func TestLimitingManagerNeedsProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.PM.UpdateMember(org.AddUnlimitedManager(), apitest.Body{"all_properties": false}).
		RequireError(http.StatusBadRequest, "property_required")
}

func TestLastUnlimitedManagerKeepsAccess(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.AddMember("Sam Reed", domain.RolePM)

	for _, update := range []apitest.Body{{"active": false}, {"role": "sm"}, {"property_ids": []uuid.UUID{org.Property.ID}}} {
		org.PM.UpdateMember(org.PM, update).RequireError(http.StatusConflict, "last_property_manager")
	}
}

func TestOnlyOneOfTwoMutualDemotionsSucceeds(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	secondPM := org.AddUnlimitedManager()

	statuses := sendConcurrently(
		func() apitest.Response { return org.PM.UpdateMember(secondPM, apitest.Body{"role": "sm"}) },
		func() apitest.Response { return secondPM.UpdateMember(org.PM, apitest.Body{"role": "sm"}) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusForbidden}, statuses)
}

func TestOnlyOneOfTwoLastManagersLeaves(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	secondPM := org.AddUnlimitedManager()

	statuses := sendConcurrently(
		func() apitest.Response { return org.PM.UpdateMember(org.PM, apitest.Body{"active": false}) },
		func() apitest.Response { return secondPM.UpdateMember(secondPM, apitest.Body{"active": false}) },
	)

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestMemberListMarksWhomServiceManagerCanEdit(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	actual := map[string]bool{}
	for _, member := range apitest.Get[api.MemberList](org.SM, "/members").Items {
		actual[member.Name] = member.Editable
	}

	assert.Equal(t, map[string]bool{"Priya Mehta": false, "Dana Ortiz": true, "Luis Vega": true, "Metro Floors": true}, actual)
}
