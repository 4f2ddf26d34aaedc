package mail

import (
	"io/fs"
	"testing"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func listMessageIDs(t *testing.T, languageCode string) []string {
	t.Helper()
	paths, err := fs.Glob(localeFiles, "locales/*."+languageCode+".json")
	require.NoError(t, err)
	var messageIDs []string
	for _, path := range paths {
		content, err := localeFiles.ReadFile(path)
		require.NoError(t, err)
		file, err := i18n.ParseMessageFileBytes(content, path, nil)
		require.NoError(t, err)
		for _, message := range file.Messages {
			messageIDs = append(messageIDs, message.ID)
		}
	}
	return messageIDs
}

func TestEveryMessageRendersInBothLanguages(t *testing.T) {
	t.Parallel()
	catalog, err := LoadCatalog()
	require.NoError(t, err)

	for _, messageID := range append(listMessageIDs(t, "en"), listMessageIDs(t, "es")...) {
		for _, languageCode := range []string{"en", "es"} {
			_, err := catalog.Translate(languageCode, messageID, map[string]any{})
			assert.NoError(t, err, "%s in %s", messageID, languageCode)
		}
	}
}
