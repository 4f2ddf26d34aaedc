package export

import (
	"cmp"
	"context"
	"strconv"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

var turnRecordTypes = map[api.ExportKind]turnRecordType{
	api.ExportKindTurns:        {turnColumns, loadTurnRecords},
	api.ExportKindTasks:        {taskColumns, loadTaskRecords},
	api.ExportKindPunchItems:   {punchItemColumns, loadPunchItemRecords},
	api.ExportKindWalks:        {walkColumns, loadWalkRecords},
	api.ExportKindAuditEntries: {auditColumns, loadAuditRecords},
}

var turnColumns = []string{
	"floor_plan", "stage",
	"deadline", "original_deadline",
	"ready_at", "lease_date", "cancelled_date",
	"days_to_ready", "target_days", "days_vacant", "days_overdue",
	"market_rent_cents", "vacancy_loss_cents", "blocker",
}

func loadTurnRecords(ctx context.Context, tx *db.Tx, batch turnBatch) error {
	turns, err := tx.ListExportTurns(ctx, batch.turnIDs)
	if err != nil {
		return err
	}
	for _, turn := range turns {
		var blocker string
		if turn.BlockedAt != nil {
			blocker = cmp.Or(turn.BlockerReason, batch.getLabel("blocker_categories", turn.BlockerCategory))
		}
		batch.addRecord(turn.ID,
			turn.FloorPlan, batch.getLabel("stages", string(turn.Stage)),
			turn.Deadline.String(), turn.OriginalDeadline.String(),
			formatTime(turn.ReadyAt, batch.locationsByTurn[turn.ID]), formatDate(turn.LeaseDate), formatDate(turn.CancelledDate),
			strconv.Itoa(turn.DaysToReady), strconv.Itoa(turn.TargetDays), strconv.Itoa(turn.DaysVacant), strconv.Itoa(turn.DaysOverdue),
			formatDollars(int64(turn.MarketRentCents)), formatDollars(turn.VacancyLossCents), blocker,
		)
	}
	return nil
}

var taskColumns = []string{
	"trade", "scope", "assignee_id",
	"due_date", "status",
	"started_at", "finished_at", "rework_count",
}

func loadTaskRecords(ctx context.Context, tx *db.Tx, batch turnBatch) error {
	rows, err := tx.ListExportTasks(ctx, batch.turnIDs)
	if err != nil {
		return err
	}
	for _, row := range rows {
		task, location := row.Task, batch.locationsByTurn[row.Task.TurnID]
		batch.addRecord(task.TurnID,
			batch.getLabel("trades", string(task.Trade)), task.Scope, batch.formatUser(task.AssigneeID, row.AssigneeName),
			task.DueDate.String(), batch.getLabel("statuses", string(task.Status)),
			formatTime(task.StartedAt, location), formatTime(task.FinishedAt, location), strconv.Itoa(task.ReworkCount),
		)
	}
	return nil
}

var punchItemColumns = []string{
	"description", "trade", "resident_damage",
	"created_at", "created_by",
	"done_at", "done_by",
}

func loadPunchItemRecords(ctx context.Context, tx *db.Tx, batch turnBatch) error {
	rows, err := tx.ListExportPunchItems(ctx, batch.turnIDs)
	if err != nil {
		return err
	}
	// An inspection's assignee reads other workers' items, but not who has them.
	formatVisibleUser := func(userID *uuid.UUID, name string) string {
		if !tx.Actor.Role.IsManager() && optional.Get(userID) != tx.Actor.UserID {
			return ""
		}
		return batch.formatUser(userID, name)
	}
	for _, row := range rows {
		item, location := row.PunchItem, batch.locationsByTurn[row.PunchItem.TurnID]
		batch.addRecord(item.TurnID,
			item.Description, batch.getLabel("trades", string(item.Trade)), batch.formatBoolean(item.ResidentDamage),
			formatTime(&item.CreatedAt, location), formatVisibleUser(&item.CreatedBy, row.CreatedByName),
			formatTime(item.DoneAt, location), formatVisibleUser(item.DoneBy, row.DoneByName),
		)
	}
	return nil
}

var walkColumns = []string{
	"walk_kind", "walked_at", "walked_by",
	"room", "item", "condition",
	"note", "resident_damage", "photo_count",
}

// loadWalkRecords adds one record for each item of a walk.
func loadWalkRecords(ctx context.Context, tx *db.Tx, batch turnBatch) error {
	walks, err := tx.ListExportWalks(ctx, batch.turnIDs)
	if err != nil {
		return err
	}
	items, err := tx.ListExportWalkItems(ctx, db.ConvertRows(walks, func(walk db.ListExportWalksRow) uuid.UUID { return walk.ID }))
	if err != nil {
		return err
	}
	itemsByWalk := db.GroupRows(items, func(item db.WalkItem) uuid.UUID { return item.WalkID })
	for _, walk := range walks {
		walkedAt := formatTime(&walk.WalkedAt, batch.locationsByTurn[walk.TurnID])
		for _, item := range itemsByWalk[walk.ID] {
			batch.addRecord(walk.TurnID,
				batch.getLabel("walk_kinds", walk.Kind), walkedAt, batch.formatUser(&walk.WalkedBy, walk.WalkedByName),
				batch.getRoomLabel(item.Room), batch.getLabel("items", item.Item), batch.getLabel("conditions", item.Condition),
				item.Note, batch.formatBoolean(item.ResidentDamage), strconv.Itoa(len(item.PhotoIds)),
			)
		}
	}
	return nil
}
