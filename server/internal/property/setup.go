package property

import (
	"context"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

// GetSetupProgress implements GET /setup-progress.
func (h Handler) GetSetupProgress(ctx context.Context, _ api.GetSetupProgressRequestObject) (api.GetSetupProgressResponseObject, error) {
	row, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (db.GetSetupProgressRow, error) {
		return tx.GetSetupProgress(ctx)
	})
	return api.GetSetupProgress200JSONResponse{HasTeam: row.HasTeam, HasTurn: row.HasTurn}, err
}
