// Package importer compares a rent roll or a move-out report with an organization's units and turns,
// and saves the differences. It keeps nothing between a preview and its confirmation.
package importer

import (
	"context"

	"golang.org/x/sync/semaphore"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

// Together these bound the memory of imports: an upload holds up to 11 MiB, and a report in progress far more.
const (
	maxConcurrentUploads = 16
	maxConcurrentReports = 2
)

// Handler serves the import operations.
type Handler struct {
	pool        *db.Pool
	uploadSlots *semaphore.Weighted
	reportSlots *semaphore.Weighted
}

// NewHandler returns a Handler.
func NewHandler(pool *db.Pool) Handler {
	return Handler{
		pool:        pool,
		uploadSlots: semaphore.NewWeighted(maxConcurrentUploads),
		reportSlots: semaphore.NewWeighted(maxConcurrentReports),
	}
}

// PreviewImport implements POST /imports/preview.
func (h Handler) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	var preview api.ImportPreview
	err := h.processUpload(ctx, request.Body, func(input importInput) error {
		planned, err := db.Read(ctx, h.pool, db.Managers, func(tx *db.Tx) (*plan, error) { return buildPlan(ctx, tx, input) })
		if err == nil {
			preview = buildPreview(input.report, planned)
		}
		return err
	})
	return api.PreviewImport200JSONResponse(preview), err
}

// ApplyImport implements POST /imports.
func (h Handler) ApplyImport(ctx context.Context, request api.ApplyImportRequestObject) (api.ApplyImportResponseObject, error) {
	var result api.ImportResult
	err := h.processUpload(ctx, request.Body, func(input importInput) (err error) {
		// The router leaves a multipart body out of the hash that an idempotency key is compared with.
		caller := db.GetCaller(ctx)
		caller.RequestHash = input.hash
		result, err = db.Write(db.WithCaller(ctx, caller), h.pool, db.Managers, func(tx *db.Tx) (api.ImportResult, error) {
			return applyImport(ctx, tx, input)
		})
		return err
	})
	return api.ApplyImport200JSONResponse(result), err
}
