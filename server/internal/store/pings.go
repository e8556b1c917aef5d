package store

import (
	"context"
	"encoding/json"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

// insertPings returns the session's account, and the id of the ping that moved its position, if it is on shift.
// Only a new row can move the position, so a replay changes nothing even if its time was clamped.
const insertPings = `
	WITH sender AS (
		SELECT workers.id, org_id, role, sharing_location FROM sessions JOIN workers ON workers.id = worker_id
		WHERE sessions.id = $1 AND expires_at > $2
	), inserted AS (
		INSERT INTO location_pings (worker_id, id, recorded_at, lat, lng, accuracy_m, battery_pct)
		SELECT id, unnest($3::uuid[]), unnest($4::timestamptz[]),
			unnest($5::float8[]), unnest($6::float8[]), unnest($7::float8[]), unnest($8::smallint[])
		FROM sender WHERE role = 'worker'
		ON CONFLICT DO NOTHING
		RETURNING id, recorded_at
	)
	SELECT id, org_id, role, (
		SELECT id FROM inserted WHERE sharing_location AND recorded_at >= coalesce((
			SELECT recorded_at FROM location_pings WHERE worker_id = sender.id ORDER BY recorded_at DESC LIMIT 1), '-infinity')
		ORDER BY recorded_at DESC LIMIT 1)
	FROM sender`

// CreatePings stores the valid items of a batch, and returns the number of invalid ones.
// It checks the session and its role in the same statement, because pings are the most frequent request.
func (s *Store) CreatePings(ctx context.Context, sessionID uuid.UUID, items []json.RawMessage) (skippedCount int, err error) {
	now := s.now()
	pings, err := domain.ParsePings(items, now)
	if err != nil {
		return 0, err
	}
	var actor domain.Actor
	var latestPingID uuid.UUID
	var batch pgx.Batch
	batch.Queue(useCachedPlans)
	batch.Queue(insertPings, append([]any{sessionID, now}, buildPingColumns(pings)...)...).QueryRow(func(row pgx.Row) error {
		return row.Scan(&actor.WorkerID, &actor.OrgID, &actor.Role, &latestPingID)
	})
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return 0, mapMissingSession(err)
	}
	if err := actor.CheckRole(api.RoleWorker); err != nil {
		return 0, err
	}
	if index := slices.IndexFunc(pings, func(ping api.LocationPing) bool { return ping.ID == latestPingID }); index >= 0 {
		s.publisher.Publish(events.NewLocationMessage(actor.OrgID, createLocation(actor.WorkerID, pings[index])))
	}
	return len(items) - len(pings), nil
}

// buildPingColumns returns one array per column, in types that pgx encodes without a conversion through text.
func buildPingColumns(pings []api.LocationPing) []any {
	count := len(pings)
	ids, times, batteryLevels := make([]pgtype.UUID, count), make([]time.Time, count), make([]pgtype.Int2, count)
	latitudes, longitudes, accuracies := make([]float64, count), make([]float64, count), make([]float64, count)
	for index, ping := range pings {
		ids[index], times[index] = pgtype.UUID{Bytes: ping.ID, Valid: true}, ping.RecordedAt
		latitudes[index], longitudes[index], accuracies[index] = ping.Lat, ping.Lng, ping.AccuracyM
		batteryLevels[index] = pgtype.Int2{Int16: int16(domain.GetOrDefault(ping.BatteryPct, 0)), Valid: ping.BatteryPct != nil}
	}
	return []any{ids, times, latitudes, longitudes, accuracies, batteryLevels}
}

func createLocation(workerID uuid.UUID, ping api.LocationPing) api.WorkerLocation {
	return api.WorkerLocation{
		WorkerID: workerID, RecordedAt: domain.NormalizeTime(ping.RecordedAt),
		Lat: ping.Lat, Lng: ping.Lng, AccuracyM: ping.AccuracyM, BatteryPct: ping.BatteryPct,
	}
}
