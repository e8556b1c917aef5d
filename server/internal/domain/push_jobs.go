package domain

import (
	"fmt"

	"github.com/goccy/go-json"

	"fielddispatch/internal/api"
)

// IsJobCreate reports whether the entry raises a new job.
func (e Entry) IsJobCreate() bool {
	return e.Entity == api.OutboxEntityJob && e.Op == api.OutboxOperationCreate
}

func (p *Push) createJob(entry Entry) error {
	if job := p.findOwnJob(entry.JobID); job != nil && job.CreatedInField {
		return nil
	}
	if p.TakenJobIDs[entry.JobID] {
		return NewNotFoundError("job")
	}
	details, err := DecodePayload[api.JobDetails](entry)
	if err != nil {
		return err
	}
	if err := ValidateJobDetails(details); err != nil {
		return err
	}
	job := NewJob(p.Actor, entry.JobID, details, &p.Actor.WorkerID)
	p.Jobs[job.ID], p.NewJobs = job, append(p.NewJobs, job)
	return nil
}

// applyJobChanges applies all of an edit or none of it.
func (p *Push) applyJobChanges(entry Entry, job *JobState, _ *api.OutboxResult) error {
	payload, err := DecodePayload[api.JobChangesPayload](entry)
	if err != nil {
		return err
	}
	if len(payload.Changes) == 0 {
		return NewFieldError("changes", "must not be empty")
	}
	if err := job.CheckEditableBy(p.Actor.WorkerID); err != nil {
		return err
	}
	details := job.GetDetails()
	isStale := false
	for key, change := range payload.Changes {
		if details, err = replaceDetail(details, key, change.NewValue); err != nil {
			return err
		}
		// A property that already has the new value is no conflict.
		isStale = isStale || (!job.hasDetail(key, change.OldValue) && !job.hasDetail(key, change.NewValue))
	}
	if isStale {
		return Errorf(CodeStaleValue, "a changed property no longer has its oldValue")
	}
	if err := ValidateJobDetails(details); err != nil {
		return err
	}
	if !job.HasDetails(details) {
		job.SetDetails(details)
	}
	return nil
}

func (j *JobState) hasDetail(key string, value any) bool {
	details, err := replaceDetail(j.GetDetails(), key, value)
	return err == nil && j.HasDetails(details)
}

// replaceDetail returns details with the property that has the JSON name key set to value.
func replaceDetail(details api.JobDetails, key string, value any) (api.JobDetails, error) {
	// An absent description would be omitted from the properties.
	details.Description = new(GetOrDefault(details.Description, ""))
	properties, err := convertJSON[map[string]any](details)
	if err != nil {
		return details, err
	}
	if _, isKnown := properties[key]; !isKnown {
		return details, NewFieldError("changes", "must name only properties of JobDetails")
	}
	properties[key] = value
	return convertJSON[api.JobDetails](properties)
}

func convertJSON[T any](value any) (converted T, err error) {
	encoded, err := json.Marshal(value)
	if err != nil {
		return converted, fmt.Errorf("encode job details: %w", err)
	}
	return decodeJSON[T](encoded)
}
