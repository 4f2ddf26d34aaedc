// Package board lists turns for the board.
package board

import (
	"context"
	"encoding/json"
	"fmt"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

const defaultPageSize = 500

var openStages = []domain.Stage{
	domain.StageNotice, domain.StageVacant, domain.StageInProgress, domain.StageInspection, domain.StageReady,
}

// Handler serves the board operations.
type Handler struct {
	Pool *db.Pool
}

// ListTurns implements GET /turns.
func (h Handler) ListTurns(ctx context.Context, request api.ListTurnsRequestObject) (api.ListTurnsResponseObject, error) {
	params := request.Params
	afterSortKey, afterID, err := parseCursor(params.Cursor)
	if err != nil {
		return nil, err
	}
	stages := optional.GetOr(params.Stage, openStages)
	pageSize := optional.GetOr(params.Limit, defaultPageSize)
	rows, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.ListBoardTurnsRow, error) {
		return tx.ListBoardTurns(ctx, db.ListBoardTurnsParams{
			Stages:       db.ConvertRows(stages, func(stage domain.Stage) string { return string(stage) }),
			PropertyID:   params.PropertyID,
			UnitID:       params.UnitID,
			AssigneeID:   params.AssigneeID,
			Search:       optional.GetTrimmed(params.Search),
			Overdue:      optional.Get(params.Overdue),
			Blocked:      optional.Get(params.Blocked),
			PreLeased:    optional.Get(params.PreLeased),
			Sort:         string(optional.GetOr(params.Sort, api.ListTurnsParamsSortDeadline)),
			AfterSortKey: afterSortKey,
			AfterID:      afterID,
			RowLimit:     pageSize + 1,
		})
	})
	if err != nil {
		return nil, fmt.Errorf("list turns in stages %v: %w", stages, err)
	}

	list := api.TurnList{Items: db.ConvertRows(rows[:min(pageSize, len(rows))], convertTurn), StageTotals: []api.StageTotal{}}
	if len(rows) > pageSize {
		list.NextCursor = new(formatCursor(rows[pageSize-1].SortKey, rows[pageSize-1].ID))
	}
	if params.Cursor == nil {
		list.StageTotals, err = convertTotals(rows, stages)
	}
	return api.ListTurns200JSONResponse(list), err
}

// convertTotals returns one total for each of stages, which is zero for a stage without matching turns.
func convertTotals(rows []db.ListBoardTurnsRow, stages []domain.Stage) ([]api.StageTotal, error) {
	var totalsByStage map[domain.Stage]api.StageTotal
	if len(rows) > 0 {
		if err := json.Unmarshal(rows[0].TotalsByStage, &totalsByStage); err != nil {
			return nil, fmt.Errorf("decode totals_by_stage: %w", err)
		}
	}
	return db.ConvertRows(stages, func(stage domain.Stage) api.StageTotal {
		total := totalsByStage[stage]
		total.Stage = stage
		return total
	}), nil
}
