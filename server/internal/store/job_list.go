package store

import (
	"context"

	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// customPlan, as a query's first argument, has it planned with its values every time instead of being prepared.
const customPlan = pgx.QueryExecModeCacheDescribe

const (
	latestFirst = `ORDER BY scheduled_start DESC, id DESC`
	// exportPageSize bounds an export's memory. No connection is held between pages, while the client downloads.
	exportPageSize = 2000
)

const jobSummaryColumns = jobHeaderColumns + `,` + jobDeliveryColumns + `,
	(SELECT count(*) FROM rejected_changes WHERE job_id = jobs.id)`

func getJobSummaryTargets(job *api.JobSummary) []any {
	targets := append(getJobHeaderTargets(&job.JobHeader), getJobDeliveryTargets(&job.JobDelivery)...)
	return append(targets, &job.RejectedChangeCount)
}

// ListJobs returns up to limit jobs after cursor, latest scheduled start first.
func (s *Store) ListJobs(ctx context.Context, filter JobFilter, cursor *domain.PageCursor, limit int) (api.JobPage, error) {
	jobs, err := queryJobs(ctx, s.pool, jobSummaryColumns, getJobSummaryTargets, newJobQuery(filter, cursor), limit+1)
	if err != nil || len(jobs) <= limit {
		return api.JobPage{Jobs: jobs}, err
	}
	return api.JobPage{Jobs: jobs[:limit], NextCursor: new(getJobCursor(jobs[limit-1].JobHeader).Encode())}, nil
}

// ForEachJobPage passes every job that matches filter to handle, latest scheduled start first.
// It calls handle at least once, unless the first query fails.
func (s *Store) ForEachJobPage(ctx context.Context, filter JobFilter, handle func(jobs []api.JobHeader) error) error {
	var cursor *domain.PageCursor
	for {
		jobs, err := queryJobs(ctx, s.pool, jobHeaderColumns, getJobHeaderTargets, newJobQuery(filter, cursor), exportPageSize)
		if err != nil {
			return err
		}
		if err := handle(jobs); err != nil || len(jobs) < exportPageSize {
			return err
		}
		cursor = getJobCursor(jobs[len(jobs)-1])
	}
}

func getJobCursor(job api.JobHeader) *domain.PageCursor {
	return &domain.PageCursor{Time: job.ScheduledStart, ID: job.ID}
}

func queryJobs[T any](ctx context.Context, db querier, columns string, getTargets scanTargets[T], query *jobQuery, limit int) ([]T, error) {
	query.args["limit"] = limit
	condition := query.getCondition()
	if query.searchText != "" {
		jobIDs, err := searchJobIDs(ctx, db, query, limit)
		if err != nil {
			return nil, err
		}
		condition, query.args["job_ids"] = `id = ANY(@job_ids)`, jobIDs
	}
	return queryAll(ctx, db, getTargets,
		`SELECT `+columns+` FROM jobs WHERE `+condition+` `+latestFirst+` LIMIT @limit`, customPlan, query.args)
}
