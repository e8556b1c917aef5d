package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/app"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/httpapi"
	"fielddispatch/internal/testsupport"
)

const foreignOrigin = "https://other.example"

func postConsoleSession(client, account *testsupport.Client) testsupport.Response {
	return client.Post("/auth/session", api.Credentials{Username: account.Username, Password: testsupport.Password})
}

// openConsole signs the dispatcher in, and returns a same-origin client with the cookie.
func (f fixture) openConsole(t *testing.T) (*testsupport.Client, *http.Cookie) {
	t.Helper()
	browser := f.server.NewClient().WithHeader("Origin", f.server.URL)
	response := postConsoleSession(browser, f.dispatcher).RequireStatus(http.StatusCreated)
	cookie, err := http.ParseSetCookie(response.Header.Get("Set-Cookie"))
	testsupport.RequireNoError(t, err)
	return browser.WithHeader("Cookie", cookie.Name+"="+cookie.Value), cookie
}

func TestTheConsoleCookieIsHTTPOnlySecureAndSameSite(t *testing.T) {
	f := startFixture(t)

	browser, cookie := f.openConsole(t)

	testsupport.RequireEqual(t, []bool{cookie.HttpOnly, cookie.Secure}, []bool{true, true})
	testsupport.RequireEqual(t, cookie.SameSite, http.SameSiteStrictMode)
	session := testsupport.Decode[api.ConsoleSession](browser.Get("/auth/session"), http.StatusOK)
	testsupport.RequireEqual(t, session.Worker, f.dispatcher.Worker)
}

func TestAWorkerGetsNoConsoleCookie(t *testing.T) {
	f := startFixture(t)

	response := postConsoleSession(f.server.NewClient(), f.worker)

	response.RequireProblem(domain.CodeForbidden)
	testsupport.RequireEqual(t, response.Header.Get("Set-Cookie"), "")
}

func TestAConsoleSessionEndsAtSignOut(t *testing.T) {
	f := startFixture(t)
	browser, _ := f.openConsole(t)

	browser.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	browser.Get("/auth/session").RequireProblem(domain.CodeUnauthenticated)
}

func TestAConsoleSessionEndsAfter14Days(t *testing.T) {
	f := startFixture(t)
	browser, _ := f.openConsole(t)

	f.server.AdvanceClock(14 * 24 * time.Hour)

	browser.Get("/auth/session").RequireProblem(domain.CodeUnauthenticated)
}

func TestACookieAndARefreshTokenAreNotInterchangeable(t *testing.T) {
	f := startFixture(t)
	browser, cookie := f.openConsole(t)

	f.postRefresh(cookie.Value).RequireProblem(domain.CodeUnauthenticated)
	browser.WithHeader("Cookie", cookie.Name+"="+f.login(f.dispatcher).RefreshToken).Get("/auth/session").RequireProblem(domain.CodeUnauthenticated)
}

func TestCookieWritesNeedTheServersOrigin(t *testing.T) {
	f := startFixture(t)
	browser, _ := f.openConsole(t)

	for _, origin := range []string{foreignOrigin, "null", "http://127.0.0.1:1"} {
		foreignPage := browser.WithHeader("Origin", origin)
		foreignPage.Post("/dispatch/jobs", testsupport.BuildJobDetails()).RequireProblem(domain.CodeForbidden)
		foreignPage.Delete("/auth/session").RequireProblem(domain.CodeForbidden)
		postConsoleSession(foreignPage, f.dispatcher).RequireProblem(domain.CodeForbidden)
	}

	browser.Post("/dispatch/jobs", testsupport.BuildJobDetails()).RequireStatus(http.StatusCreated)
}

func TestTheSocketTakesTheCookieOnlyFromTheServersOrigin(t *testing.T) {
	f := startFixture(t)
	browser, _ := f.openConsole(t)

	_, foreignStatus := browser.WithHeader("Origin", foreignOrigin).DialEvents()
	socket, _ := browser.DialEvents()

	testsupport.RequireEqual(t, foreignStatus, http.StatusForbidden)
	testsupport.RequireEqual(t, socket.ReadEvent().Type, api.EventTypeReady)
}

func TestProductionSendsNoCORSHeaders(t *testing.T) {
	f := startFixture(t)

	response := f.worker.WithHeader("Origin", foreignOrigin).Get("/sync").RequireStatus(http.StatusOK)

	testsupport.RequireEqual(t, response.Header.Get("Access-Control-Allow-Origin"), "")
}

func TestAnAllowedOriginGetsCORSHeadersAndAuthenticatesItsSocketByToken(t *testing.T) {
	f := startFixture(t, func(options *app.Options) {
		options.Services.Browsers = httpapi.BrowserPolicy{IsOriginAllowed: func(*url.URL) bool { return true }}
	})
	browser, _ := f.openConsole(t)
	preview := f.worker.WithHeader("Origin", foreignOrigin).WithHeader("Cookie", browser.Header.Get("Cookie"))
	socket := preview.OpenEvents()

	f.company.CreateJob(f.worker)

	testsupport.RequireEqual(t, socket.ReadEvent().Type, api.EventTypeSync)
	testsupport.RequireEqual(t, preview.Get("/sync").Header.Get("Access-Control-Allow-Origin"), foreignOrigin)
}
