package conformance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
	"turnstead/internal/httpserver"
)

// caller is the relation of a request's sender to the rows that the request names.
type caller string

const (
	pm                caller = "pm"
	sm                caller = "sm"
	tech              caller = "assigned tech"
	vendor            caller = "assigned vendor"
	otherAssignee     caller = "tech with another task of the turn"
	unassignedWorker  caller = "tech without a task"
	otherProperty     caller = "pm of another property"
	otherOrganization caller = "pm of another organization"
	deactivatedMember caller = "deactivated pm"
	lapsedPlan        caller = "pm on a lapsed plan"
	noMembership      caller = "user without a membership"
	noToken           caller = "no token"
)

var callers = []caller{
	noToken, noMembership, deactivatedMember, otherOrganization, otherProperty, unassignedWorker, otherAssignee,
	lapsedPlan, pm, sm, tech, vendor,
}

// fixture is a server with two organizations, the first of which has two properties.
type fixture struct {
	*apitest.Server
	router  http.Handler
	clients map[caller]*apitest.Client

	ownScenario               scenario
	otherPropertyScenario     scenario
	otherOrganizationScenario scenario
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *httpserver.Dependencies) {
		dependencies.ReceiptVerifier = activeReceiptVerifier{}
	})
	org, otherOrg := server.CreateOrganization(), server.CreateOrganization()
	f := &fixture{
		Server:                    server,
		router:                    createRouter(t, server.Dependencies),
		ownScenario:               createScenario(t, org, "Aspen"),
		otherPropertyScenario:     createScenario(t, org, "Birch"),
		otherOrganizationScenario: createScenario(t, otherOrg, "Cypress"),
	}
	f.clients = map[caller]*apitest.Client{
		pm:                org.AddUnlimitedManager(),
		sm:                org.SM,
		tech:              f.ownScenario.assignee,
		vendor:            org.Vendor,
		otherAssignee:     f.ownScenario.otherAssignee,
		unassignedWorker:  org.Tech,
		otherProperty:     org.AddMember("Noor Haddad", domain.RolePM),
		otherOrganization: otherOrg.AddUnlimitedManager(),
		deactivatedMember: org.AddUnlimitedManager(),
		lapsedPlan:        org.AddUnlimitedManager(),
		noMembership:      server.SignInNewUser(),
		noToken:           server.NewClient(),
	}
	for member, update := range map[caller]object{
		sm:                {"property_ids": array{f.ownScenario.property.ID}},
		vendor:            {"trades": array{"carpet", "inspection"}},
		otherProperty:     {"property_ids": array{f.otherPropertyScenario.property.ID}},
		deactivatedMember: {"active": false},
	} {
		org.PM.UpdateMember(f.clients[member], update).RequireSuccess()
	}
	return f
}

// createRouter returns one more server instance on the database of dependencies.
func createRouter(t *testing.T, dependencies httpserver.Dependencies) http.Handler {
	t.Helper()
	router, err := httpserver.NewRouter(dependencies)
	require.NoError(t, err)
	return router
}

// getScenario returns the own scenario, in which the vendor is the assignee when sender is the vendor.
func (f *fixture) getScenario(sender caller) scenario {
	s := f.ownScenario
	if sender == vendor {
		s.assignee = f.clients[vendor]
	}
	return s
}

func (f *fixture) sendAs(t *testing.T, sender caller, operationID string, sample request) response {
	t.Helper()
	if sender == lapsedPlan {
		f.ExecuteSQL("UPDATE organizations SET plan_status = 'lapsed'")
		defer f.ExecuteSQL("UPDATE organizations SET plan_status = 'active'")
	}
	return serveRequest(f.router, buildRequest(t, f.clients[sender], operationID, sample))
}

// getAuthorizedClient returns the least privileged manager whom row allows, or else the assignee.
func (f *fixture) getAuthorizedClient(row operationRow) *apitest.Client {
	if row.createSender != nil {
		return row.createSender(f.ownScenario)
	}
	for _, manager := range []caller{sm, pm} {
		if row.access[manager] == allowed {
			return f.clients[manager]
		}
	}
	return f.clients[tech]
}

// listTenantRelations returns the tables ("r") or views ("v") that have an org_id column.
func listTenantRelations(server *apitest.Server, kinds ...string) []string {
	return apitest.QueryColumn[string](server, `
		SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
		WHERE relnamespace = 'public'::regnamespace AND attname = 'org_id' AND relkind::text = ANY ($1)
		ORDER BY relname`, kinds)
}

// hashTenantRows returns a checksum of each tenant table's rows.
func (f *fixture) hashTenantRows() []string {
	query := "SELECT '' WHERE false"
	for _, table := range listTenantRelations(f.Server, "r") {
		query += " UNION ALL SELECT concat('" + table + " ', sum(hashtext(source::text))) FROM " + table + " AS source"
	}
	return apitest.QueryColumn[string](f.Server, query)
}

func createOwner(server *apitest.Server) *apitest.Client {
	owner := server.SignInNewUser()
	owner.SetTokens(apitest.Post[api.Tokens](owner, "/organizations", object{"name": "Elm Homes", "display_name": "Kim Park"}))
	return owner
}
