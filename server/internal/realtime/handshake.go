package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/zishang520/socket.io/servers/socket/v3"

	"turnstead/internal/apperror"
	"turnstead/internal/db"
)

// The messages of a refused handshake. The app refreshes its token after the first, and only waits after the second.
const (
	refusalUnauthenticated = "unauthenticated"
	refusalUnavailable     = "unavailable"
)

// transportCloseDelay lets the disconnect packet reach the app. Disconnect(true) would close the
// WebSocket before that packet is written, and the app would take it for a network failure.
const transportCloseDelay = 2 * time.Second

// grant is the result of an accepted handshake.
type grant struct {
	generation uint64
	expiresAt  time.Time
}

func (h *Hub) handleHandshake(client *socket.Socket, next func(*socket.ExtendedError)) {
	generation := h.generation.Load()
	if !h.isListening.Load() {
		next(socket.NewExtendedError(refusalUnavailable, nil))
		return
	}
	token, _ := client.Handshake().Auth["token"].(string)
	actor, expiresAt, err := h.authenticateToken(token)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		next(socket.NewExtendedError(refusalUnauthenticated, nil))
		return
	}
	if err != nil {
		slog.Error("authenticate socket", "error", err)
		next(socket.NewExtendedError(refusalUnavailable, nil))
		return
	}

	client.SetData(grant{generation: generation, expiresAt: expiresAt})
	client.Join(getRoom(actor.OrgID, actor.UserID), getRoom(uuid.Nil, actor.UserID))
	next(nil)
}

// authenticateToken returns the active membership of token and the token's expiry.
func (h *Hub) authenticateToken(token string) (db.Actor, time.Time, error) {
	caller, err := h.tokenIssuer.ParseAccessToken(token)
	if err != nil {
		return db.Actor{}, time.Time{}, err
	}
	var claims jwt.RegisteredClaims
	if _, _, err := jwt.NewParser().ParseUnverified(token, &claims); err != nil {
		return db.Actor{}, time.Time{}, fmt.Errorf("read expiry of verified token: %w", err)
	}

	ctx, cancel := context.WithTimeout(db.WithCaller(context.Background(), caller), handshakeTimeout)
	defer cancel()
	actor, err := db.Read(ctx, h.pool, db.Members, func(tx *db.Tx) (db.Actor, error) { return tx.Actor, nil })
	return actor, claims.ExpiresAt.Time, err
}

// handleConnection closes the socket when its token expires. It closes it at once when the handshake
// overlapped a change of access, which could not reach a socket that was not yet connected.
func (h *Hub) handleConnection(arguments ...any) {
	client := arguments[0].(*socket.Socket)
	accepted := client.Data().(grant)
	expiryTimer := time.AfterFunc(accepted.expiresAt.Sub(h.pool.Now()), func() { client.Disconnect(false) })
	err := client.On("disconnect", func(...any) {
		expiryTimer.Stop()
		time.AfterFunc(transportCloseDelay, func() { client.Conn().Close(true) })
	})
	if err != nil || accepted.generation != h.generation.Load() {
		client.Disconnect(false)
	}
}
