package conformance_test

import (
	"net/http"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

// sendToTwoInstances sends sample requestCount times, to two instances in turn, and returns the last status.
func sendToTwoInstances(t *testing.T, server *apitest.Server, client *apitest.Client, operationID string, sample request, requestCount int) int {
	t.Helper()
	dependencies := server.Dependencies
	var err error
	dependencies.Pool, err = db.Open(t.Context(), server.DatabaseURL, server.Now)
	require.NoError(t, err)
	defer dependencies.Pool.Close()
	routers := []http.Handler{createRouter(t, server.Dependencies), createRouter(t, dependencies)}

	var status int
	for index := range requestCount {
		status = serveRequest(routers[index%2], buildRequest(t, client, operationID, sample)).status
	}
	return status
}

func TestCodeRequestLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := request{"body": object{"email": "ana@example.com"}}

	assert.Equal(t, http.StatusTooManyRequests, sendToTwoInstances(t, server, server.NewClient(), "sendSignInCode", sample, 11))
}

func TestCodeAttemptLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, email := server.NewClient(), "ana@example.com"
	client.Send(http.MethodPost, "/auth/code", object{"email": email}).RequireSuccess()

	sendToTwoInstances(t, server, client, "verifySignInCode", request{"body": object{"email": email, "code": "wrong"}}, 5)

	client.Send(http.MethodPost, "/auth/verify", object{"email": email, "code": server.Mailbox.FindSignInCode(email)}).
		RequireError(http.StatusBadRequest, "invalid_code")
}

func TestInviteAttemptLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := request{"body": object{"code": "WRONG234", "display_name": "Kim Park"}}

	assert.Equal(t, http.StatusTooManyRequests, sendToTwoInstances(t, server, server.SignInNewUser(), "redeemInvite", sample, 21))
}

// origin is the peer address and the X-Forwarded-For header of a request that no connection carries.
type origin struct {
	peerAddress  string
	forwardedFor string
}

func TestClientLimitIdentifiesTheClient(t *testing.T) {
	t.Parallel()
	const proxy, stranger = "192.0.2.1:1000", "198.51.100.1:1000"
	server := apitest.NewServer(t)
	dependencies := server.Dependencies
	directRouter := createRouter(t, dependencies)
	dependencies.Settings.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	proxiedRouter := createRouter(t, dependencies)

	for _, testCase := range []struct {
		name          string
		router        http.Handler
		first, second origin
		isSameClient  bool
	}{
		{"headers are ignored without TRUSTED_PROXIES", directRouter, origin{proxy, "203.0.113.1"}, origin{proxy, "203.0.113.2"}, true},
		{"headers are ignored from another peer", proxiedRouter, origin{stranger, "203.0.113.1"}, origin{stranger, "203.0.113.2"}, true},
		{"a trusted proxy names the client", proxiedRouter, origin{proxy, "203.0.113.1"}, origin{proxy, "203.0.113.2"}, false},
		{"a client cannot prepend an address", proxiedRouter, origin{proxy, "203.0.113.1"}, origin{proxy, "203.0.113.2, 203.0.113.1"}, true},
		{"an IPv6 network is one client", directRouter, origin{"[2001:db8::1]:1000", ""}, origin{"[2001:db8::2]:1000", ""}, true},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			verifyCode := func(from origin) int {
				httpRequest := buildRequest(t, server.NewClient(), "verifySignInCode", request{"body": object{"email": "ana@example.com", "code": "wrong"}})
				httpRequest.RemoteAddr = from.peerAddress
				httpRequest.Header.Set("X-Forwarded-For", from.forwardedFor)
				httpRequest.Header.Set("X-Real-IP", from.forwardedFor)
				return serveRequest(testCase.router, httpRequest).status
			}
			server.ExecuteSQL("DELETE FROM rate_limit_counters")
			verifyCode(testCase.first)
			server.ExecuteSQL("UPDATE rate_limit_counters SET attempt_count = 2000")

			assert.Equal(t, testCase.isSameClient, verifyCode(testCase.second) == http.StatusTooManyRequests)
		})
	}
}
