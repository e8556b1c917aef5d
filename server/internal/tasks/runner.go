// Package tasks runs the background tasks that River queues in PostgreSQL.
package tasks

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"fielddispatch/internal/filestore"
	"fielddispatch/internal/mail"
	"fielddispatch/internal/store"
)

const (
	emailConcurrency = 4
	startRetryDelay  = 5 * time.Second
	softStopTimeout  = 10 * time.Second
	taskTimeout      = 2 * time.Minute
	// rescueDelay is how long the task of a killed instance waits before another instance retries it.
	rescueDelay = 3 * time.Minute
)

// Options are a Runner's dependencies.
type Options struct {
	Store *store.Store
	Files filestore.Store
	// Mail is nil if the server sends no email.
	Mail   mail.Sender
	Logger *slog.Logger
	// PingRetention is the age at which location pings are deleted.
	PingRetention time.Duration
}

// Runner works the queues. Any number of instances can run on one database.
type Runner struct {
	client *river.Client[pgx.Tx]
	logger *slog.Logger
}

// NewRunner returns a Runner without connecting.
func NewRunner(options Options) (*Runner, error) {
	config := &river.Config{
		Logger:               options.Logger,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: 1}},
		Workers:              river.NewWorkers(),
		JobTimeout:           taskTimeout,
		RescueStuckJobsAfter: rescueDelay,
		SoftStopTimeout:      softStopTimeout,
	}
	river.AddWorker(config.Workers, &documentEmailWorker{
		store:    options.Store,
		sender:   options.Mail,
		receipts: emailReceipts{files: options.Files, logger: options.Logger},
		logger:   options.Logger,
	})
	registerLocationCleanup(config, options)
	if options.Mail != nil {
		config.Queues[store.EmailQueue] = river.QueueConfig{MaxWorkers: emailConcurrency}
	}
	client, err := river.NewClient(riverpgxv5.New(options.Store.Pool()), config)
	if err != nil {
		return nil, fmt.Errorf("create the task client: %w", err)
	}
	return &Runner{client: client, logger: options.Logger}, nil
}

// Run works tasks until ctx is cancelled, and then lets the running ones finish. It waits for the database.
func (r *Runner) Run(ctx context.Context) {
	for {
		err := r.client.Start(ctx)
		if err == nil {
			<-r.client.Stopped()
			return
		}
		if ctx.Err() == nil {
			r.logger.Warn("starting the task runner failed", "error", err)
		}
		if !sleep(ctx, startRetryDelay) {
			return
		}
	}
}

// sleep returns false if ctx is cancelled before delay has passed.
func sleep(ctx context.Context, delay time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(delay):
		return true
	}
}
