package store

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
)

const (
	maxActivityCount = 50
	// activityJobCount exceeds maxActivityCount because some changes, such as a field value, are not activity.
	activityJobCount = 150
)

// selectActivityJobs finds the most recently changed jobs through the workers' change feeds. An index on
// jobs.updated_at would be more direct, but every push would have to write it.
const selectActivityJobs = `
	active_workers AS (
		SELECT id FROM workers WHERE org_id = @org_id AND role = 'worker'
		ORDER BY (
			SELECT (SELECT updated_at FROM jobs WHERE jobs.id = job_id) FROM job_assignments
			WHERE worker_id = workers.id ORDER BY change_counter DESC LIMIT 1
		) DESC NULLS LAST LIMIT @limit
	), candidate_ids AS (
		SELECT job_id AS id FROM active_workers, LATERAL (
			SELECT job_id FROM job_assignments WHERE worker_id = active_workers.id ORDER BY change_counter DESC LIMIT @limit
		) AS feed
		UNION ALL
		(SELECT id FROM jobs WHERE org_id = @org_id AND assignee_id IS NULL ORDER BY created_at DESC LIMIT @limit)
	), recent_jobs AS (
		SELECT id, created_by, created_at FROM jobs WHERE id = ANY(ARRAY(SELECT id FROM candidate_ids))
		ORDER BY updated_at DESC LIMIT @job_count
	)`

// selectActivityEvents lists what happened on recent_jobs. A rejected change leaves its job as it was, so those are
// found by worker. details holds the properties of an Activity that depend on its kind.
const selectActivityEvents = `
	SELECT event.*, job.id AS job_id FROM recent_jobs AS job, LATERAL (
		SELECT 'job_created' AS kind, job.id, job.created_by AS actor_id, job.created_at AS occurred_at,
			0 AS arrival_order, '{}'::json AS details
		UNION ALL
		SELECT CASE WHEN status_to IS NULL THEN 'note_added' ELSE 'status_changed' END, id, author_id, created_at,
			arrival_order, json_build_object('statusFrom', status_from, 'statusTo', status_to, 'note', note)
		FROM progress_reports WHERE job_id = job.id AND is_applied
		UNION ALL
		SELECT 'photo_added', id, author_id, taken_at, 0, '{}'
		FROM photos WHERE job_id = job.id AND file_key IS NOT NULL AND NOT is_deleted
		UNION ALL
		SELECT 'signature_added', id, author_id, signed_at, 0, json_build_object('signerName', signer_name)
		FROM signatures WHERE job_id = job.id
		UNION ALL
		SELECT 'document_issued', id, author_id, issued_at, 0,
			json_build_object('documentNumber', number, 'total', total, 'currency', currency)
		FROM documents WHERE job_id = job.id AND issued_at IS NOT NULL AND state <> 'draft'
	) AS event
	UNION ALL
	SELECT 'change_rejected', rejected.id, workers.id, received_at, 0, '{}', job_id FROM workers, LATERAL (
		SELECT id, job_id, received_at FROM rejected_changes
		WHERE worker_id = workers.id AND job_id IS NOT NULL ORDER BY received_at DESC LIMIT @limit
	) AS rejected WHERE workers.org_id = @org_id`

// ListActivity returns the latest events of an organization, newest first.
func (s *Store) ListActivity(ctx context.Context, orgID uuid.UUID) ([]api.Activity, error) {
	// The JSON of the first column is decoded into the whole record; the other columns then set their fields.
	getTargets := func(activity *api.Activity) []any {
		return []any{
			activity, &activity.ID, &activity.Kind, &activity.OccurredAt,
			&activity.JobID, &activity.JobNumber, &activity.CustomerName, &activity.ActorName,
		}
	}
	const newestFirst = `ORDER BY occurred_at DESC, arrival_order DESC, events.id`
	return queryAll(ctx, s.pool, getTargets, `
		WITH `+selectActivityJobs+`
		SELECT details, concat_ws(':', kind, job_id, events.id), kind, occurred_at, job_id, number, customer_name, display_name
		FROM (SELECT * FROM (`+selectActivityEvents+`) AS events `+newestFirst+` LIMIT @limit) AS events
		JOIN jobs ON jobs.id = job_id AND jobs.org_id = @org_id JOIN workers ON workers.id = actor_id
		`+newestFirst,
		customPlan, pgx.NamedArgs{"org_id": orgID, "limit": maxActivityCount, "job_count": activityJobCount})
}
