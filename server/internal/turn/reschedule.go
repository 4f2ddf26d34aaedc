package turn

import (
	"context"
	"slices"

	"cloud.google.com/go/civil"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

// PreviewReschedule implements POST /turns/{id}/reschedule/preview.
func (h Handler) PreviewReschedule(ctx context.Context, request api.PreviewRescheduleRequestObject) (api.PreviewRescheduleResponseObject, error) {
	preview, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (plan api.ReschedulePreview, err error) {
		err = turnchange.ApplyAsManager(ctx, tx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
			plan, err = planReschedule(change, *request.Body)
			return turnchange.Entry{}, err
		})
		return plan, err
	})
	return api.PreviewReschedule200JSONResponse(preview), err
}

// RescheduleTurn implements POST /turns/{id}/reschedule.
func (h Handler) RescheduleTurn(ctx context.Context, request api.RescheduleTurnRequestObject) (api.RescheduleTurnResponseObject, error) {
	turn, err := h.changeTurn(ctx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
		return Reschedule(change, *request.Body)
	})
	return api.RescheduleTurn200JSONResponse(turn), err
}

// Reschedule moves a turn's dates as one action and notifies the affected assignees.
func Reschedule(change *turnchange.Change, request api.RescheduleRequest) (turnchange.Entry, error) {
	plan, err := planReschedule(change, request)
	if err != nil {
		return turnchange.Entry{}, err
	}
	reason := optional.GetTrimmed(request.Reason)
	if plan.LeaseDateConflict {
		return turnchange.Entry{}, domain.ErrLeaseBeforeMoveOut
	}
	if plan.ReasonRequired && reason == "" {
		return turnchange.Entry{}, domain.ErrReasonRequired
	}

	changedFields := applyPlan(change, plan)
	if leaseDate := optional.ApplyPatch(request.LeaseDate, change.Turn.LeaseDate); !optional.Equal(leaseDate, change.Turn.LeaseDate) {
		if err := setLeaseDate(change, leaseDate); err != nil {
			return turnchange.Entry{}, err
		}
		changedFields["lease_date"] = leaseDate
	}
	if len(changedFields) == 0 {
		return turnchange.Entry{}, nil
	}

	change.NotifyServiceManagers(domain.EventTurnRescheduled, nil, domain.Params{"deadline": plan.Deadline})
	entry := turnchange.Entry{Kind: domain.AuditScheduleEdit, Code: "turn_rescheduled", Params: changedFields, Body: reason}
	if plan.Holdover {
		entry.Code = "holdover_recorded"
	}
	return entry, nil
}

// applyPlan returns the audit params of what it changed.
func applyPlan(change *turnchange.Change, plan api.ReschedulePreview) domain.Params {
	turn := &change.Turn
	changedFields := domain.Params{}
	if plan.MoveOutDate != turn.MoveOutDate {
		changedFields["previous_move_out_date"], changedFields["move_out_date"] = turn.MoveOutDate, plan.MoveOutDate
		turn.MoveOutDate, turn.DatesEdited = plan.MoveOutDate, true
	}
	if plan.Holdover {
		turn.Stage, turn.ReadyAt = domain.StageNotice, nil
	}
	turn.Deadline = plan.Deadline

	movedTaskCount := 0
	for _, planned := range plan.Tasks {
		task := change.FindTask(planned.ID)
		task.DueDate = planned.DueDate
		isMoved := planned.DueDate != planned.PreviousDueDate
		if isMoved {
			movedTaskCount++
		}
		if isMoved || plan.Holdover {
			change.NotifyAssignee(domain.EventTaskRescheduled, task, nil)
		}
	}
	if movedTaskCount > 0 {
		changedFields["task_count"] = movedTaskCount
	}
	return changedFields
}

func planReschedule(change *turnchange.Change, request api.RescheduleRequest) (api.ReschedulePreview, error) {
	turn := change.Turn
	if turn.Stage.IsClosed() {
		return api.ReschedulePreview{}, turnchange.ErrTurnClosed
	}
	tasks := change.ListUnfinishedTasks()
	slices.SortStableFunc(tasks, func(a, b *db.Task) int { return a.DueDate.Compare(b.DueDate) })
	schedule, err := shiftSchedule(change, tasks, request)
	if err != nil {
		return api.ReschedulePreview{}, err
	}

	plannedTasks := make([]api.RescheduledTask, len(tasks))
	taskStates := make([]domain.TaskState, len(tasks))
	for index, task := range tasks {
		dueDate := schedule.DueDates[index]
		plannedTasks[index] = api.RescheduledTask{
			ID: task.ID, Trade: task.Trade, AssigneeID: task.AssigneeID, PreviousDueDate: task.DueDate, DueDate: dueDate,
		}
		taskStates[index] = domain.TaskState{Trade: task.Trade, Status: task.Status, DueDate: dueDate}
	}
	leaseDate := optional.ApplyPatch(request.LeaseDate, turn.LeaseDate)
	forecast := domain.CalculateForecast(change.Calendar, change.Today, taskStates)
	isHoldover := !turn.MoveOutDate.After(change.Today) && schedule.MoveOutDate.After(change.Today)
	workExtendsDeadline := schedule.MoveOutDate == turn.MoveOutDate && schedule.Deadline.After(turn.Deadline)

	return api.ReschedulePreview{
		MoveOutDate:       schedule.MoveOutDate,
		Deadline:          schedule.Deadline,
		Holdover:          isHoldover,
		ReasonRequired:    isHoldover || workExtendsDeadline,
		LeaseDateConflict: domain.ValidateLeaseDate(leaseDate, schedule.MoveOutDate) != nil,
		Risk:              domain.AssessRisk(forecast.ReadyDate, schedule.Deadline, leaseDate),
		Tasks:             plannedTasks,
	}, nil
}

// shiftSchedule returns the requested dates for tasks, which are sorted by due date.
func shiftSchedule(change *turnchange.Change, tasks []*db.Task, request api.RescheduleRequest) (domain.Schedule, error) {
	current := domain.Schedule{
		MoveOutDate: change.Turn.MoveOutDate,
		Deadline:    change.Turn.Deadline,
		DueDates:    db.ConvertRows(tasks, func(task *db.Task) civil.Date { return task.DueDate }),
	}
	switch {
	case request.MoveOutDate != nil && request.FirstDueDate != nil:
		return domain.Schedule{}, apperror.ErrInvalidRequest.WithField("first_due_date")
	case request.MoveOutDate != nil:
		return current.ShiftMoveOut(change.Calendar, *request.MoveOutDate), nil
	case request.FirstDueDate != nil && request.FirstDueDate.Before(current.MoveOutDate):
		return domain.Schedule{}, domain.ErrDueDateOutOfRange.WithField("first_due_date")
	case request.FirstDueDate != nil:
		return current.ShiftFirstTask(change.Calendar, *request.FirstDueDate), nil
	default:
		forecast := domain.CalculateForecast(change.Calendar, change.Today, change.ListTaskStates())
		dayCount := optional.Get(forecast.Delay).WorkingDayCount
		// On a non-working day, the delay alone would move the first task to the previous working day.
		if len(tasks) > 0 && tasks[0].DueDate.Before(change.Today) && !change.Calendar.IsWorkingDay(change.Today) {
			dayCount++
		}
		return current.ShiftTasks(change.Calendar, dayCount), nil
	}
}
