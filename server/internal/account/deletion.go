package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/optional"
	"turnstead/internal/team"
)

// ListSuccessions implements GET /me/successions.
func (h Handler) ListSuccessions(ctx context.Context, _ api.ListSuccessionsRequestObject) (api.ListSuccessionsResponseObject, error) {
	var successions []api.Succession
	err := h.Pool.ReadAsUser(ctx, func(tx *db.Tx, session db.Session) (err error) {
		successions, err = loadSuccessions(ctx, tx, session.UserID)
		return err
	})
	return api.ListSuccessions200JSONResponse{Items: successions}, err
}

// DeleteAccount implements DELETE /me.
func (h Handler) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	succession := team.Succession{
		SuccessorMembershipIDs: optional.Get(request.Params.SuccessorMembershipIDs),
		ClosedOrgIDs:           optional.Get(request.Params.ClosedOrgIDs),
	}
	return api.DeleteAccount204Response{}, h.Pool.RunAsUser(ctx, func(tx *db.Tx, session db.Session) error {
		if err := deleteAccount(ctx, tx, session.UserID, succession); err != nil {
			return fmt.Errorf("delete account of user %s: %w", session.UserID, err)
		}
		return nil
	})
}

// deleteAccount ends the sessions before it lists the memberships, so that none of them can add one.
func deleteAccount(ctx context.Context, tx *db.Tx, userID uuid.UUID, succession team.Succession) error {
	if err := tx.EraseUser(ctx, userID); err != nil {
		return fmt.Errorf("erase user: %w", err)
	}
	if err := tx.DeleteUserSessions(ctx, userID); err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	memberships, err := tx.ListActiveMemberships(ctx, userID)
	if err != nil {
		return fmt.Errorf("list memberships: %w", err)
	}
	for _, membership := range memberships {
		if err := team.LeaveOrganization(ctx, tx, membership, succession); err != nil {
			return err
		}
	}
	return tx.EraseCompanies(ctx, userID)
}

func loadSuccessions(ctx context.Context, tx *db.Tx, userID uuid.UUID) ([]api.Succession, error) {
	organizations, err := tx.ListSuccessionOrganizations(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list organizations that need a successor to user %s: %w", userID, err)
	}
	orgIDs := db.ConvertRows(organizations, func(row db.ListSuccessionOrganizationsRow) uuid.UUID { return row.ID })
	candidates, err := tx.ListSuccessorCandidates(ctx, db.ListSuccessorCandidatesParams{Ids: orgIDs, UserID: userID})
	if err != nil {
		return nil, fmt.Errorf("list successor candidates: %w", err)
	}
	candidatesByOrgID := map[uuid.UUID][]db.ListSuccessorCandidatesRow{}
	for _, candidate := range candidates {
		candidatesByOrgID[candidate.OrgID] = append(candidatesByOrgID[candidate.OrgID], candidate)
	}
	return db.ConvertRows(organizations, func(row db.ListSuccessionOrganizationsRow) api.Succession {
		return api.Succession{OrgID: row.ID, OrgName: row.Name, Candidates: db.ConvertRows(candidatesByOrgID[row.ID], convertCandidate)}
	}), nil
}

func convertCandidate(row db.ListSuccessorCandidatesRow) api.SuccessorCandidate {
	return api.SuccessorCandidate{MembershipID: row.ID, DisplayName: row.DisplayName, Role: row.Role}
}
