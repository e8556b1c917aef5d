package cli_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"fielddispatch/internal/api"
	"fielddispatch/internal/cli"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

var createOrgArgs = []string{
	"create-org", "--name", "Harbor Plumbing", "--country", "gb", "--currency", "GBP", "--time-zone", "Europe/London", "--username", "Dana",
}

// requireExit runs a command, and returns its standard error if it exits with expectedCode.
func requireExit(t *testing.T, expectedCode int, databaseURL, stdin string, args ...string) string {
	t.Helper()
	var stdout, stderr bytes.Buffer
	program := cli.Program{
		Environment: map[string]string{"DATABASE_URL": databaseURL}, Stdin: strings.NewReader(stdin), Stdout: &stdout, Stderr: &stderr,
	}
	if code := program.Run(t.Context(), args); code != expectedCode {
		t.Fatalf("%v: exit code = %d, expected %d; stderr: %s", args, code, expectedCode, &stderr)
	}
	return stderr.String()
}

func requireSubstring(t *testing.T, text, expected string) {
	t.Helper()
	if !strings.Contains(text, expected) {
		t.Fatalf("expected %q in:\n%s", expected, text)
	}
}

func postLogin(server *testsupport.Server, username, password string) testsupport.Response {
	return server.NewClient().Post("/auth/login", api.Credentials{Username: username, Password: password})
}

func TestMigrateIsRepeatableAndLeavesAUsableDatabase(t *testing.T) {
	t.Parallel()
	databaseURL := testsupport.CreateEmptyDatabase(t)

	requireExit(t, 0, databaseURL, "", "migrate")
	requireExit(t, 0, databaseURL, "", "migrate")

	requireExit(t, 0, databaseURL, "a password", createOrgArgs...)
}

func TestCreateOrgTakesThePasswordFromTheFirstLineWithoutItsEnding(t *testing.T) {
	t.Parallel()
	server := testsupport.StartServer(t)

	requireExit(t, 0, server.DatabaseURL, " a password \r\nsecond line\n", createOrgArgs...)

	session := testsupport.Decode[api.Session](postLogin(server, "dana", " a password "), http.StatusOK)
	testsupport.RequireEqual(t, session.Worker.Role, api.RoleDispatcher)
}

func TestCreateOrgWithATakenUsernameCreatesNothing(t *testing.T) {
	t.Parallel()
	server := testsupport.StartServer(t)
	requireExit(t, 0, server.DatabaseURL, "a password", createOrgArgs...)

	requireSubstring(t, requireExit(t, 1, server.DatabaseURL, "a password", createOrgArgs...), "username is taken")

	testsupport.RequireEqual(t, testsupport.QueryValue[int](server, `SELECT count(*) FROM organizations`), 1)
}

func TestCreateOrgNamesAnInvalidValue(t *testing.T) {
	argsByMessage := map[string][]string{
		"country must be":  {"--country", "UK"},
		"currency must be": {"--currency", "POUND"},
		"timeZone must be": {"--time-zone", "Europe/Atlantis"},
		"password must be": nil,
	}
	for message, args := range argsByMessage {
		requireSubstring(t, requireExit(t, 1, "", "short", append(createOrgArgs, args...)...), message)
	}
}

func TestResetPasswordReplacesThePasswordAndDisconnectsTheAccount(t *testing.T) {
	t.Parallel()
	server := testsupport.StartServer(t)
	dispatcher := server.CreateCompany().Dispatcher
	socket := dispatcher.OpenEvents()

	requireExit(t, 0, server.DatabaseURL, "a new password\n", "reset-password", "--username", dispatcher.Username)

	testsupport.RequireEqual(t, socket.WaitForClose(), 4401)
	dispatcher.Get("/dispatch/workers").RequireProblem(domain.CodeUnauthenticated)
	postLogin(server, dispatcher.Username, "a new password").RequireStatus(http.StatusOK)
}

func TestResetPasswordOfAnUnknownUsernameFails(t *testing.T) {
	t.Parallel()

	stderr := requireExit(t, 1, testsupport.CreateDatabase(t), "a new password", "reset-password", "--username", "nobody")

	requireSubstring(t, stderr, "account not found")
}

func TestRotateSyncEpochStartsAFullPullInANewEpoch(t *testing.T) {
	t.Parallel()
	server := testsupport.StartServer(t)
	worker := server.CreateCompany().CreateWorker()
	before := worker.Pull("")

	requireExit(t, 0, server.DatabaseURL, "", "rotate-sync-epoch")

	after := worker.Pull(before.Cursor)
	testsupport.RequireEqual(t, after.StartsFullSync, true)
	testsupport.RequireEqual(t, after.Epoch == before.Epoch, false)
}

func TestWrongArgumentsPrintTheUsage(t *testing.T) {
	for _, args := range [][]string{{}, {"unknown"}, {"migrate", "extra"}, {"reset-password"}, {"serve", "--unknown"}} {
		requireSubstring(t, requireExit(t, 2, "", "", args...), "Usage:")
	}
}

func TestAMalformedDatabaseURLIsNotPrinted(t *testing.T) {
	stderr := requireExit(t, 1, "postgres://user:secret@localhost:port/name", "", "migrate")

	testsupport.RequireEqual(t, stderr, "fielddispatch: DATABASE_URL is not a valid PostgreSQL connection string\n")
}
