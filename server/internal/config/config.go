// Package config reads the settings from the environment and checks them.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretBytes    = 32
	maxPingRetentionDays = 3650
)

// Database holds the settings that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
	// MaxConnections is the pool size. A server holds one more connection for events, and one for tasks.
	MaxConnections int32 `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// Server holds the settings of the serve command, apart from file storage and mail.
type Server struct {
	Database       Database
	ListenAddr     string         `env:"LISTEN_ADDR" envDefault:"127.0.0.1:8080"`
	MetricsAddr    string         `env:"METRICS_ADDR"`
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
	ConsoleDir     string         `env:"CONSOLE_DIR"`
	BasemapFile    string         `env:"BASEMAP_FILE"`

	PingRetentionDays int `env:"PING_RETENTION_DAYS" envDefault:"90"`
}

// Services holds the settings of file storage and mail in production.
type Services struct {
	S3Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	S3Bucket          string `env:"S3_BUCKET,notEmpty"`
	S3AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	S3SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
	S3Region          string `env:"S3_REGION"`
	SMTPURL           string `env:"SMTP_URL"`
	MailFrom          string `env:"MAIL_FROM"`
}

// Settings is a struct with `env` tags that can check its values.
type Settings interface {
	Validate() error
}

// Load reads and checks settings of type T.
func Load[T Settings](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if err != nil {
		return settings, nameVariables(err, reflect.TypeFor[T]())
	}
	return settings, settings.Validate()
}

// nameVariables rewrites parse errors, which name a struct field, to name its environment variable.
func nameVariables(err error, settingsType reflect.Type) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	for index, cause := range aggregate.Errors {
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			aggregate.Errors[index] = fmt.Errorf("%s: %w", findVariableName(settingsType, parseError.Name), parseError.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}

func findVariableName(settingsType reflect.Type, fieldName string) string {
	field, isFound := settingsType.FieldByName(fieldName)
	if !isFound {
		field, _ = reflect.TypeFor[Database]().FieldByName(fieldName)
	}
	name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
	return name
}

// Validate implements Settings.
func (d Database) Validate() error {
	if d.MaxConnections < 2 {
		return errors.New("DATABASE_MAX_CONNECTIONS must be at least 2")
	}
	return nil
}

// Validate implements Settings.
func (s Server) Validate() error {
	if len(s.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must be at least %d bytes", minJWTSecretBytes)
	}
	if s.PingRetentionDays < 1 || s.PingRetentionDays > maxPingRetentionDays {
		return fmt.Errorf("PING_RETENTION_DAYS must be between 1 and %d", maxPingRetentionDays)
	}
	return s.Database.Validate()
}

// Validate implements Settings.
func (s Services) Validate() error {
	endpoint, err := url.Parse(s.S3Endpoint)
	if err != nil || (endpoint.Scheme != "http" && endpoint.Scheme != "https") || endpoint.Host == "" {
		return errors.New("S3_ENDPOINT must be an http or https URL")
	}
	if s.SMTPURL != "" && s.MailFrom == "" {
		return errors.New("MAIL_FROM is required with SMTP_URL")
	}
	return nil
}
