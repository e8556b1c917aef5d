// Command fielddispatch is the Field Dispatch server and its operator commands.
package main

import (
	"os"

	"fielddispatch/internal/app"
	"fielddispatch/internal/cli"
	"fielddispatch/internal/config"
	"fielddispatch/internal/filestore"
	"fielddispatch/internal/mail"
)

func main() {
	os.Exit(cli.Main(createServices))
}

func createServices(environment map[string]string) (app.Services, error) {
	settings, err := config.Load[config.Services](environment)
	if err != nil {
		return app.Services{}, err
	}
	services := app.Services{Files: filestore.NewS3Store(filestore.S3Config{
		Endpoint:        settings.S3Endpoint,
		Region:          settings.S3Region,
		Bucket:          settings.S3Bucket,
		AccessKeyID:     settings.S3AccessKeyID,
		SecretAccessKey: settings.S3SecretAccessKey,
	})}
	if settings.SMTPURL != "" {
		services.Mail, err = mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom)
	}
	return services, err
}
