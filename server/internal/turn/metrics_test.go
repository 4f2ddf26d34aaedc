package turn_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestLossAfterTenDays(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	assert.EqualValues(t, 48000, org.CreateTurn("2027-01-01").VacancyLossCents)
}

func TestLossStopsAtLeaseDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")

	apitest.Patch[api.Turn](org.SM, turn.Path, apitest.Body{"lease_date": "2027-01-05"})
	org.AdvanceTime(5 * apitest.Day)

	assert.EqualValues(t, 19200, turn.Reload().VacancyLossCents)
}

func TestLossStopsAtCancellation(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")

	apitest.Post[api.Turn](org.SM, turn.Path+"/cancel", apitest.Body{"reason": "Sold"})
	org.AdvanceTime(5 * apitest.Day)

	assert.EqualValues(t, 48000, turn.Reload().VacancyLossCents)
}

func TestLossIsZeroBeforeMoveOut(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	assert.Zero(t, org.CreateTurn("2027-01-20").VacancyLossCents)
}

func TestDailyRateIsNotRounded(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	turn := apitest.Patch[api.Turn](org.SM, org.CreateTurn("2026-12-12").Path, apitest.Body{"market_rent_cents": 150000})

	assert.EqualValues(t, 147945, turn.VacancyLossCents)
}

func TestFutureLeaseDateGivesLossSoFarAndTotal(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	turn := org.CreateTurn("2027-01-01", apitest.Body{"lease_date": "2027-01-21"})

	assert.EqualValues(t, 48000, turn.VacancyLossCents)
	assert.EqualValues(t, 96000, turn.ProjectedLossCents)
}

func TestEditingUnitRentDoesNotChangeLoss(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")

	apitest.Patch[api.Unit](org.SM, "/units/"+turn.UnitID.String(), apitest.Body{"market_rent_cents": 200000})

	assert.EqualValues(t, 48000, turn.Reload().VacancyLossCents)
}

func TestDaylightSavingStartDoesNotChangeDayCount(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-03-08")

	org.SetTime("2027-03-18T00:00:00-07:00")

	assert.Equal(t, 10, turn.Reload().DaysVacant)
	assert.EqualValues(t, 48000, turn.Reload().VacancyLossCents)
}

func TestDaysToReadyUsePropertyDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-04")
	org.SetTime("2027-01-12T02:00:00Z")

	turn.FinishAllTasks()
	org.AdvanceTime(3 * apitest.Day)

	assert.Equal(t, 7, turn.Reload().DaysToReady)
}

func TestOverdueStartsAtPropertyMidnight(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	for timestamp, expected := range map[string]int{"2027-01-18T23:30:00-08:00": 0, "2027-01-19T00:00:00-08:00": 1} {
		org.SetTime(timestamp)
		assert.Equal(t, expected, turn.Reload().DaysOverdue, timestamp)
	}
}

func TestDayCountFollowsEachPropertysTimeZone(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for timeZone, expected := range map[string]int{"America/Los_Angeles": 10, "UTC": 10, "Pacific/Auckland": 11} {
		unit := org.CreateUnit(org.CreateProperty(timeZone, timeZone))
		assert.Equal(t, expected, org.CreateTurnAs(org.PM, "2027-01-01", apitest.Body{"unit_id": unit.ID}).DaysVacant, timeZone)
	}
}

func TestLateTaskMovesForecastPastDeadline(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	org.AdvanceTime(2 * apitest.Day)

	actual := turn.Reload()
	assert.Equal(t, "2027-01-19", actual.ForecastReadyDate.String())
	assert.Equal(t, domain.RiskAtRisk, *actual.Risk)
	assert.Equal(t, &api.Delay{Trade: "maintenance", WorkingDayCount: 1, LaterTaskCount: 2}, actual.Delay)
}
