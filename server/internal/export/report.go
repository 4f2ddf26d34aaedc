package export

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/photo"
	"turnstead/internal/punch"
)

// GetTurnReport implements GET /turns/{id}/report.
func (h Handler) GetTurnReport(ctx context.Context, request api.GetTurnReportRequestObject) (api.GetTurnReportResponseObject, error) {
	report, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.TurnReport, error) {
		turn, err := tx.GetReportTurn(ctx, request.ID)
		if err != nil {
			return api.TurnReport{}, fmt.Errorf("get turn %s: %w", request.ID, err)
		}
		tasks, err := listReportTasks(ctx, tx, request.ID)
		if err != nil {
			return api.TurnReport{}, err
		}
		punchItems, err := listReportPunchItems(ctx, tx, request.ID)
		return api.TurnReport{
			OrganizationName: turn.OrganizationName,
			PropertyName:     turn.PropertyName,
			Address:          turn.Address,
			TimeZone:         turn.TimeZone,
			Today:            turn.Today,
			UnitNumber:       turn.UnitNumber,
			FloorPlan:        turn.FloorPlan,
			MoveOutDate:      turn.MoveOutDate,
			ReadyAt:          turn.ReadyAt,
			PhotoCount:       turn.PhotoCount,
			Tasks:            tasks,
			PunchItems:       punchItems,
		}, err
	})
	return api.GetTurnReport200JSONResponse(report), err
}

func listReportTasks(ctx context.Context, tx *db.Tx, turnID uuid.UUID) ([]api.ReportTask, error) {
	rows, err := tx.ListExportTasks(ctx, []uuid.UUID{turnID})
	if err != nil {
		return nil, fmt.Errorf("list tasks of turn %s: %w", turnID, err)
	}
	rows = slices.DeleteFunc(rows, func(row db.ListExportTasksRow) bool { return row.Task.Status == domain.StatusWithdrawn })
	photosByTask, err := photo.ListByOwner(ctx, tx, db.ConvertRows(rows, func(row db.ListExportTasksRow) uuid.UUID { return row.Task.ID }))
	return db.ConvertRows(rows, func(row db.ListExportTasksRow) api.ReportTask {
		return api.ReportTask{
			Trade:        row.Task.Trade,
			Scope:        row.Task.Scope,
			AssigneeID:   row.Task.AssigneeID,
			AssigneeName: row.AssigneeName,
			Status:       row.Task.Status,
			StartedAt:    row.Task.StartedAt,
			FinishedAt:   row.Task.FinishedAt,
			Photos:       photosByTask[row.Task.ID],
		}
	}), err
}

func listReportPunchItems(ctx context.Context, tx *db.Tx, turnID uuid.UUID) ([]api.ReportPunchItem, error) {
	items, err := punch.ListByTurns(ctx, tx, []uuid.UUID{turnID})
	if err != nil {
		return nil, err
	}
	rows, err := tx.ListExportPunchItems(ctx, []uuid.UUID{turnID})
	if err != nil {
		return nil, fmt.Errorf("list who completed the punch items of turn %s: %w", turnID, err)
	}
	doneByNames := make(map[uuid.UUID]string, len(rows))
	for _, row := range rows {
		doneByNames[row.PunchItem.ID] = row.DoneByName
	}
	return db.ConvertRows(items, func(item api.PunchItem) api.ReportPunchItem {
		return api.ReportPunchItem{
			Description:    item.Description,
			Trade:          item.Trade,
			ResidentDamage: item.ResidentDamage,
			DoneAt:         item.DoneAt,
			DoneByName:     doneByNames[item.ID],
			Photos:         item.Photos,
		}
	}), nil
}
