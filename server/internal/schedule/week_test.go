package schedule_test

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func listWeekTrades(week api.ScheduleWeek) []domain.Trade {
	var trades []domain.Trade
	for _, turn := range week.Items {
		for _, task := range turn.Tasks {
			trades = append(trades, task.Trade)
		}
	}
	return trades
}

func TestDefaultWeekFollowsPropertyDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SetTime("2027-01-17T23:00:00-08:00")

	assert.Equal(t, "2027-01-11", apitest.Get[api.ScheduleWeek](org.SM, "/schedule").StartDate.String())
}

func TestWeekEndsOnSunday(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-16")

	assert.Equal(t, []domain.Trade{"maintenance"}, listWeekTrades(apitest.Get[api.ScheduleWeek](org.SM, "/schedule")))
}

func TestOnlyCurrentWeekIncludesEarlierUnfinishedTasks(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn("2027-01-01").FinishTasks(domain.TradeMaintenance)

	assert.Equal(t, []domain.Trade{"carpet", "inspection"}, listWeekTrades(apitest.Get[api.ScheduleWeek](org.SM, "/schedule")))
	assert.Empty(t, apitest.Get[api.ScheduleWeek](org.SM, "/schedule?date=2027-01-20").Items)
}

func TestWeekIncludesMoveInOfLeasedTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.CreateTurn(today, apitest.Body{"lease_date": "2027-02-03"}).FinishAllTasks()

	assert.Len(t, apitest.Get[api.ScheduleWeek](org.SM, "/schedule?date=2027-02-01").Items, 1)
}

func TestWeekOmitsCancelledTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	apitest.Post[api.Turn](org.SM, org.CreateTurn(today).Path+"/cancel", apitest.Body{"reason": "Renewed"})

	assert.Empty(t, apitest.Get[api.ScheduleWeek](org.SM, "/schedule").Items)
}

func TestWorkingDatesFollowPropertyCalendar(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	apitest.Patch[api.Property](org.SM, "/properties/"+org.Property.ID.String(),
		apitest.Body{"working_days": []int{1, 6}, "non_working_dates": []string{today}})

	assert.Equal(t, []civil.Date{apitest.ParseDate("2027-01-16")}, apitest.Get[api.ScheduleWeek](org.SM, "/schedule").WorkingDates)
}
