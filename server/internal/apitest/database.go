package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"turnstead/internal/db"
	"turnstead/migrations"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// grantExistingRoles covers roles that another login created first, such as the development server's.
// From PostgreSQL 16, CREATEROLE does not let the test owner grant those to itself.
const grantExistingRoles = `
DO $$
DECLARE
    role_name text;
BEGIN
    FOR role_name IN SELECT rolname FROM pg_roles WHERE starts_with(rolname, 'turnstead_') AND NOT rolcanlogin LOOP
        EXECUTE format('GRANT %I TO turnstead_test', role_name);
    END LOOP;
END
$$`

type migrator struct {
	superuserConfig pgtestdb.Config
}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (m migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	connection, err := m.superuserConfig.Connect()
	if err != nil {
		return fmt.Errorf("connect as superuser: %w", err)
	}
	_, err = connection.ExecContext(ctx, grantExistingRoles)
	if err := errors.Join(err, connection.Close()); err != nil {
		return fmt.Errorf("grant existing roles to %s: %w", config.User, err)
	}
	return db.Migrate(config.URL())
}

// CreateDatabase returns the URL of a new, migrated database on the DATABASE_URL server. Its owner
// is not a superuser, as in production.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	// pgtestdb inserts both values into a URL, so they stay escaped.
	username, password, _ := strings.Cut(serverURL.User.String(), ":")

	config := pgtestdb.Config{
		DriverName:                "pgx/v5",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      username,
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		TestRole:                  &pgtestdb.Role{Username: "turnstead_test", Password: "turnstead_test", Capabilities: "CREATEROLE"},
		ForceTerminateConnections: true,
	}
	return pgtestdb.Custom(t, config, migrator{superuserConfig: config}).URL()
}
