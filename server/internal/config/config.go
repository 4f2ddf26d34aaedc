// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"net/netip"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretLength = 32

// Database holds the settings of commands that need only PostgreSQL.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP holds the settings for outgoing mail.
type SMTP struct {
	From     string `env:"MAIL_FROM,notEmpty"`
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"mandatory"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database       Database
	SMTP           SMTP
	RedisURL       string         `env:"REDIS_URL,notEmpty"`
	HTTPAddr       string         `env:"HTTP_ADDR" envDefault:":8080"`
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	PhotoDirectory string         `env:"PHOTO_DIRECTORY,notEmpty"`
	SupportEmail   string         `env:"SUPPORT_EMAIL"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string       `env:"CORS_ORIGINS"`
}

// LoadDatabase reads the Database settings.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer reads the Server settings. Its error names every missing variable.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(settings.JWTSecret) < minJWTSecretLength {
		return Server{}, fmt.Errorf(
			"JWT_SECRET has %d bytes, expected at least %d", len(settings.JWTSecret), minJWTSecretLength)
	}
	return settings, nil
}
