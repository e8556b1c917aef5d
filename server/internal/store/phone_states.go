package store

import (
	"context"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

const (
	// phoneStateDelay collects the states of concurrent pulls into one statement.
	phoneStateDelay   = 100 * time.Millisecond
	phoneStateTimeout = 5 * time.Second
	// A sync that changes nothing is announced to dispatchers only after the phone was silent for this long.
	phoneSilenceThreshold = 5 * time.Minute
)

// phoneState is what a pull says about its phone. A nil count was not reported.
type phoneState struct {
	WorkerID         uuid.UUID `json:"worker_id"`
	OrgID            uuid.UUID `json:"org_id"`
	Epoch            uuid.UUID `json:"epoch"`
	LastSyncAt       time.Time `json:"last_sync_at"`
	PendingCount     *int      `json:"pending_count"`
	FailedCount      *int      `json:"failed_count"`
	ConfirmedCounter int64     `json:"confirmed_counter"`
}

type phoneStateBuffer struct {
	// flushMutex keeps writes in order.
	flushMutex sync.Mutex
	mutex      sync.Mutex
	byWorkerID map[uuid.UUID]phoneState
}

// RecordPhoneState notes that the session's phone pulled from cursor. The write is deferred, so that a pull never
// waits for one. A lost state is repeated by the phone's next pull.
func (s *Store) RecordPhoneState(session domain.Session, cursor domain.Cursor, pendingCount, failedCount *int) {
	buffer := &s.phoneStates
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	if buffer.byWorkerID == nil {
		buffer.byWorkerID = map[uuid.UUID]phoneState{}
		time.AfterFunc(phoneStateDelay, s.FlushPhoneStates)
	}
	state := buffer.byWorkerID[session.Actor.WorkerID]
	if state.Epoch != session.SyncHead.Epoch {
		state = phoneState{WorkerID: session.Actor.WorkerID, OrgID: session.Actor.OrgID, Epoch: session.SyncHead.Epoch}
	}
	state.LastSyncAt = s.now()
	state.ConfirmedCounter = max(state.ConfirmedCounter, session.SyncHead.GetConfirmedCounter(cursor))
	if pendingCount != nil {
		state.PendingCount = pendingCount
	}
	if failedCount != nil {
		state.FailedCount = failedCount
	}
	buffer.byWorkerID[state.WorkerID] = state
}

// FlushPhoneStates writes the recorded states now.
func (s *Store) FlushPhoneStates() {
	buffer := &s.phoneStates
	buffer.flushMutex.Lock()
	defer buffer.flushMutex.Unlock()
	buffer.mutex.Lock()
	states := slices.Collect(maps.Values(buffer.byWorkerID))
	buffer.byWorkerID = nil
	buffer.mutex.Unlock()

	if len(states) == 0 {
		return
	}
	if err := s.writePhoneStates(states); err != nil {
		s.logger.Warn("writing phone states failed", "state_count", len(states), "error", err)
	}
}

// writePhoneStates also tells dispatchers which workers' states changed and which jobs are now on a phone.
func (s *Store) writePhoneStates(states []phoneState) error {
	type outcome struct {
		orgID, workerID uuid.UUID
		isChanged       bool
		confirmedJobIDs []uuid.UUID
	}
	getTargets := func(row *outcome) []any {
		return []any{&row.orgID, &row.workerID, &row.isChanged, &row.confirmedJobIDs}
	}
	ctx, cancel := context.WithTimeout(context.Background(), phoneStateTimeout)
	defer cancel()
	outcomes, err := queryAll(ctx, s.pool, getTargets, `
		WITH reported AS (
			SELECT * FROM json_to_recordset($1) AS state (
				worker_id uuid, org_id uuid, epoch uuid, last_sync_at timestamptz,
				pending_count integer, failed_count integer, confirmed_counter bigint)
			WHERE epoch = (SELECT epoch FROM sync_epoch)
		), previous AS (
			SELECT * FROM phone_states WHERE worker_id = ANY(ARRAY(SELECT worker_id FROM reported))
			ORDER BY worker_id FOR NO KEY UPDATE
		)
		UPDATE phone_states AS stored SET
			last_sync_at = greatest(previous.last_sync_at, reported.last_sync_at),
			pending_count = coalesce(reported.pending_count, previous.pending_count),
			failed_count = coalesce(reported.failed_count, previous.failed_count),
			confirmed_counter = greatest(previous.confirmed_counter, reported.confirmed_counter)
		FROM reported JOIN previous USING (worker_id)
		WHERE stored.worker_id = reported.worker_id
		RETURNING reported.org_id, stored.worker_id,
			previous.last_sync_at IS NULL OR stored.last_sync_at - previous.last_sync_at > $2
				OR (stored.pending_count, stored.failed_count, stored.confirmed_counter)
					<> (previous.pending_count, previous.failed_count, previous.confirmed_counter),
			ARRAY(
				SELECT job_id FROM job_assignments
				WHERE worker_id = stored.worker_id AND change_counter > previous.confirmed_counter AND NOT is_removed
					AND dispatch_counter > previous.confirmed_counter AND dispatch_counter <= stored.confirmed_counter
				LIMIT $3)`, states, phoneSilenceThreshold, maxJobEvents+1)
	if err != nil {
		return err
	}
	for _, outcome := range outcomes {
		if outcome.isChanged {
			s.publisher.Publish(events.NewWorkerMessage(outcome.orgID, outcome.workerID))
		}
		s.publisher.Publish(createJobMessages(outcome.orgID, outcome.confirmedJobIDs)...)
	}
	return nil
}
