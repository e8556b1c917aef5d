package domain

import (
	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// RecordRef identifies a child record whose id is unique within its job.
type RecordRef struct {
	JobID uuid.UUID
	ID    uuid.UUID
}

// ReportPush is the report state of a Push.
type ReportPush struct {
	// IsApplied holds the reports that the entries name and that exist.
	IsApplied map[RecordRef]bool
	Created   []api.ProgressReport
}

// applyReport stores the report even if it rejects the status change: the log shows what happened on site.
func (p *Push) applyReport(entry Entry, job *JobState, _ *api.OutboxResult) error {
	payload, err := DecodePayload[api.ProgressReportPayload](entry)
	if err != nil {
		return err
	}
	if err := validateReport(payload); err != nil {
		return err
	}
	record := RecordRef{JobID: job.ID, ID: entry.RecordID}
	if isApplied, exists := p.Reports.IsApplied[record]; exists {
		if !isApplied {
			return Errorf(CodeStatusConflict, "the report exists and its status change was not applied")
		}
		return nil
	}
	report := api.ProgressReport{
		ID:         entry.RecordID,
		JobID:      job.ID,
		AuthorID:   p.Actor.WorkerID,
		Note:       payload.Note,
		StatusFrom: payload.StatusFrom,
		StatusTo:   payload.StatusTo,
		CreatedAt:  ClampTime(payload.CreatedAt, p.Now),
		Lat:        payload.Lat,
		Lng:        payload.Lng,
	}
	err = p.applyStatusChange(job, report)
	report.IsApplied = err == nil
	p.Reports.IsApplied[record], p.Reports.Created = report.IsApplied, append(p.Reports.Created, report)
	job.MarkChanged()
	return err
}

// applyStatusChange compares the status and not the version, so an unrelated edit by the office is no conflict.
func (p *Push) applyStatusChange(job *JobState, report api.ProgressReport) error {
	if report.StatusTo == nil {
		return nil
	}
	if err := job.CheckAssignedTo(p.Actor.WorkerID); err != nil {
		return err
	}
	if job.Status != report.StatusFrom {
		return Errorf(CodeStatusConflict, "statusFrom is %s, but the job's status is %s", report.StatusFrom, job.Status)
	}
	job.SetStatus(*report.StatusTo, report.CreatedAt, p.Now)
	return nil
}

func validateReport(report api.ProgressReportPayload) error {
	var validator Validator
	validator.Check(report.StatusFrom.Valid(), "statusFrom", "must be a job status")
	if report.StatusTo == nil {
		validator.CheckRequiredText("note", report.Note, MaxNoteLength)
	} else {
		validator.CheckText("note", report.Note, MaxNoteLength)
		isAllowed := IsWorkerTransition(report.StatusFrom, *report.StatusTo)
		validator.Check(isAllowed, "statusTo", "must be a status that a worker can reach from statusFrom")
	}
	validator.CheckTime("createdAt", report.CreatedAt)
	validator.CheckCoordinates(report.Lat, report.Lng)
	return validator.Err()
}
