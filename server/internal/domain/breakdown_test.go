package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"turnstead/internal/domain"
)

func createWorkPeriod(trade domain.Trade, startDay, endDay int) domain.WorkPeriod {
	return domain.WorkPeriod{Trade: trade, StartDate: createJanuaryDate(startDay), EndDate: createJanuaryDate(endDay)}
}

func TestBreakdownAssignsEachDayToItsSegment(t *testing.T) {
	t.Parallel()
	periods := []domain.WorkPeriod{createWorkPeriod("paint", 3, 4), createWorkPeriod("carpet", 8, 8), createWorkPeriod("inspection", 10, 10)}

	actual := domain.CalculateDurationBreakdown(createJanuaryDate(1), 9, periods)

	assert.Equal(t, map[domain.Segment]float64{"waiting_to_start": 1, "paint": 2, "between_trades": 3, "carpet": 1, "inspection": 2}, actual)
}

func TestOverlappingTradesShareADay(t *testing.T) {
	t.Parallel()
	periods := []domain.WorkPeriod{createWorkPeriod("maintenance", 2, 3), createWorkPeriod("paint", 3, 3)}

	actual := domain.CalculateDurationBreakdown(createJanuaryDate(1), 2, periods)

	assert.Equal(t, map[domain.Segment]float64{"maintenance": 1.5, "paint": 0.5}, actual)
}

func TestBreakdownAddsUpToDaysToReady(t *testing.T) {
	t.Parallel()
	periodGenerator := rapid.Custom(func(t *rapid.T) domain.WorkPeriod {
		trade := rapid.SampledFrom([]domain.Trade{"paint", "carpet", "inspection"}).Draw(t, "trade")
		startDay := rapid.IntRange(1, 31).Draw(t, "startDay")
		return createWorkPeriod(trade, startDay, rapid.IntRange(startDay, 31).Draw(t, "endDay"))
	})

	rapid.Check(t, func(t *rapid.T) {
		daysToReady := rapid.IntRange(0, 30).Draw(t, "daysToReady")
		periods := rapid.SliceOf(periodGenerator).Draw(t, "periods")

		totalDays := 0.0
		for _, days := range domain.CalculateDurationBreakdown(createJanuaryDate(5), daysToReady, periods) {
			totalDays += days
		}

		assert.InDelta(t, daysToReady, totalDays, 1e-9)
	})
}
