package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

// fixture is a turn whose maintenance task belongs to Tech and whose carpet task belongs to Vendor.
type fixture struct {
	*apitest.Organization
	t    *testing.T
	turn apitest.Turn
	// form is a valid upload for the maintenance task.
	form apitest.PhotoForm
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	form := apitest.BuildPhotoForm(t, "task", turn.GetTask(domain.TradeMaintenance).ID)
	return fixture{Organization: org, t: t, turn: turn, form: form}
}

// uploadFile uploads content as a new photo of the maintenance task.
func (f fixture) uploadFile(content string) apitest.Response {
	f.form["id"], f.form["file"] = uuid.NewString(), content
	return f.Tech.UploadPhoto(f.form)
}

func (f fixture) downloadImage(photo api.Photo, variant string) (image.Image, []byte) {
	response := f.Tech.Send(http.MethodGet, "/photos/"+photo.ID.String()+"/"+variant, nil)
	response.RequireSuccess()
	decoded, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(f.t, err)
	return decoded, response.Body
}

func (f fixture) reassignMaintenance() {
	f.SM.Send(http.MethodPatch, f.turn.GetTaskPath(domain.TradeMaintenance), apitest.Body{"assignee_id": f.SM.UserID}).RequireSuccess()
}

// insertWalk adds a walk by Tech, and returns the upload of the one photo that it names.
func (f fixture) insertWalk() apitest.PhotoForm {
	walkID := uuid.New()
	form := apitest.BuildPhotoForm(f.t, "walk", walkID)
	f.ExecuteSQL(`INSERT INTO walks (id, org_id, property_id, turn_id, kind, walked_by, walked_at)
		VALUES ($1, $2, $3, $4, 'move_out', $5, $6)`, walkID, f.ID, f.Property.ID, f.turn.ID, f.Tech.UserID, f.Now())
	f.ExecuteSQL(`INSERT INTO walk_items (walk_id, position, org_id, property_id, room, item, condition, note, resident_damage, photo_ids)
		VALUES ($1, 0, $2, $3, 'Living', 'Carpet', 'replace', '', false, ARRAY[$4::uuid])`, walkID, f.ID, f.Property.ID, form["id"])
	return form
}

// insertCarpetPunchItem adds an item that Tech reported for Vendor's task.
func (f fixture) insertCarpetPunchItem(walkPhotoIDs ...string) uuid.UUID {
	itemID := uuid.New()
	f.ExecuteSQL(`INSERT INTO punch_items (id, org_id, property_id, turn_id, task_id, description, trade, walk_photo_ids, created_by, created_at)
		VALUES ($1, $2, $3, $4, $5, 'Stain', 'carpet', coalesce($6::uuid[], '{}'), $7, $8)`,
		itemID, f.ID, f.Property.ID, f.turn.ID, f.turn.GetTask(domain.TradeCarpet).ID, walkPhotoIDs, f.Tech.UserID, f.Now())
	return itemID
}

func (f fixture) countRows() int {
	return apitest.QueryColumn[int](f.Server, "SELECT count(*) FROM photos")[0]
}

func (f fixture) listFileNames() []string {
	var names []string
	require.NoError(f.t, fs.WalkDir(os.DirFS(f.Settings.PhotoDirectory), ".", func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			names = append(names, entry.Name())
		}
		return err
	}))
	return names
}
