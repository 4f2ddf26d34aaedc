package domain

import "cloud.google.com/go/civil"

// Segment is a part of a turn's days to ready: a Trade, or a time in which no trade works.
type Segment string

// The segments that are not trades.
const (
	SegmentWaitingToStart Segment = "waiting_to_start"
	SegmentBetweenTrades  Segment = "between_trades"
)

// Segments lists every segment in the usual order of a turn.
var Segments = []Segment{
	SegmentWaitingToStart, Segment(TradeMaintenance), Segment(TradePaint), Segment(TradeCleaning),
	Segment(TradeCarpet), Segment(TradeOther), SegmentBetweenTrades, Segment(TradeInspection),
}

// WorkPeriod holds the first and last date on which a task was under way.
type WorkPeriod struct {
	Trade     Trade
	StartDate civil.Date
	EndDate   civil.Date
}

// CalculateDurationBreakdown divides the daysToReady days after moveOutDate among the segments. Tasks
// that overlap share a day equally, so the values always add up to daysToReady.
func CalculateDurationBreakdown(moveOutDate civil.Date, daysToReady int, periods []WorkPeriod) map[Segment]float64 {
	daysBySegment := map[Segment]float64{}
	for dayNumber := 1; dayNumber <= daysToReady; dayNumber++ {
		segments := listSegmentsOnDate(moveOutDate.AddDays(dayNumber), periods)
		for _, segment := range segments {
			daysBySegment[segment] += 1 / float64(len(segments))
		}
	}
	return daysBySegment
}

// listSegmentsOnDate counts an idle date after the last trade as inspection, which the turn then awaits.
func listSegmentsOnDate(date civil.Date, periods []WorkPeriod) []Segment {
	var activeSegments []Segment
	hasEarlierWork, hasLaterTrade := false, false
	for _, period := range periods {
		switch {
		case period.EndDate.Before(date):
			hasEarlierWork = true
		case period.StartDate.After(date):
			hasLaterTrade = hasLaterTrade || period.Trade != TradeInspection
		default:
			activeSegments = append(activeSegments, Segment(period.Trade))
		}
	}

	switch {
	case len(activeSegments) > 0:
		return activeSegments
	case !hasEarlierWork:
		return []Segment{SegmentWaitingToStart}
	case hasLaterTrade:
		return []Segment{SegmentBetweenTrades}
	default:
		return []Segment{Segment(TradeInspection)}
	}
}
