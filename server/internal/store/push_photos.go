package store

import "fielddispatch/internal/domain"

// queuePhotoChanges creates the row of a photo whose upload has not arrived, and never restores a deleted one.
// A rejected upload gets no row for its caption, because no file would ever fill it.
func (tx *writeTx) queuePhotoChanges(changes []domain.PhotoChange) {
	for _, change := range changes {
		tx.queue(`
			INSERT INTO photos (job_id, id, org_id, author_id, caption, is_deleted, taken_at, received_at)
			SELECT $1, $2, $3, $4, $5, $6, $7, $8
			WHERE $6
				OR EXISTS (SELECT FROM photos WHERE job_id = $1 AND id = $2)
				OR NOT EXISTS (SELECT FROM rejected_changes WHERE org_id = $3 AND id = $2)
			ON CONFLICT (job_id, id) DO UPDATE SET caption = $5, is_deleted = photos.is_deleted OR $6`,
			change.JobID, change.ID, tx.actor.OrgID, tx.actor.WorkerID, change.Caption, change.IsDeletion,
			change.CreatedAt, tx.now)
	}
}
