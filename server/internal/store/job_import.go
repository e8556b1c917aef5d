package store

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// importChunkSize bounds the size of one INSERT statement's argument.
const importChunkSize = 5000

// FindDuplicateJobs reports, for each of jobs, whether ImportJobs would skip it.
func (s *Store) FindDuplicateJobs(ctx context.Context, orgID uuid.UUID, jobs []domain.ImportedJob) ([]bool, error) {
	return findDuplicateJobs(ctx, s.pool, orgID, jobs, domain.ListImportKeys(jobs))
}

// ImportJobs creates those of jobs that are not duplicates, all or none, and reports for each whether it was skipped.
//
// It takes the job numbers before its transaction, which can last minutes and would block every other new job.
// The numbers of a failed import stay unused.
func (s *Store) ImportJobs(ctx context.Context, actor domain.Actor, jobs []domain.ImportedJob) ([]bool, error) {
	keys := domain.ListImportKeys(jobs)
	isDuplicate, err := findDuplicateJobs(ctx, s.pool, actor.OrgID, jobs, keys)
	if err != nil {
		return nil, err
	}
	states, err := createImportedJobStates(actor, jobs)
	if err != nil {
		return nil, err
	}
	if err := assignJobNumbers(ctx, s.pool, actor.OrgID, selectNewJobs(states, isDuplicate)); err != nil {
		return nil, err
	}
	return isDuplicate, s.write(ctx, actor, func(tx *writeTx) error {
		// Imports of one organization run one at a time, so the second check sees the jobs of the previous one.
		_, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended('job import ' || $1::uuid, 0))`, actor.OrgID)
		if err != nil {
			return err
		}
		isDuplicateUnderLock, err := findDuplicateJobs(ctx, tx, actor.OrgID, jobs, keys)
		if err != nil {
			return err
		}
		for index := range isDuplicate {
			isDuplicate[index] = isDuplicate[index] || isDuplicateUnderLock[index]
		}
		return tx.insertImportedJobs(ctx, selectNewJobs(states, isDuplicate), keys)
	})
}

func createImportedJobStates(actor domain.Actor, jobs []domain.ImportedJob) ([]*domain.JobState, error) {
	states := make([]*domain.JobState, len(jobs))
	for index, job := range jobs {
		jobID, err := uuid.NewV7()
		if err != nil {
			return nil, err
		}
		states[index] = domain.NewJob(actor, jobID, job.Details, job.GetAssigneeID())
	}
	return states, nil
}

func selectNewJobs(jobs []*domain.JobState, isDuplicate []bool) []*domain.JobState {
	var newJobs []*domain.JobState
	for index, job := range jobs {
		if !isDuplicate[index] {
			newJobs = append(newJobs, job)
		}
	}
	return newJobs
}

func (tx *writeTx) insertImportedJobs(ctx context.Context, newJobs []*domain.JobState, keys []domain.ImportKey) error {
	tx.queue(`INSERT INTO job_import_keys SELECT $1, unnest($2::bytea[]) ON CONFLICT DO NOTHING`,
		tx.actor.OrgID, encodeImportKeys(keys))
	for chunk := range slices.Chunk(newJobs, importChunkSize) {
		if err := tx.insertNumberedJobs(ctx, chunk); err != nil {
			return err
		}
	}
	return nil
}

// findDuplicateJobs treats a row as a duplicate if it was imported before, repeats an earlier row, or equals a job
// that exists.
func findDuplicateJobs(ctx context.Context, db querier, orgID uuid.UUID, jobs []domain.ImportedJob, keys []domain.ImportKey) ([]bool, error) {
	importedIndexes, err := queryAll(ctx, db, getValueTarget[int], `
		SELECT ordinality - 1 FROM unnest($2::bytea[]) WITH ORDINALITY AS file (key)
		WHERE EXISTS (SELECT FROM job_import_keys WHERE org_id = $1 AND key = file.key)`,
		customPlan, orgID, encodeImportKeys(keys))
	if err != nil {
		return nil, err
	}
	existingCounts, err := countJobsByFingerprint(ctx, db, orgID, jobs)
	if err != nil {
		return nil, err
	}
	isDuplicate, isSeen := make([]bool, len(keys)), map[domain.ImportKey]bool{}
	for index, key := range keys {
		isDuplicate[index] = isSeen[key] || key.Ordinal < existingCounts[key.Fingerprint]
		isSeen[key] = true
	}
	for _, index := range importedIndexes {
		isDuplicate[index] = true
	}
	return isDuplicate, nil
}

// countJobsByFingerprint counts the organization's jobs that start in the same minute as one of jobs.
func countJobsByFingerprint(ctx context.Context, db querier, orgID uuid.UUID, jobs []domain.ImportedJob) (map[domain.JobFingerprint]int, error) {
	starts := make([]time.Time, len(jobs))
	for index, job := range jobs {
		starts[index] = job.Details.ScheduledStart
	}
	// OFFSET 0 makes the planner use the index for each minute; it could otherwise compare every job with every minute.
	rows, err := db.Query(ctx, `
		SELECT existing.* FROM (SELECT DISTINCT unnest($2::timestamptz[]) AS minute) AS minutes, LATERAL (
			SELECT customer_name, address, description, scheduled_start FROM jobs
			WHERE org_id = $1 AND scheduled_start >= minute AND scheduled_start < minute + interval '1 minute' OFFSET 0
		) AS existing`, orgID, starts)
	if err != nil {
		return nil, err
	}
	getTargets := func(details *api.JobDetails) []any {
		return []any{&details.CustomerName, &details.Address, &details.Description, &details.ScheduledStart}
	}
	counts := map[domain.JobFingerprint]int{}
	return counts, forEachRow(rows, getTargets, func(details api.JobDetails) { counts[domain.GetJobFingerprint(details)]++ })
}

func encodeImportKeys(keys []domain.ImportKey) [][]byte {
	encodedKeys := make([][]byte, len(keys))
	for index, key := range keys {
		encodedKeys[index] = key.Encode()
	}
	return encodedKeys
}
