package tasks

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"fielddispatch/internal/store"
)

const locationCleanupInterval = 15 * time.Minute

// LocationCleanupArgs is the periodic task that deletes old pings and ends expired shifts.
type LocationCleanupArgs struct{}

// Kind implements river.JobArgs.
func (LocationCleanupArgs) Kind() string { return "location_cleanup" }

type locationCleanupWorker struct {
	river.WorkerDefaults[LocationCleanupArgs]
	store         *store.Store
	pingRetention time.Duration
}

func (w *locationCleanupWorker) Work(ctx context.Context, _ *river.Job[LocationCleanupArgs]) error {
	return errors.Join(w.store.EndExpiredShifts(ctx), w.store.DeleteOldPings(ctx, w.pingRetention))
}

func registerLocationCleanup(config *river.Config, options Options) {
	river.AddWorker(config.Workers, &locationCleanupWorker{store: options.Store, pingRetention: options.PingRetention})
	// A failed run needs no retry: the next one continues where it stopped.
	createTask := func() (river.JobArgs, *river.InsertOpts) {
		return LocationCleanupArgs{}, &river.InsertOpts{MaxAttempts: 1}
	}
	config.PeriodicJobs = append(config.PeriodicJobs,
		river.NewPeriodicJob(river.PeriodicInterval(locationCleanupInterval), createTask, nil))
}
