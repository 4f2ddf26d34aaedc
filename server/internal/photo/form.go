package photo

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/apperror"
)

const (
	maxFileBytes  = 10 << 20
	maxFieldBytes = 100
	maxPartCount  = 20
)

var (
	errFileTooLarge      = apperror.New(apperror.TooLarge, "too_large", "The photo is over 10 MB.").WithField("file")
	errUploadInterrupted = apperror.New(apperror.Unavailable, "unavailable", "The upload was interrupted. Try again.")
)

// uploadForm holds the text parts of an upload.
type uploadForm struct {
	id        uuid.UUID
	ownerType string
	ownerID   uuid.UUID
	takenAt   time.Time
	phase     *string
}

// readForm copies the file part to file and parses the other parts, in whichever order they come.
func readForm(reader *multipart.Reader, file io.Writer) (uploadForm, error) {
	values := map[string]string{}
	for range maxPartCount {
		part, err := reader.NextPart()
		//nolint:errorlint // NextPart returns a wrapped io.EOF for a body that ends before its last boundary.
		if err == io.EOF {
			return parseForm(values)
		}
		if err != nil {
			return uploadForm{}, classifyReadError(err)
		}
		name := part.FormName()
		if _, isRepeated := values[name]; isRepeated {
			return uploadForm{}, newFieldError(name)
		}
		if values[name], err = readPart(part, file); err != nil {
			return uploadForm{}, classifyReadError(err)
		}
	}
	return uploadForm{}, apperror.ErrInvalidRequest
}

// readPart returns a text part's value. No valid value reaches maxFieldBytes, so it ignores the rest.
func readPart(part *multipart.Part, file io.Writer) (string, error) {
	if part.FormName() != "file" {
		value, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
		return string(value), err
	}
	_, err := io.Copy(file, http.MaxBytesReader(nil, part, maxFileBytes))
	return "", err
}

// classifyReadError reports a broken connection or a full disk as a 5xx, after which the app retries.
func classifyReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errFileTooLarge
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return errUploadInterrupted
	}
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return err
	}
	return apperror.ErrInvalidRequest
}

func parseForm(values map[string]string) (form uploadForm, err error) {
	if form.id, err = uuid.Parse(values["id"]); err != nil {
		return form, newFieldError("id")
	}
	form.ownerType = values["owner_type"]
	if !slices.Contains([]string{OwnerTask, OwnerWalk, OwnerPunch}, form.ownerType) {
		return form, newFieldError("owner_type")
	}
	if form.ownerID, err = uuid.Parse(values["owner_id"]); err != nil {
		return form, newFieldError("owner_id")
	}
	if form.takenAt, err = time.Parse(time.RFC3339, values["taken_at"]); err != nil {
		return form, newFieldError("taken_at")
	}
	if phase, hasPhase := values["phase"]; hasPhase {
		if phase != "before" && phase != "after" {
			return form, newFieldError("phase")
		}
		form.phase = &phase
	}
	if _, hasFile := values["file"]; !hasFile {
		return form, newFieldError("file")
	}
	return form, nil
}

func newFieldError(name string) error {
	return apperror.NewInvalidField(name, "invalid_value", "Field "+name+" is missing or not valid.")
}
