package testsupport

import (
	"bytes"
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"fielddispatch/dev/dirstore"
	"fielddispatch/internal/app"
	"fielddispatch/internal/config"
	"fielddispatch/internal/store"
)

// JWTSecret signs the access tokens of every test server.
const JWTSecret = "a secret of at least 32 bytes for tests"

// Server is a running instance with production's browser policy, a directory file store and no mailer.
type Server struct {
	URL         string
	DatabaseURL string
	App         *app.App
	Store       *store.Store
	Log         *LogBuffer

	t           testing.TB
	options     app.Options
	clockOffset *atomic.Int64
}

// StartServer starts an instance on a new database. Each configure function may change its options first.
func StartServer(t testing.TB, configure ...func(options *app.Options)) *Server {
	t.Helper()
	settings, err := config.Load[config.Server](map[string]string{
		"DATABASE_URL":             CreateDatabase(t),
		"DATABASE_MAX_CONNECTIONS": "6",
		"JWT_SECRET":               JWTSecret,
	})
	RequireNoError(t, err)
	clockOffset, log := new(atomic.Int64), new(LogBuffer)
	options := app.Options{
		Config:   settings,
		Services: app.Services{Files: dirstore.New(t.TempDir())},
		Logger:   slog.New(slog.NewJSONHandler(log, nil)),
		Now:      func() time.Time { return time.Now().Add(time.Duration(clockOffset.Load())) },
	}
	for _, apply := range configure {
		apply(&options)
	}
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", log)
		}
	})
	return (&Server{DatabaseURL: settings.Database.URL, Log: log, t: t, options: options, clockOffset: clockOffset}).StartPeer()
}

// StartPeer starts another instance with the same database, settings, clock and log.
// Each configure function may change its options first.
func (s *Server) StartPeer(configure ...func(options *app.Options)) *Server {
	s.t.Helper()
	options := s.options
	for _, apply := range configure {
		apply(&options)
	}
	instance, err := app.Start(context.Background(), options)
	RequireNoError(s.t, err)
	listener := httptest.NewServer(instance.Handler())
	s.t.Cleanup(func() {
		listener.Close()
		instance.Close()
	})
	select {
	case <-instance.Listener.Listening():
	case <-time.After(waitTimeout):
		s.t.Fatal("the event listener did not connect")
	}
	peer := *s
	peer.URL, peer.App, peer.Store = listener.URL, instance, instance.Store
	return &peer
}

// Now returns the time on the server's clock.
func (s *Server) Now() time.Time {
	return s.options.Now()
}

// AdvanceClock moves the server's clock. Clients from the factories keep getting valid access tokens.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.clockOffset.Add(int64(duration))
}

// Exec runs a statement on the server's database.
func (s *Server) Exec(sql string, args ...any) {
	s.t.Helper()
	_, err := s.Store.Pool().Exec(s.t.Context(), sql, args...)
	RequireNoError(s.t, err)
}

// LockTable blocks writes to a table until the returned function is called or the test ends.
func (s *Server) LockTable(tableName string) (unlock func()) {
	s.t.Helper()
	tx, err := s.Store.Pool().Begin(s.t.Context())
	RequireNoError(s.t, err)
	unlock = sync.OnceFunc(func() { RequireNoError(s.t, tx.Rollback(context.Background())) })
	s.t.Cleanup(unlock)
	_, err = tx.Exec(s.t.Context(), "LOCK TABLE "+tableName+" IN SHARE MODE")
	RequireNoError(s.t, err)
	return unlock
}

// WaitForBlockedQuery returns once a query of the server's database waits for a lock.
func (s *Server) WaitForBlockedQuery() {
	s.t.Helper()
	WaitUntil(s.t, "a query is blocked", func() bool {
		return QueryValue[bool](s, `
			SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')`)
	})
}

// QueryValue returns the single value that a query of the server's database selects.
func QueryValue[T any](server *Server, sql string, args ...any) T {
	server.t.Helper()
	var value T
	RequireNoError(server.t, server.Store.Pool().QueryRow(server.t.Context(), sql, args...).Scan(&value))
	return value
}

// LogBuffer is a buffer that is safe for concurrent use.
type LogBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *LogBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(content)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}
