package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func postLogin(client *testsupport.Client, username, password string) testsupport.Response {
	return client.Post("/auth/login", api.Credentials{Username: username, Password: password})
}

func (f fixture) login(account *testsupport.Client) api.Session {
	return testsupport.Decode[api.Session](postLogin(f.server.NewClient(), account.Username, testsupport.Password), http.StatusOK)
}

func (f fixture) postRefresh(refreshToken string) testsupport.Response {
	return f.server.NewClient().Post("/auth/refresh", api.RefreshRequest{RefreshToken: refreshToken})
}

func (f fixture) pullWithToken(accessToken string) testsupport.Response {
	return f.server.NewClient().WithHeader("Authorization", "Bearer "+accessToken).Get("/sync")
}

func (f fixture) requireRevoked(session api.Session) {
	f.pullWithToken(session.AccessToken).RequireProblem(domain.CodeUnauthenticated)
	f.postRefresh(session.RefreshToken).RequireProblem(domain.CodeUnauthenticated)
}

func TestAWrongPasswordAndAnUnknownUsernameGetTheSameReply(t *testing.T) {
	f := startFixture(t)
	client := f.server.NewClient()

	wrongPassword := postLogin(client, f.worker.Username, "wrong password").RequireProblem(domain.CodeUnauthenticated)

	for _, username := range []string{"nobody", "", "NUL \x00"} {
		testsupport.RequireEqual(t, postLogin(client, username, "wrong password").RequireProblem(domain.CodeUnauthenticated), wrongPassword)
	}
}

func TestAnAccessTokenExpiresAfter15Minutes(t *testing.T) {
	f := startFixture(t)
	session := f.login(f.worker)

	f.server.AdvanceClock(14 * time.Minute)
	f.pullWithToken(session.AccessToken).RequireStatus(http.StatusOK)

	f.server.AdvanceClock(time.Minute)
	f.pullWithToken(session.AccessToken).RequireProblem(domain.CodeUnauthenticated)
}

func TestARefreshTokenDoesNotRotateAndLasts60DaysFromItsLastUse(t *testing.T) {
	const day = 24 * time.Hour
	f := startFixture(t)
	refreshToken := f.login(f.worker).RefreshToken

	for range 2 {
		f.server.AdvanceClock(59 * day)
		session := testsupport.Decode[api.Session](f.postRefresh(refreshToken), http.StatusOK)
		testsupport.RequireEqual(t, session.RefreshToken, refreshToken)
		f.pullWithToken(session.AccessToken).RequireStatus(http.StatusOK)
	}

	f.server.AdvanceClock(60 * day)
	f.postRefresh(refreshToken).RequireProblem(domain.CodeUnauthenticated)
}

func TestLogoutEndsOnlyItsOwnSession(t *testing.T) {
	f := startFixture(t)
	session, otherSession := f.login(f.worker), f.login(f.worker)

	for range 2 {
		f.server.NewClient().Post("/auth/logout", api.RefreshRequest{RefreshToken: session.RefreshToken}).RequireStatus(http.StatusNoContent)
	}

	f.requireRevoked(session)
	f.pullWithToken(otherSession.AccessToken).RequireStatus(http.StatusOK)
}

func TestNeitherTheLogNorTheDatabaseHoldsASecret(t *testing.T) {
	f := startFixture(t)
	session := f.login(f.worker)
	f.pullWithToken(session.AccessToken).RequireStatus(http.StatusOK)

	stored := testsupport.QueryValue[string](f.server, `
		SELECT string_agg(encode(token_hash, 'escape') || workers::text, '') FROM sessions JOIN workers ON workers.id = worker_id`)

	testsupport.RequireEqual(t, strings.Contains(f.server.Log.String(), `"route":"/auth/login"`), true)
	for _, secret := range []string{testsupport.Password, session.AccessToken, session.RefreshToken} {
		testsupport.RequireEqual(t, strings.Contains(stored+f.server.Log.String(), secret), false)
	}
}

func TestTheSocketCheckFindsExpiredAndRevokedSessions(t *testing.T) {
	f := startFixture(t)
	getSessionID := func(account *testsupport.Client) uuid.UUID {
		return testsupport.QueryValue[uuid.UUID](f.server, `SELECT id FROM sessions WHERE worker_id = $1`, account.ID)
	}
	validID, expiredID, revokedID := getSessionID(f.dispatcher), getSessionID(f.worker), uuid.New()
	f.server.Exec(`UPDATE sessions SET expires_at = now() - interval '1 second' WHERE id = $1`, expiredID)

	endedIDs, err := f.server.Store.ListEndedSessionIDs(t.Context(), []uuid.UUID{validID, expiredID, revokedID})

	testsupport.RequireNoError(t, err)
	testsupport.RequireEqual(t, len(endedIDs), 2)
	testsupport.RequireEqual(t, slices.Contains(endedIDs, validID), false)
}
