package store

import (
	"context"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

const locationColumns = `worker_id, recorded_at, lat, lng, accuracy_m, battery_pct`

func getLocationTargets(location *api.WorkerLocation) []any {
	return []any{
		&location.WorkerID, &location.RecordedAt, &location.Lat, &location.Lng, &location.AccuracyM, &location.BatteryPct,
	}
}

// insertPings returns the worker's position if the batch moved it and the worker is on shift.
// Only new rows can move it, so a replay changes nothing even if its time was clamped.
const insertPings = `
	WITH inserted AS (
		INSERT INTO location_pings (worker_id, id, recorded_at, lat, lng, accuracy_m, battery_pct)
		SELECT $1, * FROM unnest($2::uuid[], $3::timestamptz[], $4::float8[], $5::float8[], $6::float8[], $7::smallint[])
		ON CONFLICT DO NOTHING
		RETURNING ` + locationColumns + `
	), moved AS (
		INSERT INTO worker_locations (` + locationColumns + `)
		SELECT * FROM inserted ORDER BY recorded_at DESC LIMIT 1
		ON CONFLICT (worker_id) DO UPDATE SET recorded_at = excluded.recorded_at, lat = excluded.lat, lng = excluded.lng,
			accuracy_m = excluded.accuracy_m, battery_pct = excluded.battery_pct
		WHERE excluded.recorded_at > worker_locations.recorded_at
		RETURNING ` + locationColumns + `
	)
	SELECT * FROM moved WHERE (SELECT sharing_location FROM workers WHERE id = $1)`

// CreatePings stores the valid items of a batch in one statement, and returns the number of invalid ones.
func (s *Store) CreatePings(ctx context.Context, actor domain.Actor, items []json.RawMessage) (skippedCount int, err error) {
	pings, err := domain.ParsePings(items, s.now())
	if err != nil {
		return 0, err
	}
	location, err := queryOne(ctx, s.pool, getLocationTargets, insertPings, buildPingArguments(actor.WorkerID, pings)...)
	if err == nil {
		s.publisher.Publish(events.NewLocationMessage(actor.OrgID, location))
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return 0, err
	}
	return len(items) - len(pings), nil
}

// buildPingArguments returns one array per column, in types that pgx encodes without a conversion through text.
func buildPingArguments(workerID uuid.UUID, pings []api.LocationPing) []any {
	count := len(pings)
	ids, times, batteryLevels := make([]pgtype.UUID, count), make([]time.Time, count), make([]pgtype.Int2, count)
	latitudes, longitudes, accuracies := make([]float64, count), make([]float64, count), make([]float64, count)
	for index, ping := range pings {
		ids[index], times[index] = pgtype.UUID{Bytes: ping.ID, Valid: true}, ping.RecordedAt
		latitudes[index], longitudes[index], accuracies[index] = ping.Lat, ping.Lng, ping.AccuracyM
		batteryLevels[index] = pgtype.Int2{Int16: int16(domain.GetOrDefault(ping.BatteryPct, 0)), Valid: ping.BatteryPct != nil}
	}
	return []any{pgtype.UUID{Bytes: workerID, Valid: true}, ids, times, latitudes, longitudes, accuracies, batteryLevels}
}

// SetLocationSharing starts or ends the actor's shift.
func (s *Store) SetLocationSharing(ctx context.Context, actor domain.Actor, isSharing bool) error {
	_, err := s.pool.Exec(ctx, `UPDATE workers SET sharing_location = $2 AND is_active, sharing_changed_at = $3 WHERE id = $1`,
		actor.WorkerID, isSharing, s.now())
	if err == nil {
		s.publisher.Publish(events.NewWorkerMessage(actor.OrgID, actor.WorkerID))
	}
	return err
}

// ListLocations returns the latest position of each worker of an organization who is on shift.
func (s *Store) ListLocations(ctx context.Context, orgID uuid.UUID) ([]api.WorkerLocation, error) {
	return queryAll(ctx, s.pool, getLocationTargets, `
		SELECT `+locationColumns+` FROM worker_locations JOIN workers ON id = worker_id
		WHERE org_id = $1 AND sharing_location ORDER BY worker_id`, orgID)
}

// ListWorkerPings returns a worker's pings of one calendar day in the organization's time zone, oldest first.
func (s *Store) ListWorkerPings(ctx context.Context, orgID, workerID uuid.UUID, day time.Time) ([]api.WorkerLocation, error) {
	if _, err := s.GetTeamMember(ctx, orgID, workerID); err != nil {
		return nil, err
	}
	timeZone, err := s.GetTimeZone(ctx, orgID)
	if err != nil {
		return nil, err
	}
	start, end := domain.GetDayBounds(day, timeZone)
	return queryAll(ctx, s.pool, getLocationTargets, `
		SELECT `+locationColumns+` FROM location_pings
		WHERE worker_id = $1 AND recorded_at >= $2 AND recorded_at < $3 ORDER BY recorded_at`, workerID, start, end)
}
