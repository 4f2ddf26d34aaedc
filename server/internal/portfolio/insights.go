package portfolio

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

// GetPropertyInsights implements GET /properties/{id}/insights.
func (h Handler) GetPropertyInsights(ctx context.Context, request api.GetPropertyInsightsRequestObject) (api.GetPropertyInsightsResponseObject, error) {
	insights, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.PropertyInsights, error) {
		return loadInsights(ctx, tx, request.ID)
	})
	return api.GetPropertyInsights200JSONResponse(insights), err
}

func loadInsights(ctx context.Context, tx *db.Tx, propertyID uuid.UUID) (api.PropertyInsights, error) {
	results, err := loadResults(ctx, tx, &propertyID)
	if err != nil {
		return api.PropertyInsights{}, err
	}
	if len(results) == 0 {
		return api.PropertyInsights{}, apperror.ErrNotFound
	}
	turns, err := tx.ListRecentlyReadyTurns(ctx, propertyID)
	if err != nil {
		return api.PropertyInsights{}, fmt.Errorf("list ready turns of property %s: %w", propertyID, err)
	}
	breakdown, err := loadDurationBreakdown(ctx, tx, turns)
	if err != nil {
		return api.PropertyInsights{}, err
	}

	finished := results[0].getFinishedSample()
	insights := api.PropertyInsights{
		Summary:              convertItem(results[0]),
		Trend:                calculateTrend(results),
		FinishedTurnCount:    finished.turnCount,
		FinishedAverageDays:  finished.getAverage(),
		DurationBreakdown:    breakdown,
		LossBeforeReadyCents: results[0].UnfinishedLossCents,
	}
	for _, turn := range turns {
		insights.LossBeforeReadyCents += turn.LossBeforeReadyCents
		insights.LossWhileReadyCents += turn.VacancyLossCents - turn.LossBeforeReadyCents
		if !turn.MoveOutDate.AddDays(turn.DaysToReady).After(turn.OriginalDeadline) {
			insights.OnTimeTurnCount++
		}
	}
	return insights, nil
}

// loadDurationBreakdown returns the average days of each segment on which turns spent time.
func loadDurationBreakdown(ctx context.Context, tx *db.Tx, turns []db.ListRecentlyReadyTurnsRow) ([]api.DurationSegment, error) {
	rows, err := tx.ListWorkPeriods(ctx, db.ConvertRows(turns, func(turn db.ListRecentlyReadyTurnsRow) uuid.UUID { return turn.ID }))
	if err != nil {
		return nil, fmt.Errorf("list work periods of %d turns: %w", len(turns), err)
	}
	rowsByTurn := db.GroupRows(rows, func(row db.ListWorkPeriodsRow) uuid.UUID { return row.TurnID })

	totalDaysBySegment := map[domain.Segment]float64{}
	for _, turn := range turns {
		periods := db.ConvertRows(rowsByTurn[turn.ID], func(row db.ListWorkPeriodsRow) domain.WorkPeriod {
			return domain.WorkPeriod{Trade: row.Trade, StartDate: row.StartDate, EndDate: row.EndDate}
		})
		for segment, days := range domain.CalculateDurationBreakdown(turn.MoveOutDate, turn.DaysToReady, periods) {
			totalDaysBySegment[segment] += days
		}
	}

	breakdown := []api.DurationSegment{}
	for _, segment := range domain.Segments {
		if totalDays := totalDaysBySegment[segment]; totalDays > 0 {
			breakdown = append(breakdown, api.DurationSegment{Segment: segment, AverageDays: totalDays / float64(len(turns))})
		}
	}
	return breakdown, nil
}
