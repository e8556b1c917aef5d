package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

const selectRejectedChanges = `
	SELECT rejected.id, job_id, worker_id, display_name, entity, op, payload, reason,
		CASE WHEN file_key IS NOT NULL THEN '/dispatch/rejected-changes/' || rejected.id || '/file' END,
		rejected.created_at, received_at
	FROM rejected_changes AS rejected JOIN workers ON workers.id = worker_id
	WHERE rejected.org_id = $1`

func getRejectedChangeTargets(change *api.RejectedChange) []any {
	return []any{
		&change.ID, &change.JobID, &change.WorkerID, &change.WorkerName, &change.Entity, &change.Op,
		(*[]byte)(&change.Payload), &change.Reason, &change.RemotePath, &change.CreatedAt, &change.ReceivedAt,
	}
}

// ListRejectedChanges returns a worker's latest 200 rejected changes, newest first.
func (s *Store) ListRejectedChanges(ctx context.Context, orgID, workerID uuid.UUID) ([]api.RejectedChange, error) {
	if _, err := s.GetTeamMember(ctx, orgID, workerID); err != nil {
		return nil, err
	}
	return queryAll(ctx, s.pool, getRejectedChangeTargets,
		selectRejectedChanges+` AND worker_id = $2 ORDER BY received_at DESC, rejected.created_at DESC LIMIT 200`,
		orgID, workerID)
}

// recordRejectedChanges keeps changes of the actor for the dispatchers to read. A repeated id is ignored.
func (tx *writeTx) recordRejectedChanges(changes ...domain.RejectedChange) {
	if len(changes) == 0 {
		return
	}
	tx.publish(events.NewWorkerMessage(tx.actor.OrgID, tx.actor.WorkerID))
	for _, change := range changes {
		tx.queue(`
			INSERT INTO rejected_changes (
				org_id, id, job_id, worker_id, entity, op, payload, reason, file_key, content_type, created_at, received_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
			ON CONFLICT DO NOTHING`,
			tx.actor.OrgID, change.ID, change.JobID, tx.actor.WorkerID, change.Entity, change.Op, string(change.Payload),
			change.Reason, change.FileKey, change.ContentType, change.CreatedAt, tx.now)
		if change.JobID != nil {
			tx.publish(events.NewJobMessage(tx.actor.OrgID, *change.JobID))
		}
	}
}
