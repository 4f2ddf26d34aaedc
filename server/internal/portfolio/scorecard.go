package portfolio

import (
	"context"
	"time"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

const scorecardWindow = 90 * 24 * time.Hour

// ListScorecards implements GET /scorecards.
func (h Handler) ListScorecards(ctx context.Context, _ api.ListScorecardsRequestObject) (api.ListScorecardsResponseObject, error) {
	rows, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.ListScorecardsRow, error) {
		return tx.ListScorecards(ctx, tx.Now.Add(-scorecardWindow))
	})
	return api.ListScorecards200JSONResponse{Items: db.ConvertRows(rows, convertScorecard)}, err
}

func convertScorecard(row db.ListScorecardsRow) api.Scorecard {
	return api.Scorecard{
		UserID:               row.AssigneeID,
		AssignedCount:        row.AssignedCount,
		AcceptedCount:        row.AcceptedCount,
		AverageHoursToAccept: row.AverageHoursToAccept,
		DeclinedCount:        row.DeclinedCount,
		FinishedCount:        row.FinishedCount,
		OnTimeCount:          row.OnTimeCount,
		ReworkCount:          row.ReworkCount,
	}
}
