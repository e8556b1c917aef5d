package store

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// maxPushAttempts covers a race with another worker's push for an id.
// The next attempt loads the winner's row and decides again.
const maxPushAttempts = 5

// Push applies a worker's outbox entries exactly once, and returns their results in order.
func (s *Store) Push(ctx context.Context, actor domain.Actor, entries []domain.Entry) ([]api.OutboxResult, error) {
	for attempt := 1; ; attempt++ {
		var results []api.OutboxResult
		err := s.write(ctx, actor, func(tx *writeTx) error {
			push, err := tx.loadPush(ctx, entries)
			if err != nil {
				return err
			}
			push.Documents.CanSendEmail = s.canSendEmail
			if results, err = push.Apply(entries); err != nil {
				return err
			}
			return s.writePush(ctx, tx, push)
		})
		if attempt == maxPushAttempts || !hasSQLState(err, pgerrcode.UniqueViolation, pgerrcode.DeadlockDetected) {
			return results, err
		}
	}
}

// loadPush takes the locks and reads everything that the entries refer to, in one round trip.
func (tx *writeTx) loadPush(ctx context.Context, entries []domain.Entry) (*domain.Push, error) {
	entryIDs, jobIDs := make([]uuid.UUID, len(entries)), map[uuid.UUID]struct{}{}
	for index, entry := range entries {
		entryIDs[index], jobIDs[entry.JobID] = entry.ID, struct{}{}
	}
	push := &domain.Push{Actor: tx.actor, Now: tx.now}
	tx.queue(useCachedPlans)
	// A concurrent replay waits for this lock, and then finds the stored results.
	tx.queue(`SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, tx.actor.WorkerID.String())
	tx.queueResultLoads(push, entryIDs)
	push.Jobs = tx.queueJobLocks(slices.Collect(maps.Keys(jobIDs)))
	tx.queueTakenJobIDLoads(push, entries)
	tx.queueFieldLoads(push, entries)
	tx.queueReportLoads(push, entries)
	tx.queueDocumentLoads(push, entries)
	return push, tx.flush(ctx)
}

func (s *Store) writePush(ctx context.Context, tx *writeTx, push *domain.Push) error {
	if err := tx.insertJobs(ctx, push.NewJobs); err != nil {
		return err
	}
	tx.queueFieldValues(slices.Collect(maps.Values(push.Fields.Changed)))
	tx.queueReports(push.Reports.Created)
	tx.queuePhotoChanges(push.Photos.Changes)
	if err := s.writeDocuments(ctx, tx, push); err != nil {
		return err
	}
	tx.recordRejectedChanges(push.RejectedChanges...)
	tx.queueResults(push)
	return nil
}

type storedResult struct {
	entryID uuid.UUID
	result  api.OutboxResult
}

// queueResultLoads looks each entry up by key. Without the LIMIT, the planner may read the worker's whole history.
func (tx *writeTx) queueResultLoads(push *domain.Push, entryIDs []uuid.UUID) {
	push.Results = make(map[uuid.UUID]api.OutboxResult, len(entryIDs))
	queueQuery(&tx.pending,
		func(row *storedResult) []any { return []any{&row.entryID, &row.result} },
		func(row storedResult) { push.Results[row.entryID] = row.result }, `
		SELECT sent_id, result FROM unnest($2::uuid[]) AS sent_id,
			LATERAL (SELECT result FROM outbox_results WHERE worker_id = $1 AND entry_id = sent_id LIMIT 1) AS stored`,
		tx.actor.WorkerID, entryIDs)
}

func (tx *writeTx) queueResults(push *domain.Push) {
	if len(push.NewResultIDs) == 0 {
		return
	}
	results := make([]api.OutboxResult, len(push.NewResultIDs))
	for index, entryID := range push.NewResultIDs {
		results[index] = push.Results[entryID]
	}
	tx.queue(`
		INSERT INTO outbox_results (worker_id, entry_id, result)
		SELECT $1, * FROM unnest($2::uuid[], $3::json[])`, tx.actor.WorkerID, push.NewResultIDs, results)
}

// queueTakenJobIDLoads is the one query that crosses organizations, because job ids are globally unique.
func (tx *writeTx) queueTakenJobIDLoads(push *domain.Push, entries []domain.Entry) {
	push.TakenJobIDs = map[uuid.UUID]bool{}
	if !slices.ContainsFunc(entries, domain.Entry.IsJobCreate) {
		return
	}
	jobIDs, _ := domain.ListEntryIDs(entries, api.OutboxEntityJob)
	queueQuery(&tx.pending, getValueTarget[uuid.UUID], func(jobID uuid.UUID) { push.TakenJobIDs[jobID] = true },
		`SELECT id FROM jobs WHERE id = ANY($1)`, jobIDs)
}

func (tx *writeTx) queueFieldLoads(push *domain.Push, entries []domain.Entry) {
	jobIDs, _ := domain.ListEntryIDs(entries, api.OutboxEntityFieldValue)
	if len(jobIDs) == 0 {
		return
	}
	fields := &push.Fields
	fields.UpdatedAt, fields.Changed = map[domain.FieldRef]time.Time{}, map[domain.FieldRef]api.FieldValue{}
	queueQuery(&tx.pending, getFieldDefinitionTargets,
		func(definition api.FieldDefinition) { fields.Definitions = append(fields.Definitions, definition) },
		selectFieldDefinitions, tx.actor.OrgID)
	queueQuery(&tx.pending, getFieldValueTargets, func(value api.FieldValue) {
		fields.UpdatedAt[domain.FieldRef{JobID: value.JobID, Key: value.FieldKey}] = value.UpdatedAt
	}, selectFieldValues+` WHERE job_id = ANY($1)`, jobIDs)
}

func (tx *writeTx) queueReportLoads(push *domain.Push, entries []domain.Entry) {
	jobIDs, reportIDs := domain.ListEntryIDs(entries, api.OutboxEntityProgressReport)
	if len(jobIDs) == 0 {
		return
	}
	push.Reports.IsApplied = map[domain.RecordRef]bool{}
	queueQuery(&tx.pending,
		func(report *api.ProgressReport) []any { return []any{&report.JobID, &report.ID, &report.IsApplied} },
		func(report api.ProgressReport) {
			push.Reports.IsApplied[domain.RecordRef{JobID: report.JobID, ID: report.ID}] = report.IsApplied
		}, `
		SELECT sent.*, is_applied FROM unnest($1::uuid[], $2::uuid[]) AS sent (job_id, id),
			LATERAL (SELECT is_applied FROM progress_reports WHERE job_id = sent.job_id AND id = sent.id LIMIT 1) AS stored`,
		jobIDs, reportIDs)
}
