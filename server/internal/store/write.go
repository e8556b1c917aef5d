package store

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

// writeTx is a write transaction on behalf of one actor. It is the only way to change a job:
// lock it, change its JobState or queue writes of child records, and call MarkChanged.
type writeTx struct {
	pgx.Tx
	actor domain.Actor
	now   time.Time
	// pending holds statements that are sent together by flush, or with the commit.
	pending  pgx.Batch
	jobs     map[uuid.UUID]*trackedJob
	messages []events.Message
}

// write runs change in a transaction, saves the jobs that it changed, commits, and then publishes the events.
func (s *Store) write(ctx context.Context, actor domain.Actor, change func(tx *writeTx) error) error {
	connection, err := s.pool.Acquire(ctx)
	if err != nil {
		return err
	}
	// The pool discards a connection that is still in a transaction, as after a panic or a failed rollback.
	defer connection.Release()
	transaction, err := connection.Begin(ctx)
	if err != nil {
		return err
	}
	tx := &writeTx{Tx: transaction, actor: actor, now: s.now(), jobs: map[uuid.UUID]*trackedJob{}}
	if err = change(tx); err == nil {
		tx.queueJobChanges()
		err = tx.commit(ctx)
	}
	if err != nil {
		_ = transaction.Rollback(ctx)
		return err
	}
	s.publisher.Publish(tx.messages...)
	return nil
}

// commit sends the pending statements and the commit in one round trip, which ctx cannot cancel.
// That suits a worker's writes, which are idempotent. A dispatcher's statements go first, in a round trip of their own:
// a request that times out while it waits for a lock must not commit, or its retry would double it.
func (tx *writeTx) commit(ctx context.Context) error {
	if tx.actor.IsDispatcher() {
		if err := tx.flush(ctx); err != nil {
			return err
		}
	}
	tx.pending.Queue(`COMMIT`).Exec(func(tag pgconn.CommandTag) error {
		if tag.String() == "ROLLBACK" {
			return pgx.ErrTxCommitRollback
		}
		return nil
	})
	// A client that disconnects now must not leave a committed change without its events.
	return tx.flush(context.WithoutCancel(ctx))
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
