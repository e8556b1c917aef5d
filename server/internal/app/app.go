// Package app assembles one server instance from its settings and services.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"fielddispatch/internal/auth"
	"fielddispatch/internal/config"
	"fielddispatch/internal/events"
	"fielddispatch/internal/filestore"
	"fielddispatch/internal/httpapi"
	"fielddispatch/internal/mail"
	"fielddispatch/internal/store"
	"fielddispatch/internal/tasks"
)

// sessionCheckInterval bounds how long a socket outlives its session if the revocation event was lost.
const sessionCheckInterval = time.Minute

// Services are what an entry point provides: production's S3 and SMTP, or the dev entry's stand-ins.
type Services struct {
	Files filestore.Store
	// Mail is nil if the server sends no email.
	Mail     mail.Sender
	Browsers httpapi.BrowserPolicy
}

// Options configures an App.
type Options struct {
	Config   config.Server
	Services Services
	Logger   *slog.Logger
	Now      func() time.Time
}

// App is a running instance, without its listeners.
type App struct {
	Store    *store.Store
	Listener *events.Listener

	server         *httpapi.Server
	hub            *events.Hub
	metrics        *prometheus.Registry
	logger         *slog.Logger
	background     sync.WaitGroup
	stopBackground context.CancelFunc
}

// Start assembles an instance and starts its background work. It does not wait for the database.
func Start(ctx context.Context, options Options) (*App, error) {
	database, err := store.Open(ctx, store.Options{
		Database:     options.Config.Database,
		Logger:       options.Logger,
		Now:          options.Now,
		CanSendEmail: options.Services.Mail != nil,
	})
	if err != nil {
		return nil, err
	}
	app := &App{Store: database, hub: events.NewHub(), logger: options.Logger}
	app.Listener = events.NewListener(database.Pool().Config().ConnConfig, app.hub, options.Logger)
	app.metrics = createMetrics(database.Pool(), app.hub)
	if app.server, err = app.createServer(options); err != nil {
		database.Close()
		return nil, err
	}
	taskRunner, err := tasks.NewRunner(tasks.Options{
		Store:         database,
		Files:         options.Services.Files,
		Mail:          options.Services.Mail,
		Logger:        options.Logger,
		PingRetention: time.Duration(options.Config.PingRetentionDays) * 24 * time.Hour,
	})
	if err != nil {
		database.Close()
		return nil, err
	}

	// Background work outlives ctx, because requests still need it during a graceful shutdown.
	ctx, app.stopBackground = context.WithCancel(context.WithoutCancel(ctx))
	app.background.Go(func() { app.Listener.Run(ctx) })
	app.background.Go(func() { app.disconnectEndedSessions(ctx) })
	app.background.Go(func() { taskRunner.Run(ctx) })
	return app, nil
}

func (a *App) createServer(options Options) (*httpapi.Server, error) {
	return httpapi.NewServer(httpapi.Options{
		Store:          a.Store,
		Files:          options.Services.Files,
		Hub:            a.hub,
		AccessTokens:   auth.NewAccessTokens(options.Config.JWTSecret, options.Now),
		Logger:         options.Logger,
		Metrics:        a.metrics,
		TrustedProxies: options.Config.TrustedProxies,
		Browsers:       options.Services.Browsers,
		ConsoleDir:     options.Config.ConsoleDir,
		BasemapFile:    options.Config.BasemapFile,
	})
}

// Handler serves the API and the console.
func (a *App) Handler() http.Handler {
	return a.server
}

// Close ends the sockets and the background work, and closes the database. Stop the listeners first.
func (a *App) Close() {
	a.server.CloseSockets()
	a.stopBackground()
	a.background.Wait()
	a.Store.Close()
}

func (a *App) disconnectEndedSessions(ctx context.Context) {
	ticker := time.NewTicker(sessionCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		sessionIDs, err := a.Store.ListEndedSessionIDs(ctx, a.hub.ListSessionIDs())
		if err != nil {
			a.logger.Warn("checking the sessions of sockets failed", "error", err)
		}
		for _, sessionID := range sessionIDs {
			a.hub.Deliver(events.NewRevocationMessage(sessionID))
		}
	}
}
