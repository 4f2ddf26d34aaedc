package apitest

import (
	"net/http"

	"turnstead/internal/domain"
)

// UpdateMember sends the client's request to update member.
func (c *Client) UpdateMember(member *Client, update Body) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPatch, "/members/"+member.UserID.String(), update)
}

// AddUnlimitedManager adds a second pm with all properties.
func (o *Organization) AddUnlimitedManager() *Client {
	o.t.Helper()
	manager := o.AddMember("Sam Reed", domain.RolePM)
	o.PM.UpdateMember(manager, Body{"all_properties": true}).RequireSuccess()
	return manager
}
