package turn

import (
	"context"

	"cloud.google.com/go/civil"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

var (
	errDeadlineBeforeTask = apperror.NewInvalidField(
		"deadline", "deadline_before_task", "Move the tasks that are due after this date first.")
	errRollbackRequired = apperror.New(apperror.Conflict, "rollback_required", "Roll the turn back to remove its lease date.")
)

// UpdateTurn implements PATCH /turns/{id}. The audit entry's params hold the fields that changed.
func (h Handler) UpdateTurn(ctx context.Context, request api.UpdateTurnRequestObject) (api.UpdateTurnResponseObject, error) {
	turn, err := h.changeTurn(ctx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
		reason := optional.GetTrimmed(request.Body.Reason)
		changedFields, err := updateFields(change, *request.Body, reason)
		if err != nil || len(changedFields) == 0 {
			return turnchange.Entry{}, err
		}
		return turnchange.Entry{Kind: domain.AuditScheduleEdit, Code: "turn_updated", Params: changedFields, Body: reason}, nil
	})
	return api.UpdateTurn200JSONResponse(turn), err
}

func updateFields(change *turnchange.Change, update api.TurnUpdate, reason string) (domain.Params, error) {
	turn := &change.Turn
	changedFields := domain.Params{}
	if rentCents := optional.GetOr(update.MarketRentCents, turn.MarketRentCents); rentCents != turn.MarketRentCents {
		changedFields["previous_market_rent_cents"], changedFields["market_rent_cents"] = turn.MarketRentCents, rentCents
		turn.MarketRentCents = rentCents
	}
	if deadline := optional.GetOr(update.Deadline, turn.Deadline); deadline != turn.Deadline {
		if err := setDeadline(change, deadline, reason); err != nil {
			return nil, err
		}
		changedFields["deadline"] = deadline
	}
	if leaseDate := optional.ApplyPatch(update.LeaseDate, turn.LeaseDate); !optional.Equal(leaseDate, turn.LeaseDate) {
		if err := setLeaseDate(change, leaseDate); err != nil {
			return nil, err
		}
		changedFields["lease_date"] = leaseDate
	}
	return changedFields, nil
}

func setDeadline(change *turnchange.Change, deadline civil.Date, reason string) error {
	switch {
	case change.Turn.Stage.IsClosed():
		return turnchange.ErrTurnClosed
	case deadline.Before(change.Turn.MoveOutDate):
		return domain.ErrDeadlineBeforeMoveOut
	case deadline.After(change.Turn.Deadline) && reason == "":
		return domain.ErrReasonRequired
	}
	for _, task := range change.ListUnfinishedTasks() {
		if task.DueDate.After(deadline) {
			return errDeadlineBeforeTask
		}
	}
	change.Turn.Deadline = deadline
	return nil
}

// setLeaseDate closes a ready turn. On an earlier stage, a future date leaves the turn open as
// pre-leased, and any other date closes it as ready on that date.
func setLeaseDate(change *turnchange.Change, leaseDate *civil.Date) error {
	turn := &change.Turn
	if turn.Stage == domain.StageCancelled {
		return turnchange.ErrTurnClosed
	}
	if err := domain.ValidateLeaseDate(leaseDate, turn.MoveOutDate); err != nil {
		return err
	}
	turn.LeaseDate, turn.DatesEdited = leaseDate, true

	switch {
	case turn.Stage == domain.StageLeased:
		return correctLeaseDate(change)
	case leaseDate != nil && turn.Stage == domain.StageReady:
		change.MarkLeased()
	case leaseDate != nil && !leaseDate.After(change.Today):
		change.WithdrawUnfinishedTasks(domain.StageLeased, domain.EventTaskWithdrawn)
		turn.ReadyAt = new(change.GetStartOfDay(*leaseDate))
		change.MarkLeased()
	}
	return nil
}

// correctLeaseDate refuses a new lease date that would not have closed the turn, because reopening
// it is a rollback, which needs a reason.
func correctLeaseDate(change *turnchange.Change) error {
	turn := &change.Turn
	wasReady := optional.Get(turn.StageBeforeLease) == domain.StageReady
	if turn.LeaseDate == nil || (!wasReady && turn.LeaseDate.After(change.Today)) {
		return errRollbackRequired
	}
	if !wasReady {
		turn.ReadyAt = new(change.GetStartOfDay(*turn.LeaseDate))
	}
	return nil
}
