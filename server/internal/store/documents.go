package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const selectDocumentRecords = `SELECT ` + documentColumns + `, documents.is_deleted, documents.email_id
	FROM documents WHERE documents.org_id = $1`

func getDocumentRecordTargets(record *domain.DocumentRecord) []any {
	return append(getDocumentTargets(&record.Document), &record.IsDeleted, &record.EmailID)
}

func getDocumentRecord(ctx context.Context, db querier, orgID, documentID uuid.UUID) (domain.DocumentRecord, error) {
	record, err := queryOne(ctx, db, getDocumentRecordTargets,
		selectDocumentRecords+` AND documents.id = $2 AND NOT is_deleted`, orgID, documentID)
	return record, mapNoRows(err, "document")
}

// GetDocument returns a draft or an issued document.
func (s *Store) GetDocument(ctx context.Context, orgID, documentID uuid.UUID) (api.Document, error) {
	record, err := getDocumentRecord(ctx, s.pool, orgID, documentID)
	return record.Document, err
}

// SetPaymentState records an issued invoice as paid, void or unpaid.
func (s *Store) SetPaymentState(ctx context.Context, actor domain.Actor, documentID uuid.UUID, state api.PaymentState) (api.Document, error) {
	return s.updateDocumentStates(ctx, actor, documentID, func(_ *writeTx, _ *domain.JobState, record *domain.DocumentRecord) error {
		return record.SetPaymentState(state)
	})
}

// updateDocumentStates lets change set the payment and email properties of a document, and never its content.
func (s *Store) updateDocumentStates(
	ctx context.Context, actor domain.Actor, documentID uuid.UUID,
	change func(tx *writeTx, job *domain.JobState, record *domain.DocumentRecord) error,
) (api.Document, error) {
	var record domain.DocumentRecord
	err := s.write(ctx, actor, func(tx *writeTx) error {
		job, err := tx.lockDocumentJob(ctx, documentID)
		if err != nil {
			return err
		}
		if record, err = getDocumentRecord(ctx, tx, actor.OrgID, documentID); err != nil {
			return err
		}
		if err := change(tx, job, &record); err != nil {
			return err
		}
		tx.queue(`
			UPDATE documents SET payment_state = $3, recipient_email = $4, email_state = $5, email_id = $6
			WHERE org_id = $1 AND id = $2`,
			actor.OrgID, documentID, record.PaymentState, record.RecipientEmail, record.EmailState, record.EmailID)
		job.MarkChanged()
		return nil
	})
	return record.Document, err
}

// lockDocumentJob locks the job of a document. That lock guards the job's documents too.
func (tx *writeTx) lockDocumentJob(ctx context.Context, documentID uuid.UUID) (*domain.JobState, error) {
	jobID, err := queryOne(ctx, tx, getValueTarget[uuid.UUID],
		`SELECT job_id FROM documents WHERE org_id = $1 AND id = $2`, tx.actor.OrgID, documentID)
	if err != nil {
		return nil, mapNoRows(err, "document")
	}
	return tx.lockJob(ctx, jobID)
}
