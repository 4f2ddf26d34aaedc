package audit_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

const today = "2027-01-11"

func addNote(client *apitest.Client, turn apitest.Turn, taskID *uuid.UUID) api.AuditEntry {
	return apitest.Post[api.AuditEntry](client, "/audit", apitest.Body{"turn_id": turn.ID, "task_id": taskID, "body": "Key is in the office"})
}

func retractNote(client *apitest.Client, note api.AuditEntry) apitest.Response {
	return client.Send(http.MethodPost, "/audit/"+note.ID.String()+"/retraction", nil)
}

func TestTurnNoteIsHiddenFromWorkers(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	addNote(org.SM, turn, nil)

	assert.Empty(t, apitest.Get[api.Task](org.Vendor, turn.GetTaskPath(domain.TradeCarpet)).Notes)
	assert.NotContains(t, org.ListNotificationEvents(org.Vendor), "note_added")
}

func TestTaskNoteReachesAssignee(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	note := addNote(org.SM, turn, new(turn.GetTask(domain.TradeCarpet).ID))

	assert.Equal(t, []api.AuditEntry{note}, apitest.Get[api.Task](org.Vendor, turn.GetTaskPath(domain.TradeCarpet)).Notes)
}

func TestWorkerNoteGoesOnOwnTask(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)

	assert.Equal(t, turn.GetTask(domain.TradeCarpet).ID, *addNote(org.Vendor, turn, nil).TaskID)
}

func TestReplyNotifiesManagerWhoWroteOnTheTask(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	addNote(org.PM, turn, new(turn.GetTask(domain.TradeCarpet).ID))

	addNote(org.Vendor, turn, nil)

	assert.Equal(t, []string{"note_added"}, org.ListNotificationEvents(org.PM))
}

func TestClosedTurnAcceptsNotes(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	apitest.Post[api.Turn](org.SM, turn.Path+"/cancel", apitest.Body{"reason": "Renewed"})

	assert.Equal(t, "Key is in the office", addNote(org.SM, turn, nil).Body)
}

func TestRepeatedSaveCreatesOneNote(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	client := org.SM.WithHeader("Idempotency-Key", "note-form")

	addNote(client, turn, nil)
	addNote(client, turn, nil)

	assert.Len(t, turn.ListAuditEntries(), 2)
}

func TestRetractedNoteStaysInAuditTrail(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	note := addNote(org.Vendor, turn, nil)
	org.AdvanceTime(10 * time.Minute)

	retractNote(org.Vendor, note).RequireSuccess()

	actual := turn.ListAuditEntries()[1]
	assert.Equal(t, "Key is in the office", actual.Body)
	assert.True(t, actual.Retracted)
}

func TestRetractionExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	note := addNote(org.SM, org.CreateTurn(today), nil)
	org.AdvanceTime(10*time.Minute + time.Second)

	retractNote(org.SM, note).RequireError(http.StatusConflict, "retraction_expired")
}

func TestOnlyAuthorRetractsNote(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	retractNote(org.PM, addNote(org.SM, org.CreateTurn(today), nil)).RequireError(http.StatusForbidden, "forbidden")
}

func TestSecondPageContinuesAuditTrail(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn(today)
	for range 100 {
		addNote(org.SM, turn, nil)
	}
	cursor := apitest.Get[api.AuditEntryList](org.SM, turn.Path+"/audit").NextCursor

	page := apitest.Get[api.AuditEntryList](org.SM, turn.Path+"/audit?cursor="+*cursor)

	require.Len(t, page.Items, 1)
	assert.Equal(t, "turn_scheduled", page.Items[0].Code)
}
