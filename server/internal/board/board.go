// Package board lists turns for the board.
package board

import (
	"context"
	"encoding/json"
	"fmt"
	"runtime"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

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
	pool *db.Pool
	// unscopedSlots bounds memory: a board of all properties takes about 12 MiB per 2,000 turns.
	unscopedSlots *semaphore.Weighted
}

// NewHandler returns a Handler.
func NewHandler(pool *db.Pool) Handler {
	return Handler{pool: pool, unscopedSlots: semaphore.NewWeighted(int64(max(2, runtime.GOMAXPROCS(0)/2)))}
}

// ListTurns implements GET /turns.
func (h Handler) ListTurns(ctx context.Context, request api.ListTurnsRequestObject) (api.ListTurnsResponseObject, error) {
	after, err := parseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	if request.Params.PropertyID == nil && request.Params.UnitID == nil {
		if err := h.unscopedSlots.Acquire(ctx, 1); err != nil {
			return nil, fmt.Errorf("wait to list turns of all properties: %w", err)
		}
		// ctx ends after the response is encoded, which is when most of the memory is in use.
		context.AfterFunc(ctx, func() { h.unscopedSlots.Release(1) })
	}
	list, err := db.Read(ctx, h.pool, db.Managers, func(tx *db.Tx) (api.TurnList, error) {
		return loadPage(ctx, tx, request.Params, after)
	})
	return api.ListTurns200JSONResponse(list), err
}

func loadPage(ctx context.Context, tx *db.Tx, params api.ListTurnsParams, after cursor) (api.TurnList, error) {
	stages := optional.GetOr(params.Stage, openStages)
	pageSize := optional.GetOr(params.Limit, defaultPageSize)
	propertyIDs := tx.Actor.GetPropertyFilter(params.PropertyID)
	// One property's turns are so few that checking the other filters is faster than planning for them.
	if len(propertyIDs) == 1 {
		if err := tx.UseGenericPlans(ctx); err != nil {
			return api.TurnList{}, err
		}
	}
	rows, err := tx.ListBoardTurns(ctx, db.ListBoardTurnsParams{
		Stages:       db.ConvertRows(stages, func(stage domain.Stage) string { return string(stage) }),
		PropertyIDs:  propertyIDs,
		UnitID:       params.UnitID,
		AssigneeID:   params.AssigneeID,
		Search:       optional.GetTrimmed(params.Search),
		Overdue:      optional.Get(params.Overdue),
		Blocked:      optional.Get(params.Blocked),
		PreLeased:    optional.Get(params.PreLeased),
		Sort:         string(optional.GetOr(params.Sort, api.ListTurnsParamsSortDeadline)),
		AfterSortKey: after.sortKey,
		AfterID:      after.turnID,
		RowLimit:     pageSize + 1,
	})
	if err != nil {
		return api.TurnList{}, fmt.Errorf("list turns in stages %v: %w", stages, err)
	}

	list := api.TurnList{StageTotals: []api.StageTotal{}}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		list.NextCursor = new(formatCursor(rows[pageSize-1].SortKey, rows[pageSize-1].ID))
	}
	if list.Items, err = loadItems(ctx, tx, rows); err != nil {
		return api.TurnList{}, err
	}
	if params.Cursor == nil {
		list.StageTotals, err = convertTotals(rows, stages)
	}
	return list, err
}

func loadItems(ctx context.Context, tx *db.Tx, rows []db.ListBoardTurnsRow) ([]api.BoardTurn, error) {
	if err := tx.UseGenericPlans(ctx); err != nil {
		return nil, err
	}
	tasks, err := tx.ListBoardTasks(ctx, db.ConvertRows(rows, func(row db.ListBoardTurnsRow) uuid.UUID { return row.ID }))
	if err != nil {
		return nil, fmt.Errorf("list tasks of %d turns: %w", len(rows), err)
	}
	tasksByTurn := db.GroupRows(tasks, func(task db.ListBoardTasksRow) uuid.UUID { return task.TurnID })
	return db.ConvertRows(rows, func(row db.ListBoardTurnsRow) api.BoardTurn { return convertTurn(row, tasksByTurn[row.ID]) }), nil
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
