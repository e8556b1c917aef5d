package store

import (
	"context"

	"github.com/google/uuid"
)

const (
	// The scan of the latest jobs covers scanRowsPerResult rows for each requested result, and at least minScanRows.
	minScanRows       = 5000
	scanRowsPerResult = 100
	// assigneeScanCostFactor shortens the scan of one worker's jobs, since each is on a different page of the table.
	assigneeScanCostFactor = 10
)

// searchJobIDs returns the ids of the latest limit jobs that match query.
//
// The GIN index returns all matches unordered, which is slow for a common word; a scan in order is slow for a rare one,
// and the planner cannot tell them apart for a prefix. So a bounded scan runs first, and the index only if it fails.
func searchJobIDs(ctx context.Context, db querier, query *jobQuery, limit int) ([]uuid.UUID, error) {
	words, err := querySearchWords(ctx, db, query)
	if err != nil || len(words) == 0 {
		return nil, err
	}
	scanLimit := max(minScanRows, limit*scanRowsPerResult)
	if len(query.assigneeConditions) > 0 {
		scanLimit /= assigneeScanCostFactor
	}
	query.args["scan_limit"] = scanLimit
	query.args["text_query"], query.args["index_query"] = buildTextQueries(query.searchText, words)

	jobIDs, isScanExhausted, err := scanLatestJobs(ctx, db, query)
	if err != nil || len(jobIDs) == limit || !isScanExhausted {
		return jobIDs, err
	}
	return searchTermIndex(ctx, db, query)
}

// scanLatestJobs reports isExhausted if it reached its limit, so that older matches may exist.
func scanLatestJobs(ctx context.Context, db querier, query *jobQuery) (jobIDs []uuid.UUID, isExhausted bool, err error) {
	source := `terms FROM job_search`
	if len(query.assigneeConditions)+len(query.jobConditions) > 0 {
		source = `(SELECT terms FROM job_search WHERE job_search.id = jobs.id) AS terms FROM jobs`
	}
	type scannedJob struct {
		id              uuid.UUID
		isMatch, isLast bool
	}
	rows, err := queryAll(ctx, db, func(job *scannedJob) []any { return []any{&job.id, &job.isMatch, &job.isLast} }, `
		SELECT id, is_match, is_last FROM (
			SELECT id, scheduled_start, terms @@ @text_query::text::tsquery AS is_match,
				row_number() OVER (`+latestFirst+`) = @scan_limit AS is_last
			FROM (
				SELECT id, scheduled_start, `+source+`
				WHERE `+query.getCondition()+` `+latestFirst+` LIMIT @scan_limit
			) AS latest
		) AS scanned
		WHERE is_match OR is_last `+latestFirst+` LIMIT @limit`, customPlan, query.args)
	for _, row := range rows {
		if row.isMatch {
			jobIDs = append(jobIDs, row.id)
		}
		isExhausted = row.isLast
	}
	return jobIDs, isExhausted, err
}

func searchTermIndex(ctx context.Context, db querier, query *jobQuery) ([]uuid.UUID, error) {
	jobCondition := `true`
	if len(query.jobConditions) > 0 {
		jobCondition = `(SELECT ` + joinConditions(query.jobConditions) + ` FROM jobs WHERE jobs.id = matches.id)`
	}
	// IS TRUE keeps text_query out of the index scan. OFFSET 0 makes the job condition run after the sort, so that
	// it stops at the limit.
	return queryAll(ctx, db, getValueTarget[uuid.UUID], `
		WITH indexed AS MATERIALIZED (
			SELECT id, scheduled_start FROM job_search
			WHERE terms @@ @index_query::text::tsquery AND (terms @@ @text_query::text::tsquery) IS TRUE
				AND `+joinConditions(query.rangeConditions, query.assigneeConditions)+`
		)
		SELECT id FROM (SELECT * FROM indexed `+latestFirst+` OFFSET 0) AS matches
		WHERE `+jobCondition+` `+latestFirst+` LIMIT @limit`, customPlan, query.args)
}
