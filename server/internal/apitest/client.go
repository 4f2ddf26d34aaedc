package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
)

// Body is a JSON request body.
type Body = map[string]any

// Client sends requests as one user. It refreshes its tokens after the server's clock has changed.
type Client struct {
	Email        string
	UserID       uuid.UUID
	MembershipID *uuid.UUID
	Tokens       api.Tokens

	server   *Server
	header   http.Header
	issuedAt time.Time
}

// Response is a completed request.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that is not signed in.
func (s *Server) NewClient() *Client {
	return &Client{server: s, header: http.Header{}}
}

// WithHeader returns a copy of the client that adds a header to its requests.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// SetTokens makes the client act as the user and membership of tokens.
func (c *Client) SetTokens(tokens api.Tokens) {
	caller, err := c.server.TokenIssuer.ParseAccessToken(tokens.AccessToken)
	require.NoError(c.server.t, err)
	c.Tokens, c.UserID, c.MembershipID, c.issuedAt = tokens, caller.UserID, caller.MembershipID, c.server.Now()
}

// Send sends body, which may be nil, as JSON.
func (c *Client) Send(method, path string, body any) Response {
	c.server.t.Helper()
	if body == nil {
		return c.SendContent(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendContent(method, path, "application/json", bytes.NewReader(content))
}

// SendContent sends a body of any content type.
func (c *Client) SendContent(method, path, contentType string, content io.Reader) Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, content)
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Tokens.AccessToken != "" {
		c.refreshStaleTokens()
		request.Header.Set("Authorization", "Bearer "+c.Tokens.AccessToken)
	}
	maps.Copy(request.Header, c.header)

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: t}
}

func (c *Client) refreshStaleTokens() {
	if !c.issuedAt.Equal(c.server.Now()) {
		body := Body{"refresh_token": c.Tokens.RefreshToken, "membership_id": c.MembershipID}
		c.SetTokens(Post[api.Tokens](c.server.NewClient(), "/auth/refresh", body))
	}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireError fails the test unless the response has status and the error code, and returns the error.
func (r Response) RequireError(status int, code string) api.Error {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "response body: %s", r.Body)
	var apiError api.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &apiError))
	require.Equal(r.t, code, apiError.Code)
	return apiError
}

// Decode returns the JSON body of a successful response.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// Get sends a GET request and decodes its successful response.
func Get[T any](client *Client, path string) T {
	client.server.t.Helper()
	return Decode[T](client.Send(http.MethodGet, path, nil))
}

// Post sends a POST request and decodes its successful response.
func Post[T any](client *Client, path string, body any) T {
	client.server.t.Helper()
	return Decode[T](client.Send(http.MethodPost, path, body))
}

// Patch sends a PATCH request and decodes its successful response.
func Patch[T any](client *Client, path string, body any) T {
	client.server.t.Helper()
	return Decode[T](client.Send(http.MethodPatch, path, body))
}
