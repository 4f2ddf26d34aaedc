package team

import (
	"context"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/optional"
)

// ListMembers implements GET /members.
func (h Handler) ListMembers(ctx context.Context, _ api.ListMembersRequestObject) (api.ListMembersResponseObject, error) {
	rows, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) ([]db.ListMembersRow, error) {
		return tx.ListMembers(ctx)
	})
	return api.ListMembers200JSONResponse{Items: db.ConvertRows(rows, convertMember)}, err
}

func convertMember(row db.ListMembersRow) api.Member {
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
	}
}
