package mail

import (
	"embed"
	"fmt"
	"io/fs"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

//go:embed locales/*.json
var localeFiles embed.FS

// Catalog holds the e-mail texts of locales/<topic>.<language>.json.
type Catalog struct {
	bundle *i18n.Bundle
}

// LoadCatalog parses the embedded locale files.
func LoadCatalog() (*Catalog, error) {
	paths, err := fs.Glob(localeFiles, "locales/*.json")
	if err != nil {
		return nil, fmt.Errorf("list locale files: %w", err)
	}
	bundle := i18n.NewBundle(language.English)
	for _, path := range paths {
		if _, err := bundle.LoadMessageFileFS(localeFiles, path); err != nil {
			return nil, fmt.Errorf("load %s: %w", path, err)
		}
	}
	return &Catalog{bundle: bundle}, nil
}

// Translate returns the text messageID in languageCode, filled with params.
func (c *Catalog) Translate(languageCode, messageID string, params map[string]any) (string, error) {
	localizer := i18n.NewLocalizer(c.bundle, languageCode)
	return localizer.Localize(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: params})
}

// ComposeMessage returns a message to recipient with the texts <messageID>.subject and <messageID>.body.
func (c *Catalog) ComposeMessage(recipient, languageCode, messageID string, params map[string]any) (Message, error) {
	subject, err := c.Translate(languageCode, messageID+".subject", params)
	if err != nil {
		return Message{}, err
	}
	body, err := c.Translate(languageCode, messageID+".body", params)
	if err != nil {
		return Message{}, err
	}
	return Message{To: recipient, Subject: subject, Body: body}, nil
}
