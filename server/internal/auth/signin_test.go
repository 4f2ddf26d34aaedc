package auth_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

const email = "dana@example.com"

func requestCode(server *apitest.Server) string {
	server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": email}).RequireSuccess()
	return server.Mailbox.FindSignInCode(email)
}

func verifyCode(server *apitest.Server, code string) apitest.Response {
	return server.NewClient().Send(http.MethodPost, "/auth/verify", apitest.Body{"email": email, "code": code})
}

func TestNewUserHasNoMembership(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	account := apitest.Get[api.Account](server.SignIn(email), "/me")

	assert.Equal(t, email, account.User.Email)
	assert.Nil(t, account.Organization)
}

func TestAddressIgnoresCaseAndSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": " Dana@Example.com "}).RequireSuccess()

	verifyCode(server, server.Mailbox.FindSignInCode(email)).RequireSuccess()
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, address := range []string{"", "dana", "Dana <dana@example.com>", "dana@example.com\r\nBcc: other@example.com"} {
		server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": address}).
			RequireError(http.StatusBadRequest, "invalid_email")
	}
}

func TestKnownAndUnknownAddressesGetTheSameAnswer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(email)

	known := server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": email})
	unknown := server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": "new@example.com"})

	assert.Equal(t, known.Status, unknown.Status)
	assert.Equal(t, known.Body, unknown.Body)
}

func TestCodeIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := requestCode(server)

	assert.NotContains(t, string(apitest.QueryColumn[[]byte](server, "SELECT code_hash FROM sign_in_codes")[0]), code)
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server)
	verifyCode(server, code).RequireSuccess()

	verifyCode(server, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(server)
	server.AdvanceTime(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for wrongAttemptCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		code := requestCode(server)
		for range wrongAttemptCount {
			verifyCode(server, "wrong").RequireError(http.StatusBadRequest, "invalid_code")
		}
		assert.Equal(t, expectedStatus, verifyCode(server, code).Status, "after %d wrong attempts", wrongAttemptCount)
	}
}

func TestEleventhCodeRequestForAnAddressIsRateLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		requestCode(server)
	}

	server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": email}).
		RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestOneIPMayRequestOneThousandCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestCode(server)
	server.ExecuteSQL("UPDATE rate_limit_counters SET attempt_count = 999 WHERE key LIKE 'code_client:%'")

	server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": "a@example.com"}).RequireSuccess()
	server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": "b@example.com"}).
		RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSignInMessageUsesRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": email, "language": "es"}).RequireSuccess()

	assert.Equal(t, "Tu código para entrar a Turnstead", server.Mailbox.ListMessages(email)[0].Subject)
}

func TestSMTPFailureIsReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mailbox.SetSendError(errors.New("connection refused"))

	server.NewClient().Send(http.MethodPost, "/auth/code", apitest.Body{"email": email}).
		RequireError(http.StatusServiceUnavailable, "mail_unavailable")
}
