package conformance_test

import (
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"
	"testing/iotest"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

// rawText is a string whose bytes reach a JSON body unchanged.
type rawText string

func (text rawText) MarshalJSON() ([]byte, error) {
	return []byte(`"` + text + `"`), nil
}

// listMalformedValues returns the values that a field must refuse, by description.
func listMalformedValues(name string, schema *openapi3.Schema, firstElement any) map[string]any {
	values := map[string]any{}
	if schema.Type.Is("string") && schema.Format != "binary" {
		values["a NUL character"], values["invalid UTF-8"] = "a\x00b", rawText("a\xffb")
	}
	if schema.Format == "date" {
		values["year 0"], values["February 30"] = "0000-01-01", "2027-02-30"
	}
	if schema.Format == "date" && strings.HasPrefix(name, "body.") {
		values["decades ago"], values["decades ahead"] = "2000-01-03", "2099-12-31"
	}
	if schema.Type.Is("integer") {
		values["a huge number"], values["2 to the power of 63"] = json.Number("1e999"), json.Number("9223372036854775808")
		values["a fraction"], values["too low a number"], values["too high a number"] = 1.5, int(*schema.Min)-1, int(*schema.Max)+1
	}
	if schema.Type.Is("boolean") {
		values["text"] = "maybe"
	}
	if name == "query.cursor" {
		values["an unknown cursor"], values["a huge cursor"] = "next", "99999999999999999999"
	}
	if schema.MaxLength != nil {
		values["too long a text"] = strings.Repeat("a", int(*schema.MaxLength)+1)
	}
	if schema.MaxItems != nil {
		values["too many elements"] = slices.Repeat(array{firstElement}, int(*schema.MaxItems)+1)
	}
	return values
}

// inputCase sends variants of one row's sample.
type inputCase struct {
	operation
	router http.Handler
	client *apitest.Client
	sample request
}

// Only an upload is sent to an instance with a database, so every other refusal precedes the first query.
func TestMalformedInputIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	disconnectedRouter := createDisconnectedRouter(t, f.Server, closeConnections)
	for _, row := range listRows() {
		c := inputCase{operationsByID[row.operationID], disconnectedRouter, f.clients[pm], row.buildSample(f.ownScenario)}
		if c.isMultipart() {
			c.router = f.router
		}
		t.Run(row.operationID+"/fields", c.assertMalformedFieldsRefused)
		if c.RequestBody != nil {
			t.Run(row.operationID+"/body", c.assertMalformedBodiesRefused)
			t.Run(row.operationID+"/size", c.assertOversizedBodyRefused)
		}
		if !c.isPublic() {
			t.Run(row.operationID+"/Idempotency-Key", c.assertMalformedKeysRefused)
		}
	}
}

func (c inputCase) assertMalformedFieldsRefused(t *testing.T) {
	for name, schema := range c.listFields() {
		expected := http.StatusBadRequest
		if schema.Format == "binary" {
			expected = http.StatusRequestEntityTooLarge
		}
		for description, value := range listMalformedValues(name, schema, c.sample.getField(name+".0")) {
			actual := serveRequest(c.router, buildRequest(t, c.client, c.OperationID, c.sample.withField(name, value)))

			assert.Equal(t, expected, actual.status, "%s with %s: %.200s", name, description, actual.body)
		}
	}
}

func (c inputCase) assertMalformedBodiesRefused(t *testing.T) {
	for _, body := range []string{"", "null", "[]", `{"name":`, strings.Repeat("[", 20_000) + strings.Repeat("]", 20_000)} {
		httpRequest := buildRequest(t, c.client, c.OperationID, c.sample)
		httpRequest.Body, httpRequest.ContentLength = io.NopCloser(strings.NewReader(body)), int64(len(body))

		actual := serveRequest(c.router, httpRequest)

		assert.Equal(t, http.StatusBadRequest, actual.status, "body %.20q: %s", body, actual.body)
	}
}

func (c inputCase) assertOversizedBodyRefused(t *testing.T) {
	httpRequest := buildRequest(t, c.client, c.OperationID, c.sample)
	httpRequest.Body, httpRequest.ContentLength = io.NopCloser(iotest.ErrReader(assert.AnError)), 12<<20

	assert.Equal(t, http.StatusRequestEntityTooLarge, serveRequest(c.router, httpRequest).status)
}

func (c inputCase) assertMalformedKeysRefused(t *testing.T) {
	for _, key := range []string{strings.Repeat("a", 101), "a\x00b", "a\xffb"} {
		httpRequest := buildRequest(t, c.client, c.OperationID, c.sample)
		httpRequest.Header.Set("Idempotency-Key", key)

		assert.Equal(t, http.StatusBadRequest, serveRequest(c.router, httpRequest).status, "key %q", key)
	}
}

func TestBodyWithoutContentLengthIsLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	httpRequest := buildRequest(t, server.NewClient(), "signOut", request{"body": object{"refresh_token": strings.Repeat("a", 1<<20)}})
	httpRequest.ContentLength = -1

	assert.Equal(t, http.StatusRequestEntityTooLarge, serveRequest(createRouter(t, server.Dependencies), httpRequest).status)
}

func TestTextThatSpellsANULEscapeIsStored(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignInNewUser()

	account := apitest.Patch[api.Account](user, "/me", object{"display_name": `\u0000`})

	assert.Equal(t, `\u0000`, account.User.DisplayName)
}

func TestDateMayBeTenYearsFromToday(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	org.PM.Send(http.MethodPatch, turn.Path, object{"lease_date": "2037-01-11"}).RequireSuccess()
	refusal := org.PM.Send(http.MethodPatch, turn.Path, object{"lease_date": "2037-01-12"}).RequireError(invalid, "invalid_value")

	assert.Equal(t, "lease_date", refusal.FieldErrors[0].Field)
	assert.Contains(t, refusal.Message, "within 10 years of today")
}

func TestTimeZoneThatIsOnlyAFilePathIsRefused(t *testing.T) {
	t.Parallel()
	owner := createOwner(apitest.NewServer(t))

	for _, timeZone := range []string{"America//Denver", "./UTC", "America/"} {
		actual := owner.Send(http.MethodPost, "/properties", object{"name": "Oak Terrace", "time_zone": timeZone})

		assert.Equal(t, http.StatusBadRequest, actual.Status, timeZone)
	}
}
