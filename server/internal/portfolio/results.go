package portfolio

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

const (
	daysPerWeek = 7
	// weekCount covers the 90 days of the recently_ready_turns view.
	weekCount       = 13
	recentWeekCount = 4
)

// daySample is the total days to ready of a number of turns.
type daySample struct {
	turnCount int
	dayCount  int
}

func mergeSamples(samples ...daySample) daySample {
	var merged daySample
	for _, sample := range samples {
		merged.turnCount += sample.turnCount
		merged.dayCount += sample.dayCount
	}
	return merged
}

func (s daySample) getAverage() *float64 {
	if s.turnCount == 0 {
		return nil
	}
	return new(float64(s.dayCount) / float64(s.turnCount))
}

type propertyResult struct {
	db.ListPortfolioPropertiesRow
	// finishedByWeek holds the turns made ready in each week, the latest week first.
	finishedByWeek [weekCount]daySample
}

func (r propertyResult) getFinishedSample() daySample {
	return mergeSamples(r.finishedByWeek[:]...)
}

func (r propertyResult) getRankedSample() daySample {
	return mergeSamples(r.getFinishedSample(), daySample{turnCount: r.UnfinishedTurnCount, dayCount: r.UnfinishedDayCount})
}

// loadResults returns the result of propertyID, or of each unarchived property by name when it is nil.
func loadResults(ctx context.Context, tx *db.Tx, propertyID *uuid.UUID) ([]propertyResult, error) {
	properties, err := tx.ListPortfolioProperties(ctx, propertyID)
	if err != nil {
		return nil, fmt.Errorf("list portfolio properties: %w", err)
	}
	weeks, err := tx.ListWeeklyReadyTotals(ctx, propertyID)
	if err != nil {
		return nil, fmt.Errorf("list weekly ready totals: %w", err)
	}

	weeksByProperty := db.GroupRows(weeks, func(week db.ListWeeklyReadyTotalsRow) uuid.UUID { return week.PropertyID })
	return db.ConvertRows(properties, func(property db.ListPortfolioPropertiesRow) propertyResult {
		result := propertyResult{ListPortfolioPropertiesRow: property}
		for _, week := range weeksByProperty[property.ID] {
			result.finishedByWeek[week.WeekIndex] = daySample{turnCount: week.TurnCount, dayCount: week.DayCount}
		}
		return result
	}), nil
}

// calculateTrend dates its weeks by the first property's today.
func calculateTrend(results []propertyResult) api.Trend {
	trend := api.Trend{Weeks: []api.TrendWeek{}}
	if len(results) == 0 {
		return trend
	}

	samples := make([]daySample, weekCount)
	for _, result := range results {
		for weekIndex, sample := range result.finishedByWeek {
			samples[weekIndex] = mergeSamples(samples[weekIndex], sample)
		}
	}
	for weekIndex, sample := range slices.Backward(samples) {
		endDate := results[0].Today.AddDays(-weekIndex * daysPerWeek)
		trend.Weeks = append(trend.Weeks, api.TrendWeek{EndDate: endDate, AverageDaysToReady: sample.getAverage()})
	}

	recent := mergeSamples(samples[:recentWeekCount]...).getAverage()
	earlier := mergeSamples(samples[recentWeekCount:]...).getAverage()
	if recent != nil && earlier != nil {
		trend.ChangeDays = new(*recent - *earlier)
	}
	return trend
}
