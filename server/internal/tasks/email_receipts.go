package tasks

import (
	"context"
	"errors"
	"log/slog"
	"path"
	"strings"
	"time"

	"fielddispatch/internal/domain"
	"fielddispatch/internal/filestore"
)

const receiptTimeout = 10 * time.Second

// emailReceipts records sent emails in the file store, which a restore of the database does not roll back.
// Its failures are only logged, because a second copy is better than an email that waits for file storage.
type emailReceipts struct {
	files  filestore.Store
	logger *slog.Logger
}

func (r emailReceipts) hasReceipt(ctx context.Context, email domain.DocumentEmail) bool {
	ctx, cancel := context.WithTimeout(ctx, receiptTimeout)
	defer cancel()
	receipt, err := r.files.Get(ctx, getReceiptKey(email))
	if err == nil {
		_ = receipt.Close()
	} else if !errors.Is(err, filestore.ErrNotFound) {
		r.logger.Warn("reading an email receipt failed", "document_id", email.DocumentID, "error", err)
	}
	return err == nil
}

func (r emailReceipts) saveReceipt(ctx context.Context, email domain.DocumentEmail) {
	ctx, cancel := context.WithTimeout(ctx, receiptTimeout)
	defer cancel()
	sentAt := strings.NewReader(time.Now().UTC().Format(time.RFC3339))
	if err := r.files.Put(ctx, getReceiptKey(email), "text/plain", sentAt); err != nil {
		r.logger.Warn("saving an email receipt failed", "document_id", email.DocumentID, "error", err)
	}
}

// getReceiptKey is the same for a resent outbox entry, because the email takes the entry's id.
func getReceiptKey(email domain.DocumentEmail) string {
	return path.Join("emails", email.OrgID.String(), email.DocumentID.String(), email.ID.String())
}
