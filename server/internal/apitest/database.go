package apitest

import (
	"cmp"
	"context"
	"database/sql"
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

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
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

	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx/v5",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      username,
		Password:                  password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		TestRole:                  &pgtestdb.Role{Username: "turnstead_test", Password: "turnstead_test", Capabilities: "CREATEROLE"},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}
