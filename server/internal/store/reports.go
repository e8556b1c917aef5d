package store

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

type storedReport struct {
	api.ProgressReport
	arrivalOrder int64
}

func getStoredReportTargets(report *storedReport) []any {
	return []any{
		&report.ID, &report.JobID, &report.AuthorID, &report.Note, &report.StatusFrom, &report.StatusTo,
		&report.CreatedAt, &report.Lat, &report.Lng, &report.IsApplied, &report.arrivalOrder,
	}
}

func compareReports(first, second *storedReport) int {
	return cmp.Or(first.CreatedAt.Compare(second.CreatedAt), cmp.Compare(first.arrivalOrder, second.arrivalOrder))
}

// queueReportReads passes the reports of jobIDs to handle, oldest first.
// It joins the authors and sorts in Go, because PostgreSQL takes as long for that as for reading the rows.
func queueReportReads(batch *pgx.Batch, jobIDs []uuid.UUID, handle func(report api.ProgressReport)) {
	authors := map[uuid.UUID]api.Worker{}
	queueQuery(batch, getWorkerTargets, func(author api.Worker) { authors[author.ID] = author }, `
		SELECT `+workerColumns+` FROM workers
		WHERE id = ANY(ARRAY(SELECT DISTINCT author_id FROM progress_reports WHERE job_id = ANY($1)))`, jobIDs)
	var reports []*storedReport
	queueQuery(batch, getStoredReportTargets, func(report storedReport) { reports = append(reports, &report) }, `
		SELECT id, job_id, author_id, note, status_from, status_to, created_at, lat, lng, is_applied, arrival_order
		FROM progress_reports WHERE job_id = ANY($1)`, jobIDs)
	afterLastQuery(batch, func() {
		slices.SortFunc(reports, compareReports)
		for _, report := range reports {
			handle(addAuthor(report.ProgressReport, authors[report.AuthorID]))
		}
	})
}

func addAuthor(report api.ProgressReport, author api.Worker) api.ProgressReport {
	report.AuthorName, report.AuthorRole = author.DisplayName, author.Role
	return report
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
		queueQuery(&tx.pending, getWorkerTargets, func(author api.Worker) { report = addAuthor(report, author) },
			`SELECT `+workerColumns+` FROM workers WHERE id = $1`, actor.WorkerID)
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
