package export

import (
	"cmp"
	"embed"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

//go:embed locales/*.json
var localeFiles embed.FS

// labelCatalog holds one language's labels, by group and key.
type labelCatalog map[string]map[string]string

func loadLabels(language string) (labels labelCatalog, err error) {
	content, err := localeFiles.ReadFile("locales/" + language + ".json")
	if err != nil {
		return nil, fmt.Errorf("read labels of language %q: %w", language, err)
	}
	err = json.Unmarshal(content, &labels)
	return labels, err
}

// getLabel returns key itself when it has no label.
func (c labelCatalog) getLabel(group, key string) string {
	return cmp.Or(c[group][key], key)
}

// getRoomLabel keeps the number of a key such as "bath_2".
func (c labelCatalog) getRoomLabel(room string) string {
	if roomType, number, hasNumber := strings.Cut(room, "_"); hasNumber && c["rooms"][roomType] != "" {
		return c["rooms"][roomType] + " " + number
	}
	return c.getLabel("rooms", room)
}

func (c labelCatalog) formatBoolean(value bool) string {
	if value {
		return c.getLabel("values", "yes")
	}
	return c.getLabel("values", "no")
}

// formatUser returns nothing without a userID. A deleted account has an empty name.
func (c labelCatalog) formatUser(userID *uuid.UUID, name string) string {
	if userID == nil {
		return ""
	}
	return cmp.Or(name, c.getLabel("values", "former_user"))
}
