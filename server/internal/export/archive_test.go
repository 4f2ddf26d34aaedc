package export_test

import (
	"archive/zip"
	"bytes"
	"io"
	"io/fs"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestArchiveHoldsEachPhotoUnderASafeName(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	taskForm := apitest.BuildPhotoForm(t, "task", turn.GetTask(domain.TradeCarpet).ID)
	taskForm["taken_at"] = "2027-01-11T02:00:00Z"
	org.Vendor.UploadPhoto(taskForm).RequireSuccess()
	punchForm := apitest.BuildPhotoForm(t, "punch", addPunchItem(org.SM, turn, domain.TradeCarpet, "../Baño: stain").ID)
	punchForm["phase"] = "after"
	org.Vendor.UploadPhoto(punchForm).RequireSuccess()

	response := org.SM.Send(http.MethodGet, turn.Path+"/photo-archive", nil)

	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	require.Len(t, archive.File, 2)
	assert.Equal(t, "tasks/001-2027-01-10-carpet.jpg", archive.File[0].Name)
	assert.Equal(t, "punch-items/002-2027-01-11-baño-stain-after.jpg", archive.File[1].Name)
	content, err := fs.ReadFile(archive, archive.File[0].Name)
	require.NoError(t, err)
	assert.Equal(t, org.SM.Send(http.MethodGet, "/photos/"+taskForm["id"]+"/file", nil).Body, content)
}

func TestMissingFileAbortsTheArchive(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.InsertTaskPhoto(domain.TradeCarpet)

	require.ErrorIs(t, getTransferError(t, org, turn.Path+"/photo-archive"), io.EOF)
}
