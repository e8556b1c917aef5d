package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// selectReports returns the query for the reports that meet condition, oldest first.
// It reads each distinct author once, by key: a plain join looks one up for each report, or hashes every account.
func selectReports(condition string) string {
	return `
		WITH reports AS MATERIALIZED (
			SELECT * FROM progress_reports WHERE ` + condition + `
		), authors AS MATERIALIZED (
			SELECT id, display_name, role FROM workers WHERE id = ANY(ARRAY(SELECT DISTINCT author_id FROM reports))
		)
		SELECT reports.id, job_id, author_id, display_name, role, note, status_from, status_to,
			created_at, lat, lng, is_applied
		FROM reports JOIN authors ON authors.id = author_id ORDER BY created_at, arrival_order`
}

func getReportTargets(report *api.ProgressReport) []any {
	return []any{
		&report.ID, &report.JobID, &report.AuthorID, &report.AuthorName, &report.AuthorRole, &report.Note,
		&report.StatusFrom, &report.StatusTo, &report.CreatedAt, &report.Lat, &report.Lng, &report.IsApplied,
	}
}

// CreateNote adds a dispatcher's note to a job's log, whatever the job's status.
func (s *Store) CreateNote(ctx context.Context, actor domain.Actor, jobID uuid.UUID, note string) (api.ProgressReport, error) {
	var report api.ProgressReport
	if err := domain.ValidateNote(note); err != nil {
		return report, err
	}
	err := s.write(ctx, actor, func(tx *writeTx) error {
		job, err := tx.lockJob(ctx, jobID)
		if err != nil {
			return err
		}
		report = domain.NewDispatcherReport(actor, job, note, tx.now)
		tx.queueReports([]api.ProgressReport{report})
		queueQuery(&tx.pending, getReportTargets, func(stored api.ProgressReport) { report = stored },
			selectReports(`job_id = $1 AND id = $2`), jobID, report.ID)
		job.MarkChanged()
		return nil
	})
	return report, err
}

func (tx *writeTx) queueReports(reports []api.ProgressReport) {
	if len(reports) == 0 {
		return
	}
	tx.queue(`
		INSERT INTO progress_reports (
			job_id, id, author_id, note, status_from, status_to, lat, lng, is_applied, created_at, org_id, received_at)
		SELECT record.*, $2, $3 FROM json_to_recordset($1) AS record (
			"jobId" uuid, id uuid, "authorId" uuid, note text, "statusFrom" text, "statusTo" text,
			lat float8, lng float8, "isApplied" boolean, "createdAt" timestamptz)`, reports, tx.actor.OrgID, tx.now)
}
