// Package apitest runs the API over HTTP for tests, on a real PostgreSQL database of its own.
package apitest

import (
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"turnstead/internal/auth"
	"turnstead/internal/db"
	"turnstead/internal/httpserver"
	"turnstead/internal/mail"
	"turnstead/internal/storage"
)

// StartTime is the time of a new Server's clock: Monday, January 11, 2027, at 09:00 in Los Angeles.
const StartTime = "2027-01-11T17:00:00Z"

// Server is a running API with a stopped clock and a recording mailbox.
type Server struct {
	httpserver.Dependencies
	URL         string
	DatabaseURL string
	Mailbox     *Mailbox
	// OwnerPool connects as the tables' owner, which row-level security does not limit.
	OwnerPool *pgxpool.Pool

	t           testing.TB
	currentTime atomic.Pointer[time.Time]
}

// NewServer starts a Server that stops with the test. Each option may edit the router's dependencies.
func NewServer(t testing.TB, options ...func(*httpserver.Dependencies)) *Server {
	t.Helper()
	server := &Server{t: t, DatabaseURL: CreateDatabase(t), Mailbox: &Mailbox{}}
	server.SetTime(StartTime)
	server.TokenIssuer = auth.TokenIssuer{Secret: []byte("a secret that only the tests use"), Now: server.Now}
	server.MailSender = server.Mailbox
	server.Settings.PhotoDirectory = t.TempDir()

	var err error
	server.MailCatalog, err = mail.LoadCatalog()
	require.NoError(t, err)
	server.PhotoStorage, err = storage.OpenDirectory(server.Settings.PhotoDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, server.PhotoStorage.Close()) })
	server.Pool, err = db.Open(t.Context(), server.DatabaseURL, server.Now)
	require.NoError(t, err)
	t.Cleanup(server.Pool.Close)
	server.OwnerPool, err = pgxpool.New(t.Context(), server.DatabaseURL)
	require.NoError(t, err)
	t.Cleanup(server.OwnerPool.Close)

	for _, applyOption := range options {
		applyOption(&server.Dependencies)
	}
	router, err := httpserver.NewRouter(server.Dependencies)
	require.NoError(t, err)
	httpServer := httptest.NewServer(router)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

// Now returns the time of the server's clock.
func (s *Server) Now() time.Time {
	return *s.currentTime.Load()
}

// SetTime sets the clock to an RFC 3339 timestamp.
func (s *Server) SetTime(timestamp string) {
	s.currentTime.Store(new(ParseTime(timestamp)))
}

// AdvanceTime moves the clock forward.
func (s *Server) AdvanceTime(duration time.Duration) {
	s.currentTime.Store(new(s.Now().Add(duration)))
}

// ExecuteSQL runs a statement as the tables' owner.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.OwnerPool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// QueryColumn runs a one-column query as the tables' owner.
func QueryColumn[T any](server *Server, query string, arguments ...any) []T {
	server.t.Helper()
	rows, err := server.OwnerPool.Query(server.t.Context(), query, arguments...)
	require.NoError(server.t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(server.t, err)
	return values
}
