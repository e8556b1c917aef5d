package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// EmailQueue is the task queue that only a server with a mailer works.
const EmailQueue = "email"

// maxEmailTaskAttempts exceeds the attempts after which the worker itself records a failure,
// so the queue never discards a task whose document still says `queued`.
const maxEmailTaskAttempts = 1000

// DocumentEmailTask is the task that sends one email.
type DocumentEmailTask struct {
	domain.DocumentEmail
}

// Kind implements river.JobArgs.
func (DocumentEmailTask) Kind() string { return "document_email" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (DocumentEmailTask) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: EmailQueue, MaxAttempts: maxEmailTaskAttempts}
}

// ResendDocument queues another email of an issued document. A nil recipient means the default one.
func (s *Store) ResendDocument(ctx context.Context, actor domain.Actor, documentID uuid.UUID, recipient *string) (api.Document, error) {
	return s.updateDocumentStates(ctx, actor, documentID, func(tx *writeTx, job *domain.JobState, record *domain.DocumentRecord) error {
		if !s.canSendEmail {
			return domain.Errorf(domain.CodeConflict, "the server sends no email, because SMTP_URL is not set")
		}
		email, err := record.Resend(job, recipient)
		if err != nil {
			return err
		}
		return s.enqueueEmails(ctx, tx, email)
	})
}

// GetEmailDocument returns the document to send, and whether the outcome of email is already recorded.
func (s *Store) GetEmailDocument(ctx context.Context, email domain.DocumentEmail) (document api.Document, isFinished bool, err error) {
	record, err := getDocumentRecord(ctx, s.pool, email.OrgID, email.DocumentID)
	return record.Document, record.IsLatestEmail(email) && *record.EmailState != api.EmailStateQueued, err
}

// RecordEmailState shows the outcome of email on its document, unless a later email has replaced it.
func (s *Store) RecordEmailState(ctx context.Context, email domain.DocumentEmail, state api.EmailState) error {
	serverActor := domain.Actor{OrgID: email.OrgID}
	_, err := s.updateDocumentStates(ctx, serverActor, email.DocumentID, func(_ *writeTx, _ *domain.JobState, record *domain.DocumentRecord) error {
		if record.IsLatestEmail(email) {
			record.EmailState = &state
		}
		return nil
	})
	return err
}

// enqueueEmails inserts the tasks in tx, so they exist if and only if it commits.
func (s *Store) enqueueEmails(ctx context.Context, tx *writeTx, emails ...domain.DocumentEmail) error {
	if len(emails) == 0 {
		return nil
	}
	tasks := make([]river.InsertManyParams, len(emails))
	for index, email := range emails {
		tasks[index].Args = DocumentEmailTask{DocumentEmail: email}
	}
	_, err := s.taskQueue.InsertManyTx(ctx, tx.Tx, tasks)
	return err
}
