package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"turnstead/internal/config"
)

var requiredVariables = []string{"DATABASE_URL", "REDIS_URL", "JWT_SECRET", "PHOTO_DIRECTORY", "MAIL_FROM", "SMTP_HOST"}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	for _, name := range requiredVariables {
		t.Setenv(name, "")
	}

	_, err := config.LoadServer()

	for _, name := range requiredVariables {
		require.ErrorContains(t, err, name)
	}
}

func TestShortJWTSecretIsRefused(t *testing.T) {
	for _, name := range requiredVariables {
		t.Setenv(name, "value")
	}

	_, err := config.LoadServer()

	require.EqualError(t, err, "JWT_SECRET has 5 bytes, expected at least 32")
}
