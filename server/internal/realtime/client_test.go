package realtime_test

import (
	"context"
	"fmt"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/httpserver"
	"turnstead/internal/realtime"
)

const (
	testTimeout  = 30 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Packets of the socket.io protocol, version 5.
const (
	connectPrefix         = "40"
	disconnectPacket      = "41"
	unauthenticatedPacket = `44{"data":null,"message":"unauthenticated"}`
	unavailablePacket     = `44{"data":null,"message":"unavailable"}`
	markerPacket          = `42["marker",{}]`
)

// instance is one server process on the organization's database.
type instance struct {
	t    *testing.T
	url  string
	stop func()
}

type socketClient struct {
	t          *testing.T
	connection *websocket.Conn
	userID     uuid.UUID
}

// startInstance returns once the instance listens for events.
func startInstance(t *testing.T, server *apitest.Server) instance {
	t.Helper()
	hub := realtime.NewHub(server.Pool, server.TokenIssuer)
	dependencies := server.Dependencies
	dependencies.SocketHandler = hub
	router, err := httpserver.NewRouter(dependencies)
	require.NoError(t, err)
	httpServer := httptest.NewServer(router)
	t.Cleanup(httpServer.Close)

	ctx, cancel := context.WithCancel(t.Context())
	var running sync.WaitGroup
	running.Go(func() { hub.Run(ctx) })
	started := instance{t: t, url: "ws" + strings.TrimPrefix(httpServer.URL, "http"), stop: func() { cancel(); running.Wait() }}
	t.Cleanup(started.stop)
	started.waitUntilListening()
	return started
}

func (i instance) waitUntilListening() {
	i.t.Helper()
	require.Eventually(i.t, func() bool {
		_, reply := i.sendHandshake(`{}`)
		return reply != unavailablePacket
	}, testTimeout, pollInterval)
}

func (i instance) sendHandshake(authJSON string) (socketClient, string) {
	i.t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(i.url+"/socket.io/?EIO=4&transport=websocket", nil)
	require.NoError(i.t, err)
	require.NoError(i.t, response.Body.Close())
	i.t.Cleanup(func() { require.NoError(i.t, connection.Close()) })

	client := socketClient{t: i.t, connection: connection}
	client.readPacket()
	require.NoError(i.t, connection.WriteMessage(websocket.TextMessage, []byte(connectPrefix+authJSON)))
	return client, client.readPacket()
}

func formatAuth(user *apitest.Client) string {
	return fmt.Sprintf(`{"token":%q}`, user.Tokens.AccessToken)
}

func (i instance) connectAs(user *apitest.Client) socketClient {
	i.t.Helper()
	client, reply := i.sendHandshake(formatAuth(user))
	require.True(i.t, strings.HasPrefix(reply, connectPrefix), "handshake reply: %s", reply)
	client.userID = user.UserID
	return client
}

// readPacket returns the next packet other than a ping, or "" once the server has closed the connection.
func (c socketClient) readPacket() string {
	c.t.Helper()
	require.NoError(c.t, c.connection.SetReadDeadline(time.Now().Add(testTimeout)))
	for {
		_, packet, err := c.connection.ReadMessage()
		if websocket.IsUnexpectedCloseError(err) {
			return ""
		}
		require.NoError(c.t, err)
		if string(packet) != "2" {
			return string(packet)
		}
	}
}

// listPackets returns what the socket has received so far. Events keep their order, so a marker event ends the list.
func (c socketClient) listPackets(org *apitest.Organization) []string {
	c.t.Helper()
	publishEvent(c.t, org, db.Event{Name: "marker", UserIDs: []uuid.UUID{c.userID}})
	var packets []string
	for packet := c.readPacket(); packet != markerPacket; packet = c.readPacket() {
		require.NotEmpty(c.t, packet, "the connection closed after %v", packets)
		packets = append(packets, packet)
	}
	return packets
}

func publishEvent(t *testing.T, org *apitest.Organization, event db.Event) {
	t.Helper()
	require.NoError(t, org.Pool.RunAsSystem(t.Context(), org.ID, func(tx *db.Tx) error {
		tx.PublishAfterCommit(event)
		return nil
	}))
}
