package httpapi

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/go-chi/cors"

	"fielddispatch/internal/domain"
)

const preflightMaxAgeSeconds = 600

// BrowserPolicy says which browsers may use the API. The zero value is production's: same origin only, over HTTPS.
type BrowserPolicy struct {
	// IsOriginAllowed, if not nil, admits further origins to CORS, cookie writes and the WebSocket.
	IsOriginAllowed func(origin *url.URL) bool
	// AllowsPlainHTTP omits the Secure attribute of the session cookie.
	AllowsPlainHTTP bool
}

// checkOrigin refuses a request that a page of another origin made. A request without Origin is not from a page.
func (p BrowserPolicy) checkOrigin(r *http.Request) error {
	header := r.Header.Get("Origin")
	if header == "" && r.Header.Get("Sec-Fetch-Site") != "cross-site" {
		return nil
	}
	origin, err := url.Parse(header)
	if err == nil && (strings.EqualFold(origin.Host, r.Host) || (p.IsOriginAllowed != nil && p.IsOriginAllowed(origin))) {
		return nil
	}
	return domain.Errorf(domain.CodeForbidden, "the request's origin is not allowed")
}

// createSessionCookie returns the console's cookie. An empty token deletes it.
func (p BrowserPolicy) createSessionCookie(token string) *http.Cookie {
	maxAge := int(domain.SessionKindCookie.Lifetime().Seconds())
	if token == "" {
		maxAge = -1
	}
	return &http.Cookie{
		Name:     sessionCookieName,
		Value:    token,
		Path:     "/",
		MaxAge:   maxAge,
		HttpOnly: true,
		Secure:   !p.AllowsPlainHTTP,
		SameSite: http.SameSiteStrictMode,
	}
}

func createCORSOptions(isOriginAllowed func(origin *url.URL) bool) cors.Options {
	return cors.Options{
		AllowOriginFunc: func(_ *http.Request, header string) bool {
			origin, err := url.Parse(header)
			return err == nil && isOriginAllowed(origin)
		},
		AllowedMethods:   []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowedHeaders:   []string{"*"},
		ExposedHeaders:   []string{"Retry-After"},
		AllowCredentials: true,
		MaxAge:           preflightMaxAgeSeconds,
	}
}

// getSocketCookieToken returns the session cookie of a same-origin WebSocket handshake, or "".
// Cookies ignore ports, so an allowed origin on the same host sends the console's cookie without meaning to.
func getSocketCookieToken(r *http.Request) string {
	cookie, err := r.Cookie(sessionCookieName)
	origin, originErr := url.Parse(r.Header.Get("Origin"))
	if err != nil || originErr != nil || (origin.Host != "" && !strings.EqualFold(origin.Host, r.Host)) {
		return ""
	}
	return cookie.Value
}
