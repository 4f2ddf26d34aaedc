package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

// tuesdayMorning is 07:00 in Los Angeles.
const tuesdayMorning = "2027-01-12T15:00:00Z"

func (f *mailFixture) sendSummariesAt(timestamps ...string) {
	f.t.Helper()
	for _, timestamp := range timestamps {
		f.SetTime(timestamp)
		f.runJobs(f.mailer.QueueMorningSummaries, f.mailer.DeliverEmails)
	}
}

func TestSummaryListsWhatNeedsAttention(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	overdueTurn := org.CreateTurn("2027-01-04")
	overdueTurn.FinishTasks(domain.TradeMaintenance)
	overdueTurn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusDeclined)
	org.ExecuteSQL("UPDATE turns SET blocked_at = $1, blocker_reason = 'Waiting for a $900 range'", org.Now())
	org.CreateTurn("2027-01-11")
	org.CreateTurn("2027-01-12")

	org.sendSummariesAt(tuesdayMorning)

	assert.Equal(t, `Blocked
- Unit 101 at Maple Court (since Mon, Jan 11)

Past the deadline
- Unit 101 at Maple Court (deadline Mon, Jan 11)

Needs an assignee
- Carpet, Unit 101 at Maple Court (due Wed, Jan 6)

Late work
- Inspection, Unit 101 at Maple Court (due Mon, Jan 11)

Due today
- Maintenance, Unit 102 at Maple Court

Moving out today
- Unit 103 at Maple Court (deadline Tue, Jan 19)`, org.getLastContent(org.SM))
}

func TestSummaryIsSentOnceADayEvenWhenLate(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")

	org.sendSummariesAt(tuesdayMorning, "2027-01-13T07:59:00Z", "2027-01-13T23:00:00Z")

	assert.Equal(t, []string{
		"Your turns at Alder Living for Tue, Jan 12",
		"Your turns at Alder Living for Wed, Jan 13",
	}, org.listSubjects(org.SM))
}

func TestSummaryGoesOnlyToServiceManagers(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")

	org.sendSummariesAt(tuesdayMorning)

	for _, member := range []*apitest.Client{org.PM, org.Tech, org.Vendor} {
		assert.Empty(t, org.listSubjects(member))
	}
}

func TestSummaryIsNotSent(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct{ timestamp, statement string }{
		"before 07:00 at the property": {timestamp: "2027-01-12T14:59:00Z"},
		"on the day of joining":        {timestamp: "2027-01-11T18:00:00Z"},
		"on a weekend":                 {timestamp: "2027-01-16T15:00:00Z"},
		"on a non-working date":        {tuesdayMorning, "UPDATE properties SET non_working_dates = '{2027-01-12}'"},
		"when it is turned off":        {tuesdayMorning, "UPDATE users SET email_morning_summary = false"},
		"when it would be empty":       {tuesdayMorning, "UPDATE tasks SET due_date = '2027-01-15'"},
	} {
		t.Run(name, func(t *testing.T) {
			org := createMailFixture(t)
			org.CreateTurn("2027-01-11")
			org.ExecuteSQL(testCase.statement)

			org.sendSummariesAt(testCase.timestamp)

			assert.Empty(t, org.listSubjects(org.SM))
		})
	}
}

func TestSummaryOmitsPropertiesOfOtherManagers(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")
	unit := org.CreateUnit(org.CreateProperty("Cedar Ridge", "America/Los_Angeles"))
	org.CreateTurnAs(org.PM, "2027-01-11", apitest.Body{"unit_id": unit.ID})

	org.sendSummariesAt(tuesdayMorning)

	assert.Equal(t, "Due today\n- Maintenance, Unit 101 at Maple Court", org.getLastContent(org.SM))
}
