package httpapi_test

import (
	"testing"

	"fielddispatch/internal/app"
	"fielddispatch/internal/testsupport"
)

// fixture is a server with one company and one worker.
type fixture struct {
	server     *testsupport.Server
	company    *testsupport.Company
	dispatcher *testsupport.Client
	worker     *testsupport.Client
}

// startFixture marks the test as parallel and starts its fixture.
func startFixture(t *testing.T, configure ...func(options *app.Options)) fixture {
	t.Helper()
	t.Parallel()
	server := testsupport.StartServer(t, configure...)
	company := server.CreateCompany()
	return fixture{server: server, company: company, dispatcher: company.Dispatcher, worker: company.CreateWorker()}
}
