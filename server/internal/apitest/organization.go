package apitest

import (
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/domain"
)

// Organization is an organization with one member of each role and one property in Los Angeles.
type Organization struct {
	*Server
	ID       uuid.UUID
	Property api.Property
	PM       *Client
	SM       *Client
	Tech     *Client
	// Vendor has the carpet trade.
	Vendor *Client

	unitCount int
}

// SignIn signs email in through the code flow.
func (s *Server) SignIn(email string) *Client {
	s.t.Helper()
	client := s.NewClient()
	client.Email = email
	client.Send(http.MethodPost, "/auth/code", Body{"email": email}).RequireSuccess()
	client.SetTokens(Post[api.Tokens](client, "/auth/verify", Body{"email": email, "code": s.Mailbox.FindSignInCode(email)}))
	return client
}

// SignInNewUser signs in a user who has no membership.
func (s *Server) SignInNewUser() *Client {
	s.t.Helper()
	return s.SignIn(uuid.NewString() + "@example.com")
}

// CreateOrganization returns a new Organization.
func (s *Server) CreateOrganization() *Organization {
	s.t.Helper()
	org := &Organization{Server: s, PM: s.SignInNewUser()}
	org.PM.SetTokens(Post[api.Tokens](org.PM, "/organizations", Body{"name": "Alder Living", "display_name": "Priya Mehta"}))
	org.ID = Get[api.Account](org.PM, "/me").Organization.ID
	org.Property = org.CreateProperty("Maple Court", "America/Los_Angeles")
	org.SM = org.AddMember("Dana Ortiz", domain.RoleSM)
	org.Tech = org.AddMember("Luis Vega", domain.RoleTech)
	org.Vendor = org.AddMember("Metro Floors", domain.RoleVendor, domain.TradeCarpet)
	return org
}

// AddMember invites a new user to the organization's first property and redeems the invite.
func (o *Organization) AddMember(displayName string, role domain.Role, trades ...domain.Trade) *Client {
	o.t.Helper()
	invite := Post[api.Invite](o.PM, "/invites", Body{
		"role": role, "trades": append([]domain.Trade{}, trades...), "property_ids": []uuid.UUID{o.Property.ID},
	})
	client := o.SignInNewUser()
	client.SetTokens(Post[api.Tokens](client, "/invites/redeem", Body{"code": invite.Code, "display_name": displayName}))
	return client
}

// CreateProperty adds a property to which only the pm has access.
func (o *Organization) CreateProperty(name, timeZone string) api.Property {
	o.t.Helper()
	return Post[api.Property](o.PM, "/properties", Body{"name": name, "time_zone": timeZone})
}

// CreateUnit adds a unit with a rent of $1,460. Units are numbered from 101.
func (o *Organization) CreateUnit(property api.Property) api.Unit {
	o.t.Helper()
	o.unitCount++
	return Post[api.Unit](o.PM, "/properties/"+property.ID.String()+"/units", Body{
		"number": strconv.Itoa(100 + o.unitCount), "floor_plan": "1 bd / 1 ba", "market_rent_cents": 146000,
	})
}

// ListNotificationEvents returns the events of the client's notifications, oldest first.
func (o *Organization) ListNotificationEvents(client *Client) []string {
	o.t.Helper()
	return QueryColumn[string](o.Server, "SELECT event FROM notifications WHERE user_id = $1 ORDER BY sequence_number", client.UserID)
}
