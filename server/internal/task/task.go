// Package task serves the work of one assignee: reading tasks, recording their status and editing them.
package task

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/audit"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/photo"
	"turnstead/internal/punch"
)

// finishedTaskRetention is how long a finished task stays in its assignee's list.
const finishedTaskRetention = 7 * 24 * time.Hour

// Handler serves the task operations.
type Handler struct {
	Pool *db.Pool
}

// ListTasks implements GET /tasks.
func (h Handler) ListTasks(ctx context.Context, _ api.ListTasksRequestObject) (api.ListTasksResponseObject, error) {
	tasks, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) ([]api.Task, error) {
		if err := tx.UseGenericPlans(ctx); err != nil {
			return nil, err
		}
		rows, err := tx.ListOwnTasks(ctx, db.ListOwnTasksParams{
			UserID: tx.Actor.UserID, FinishedAfter: tx.Now.Add(-finishedTaskRetention),
		})
		if err != nil {
			return nil, fmt.Errorf("list tasks of user %s: %w", tx.Actor.UserID, err)
		}
		return loadTaskContents(ctx, tx, rows)
	})
	return api.ListTasks200JSONResponse{Items: tasks}, err
}

// GetTask implements GET /tasks/{id}.
func (h Handler) GetTask(ctx context.Context, request api.GetTaskRequestObject) (api.GetTaskResponseObject, error) {
	task, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.Task, error) {
		return Load(ctx, tx, request.ID)
	})
	return api.GetTask200JSONResponse(task), err
}

// Load returns a task that the actor may see, with its punch items, photos and notes.
func Load(ctx context.Context, tx *db.Tx, taskID uuid.UUID) (api.Task, error) {
	if err := tx.UseGenericPlans(ctx); err != nil {
		return api.Task{}, err
	}
	row, err := tx.GetTaskDetail(ctx, taskID)
	if err != nil {
		return api.Task{}, fmt.Errorf("get task %s: %w", taskID, err)
	}
	tasks, err := loadTaskContents(ctx, tx, []db.TaskDetail{row})
	if err != nil {
		return api.Task{}, err
	}
	return tasks[0], nil
}

func loadTaskContents(ctx context.Context, tx *db.Tx, rows []db.TaskDetail) ([]api.Task, error) {
	taskIDs := db.ConvertRows(rows, func(row db.TaskDetail) uuid.UUID { return row.ID })
	turnIDs := db.ConvertRows(rows, func(row db.TaskDetail) uuid.UUID { return row.TurnID })
	punchItems, err := punch.ListByTurns(ctx, tx, turnIDs)
	if err != nil {
		return nil, err
	}
	photosByTask, err := photo.ListByOwner(ctx, tx, taskIDs)
	if err != nil {
		return nil, err
	}
	notesByTask, err := audit.ListNotesByTask(ctx, tx, taskIDs)
	if err != nil {
		return nil, err
	}
	return db.ConvertRows(rows, func(row db.TaskDetail) api.Task {
		task := convertTask(row)
		task.PunchItems = selectPunchItems(punchItems, row)
		task.Photos = photosByTask[row.ID]
		task.Notes = notesByTask[row.ID]
		return task
	}), nil
}

// selectPunchItems returns the items attached to task. An inspection lists every item of its turn.
func selectPunchItems(items []api.PunchItem, task db.TaskDetail) []api.PunchItem {
	selected := []api.PunchItem{}
	for _, item := range items {
		if optional.Equal(item.TaskID, &task.ID) || (task.Trade == domain.TradeInspection && item.TurnID == task.TurnID) {
			selected = append(selected, item)
		}
	}
	return selected
}

func convertTask(row db.TaskDetail) api.Task {
	return api.Task{
		ID:                       row.ID,
		TurnID:                   row.TurnID,
		Trade:                    row.Trade,
		Scope:                    row.Scope,
		AssigneeID:               row.AssigneeID,
		AssigneeName:             row.AssigneeName,
		DueDate:                  row.DueDate,
		Status:                   row.Status,
		StartedAt:                row.StartedAt,
		FinishedAt:               row.FinishedAt,
		InspectionFailedAt:       row.InspectionFailedAt,
		ReworkCount:              row.ReworkCount,
		UnitNumber:               row.UnitNumber,
		FloorPlan:                row.FloorPlan,
		PropertyID:               row.PropertyID,
		PropertyName:             row.PropertyName,
		Address:                  row.Address,
		EntryInstructions:        row.EntryInstructions,
		ContactPhone:             row.ContactPhone,
		TimeZone:                 row.TimeZone,
		Today:                    row.Today,
		MoveOutDate:              row.MoveOutDate,
		Deadline:                 row.Deadline,
		PredecessorTasksFinished: row.PredecessorTasksFinished,
	}
}
