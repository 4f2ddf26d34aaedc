// Package turn schedules turns and serves a manager's actions on one turn.
package turn

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/punch"
	"turnstead/internal/turnchange"
)

// Handler serves the turn operations.
type Handler struct {
	Pool *db.Pool
}

// GetTurn implements GET /turns/{id}.
func (h Handler) GetTurn(ctx context.Context, request api.GetTurnRequestObject) (api.GetTurnResponseObject, error) {
	turn, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Turn, error) {
		return Load(ctx, tx, request.ID)
	})
	return api.GetTurn200JSONResponse(turn), err
}

// changeTurn applies a manager's action and returns the changed turn.
func (h Handler) changeTurn(ctx context.Context, turnID uuid.UUID, action turnchange.Action) (api.Turn, error) {
	return db.Write(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.Turn, error) {
		if err := turnchange.ApplyAsManager(ctx, tx, turnID, action); err != nil {
			return api.Turn{}, err
		}
		return Load(ctx, tx, turnID)
	})
}

// Load returns a turn that the acting manager may see, with its tasks, punch items and forecast.
func Load(ctx context.Context, tx *db.Tx, turnID uuid.UUID) (api.Turn, error) {
	if err := tx.UseGenericPlans(ctx); err != nil {
		return api.Turn{}, err
	}
	row, err := tx.GetTurnDetail(ctx, turnID)
	if err != nil {
		return api.Turn{}, fmt.Errorf("get turn %s: %w", turnID, err)
	}
	taskRows, err := tx.ListTurnDetailTasks(ctx, turnID)
	if err != nil {
		return api.Turn{}, fmt.Errorf("list tasks of turn %s: %w", turnID, err)
	}
	punchItems, err := punch.ListByTurns(ctx, tx, []uuid.UUID{turnID})
	if err != nil {
		return api.Turn{}, err
	}

	turn := convertTurn(row)
	turn.Tasks = db.ConvertRows(taskRows, convertTask)
	turn.PunchItems = punchItems
	if turn.Stage.Before(domain.StageReady) {
		addForecast(&turn, row.TurnMetric, taskRows)
	}
	return turn, nil
}

func addForecast(turn *api.Turn, metrics db.TurnMetric, taskRows []db.ListTurnDetailTasksRow) {
	calendar := domain.Calendar{WorkingDays: metrics.WorkingDays, NonWorkingDates: metrics.NonWorkingDates}
	taskStates := db.ConvertRows(taskRows, func(row db.ListTurnDetailTasksRow) domain.TaskState {
		return turnchange.ConvertTaskState(row.Task)
	})
	forecast := domain.CalculateForecast(calendar, metrics.Today, taskStates)

	turn.ForecastReadyDate = &forecast.ReadyDate
	turn.Risk = new(domain.AssessRisk(forecast.ReadyDate, metrics.Deadline, metrics.LeaseDate))
	if delay := forecast.Delay; delay != nil {
		turn.Delay = &api.Delay{Trade: delay.Trade, WorkingDayCount: delay.WorkingDayCount, LaterTaskCount: delay.LaterTaskCount}
	}
}

func convertTurn(row db.GetTurnDetailRow) api.Turn {
	metrics := row.TurnMetric
	return api.Turn{
		ID:                 metrics.ID,
		PropertyID:         metrics.PropertyID,
		PropertyName:       metrics.PropertyName,
		TimeZone:           metrics.TimeZone,
		Today:              metrics.Today,
		UnitID:             metrics.UnitID,
		UnitNumber:         row.UnitNumber,
		FloorPlan:          row.FloorPlan,
		Stage:              metrics.Stage,
		RollbackStage:      domain.FindRollbackStage(metrics.Stage, metrics.StageBeforeLease, metrics.MoveOutReached),
		MoveOutDate:        metrics.MoveOutDate,
		Deadline:           metrics.Deadline,
		OriginalDeadline:   metrics.OriginalDeadline,
		LeaseDate:          metrics.LeaseDate,
		CancelledDate:      metrics.CancelledDate,
		ReadyAt:            metrics.ReadyAt,
		DaysSinceMoveOut:   metrics.DaysSinceMoveOut,
		DaysVacant:         metrics.DaysVacant,
		DaysToReady:        metrics.DaysToReady,
		DaysOverdue:        metrics.DaysOverdue,
		MarketRentCents:    metrics.MarketRentCents,
		DailyLossCents:     metrics.DailyLossCents,
		VacancyLossCents:   metrics.VacancyLossCents,
		ProjectedLossCents: metrics.ProjectedLossCents,
		Blocked:            metrics.BlockedAt != nil,
		BlockerCategory:    metrics.BlockerCategory,
		BlockerReason:      metrics.BlockerReason,
		BlockedAt:          metrics.BlockedAt,
		BlockedByName:      row.BlockedByName,
	}
}

func convertTask(row db.ListTurnDetailTasksRow) api.TurnTask {
	return api.TurnTask{
		ID:                 row.Task.ID,
		Trade:              row.Task.Trade,
		Scope:              row.Task.Scope,
		AssigneeID:         row.Task.AssigneeID,
		AssigneeName:       row.AssigneeName,
		DueDate:            row.Task.DueDate,
		Status:             row.Task.Status,
		StartedAt:          row.Task.StartedAt,
		FinishedAt:         row.Task.FinishedAt,
		DeclinedByName:     row.DeclinedByName,
		DeclineReason:      row.Task.DeclineReason,
		InspectionFailedAt: row.Task.InspectionFailedAt,
	}
}
