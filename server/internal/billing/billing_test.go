package billing_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/billing"
	"turnstead/internal/domain"
	"turnstead/internal/httpserver"
)

const paidReceipt = "paid"

type testReceiptVerifier struct{}

func (testReceiptVerifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt string) (domain.PlanStatus, error) {
	if receipt != paidReceipt {
		return "", billing.ErrInvalidReceipt
	}
	return domain.PlanActive, nil
}

func addVerifier(dependencies *httpserver.Dependencies) {
	dependencies.ReceiptVerifier = testReceiptVerifier{}
}

func setPlanStatus(t *testing.T, org *apitest.Organization, status domain.PlanStatus) {
	t.Helper()
	require.NoError(t, billing.SetPlanStatus(t.Context(), org.Pool, org.ID, status))
}

func getSubscription(client *apitest.Client) api.Subscription {
	return apitest.Get[api.Subscription](client, "/billing")
}

// syncReceipt also claims a status, which the server must ignore.
func syncReceipt(client *apitest.Client, receipt string) apitest.Response {
	return client.Send(http.MethodPost, "/billing/sync", apitest.Body{"receipt": receipt, "plan_status": "active"})
}

func TestTrialHasOneDayLeftInItsLastSecond(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.AdvanceTime(30*apitest.Day - time.Second)

	subscription := getSubscription(org.PM)

	assert.Equal(t, domain.PlanTrial, subscription.PlanStatus)
	assert.Equal(t, 1, subscription.TrialDaysLeft)
}

func TestTrialLapsesAfterThirtyDays(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	request := org.BuildTurnRequest("2027-02-10")
	org.AdvanceTime(30 * apitest.Day)

	org.SM.Send(http.MethodPost, "/turns", request).RequireError(http.StatusPaymentRequired, "plan_lapsed")

	assert.Equal(t, domain.PlanLapsed, getSubscription(org.PM).PlanStatus)
}

func TestActivePlanOutlastsTrial(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	setPlanStatus(t, org, domain.PlanActive)

	org.AdvanceTime(31 * apitest.Day)

	assert.Equal(t, domain.PlanActive, getSubscription(org.PM).PlanStatus)
}

func TestSettingTrialRestartsOnlyAnEndedTrial(t *testing.T) {
	t.Parallel()
	for elapsedDays, expectedDaysLeft := range map[time.Duration]int{10: 20, 40: 30} {
		org := apitest.NewServer(t).CreateOrganization()
		org.AdvanceTime(elapsedDays * apitest.Day)

		setPlanStatus(t, org, domain.PlanTrial)

		assert.Equal(t, expectedDaysLeft, getSubscription(org.PM).TrialDaysLeft)
	}
}

func TestPastDuePlanStaysWritable(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	setPlanStatus(t, org, domain.PlanPastDue)

	org.SM.Send(http.MethodPost, "/turns", org.BuildTurnRequest("2027-01-11")).RequireSuccess()
}

func TestRequestsUnderLapsedPlan(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	invite := apitest.Post[api.Invite](org.PM, "/invites", apitest.Body{"role": "tech"})
	invitePath, vendorPath := "/invites/"+invite.ID.String(), "/members/"+org.Vendor.UserID.String()
	setPlanStatus(t, org, domain.PlanLapsed)

	testCases := []struct {
		name           string
		client         *apitest.Client
		method, path   string
		body           any
		expectedStatus int
	}{
		{"task status", org.Tech, http.MethodPatch, turn.GetTaskPath(domain.TradeMaintenance), apitest.Body{"status": "accepted"}, 402},
		{"note", org.SM, http.MethodPost, "/audit", apitest.Body{"turn_id": turn.ID, "body": "Keys are in the office."}, 402},
		{"new invite", org.PM, http.MethodPost, "/invites", apitest.Body{"role": "tech"}, 402},
		{"invite e-mail", org.PM, http.MethodPost, invitePath + "/email", apitest.Body{"email": "ana@example.com"}, 402},
		{"edit with deactivation", org.PM, http.MethodPatch, vendorPath, apitest.Body{"active": false, "role": "tech"}, 402},
		{"reactivation", org.PM, http.MethodPatch, vendorPath, apitest.Body{"active": true}, 402},
		{"read", org.SM, http.MethodGet, turn.Path, nil, 200},
		{"deactivation", org.PM, http.MethodPatch, vendorPath, apitest.Body{"active": false}, 200},
		{"profile", org.SM, http.MethodPatch, "/me", apitest.Body{"phone": "555-0142"}, 200},
		{"joining", org.SignInNewUser(), http.MethodPost, "/invites/redeem", apitest.Body{"code": invite.Code, "display_name": "Ana"}, 200},
		{"account deletion", org.Tech, http.MethodDelete, "/me", nil, 204},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedStatus, testCase.client.Send(testCase.method, testCase.path, testCase.body).Status)
		})
	}
	assert.Empty(t, org.Mailbox.ListMessages("ana@example.com"))
}

func TestWorkerSeesWhoCanRenew(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateOrganization()

	assert.Equal(t, []api.BillingContact{{UserID: org.PM.UserID, DisplayName: "Priya Mehta"}}, getSubscription(org.Vendor).Contacts)
}

func TestVerifiedReceiptRenewsOnlyCallersOrganization(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, addVerifier)
	org, otherOrg := server.CreateOrganization(), server.CreateOrganization()
	server.AdvanceTime(30 * apitest.Day)

	syncReceipt(org.PM, paidReceipt).RequireSuccess()

	assert.Equal(t, domain.PlanActive, getSubscription(org.PM).PlanStatus)
	assert.Equal(t, domain.PlanLapsed, getSubscription(otherOrg.PM).PlanStatus)
}

func TestUnverifiedReceiptGivesNoPlan(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t, addVerifier).CreateOrganization()

	syncReceipt(org.PM, "unknown").RequireError(http.StatusBadRequest, "invalid_receipt")

	assert.Equal(t, domain.PlanTrial, getSubscription(org.PM).PlanStatus)
}

func TestServerWithoutVerifierRefusesSync(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	syncReceipt(org.PM, "fake:active").RequireError(http.StatusForbidden, "billing_unavailable")
}

func TestServiceManagerCannotSync(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t, addVerifier).CreateOrganization()

	syncReceipt(org.SM, paidReceipt).RequireError(http.StatusForbidden, "forbidden")
}
