package store

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// GetTimeZone returns the time zone in which an organization's days are counted.
func (s *Store) GetTimeZone(ctx context.Context, orgID uuid.UUID) (*time.Location, error) {
	name, err := queryOne(ctx, s.pool, getValueTarget[string], `SELECT time_zone FROM organizations WHERE id = $1`, orgID)
	if err != nil {
		return nil, err
	}
	return time.LoadLocation(name)
}
