package team

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

// ListMembers implements GET /members.
func (h Handler) ListMembers(ctx context.Context, _ api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	members, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]api.Member, error) {
		return loadMembers(ctx, tx, nil)
	})
	return api.ListMembers200JSONResponse{Items: members}, err
}

// ListMemberTasks implements GET /members/{user_id}/tasks.
func (h Handler) ListMemberTasks(ctx context.Context, request api.ListMemberTasksRequestObject) (api.ListMemberTasksResponseObject, error) {
	list, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.MemberTaskList, error) {
		rows, err := tx.ListMemberTasks(ctx, request.UserID)
		if err != nil {
			return api.MemberTaskList{}, fmt.Errorf("list tasks of user %s: %w", request.UserID, err)
		}
		list := api.MemberTaskList{Items: db.ConvertRows(rows, convertMemberTask)}
		err = tx.AsSystem(ctx, func() (err error) {
			list.TotalCount, err = tx.CountMemberTasks(ctx, request.UserID)
			return err
		})
		return list, err
	})
	return api.ListMemberTasks200JSONResponse(list), err
}

// loadMembers returns the member userID, or every member when userID is nil.
func loadMembers(ctx context.Context, tx *db.Tx, userID *uuid.UUID) ([]api.Member, error) {
	rows, err := tx.ListMembers(ctx, userID)
	return db.ConvertRows(rows, func(row db.ListMembersRow) api.Member { return convertMember(tx.Actor, row) }), err
}

func convertMember(actor db.Actor, row db.ListMembersRow) api.Member {
	isDeleted := row.Email == nil
	return api.Member{
		UserID:        row.Membership.UserID,
		Name:          row.Name,
		DisplayName:   row.DisplayName,
		Email:         optional.Get(row.Email),
		Phone:         row.Phone,
		Role:          row.Membership.Role,
		Trades:        row.Membership.Trades,
		Company:       row.Membership.Company,
		PropertyIDs:   row.Membership.PropertyIDs,
		DailyCapacity: row.Membership.DailyCapacity,
		Active:        row.Membership.Active,
		Editable:      !isDeleted && canEditMember(actor, row.Membership),
	}
}

func convertMemberTask(row db.ListMemberTasksRow) api.MemberTask {
	return api.MemberTask{
		ID:           row.ID,
		TurnID:       row.TurnID,
		Trade:        row.Trade,
		Status:       row.Status,
		DueDate:      row.DueDate,
		UnitNumber:   row.UnitNumber,
		PropertyName: row.PropertyName,
	}
}
