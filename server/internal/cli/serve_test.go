package cli_test

import (
	"context"
	"io"
	"net/http"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/gorilla/websocket"

	"fielddispatch/internal/app"
	"fielddispatch/internal/cli"
	"fielddispatch/internal/testsupport"
)

// runningServe is the serve command on the database of a test server.
type runningServe struct {
	api, metrics *testsupport.Server
	log          *testsupport.LogBuffer
	stop         context.CancelFunc
	waitForExit  func() int
}

func startServe(t *testing.T, server *testsupport.Server) runningServe {
	t.Helper()
	log := new(testsupport.LogBuffer)
	program := cli.Program{
		Environment: map[string]string{
			"DATABASE_URL": server.DatabaseURL, "JWT_SECRET": testsupport.JWTSecret,
			"LISTEN_ADDR": "127.0.0.1:0", "METRICS_ADDR": "127.0.0.1:0",
		},
		Stdout:         io.Discard,
		Stderr:         log,
		CreateServices: func(map[string]string) (app.Services, error) { return app.Services{}, nil },
	}
	ctx, stop := context.WithCancel(t.Context())
	exitCodes := make(chan int, 1)
	go func() { exitCodes <- program.Run(ctx, []string{"serve"}) }()
	waitForExit := sync.OnceValue(func() int { return <-exitCodes })
	t.Cleanup(func() { waitForExit() })

	waitForListener := func(settingName string) *testsupport.Server {
		pattern := regexp.MustCompile(`"setting":"` + settingName + `","address":"([^"]+)"`)
		testsupport.WaitUntil(t, settingName+" listens", func() bool { return pattern.MatchString(log.String()) })
		listener := *server
		listener.URL = "http://" + pattern.FindStringSubmatch(log.String())[1]
		return &listener
	}
	return runningServe{waitForListener("LISTEN_ADDR"), waitForListener("METRICS_ADDR"), log, stop, waitForExit}
}

func TestMetricsAreServedOnlyOnTheirOwnListener(t *testing.T) {
	t.Parallel()
	serve := startServe(t, testsupport.StartServer(t))

	serve.api.NewClient().Get("/readyz").RequireStatus(http.StatusOK)
	serve.api.NewClient().Get("/metrics").RequireStatus(http.StatusNotFound)

	metrics := string(serve.metrics.NewClient().Get("/metrics").RequireStatus(http.StatusOK).Body)
	requireSubstring(t, metrics, `fielddispatch_http_request_duration_seconds_count{method="GET",route="/readyz",status="200"} 1`)
}

func TestShutdownFinishesARequestInProgressAndClosesSockets(t *testing.T) {
	t.Parallel()
	server := testsupport.StartServer(t)
	serve := startServe(t, server)
	dispatcher := server.CreateCompany().Dispatcher.WithServer(serve.api)
	socket := dispatcher.OpenEvents()
	unlock := server.LockTable("job_number_counters")
	statuses := make(chan int, 1)
	go func() {
		defer close(statuses)
		statuses <- dispatcher.Post("/dispatch/jobs", testsupport.BuildJobDetails()).Status
	}()
	server.WaitForBlockedQuery()

	serve.stop()
	testsupport.WaitUntil(t, "the shutdown begins", func() bool {
		return strings.Contains(serve.log.String(), `"shutting down","setting":"LISTEN_ADDR"`)
	})
	unlock()

	testsupport.RequireEqual(t, <-statuses, http.StatusCreated)
	testsupport.RequireEqual(t, socket.WaitForClose(), websocket.CloseGoingAway)
	testsupport.RequireEqual(t, serve.waitForExit(), 0)
}
