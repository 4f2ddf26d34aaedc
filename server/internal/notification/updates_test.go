package notification_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestAssignmentsAreBatchedPerPerson(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")
	org.AdvanceTime(59 * time.Second)
	org.runJobs(org.mailer.QueueUpdateEmails)
	org.CreateTurn("2027-01-12")

	org.sendUpdates()

	assert.Equal(t, []string{"2 updates from Alder Living"}, org.listSubjects(org.Vendor))
	assert.Equal(t, `From Alder Living:
- New job: Carpet, Unit 101 at Maple Court
  Due Wed, Jan 13. Please accept or decline it in the app.
- New job: Carpet, Unit 102 at Maple Court
  Due Thu, Jan 14. Please accept or decline it in the app.`, org.getLastContent(org.Vendor))
}

func TestEmailIsInRecipientsLanguage(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.ExecuteSQL("UPDATE users SET language = 'es' WHERE id = $1", org.Vendor.UserID)
	org.CreateTurn("2027-01-11")

	org.sendUpdates()

	assert.Equal(t, `De Alder Living:
- Trabajo nuevo: Alfombra, unidad 101 de Maple Court
  Para el mié 13 ene. Acéptalo o recházalo en la app.`, org.getLastContent(org.Vendor))
}

func TestLongBatchEndsWithOmittedCount(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	task := apitest.Body{"trade": "carpet", "assignee_id": org.Vendor.UserID, "due_date": "2027-01-12"}
	for range 6 {
		org.CreateTurn("2027-01-11", apitest.Body{"tasks": slices.Repeat([]apitest.Body{task}, 9)})
	}

	org.sendUpdates()

	assert.Equal(t, 50, strings.Count(org.getLastContent(org.Vendor), "New job"))
	assert.Contains(t, org.getLastContent(org.Vendor), "…and 4 more in the app")
}

func TestDeclineIsEmailedToServiceManager(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	taskPath := org.CreateTurn("2027-01-11").GetTaskPath(domain.TradeCarpet)
	org.Vendor.Send(http.MethodPatch, taskPath, apitest.Body{"status": "declined", "reason": "Fully\nbooked"}).RequireSuccess()

	org.sendUpdates()

	assert.Equal(t, `From Alder Living:
- Declined: Carpet, Unit 101 at Maple Court
  Due Wed, Jan 13. It needs a new assignee. Reason: “Fully booked” (Metro Floors)`, org.getLastContent(org.SM))
}

func TestRescheduleIsEmailedToAssignee(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	taskPath := org.CreateTurn("2027-01-11").GetTaskPath(domain.TradeCarpet)
	org.SM.Send(http.MethodPatch, taskPath, apitest.Body{"due_date": "2027-01-15"}).RequireSuccess()

	org.sendUpdates()

	assert.Contains(t, org.getLastContent(org.Vendor), "- New date: Carpet, Unit 101 at Maple Court\n  Now due Fri, Jan 15.")
}

func TestCancellationIsEmailedWithoutItsReason(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	turn := org.CreateTurn("2027-01-11")
	org.sendUpdates()
	org.SM.Send(http.MethodPost, turn.Path+"/cancel", apitest.Body{"reason": "Renewed at $1,600"}).RequireSuccess()

	org.sendUpdates()

	assert.Equal(t, `From Alder Living:
- Cancelled: Carpet, Unit 101 at Maple Court
  The turn was cancelled, so its remaining work is not needed.`, org.getLastContent(org.Vendor))
}

func TestManualReminderIsEmailed(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	turn := org.CreateTurn("2027-01-11")
	turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusAccepted)
	org.sendUpdates()
	org.SM.Send(http.MethodPost, turn.GetTaskPath(domain.TradeCarpet)+"/reminder", nil).RequireSuccess()

	org.sendUpdates()

	assert.Equal(t, "From Alder Living:\n- Reminder: Carpet, Unit 101 at Maple Court\n  Due Wed, Jan 13.", org.getLastContent(org.Vendor))
}

func TestNotesAndProgressAreNotEmailed(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	turn := org.CreateTurn("2027-01-11")
	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted)
	apitest.Post[api.AuditEntry](org.Tech, "/audit", apitest.Body{"turn_id": turn.ID, "body": "On my way"})

	org.sendUpdates()

	assert.Empty(t, org.listSubjects(org.SM))
}

func TestDemotedManagerIsNotEmailedAboutOthersWork(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11").SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusDeclined)
	org.ExecuteSQL("UPDATE memberships SET role = 'tech' WHERE user_id = $1", org.SM.UserID)

	org.sendUpdates()

	assert.Empty(t, org.listSubjects(org.SM))
}

func TestEachPreferenceTurnsOffItsOwnEmail(t *testing.T) {
	t.Parallel()
	for preference, expectedSubject := range map[string]string{
		"email_work_updates": "Reminder: Carpet, Unit 101 at Maple Court",
		"email_reminders":    "New job: Carpet, Unit 101 at Maple Court",
	} {
		t.Run(preference, func(t *testing.T) {
			org := createMailFixture(t)
			org.ExecuteSQL("UPDATE users SET " + preference + " = false")
			org.CreateTurn("2027-01-11")
			org.AdvanceTime(apitest.Day)
			org.runJobs(org.mailer.CreateReminders)

			org.sendUpdates()

			assert.Equal(t, []string{expectedSubject}, org.listSubjects(org.Vendor))
		})
	}
}

func TestUnansweredAssignmentIsRemindedOnce(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")

	for range 3 {
		org.AdvanceTime(apitest.Day)
		org.runJobs(org.mailer.CreateReminders)
	}

	assert.Equal(t, []string{"task_assigned", "task_reminder"}, org.ListNotificationEvents(org.Vendor))
}

func TestReminderIsNotCreated(t *testing.T) {
	t.Parallel()
	for name, arrange := range map[string]func(*mailFixture, apitest.Turn){
		"before 24 hours": func(org *mailFixture, _ apitest.Turn) { org.AdvanceTime(-time.Second) },
		"after acceptance": func(org *mailFixture, turn apitest.Turn) {
			turn.SetTaskStatus(org.Vendor, domain.TradeCarpet, domain.StatusAccepted)
		},
		"after withdrawal": func(org *mailFixture, turn apitest.Turn) {
			turn.SetTaskStatus(org.SM, domain.TradeCarpet, domain.StatusWithdrawn)
		},
		"on a lapsed plan": func(org *mailFixture, _ apitest.Turn) {
			org.ExecuteSQL("UPDATE organizations SET plan_status = 'lapsed'")
		},
	} {
		t.Run(name, func(t *testing.T) {
			org := createMailFixture(t)
			arrange(org, org.CreateTurn("2027-01-11"))
			org.AdvanceTime(apitest.Day)

			org.runJobs(org.mailer.CreateReminders)

			assert.NotContains(t, org.ListNotificationEvents(org.Vendor), "task_reminder")
		})
	}
}

func TestManagerIsNotRemindedOfOwnInspection(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")
	org.AdvanceTime(apitest.Day)

	org.runJobs(org.mailer.CreateReminders)

	assert.Empty(t, org.ListNotificationEvents(org.SM))
}
