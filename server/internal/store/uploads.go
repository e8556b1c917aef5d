package store

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// SavePhoto records an upload whose file is stored. A replay, or the upload of a deleted photo, changes nothing.
func (s *Store) SavePhoto(ctx context.Context, actor domain.Actor, upload domain.Upload) (api.Photo, error) {
	var photo api.Photo
	err := s.writeUpload(ctx, actor, upload, func(tx *writeTx, job *domain.JobState) (err error) {
		photo, err = queryOne(ctx, tx, getPhotoTargets, `
			SELECT `+photoColumns+` FROM photos WHERE job_id = $1 AND id = $2 AND (file_key IS NOT NULL OR is_deleted)`,
			job.ID, upload.ID)
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if err := tx.checkPhotoLimit(ctx, job); err != nil {
			return err
		}
		job.MarkChanged()
		// A row without a file comes from a caption entry, which is newer than the upload's caption.
		photo, err = queryOne(ctx, tx, getPhotoTargets, `
			INSERT INTO photos (job_id, id, org_id, author_id, caption, taken_at, file_key, content_type, received_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
			ON CONFLICT (job_id, id) DO UPDATE
				SET author_id = $4, taken_at = $6, file_key = $7, content_type = $8, received_at = $9
			RETURNING `+photoColumns,
			job.ID, upload.ID, actor.OrgID, actor.WorkerID, upload.GetCaption(), upload.GetRecordedAt(tx.now),
			upload.File.Key, upload.File.ContentType, tx.now)
		return err
	})
	return photo, err
}

func (tx *writeTx) checkPhotoLimit(ctx context.Context, job *domain.JobState) error {
	photoCount, err := queryOne(ctx, tx, getValueTarget[int], `
		SELECT count(*) FROM photos WHERE job_id = $1 AND author_id = $2 AND file_key IS NOT NULL AND NOT is_deleted`,
		job.ID, tx.actor.WorkerID)
	if err == nil && photoCount >= domain.MaxPhotosPerWorker {
		return domain.Errorf(domain.CodePhotoLimit, "a job takes at most %d photos", domain.MaxPhotosPerWorker)
	}
	return err
}

// SaveSignature records an upload whose file is stored. A replay changes nothing.
func (s *Store) SaveSignature(ctx context.Context, actor domain.Actor, upload domain.Upload) (api.Signature, error) {
	var signature api.Signature
	err := s.writeUpload(ctx, actor, upload, func(tx *writeTx, job *domain.JobState) (err error) {
		signature, err = queryOne(ctx, tx, getSignatureTargets,
			`SELECT `+signatureColumns+` FROM signatures WHERE job_id = $1 AND id = $2`, job.ID, upload.ID)
		if !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		job.MarkChanged()
		signature, err = queryOne(ctx, tx, getSignatureTargets, `
			INSERT INTO signatures (job_id, id, org_id, author_id, signer_name, signed_at, file_key, received_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
			RETURNING `+signatureColumns,
			job.ID, upload.ID, actor.OrgID, actor.WorkerID, upload.GetSignerName(), upload.GetRecordedAt(tx.now),
			upload.File.Key, tx.now)
		return err
	})
	return signature, err
}

// writeUpload runs save with the upload's job locked, if actor is or was its assignee. The job's status is irrelevant.
func (s *Store) writeUpload(ctx context.Context, actor domain.Actor, upload domain.Upload, save func(*writeTx, *domain.JobState) error) error {
	return s.write(ctx, actor, func(tx *writeTx) error {
		job, err := tx.lockJob(ctx, upload.JobID)
		if err != nil {
			return err
		}
		if !job.WasEverAssignedTo(actor.WorkerID) {
			return domain.NewNotFoundError("job")
		}
		// A phone that missed a rejection sends the upload again, and it may be accepted this time.
		tx.queue(`DELETE FROM rejected_changes WHERE org_id = $1 AND id = $2 AND worker_id = $3 AND entity = $4 AND op = 'create'`,
			actor.OrgID, upload.ID, actor.WorkerID, upload.Kind)
		return save(tx, job)
	})
}

// RejectUpload keeps a refused upload for the dispatchers, and removes the photo row that its caption may have created.
func (s *Store) RejectUpload(ctx context.Context, actor domain.Actor, upload domain.Upload, reason api.RejectionReason) error {
	return s.write(ctx, actor, func(tx *writeTx) error {
		job, err := tx.lockJob(ctx, upload.JobID)
		if err != nil && !domain.HasCode(err, domain.CodeNotFound) {
			return err
		}
		change, err := upload.ToRejectedChange(job, reason, tx.now)
		if err != nil {
			return err
		}
		tx.recordRejectedChanges(change)
		if job == nil {
			return nil
		}
		deleted, err := tx.Exec(ctx, `
			DELETE FROM photos WHERE job_id = $1 AND id = $2 AND author_id = $3 AND file_key IS NULL AND NOT is_deleted`,
			job.ID, upload.ID, actor.WorkerID)
		if deleted.RowsAffected() > 0 {
			job.MarkChanged()
		}
		return err
	})
}
