package board

import (
	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

func convertTurn(row db.ListBoardTurnsRow, tasks []db.ListBoardTasksRow) api.BoardTurn {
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
		Tasks:            db.ConvertRows(tasks, convertTask),
	}
	if row.Stage.Before(domain.StageReady) {
		calendar := domain.Calendar{WorkingDays: row.WorkingDays, NonWorkingDates: row.NonWorkingDates}
		readyDate := domain.CalculateForecast(calendar, row.Today, db.ConvertRows(tasks, convertTaskState)).ReadyDate
		turn.ForecastReadyDate, turn.Risk = &readyDate, new(domain.AssessRisk(readyDate, row.Deadline, row.LeaseDate))
	}
	return turn
}

func convertTask(task db.ListBoardTasksRow) api.BoardTask {
	return api.BoardTask{Trade: task.Trade, Status: task.Status, HasAssignee: task.HasAssignee}
}

func convertTaskState(task db.ListBoardTasksRow) domain.TaskState {
	return domain.TaskState{Trade: task.Trade, Status: task.Status, DueDate: task.DueDate}
}
