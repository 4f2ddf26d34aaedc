package export

import (
	"context"
	"io"
	"log/slog"
	"mime"
	"net/http"
)

// attachment is a response that produces its file while it sends it.
type attachment func(w http.ResponseWriter)

// newAttachment returns a response that aborts the connection when writeContent fails. The status
// is already sent by then, and a normal end would make a partial file look complete.
func newAttachment(ctx context.Context, fileName, contentType string, writeContent func(io.Writer) error) attachment {
	return func(w http.ResponseWriter) {
		w.Header().Set("Content-Type", contentType)
		w.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
		w.Header().Set("Cache-Control", "no-store")
		if err := writeContent(w); err != nil {
			if ctx.Err() == nil {
				slog.ErrorContext(ctx, "write attachment", "file_name", fileName, "error", err)
			}
			panic(http.ErrAbortHandler)
		}
	}
}

func (send attachment) VisitDownloadExportResponse(w http.ResponseWriter) error {
	send(w)
	return nil
}

func (send attachment) VisitDownloadPhotoArchiveResponse(w http.ResponseWriter) error {
	send(w)
	return nil
}
