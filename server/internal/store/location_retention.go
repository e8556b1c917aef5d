package store

import (
	"context"
	"time"

	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

// pingDeletionBatchSize bounds the size of one deleting transaction.
const pingDeletionBatchSize = 10_000

// DeleteOldPings deletes the pings of every organization that are older than retention.
func (s *Store) DeleteOldPings(ctx context.Context, retention time.Duration) error {
	cutoff := s.now().Add(-retention)
	for {
		// The lateral join reads one index range per worker, so the table needs no index on the time alone.
		tag, err := s.pool.Exec(ctx, `
			DELETE FROM location_pings WHERE ctid = ANY (ARRAY(
				SELECT expired.ctid FROM workers, LATERAL (
					SELECT ctid FROM location_pings WHERE worker_id = workers.id AND recorded_at < $1 LIMIT $2
				) AS expired LIMIT $2
			))`, cutoff, pingDeletionBatchSize)
		if err != nil {
			return err
		}
		if tag.RowsAffected() < pingDeletionBatchSize {
			return nil
		}
	}
}

// EndExpiredShifts ends the shifts whose end no phone reported, as after a sign-out with no connection.
func (s *Store) EndExpiredShifts(ctx context.Context) error {
	now := s.now()
	workers, err := queryAll(ctx, s.pool, getWorkerTargets, `
		UPDATE workers SET sharing_location = false, sharing_changed_at = $1
		WHERE sharing_location AND sharing_changed_at < $2 RETURNING `+workerColumns, now, now.Add(-domain.MaxShiftDuration))
	for _, worker := range workers {
		s.publisher.Publish(events.NewWorkerMessage(worker.OrgID, worker.ID))
	}
	return err
}
