package portfolio_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func getInsights(org *apitest.Organization) api.PropertyInsights {
	return apitest.Get[api.PropertyInsights](org.SM, "/properties/"+org.Property.ID.String()+"/insights")
}

func TestFinishedAverageIgnoresFreshMoveOuts(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-01").FinishAllTasks()

	org.CreateTurn("2027-01-11")

	insights := getInsights(org)
	assert.Equal(t, new(5.0), insights.Summary.AverageDaysToReady)
	assert.Equal(t, new(10.0), insights.FinishedAverageDays)
}

func TestDurationBreakdownAveragesFinishedTurns(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11").FinishAllTasks()
	turn := org.CreateTurn("2027-01-08")
	turn.FinishTasks(domain.TradeMaintenance, domain.TradeCarpet)
	org.AdvanceTime(apitest.Day)

	turn.FinishTasks(domain.TradeInspection)

	expected := []api.DurationSegment{
		{Segment: "waiting_to_start", AverageDays: 1},
		{Segment: "maintenance", AverageDays: 0.25},
		{Segment: "carpet", AverageDays: 0.25},
		{Segment: "inspection", AverageDays: 0.5},
	}
	assert.Equal(t, expected, getInsights(org).DurationBreakdown)
}

func TestLossSplitsAtReadyDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-01").FinishAllTasks()

	org.AdvanceTime(4 * apitest.Day)

	insights := getInsights(org)
	assert.EqualValues(t, 48000, insights.LossBeforeReadyCents)
	assert.EqualValues(t, 19200, insights.LossWhileReadyCents)
}

func TestOnTimeCountUsesOriginalDeadline(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-04").FinishAllTasks()
	extendedTurn := org.CreateTurn("2027-01-03")
	apitest.Patch[api.Turn](org.SM, extendedTurn.Path, apitest.Body{"deadline": "2027-01-15", "reason": "Back order"})

	extendedTurn.FinishAllTasks()

	assert.Equal(t, 1, getInsights(org).OnTimeTurnCount)
}
