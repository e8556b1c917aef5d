package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

// Deactivation and a password reset delete an account's sessions, so a session's existence is the whole check.
const selectSession = `
	SELECT sessions.id, workers.id, workers.org_id, workers.role, ` + syncHeadColumns + `
	FROM sessions JOIN workers ON workers.id = sessions.worker_id ` + syncHeadJoins + `
	WHERE sessions.expires_at > $1`

func getSessionTargets(session *domain.Session) []any {
	actor := &session.Actor
	return append([]any{&session.ID, &actor.WorkerID, &actor.OrgID, &actor.Role}, getSyncHeadTargets(&session.SyncHead)...)
}

// Account is a worker with the hash against which a sign-in is verified.
type Account struct {
	api.Worker
	PasswordHash string
}

// GetAccount returns the account with username, in whichever organization, or CodeNotFound.
func (s *Store) GetAccount(ctx context.Context, username string) (Account, error) {
	if !domain.IsStorableText(username) {
		return Account{}, domain.NewNotFoundError("account")
	}
	getTargets := func(account *Account) []any { return append(getWorkerTargets(&account.Worker), &account.PasswordHash) }
	account, err := queryOne(ctx, s.pool, getTargets,
		`SELECT `+workerColumns+`, password_hash FROM workers WHERE username = $1`, domain.NormalizeUsername(username))
	return account, mapNoRows(err, "account")
}

// CreateSession starts a session, unless the account was deactivated or its password reset since GetAccount.
// It also deletes the account's expired sessions.
func (s *Store) CreateSession(ctx context.Context, account Account, kind domain.SessionKind, tokenHash []byte) (uuid.UUID, error) {
	now := s.now()
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE worker_id = $1 AND expires_at <= $2`, account.ID, now); err != nil {
		return uuid.Nil, err
	}
	sessionID, err := queryOne(ctx, s.pool, getValueTarget[uuid.UUID], `
		INSERT INTO sessions (worker_id, kind, token_hash, expires_at)
		SELECT id, $3, $4, $5 FROM workers WHERE id = $1 AND password_hash = $2 AND is_active FOR SHARE
		RETURNING id`, account.ID, account.PasswordHash, kind, tokenHash, now.Add(kind.Lifetime()))
	return sessionID, mapMissingSession(err)
}

// GetBearerSession returns the session that an access token names.
func (s *Store) GetBearerSession(ctx context.Context, sessionID uuid.UUID) (domain.Session, error) {
	session, err := queryOne(ctx, s.pool, getSessionTargets, selectSession+` AND sessions.id = $2`, s.now(), sessionID)
	return session, mapMissingSession(err)
}

// GetCookieSession returns the session of a console cookie.
func (s *Store) GetCookieSession(ctx context.Context, tokenHash []byte) (domain.Session, error) {
	session, err := queryOne(ctx, s.pool, getSessionTargets,
		selectSession+` AND token_hash = $2 AND kind = 'cookie'`, s.now(), tokenHash)
	return session, mapMissingSession(err)
}

// RefreshSession extends the session of a refresh token, and returns its id and its account.
func (s *Store) RefreshSession(ctx context.Context, tokenHash []byte) (sessionID uuid.UUID, worker api.Worker, err error) {
	now := s.now()
	err = s.pool.QueryRow(ctx, `
		UPDATE sessions SET expires_at = $3 FROM workers
		WHERE token_hash = $1 AND kind = 'bearer' AND expires_at > $2 AND workers.id = sessions.worker_id
		RETURNING `+workerColumns+`, sessions.id`, tokenHash, now, now.Add(domain.SessionKindBearer.Lifetime()),
	).Scan(append(getWorkerTargets(&worker), &sessionID)...)
	return sessionID, worker, mapMissingSession(err)
}

// DeleteSession ends the session of a refresh token or a cookie, if there is one.
func (s *Store) DeleteSession(ctx context.Context, tokenHash []byte) error {
	sessionIDs, err := queryAll(ctx, s.pool, getValueTarget[uuid.UUID],
		`DELETE FROM sessions WHERE token_hash = $1 RETURNING id`, tokenHash)
	for _, sessionID := range sessionIDs {
		s.publisher.Publish(events.NewRevocationMessage(sessionID))
	}
	return err
}

// ListEndedSessionIDs returns those of sessionIDs that are revoked or expired.
func (s *Store) ListEndedSessionIDs(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	return queryAll(ctx, s.pool, getValueTarget[uuid.UUID], `
		SELECT session_id FROM unnest($1::uuid[]) AS session_id
		WHERE NOT EXISTS (SELECT FROM sessions WHERE id = session_id AND expires_at > $2)`, sessionIDs, s.now())
}

func (tx *writeTx) queueSessionRevocation(workerID uuid.UUID) {
	disconnect := func(sessionID uuid.UUID) { tx.publish(events.NewRevocationMessage(sessionID)) }
	queueQuery(&tx.pending, getValueTarget[uuid.UUID], disconnect,
		`DELETE FROM sessions WHERE worker_id = $1 RETURNING id`, workerID)
}

// mapMissingSession leaves other errors unchanged, so that a database outage never signs anybody out.
func mapMissingSession(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.Errorf(domain.CodeUnauthenticated, "the session is expired or revoked")
	}
	return err
}
