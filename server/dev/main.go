// Command dev is the server for development. It keeps files and email in DEV_DATA_DIR,
// and admits browsers from any loopback origin over plain HTTP.
package main

import (
	"errors"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"

	"fielddispatch/dev/dirstore"
	"fielddispatch/dev/emlsender"
	"fielddispatch/internal/app"
	"fielddispatch/internal/cli"
	"fielddispatch/internal/httpapi"
)

func main() {
	os.Exit(cli.Main(createServices))
}

func createServices(environment map[string]string) (app.Services, error) {
	dataDirectory := environment["DEV_DATA_DIR"]
	if dataDirectory == "" {
		return app.Services{}, errors.New("DEV_DATA_DIR is required")
	}
	return app.Services{
		Files:    dirstore.New(filepath.Join(dataDirectory, "files")),
		Mail:     emlsender.New(filepath.Join(dataDirectory, "mail")),
		Browsers: httpapi.BrowserPolicy{IsOriginAllowed: isLoopbackOrigin, AllowsPlainHTTP: true},
	}, nil
}

func isLoopbackOrigin(origin *url.URL) bool {
	address, err := netip.ParseAddr(origin.Hostname())
	return origin.Hostname() == "localhost" || (err == nil && address.IsLoopback())
}
