package conformance_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
)

type (
	object = map[string]any
	array  = []any
)

// request has up to three members, "path", "query" and "body". A field's name is the dotted path to
// its value, in which 0 is an array's first element: "body.tasks.0.assignee_id".
type request object

type response struct {
	status int
	body   string
}

// createRequest returns a request whose path names the row id. body may be nil.
func createRequest(id uuid.UUID, body object) request {
	return request{"path": object{"id": id}, "body": body}
}

// getField returns nil when the request lacks the field.
func (r request) getField(name string) any {
	var node any = object(r)
	for key := range strings.SplitSeq(name, ".") {
		if elements, isArray := node.(array); isArray {
			node = elements[0]
		} else {
			members, _ := node.(object)
			node = members[key]
		}
	}
	return node
}

// withField returns a copy of the request in which the field has value.
func (r request) withField(name string, value any) request {
	return replaceValue(object(r), strings.Split(name, "."), value).(object)
}

func replaceValue(node any, keys []string, value any) any {
	if len(keys) == 0 {
		return value
	}
	if keys[0] == "0" {
		elements, isArray := node.(array)
		if !isArray {
			elements = array{nil}
		}
		return slices.Concat(array{replaceValue(elements[0], keys[1:], value)}, elements[1:])
	}
	members, _ := node.(object)
	replaced := object{}
	maps.Copy(replaced, members)
	replaced[keys[0]] = replaceValue(members[keys[0]], keys[1:], value)
	return replaced
}

func buildRequest(t *testing.T, client *apitest.Client, operationID string, sample request) *http.Request {
	t.Helper()
	operation := operationsByID[operationID]
	contentType, body := encodeBody(t, operation, sample)
	httpRequest := httptest.NewRequestWithContext(t.Context(), operation.method, formatTarget(t, operation, sample), body)
	httpRequest.Header.Set("Content-Type", contentType)
	if client.Tokens.AccessToken != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+client.Tokens.AccessToken)
	}
	return httpRequest
}

func formatTarget(t *testing.T, operation operation, sample request) string {
	t.Helper()
	path, query := operation.path, url.Values{}
	pathValues, _ := sample["path"].(object)
	for name, value := range pathValues {
		path = strings.Replace(path, "{"+name+"}", url.PathEscape(formatValue(t, value)), 1)
	}
	queryValues, _ := sample["query"].(object)
	for name, value := range queryValues {
		elements, isArray := value.(array)
		if !isArray {
			elements = array{value}
		}
		for _, element := range elements {
			query.Add(name, formatValue(t, element))
		}
	}
	return path + "?" + query.Encode()
}

func encodeBody(t *testing.T, operation operation, sample request) (string, io.Reader) {
	t.Helper()
	if operation.RequestBody == nil {
		return "", nil
	}
	if !operation.isMultipart() {
		return "application/json", bytes.NewBufferString(formatValue(t, sample["body"]))
	}
	form := apitest.PhotoForm{}
	for name, value := range sample["body"].(object) {
		form[name] = formatValue(t, value)
	}
	return form.EncodeBody(t)
}

// formatValue returns an object as JSON, and any other value as plain text.
func formatValue(t *testing.T, value any) string {
	t.Helper()
	if _, isObject := value.(object); !isObject {
		return fmt.Sprint(value)
	}
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return string(content)
}

// serveRequest calls router without a connection, so a request can hold what an HTTP client refuses to send.
func serveRequest(router http.Handler, httpRequest *http.Request) response {
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, httpRequest)
	return response{status: recorder.Code, body: recorder.Body.String()}
}

// getOutcome returns allowed for every 2xx status, and otherwise the status.
func (r response) getOutcome() int {
	if r.status < http.StatusMultipleChoices {
		return allowed
	}
	return r.status
}
