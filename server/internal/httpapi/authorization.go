package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/auth"
	"fielddispatch/internal/domain"
)

const sessionCookieName = "fd_session"

// authorize returns the caller's session. If the operation's handler checks the session, it has only its ID.
func (s *Server) authorize(r *http.Request, operation *operation) (domain.Session, error) {
	if operation.tag == tagPublic {
		return domain.Session{}, nil
	}
	if token, hasToken := getBearerToken(r); hasToken && operation.isSessionCheckedByHandler {
		sessionID, err := s.verifyAccessToken(token)
		return domain.Session{ID: sessionID}, err
	}
	session, err := s.authenticateRequest(r)
	if err != nil || operation.tag == tagAccount {
		return session, err
	}
	return session, session.Actor.CheckRole(api.Role(operation.tag))
}

// authenticateRequest uses the Authorization header if there is one, and otherwise the console's cookie.
func (s *Server) authenticateRequest(r *http.Request) (domain.Session, error) {
	if token, hasToken := getBearerToken(r); hasToken {
		return s.authenticateAccessToken(r.Context(), token)
	}
	cookie, err := r.Cookie(sessionCookieName)
	if err != nil {
		return domain.Session{}, domain.Errorf(domain.CodeUnauthenticated, "an access token or a session cookie is required")
	}
	if r.Method != http.MethodGet {
		if err := s.options.Browsers.checkOrigin(r); err != nil {
			return domain.Session{}, err
		}
	}
	return s.store.GetCookieSession(r.Context(), auth.HashToken(cookie.Value))
}

func (s *Server) authenticateAccessToken(ctx context.Context, token string) (domain.Session, error) {
	sessionID, err := s.verifyAccessToken(token)
	if err != nil {
		return domain.Session{}, err
	}
	return s.store.GetBearerSession(ctx, sessionID)
}

func (s *Server) verifyAccessToken(token string) (sessionID uuid.UUID, err error) {
	if sessionID, err = s.options.AccessTokens.Verify(token); err != nil {
		return uuid.Nil, domain.Errorf(domain.CodeUnauthenticated, "the access token is invalid or expired")
	}
	return sessionID, nil
}

func getBearerToken(r *http.Request) (token string, hasToken bool) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	return token, strings.EqualFold(scheme, "Bearer")
}
