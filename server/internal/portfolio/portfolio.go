// Package portfolio ranks properties and assignees by their results.
package portfolio

import (
	"cmp"
	"context"
	"slices"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

// Handler serves the portfolio operations.
type Handler struct {
	Pool *db.Pool
}

// GetPortfolio implements GET /portfolio.
func (h Handler) GetPortfolio(ctx context.Context, _ api.GetPortfolioRequestObject) (api.GetPortfolioResponseObject, error) {
	results, err := db.Read(ctx, h.Pool, db.PropertyManagers, func(tx *db.Tx) ([]propertyResult, error) {
		return loadResults(ctx, tx, nil)
	})

	items := db.ConvertRows(results, convertItem)
	// A property without an average sorts after one whose average is 0.
	slices.SortStableFunc(items, func(a, b api.PortfolioItem) int {
		return cmp.Compare(optional.GetOr(b.AverageDaysToReady, -1), optional.GetOr(a.AverageDaysToReady, -1))
	})
	return api.GetPortfolio200JSONResponse{Items: items, Totals: calculateTotals(results), Trend: calculateTrend(results)}, err
}

func convertItem(result propertyResult) api.PortfolioItem {
	ranked := result.getRankedSample()
	isOverTarget := ranked.dayCount > result.TargetDays*ranked.turnCount
	return api.PortfolioItem{
		PropertyID:         result.ID,
		PropertyName:       result.Name,
		TargetDays:         result.TargetDays,
		AverageDaysToReady: ranked.getAverage(),
		TurnCount:          ranked.turnCount,
		ActiveTurnCount:    result.ActiveTurnCount,
		OverdueCount:       result.OverdueCount,
		OpenLossCents:      result.OpenLossCents,
		OverTarget:         isOverTarget,
		NeedsAttention:     isOverTarget || result.OverdueCount > 0,
	}
}

func calculateTotals(results []propertyResult) api.PortfolioTotals {
	var totals api.PortfolioTotals
	var actual, target daySample
	for _, result := range results {
		ranked := result.getRankedSample()
		actual = mergeSamples(actual, ranked)
		target = mergeSamples(target, daySample{turnCount: ranked.turnCount, dayCount: result.TargetDays * ranked.turnCount})
		totals.ActiveTurnCount += result.ActiveTurnCount
		totals.OverdueCount += result.OverdueCount
		totals.OpenLossCents += result.OpenLossCents
	}
	totals.TurnCount, totals.AverageDaysToReady, totals.TargetDays = actual.turnCount, actual.getAverage(), target.getAverage()
	return totals
}
