package export

import (
	"context"
	"fmt"
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
)

const turnsPerBatch = 100

// turnRecordType is a kind of record that belongs to a turn. The table adds the columns that name the turn.
type turnRecordType struct {
	columns []string
	// loadRecords adds the records of batch.turnIDs that the actor may see.
	loadRecords func(ctx context.Context, tx *db.Tx, batch turnBatch) error
}

// turnBatch collects the records of some turns.
type turnBatch struct {
	labelCatalog
	turnIDs         []uuid.UUID
	locationsByTurn map[uuid.UUID]*time.Location
	recordsByTurn   map[uuid.UUID][][]string
}

func (b turnBatch) addRecord(turnID uuid.UUID, cells ...string) {
	b.recordsByTurn[turnID] = append(b.recordsByTurn[turnID], cells)
}

func planTurnTable(ctx context.Context, tx *db.Tx, recordType turnRecordType, filter api.DownloadExportParams, labels labelCatalog) (table, error) {
	turnIDs, err := listTurnIDs(ctx, tx, filter)
	if err != nil {
		return table{}, fmt.Errorf("list turns: %w", err)
	}
	result := table{columns: slices.Concat([]string{"property", "unit", "move_out_date"}, recordType.columns, []string{"turn_id"})}
	for batchIDs := range slices.Chunk(turnIDs, turnsPerBatch) {
		result.batches = append(result.batches, func(tx *db.Tx) ([][]string, error) {
			return loadTurnBatch(ctx, tx, recordType, batchIDs, labels)
		})
	}
	return result, nil
}

// listTurnIDs returns the matching turns in the table's order. A worker has no grant on turns, so the
// system role filters the turns of that worker's own tasks and walks.
func listTurnIDs(ctx context.Context, tx *db.Tx, filter api.DownloadExportParams) (turnIDs []uuid.UUID, err error) {
	params := db.ListExportTurnIDsParams{PropertyID: filter.PropertyID}
	if filter.From != nil {
		params.FromDate = new(civil.DateOf(filter.From.Time))
	}
	if filter.To != nil {
		params.ToDate = new(civil.DateOf(filter.To.Time))
	}
	if tx.Actor.Role.IsManager() {
		return tx.ListExportTurnIDs(ctx, params)
	}
	if params.TurnIDs, err = tx.ListWorkerExportTurnIDs(ctx); err != nil || len(params.TurnIDs) == 0 {
		return nil, err
	}
	err = tx.AsSystem(ctx, func() (err error) {
		turnIDs, err = tx.ListExportTurnIDs(ctx, params)
		return err
	})
	return turnIDs, err
}

// loadTurnBatch reads the records as the actor. The system role reads only the names that go with them.
func loadTurnBatch(ctx context.Context, tx *db.Tx, recordType turnRecordType, turnIDs []uuid.UUID, labels labelCatalog) ([][]string, error) {
	var turns []db.ListExportTurnLabelsRow
	err := tx.AsSystem(ctx, func() (err error) {
		turns, err = tx.ListExportTurnLabels(ctx, turnIDs)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("list labels of %d turns: %w", len(turnIDs), err)
	}
	locationsByTurn, err := loadLocations(turns)
	if err != nil {
		return nil, err
	}
	batch := turnBatch{labelCatalog: labels, turnIDs: turnIDs, locationsByTurn: locationsByTurn, recordsByTurn: map[uuid.UUID][][]string{}}
	if err := recordType.loadRecords(ctx, tx, batch); err != nil {
		return nil, fmt.Errorf("load records of %d turns: %w", len(turnIDs), err)
	}

	var records [][]string
	for _, turn := range turns {
		turnCells := []string{turn.PropertyName, turn.UnitNumber, turn.MoveOutDate.String()}
		for _, cells := range batch.recordsByTurn[turn.ID] {
			records = append(records, slices.Concat(turnCells, cells, []string{turn.ID.String()}))
		}
	}
	return records, nil
}

func loadLocations(turns []db.ListExportTurnLabelsRow) (map[uuid.UUID]*time.Location, error) {
	locationsByTurn := make(map[uuid.UUID]*time.Location, len(turns))
	for timeZone, zoneTurns := range db.GroupRows(turns, func(turn db.ListExportTurnLabelsRow) string { return turn.TimeZone }) {
		location, err := time.LoadLocation(timeZone)
		if err != nil {
			return nil, err
		}
		for _, turn := range zoneTurns {
			locationsByTurn[turn.ID] = location
		}
	}
	return locationsByTurn, nil
}
