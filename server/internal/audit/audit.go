// Package audit reads a turn's audit trail and appends notes to it.
package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/paging"
)

const pageSize = 100

// Handler serves the audit operations.
type Handler struct {
	Pool *db.Pool
}

// ListAuditEntries implements GET /turns/{id}/audit.
func (h Handler) ListAuditEntries(ctx context.Context, request api.ListAuditEntriesRequestObject) (api.ListAuditEntriesResponseObject, error) {
	upperBound, err := paging.ParseCursor(request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	rows, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.AuditEntryDetail, error) {
		if _, err := tx.GetVisibleTurnID(ctx, request.ID); err != nil {
			return nil, fmt.Errorf("get turn %s: %w", request.ID, err)
		}
		return tx.ListAuditEntries(ctx, db.ListAuditEntriesParams{
			TurnID: request.ID, BeforeSequenceNumber: upperBound, RowLimit: pageSize + 1,
		})
	})
	page, nextCursor := paging.SplitPage(rows, pageSize, func(row db.AuditEntryDetail) int64 { return row.SequenceNumber })
	return api.ListAuditEntries200JSONResponse{Items: db.ConvertRows(page, convertEntry), NextCursor: nextCursor}, err
}

// ListNotesByTask returns the notes that the actor may see, oldest first, with a non-nil list for each of taskIDs.
func ListNotesByTask(ctx context.Context, tx *db.Tx, taskIDs []uuid.UUID) (map[uuid.UUID][]api.AuditEntry, error) {
	rows, err := tx.ListTaskNotes(ctx, taskIDs)
	if err != nil {
		return nil, fmt.Errorf("list notes of %d tasks: %w", len(taskIDs), err)
	}
	notesByTask := make(map[uuid.UUID][]api.AuditEntry, len(taskIDs))
	for _, taskID := range taskIDs {
		notesByTask[taskID] = []api.AuditEntry{}
	}
	for _, row := range rows {
		notesByTask[*row.TaskID] = append(notesByTask[*row.TaskID], convertEntry(row))
	}
	return notesByTask, nil
}

func loadEntry(ctx context.Context, tx *db.Tx, entryID uuid.UUID) (api.AuditEntry, error) {
	row, err := tx.GetAuditEntry(ctx, entryID)
	if err != nil {
		return api.AuditEntry{}, fmt.Errorf("get audit entry %s: %w", entryID, err)
	}
	return convertEntry(row), nil
}

func convertEntry(row db.AuditEntryDetail) api.AuditEntry {
	return api.AuditEntry{
		ID:         row.ID,
		TurnID:     row.TurnID,
		TaskID:     row.TaskID,
		ActorID:    row.ActorID,
		ActorName:  row.ActorName,
		Kind:       row.Kind,
		Code:       row.Code,
		Params:     row.Params,
		Body:       row.Body,
		Retracted:  row.Retracted,
		OccurredAt: row.OccurredAt,
		CreatedAt:  row.CreatedAt,
	}
}
