package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

// writeTx is a write transaction on behalf of one actor. It is the only way to change a job:
// lock it, change its JobState or queue writes of child records, and call MarkChanged.
type writeTx struct {
	pgx.Tx
	actor domain.Actor
	now   time.Time
	// pending holds statements that are sent together just before the commit.
	pending  pgx.Batch
	jobs     map[uuid.UUID]*trackedJob
	messages []events.Message
}

// write runs change in a transaction, saves the jobs that it changed, commits, and then publishes the events.
func (s *Store) write(ctx context.Context, actor domain.Actor, change func(tx *writeTx) error) error {
	transaction, err := s.pool.Begin(ctx)
	if err != nil {
		return err
	}
	// After a commit, the rollback does nothing; after a failed rollback, the pool discards the connection.
	defer func() { _ = transaction.Rollback(ctx) }()

	tx := &writeTx{Tx: transaction, actor: actor, now: s.now(), jobs: map[uuid.UUID]*trackedJob{}}
	if err := change(tx); err != nil {
		return err
	}
	tx.queueJobChanges()
	if err := tx.flush(ctx); err != nil {
		return err
	}
	// A client that disconnects now must not leave a committed change without its events.
	if err := tx.Commit(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	s.publisher.Publish(tx.messages...)
	return nil
}

// queue adds a statement to those that are sent in one round trip by flush or by the commit.
func (tx *writeTx) queue(sql string, args ...any) {
	tx.pending.Queue(sql, args...)
}

// flush sends the pending statements.
func (tx *writeTx) flush(ctx context.Context) error {
	batch := tx.pending
	tx.pending = pgx.Batch{}
	if batch.Len() == 0 {
		return nil
	}
	return tx.SendBatch(ctx, &batch).Close()
}

// publish sends messages after the commit.
func (tx *writeTx) publish(messages ...events.Message) {
	tx.messages = append(tx.messages, messages...)
}

// markOrganizationChanged makes every phone pull the settings, the field definitions and the price list again.
func (tx *writeTx) markOrganizationChanged() {
	tx.queue(`UPDATE organizations SET data_version = data_version + 1 WHERE id = $1`, tx.actor.OrgID)
	tx.publish(events.NewOrganizationMessage(tx.actor.OrgID))
}
