package conformance_test

import (
	"bytes"
	"log"
	"log/slog"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

// captureLog redirects the default logger, so its test must not be parallel.
func captureLog(t *testing.T) *bytes.Buffer {
	t.Helper()
	var output bytes.Buffer
	previousWriter, previousLevel := log.Writer(), slog.SetLogLoggerLevel(slog.LevelDebug)
	log.SetOutput(&output)
	t.Cleanup(func() {
		log.SetOutput(previousWriter)
		slog.SetLogLoggerLevel(previousLevel)
	})
	return &output
}

func TestLogHoldsNoCodeOrToken(t *testing.T) {
	output := captureLog(t)
	server := apitest.NewServer(t)
	owner := createOwner(server)
	signInCode := server.Mailbox.FindSignInCode(owner.Email)
	invite := apitest.Post[api.Invite](owner, "/invites", object{"role": "tech"})
	server.Mailbox.SetSendError(assert.AnError)

	for _, router := range []http.Handler{createRouter(t, server.Dependencies), createDisconnectedRouter(t, server, closeConnections)} {
		for operationID, sample := range map[string]request{
			"verifySignInCode": {"body": object{"email": owner.Email, "code": signInCode}},
			"refreshTokens":    {"body": object{"refresh_token": owner.Tokens.RefreshToken}},
			"redeemInvite":     {"body": object{"code": invite.Code, "display_name": "Kim Park"}},
			"sendInviteEmail":  createRequest(invite.ID, object{"email": "invitee@example.com"}),
		} {
			serveRequest(router, buildRequest(t, owner, operationID, sample))
		}
	}

	require.Contains(t, output.String(), "route=/invites/{id}/email")
	for _, secret := range []string{signInCode, invite.Code, owner.Tokens.AccessToken, owner.Tokens.RefreshToken} {
		assert.NotContains(t, output.String(), secret)
	}
}
