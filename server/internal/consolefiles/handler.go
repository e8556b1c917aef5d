// Package consolefiles serves the built dispatcher console.
package consolefiles

import (
	"fmt"
	"io/fs"
	"net/http"
	"path"
	"slices"
	"strings"
)

const (
	indexFileName = "index.html"
	// hashedAssetPrefix is where Vite writes files whose names contain a hash of their content.
	hashedAssetPrefix = "assets/"

	contentSecurityPolicy = "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self' data: blob:; " +
		"font-src 'self'; connect-src 'self'; manifest-src 'self'; base-uri 'none'; form-action 'self'; " +
		"frame-ancestors 'none'"
)

// apiPathPrefixes never get the console's page, so that a mistyped API path fails as an API request.
// /jobs is absent because the console has pages below it too.
var apiPathPrefixes = []string{"auth", "dispatch", "events", "geo", "healthz", "location", "readyz", "sync"}

type handler struct {
	files    fs.FS
	fallback http.Handler
}

// NewHandler serves files, and index.html for a browser's navigation to a client-side route. Every other request goes
// to fallback. It returns an error if files has no index.html.
func NewHandler(files fs.FS, fallback http.Handler) (http.Handler, error) {
	if _, err := fs.Stat(files, indexFileName); err != nil {
		return nil, fmt.Errorf("console directory has no %s: %w", indexFileName, err)
	}
	return handler{files: files, fallback: fallback}, nil
}

func (h handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	name, isFound := h.resolveFileName(request)
	if !isFound {
		h.fallback.ServeHTTP(writer, request)
		return
	}
	header := writer.Header()
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Cross-Origin-Opener-Policy", "same-origin")
	header.Set("Referrer-Policy", "same-origin")
	header.Set("X-Content-Type-Options", "nosniff")
	if strings.HasPrefix(name, hashedAssetPrefix) {
		header.Set("Cache-Control", "public, max-age=31536000, immutable")
	} else {
		header.Set("Cache-Control", "no-cache")
		// After a rollback the file is older than the browser's copy, which would then count as current.
		request.Header.Del("If-Modified-Since")
	}
	http.ServeFileFS(writer, request, h.files, name)
}

func (h handler) resolveFileName(request *http.Request) (string, bool) {
	name := strings.TrimPrefix(path.Clean(request.URL.Path), "/")
	isHidden := strings.Contains("/"+name, "/.")
	if isHidden || (request.Method != http.MethodGet && request.Method != http.MethodHead) {
		return "", false
	}
	if info, err := fs.Stat(h.files, name); err == nil && info.Mode().IsRegular() {
		return name, true
	}
	return indexFileName, name == "" || isPageNavigation(request, name)
}

func isPageNavigation(request *http.Request, name string) bool {
	firstSegment, _, _ := strings.Cut(name, "/")
	return strings.Contains(request.Header.Get("Accept"), "text/html") &&
		path.Ext(name) == "" &&
		!slices.Contains(apiPathPrefixes, firstSegment)
}
