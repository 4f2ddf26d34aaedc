package notification_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"turnstead/internal/apitest"
	"turnstead/internal/mail"
	"turnstead/internal/notification"
)

// mailFixture is an organization with a Mailer whose mailbox holds no sign-in codes.
type mailFixture struct {
	*apitest.Organization
	t       *testing.T
	mailer  notification.Mailer
	mailbox *apitest.Mailbox
}

func createMailFixture(t *testing.T) *mailFixture {
	t.Helper()
	org, mailbox := apitest.NewServer(t).CreateOrganization(), &apitest.Mailbox{}
	mailer := notification.Mailer{Pool: org.Pool, Sender: mailbox, Catalog: org.MailCatalog}
	return &mailFixture{Organization: org, t: t, mailer: mailer, mailbox: mailbox}
}

// runJobs runs each job in turn, on two instances at once.
func (f *mailFixture) runJobs(jobs ...func(context.Context) error) {
	f.t.Helper()
	for _, job := range jobs {
		var instances errgroup.Group
		for range 2 {
			instances.Go(func() error { return job(f.t.Context()) })
		}
		require.NoError(f.t, instances.Wait())
	}
}

func (f *mailFixture) queueUpdates() {
	f.t.Helper()
	f.AdvanceTime(time.Minute)
	f.runJobs(f.mailer.QueueUpdateEmails)
}

func (f *mailFixture) sendUpdates() {
	f.t.Helper()
	f.queueUpdates()
	f.runJobs(f.mailer.DeliverEmails)
}

func (f *mailFixture) listSubjects(recipient *apitest.Client) []string {
	var subjects []string
	for _, message := range f.mailbox.ListMessages(recipient.Email) {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

// getLastContent returns the body of the latest message to recipient, without its footer.
func (f *mailFixture) getLastContent(recipient *apitest.Client) string {
	f.t.Helper()
	messages := f.mailbox.ListMessages(recipient.Email)
	require.NotEmpty(f.t, messages)
	body := messages[len(messages)-1].Body
	return body[:strings.LastIndex(body, "\n\n")]
}

type rejectingSender struct {
	mail.Sender
	rejectedAddress string
}

func (s rejectingSender) Send(ctx context.Context, message mail.Message) error {
	if message.To == s.rejectedAddress {
		return mail.ErrRejected
	}
	return s.Sender.Send(ctx, message)
}

func TestSMTPOutageDelaysEmail(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")
	org.queueUpdates()
	org.mailbox.SetSendError(assert.AnError)
	for range 20 {
		org.AdvanceTime(apitest.Day)
		require.ErrorIs(t, org.mailer.DeliverEmails(t.Context()), assert.AnError)
	}
	org.mailbox.SetSendError(nil)

	org.runJobs(org.mailer.DeliverEmails)

	assert.Equal(t, []string{"New job: Maintenance, Unit 101 at Maple Court"}, org.listSubjects(org.Tech))
}

func TestRejectedAddressDelaysNoOtherEmail(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.mailer.Sender = rejectingSender{org.mailbox, org.Tech.Email}
	org.CreateTurn("2027-01-11")
	org.queueUpdates()
	org.CreateTurn("2027-01-11")

	org.sendUpdates()

	assert.Len(t, org.listSubjects(org.Vendor), 2)
}

func TestRejectedEmailIsRetried(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.mailer.Sender = rejectingSender{org.mailbox, org.Tech.Email}
	org.CreateTurn("2027-01-11")
	org.sendUpdates()
	org.mailer.Sender = org.mailbox

	org.sendUpdates()

	assert.Len(t, org.listSubjects(org.Tech), 1)
}

func TestEmailIsDiscardedAtThirteenthRejection(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.mailer.Sender = rejectingSender{org.mailbox, org.Tech.Email}
	org.CreateTurn("2027-01-11")
	org.queueUpdates()
	org.ExecuteSQL("UPDATE pending_emails SET rejection_count = 12")

	org.runJobs(org.mailer.DeliverEmails)

	assert.Empty(t, apitest.QueryColumn[int64](org.Server, "SELECT id FROM pending_emails"))
}

func TestDeactivatedMemberReceivesNoPendingEmail(t *testing.T) {
	t.Parallel()
	org := createMailFixture(t)
	org.CreateTurn("2027-01-11")
	org.queueUpdates()
	org.ExecuteSQL("UPDATE memberships SET active = false WHERE user_id = $1", org.Tech.UserID)

	org.runJobs(org.mailer.DeliverEmails)

	assert.Empty(t, org.listSubjects(org.Tech))
}
