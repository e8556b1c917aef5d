package tasks_test

import (
	"testing"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"fielddispatch/internal/app"
	"fielddispatch/internal/tasks"
	"fielddispatch/internal/testsupport"
)

func TestLocationCleanupAppliesTheConfiguredRetentionAndEndsExpiredShifts(t *testing.T) {
	t.Parallel()
	server := testsupport.StartServer(t, func(options *app.Options) { options.Config.PingRetentionDays = 7 })
	worker := server.CreateCompany().CreateWorker()
	server.Exec(`UPDATE workers SET sharing_location = true, sharing_changed_at = now() - interval '17 hours'`)
	server.Exec(`
		INSERT INTO location_pings (worker_id, id, recorded_at, lat, lng, accuracy_m)
		SELECT $1, gen_random_uuid(), now() - days * interval '1 day', days, 0, 0 FROM unnest(ARRAY[6, 8]) AS days`, worker.ID)
	client, err := river.NewClient(riverpgxv5.New(server.Store.Pool()), &river.Config{})
	testsupport.RequireNoError(t, err)

	_, err = client.Insert(t.Context(), tasks.LocationCleanupArgs{}, nil)
	testsupport.RequireNoError(t, err)

	testsupport.WaitUntil(t, "the task has completed", func() bool {
		return testsupport.QueryValue[bool](server, `SELECT EXISTS (SELECT FROM river_job WHERE state = 'completed')`)
	})
	testsupport.RequireEqual(t, testsupport.QueryValue[[]float64](server, `SELECT array_agg(lat) FROM location_pings`), []float64{6})
	testsupport.RequireEqual(t, testsupport.QueryValue[bool](server, `SELECT bool_or(sharing_location) FROM workers`), false)
}
