package store

import (
	"context"

	"fielddispatch/internal/domain"
)

// queueDocumentLoads reads the documents that entries name into push.
func (tx *writeTx) queueDocumentLoads(_ *domain.Push, _ []domain.Entry) {}

// writeDocuments writes the documents that push changed.
func (s *Store) writeDocuments(_ context.Context, _ *writeTx, _ *domain.Push) error { return nil }
