package conformance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/apitest"
)

func TestDatabaseCatalog(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const selectRelations = "SELECT relname::text FROM pg_class WHERE relnamespace = 'public'::regnamespace AND "

	for _, rule := range []struct {
		name     string
		query    string
		expected []string
	}{
		{
			name:  "the owner and its roles cannot bypass row-level security as superusers",
			query: "SELECT rolname::text FROM pg_roles WHERE pg_has_role(oid, 'MEMBER') AND (rolsuper OR rolbypassrls)",
		},
		{
			name:     "only tables outside every organization lack row-level security",
			query:    selectRelations + "relkind IN ('r', 'p', 'm') AND NOT relrowsecurity",
			expected: []string{"rate_limit_counters", "schema_migrations", "sessions", "sign_in_codes"},
		},
		{
			name: "members have no privilege on a table without row-level security",
			query: selectRelations + `relkind = 'r' AND NOT relrowsecurity AND EXISTS (
				SELECT FROM unnest('{turnstead_manager,turnstead_worker,turnstead_system}'::name[]) AS role_name
				WHERE has_any_column_privilege(role_name, oid, 'SELECT, INSERT, UPDATE'))`,
		},
		{
			name:     "only task_details runs with its owner's rights",
			query:    selectRelations + "relkind = 'v' AND NOT coalesce(reloptions @> '{security_invoker=true}', false)",
			expected: []string{"task_details"},
		},
		{
			name: "workers can read no column that holds money",
			query: selectRelations + `relkind IN ('r', 'v') AND EXISTS (
				SELECT FROM pg_attribute WHERE attrelid = pg_class.oid AND attname LIKE '%cents'
					AND has_column_privilege('turnstead_worker', attrelid, attnum, 'SELECT'))`,
		},
		{
			name: "workers write only their idempotency keys and read marks",
			query: selectRelations + `relkind IN ('r', 'v') AND (
				has_any_column_privilege('turnstead_worker', oid, 'INSERT, UPDATE') OR has_table_privilege('turnstead_worker', oid, 'DELETE'))`,
			expected: []string{"idempotency_keys", "notifications"},
		},
		{
			name: "no role is granted a change to audit entries",
			query: `SELECT grantee::text FROM information_schema.table_privileges
				WHERE table_name = 'audit_entries' AND grantee <> current_user AND privilege_type NOT IN ('SELECT', 'INSERT')`,
		},
		{
			name: "every function with its owner's rights fixes its search path",
			query: `SELECT proname::text FROM pg_proc
				WHERE pronamespace = 'public'::regnamespace AND prosecdef AND coalesce(proconfig::text, '') NOT LIKE '%search_path=%'`,
		},
	} {
		t.Run(rule.name, func(t *testing.T) {
			assert.ElementsMatch(t, rule.expected, apitest.QueryColumn[string](server, rule.query))
		})
	}
}
