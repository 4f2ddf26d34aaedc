package conformance_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

func closeConnections(listener net.Listener) {
	for {
		connection, err := listener.Accept()
		if err != nil || connection.Close() != nil {
			return
		}
	}
}

// ignoreConnections leaves each connection open and unanswered in the listener's backlog.
func ignoreConnections(net.Listener) {}

// createDisconnectedRouter returns an instance of server whose PostgreSQL address is served by handleConnections.
func createDisconnectedRouter(t *testing.T, server *apitest.Server, handleConnections func(net.Listener)) http.Handler {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go handleConnections(listener)

	dependencies := server.Dependencies
	dependencies.Pool, err = db.Open(t.Context(), "postgres://"+listener.Addr().String()+"/turnstead?sslmode=disable", server.Now)
	require.NoError(t, err)
	t.Cleanup(dependencies.Pool.Close)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return createRouter(t, dependencies)
}

func TestEveryOperationButLivenessIsUnavailableWithoutPostgreSQL(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	router := createDisconnectedRouter(t, f.Server, closeConnections)

	for _, row := range listRows() {
		expected := http.StatusServiceUnavailable
		if row.operationID == "getLiveness" {
			expected = http.StatusOK
		}

		actual := serveRequest(router, buildRequest(t, f.clients[pm], row.operationID, row.buildSample(f.ownScenario)))

		assert.Equal(t, expected, actual.status, "%s: %s", row.operationID, actual.body)
	}
}

func TestRequestToSilentPostgreSQLEndsAtItsDeadline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	router := createDisconnectedRouter(t, server, ignoreConnections)
	httpRequest := buildRequest(t, createOwner(server), "listTurns", request{})
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.Equal(t, http.StatusServiceUnavailable, serveRequest(router, httpRequest.WithContext(ctx)).status)
}
