package store

import (
	"context"

	"fielddispatch/internal/domain"
)

// queuePhotoLoads reads the photos that entries name into push.
func (tx *writeTx) queuePhotoLoads(_ *domain.Push, _ []domain.Entry) {}

// writePhotos writes the photos that push changed.
func (s *Store) writePhotos(_ context.Context, _ *writeTx, _ *domain.Push) error { return nil }
