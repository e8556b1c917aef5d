package config_test

import (
	"maps"
	"strings"
	"testing"

	"fielddispatch/internal/config"
)

var validEnvironment = map[string]string{
	"DATABASE_URL":         "postgres://localhost/example",
	"JWT_SECRET":           strings.Repeat("s", 32),
	"TRUSTED_PROXIES":      "192.0.2.0/24,2001:db8::/32",
	"S3_ENDPOINT":          "https://storage.example",
	"S3_BUCKET":            "files",
	"S3_ACCESS_KEY_ID":     "key",
	"S3_SECRET_ACCESS_KEY": "secret",
}

func loadSettings(environment map[string]string) error {
	if _, err := config.Load[config.Server](environment); err != nil {
		return err
	}
	_, err := config.Load[config.Services](environment)
	return err
}

func TestOptionalSettingsMayBeAbsent(t *testing.T) {
	if err := loadSettings(validEnvironment); err != nil {
		t.Fatal(err)
	}
}

func TestAnInvalidSettingIsNamed(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"DATABASE_MAX_CONNECTIONS", "1"},
		{"DATABASE_MAX_CONNECTIONS", "many"},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", strings.Repeat("s", 31)},
		{"TRUSTED_PROXIES", "proxy.example"},
		{"LOG_LEVEL", "verbose"},
		{"S3_ENDPOINT", "storage.example"},
		{"S3_BUCKET", ""},
		{"SMTP_URL", "smtp://mail.example"},
	}
	for _, testCase := range testCases {
		environment := maps.Clone(validEnvironment)
		environment[testCase.name] = testCase.value

		if err := loadSettings(environment); err == nil || !strings.Contains(err.Error(), testCase.name) {
			t.Errorf("%s=%q: error = %v, expected one that names the setting", testCase.name, testCase.value, err)
		}
	}
}
