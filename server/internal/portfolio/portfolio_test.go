package portfolio_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// createTurnAt schedules a turn at property as the pm. The clock starts on 2027-01-11.
func createTurnAt(org *apitest.Organization, property api.Property, moveOutDate string) apitest.Turn {
	return org.CreateTurnAs(org.PM, moveOutDate, apitest.Body{"unit_id": org.CreateUnit(property).ID})
}

func getPortfolio(org *apitest.Organization) api.Portfolio {
	return apitest.Get[api.Portfolio](org.PM, "/portfolio")
}

func listPropertyNames(portfolio api.Portfolio) []string {
	return db.ConvertRows(portfolio.Items, func(item api.PortfolioItem) string { return item.PropertyName })
}

func TestSlowestPropertyRanksFirstAndNoDataLast(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateProperty("Aspen Row", "America/Los_Angeles")
	org.CreateTurn("2027-01-11").FinishAllTasks()
	createTurnAt(org, org.CreateProperty("Willow Park", "America/Los_Angeles"), "2026-12-30").FinishAllTasks()

	assert.Equal(t, []string{"Willow Park", "Maple Court", "Aspen Row"}, listPropertyNames(getPortfolio(org)))
}

func TestAverageExactlyOnTargetNeedsNoAttention(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-03").FinishAllTasks()
	org.CreateTurn("2027-01-05").FinishAllTasks()

	assert.False(t, getPortfolio(org).Items[0].NeedsAttention)
}

func TestAverageOverTargetNeedsAttention(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-03").FinishAllTasks()
	org.CreateTurn("2027-01-04").FinishAllTasks()

	assert.True(t, getPortfolio(org).Items[0].NeedsAttention)
}

func TestOverdueTurnNeedsAttentionUnderTarget(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-08", apitest.Body{"deadline": "2027-01-10"})

	item := getPortfolio(org).Items[0]
	assert.False(t, item.OverTarget)
	assert.True(t, item.NeedsAttention)
}

func TestWindowCoversNinetyDaysIncludingToday(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-06").FinishAllTasks()

	var turnCounts []int
	for _, timestamp := range []string{apitest.StartTime, "2027-04-10T23:59:00-07:00", "2027-04-11T00:00:00-07:00"} {
		org.SetTime(timestamp)
		turnCounts = append(turnCounts, getPortfolio(org).Items[0].TurnCount)
	}

	assert.Equal(t, []int{1, 1, 0}, turnCounts)
}

func TestWindowEndsAtEachPropertysMidnight(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-06").FinishAllTasks()
	createTurnAt(org, org.CreateProperty("Hudson Lofts", "America/New_York"), "2027-01-01").FinishAllTasks()

	org.SetTime("2027-04-11T01:00:00-04:00")

	assert.Equal(t, new(5.0), getPortfolio(org).Totals.AverageDaysToReady)
}

func TestUnfinishedTurnCountsHoweverOld(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2026-09-13")

	assert.Equal(t, new(120.0), getPortfolio(org).Items[0].AverageDaysToReady)
}

func TestTurnBeforeMoveOutIsActiveButNotAveraged(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-12")

	item := getPortfolio(org).Items[0]
	assert.Equal(t, 1, item.ActiveTurnCount)
	assert.Nil(t, item.AverageDaysToReady)
}

func TestTurnCancelledAfterReadyIsExcluded(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")
	turn.FinishAllTasks()

	apitest.Post[api.Turn](org.SM, turn.Path+"/cancel", apitest.Body{"reason": "Sold"})

	assert.Nil(t, getPortfolio(org).Items[0].AverageDaysToReady)
}

func TestOpenLossIncludesReadyTurnsButNotLeasedOnes(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-01").FinishAllTasks()
	org.CreateTurn("2027-01-01", apitest.Body{"lease_date": "2027-01-20"}).FinishAllTasks()

	assert.EqualValues(t, 48000, getPortfolio(org).Totals.OpenLossCents)
}

func TestLimitedPropertyManagerSeesOnlyOwnProperties(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	createTurnAt(org, org.CreateProperty("Willow Park", "America/Los_Angeles"), "2026-12-30").FinishAllTasks()

	portfolio := apitest.Get[api.Portfolio](org.AddMember("Sam Reed", domain.RolePM), "/portfolio")

	assert.Equal(t, []string{"Maple Court"}, listPropertyNames(portfolio))
	assert.Zero(t, portfolio.Totals)
}

func TestTrendComparesLastFourWeeksWithEarlierOnes(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-01").FinishAllTasks()
	org.AdvanceTime(28 * apitest.Day)

	org.CreateTurn("2027-02-01").FinishAllTasks()

	assert.Equal(t, new(-3.0), getPortfolio(org).Trend.ChangeDays)
}

func TestTrendEndsWithCurrentWeek(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-01").FinishAllTasks()

	expected := []api.TrendWeek{{EndDate: apitest.ParseDate("2027-01-04")}, {EndDate: apitest.ParseDate("2027-01-11"), AverageDaysToReady: new(10.0)}}
	assert.Equal(t, expected, getPortfolio(org).Trend.Weeks[11:])
}
