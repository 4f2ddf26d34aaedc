package export

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"turnstead/internal/db"
)

var auditColumns = []string{"occurred_at", "actor", "action", "details", "body", "retracted"}

// labelGroupsByParam names the labels for each audit parameter whose value is a key.
var labelGroupsByParam = map[string]string{
	"trade":      "trades",
	"from_stage": "stages",
	"to_stage":   "stages",
	"category":   "blocker_categories",
	"walk_kind":  "walk_kinds",
}

func loadAuditRecords(ctx context.Context, tx *db.Tx, batch turnBatch) error {
	entries, err := tx.ListExportAuditEntries(ctx, batch.turnIDs)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		batch.addRecord(entry.TurnID,
			formatTime(&entry.OccurredAt, batch.locationsByTurn[entry.TurnID]),
			batch.formatUser(entry.ActorID, entry.ActorName),
			batch.getLabel("actions", entry.Code),
			formatAuditParams(entry, batch.labelCatalog),
			entry.Body,
			batch.formatBoolean(entry.Retracted),
		)
	}
	return nil
}

// formatAuditParams returns text such as "Assignee: Luis Vega; Trade: Paint". It leaves out other ids.
func formatAuditParams(entry db.ListExportAuditEntriesRow, labels labelCatalog) string {
	var parts []string
	for _, name := range slices.Sorted(maps.Keys(entry.Params)) {
		value := entry.Params[name]
		number, isNumber := value.(float64)
		var text string
		switch {
		case name != "assignee_id" && strings.HasSuffix(name, "_id"):
			continue
		case value == nil:
			text = labels.getLabel("values", "none")
		case name == "assignee_id":
			text = cmp.Or(entry.AssigneeName, labels.getLabel("values", "former_user"))
		case isNumber && strings.HasSuffix(name, "_cents"):
			text = formatDollars(int64(number))
		default:
			text = labels.getLabel(labelGroupsByParam[name], fmt.Sprint(value))
		}
		parts = append(parts, labels.getLabel("columns", name)+": "+text)
	}
	return strings.Join(parts, "; ")
}
