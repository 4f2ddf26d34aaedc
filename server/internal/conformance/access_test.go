package conformance_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// listHiddenText returns what no response to sender may contain.
func (f *fixture) listHiddenText(sender caller) []string {
	own, otherOrg := f.ownScenario, f.otherOrganizationScenario
	// Every amount has a JSON name that ends in _cents, or a CSV heading that ends in ($).
	hiddenFromWorkers := []string{"_cents", "($)", managerMarker, f.otherPropertyScenario.property.Name, otherOrg.property.Name}
	switch sender {
	case pm, lapsedPlan:
		return []string{otherOrg.property.Name, otherOrg.assignee.UserID.String()}
	case sm:
		return []string{otherOrg.property.Name, f.otherPropertyScenario.property.Name}
	case tech, vendor:
		return append(hiddenFromWorkers, own.otherAssignee.UserID.String())
	case otherAssignee:
		return append(hiddenFromWorkers, assigneeMarker, own.assignee.UserID.String())
	case unassignedWorker:
		return append(hiddenFromWorkers, assigneeMarker, own.property.Name)
	case otherProperty:
		return []string{otherOrg.property.Name, own.property.Name}
	default:
		return []string{own.property.Name, own.property.ID.String(), own.assignee.UserID.String(), own.org.PM.UserID.String()}
	}
}

func createFixtureWithRecords(t *testing.T) *fixture {
	t.Helper()
	f := createFixture(t)
	for _, s := range []scenario{f.getScenario(tech), f.getScenario(vendor), f.otherPropertyScenario, f.otherOrganizationScenario} {
		s.createTurnWithRecords()
	}
	return f
}

func TestEachCallerGetsOnlyTheAccessOfTheTable(t *testing.T) {
	t.Parallel()
	for area, rows := range rowsByArea {
		t.Run(area, func(t *testing.T) {
			t.Parallel()
			f := createFixtureWithRecords(t)
			for _, row := range rows {
				f.assertAccess(t, row)
			}
		})
	}
}

// assertAccess reuses a sample until a write succeeds or the assignee changes.
func (f *fixture) assertAccess(t *testing.T, row operationRow) {
	t.Helper()
	isWrite := operationsByID[row.operationID].method != http.MethodGet
	var sample request
	for _, sender := range callers {
		if sample == nil || sender == vendor {
			sample = row.buildSample(f.getScenario(sender))
		}

		actual := f.sendAs(t, sender, row.operationID, sample)

		assert.Equal(t, row.access[sender], actual.getOutcome(), "%s as %s: %s", row.operationID, sender, actual.body)
		for _, text := range f.listHiddenText(sender) {
			assert.NotContains(t, actual.body, text, "%s as %s", row.operationID, sender)
		}
		if isWrite && actual.getOutcome() == allowed {
			sample = nil
		}
	}
}

func TestRefusedRequestsChangeNoRow(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	rows := listRows()
	samples := make([]request, len(rows))
	for index, row := range rows {
		samples[index] = row.buildSample(f.ownScenario)
	}
	expected := f.hashTenantRows()

	for index, row := range rows {
		for sender, outcome := range row.access {
			if outcome != allowed {
				f.sendAs(t, sender, row.operationID, samples[index])
			}
		}
	}

	assert.Equal(t, expected, f.hashTenantRows())
}

func TestManagerReadsEveryMarker(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	turn := f.sendAs(t, sm, "getTurn", buildTurnSample(f.ownScenario))
	export := f.sendAs(t, sm, "downloadExport", request{"path": object{"kind": "turns"}})

	for _, text := range []string{"_cents", "($)", managerMarker, assigneeMarker, "Aspen"} {
		assert.Contains(t, turn.body+export.body, text)
	}
}

// listIDFields returns the names of the operation's id fields in the query string and the body.
func listIDFields(operationID string) []string {
	var names []string
	for name, schema := range operationsByID[operationID].listFields() {
		if schema.Format == "uuid" && !strings.HasPrefix(name, "path.") {
			names = append(names, name)
		}
	}
	return names
}

func TestForeignIDsReachNoForeignRow(t *testing.T) {
	t.Parallel()
	f := createFixtureWithRecords(t)
	isTested := map[string]bool{}

	for _, row := range listRows() {
		for _, name := range listIDFields(row.operationID) {
			if row.buildSample(f.ownScenario).getField(name) != nil {
				f.assertForeignID(t, row, name, f.otherPropertyScenario)
				f.assertForeignID(t, row, name, f.otherOrganizationScenario)
				isTested[row.operationID+name] = true
			}
		}
	}

	for operationID := range operationsByID {
		for _, name := range listIDFields(operationID) {
			assert.True(t, isTested[operationID+name], "no sample of %s has the field %s", operationID, name)
		}
	}
}

// assertForeignID sends the row's sample with one field taken from the same sample in the foreign scenario.
func (f *fixture) assertForeignID(t *testing.T, row operationRow, name string, foreign scenario) {
	t.Helper()
	ownSample, foreignSample := row.buildSample(f.ownScenario), row.buildSample(foreign)
	foreignID := foreignSample.getField(name)
	if isSharedByProperties := foreignID == ownSample.getField(name); isSharedByProperties {
		return
	}
	// An id that the client generates names a row only after its request.
	if strings.HasSuffix(name, ".id") {
		serveRequest(f.router, buildRequest(t, foreign.org.PM, row.operationID, foreignSample))
	}
	expected, isListed := row.foreignIDs[name]
	if !isListed {
		expected = notFound
	}

	actual := serveRequest(f.router, buildRequest(t, f.getAuthorizedClient(row), row.operationID, ownSample.withField(name, foreignID)))

	description := row.operationID + " with " + name + " of " + foreign.property.Name
	assert.Equal(t, expected, actual.getOutcome(), "%s: %s", description, actual.body)
	assert.NotContains(t, actual.body, foreign.property.Name, description)
}
