package jobs

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
)

func TestCleanupDeletesRowsOnlyAfterTheirLifetime(t *testing.T) {
	t.Parallel()
	for table, ages := range map[string]struct{ kept, deleted time.Duration }{
		"sign_in_codes":       {9 * time.Minute, 10 * time.Minute},
		"rate_limit_counters": {time.Second, 2 * apitest.Day},
		"sessions":            {89 * apitest.Day, 90 * apitest.Day},
		"idempotency_keys":    {365 * apitest.Day, 366 * apitest.Day},
	} {
		t.Run(table, func(t *testing.T) {
			org := apitest.NewServer(t).CreateOrganization()
			org.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": "new@example.com"}).RequireSuccess()
			org.Tech.WithHeader("Idempotency-Key", "key-1").Send(http.MethodPost, "/notifications/read", nil).RequireSuccess()
			countRowsAfter := func(duration time.Duration) int64 {
				org.AdvanceTime(duration)
				require.NoError(t, DeleteExpiredRows(t.Context(), org.Pool))
				return apitest.QueryColumn[int64](org.Server, "SELECT count(*) FROM "+table)[0]
			}

			assert.Positive(t, countRowsAfter(ages.kept))
			assert.Zero(t, countRowsAfter(ages.deleted-ages.kept))
		})
	}
}
