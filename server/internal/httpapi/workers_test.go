package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func postWorker(dispatcher *testsupport.Client, username, password string) testsupport.Response {
	return dispatcher.Post("/dispatch/workers", api.WorkerCreate{
		Username: username, DisplayName: "Maya Ortiz", Password: password, Role: api.RoleWorker,
	})
}

func (f fixture) deactivate(account *testsupport.Client) testsupport.Response {
	return f.dispatcher.Patch(formatWorkerPath(account), testsupport.Object{"isActive": false})
}

func TestACreatedAccountSignsInWhateverTheCaseOfItsUsername(t *testing.T) {
	f := startFixture(t)
	member := testsupport.Decode[api.TeamMember](postWorker(f.dispatcher, " Maya ", "a password"), http.StatusCreated)

	session := testsupport.Decode[api.Session](postLogin(f.server.NewClient(), "MAYA  ", "a password"), http.StatusOK)

	testsupport.RequireEqual(t, session.Worker, member.Worker)
	testsupport.RequireEqual(t, member.Username, "maya")
}

func TestAUsernameIsUniqueAcrossOrganizations(t *testing.T) {
	f := startFixture(t)

	response := postWorker(f.server.CreateCompany().Dispatcher, strings.ToUpper(f.worker.Username), "a password")

	response.RequireProblem(domain.CodeConflict)
}

func TestAPasswordHas8CharactersTo72Bytes(t *testing.T) {
	f := startFixture(t)

	postWorker(f.dispatcher, "short", "ééééééé").RequireInvalidField("password")
	postWorker(f.dispatcher, "long", strings.Repeat("é", 36)+"a").RequireInvalidField("password")
	postWorker(f.dispatcher, "shortest", "12345678").RequireStatus(http.StatusCreated)
	postWorker(f.dispatcher, "longest", strings.Repeat("é", 36)).RequireStatus(http.StatusCreated)
	postLogin(f.server.NewClient(), "longest", strings.Repeat("é", 37)).RequireProblem(domain.CodeUnauthenticated)
}

func TestShortIDsGrowOnceTheShortestAreTaken(t *testing.T) {
	f := startFixture(t)
	f.server.Exec(`
		WITH letters AS (SELECT string_to_table('23456789ABCDEFGHJKLMNPQRSTUVWXYZ', NULL) AS letter)
		INSERT INTO workers (org_id, username, display_name, role, password_hash, short_id)
		SELECT $1, a.letter || b.letter || c.letter, '', 'worker', '', a.letter || b.letter || c.letter
		FROM letters AS a, letters AS b, letters AS c ON CONFLICT DO NOTHING`, f.company.ID)

	testsupport.RequireEqual(t, []int{len(f.worker.ShortID), len(f.company.CreateWorker().ShortID)}, []int{3, 4})
}

func TestTheAccountListHoldsOnlyTheOrganizationsAccounts(t *testing.T) {
	f := startFixture(t)
	f.server.CreateCompany().CreateWorker()

	members := testsupport.Decode[api.TeamMemberList](f.dispatcher.Get("/dispatch/workers"), http.StatusOK).Workers

	memberIDs := mapSlice(members, func(member api.TeamMember) uuid.UUID { return member.ID })
	testsupport.RequireEqual(t, memberIDs, []uuid.UUID{f.dispatcher.ID, f.worker.ID})
}

func TestRenamingAnAccountKeepsItsSession(t *testing.T) {
	f := startFixture(t)

	f.dispatcher.Patch(formatWorkerPath(f.worker), testsupport.Object{"displayName": "Wes Ward"}).RequireStatus(http.StatusOK)

	testsupport.RequireEqual(t, f.getTeamMember(f.worker).DisplayName, "Wes Ward")
	f.worker.Get("/sync").RequireStatus(http.StatusOK)
}

func TestDeactivationTakesEffectOnTheNextRequest(t *testing.T) {
	f := startFixture(t)
	session := f.login(f.worker)

	f.deactivate(f.worker).RequireStatus(http.StatusOK)

	f.requireRevoked(session)
	postLogin(f.server.NewClient(), f.worker.Username, testsupport.Password).RequireProblem(domain.CodeUnauthenticated)
}

func TestAReactivatedAccountSignsInAgainButItsOldSessionsStayRevoked(t *testing.T) {
	f := startFixture(t)
	oldSession := f.login(f.worker)
	f.deactivate(f.worker).RequireStatus(http.StatusOK)

	f.dispatcher.Patch(formatWorkerPath(f.worker), testsupport.Object{"isActive": true}).RequireStatus(http.StatusOK)

	f.pullWithToken(f.login(f.worker).AccessToken).RequireStatus(http.StatusOK)
	f.requireRevoked(oldSession)
}

func TestAPasswordResetEndsTheSessionsAndTheOldPassword(t *testing.T) {
	f := startFixture(t)
	session := f.login(f.worker)

	f.dispatcher.Put(formatWorkerPath(f.worker)+"/password", api.PasswordReset{Password: "a new password"}).RequireStatus(http.StatusNoContent)

	f.requireRevoked(session)
	postLogin(f.server.NewClient(), f.worker.Username, testsupport.Password).RequireProblem(domain.CodeUnauthenticated)
	postLogin(f.server.NewClient(), f.worker.Username, "a new password").RequireStatus(http.StatusOK)
}

func TestASignInThatOverlapsAPasswordResetGetsNoSession(t *testing.T) {
	f := startFixture(t)
	verifiedAccount, err := f.server.Store.GetAccount(t.Context(), f.worker.Username)
	testsupport.RequireNoError(t, err)
	testsupport.RequireNoError(t, f.server.Store.ResetPassword(t.Context(), f.company.ID, f.worker.ID, "new hash"))

	_, err = f.server.Store.CreateSession(t.Context(), verifiedAccount, domain.SessionKindBearer, []byte("token hash"))

	testsupport.RequireEqual(t, domain.HasCode(err, domain.CodeUnauthenticated), true)
}

func TestTheLastDispatcherCannotBeDeactivated(t *testing.T) {
	f := startFixture(t)

	f.deactivate(f.dispatcher).RequireProblem(domain.CodeConflict)
}

func TestDispatchersWhoDeactivateEachOtherAtOnceLeaveOneActive(t *testing.T) {
	f := startFixture(t)
	dispatchers := []*testsupport.Client{f.dispatcher, f.company.CreateAccount("Second", api.RoleDispatcher)}

	runConcurrently(2, func(index int) {
		dispatchers[index].Patch(formatWorkerPath(dispatchers[1-index]), testsupport.Object{"isActive": false})
	})

	activeCount := testsupport.QueryValue[int](f.server, `SELECT count(*) FROM workers WHERE role = 'dispatcher' AND is_active`)
	testsupport.RequireEqual(t, activeCount, 1)
}

func TestAnAccountOfAnotherOrganizationIsNotFoundAndKeepsItsSession(t *testing.T) {
	f := startFixture(t)
	outsider, path := f.server.CreateCompany().Dispatcher, formatWorkerPath(f.worker)

	outsider.Get(path).RequireProblem(domain.CodeNotFound)
	outsider.Get(path + "/rejected-changes").RequireProblem(domain.CodeNotFound)
	outsider.Patch(path, testsupport.Object{"isActive": false}).RequireProblem(domain.CodeNotFound)
	outsider.Put(path+"/password", api.PasswordReset{Password: "a new password"}).RequireProblem(domain.CodeNotFound)

	f.worker.Get("/sync").RequireStatus(http.StatusOK)
}
