// Package export writes records as files.
package export

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/storage"
)

// Handler serves the export operations. They only read, so a lapsed plan allows them.
type Handler struct {
	Pool         *db.Pool
	PhotoStorage *storage.Directory
}

// NewHandler returns a Handler.
func NewHandler(pool *db.Pool, photoStorage *storage.Directory) Handler {
	return Handler{Pool: pool, PhotoStorage: photoStorage}
}

// GetExportOptions implements GET /exports.
func (h Handler) GetExportOptions(ctx context.Context, _ api.GetExportOptionsRequestObject) (api.GetExportOptionsResponseObject, error) {
	options, err := db.Read(ctx, h.Pool, db.Members, func(tx *db.Tx) (api.ExportOptions, error) {
		properties, err := listProperties(ctx, tx)
		if err != nil {
			return api.ExportOptions{}, fmt.Errorf("list properties to export: %w", err)
		}
		options := api.ExportOptions{Kinds: listKinds(tx.Actor), Properties: []api.ExportProperty{}, Today: civil.DateOf(tx.Now.UTC())}
		for index, property := range properties {
			options.Properties = append(options.Properties, api.ExportProperty{ID: property.ID, Name: property.Name})
			if index == 0 || property.Today.After(options.Today) {
				options.Today = property.Today
			}
		}
		return options, nil
	})
	return api.GetExportOptions200JSONResponse(options), err
}

// listKinds leaves turns and units, which hold money, to managers.
func listKinds(actor db.Actor) []api.ExportKind {
	kinds := []api.ExportKind{api.ExportKindTasks, api.ExportKindPunchItems, api.ExportKindWalks, api.ExportKindAuditEntries}
	if actor.Role.IsManager() {
		return append(append([]api.ExportKind{api.ExportKindTurns}, kinds...), api.ExportKindUnits)
	}
	return kinds
}

func listProperties(ctx context.Context, tx *db.Tx) ([]db.ListExportPropertiesRow, error) {
	if tx.Actor.Role.IsManager() {
		return tx.ListExportProperties(ctx)
	}
	rows, err := tx.ListWorkerExportProperties(ctx, tx.Actor.UserID)
	return db.ConvertRows(rows, func(row db.ListWorkerExportPropertiesRow) db.ListExportPropertiesRow {
		return db.ListExportPropertiesRow(row)
	}), err
}
