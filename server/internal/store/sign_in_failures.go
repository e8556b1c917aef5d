package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/domain"
)

// CheckSignInLimit returns CodeRateLimited if keyHash has reached the limit of failed sign-ins.
func (s *Store) CheckSignInLimit(ctx context.Context, keyHash []byte) error {
	now := s.now()
	expiresAt, err := queryOne(ctx, s.pool, getValueTarget[time.Time],
		`SELECT expires_at FROM sign_in_failures WHERE key_hash = $1 AND failure_count >= $2 AND expires_at > $3`,
		keyHash, domain.MaxSignInFailures, now)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	return newSignInLimitError(expiresAt.Sub(now))
}

// RecordSignInFailure counts a failure. It returns CodeRateLimited if concurrent failures reached the limit first.
func (s *Store) RecordSignInFailure(ctx context.Context, keyHash []byte) error {
	now := s.now()
	_, err := s.pool.Exec(ctx, `
		DELETE FROM sign_in_failures WHERE key_hash IN (
			SELECT key_hash FROM sign_in_failures WHERE expires_at <= $1 ORDER BY key_hash FOR UPDATE)`, now)
	if err != nil {
		return err
	}
	var failureCount int
	var expiresAt time.Time
	err = s.pool.QueryRow(ctx, `
		INSERT INTO sign_in_failures AS stored (key_hash, failure_count, expires_at) VALUES ($1, 1, $2)
		ON CONFLICT (key_hash) DO UPDATE SET failure_count = stored.failure_count + 1
		RETURNING failure_count, expires_at`, keyHash, now.Add(domain.SignInFailureWindow)).Scan(&failureCount, &expiresAt)
	if err == nil && failureCount > domain.MaxSignInFailures {
		return newSignInLimitError(expiresAt.Sub(now))
	}
	return err
}

// RecordSignInSuccess clears the failures. It returns CodeRateLimited if concurrent failures reached the limit first,
// so parallel guesses learn no more than sequential ones.
func (s *Store) RecordSignInSuccess(ctx context.Context, keyHash []byte) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM sign_in_failures WHERE key_hash = $1 AND failure_count < $2`,
		keyHash, domain.MaxSignInFailures)
	if err != nil {
		return err
	}
	return s.CheckSignInLimit(ctx, keyHash)
}

func newSignInLimitError(retryAfter time.Duration) error {
	message := fmt.Sprintf("the limit of %d failed sign-ins in %.0f minutes is reached",
		domain.MaxSignInFailures, domain.SignInFailureWindow.Minutes())
	return &domain.Error{Code: domain.CodeRateLimited, Message: message, RetryAfter: retryAfter}
}
