package store

import (
	"context"
	"time"

	"github.com/google/uuid"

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
		SELECT latest.* FROM workers, LATERAL (
			SELECT `+locationColumns+` FROM location_pings WHERE worker_id = workers.id ORDER BY recorded_at DESC LIMIT 1
		) AS latest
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
