package httpserver

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
)

// addETag gives each successful JSON response to a GET an ETag, and answers 304 when the client has
// that body already. The handler always runs, so a 304 is as current and as authorized as a 200.
// It belongs outside compression, where the body that it buffers is a tenth of the size.
func addETag(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method != http.MethodGet {
			next.ServeHTTP(w, r)
			return
		}
		writer := &jsonBufferingWriter{ResponseWriter: w}
		next.ServeHTTP(writer, r)
		if writer.body == nil {
			return
		}

		hash := sha256.Sum256(writer.body.Bytes())
		etag := fmt.Sprintf(`"%x"`, hash[:16])
		w.Header().Set("ETag", etag)
		w.Header().Set("Cache-Control", "private, no-cache")
		// The header can list several tags, and a proxy can add the prefix W/.
		if strings.Contains(r.Header.Get("If-None-Match"), etag) {
			w.WriteHeader(http.StatusNotModified)
			return
		}
		// A write fails only when the client has disconnected.
		_, _ = writer.body.WriteTo(w)
	})
}

// jsonBufferingWriter buffers the body of a JSON response with status 200, and streams any other response.
type jsonBufferingWriter struct {
	http.ResponseWriter
	// body is nil for a streamed response.
	body *bytes.Buffer
}

func (w *jsonBufferingWriter) WriteHeader(status int) {
	if status == http.StatusOK && w.Header().Get("Content-Type") == "application/json" {
		w.body = &bytes.Buffer{}
		return
	}
	w.ResponseWriter.WriteHeader(status)
}

func (w *jsonBufferingWriter) Write(content []byte) (int, error) {
	if w.body != nil {
		return w.body.Write(content)
	}
	return w.ResponseWriter.Write(content)
}

// Unwrap lets http.ResponseController reach the connection.
func (w *jsonBufferingWriter) Unwrap() http.ResponseWriter {
	return w.ResponseWriter
}
