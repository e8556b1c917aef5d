package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gorilla/websocket"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

// stopDatabase refuses new connections to the fixture's database and ends the open ones. It returns the reverse.
func (f fixture) stopDatabase(t *testing.T) (startDatabase func()) {
	t.Helper()
	name := testsupport.QueryValue[string](f.server, `SELECT current_database()`)
	testsupport.ExecAsAdmin(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	testsupport.ExecAsAdmin(t, `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = $1`, name)
	return func() { testsupport.ExecAsAdmin(t, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true") }
}

func TestADatabaseOutageIsUnavailableAndNeverUnauthenticated(t *testing.T) {
	f := startFixture(t)
	session := f.login(f.worker)
	browser, _ := f.openConsole(t)

	f.stopDatabase(t)

	f.pullWithToken(session.AccessToken).RequireProblem(domain.CodeUnavailable)
	f.worker.Post("/location/pings", []any{}).RequireProblem(domain.CodeUnavailable)
	f.postRefresh(session.RefreshToken).RequireProblem(domain.CodeUnavailable)
	postLogin(f.server.NewClient(), f.worker.Username, testsupport.Password).RequireProblem(domain.CodeUnavailable)
	browser.Get("/auth/session").RequireProblem(domain.CodeUnavailable)
	socket, _ := browser.DialEvents()
	testsupport.RequireEqual(t, socket.WaitForClose(), websocket.CloseTryAgainLater)
}

func TestOnlyReadinessNeedsTheDatabase(t *testing.T) {
	f := startFixture(t)
	client := f.server.NewClient()
	client.Get("/readyz").RequireStatus(http.StatusOK)

	f.stopDatabase(t)

	client.Get("/healthz").RequireStatus(http.StatusOK)
	client.Get("/readyz").RequireProblem(domain.CodeUnavailable)
}

func TestAfterAnOutageClientsAreToldToSyncAndEventsFlowAgain(t *testing.T) {
	f := startFixture(t)
	phone := f.worker.OpenEvents()

	startDatabase := f.stopDatabase(t)
	startDatabase()

	testsupport.RequireEqual(t, phone.ReadEvent().Type, api.EventTypeSync)
	testsupport.WaitUntil(t, "an assignment succeeds", func() bool {
		job := testsupport.BuildJobDetails(testsupport.Object{"assigneeId": f.worker.ID})
		return f.dispatcher.Post("/dispatch/jobs", job).Status == http.StatusCreated
	})
	testsupport.RequireEqual(t, phone.ReadEvent().Type, api.EventTypeSync)
}
