package consolefiles_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/fstest"
	"time"

	"fielddispatch/internal/consolefiles"
)

const browserAccept = "text/html,application/xhtml+xml,*/*;q=0.8"

func sendRequest(t *testing.T, method, target, accept string) *httptest.ResponseRecorder {
	t.Helper()
	handler, err := consolefiles.NewHandler(fstest.MapFS{
		"index.html":           {Data: []byte("page")},
		"assets/index-a1b2.js": {Data: []byte("script")},
		".env":                 {Data: []byte("setting")},
	}, http.NotFoundHandler())
	if err != nil {
		t.Fatal(err)
	}
	request := httptest.NewRequestWithContext(t.Context(), method, target, nil)
	request.Header.Set("Accept", accept)
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

func TestHandlerServesFilesAndClientSideRoutes(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ target, accept, expectedBody, expectedCacheControl string }{
		{"/", "*/*", "page", "no-cache"},
		{"/jobs/import", browserAccept, "page", "no-cache"},
		{"/assets", browserAccept, "page", "no-cache"},
		{"/assets/index-a1b2.js", "*/*", "script", "public, max-age=31536000, immutable"},
	} {
		response := sendRequest(t, http.MethodGet, testCase.target, testCase.accept)
		body, cacheControl := response.Body.String(), response.Header().Get("Cache-Control")
		if body != testCase.expectedBody || cacheControl != testCase.expectedCacheControl {
			t.Errorf("GET %s: body = %q, Cache-Control = %q, expected %+v", testCase.target, body, cacheControl, testCase)
		}
	}
}

func TestHandlerPassesOtherRequestsToTheFallback(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct{ method, target, accept string }{
		{http.MethodGet, "/dispatch/unknown", browserAccept},
		{http.MethodGet, "/jobs/unknown", "application/json"},
		{http.MethodGet, "/assets/index-stale.js", browserAccept},
		{http.MethodGet, "/.env", browserAccept},
		{http.MethodPost, "/", browserAccept},
	} {
		if response := sendRequest(t, testCase.method, testCase.target, testCase.accept); response.Code != http.StatusNotFound {
			t.Errorf("%s %s: status = %d, expected 404", testCase.method, testCase.target, response.Code)
		}
	}
}

func TestHandlerForbidsInlineAndForeignCode(t *testing.T) {
	t.Parallel()
	policy := sendRequest(t, http.MethodGet, "/", browserAccept).Header().Get("Content-Security-Policy")
	for _, directive := range []string{"default-src 'none';", "script-src 'self';", "style-src 'self';", "frame-ancestors 'none'"} {
		if !strings.Contains(policy, directive) {
			t.Errorf("Content-Security-Policy = %q, expected it to contain %q", policy, directive)
		}
	}
}

func TestNewHandlerRejectsADirectoryWithoutAnIndex(t *testing.T) {
	t.Parallel()
	if _, err := consolefiles.NewHandler(fstest.MapFS{}, http.NotFoundHandler()); err == nil {
		t.Error("err = nil, expected an error")
	}
}

func TestHandlerServesThePageOfAnOlderReleaseAfterARollback(t *testing.T) {
	t.Parallel()
	builtAt := time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)
	handler, err := consolefiles.NewHandler(fstest.MapFS{"index.html": {Data: []byte("page"), ModTime: builtAt}}, http.NotFoundHandler())
	if err != nil {
		t.Fatal(err)
	}
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	request.Header.Set("If-Modified-Since", builtAt.AddDate(0, 1, 0).Format(http.TimeFormat))
	response := httptest.NewRecorder()

	handler.ServeHTTP(response, request)

	if response.Code != http.StatusOK || response.Body.String() != "page" {
		t.Errorf("status = %d, body = %q, expected 200 and the page", response.Code, response.Body)
	}
}
