package photo_test

import (
	"encoding/json"
	"fmt"
	"image"
	"io"
	"maps"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

func TestUploadAddsPhotoToTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.form["taken_at"], f.form["phase"] = "2027-01-11T16:30:00Z", "after"

	response := f.Tech.UploadPhoto(f.form)

	assert.Equal(t, http.StatusCreated, response.Status)
	photo := apitest.Decode[api.Photo](response)
	assert.Equal(t, f.form["id"], photo.ID.String())
	assert.Equal(t, api.PhotoUploadStateUploaded, photo.UploadState)
	assert.Equal(t, "Luis Vega", photo.AuthorName)
	assert.Equal(t, new("after"), photo.Phase)
	assert.Equal(t, apitest.ParseTime("2027-01-11T16:30:00Z"), photo.TakenAt.UTC())
	assert.Equal(t, []api.Photo{photo}, apitest.Get[api.Task](f.Tech, f.turn.GetTaskPath(domain.TradeMaintenance)).Photos)
	assert.Equal(t, []string{f.form["id"] + ".jpg", f.form["id"] + ".thumbnail.jpg"}, f.listFileNames())
}

func TestUploadWritesNoAuditEntry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Tech.UploadPhoto(f.form).RequireSuccess()

	assert.Len(t, f.turn.ListAuditEntries(), 1)
}

func TestUploadPublishesEventsToManagersAndAssignee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	listener, err := f.OwnerPool.Acquire(t.Context())
	require.NoError(t, err)
	defer listener.Release()
	_, err = listener.Exec(t.Context(), "LISTEN "+db.EventChannel)
	require.NoError(t, err)

	f.Tech.UploadPhoto(f.form).RequireSuccess()

	recipientsByName := map[string][]uuid.UUID{}
	for range 2 {
		notification, err := listener.Conn().WaitForNotification(t.Context())
		require.NoError(t, err)
		var event db.Event
		require.NoError(t, json.Unmarshal([]byte(notification.Payload), &event))
		recipientsByName[event.Name] = event.UserIDs
	}
	assert.ElementsMatch(t, []uuid.UUID{f.PM.UserID, f.SM.UserID}, recipientsByName["turn:updated"])
	assert.ElementsMatch(t, []uuid.UUID{f.PM.UserID, f.SM.UserID, f.Tech.UserID}, recipientsByName["task:updated"])
}

func TestImpossibleTakenAtCountsAsNow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, takenAt := range []string{"2031-01-01T00:00:00Z", "0000-01-01T00:00:00+14:00"} {
		f.form["taken_at"] = takenAt
		photo := apitest.Decode[api.Photo](f.uploadFile(f.form["file"]))
		assert.Equal(t, apitest.ParseTime(apitest.StartTime), photo.TakenAt.UTC(), takenAt)
	}
}

func TestReplayKeepsFirstPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	first := apitest.Decode[api.Photo](f.Tech.UploadPhoto(f.form))
	f.form["file"] = apitest.EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 10, 10)))

	replayed := apitest.Decode[api.Photo](f.Tech.UploadPhoto(f.form))

	assert.Equal(t, first, replayed)
	assert.Equal(t, 1, f.countRows())
	stored, _ := f.downloadImage(first, "file")
	assert.Equal(t, image.Pt(64, 48), stored.Bounds().Size())
}

func TestReplaySucceedsAfterReassignment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Tech.UploadPhoto(f.form).RequireSuccess()
	f.reassignMaintenance()

	assert.Equal(t, http.StatusCreated, f.Tech.UploadPhoto(f.form).Status)
}

func TestConcurrentDuplicatesStoreOnePhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	statuses := make([]int, 4)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = f.Tech.UploadPhoto(f.form).Status })
	}
	group.Wait()

	assert.Equal(t, []int{201, 201, 201, 201}, statuses)
	assert.Equal(t, 1, f.countRows())
	assert.Len(t, f.listFileNames(), 2)
}

func TestAnotherUsersPhotoIDIsConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Tech.UploadPhoto(f.form).RequireSuccess()

	f.SM.UploadPhoto(f.form).RequireError(http.StatusConflict, "already_exists")
}

func TestAnotherOrganizationsPhotoIDIsConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Tech.UploadPhoto(f.form).RequireSuccess()
	otherOrg := f.CreateOrganization()
	f.form["owner_id"] = otherOrg.CreateTurn("2027-01-11").GetTask(domain.TradeMaintenance).ID.String()

	otherOrg.Tech.UploadPhoto(f.form).RequireError(http.StatusConflict, "already_exists")

	assert.Len(t, f.listFileNames(), 2)
}

func TestReusedIdempotencyKeyLosesNoPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client := f.Tech.WithHeader("Idempotency-Key", "key-1")
	client.UploadPhoto(f.form).RequireSuccess()
	f.form["id"] = uuid.NewString()

	client.UploadPhoto(f.form).RequireSuccess()

	assert.Equal(t, 2, f.countRows())
}

func TestInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, name := range []string{"id", "owner_type", "owner_id", "taken_at", "phase"} {
		form := maps.Clone(f.form)
		form[name] = strings.Repeat("x", 500)
		apiError := f.Tech.UploadPhoto(form).RequireError(http.StatusBadRequest, "invalid_value")
		assert.Equal(t, name, apiError.FieldErrors[0].Field)
	}
}

func TestMissingFileIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	delete(f.form, "file")

	f.Tech.UploadPhoto(f.form).RequireError(http.StatusBadRequest, "invalid_value")
}

func TestBodyThatIsNotMultipartIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Tech.Send(http.MethodPost, "/photos", apitest.Body{}).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestFileLimitIsTenMegabytes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	largestFile := f.form["file"] + strings.Repeat("\x00", 10<<20-len(f.form["file"]))

	f.uploadFile(largestFile).RequireSuccess()
	f.uploadFile(largestFile+"\x00").RequireError(http.StatusRequestEntityTooLarge, "too_large")

	assert.Len(t, f.listFileNames(), 2)
}

func TestTaskTakesFiftyPhotos(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 49 {
		f.turn.InsertTaskPhoto(domain.TradeMaintenance)
	}

	f.uploadFile(f.form["file"]).RequireSuccess()
	f.uploadFile(f.form["file"]).RequireError(http.StatusBadRequest, "too_many_photos")
}

func TestLapsedPlanRefusesUpload(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecuteSQL("UPDATE organizations SET plan_status = 'lapsed'")

	f.Tech.UploadPhoto(f.form).RequireError(http.StatusPaymentRequired, "plan_lapsed")

	assert.Empty(t, f.listFileNames())
}

func TestInterruptedUploadStoresNothingAndRetrySucceeds(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contentType, body := f.form.EncodeBody(t)
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(f.URL, "http://"))
	require.NoError(t, err)

	_, err = fmt.Fprintf(connection,
		"POST /photos HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Type: %s\r\nContent-Length: %d\r\n\r\n%s",
		f.Tech.Tokens.AccessToken, contentType, body.Len(), body.Bytes()[:300])
	require.NoError(t, err)
	require.NoError(t, connection.(*net.TCPConn).CloseWrite())
	_, err = io.Copy(io.Discard, connection)
	require.NoError(t, err)
	require.NoError(t, connection.Close())

	assert.Empty(t, f.listFileNames())
	assert.Zero(t, f.countRows())
	f.Tech.UploadPhoto(f.form).RequireSuccess()
}

func TestFailedWriteLeavesNoRowOrFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	thumbnailPath := filepath.Join(f.Settings.PhotoDirectory, f.ID.String(), f.turn.ID.String(), f.form["id"]+".thumbnail.jpg")
	require.NoError(t, os.MkdirAll(thumbnailPath, 0o750))

	f.Tech.UploadPhoto(f.form).RequireError(http.StatusInternalServerError, "internal")

	assert.Empty(t, f.listFileNames())
	assert.Zero(t, f.countRows())
}
