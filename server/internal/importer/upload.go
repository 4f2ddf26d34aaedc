package importer

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"slices"
	"unicode/utf8"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/importer/rentroll"
	"turnstead/internal/optional"
	"turnstead/internal/storable"
)

// The limits of ImportUpload in openapi.yaml. The router does not validate a multipart body.
const (
	maxFileBytes      = 10 << 20
	maxOptionsBytes   = 1 << 20
	maxColumnIndex    = 16383
	maxTurnCount      = 2000
	maxTurnKeyLength  = 200
	maxReasonLength   = 500
	maxTimeZoneLength = 64
)

var (
	errFileTooLarge   = apperror.New(apperror.TooLarge, "too_large", "This file is over 10 MB.").WithField("file")
	errFileMissing    = apperror.NewInvalidField("file", "invalid_value", "Field file is missing.")
	errInvalidOptions = apperror.NewInvalidField("options", "invalid_value", "Field options is not valid.")
)

type importInput struct {
	report  rentroll.Report
	options api.ImportOptions
	// hash identifies the file and the options.
	hash []byte
}

// processUpload reads the request of a manager and passes it to process, within the concurrency limits.
func (h Handler) processUpload(ctx context.Context, reader *multipart.Reader, process func(importInput) error) error {
	// Only a manager may occupy a slot.
	if _, err := db.Read(ctx, h.pool, db.Managers, func(*db.Tx) (struct{}, error) { return struct{}{}, nil }); err != nil {
		return err
	}
	if err := h.uploadSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer h.uploadSlots.Release(1)
	content, encodedOptions, err := readParts(reader)
	if err != nil {
		return err
	}
	var options api.ImportOptions
	if !storable.IsJSON(encodedOptions) || json.Unmarshal(encodedOptions, &options) != nil || !isValidOptions(options) {
		return errInvalidOptions
	}

	if err := h.reportSlots.Acquire(ctx, 1); err != nil {
		return err
	}
	defer h.reportSlots.Release(1)
	report, err := rentroll.Read(content, convertChosenColumns(options))
	if err != nil {
		return err
	}
	hash := sha256.New()
	hash.Write(encodedOptions)
	hash.Write(content)
	return process(importInput{report: report, options: options, hash: hash.Sum(nil)})
}

// readParts keeps the file in memory, so that no resident's name reaches the disk.
func readParts(reader *multipart.Reader) (content, encodedOptions []byte, err error) {
	encodedOptions = []byte("{}")
	for err == nil {
		var part *multipart.Part
		switch part, err = reader.NextPart(); {
		case err != nil:
		case part.FormName() == "file":
			content, err = io.ReadAll(http.MaxBytesReader(nil, part, maxFileBytes))
		case part.FormName() == "options":
			encodedOptions, err = io.ReadAll(http.MaxBytesReader(nil, part, maxOptionsBytes))
		}
	}

	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, nil, errFileTooLarge
	}
	//nolint:errorlint // A wrapped io.EOF means that the body was cut off.
	if err != io.EOF {
		return nil, nil, apperror.ErrInvalidRequest
	}
	if content == nil {
		return nil, nil, errFileMissing
	}
	return content, encodedOptions, nil
}

func isValidOptions(options api.ImportOptions) bool {
	columns, groups, turnKeys := optional.Get(options.Columns), optional.Get(options.Groups), optional.Get(options.TurnKeys)
	isInvalidColumn := func(column api.ImportColumn) bool {
		index := optional.Get(column.Index)
		return index < 0 || index > maxColumnIndex || !slices.Contains(rentroll.Fields, rentroll.Field(column.Field))
	}
	isInvalidGroup := func(choice api.ImportGroupChoice) bool {
		return max(utf8.RuneCountInString(choice.Name), utf8.RuneCountInString(optional.Get(choice.PropertyName))) > rentroll.MaxPropertyNameLength
	}
	isInvalidTurnKey := func(key string) bool { return len(key) > maxTurnKeyLength }

	return len(columns) <= len(rentroll.Fields) && !slices.ContainsFunc(columns, isInvalidColumn) &&
		len(groups) <= rentroll.MaxPropertyCount && !slices.ContainsFunc(groups, isInvalidGroup) &&
		len(turnKeys) <= maxTurnCount && !slices.ContainsFunc(turnKeys, isInvalidTurnKey) &&
		utf8.RuneCountInString(optional.Get(options.Reason)) <= maxReasonLength && len(optional.Get(options.TimeZone)) <= maxTimeZoneLength
}

func convertChosenColumns(options api.ImportOptions) rentroll.Columns {
	columns := rentroll.Columns{}
	for _, column := range optional.Get(options.Columns) {
		columns[rentroll.Field(column.Field)] = optional.GetOr(column.Index, rentroll.NoColumn)
	}
	return columns
}
