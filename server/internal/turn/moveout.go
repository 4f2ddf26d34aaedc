package turn

import (
	"context"
	"errors"
	"fmt"

	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/turnchange"
)

// RecordMoveOuts evaluates the stage of every turn whose move-out date has arrived at its property.
// A repeated or concurrent run changes nothing more, and one failing turn does not stop the others.
func RecordMoveOuts(ctx context.Context, pool *db.Pool) error {
	var rows []db.ListTurnsReachingMoveOutRow
	err := pool.RunAsJobs(ctx, func(tx *db.Tx) (err error) {
		rows, err = tx.ListTurnsReachingMoveOut(ctx)
		return err
	})
	if err != nil {
		return fmt.Errorf("list turns reaching move-out: %w", err)
	}

	var turnErrors []error
	for _, row := range rows {
		turnErrors = append(turnErrors, pool.RunAsSystem(ctx, row.OrgID, func(tx *db.Tx) error {
			return turnchange.Apply(ctx, tx, row.ID, recordMoveOut)
		}))
	}
	return errors.Join(turnErrors...)
}

// recordMoveOut repeats the query's conditions under the turn's lock.
func recordMoveOut(change *turnchange.Change) (turnchange.Entry, error) {
	turn := change.Turn
	if turn.MoveOutReached || turn.Stage.IsClosed() || change.Today.Before(turn.MoveOutDate) {
		return turnchange.Entry{}, nil
	}
	return turnchange.Entry{Kind: domain.AuditStageChange, Code: "move_out_reached"}, nil
}
