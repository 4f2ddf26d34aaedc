package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// PhotoForm holds the parts of a POST /photos body.
type PhotoForm map[string]string

// BuildPhotoForm returns a form with a new id and a JPEG of 64 by 48 pixels.
func BuildPhotoForm(t testing.TB, ownerType string, ownerID uuid.UUID) PhotoForm {
	t.Helper()
	return PhotoForm{
		"id":         uuid.NewString(),
		"owner_type": ownerType,
		"owner_id":   ownerID.String(),
		"taken_at":   StartTime,
		"file":       EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 64, 48))),
	}
}

// EncodeJPEG returns the content of a JPEG file.
func EncodeJPEG(t testing.TB, source image.Image) string {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, source, nil))
	return buffer.String()
}

// EncodeBody returns the form's content type and body. The parts are sorted by name, so the file comes first.
func (f PhotoForm) EncodeBody(t testing.TB) (string, *bytes.Buffer) {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for _, name := range slices.Sorted(maps.Keys(f)) {
		require.NoError(t, writer.WriteField(name, f[name]))
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), &body
}

// UploadPhoto sends form to POST /photos.
func (c *Client) UploadPhoto(form PhotoForm) Response {
	c.server.t.Helper()
	contentType, body := form.EncodeBody(c.server.t)
	return c.SendContent(http.MethodPost, "/photos", contentType, body)
}
