package board_test

import (
	"net/http"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func listTurns(client *apitest.Client, query string) api.TurnList {
	return apitest.Get[api.TurnList](client, "/turns?"+query)
}

func listUnitNumbers(client *apitest.Client, query string) []string {
	unitNumbers := []string{}
	for _, turn := range listTurns(client, query).Items {
		unitNumbers = append(unitNumbers, turn.UnitNumber)
	}
	return unitNumbers
}

func createNumberedTurn(org *apitest.Organization, unitNumber string) {
	turn := org.CreateTurn("2027-01-11")
	apitest.Patch[api.Unit](org.PM, "/units/"+turn.UnitID.String(), apitest.Body{"number": unitNumber})
}

func cancelTurn(org *apitest.Organization, turn apitest.Turn) {
	apitest.Post[api.Turn](org.SM, turn.Path+"/cancel", apitest.Body{"reason": "Renewed"})
}

func TestListedTurnHasItsFiguresAndForecast(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")
	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusDeclined)

	expected := api.BoardTurn{
		ID: turn.ID, PropertyID: org.Property.ID, PropertyName: "Maple Court", Today: apitest.ParseDate("2027-01-11"),
		UnitID: turn.UnitID, UnitNumber: "101", FloorPlan: "1 bd / 1 ba", Stage: domain.StageVacant,
		MoveOutDate: apitest.ParseDate("2027-01-01"), Deadline: apitest.ParseDate("2027-01-08"),
		DaysSinceMoveOut: 10, DaysVacant: 10, DaysToReady: 10, DaysOverdue: 3, VacancyLossCents: 48000,
		BlockerCategory: "other", ForecastReadyDate: new(apitest.ParseDate("2027-01-18")), Risk: new(domain.RiskAtRisk),
		Tasks: []api.BoardTask{
			{Trade: domain.TradeMaintenance, Status: domain.StatusAssigned, HasAssignee: true},
			{Trade: domain.TradeCarpet, Status: domain.StatusDeclined},
			{Trade: domain.TradeInspection, Status: domain.StatusAssigned, HasAssignee: true},
		},
	}
	assert.Equal(t, []api.BoardTurn{expected}, listTurns(org.SM, "").Items)
}

func TestReadyTurnHasNoForecastOrWithdrawnTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	apitest.Post[api.Turn](org.SM, org.CreateTurn("2027-01-01").Path+"/advance", apitest.Body{"stage": "ready", "reason": "Clean"})

	actual := listTurns(org.SM, "").Items[0]

	assert.Nil(t, actual.ForecastReadyDate)
	assert.Nil(t, actual.Risk)
	assert.Equal(t, []api.BoardTask{}, actual.Tasks)
}

func TestFilters(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-01").SetTaskStatus(org.SM, domain.TradeCarpet, domain.StatusWithdrawn)
	org.SM.Send(http.MethodPut, org.CreateTurn("2027-01-11").Path+"/blocker", apitest.Body{"reason": "Leak"}).RequireSuccess()
	org.CreateTurn("2027-01-12", apitest.Body{"lease_date": "2027-02-01"})
	leasedTurn := org.CreateTurn("2027-01-02")
	apitest.Patch[api.Turn](org.SM, leasedTurn.Path, apitest.Body{"lease_date": "2027-01-05"})
	cancelTurn(org, org.CreateTurn("2027-01-03"))
	otherProperty := org.CreateProperty("Cedar Ridge", "America/Chicago")
	org.CreateTurnAs(org.PM, "2027-01-13", apitest.Body{"unit_id": org.CreateUnit(otherProperty).ID, "tasks": []apitest.Body{}})

	for query, expected := range map[string][]string{
		"":                             {"101", "102", "103", "106"},
		"overdue=true":                 {"101"},
		"overdue=false":                {"101", "102", "103", "106"},
		"blocked=true":                 {"102"},
		"blocked=true&overdue=true":    {},
		"pre_leased=true":              {"103"},
		"pre_leased=true&stage=leased": {},
		"stage=vacant":                 {"101", "102"},
		"stage=leased&stage=cancelled": {"104", "105"},
		"search=03":                    {"103"},
		"search=%25":                   {},

		"property_id=" + otherProperty.ID.String():                        {"106"},
		"assignee_id=" + org.Vendor.UserID.String():                       {"102", "103"},
		"stage=vacant&stage=leased&unit_id=" + leasedTurn.UnitID.String(): {"104"},
	} {
		assert.Equal(t, expected, listUnitNumbers(org.PM, query), "query %q", query)
	}
}

func TestSearchIgnoresLetterCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	createNumberedTurn(org, "12B")

	assert.Equal(t, []string{"12B"}, listUnitNumbers(org.SM, "search=+2b+"))
}

func TestSorts(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-08")
	org.CreateTurn("2027-01-04", apitest.Body{"deadline": "2027-01-30", "lease_date": "2027-02-09"})
	org.CreateTurn("2027-01-06", apitest.Body{"lease_date": "2027-02-01"})

	for query, expected := range map[string][]string{
		"":                   {"103", "101", "102"},
		"sort=lease_date":    {"103", "102", "101"},
		"sort=loss":          {"102", "103", "101"},
		"sort=move_out_date": {"101", "103", "102"},
	} {
		assert.Equal(t, expected, listUnitNumbers(org.SM, query), "query %q", query)
	}
}

func TestPagesOfEqualTurnsFollowUnitNumbers(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	for _, unitNumber := range []string{"1108", "1108B", "204", "1108A"} {
		createNumberedTurn(org, unitNumber)
	}

	page := listTurns(org.SM, "limit=1")
	actual := []string{page.Items[0].UnitNumber}
	for range 3 {
		require.NotNil(t, page.NextCursor)
		page = listTurns(org.SM, "limit=1&cursor="+*page.NextCursor)
		actual = append(actual, page.Items[0].UnitNumber)
	}

	assert.Equal(t, []string{"204", "1108", "1108A", "1108B"}, actual)
	assert.Nil(t, page.NextCursor)
}

func TestNextPageSkipsNothingAfterAnEarlierTurnCloses(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	firstTurn := org.CreateTurn("2027-01-01")
	org.CreateTurn("2027-01-02")
	nextCursor := listTurns(org.SM, "sort=loss&limit=1").NextCursor

	cancelTurn(org, firstTurn)

	assert.Equal(t, []string{"102"}, listUnitNumbers(org.SM, "sort=loss&cursor="+*nextCursor))
}

func TestTotalsCoverAllMatchingTurns(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	for _, moveOutDate := range []string{"2027-01-01", "2027-01-02", "2027-01-10"} {
		org.CreateTurn(moveOutDate)
	}

	actual := listTurns(org.SM, "stage=notice&stage=vacant&overdue=true&limit=1").StageTotals

	assert.Equal(t, []api.StageTotal{
		{Stage: domain.StageNotice},
		{Stage: domain.StageVacant, TurnCount: 2, VacancyLossCents: 91200},
	}, actual)
}

func TestTurnsOutsideTheManagersAccessAreNeitherListedNorCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateOrganization().CreateTurn("2027-01-01")
	org := server.CreateOrganization()
	otherProperty := org.CreateProperty("Cedar Ridge", "America/Chicago")
	org.CreateTurnAs(org.PM, "2027-01-01", apitest.Body{"unit_id": org.CreateUnit(otherProperty).ID})

	expected := api.TurnList{Items: []api.BoardTurn{}, StageTotals: []api.StageTotal{{Stage: domain.StageVacant}}}
	assert.Equal(t, expected, listTurns(org.SM, "stage=vacant"))
}

func TestWorkersCannotListTurns(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for _, worker := range []*apitest.Client{org.Tech, org.Vendor} {
		worker.Send(http.MethodGet, "/turns", nil).RequireError(http.StatusForbidden, "forbidden")
	}
}

func TestInvalidParametersAreRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for _, query := range []string{
		"stage=painted", "sort=rent", "limit=0", "limit=5001", "property_id=7", "overdue=maybe", "cursor=abc",
		"search=%00", "search=%FF", "search=" + strings.Repeat("1", 41),
	} {
		assert.Equal(t, http.StatusBadRequest, org.SM.Send(http.MethodGet, "/turns?"+query, nil).Status, "query %q", query)
	}
}

func TestFailedBoardRequestsReleaseTheirSlots(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	for range runtime.GOMAXPROCS(0) + 1 {
		org.Tech.Send(http.MethodGet, "/turns", nil).RequireError(http.StatusForbidden, "forbidden")
	}

	org.PM.Send(http.MethodGet, "/turns", nil).RequireSuccess()
}
