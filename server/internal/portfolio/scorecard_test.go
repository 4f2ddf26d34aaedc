package portfolio_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func getVendorScorecard(org *apitest.Organization) api.Scorecard {
	for _, scorecard := range apitest.Get[api.ScorecardList](org.SM, "/scorecards").Items {
		if scorecard.UserID == org.Vendor.UserID {
			return scorecard
		}
	}
	return api.Scorecard{}
}

func TestJobIsOnTimeUntilPropertyMidnightOfItsDueDate(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.SetTime("2027-01-11T23:30:00-08:00")

	org.CreateTurn("2027-01-09").FinishTasks(domain.TradeCarpet)
	org.CreateTurn("2027-01-08").FinishTasks(domain.TradeCarpet)

	scorecard := getVendorScorecard(org)
	assert.Equal(t, 2, scorecard.FinishedCount)
	assert.Equal(t, 1, scorecard.OnTimeCount)
}

func TestTimeToAcceptIgnoresUnacceptedJobs(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	turn := org.CreateTurn("2027-01-11")
	org.AdvanceTime(90 * time.Minute)

	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusAccepted)

	assert.InDelta(t, 1.5, getVendorScorecard(org).AverageHoursToAccept, 1e-9)
}

func TestDeclineStaysWithVendorAfterReassignment(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusDeclined)

	apitest.Patch[api.Task](org.SM, turn.GetTaskPath(domain.TradeCarpet), apitest.Body{"assignee_id": org.Tech.UserID})

	assert.Equal(t, 1, getVendorScorecard(org).DeclinedCount)
}
