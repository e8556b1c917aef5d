package cli

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"

	"fielddispatch/internal/app"
	"fielddispatch/internal/config"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout admits a 10 MiB upload at 100 kbit/s.
	readTimeout = 15 * time.Minute
	// idleTimeout keeps a phone's connection open from one ping to the next.
	idleTimeout     = 90 * time.Second
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 64 << 10
	// heapBallastBytes is a floor under the live heap. With the few megabytes of an idle server, the garbage collector
	// would run during every large pull. The ballast is never written, so it is not resident.
	heapBallastBytes = 48 << 20
)

func (p Program) serve(ctx context.Context, args []string) error {
	if err := parseFlags(new(flag.FlagSet), args); err != nil {
		return err
	}
	settings, settingsErr := config.Load[config.Server](p.Environment)
	services, servicesErr := p.CreateServices(p.Environment)
	if err := errors.Join(settingsErr, servicesErr); err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(p.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	instance, err := app.Start(ctx, app.Options{Config: settings, Services: services, Logger: logger, Now: time.Now})
	if err != nil {
		return err
	}
	defer instance.Close()
	defer runtime.KeepAlive(make([]byte, heapBallastBytes))

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, "LISTEN_ADDR", settings.ListenAddr, instance.Handler(), logger) })
	if settings.MetricsAddr != "" {
		group.Go(func() error {
			return serveHTTP(ctx, "METRICS_ADDR", settings.MetricsAddr, instance.MetricsHandler(), logger)
		})
	}
	return group.Wait()
}

// serveHTTP serves until ctx is cancelled, and then lets the requests in progress finish.
func serveHTTP(ctx context.Context, settingName, address string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("%s: %w", settingName, err)
	}
	logger.Info("listening", "setting", settingName, "address", listener.Addr().String())
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return err
	case <-ctx.Done():
	}

	logger.Info("shutting down", "setting", settingName)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		logger.Warn("requests were still running at the shutdown timeout", "error", err)
		return server.Close()
	}
	return nil
}
