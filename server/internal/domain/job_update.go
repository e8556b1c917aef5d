package domain

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"fielddispatch/internal/api"
)

var dispatcherStatusNotes = map[api.JobStatus]string{
	api.JobStatusAssigned:  "Returned to Assigned",
	api.JobStatusCompleted: "Marked completed",
	api.JobStatusCancelled: "Cancelled",
}

// DispatcherUpdate is a dispatcher's change to one job.
type DispatcherUpdate struct {
	Actor Actor
	Now   time.Time
	// Details are the job's details after the change.
	Details api.JobDetails
	// IsAssigneeChanged says whether to apply Assignee, where nil unassigns the job.
	IsAssigneeChanged bool
	Assignee          *api.Worker
	Status            *api.JobStatus
}

// MergeJobUpdate returns details with the properties that update specifies.
// A new postcode clears the coordinates of the old one, unless update specifies others.
func MergeJobUpdate(details api.JobDetails, update api.JobUpdate) api.JobDetails {
	postcode := MergeNullable(details.Postcode, update.Postcode)
	if GetOrDefault(postcode, "") != GetOrDefault(details.Postcode, "") {
		details.Lat, details.Lng = nil, nil
	}
	return api.JobDetails{
		CustomerName:   GetOrDefault(update.CustomerName, details.CustomerName),
		ContactPhone:   MergeNullable(details.ContactPhone, update.ContactPhone),
		ContactEmail:   MergeNullable(details.ContactEmail, update.ContactEmail),
		Address:        GetOrDefault(update.Address, details.Address),
		Town:           MergeNullable(details.Town, update.Town),
		Postcode:       postcode,
		Lat:            MergeNullable(details.Lat, update.Lat),
		Lng:            MergeNullable(details.Lng, update.Lng),
		Description:    new(GetOrDefault(update.Description, GetOrDefault(details.Description, ""))),
		ScheduledStart: GetOrDefault(update.ScheduledStart, details.ScheduledStart),
		DurationMin:    GetOrDefault(update.DurationMin, details.DurationMin),
	}
}

// MergeNullable applies a nullable PATCH property: absent keeps current, and null clears it.
func MergeNullable[T any](current *T, update nullable.Nullable[T]) *T {
	switch {
	case !update.IsSpecified():
		return current
	case update.IsNull():
		return nil
	default:
		return new(update.MustGet())
	}
}

// Apply changes job and returns the log entries of the change.
// A closed job takes new details or a new assignee only together with its return to Assigned.
func (u DispatcherUpdate) Apply(job *JobState) ([]api.ProgressReport, error) {
	isDetailsChanged := !job.HasDetails(u.Details)
	isReopened := u.Status != nil && *u.Status == api.JobStatusAssigned
	if (isDetailsChanged || u.IsAssigneeChanged) && !isReopened {
		if err := job.CheckActive(); err != nil {
			return nil, err
		}
	}
	if isDetailsChanged {
		job.SetDetails(u.Details)
	}
	var reports []api.ProgressReport
	if u.IsAssigneeChanged {
		reports = append(reports, u.applyStatus(job, api.JobStatusAssigned, u.applyAssignee(job)))
	}
	if u.Status != nil && *u.Status != job.Status {
		reports = append(reports, u.applyStatus(job, *u.Status, dispatcherStatusNotes[*u.Status]))
	}
	return reports, nil
}

// applyAssignee sets the assignee and returns the note for the log.
func (u DispatcherUpdate) applyAssignee(job *JobState) string {
	wasAssigned := job.AssigneeID != nil
	job.MarkChanged()
	if u.Assignee == nil {
		job.AssigneeID = nil
		return "Unassigned"
	}
	job.AssigneeID = &u.Assignee.ID
	if wasAssigned {
		return "Reassigned to " + u.Assignee.DisplayName
	}
	return "Assigned to " + u.Assignee.DisplayName
}

func (u DispatcherUpdate) applyStatus(job *JobState, status api.JobStatus, note string) api.ProgressReport {
	report := NewDispatcherReport(u.Actor, job, note, u.Now)
	if status != job.Status {
		report.StatusTo = &status
		job.SetStatus(status, u.Now, u.Now)
	}
	return report
}

// NewDispatcherReport returns a log entry by actor that changes no status.
func NewDispatcherReport(actor Actor, job *JobState, note string, now time.Time) api.ProgressReport {
	return api.ProgressReport{
		ID:         uuid.New(),
		JobID:      job.ID,
		AuthorID:   actor.WorkerID,
		AuthorRole: actor.Role,
		Note:       note,
		StatusFrom: job.Status,
		CreatedAt:  now,
		IsApplied:  true,
	}
}

// ValidateNote checks a note that comes without a status change.
func ValidateNote(note string) error {
	var validator Validator
	validator.CheckRequiredText("note", note, MaxNoteLength)
	return validator.Err()
}
