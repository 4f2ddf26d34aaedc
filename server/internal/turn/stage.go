package turn

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

var (
	errStageChanged     = apperror.New(apperror.Conflict, "stage_changed", "This turn is not in a stage that allows that.")
	errHoldoverRequired = apperror.New(apperror.Conflict, "holdover_required", "Enter the resident's new move-out date instead.")
)

// AdvanceTurn implements POST /turns/{id}/advance.
func (h Handler) AdvanceTurn(ctx context.Context, request api.AdvanceTurnRequestObject) (api.AdvanceTurnResponseObject, error) {
	reason := optional.GetTrimmed(request.Body.Reason)
	turn, err := h.changeTurn(ctx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
		entry := turnchange.Entry{Kind: domain.AuditStageChange, Code: "stage_advanced", Body: reason}
		return entry, advanceStage(ctx, change, request.Body.Stage, reason)
	})
	return api.AdvanceTurn200JSONResponse(turn), err
}

// RollBackTurn implements POST /turns/{id}/rollback.
func (h Handler) RollBackTurn(ctx context.Context, request api.RollBackTurnRequestObject) (api.RollBackTurnResponseObject, error) {
	turn, err := h.changeTurn(ctx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
		reason, err := requireReason(request.Body.Reason)
		if err != nil {
			return turnchange.Entry{}, err
		}
		return turnchange.Entry{Kind: domain.AuditStageChange, Code: "stage_rolled_back", Body: reason}, rollBackStage(ctx, change)
	})
	return api.RollBackTurn200JSONResponse(turn), err
}

// CancelTurn implements POST /turns/{id}/cancel.
func (h Handler) CancelTurn(ctx context.Context, request api.CancelTurnRequestObject) (api.CancelTurnResponseObject, error) {
	turn, err := h.changeTurn(ctx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
		reason, err := requireReason(request.Body.Reason)
		if err != nil {
			return turnchange.Entry{}, err
		}
		if change.Turn.Stage.IsClosed() {
			return turnchange.Entry{}, turnchange.ErrTurnClosed
		}
		change.Turn.Stage, change.Turn.CancelledDate = domain.StageCancelled, new(change.Today)
		change.ClearBlocker()
		change.WithdrawUnfinishedTasks(domain.StageCancelled, domain.EventTurnCancelled)
		change.NotifyServiceManagers(domain.EventTurnCancelled, nil, nil)
		return turnchange.Entry{Kind: domain.AuditStageChange, Code: "turn_cancelled", Body: reason}, nil
	})
	return api.CancelTurn200JSONResponse(turn), err
}

func advanceStage(ctx context.Context, change *turnchange.Change, stage domain.Stage, reason string) error {
	if !change.Turn.Stage.Before(stage) {
		return errStageChanged
	}
	vacatesUnit := change.Turn.Stage == domain.StageNotice || stage == domain.StageReady
	if vacatesUnit && change.Today.Before(change.Turn.MoveOutDate) {
		change.Turn.MoveOutDate, change.Turn.DatesEdited = change.Today, true
	}
	if stage != domain.StageReady {
		change.Turn.Stage = stage
		return nil
	}

	doneTimes, err := change.Tx.ListPunchItemDoneTimes(ctx, change.Turn.ID)
	if err != nil {
		return fmt.Errorf("list punch items of turn %s: %w", change.Turn.ID, err)
	}
	hasUnfinishedWork := len(change.ListUnfinishedTasks()) > 0 || slices.Contains(doneTimes, nil)
	if hasUnfinishedWork && reason == "" {
		return domain.ErrReasonRequired
	}
	change.WithdrawUnfinishedTasks(domain.StageReady, domain.EventTaskWithdrawn)
	change.MarkReady(change.OccurredAt)
	return nil
}

func rollBackStage(ctx context.Context, change *turnchange.Change) error {
	turn := &change.Turn
	if turn.Stage == domain.StageVacant {
		return errHoldoverRequired
	}
	previousStage := domain.FindRollbackStage(turn.Stage, turn.StageBeforeLease, turn.MoveOutReached)
	if previousStage == nil {
		return errStageChanged
	}
	if turn.Stage == domain.StageLeased {
		if _, err := lockAvailableUnit(ctx, change.Tx, turn.UnitID); err != nil {
			return err
		}
		turn.LeaseDate, turn.StageBeforeLease, turn.DatesEdited = nil, nil, true
	}
	if *previousStage != domain.StageReady {
		turn.ReadyAt = nil
	}
	undoneStage := turn.Stage
	turn.Stage = *previousStage
	return change.RestoreWithdrawnTasks(ctx, undoneStage)
}

func requireReason(input string) (string, error) {
	reason := strings.TrimSpace(input)
	if reason == "" {
		return "", domain.ErrReasonRequired
	}
	return reason, nil
}
