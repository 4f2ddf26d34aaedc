// Package storable checks that PostgreSQL can store a text unchanged: it is UTF-8 without NUL characters.
package storable

import (
	"bytes"
	"strings"
	"unicode/utf8"
)

// IsText reports whether text is storable.
func IsText(text string) bool {
	return utf8.ValidString(text) && !strings.Contains(text, "\x00")
}

// IsJSON reports whether every string in document is storable. Decoding would silently replace invalid UTF-8.
func IsJSON(document []byte) bool {
	withoutEscapedBackslashes := bytes.ReplaceAll(document, []byte(`\\`), nil)
	return utf8.Valid(document) && !bytes.Contains(withoutEscapedBackslashes, []byte(`\u0000`))
}
