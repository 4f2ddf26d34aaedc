package schedule

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/turnchange"
)

// ListBlockers implements GET /blockers.
func (h Handler) ListBlockers(ctx context.Context, request api.ListBlockersRequestObject) (api.ListBlockersResponseObject, error) {
	turns, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]openTurn, error) {
		return loadOpenTurns(ctx, tx, request.Params.PropertyID)
	})

	list := api.ListBlockers200JSONResponse{Items: []api.Blocker{}, AtRiskItems: []api.Blocker{}}
	now := h.Pool.Now()
	for _, turn := range turns {
		if causes := turn.listBlockingCauses(); len(causes) > 0 {
			list.Items = append(list.Items, convertBlocker(turn, causes))
			list.DailyLossCents += turn.DailyLossCents
		} else if causes := turn.listRiskCauses(now); len(causes) > 0 {
			list.AtRiskItems = append(list.AtRiskItems, convertBlocker(turn, causes))
		}
	}
	return list, err
}

func loadOpenTurns(ctx context.Context, tx *db.Tx, propertyID *uuid.UUID) ([]openTurn, error) {
	calendars, err := loadCalendars(ctx, tx, propertyID)
	if err != nil {
		return nil, err
	}
	rows, err := tx.ListBlockerCandidates(ctx, slices.Collect(maps.Keys(calendars)))
	if err != nil {
		return nil, fmt.Errorf("list open turns: %w", err)
	}
	turnIDs := db.ConvertRows(rows, func(row db.ListBlockerCandidatesRow) uuid.UUID { return row.ID })
	tasks, err := tx.ListUnfinishedTasksOfTurns(ctx, turnIDs)
	if err != nil {
		return nil, fmt.Errorf("list unfinished tasks: %w", err)
	}
	punchItems, err := tx.ListOpenPunchItemTasks(ctx, turnIDs)
	if err != nil {
		return nil, fmt.Errorf("list open punch items: %w", err)
	}

	tasksByTurn := db.GroupRows(tasks, getTurnID)
	punchItemsByTurn := db.GroupRows(punchItems, func(item db.ListOpenPunchItemTasksRow) uuid.UUID { return item.TurnID })
	return db.ConvertRows(rows, func(row db.ListBlockerCandidatesRow) openTurn {
		taskStates := db.ConvertRows(tasksByTurn[row.ID], turnchange.ConvertTaskState)
		readyDate := domain.CalculateForecast(calendars[row.PropertyID].Calendar, row.Today, taskStates).ReadyDate
		return openTurn{
			ListBlockerCandidatesRow: row,
			unfinishedTasks:          tasksByTurn[row.ID],
			openPunchItems:           punchItemsByTurn[row.ID],
			forecastReadyDate:        readyDate,
			risk:                     domain.AssessRisk(readyDate, row.Deadline, row.LeaseDate),
		}
	}), nil
}

func convertBlocker(turn openTurn, causes []api.BlockerCause) api.Blocker {
	return api.Blocker{
		TurnID:            turn.ID,
		PropertyID:        turn.PropertyID,
		UnitNumber:        turn.UnitNumber,
		PropertyName:      turn.PropertyName,
		Today:             turn.Today,
		Deadline:          turn.Deadline,
		LeaseDate:         turn.LeaseDate,
		ForecastReadyDate: turn.forecastReadyDate,
		Risk:              turn.risk,
		DailyLossCents:    turn.DailyLossCents,
		Causes:            causes,
	}
}
