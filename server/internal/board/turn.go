package board

import (
	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

func convertTurn(row db.ListBoardTurnsRow) api.BoardTurn {
	tasks, taskStates := convertTasks(row)
	turn := api.BoardTurn{
		ID:               row.ID,
		PropertyID:       row.PropertyID,
		PropertyName:     row.PropertyName,
		Today:            row.Today,
		UnitID:           row.UnitID,
		UnitNumber:       row.UnitNumber,
		FloorPlan:        row.FloorPlan,
		Stage:            row.Stage,
		MoveOutDate:      row.MoveOutDate,
		Deadline:         row.Deadline,
		LeaseDate:        row.LeaseDate,
		CancelledDate:    row.CancelledDate,
		DaysSinceMoveOut: row.DaysSinceMoveOut,
		DaysVacant:       row.DaysVacant,
		DaysToReady:      row.DaysToReady,
		DaysOverdue:      row.DaysOverdue,
		VacancyLossCents: row.VacancyLossCents,
		Blocked:          row.BlockedAt != nil,
		BlockerCategory:  row.BlockerCategory,
		BlockerReason:    row.BlockerReason,
		Tasks:            tasks,
	}
	if row.Stage.Before(domain.StageReady) {
		calendar := domain.Calendar{WorkingDays: row.WorkingDays, NonWorkingDates: row.NonWorkingDates}
		readyDate := domain.CalculateForecast(calendar, row.Today, taskStates).ReadyDate
		turn.ForecastReadyDate, turn.Risk = &readyDate, new(domain.AssessRisk(readyDate, row.Deadline, row.LeaseDate))
	}
	return turn
}

func convertTasks(row db.ListBoardTurnsRow) ([]api.BoardTask, []domain.TaskState) {
	tasks := make([]api.BoardTask, len(row.TaskTrades))
	taskStates := make([]domain.TaskState, len(row.TaskTrades))
	for index := range row.TaskTrades {
		trade, status := domain.Trade(row.TaskTrades[index]), domain.TaskStatus(row.TaskStatuses[index])
		tasks[index] = api.BoardTask{Trade: trade, Status: status, HasAssignee: row.TaskHasAssignees[index]}
		taskStates[index] = domain.TaskState{Trade: trade, Status: status, DueDate: row.TaskDueDates[index]}
	}
	return tasks, taskStates
}
