package httpapi_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"fielddispatch/internal/app"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func TestBasemapServesAByteRange(t *testing.T) {
	path := filepath.Join(t.TempDir(), "basemap.pmtiles")
	testsupport.RequireNoError(t, os.WriteFile(path, []byte("PMTiles header"), 0o600))
	f := startFixture(t, func(options *app.Options) { options.Config.BasemapFile = path })

	response := f.dispatcher.WithHeader("Range", "bytes=2-6").Get("/dispatch/basemap").RequireStatus(http.StatusPartialContent)

	testsupport.RequireEqual(t, string(response.Body), "Tiles")
}

func TestBasemapIsNotFoundWithoutAFile(t *testing.T) {
	f := startFixture(t)

	f.dispatcher.Get("/dispatch/basemap").RequireProblem(domain.CodeNotFound)
}
