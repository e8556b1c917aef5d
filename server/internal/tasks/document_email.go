package tasks

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/riverqueue/river"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/mail"
	"fielddispatch/internal/store"
)

const (
	firstRetryDelay = 2 * time.Second
	maxRetryDelay   = 10 * time.Minute
	// maxSendAttempts lasts a little over three days at maxRetryDelay, which covers an outage over a weekend.
	maxSendAttempts  = 450
	recordRetryDelay = time.Second
)

type documentEmailWorker struct {
	river.WorkerDefaults[store.DocumentEmailTask]
	store    *store.Store
	sender   mail.Sender
	receipts emailReceipts
	logger   *slog.Logger
}

// NextRetry doubles the delay up to maxRetryDelay, so an email leaves soon after even a long outage.
func (w *documentEmailWorker) NextRetry(task *river.Job[store.DocumentEmailTask]) time.Time {
	delay := firstRetryDelay
	for attempt := 1; attempt < task.Attempt && delay < maxRetryDelay; attempt++ {
		delay *= 2
	}
	return time.Now().Add(min(delay, maxRetryDelay))
}

// Work sends the email and records the outcome. Returning an error schedules a retry.
func (w *documentEmailWorker) Work(ctx context.Context, task *river.Job[store.DocumentEmailTask]) error {
	email := task.Args.DocumentEmail
	document, isFinished, err := w.store.GetEmailDocument(ctx, email)
	if err != nil || isFinished {
		return err
	}
	if w.receipts.hasReceipt(ctx, email) {
		return w.recordState(ctx, email, api.EmailStateSent)
	}
	err = w.sendDocument(ctx, document, email)
	if err == nil {
		w.receipts.saveReceipt(ctx, email)
		return w.recordState(ctx, email, api.EmailStateSent)
	}
	isFinal := errors.Is(err, mail.ErrUndeliverable) || task.Attempt >= maxSendAttempts
	w.logger.Warn("sending a document failed", "document_id", document.ID, "attempt", task.Attempt, "is_final", isFinal, "error", err)
	if isFinal {
		return w.recordState(ctx, email, api.EmailStateFailed)
	}
	return err
}

func (w *documentEmailWorker) sendDocument(ctx context.Context, document api.Document, email domain.DocumentEmail) error {
	timeZone, err := w.store.GetTimeZone(ctx, email.OrgID)
	if err != nil {
		return err
	}
	message, err := mail.ComposeDocument(document, timeZone)
	if err != nil {
		return err
	}
	message.ID, message.Recipient = email.ID.String(), email.Recipient
	return w.sender.Send(ctx, message)
}

// recordState waits for the database until the task times out, because retrying the task could send a second copy.
func (w *documentEmailWorker) recordState(ctx context.Context, email domain.DocumentEmail, state api.EmailState) error {
	for {
		err := w.store.RecordEmailState(ctx, email, state)
		if err == nil || !sleep(ctx, recordRetryDelay) {
			return err
		}
	}
}
