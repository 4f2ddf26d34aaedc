package conformance_test

import (
	"maps"
	"net/http"
	"slices"

	"turnstead/internal/apitest"
)

// The outcomes of a request. allowed stands for every 2xx status.
const (
	allowed         = http.StatusOK
	invalid         = http.StatusBadRequest
	unauthenticated = http.StatusUnauthorized
	paymentRequired = http.StatusPaymentRequired
	forbidden       = http.StatusForbidden
	notFound        = http.StatusNotFound
	conflict        = http.StatusConflict
)

// operationRow describes one use of an operation.
type operationRow struct {
	operationID string
	access      outcomes
	// buildSample creates the rows that a valid request needs, and returns that request.
	buildSample func(s scenario) request
	// foreignIDs holds the outcome when a field names a row that the sender cannot access, unless it is notFound.
	foreignIDs map[string]int
	// createSender is set when a request with foreign ids needs a sender of its own.
	createSender func(s scenario) *apitest.Client
}

// The rows of an area run in order, on one fixture.
var rowsByArea = map[string][]operationRow{
	"account":  accountRows,
	"team":     teamRows,
	"property": propertyRows,
	"planning": planningRows,
	"turn":     turnRows,
	"work":     workRows,
	"report":   reportRows,
}

func listRows() []operationRow {
	return slices.Concat(slices.Collect(maps.Values(rowsByArea))...)
}

func buildEmptySample(scenario) request {
	return request{}
}

type outcomes map[caller]int

// with returns a copy in which each of senders gets outcome.
func (o outcomes) with(outcome int, senders ...caller) outcomes {
	changed := maps.Clone(o)
	for _, sender := range senders {
		changed[sender] = outcome
	}
	return changed
}

// The common outcomes. A row operation names a row of the own property; any other concerns the sender's own rows.
var (
	anyone  = outcomes{}.with(allowed, callers...)
	anyUser = anyone.with(unauthenticated, noToken)

	memberRead   = anyUser.with(forbidden, noMembership).with(unauthenticated, deactivatedMember)
	managerRead  = memberRead.with(forbidden, tech, vendor, otherAssignee, unassignedWorker)
	managerWrite = managerRead.with(paymentRequired, lapsedPlan)

	managerRowRead   = managerRead.with(notFound, otherProperty, otherOrganization)
	managerRowWrite  = managerRowRead.with(paymentRequired, lapsedPlan)
	assigneeRowRead  = memberRead.with(notFound, otherAssignee, unassignedWorker, otherProperty, otherOrganization)
	assigneeRowWrite = assigneeRowRead.with(paymentRequired, lapsedPlan)
)
