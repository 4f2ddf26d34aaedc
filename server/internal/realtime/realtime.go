// Package realtime forwards the events of db.EventChannel to this instance's socket.io clients.
//
// A connected socket has missed no event: whenever the instance may have missed one, it closes its
// sockets, and each app refetches when it connects again.
package realtime

import (
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"

	"turnstead/internal/auth"
	"turnstead/internal/db"
)

const (
	handshakeTimeout = 10 * time.Second
	// maxMessageBytes fits the handshake, which is the only message that a client sends.
	maxMessageBytes = 4096
)

// Hub holds the sockets of one instance. It accepts them only while Run is listening.
type Hub struct {
	http.Handler

	pool        *db.Pool
	tokenIssuer auth.TokenIssuer
	server      *socket.Server
	isListening atomic.Bool
	// generation increases before sockets are closed, so that a handshake can detect that it overlapped.
	generation atomic.Uint64
}

type eventPayload struct {
	TurnID uuid.UUID `json:"turn_id,omitzero"`
	TaskID uuid.UUID `json:"task_id,omitzero"`
}

// NewHub returns a Hub that serves the WebSocket transport only, which needs no sticky sessions.
func NewHub(pool *db.Pool, tokenIssuer auth.TokenIssuer) *Hub {
	options := socket.DefaultServerOptions()
	options.SetTransports(types.NewSet(socket.WebSocket))
	options.SetConnectTimeout(handshakeTimeout)
	options.SetMaxHttpBufferSize(maxMessageBytes)
	// A socket authenticates with a token, never a cookie, so its origin grants nothing.
	options.SetCors(&types.Cors{Origin: "*"})

	hub := &Hub{pool: pool, tokenIssuer: tokenIssuer, server: socket.NewServer(nil, options)}
	hub.server.Of("/", hub.handleConnection).Use(hub.handleHandshake)
	hub.Handler = hub.server.ServeHandler(nil)
	return hub
}

// dispatchEvent addresses one room at a time, because socket.io sends to every socket when it is given no room.
func (h *Hub) dispatchEvent(event db.Event) error {
	for _, userID := range types.NewSet(event.UserIDs...).Keys() {
		recipient := h.server.To(getRoom(event.OrgID, userID))
		if event.Name == db.EventAccessChanged {
			h.generation.Add(1)
			recipient.DisconnectSockets(false)
		} else if err := recipient.Emit(event.Name, eventPayload{TurnID: event.TurnID, TaskID: event.TaskID}); err != nil {
			return err
		}
	}
	return nil
}

// getRoom returns the room of a user's sockets in one organization, or in all of them for a zero orgID.
func getRoom(orgID, userID uuid.UUID) socket.Room {
	return socket.Room(orgID.String() + "/" + userID.String())
}
