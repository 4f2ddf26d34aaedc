package punch

import (
	"context"
	"fmt"
	"time"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/turnchange"
)

var (
	errNotInspection = apperror.New(apperror.Invalid, "not_an_inspection", "Only an inspection can fail.")
	errItemRequired  = apperror.New(apperror.Invalid, "punch_item_required", "Add a punch item that says what to fix.")
)

// FailInspection implements POST /tasks/{id}/failure.
func (h Handler) FailInspection(ctx context.Context, request api.FailInspectionRequestObject) (api.FailInspectionResponseObject, error) {
	return api.FailInspection204Response{}, db.Execute(ctx, h.Pool, db.Members, func(tx *db.Tx) error {
		return turnchange.ApplyToTask(ctx, tx, request.ID, func(change *turnchange.Change, task *db.Task) (turnchange.Entry, error) {
			return failInspection(ctx, change, task, request.Body.OccurredAt)
		})
	})
}

// failInspection is possible from the same statuses as a pass, which is the task's Finish.
func failInspection(ctx context.Context, change *turnchange.Change, inspection *db.Task, occurredAt *time.Time) (turnchange.Entry, error) {
	if inspection.Trade != domain.TradeInspection {
		return turnchange.Entry{}, errNotInspection
	}
	if !domain.CanTransition(inspection.Status, domain.StatusFinished, change.Tx.Actor.Role) {
		return turnchange.Entry{}, turnchange.ErrTaskUpdated
	}
	openItems, err := change.Tx.ListOpenPunchItems(ctx, change.Turn.ID)
	if err != nil {
		return turnchange.Entry{}, fmt.Errorf("list open punch items of turn %s: %w", change.Turn.ID, err)
	}
	if len(openItems) == 0 {
		return turnchange.Entry{}, errItemRequired
	}

	change.OccurredAt = domain.ClampOccurredAt(occurredAt, inspection.StatusChangedAt, change.Tx.Now)
	if err := reopenTrades(ctx, change, openItems); err != nil {
		return turnchange.Entry{}, err
	}
	inspection.InspectionFailedAt = new(change.OccurredAt)
	params := domain.Params{"count": len(openItems)}
	change.NotifyServiceManagers(domain.EventInspectionFailed, inspection, params)
	return turnchange.Entry{Kind: domain.AuditTaskStatus, Code: "inspection_failed", Params: params, Task: inspection}, nil
}

// reopenTrades reopens one finished task for each trade of openItems that has no unfinished one.
func reopenTrades(ctx context.Context, change *turnchange.Change, openItems []db.PunchItem) error {
	visitedTrades := map[domain.Trade]bool{}
	for _, item := range openItems {
		if visitedTrades[item.Trade] {
			continue
		}
		visitedTrades[item.Trade] = true

		var err error
		if task := findUnfinishedTask(change, item.Trade, item.TaskID); task != nil {
			err = attachOpenItems(ctx, change, task)
		} else if task := findFinishedTask(change, item); task != nil {
			task.ReworkCount++
			err = change.ReopenTask(ctx, task)
		}
		if err != nil {
			return err
		}
	}
	return nil
}
