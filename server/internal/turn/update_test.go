package turn_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func setLeaseDate(org *apitest.Organization, turn apitest.Turn, leaseDate any) apitest.Response {
	return org.SM.Send(http.MethodPatch, turn.Path, apitest.Body{"lease_date": leaseDate})
}

func TestLeaseDateBeforeMoveOutIsRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	setLeaseDate(org, org.CreateTurn(today), "2027-01-10").RequireError(http.StatusBadRequest, "lease_before_move_out")
}

func TestLeaseDateClosesReadyTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()

	assert.Equal(t, domain.StageLeased, apitest.Decode[api.Turn](setLeaseDate(org, turn, "2027-02-01")).Stage)
}

func TestFutureLeaseDateLeavesUnfinishedTurnOpen(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	assert.Equal(t, domain.StageVacant, apitest.Decode[api.Turn](setLeaseDate(org, org.CreateTurn(today), "2027-01-12")).Stage)
}

func TestNullClearsLeaseDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today, apitest.Body{"lease_date": "2027-02-01"})

	assert.Nil(t, apitest.Decode[api.Turn](setLeaseDate(org, turn, nil)).LeaseDate)
}

func TestPreLeasedTurnClosesWhenReady(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today, apitest.Body{"lease_date": "2027-02-01"})

	turn.FinishAllTasks()

	assert.Equal(t, domain.StageLeased, turn.Reload().Stage)
}

func TestPastLeaseDateCountsAsReadyOnThatDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	turn := apitest.Decode[api.Turn](setLeaseDate(org, org.CreateTurn("2027-01-01"), "2027-01-05"))

	assert.Equal(t, domain.StageLeased, turn.Stage)
	assert.Equal(t, 4, turn.DaysToReady)
}

func TestLeaseDateOfLeasedTurnCannotBeCleared(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	setLeaseDate(org, turn, today).RequireSuccess()

	setLeaseDate(org, turn, nil).RequireError(http.StatusConflict, "rollback_required")
}

func TestRollbackFromLeasedRestoresUnfinishedTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")
	setLeaseDate(org, turn, "2027-01-05").RequireSuccess()

	assert.Equal(t, turn.Turn, apitest.Decode[api.Turn](rollBack(org, turn)))
}

func TestRollbackFromLeasedRestoresReadyTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	turn.FinishAllTasks()
	expected := turn.Reload()
	setLeaseDate(org, turn, "2027-02-01").RequireSuccess()

	assert.Equal(t, expected, apitest.Decode[api.Turn](rollBack(org, turn)))
}

func TestRollbackFromLeasedConflictsWithNewerTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	setLeaseDate(org, turn, today).RequireSuccess()
	org.CreateTurn("2027-06-01", apitest.Body{"unit_id": turn.UnitID})

	rollBack(org, turn).RequireError(http.StatusConflict, "open_turn_exists")
}

func TestLaterDeadlineNeedsReason(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPatch, org.CreateTurn(today).Path, apitest.Body{"deadline": "2027-01-20"}).
		RequireError(http.StatusBadRequest, "reason_required")
}

func TestDeadlineCannotPrecedeUnfinishedTask(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.SM.Send(http.MethodPatch, org.CreateTurn(today).Path, apitest.Body{"deadline": "2027-01-17"}).
		RequireError(http.StatusBadRequest, "deadline_before_task")
}

func TestRentCorrectionIsAudited(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	apitest.Patch[api.Turn](org.SM, turn.Path, apitest.Body{"market_rent_cents": 150000})

	assert.Equal(t, domain.Params{"previous_market_rent_cents": 146000.0, "market_rent_cents": 150000.0}, turn.ListAuditEntries()[0].Params)
}
