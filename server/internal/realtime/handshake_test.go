package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/apitest"
)

func deactivateMember(org *apitest.Organization, member *apitest.Client) {
	org.PM.Send(http.MethodPatch, "/members/"+member.UserID.String(), apitest.Body{"active": false}).RequireSuccess()
}

func TestHandshakeRefusesTokenWithoutAccess(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	deactivateMember(org, org.Tech)
	server := startInstance(t, org.Server)

	for name, authJSON := range map[string]string{
		"no auth":            "",
		"token of a number":  `{"token":7}`,
		"malformed token":    `{"token":"abc"}`,
		"no membership":      formatAuth(org.SignInNewUser()),
		"deactivated member": formatAuth(org.Tech),
	} {
		_, reply := server.sendHandshake(authJSON)
		assert.Equal(t, unauthenticatedPacket, reply, name)
	}
}

func TestHandshakeIsUnavailableWhileInstanceDoesNotListen(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	server := startInstance(t, org.Server)
	server.stop()

	_, reply := server.sendHandshake(formatAuth(org.PM))

	assert.Equal(t, unavailablePacket, reply)
}

func TestDeactivationClosesSocket(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.Tech)

	deactivateMember(org, org.Tech)

	assert.Equal(t, []string{disconnectPacket, ""}, []string{socket.readPacket(), socket.readPacket()})
}

func TestDeactivationKeepsOtherSocketsConnected(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.Vendor)

	deactivateMember(org, org.Tech)

	assert.Empty(t, socket.listPackets(org))
}

func TestSignOutClosesSocket(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.Tech)

	org.Tech.Send(http.MethodPost, "/auth/sign-out", apitest.Body{"refresh_token": org.Tech.Tokens.RefreshToken}).RequireSuccess()

	assert.Equal(t, disconnectPacket, socket.readPacket())
}

func TestTokenExpiryClosesSocket(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.AdvanceTime(15*time.Minute - time.Millisecond)

	socket := startInstance(t, org.Server).connectAs(org.Tech)

	assert.Equal(t, disconnectPacket, socket.readPacket())
}
