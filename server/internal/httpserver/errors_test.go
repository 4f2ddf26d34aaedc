package httpserver

import (
	"context"
	"fmt"
	"io"
	"io/fs"
	"net"
	"net/http"
	"net/http/httputil"
	"syscall"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

func TestErrorStatus(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		err      error
		expected int
	}{
		"connection reset":        {&net.OpError{Op: "read", Err: syscall.ECONNRESET}, http.StatusServiceUnavailable},
		"connection ended early":  {io.ErrUnexpectedEOF, http.StatusServiceUnavailable},
		"connection closed":       {pgconn.ErrConnClosed, http.StatusServiceUnavailable},
		"deadline passed":         {context.DeadlineExceeded, http.StatusServiceUnavailable},
		"PostgreSQL shuts down":   {&pgconn.PgError{Code: pgerrcode.AdminShutdown}, http.StatusServiceUnavailable},
		"PostgreSQL crashed":      {&pgconn.PgError{Code: pgerrcode.CrashShutdown}, http.StatusServiceUnavailable},
		"PostgreSQL disk is full": {&pgconn.PgError{Code: pgerrcode.DiskFull}, http.StatusServiceUnavailable},
		"deadlock":                {&pgconn.PgError{Code: pgerrcode.DeadlockDetected}, http.StatusServiceUnavailable},
		"body cut off":            {classifyReadError(io.ErrUnexpectedEOF), http.StatusServiceUnavailable},
		"malformed body chunk":    {classifyReadError(httputil.ErrLineTooLong), http.StatusBadRequest},
		"missing privilege":       {&pgconn.PgError{Code: pgerrcode.InsufficientPrivilege}, http.StatusInternalServerError},
		"missing file":            {fs.ErrNotExist, http.StatusInternalServerError},
	} {
		actual := statusByKind[classifyError(fmt.Errorf("handle request: %w", testCase.err)).Kind]

		assert.Equal(t, testCase.expected, actual, name)
	}
}
