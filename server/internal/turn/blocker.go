package turn

import (
	"context"

	"turnstead/internal/api"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

// managerBlockerCategory is the category of a blocker that only its reason describes.
const managerBlockerCategory = "other"

// SetBlocker implements PUT /turns/{id}/blocker.
func (h Handler) SetBlocker(ctx context.Context, request api.SetBlockerRequestObject) (api.SetBlockerResponseObject, error) {
	turn, err := h.changeTurn(ctx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
		reason, err := requireReason(request.Body.Reason)
		if err != nil {
			return turnchange.Entry{}, err
		}
		if change.Turn.Stage.IsClosed() {
			return turnchange.Entry{}, turnchange.ErrTurnClosed
		}
		return change.SetBlocker(managerBlockerCategory, reason), nil
	})
	return api.SetBlocker200JSONResponse(turn), err
}

// ClearBlocker implements DELETE /turns/{id}/blocker.
func (h Handler) ClearBlocker(ctx context.Context, request api.ClearBlockerRequestObject) (api.ClearBlockerResponseObject, error) {
	reason := optional.GetTrimmed(request.Params.Reason)
	turn, err := h.changeTurn(ctx, request.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
		if change.Turn.BlockedAt == nil {
			return turnchange.Entry{}, nil
		}
		change.ClearBlocker()
		change.NotifyServiceManagers(domain.EventBlockerCleared, nil, nil)
		return turnchange.Entry{Kind: domain.AuditBlocker, Code: "blocker_cleared", Body: reason}, nil
	})
	return api.ClearBlocker200JSONResponse(turn), err
}
