package conformance_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
)

// queryAs runs statement in the transaction of a member, under databaseRole unless it is empty, and rolls back.
func queryAs[T any](t *testing.T, f *fixture, member caller, databaseRole, statement string, arguments ...any) ([]T, error) {
	t.Helper()
	token, err := f.TokenIssuer.ParseAccessToken(f.clients[member].Tokens.AccessToken)
	require.NoError(t, err)
	tx, err := f.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), "SELECT begin_member_transaction($1, $2, $3)", token.SessionID, token.MembershipID, f.Now())
	require.NoError(t, err)
	if databaseRole != "" {
		_, err = tx.Exec(t.Context(), "SET LOCAL ROLE "+databaseRole)
		require.NoError(t, err)
	}

	rows, err := tx.Query(t.Context(), statement, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowTo[T])
}

func assertDenied(t *testing.T, err error, description string) {
	t.Helper()
	var pgError *pgconn.PgError
	if assert.ErrorAs(t, err, &pgError, description) {
		assert.Equal(t, pgerrcode.InsufficientPrivilege, pgError.Code, description)
	}
}

// assertNoRows accepts an empty result or a missing privilege.
func assertNoRows(t *testing.T, f *fixture, member caller, databaseRole, relation, condition string, arguments ...any) {
	t.Helper()
	rows, err := queryAs[string](t, f, member, databaseRole, "SELECT source::text FROM "+relation+" AS source WHERE "+condition, arguments...)
	if err != nil {
		assertDenied(t, err, relation)
	}
	assert.Empty(t, rows, "%s as %s %s", relation, member, databaseRole)
}

// fillTenantTables adds a row to each table that createTurnWithRecords leaves empty.
func fillTenantTables(s scenario) {
	s.org.PM.WithHeader("Idempotency-Key", "key").Send(http.MethodPut, "/properties/"+s.property.ID.String()+"/default-assignees",
		object{"assignee_ids": object{"carpet": s.assignee.UserID}}).RequireSuccess()
	s.org.ExecuteSQL("INSERT INTO pending_emails (org_id, user_id, subject, body, next_attempt_at) VALUES ($1, $2, '', '', now())",
		s.org.ID, s.assignee.UserID)
	s.org.ExecuteSQL("INSERT INTO morning_summaries (org_id, user_id, time_zone, summary_date) VALUES ($1, $2, 'UTC', now())",
		s.org.ID, s.org.SM.UserID)
	s.org.ExecuteSQL("INSERT INTO property_aliases (org_id, property_id, normalized_name, used_at) SELECT org_id, id, name, now() FROM properties")
	s.org.ExecuteSQL("INSERT INTO assignment_reminders (org_id, assignment_id) SELECT org_id, id FROM task_assignments")
}

func TestDatabaseHidesRowsOfOtherOrganizations(t *testing.T) {
	t.Parallel()
	f := createFixtureWithRecords(t)
	otherOrg := f.otherOrganizationScenario.org
	fillTenantTables(f.otherOrganizationScenario)
	conditions := map[string]string{
		"organizations": "id = '" + otherOrg.ID.String() + "'",
		"users":         "id = '" + otherOrg.PM.UserID.String() + "'",
		"sessions":      "true",
	}
	for _, relation := range listTenantRelations(f.Server, "r", "v") {
		conditions[relation] = "org_id = '" + otherOrg.ID.String() + "'"
	}
	for _, table := range listTenantRelations(f.Server, "r") {
		require.Contains(t, apitest.QueryColumn[uuid.UUID](f.Server, "SELECT org_id FROM "+table), otherOrg.ID, "%s has no row to hide", table)
	}

	for relation, condition := range conditions {
		assertNoRows(t, f, pm, "", relation, condition)
		assertNoRows(t, f, pm, "turnstead_system", relation, condition)
		assertNoRows(t, f, tech, "", relation, condition)
	}
}

func TestDatabaseHidesRowsOfOtherProperties(t *testing.T) {
	t.Parallel()
	f := createFixtureWithRecords(t)
	const condition = "$1 IN (to_jsonb(source) ->> 'property_id', to_jsonb(source) ->> 'id')"

	for _, relation := range listTenantRelations(f.Server, "r", "v") {
		assertNoRows(t, f, otherProperty, "", relation, condition, f.ownScenario.property.ID.String())
		assertNoRows(t, f, unassignedWorker, "", relation, condition, f.ownScenario.property.ID.String())
	}
}

func TestDatabaseHidesMoneyAndManagersTextFromWorkers(t *testing.T) {
	t.Parallel()
	f := createFixtureWithRecords(t)

	for _, relation := range listTenantRelations(f.Server, "r", "v") {
		for _, worker := range []caller{tech, vendor} {
			assertNoRows(t, f, worker, "", relation, "to_jsonb(source)::text ~ $1", "_cents|"+managerMarker)
		}
	}
}

func TestDatabaseShowsWorkerOnlyOwnTasks(t *testing.T) {
	t.Parallel()
	f := createFixtureWithRecords(t)

	for _, relation := range []string{"tasks", "task_details"} {
		assigneeIDs, err := queryAs[uuid.UUID](t, f, vendor, "", "SELECT assignee_id FROM "+relation)

		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{f.clients[vendor].UserID}, assigneeIDs, relation)
	}
}

func TestDatabaseRefusesWritesIntoOtherOrganizations(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for _, statement := range []string{
		"INSERT INTO properties (org_id, name, time_zone) VALUES ($1, 'Oak Terrace', 'UTC')",
		"INSERT INTO invites (org_id, code, role, trades, property_ids, expires_at) VALUES ($1, 'A', 'pm', '{}', '{}', now())",
		"UPDATE properties SET org_id = $1",
		"UPDATE memberships SET org_id = $1",
	} {
		for _, databaseRole := range []string{"turnstead_manager", "turnstead_worker", "turnstead_system"} {
			_, err := queryAs[string](t, f, pm, databaseRole, statement, f.otherOrganizationScenario.org.ID)

			assertDenied(t, err, statement+" as "+databaseRole)
		}
	}
}

func TestDatabaseRefusesChangesToAuditEntriesEvenByTheirOwner(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn(today)

	for _, statement := range []string{
		"UPDATE audit_entries SET body = ''", "DELETE FROM audit_entries", "TRUNCATE audit_entries", "TRUNCATE turns CASCADE",
	} {
		_, err := org.OwnerPool.Exec(t.Context(), statement)

		assertDenied(t, err, statement)
	}
}

func TestConnectionReadsNothingOutsideATransaction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	relations := apitest.QueryColumn[string](server, "SELECT table_name::text FROM information_schema.tables WHERE table_schema = 'public'")
	require.Contains(t, relations, "turns")

	for _, relation := range relations {
		_, err := server.Pool.Exec(t.Context(), "SELECT FROM "+relation)

		assertDenied(t, err, relation)
	}
}
