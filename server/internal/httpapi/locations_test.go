package httpapi_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/testsupport"
)

func buildPing(lat float64, recordedAt time.Time, overrides ...testsupport.Object) testsupport.Object {
	ping := testsupport.Object{"id": uuid.New(), "lat": lat, "lng": -118.4065123, "accuracyM": 8, "recordedAt": recordedAt}
	for _, override := range overrides {
		maps.Copy(ping, override)
	}
	return ping
}

func sendPings(worker *testsupport.Client, pings ...any) (skippedCount int) {
	return testsupport.Decode[api.PingBatchResult](worker.Post("/location/pings", pings), http.StatusOK).SkippedCount
}

func setSharing(worker *testsupport.Client, isSharing bool) {
	worker.Put("/location/sharing", api.LocationSharing{SharingLocation: isSharing}).RequireStatus(http.StatusOK)
}

func getLocations(dispatcher *testsupport.Client, path string) []api.WorkerLocation {
	return testsupport.Decode[api.WorkerLocationList](dispatcher.Get(path), http.StatusOK).Locations
}

func getLatitudes(dispatcher *testsupport.Client, path string) []float64 {
	latitudes := []float64{}
	for _, location := range getLocations(dispatcher, path) {
		latitudes = append(latitudes, location.Lat)
	}
	return latitudes
}

func countPings(server *testsupport.Server) int {
	return testsupport.QueryValue[int](server, `SELECT count(*) FROM location_pings`)
}

func startShiftFixture(t *testing.T) (fixture, time.Time) {
	t.Helper()
	f := startFixture(t)
	setSharing(f.worker, true)
	return f, f.server.Now().Add(-time.Minute).Truncate(time.Second)
}

func TestNewestPingOfABatchIsListedAndSentLive(t *testing.T) {
	f, recent := startShiftFixture(t)
	socket := f.dispatcher.OpenEvents()

	sendPings(f.worker, buildPing(1, recent.Add(-time.Minute)), buildPing(2, recent, testsupport.Object{"batteryPct": 0}),
		buildPing(3, recent.Add(-time.Hour)))

	expected := api.WorkerLocation{WorkerID: f.worker.ID, Lat: 2, Lng: -118.4065123, AccuracyM: 8, RecordedAt: recent, BatteryPct: new(0)}
	testsupport.RequireEqual(t, getLocations(f.dispatcher, "/dispatch/locations"), []api.WorkerLocation{expected})
	testsupport.RequireEqual(t, *socket.WaitForEvent(api.EventTypeLocation).Location, expected)
}

func TestLatePingIsStoredWithoutMovingThePosition(t *testing.T) {
	f, recent := startShiftFixture(t)
	sendPings(f.worker, buildPing(1, recent))

	sendPings(f.worker, buildPing(2, recent.Add(-time.Second)))

	testsupport.RequireEqual(t, getLatitudes(f.dispatcher, "/dispatch/locations"), []float64{1})
	testsupport.RequireEqual(t, countPings(f.server), 2)
}

func TestFuturePingsAreClampedInOrder(t *testing.T) {
	f, recent := startShiftFixture(t)

	sendPings(f.worker, buildPing(1, recent.Add(time.Hour)), buildPing(2, recent.Add(3*time.Hour)), buildPing(3, recent.Add(2*time.Hour)))

	location := getLocations(f.dispatcher, "/dispatch/locations")[0]
	testsupport.RequireEqual(t, location.Lat, 2)
	testsupport.RequireEqual(t, location.RecordedAt.After(f.server.Now()), false)
}

func TestReplayOfAClampedPingChangesNothing(t *testing.T) {
	f, recent := startShiftFixture(t)
	futurePing := buildPing(1, recent.Add(2*time.Hour))
	sendPings(f.worker, futurePing, futurePing)
	f.server.AdvanceClock(time.Minute)
	sendPings(f.worker, buildPing(2, f.server.Now()))

	sendPings(f.worker, futurePing)

	testsupport.RequireEqual(t, getLatitudes(f.dispatcher, "/dispatch/locations"), []float64{2})
	testsupport.RequireEqual(t, countPings(f.server), 2)
}

func TestInvalidPingsAreSkipped(t *testing.T) {
	f, recent := startShiftFixture(t)
	batch := []any{buildPing(0, recent), "text", nil, testsupport.Object{}}
	for _, override := range []testsupport.Object{
		{"id": "not a UUID"}, {"id": nil}, {"lat": 90.1}, {"lat": nil}, {"lng": -181}, {"lng": "1"}, {"accuracyM": -1},
		{"recordedAt": "yesterday"}, {"recordedAt": "0000-01-01T00:00:00Z"}, {"batteryPct": 101}, {"batteryPct": -1},
	} {
		batch = append(batch, buildPing(1, recent, override))
	}

	testsupport.RequireEqual(t, sendPings(f.worker, batch...), len(batch)-1)
	testsupport.RequireEqual(t, countPings(f.server), 1)
}

func TestPingBatchLimit(t *testing.T) {
	f, recent := startShiftFixture(t)
	batch := make([]any, domain.MaxPingBatchSize+1)
	for index := range batch {
		batch[index] = buildPing(1, recent)
	}

	problem := f.worker.Post("/location/pings", batch).RequireStatus(http.StatusUnprocessableEntity)
	testsupport.RequireEqual(t, strings.Contains(string(problem.Body), "at most 1000 pings"), true)
	sendPings(f.worker, batch[1:]...)
	testsupport.RequireEqual(t, countPings(f.server), domain.MaxPingBatchSize)
}

func TestPingBelongsToTheSenderWhateverItsWorkerID(t *testing.T) {
	f, recent := startShiftFixture(t)

	sendPings(f.worker, buildPing(1, recent, testsupport.Object{"workerId": f.company.CreateWorker().ID}))

	testsupport.RequireEqual(t, getLocations(f.dispatcher, "/dispatch/locations")[0].WorkerID, f.worker.ID)
}

func TestPingsOfARevokedSessionAreNotStored(t *testing.T) {
	f, recent := startShiftFixture(t)
	f.deactivate(f.worker).RequireStatus(http.StatusOK)

	f.worker.Post("/location/pings", []any{buildPing(1, recent)}).RequireProblem(domain.CodeUnauthenticated)

	testsupport.RequireEqual(t, countPings(f.server), 0)
}

func TestPingsOfADispatcherAreNotStored(t *testing.T) {
	f, recent := startShiftFixture(t)

	f.dispatcher.Post("/location/pings", []any{buildPing(1, recent)}).RequireProblem(domain.CodeForbidden)

	testsupport.RequireEqual(t, countPings(f.server), 0)
}

func TestWorkerOffShiftHasNoPositionAndNoLiveEvent(t *testing.T) {
	f, recent := startShiftFixture(t)
	setSharing(f.worker, false)
	socket := f.dispatcher.OpenEvents()

	sendPings(f.worker, buildPing(1, recent))

	testsupport.RequireEqual(t, getLatitudes(f.dispatcher, "/dispatch/locations"), []float64{})
	setSharing(f.worker, true)
	sendPings(f.worker, buildPing(2, recent.Add(time.Second)))
	testsupport.RequireEqual(t, socket.WaitForEvent(api.EventTypeLocation).Location.Lat, 2)
}

func TestAnotherOrganizationSeesNoPositions(t *testing.T) {
	f, recent := startShiftFixture(t)
	sendPings(f.worker, buildPing(1, recent))
	otherDispatcher := f.server.CreateCompany().Dispatcher

	testsupport.RequireEqual(t, getLatitudes(otherDispatcher, "/dispatch/locations"), []float64{})
	otherDispatcher.Get("/dispatch/workers/" + f.worker.ID.String() + "/pings?date=2025-03-09").RequireProblem(domain.CodeNotFound)
}

func TestPingHistoryCoversTheOrganizationsDay(t *testing.T) {
	f := startFixture(t)
	// In New York this day has 23 hours.
	start := time.Date(2025, time.March, 9, 5, 0, 0, 0, time.UTC)
	end := start.Add(23 * time.Hour)
	sendPings(f.worker, buildPing(1, start.Add(-time.Second)), buildPing(3, end.Add(-time.Second)), buildPing(2, start), buildPing(4, end))

	latitudes := getLatitudes(f.dispatcher, "/dispatch/workers/"+f.worker.ID.String()+"/pings?date=2025-03-09")

	testsupport.RequireEqual(t, latitudes, []float64{2, 3})
}

func TestOldPingsAreDeletedInSeveralBatches(t *testing.T) {
	f, recent := startShiftFixture(t)
	sendPings(f.worker, buildPing(1, recent.Add(-89*24*time.Hour)))
	f.server.Exec(`
		INSERT INTO location_pings (worker_id, id, recorded_at, lat, lng, accuracy_m)
		SELECT $1, gen_random_uuid(), now() - interval '91 days', 0, 0, 0 FROM generate_series(1, 10001)`, f.worker.ID)

	testsupport.RequireNoError(t, f.server.Store.DeleteOldPings(t.Context(), 90*24*time.Hour))

	testsupport.RequireEqual(t, countPings(f.server), 1)
}

func TestLatestPositionIsDeletedWithItsPing(t *testing.T) {
	f, recent := startShiftFixture(t)
	sendPings(f.worker, buildPing(1, recent))

	testsupport.RequireNoError(t, f.server.Store.DeleteOldPings(t.Context(), time.Second))

	testsupport.RequireEqual(t, getLatitudes(f.dispatcher, "/dispatch/locations"), []float64{})
}

func TestServerEndsOnlyShiftsOlderThan16Hours(t *testing.T) {
	f, recent := startShiftFixture(t)
	sendPings(f.worker, buildPing(1, recent))
	f.server.AdvanceClock(time.Hour)
	laterWorker := f.company.CreateWorker()
	setSharing(laterWorker, true)
	sendPings(laterWorker, buildPing(2, recent))
	f.server.AdvanceClock(15*time.Hour + time.Minute)

	testsupport.RequireNoError(t, f.server.Store.EndExpiredShifts(t.Context()))

	testsupport.RequireEqual(t, getLatitudes(f.dispatcher, "/dispatch/locations"), []float64{2})
}
