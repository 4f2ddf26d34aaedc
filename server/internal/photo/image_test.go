package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"net/http"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

// addEXIF inserts a big-endian EXIF segment with orientation and a GPS latitude into a JPEG file.
func addEXIF(file string, orientation byte) string {
	segment := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		// The first directory: the orientation and the offset of the GPS directory.
		"\x00\x02" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00" + string([]byte{orientation}) + "\x00\x00" +
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + "\x00\x00\x00\x00" +
		// The GPS directory: a latitude of three rationals.
		"\x00\x01" + "\x00\x02\x00\x05\x00\x00\x00\x03\x00\x00\x00\x38" + "\x00\x00\x00\x00" +
		"\x00\x00\x00\x22\x00\x00\x00\x01" + "\x00\x00\x00\x03\x00\x00\x00\x01" + "\x00\x00\x00\x08\x00\x00\x00\x01"
	return file[:2] + "\xff\xe1" + string(binary.BigEndian.AppendUint16(nil, uint16(len(segment)+2))) + segment + file[2:]
}

// declareDimensions returns a JPEG file whose header states other dimensions than its data has.
func declareDimensions(file string, width, height uint16) string {
	content := []byte(file)
	frameOffset := bytes.Index(content, []byte("\xff\xc0"))
	binary.BigEndian.PutUint16(content[frameOffset+5:], height)
	binary.BigEndian.PutUint16(content[frameOffset+7:], width)
	return string(content)
}

func encodeTransparentImage(t *testing.T, format imaging.Format) string {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, imaging.Encode(&buffer, image.NewNRGBA(image.Rect(0, 0, 16, 16)), format))
	return buffer.String()
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 240
}

func TestEveryOrientationIsStoredUprightWithoutMetadata(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// Upright, the image is 48 by 32 pixels with a white square of 16 pixels at its top left.
	sourcesByOrientation := map[byte]struct{ size, square image.Point }{
		1: {image.Pt(48, 32), image.Pt(0, 0)},
		2: {image.Pt(48, 32), image.Pt(32, 0)},
		3: {image.Pt(48, 32), image.Pt(32, 16)},
		4: {image.Pt(48, 32), image.Pt(0, 16)},
		5: {image.Pt(32, 48), image.Pt(0, 0)},
		6: {image.Pt(32, 48), image.Pt(0, 32)},
		7: {image.Pt(32, 48), image.Pt(16, 32)},
		8: {image.Pt(32, 48), image.Pt(16, 0)},
	}

	for orientation, source := range sourcesByOrientation {
		pixels := image.NewGray(image.Rectangle{Max: source.size})
		draw.Draw(pixels, image.Rect(0, 0, 16, 16).Add(source.square), image.White, image.Point{}, draw.Src)

		photo := apitest.Decode[api.Photo](f.uploadFile(addEXIF(apitest.EncodeJPEG(t, pixels), orientation)))

		for _, variant := range []string{"file", "thumbnail"} {
			stored, content := f.downloadImage(photo, variant)
			assert.Equal(t, image.Pt(48, 32), stored.Bounds().Size(), "orientation %d", orientation)
			assert.True(t, isWhite(stored.At(8, 8)), "orientation %d", orientation)
			assert.NotContains(t, string(content), "Exif", "orientation %d", orientation)
		}
	}
}

func TestLargePhotoIsResized(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	photo := apitest.Decode[api.Photo](f.uploadFile(apitest.EncodeJPEG(t, image.NewGray(image.Rect(0, 0, 512, 4096)))))

	file, _ := f.downloadImage(photo, "file")
	thumbnail, _ := f.downloadImage(photo, "thumbnail")
	assert.Equal(t, image.Pt(256, 2048), image.Pt(photo.Width, photo.Height))
	assert.Equal(t, image.Pt(256, 2048), file.Bounds().Size())
	assert.Equal(t, image.Pt(64, 512), thumbnail.Bounds().Size())
}

func TestTransparentPNGBecomesWhite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	photo := apitest.Decode[api.Photo](f.uploadFile(encodeTransparentImage(t, imaging.PNG)))

	stored, _ := f.downloadImage(photo, "file")
	assert.True(t, isWhite(stored.At(8, 8)))
}

func TestFileThatIsNotJPEGOrPNGIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	truncatedJPEG := f.form["file"][:len(f.form["file"])-20]

	for _, content := range []string{"", "<svg/>", truncatedJPEG, encodeTransparentImage(t, imaging.TIFF)} {
		f.uploadFile(content).RequireError(http.StatusBadRequest, "invalid_image")
	}

	assert.Empty(t, f.listFileNames())
}

func TestExcessiveDimensionsAreRefusedFromTheHeader(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.uploadFile(declareDimensions(f.form["file"], 5001, 5000)).RequireError(http.StatusBadRequest, "image_too_large")
	f.uploadFile(declareDimensions(f.form["file"], 12001, 1)).RequireError(http.StatusBadRequest, "image_too_large")
}
