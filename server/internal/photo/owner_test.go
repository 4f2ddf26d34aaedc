package photo_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

// getDownloadStatuses returns the statuses of the file's and the thumbnail's download.
func getDownloadStatuses(client *apitest.Client, form apitest.PhotoForm) []int {
	path := "/photos/" + form["id"]
	return []int{client.Send(http.MethodGet, path+"/file", nil).Status, client.Send(http.MethodGet, path+"/thumbnail", nil).Status}
}

func TestManagerUploadsTaskPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.SM.UploadPhoto(f.form).RequireSuccess()
}

func TestOtherUsersCannotUploadTaskPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Vendor.UploadPhoto(f.form).RequireError(http.StatusNotFound, "not_found")
	f.CreateOrganization().PM.UploadPhoto(f.form).RequireError(http.StatusNotFound, "not_found")

	assert.Empty(t, f.listFileNames())
}

func TestFormerAssigneeGetsConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.reassignMaintenance()

	f.Tech.UploadPhoto(f.form).RequireError(http.StatusConflict, "task_updated")
}

func TestWalkAuthorUploadsAfterReassignmentAndClosure(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	form := f.insertWalk()
	f.reassignMaintenance()
	f.SM.Send(http.MethodPost, f.turn.Path+"/cancel", apitest.Body{"reason": "Resident stays"}).RequireSuccess()

	f.Tech.UploadPhoto(form).RequireSuccess()

	assert.Equal(t, []int{200, 200}, getDownloadStatuses(f.Tech, form))
}

func TestOnlyAuthorUploadsWalkPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.SM.UploadPhoto(f.insertWalk()).RequireError(http.StatusNotFound, "not_found")
}

func TestWalkMustNameItsPhoto(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	form := f.insertWalk()
	form["id"] = uuid.NewString()

	f.Tech.UploadPhoto(form).RequireError(http.StatusNotFound, "not_found")
}

func TestPunchPhotoComesFromAssigneeReporterOrManager(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	itemID := f.insertCarpetPunchItem()

	var statuses []int
	for _, client := range []*apitest.Client{f.Vendor, f.Tech, f.SM, f.AddMember("Sam Reed", domain.RoleTech)} {
		statuses = append(statuses, client.UploadPhoto(apitest.BuildPhotoForm(t, "punch", itemID)).Status)
	}

	assert.Equal(t, []int{201, 201, 201, 404}, statuses)
}

func TestTaskPhotoIsServedOnlyToThoseWhoSeeTheTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Tech.UploadPhoto(f.form).RequireSuccess()

	assert.Equal(t, []int{200, 200}, getDownloadStatuses(f.Tech, f.form))
	assert.Equal(t, []int{200, 200}, getDownloadStatuses(f.SM, f.form))
	assert.Equal(t, []int{404, 404}, getDownloadStatuses(f.Vendor, f.form))
	assert.Equal(t, []int{404, 404}, getDownloadStatuses(f.CreateOrganization().PM, f.form))
	assert.Equal(t, []int{401, 401}, getDownloadStatuses(f.NewClient(), f.form))
}

func TestWorkerSeesWalkPhotoOnlyThroughOwnPunchItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	namedForm, otherForm := f.insertWalk(), f.insertWalk()
	f.Tech.UploadPhoto(namedForm).RequireSuccess()
	f.Tech.UploadPhoto(otherForm).RequireSuccess()

	f.insertCarpetPunchItem(namedForm["id"])

	assert.Equal(t, []int{200, 200}, getDownloadStatuses(f.Vendor, namedForm))
	assert.Equal(t, []int{404, 404}, getDownloadStatuses(f.Vendor, otherForm))
}
