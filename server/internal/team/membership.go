package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

// lockMembership locks the member's turns first. An assignment locks its turn and then the assignee's
// membership, and the opposite order could deadlock with it.
func lockMembership(ctx context.Context, tx *db.Tx, userID uuid.UUID) (db.LockMembershipRow, error) {
	if _, err := tx.LockTurnsOfAssignee(ctx, userID); err != nil {
		return db.LockMembershipRow{}, fmt.Errorf("lock turns of user %s: %w", userID, err)
	}
	row, err := tx.LockMembership(ctx, userID)
	if err != nil {
		return db.LockMembershipRow{}, fmt.Errorf("lock membership of user %s: %w", userID, err)
	}
	return row, nil
}

// saveMembership stores updated, then ends whatever depended on access that the member no longer has.
func saveMembership(ctx context.Context, tx *db.Tx, current, updated db.Membership) error {
	err := tx.SaveMembership(ctx, db.SaveMembershipParams{
		ID:            updated.ID,
		Role:          updated.Role,
		Trades:        updated.Trades,
		Company:       updated.Company,
		PropertyIDs:   updated.PropertyIDs,
		DailyCapacity: updated.DailyCapacity,
		Active:        updated.Active,
	})
	if err != nil {
		return fmt.Errorf("save membership %s: %w", updated.ID, err)
	}

	currentGrant, updatedGrant := getMembershipGrant(current), getMembershipGrant(updated)
	losesAccess := !updated.Active || !updatedGrant.includes(currentGrant)
	if !losesAccess && currentGrant.includes(updatedGrant) {
		return nil
	}
	tx.PublishAfterCommit(db.Event{Name: db.EventAccessChanged, UserIDs: []uuid.UUID{updated.UserID}})
	if losesAccess {
		if err := tx.RevokeInvitesOfUser(ctx, updated.UserID); err != nil {
			return fmt.Errorf("revoke invites of user %s: %w", updated.UserID, err)
		}
	}
	if updated.Active && !updated.Role.IsManager() {
		return nil
	}
	return unassignTasks(ctx, tx, updated)
}

// unassignTasks unassigns the unfinished tasks on which member can no longer act. It lists the turns
// after the membership is locked, so it includes a concurrent assignment.
func unassignTasks(ctx context.Context, tx *db.Tx, member db.Membership) error {
	turnIDs, err := tx.LockTurnsOfAssignee(ctx, member.UserID)
	if err != nil {
		return fmt.Errorf("list turns of user %s: %w", member.UserID, err)
	}
	for _, turnID := range turnIDs {
		err := turnchange.Apply(ctx, tx, turnID, func(change *turnchange.Change) (turnchange.Entry, error) {
			return unassignTurnTasks(ctx, change, member)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func unassignTurnTasks(ctx context.Context, change *turnchange.Change, member db.Membership) (turnchange.Entry, error) {
	if member.CanWorkAt(change.Turn.PropertyID) {
		return turnchange.Entry{}, nil
	}
	userID, code := member.UserID, "assignee_deactivated"
	if member.Active {
		code = "assignee_lost_property"
	}
	var entry turnchange.Entry
	for _, task := range change.ListUnfinishedTasks() {
		if !optional.Equal(task.AssigneeID, &userID) {
			continue
		}
		if err := change.AssignTask(ctx, task, nil); err != nil {
			return turnchange.Entry{}, err
		}
		entry = turnchange.Entry{Kind: domain.AuditScheduleEdit, Code: code, Params: domain.Params{"assignee_id": userID}}
	}
	return entry, nil
}
