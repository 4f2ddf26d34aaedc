package db_test

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

func openSingleConnection(t *testing.T) *db.Pool {
	t.Helper()
	pool, err := db.Open(t.Context(), apitest.CreateDatabase(t)+"&pool_max_conns=1", time.Now)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func queryValue[T any](t *testing.T, pool *db.Pool, query string, arguments ...any) T {
	t.Helper()
	var value T
	require.NoError(t, pool.QueryRow(t.Context(), query, arguments...).Scan(&value))
	return value
}

func TestCodecs(t *testing.T) {
	t.Parallel()
	pool := openSingleConnection(t)
	ids := []uuid.UUID{uuid.MustParse("01234567-89ab-4def-8123-456789abcdef")}
	dates := []civil.Date{{Year: 2028, Month: time.February, Day: 29}}

	t.Run("encode ids", func(t *testing.T) {
		assert.Equal(t, "{01234567-89ab-4def-8123-456789abcdef}", queryValue[string](t, pool, "SELECT $1::uuid[]::text", ids))
	})
	t.Run("scan ids", func(t *testing.T) {
		assert.Equal(t, ids, queryValue[[]uuid.UUID](t, pool, "SELECT '{01234567-89ab-4def-8123-456789abcdef}'::uuid[]"))
	})
	t.Run("encode dates", func(t *testing.T) {
		assert.Equal(t, "{2028-02-29}", queryValue[string](t, pool, "SELECT $1::date[]::text", dates))
	})
	t.Run("scan dates", func(t *testing.T) {
		assert.Equal(t, dates, queryValue[[]civil.Date](t, pool, "SELECT '{2028-02-29}'::date[]"))
	})
	t.Run("scan NULL as a nil pointer", func(t *testing.T) {
		assert.Nil(t, queryValue[*civil.Date](t, pool, "SELECT NULL::date"))
	})
	t.Run("refuse a date that does not exist", func(t *testing.T) {
		_, err := pool.Exec(t.Context(), "SELECT $1::date", civil.Date{Year: 2027, Month: time.February, Day: 29})
		assert.ErrorContains(t, err, "date 2027-02-29 does not exist")
	})
}
