package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/domain"
)

// readableFileCondition admits the organization's dispatchers, the job's assignee, and the file's author.
const readableFileCondition = `job_id = $1 AND record.id = $2 AND jobs.org_id = $3 AND ($4 OR $5 IN (assignee_id, author_id))`

func getStoredFileTargets(file *domain.StoredFile) []any {
	return []any{&file.Key, &file.ContentType}
}

// GetPhotoFile returns CodeNotFound unless the photo is uploaded, not deleted, and readable by actor.
func (s *Store) GetPhotoFile(ctx context.Context, actor domain.Actor, jobID, photoID uuid.UUID) (domain.StoredFile, error) {
	file, err := queryOne(ctx, s.pool, getStoredFileTargets, `
		SELECT file_key, content_type FROM photos AS record JOIN jobs ON jobs.id = job_id
		WHERE file_key IS NOT NULL AND NOT is_deleted AND `+readableFileCondition,
		jobID, photoID, actor.OrgID, actor.IsDispatcher(), actor.WorkerID)
	return file, mapNoRows(err, "photo")
}

// GetSignatureFile returns CodeNotFound unless the signature is readable by actor.
func (s *Store) GetSignatureFile(ctx context.Context, actor domain.Actor, jobID, signatureID uuid.UUID) (domain.StoredFile, error) {
	file, err := queryOne(ctx, s.pool, getStoredFileTargets, `
		SELECT file_key, 'image/png' FROM signatures AS record JOIN jobs ON jobs.id = job_id WHERE `+readableFileCondition,
		jobID, signatureID, actor.OrgID, actor.IsDispatcher(), actor.WorkerID)
	return file, mapNoRows(err, "signature")
}

// GetRejectedFile returns the image of a rejected upload.
func (s *Store) GetRejectedFile(ctx context.Context, orgID, changeID uuid.UUID) (domain.StoredFile, error) {
	file, err := queryOne(ctx, s.pool, getStoredFileTargets, `
		SELECT file_key, content_type FROM rejected_changes WHERE org_id = $1 AND id = $2 AND file_key IS NOT NULL`,
		orgID, changeID)
	return file, mapNoRows(err, "rejected upload")
}
