package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// JobState is a job inside a write transaction. Rules change it in memory, and the store saves it at commit.
type JobState struct {
	api.JobHeader
	// ClosedAt is when the server recorded the completion or the cancellation.
	ClosedAt *time.Time
	// AssignedWorkerIDs are the current and the former assignees.
	AssignedWorkerIDs []uuid.UUID
	// IsChanged makes the commit save the job, raise its version and deliver it to its assignee.
	IsChanged bool
}

var workerTransitions = map[api.JobStatus][]api.JobStatus{
	api.JobStatusAssigned: {api.JobStatusEnRoute},
	api.JobStatusEnRoute:  {api.JobStatusOnSite},
	api.JobStatusOnSite:   {api.JobStatusPaused, api.JobStatusCompleted},
	api.JobStatusPaused:   {api.JobStatusOnSite},
}

// IsWorkerTransition reports whether a worker may move a job from one status to the other.
func IsWorkerTransition(from, to api.JobStatus) bool {
	return slices.Contains(workerTransitions[from], to)
}

// NewJob returns an unsaved job with the status Assigned. The store numbers it.
func NewJob(actor Actor, id uuid.UUID, details api.JobDetails, assigneeID *uuid.UUID) *JobState {
	job := &JobState{JobHeader: api.JobHeader{
		ID:             id,
		OrgID:          actor.OrgID,
		AssigneeID:     assigneeID,
		Status:         api.JobStatusAssigned,
		CreatedInField: !actor.IsDispatcher(),
	}}
	if assigneeID != nil {
		job.AssignedWorkerIDs = []uuid.UUID{*assigneeID}
	}
	job.SetDetails(details)
	return job
}

// MarkChanged records a change to the job or to one of its child records.
func (j *JobState) MarkChanged() {
	j.IsChanged = true
}

// GetNextVersion returns the job's version after the transaction.
func (j *JobState) GetNextVersion() int {
	if j.IsChanged {
		return j.Version + 1
	}
	return j.Version
}

// IsActive reports whether the job is neither completed nor cancelled.
func (j *JobState) IsActive() bool {
	return j.Status != api.JobStatusCompleted && j.Status != api.JobStatusCancelled
}

// IsAssignedTo reports whether workerID is the current assignee.
func (j *JobState) IsAssignedTo(workerID uuid.UUID) bool {
	return j.AssigneeID != nil && *j.AssigneeID == workerID
}

// WasEverAssignedTo reports whether workerID is or was the assignee.
func (j *JobState) WasEverAssignedTo(workerID uuid.UUID) bool {
	return slices.Contains(j.AssignedWorkerIDs, workerID)
}

// CheckActive returns CodeJobClosed for a completed or cancelled job.
func (j *JobState) CheckActive() error {
	if !j.IsActive() {
		return Errorf(CodeJobClosed, "the job is %s and read-only", j.Status)
	}
	return nil
}

// CheckAssignedTo returns CodeReassigned unless workerID is the current assignee.
func (j *JobState) CheckAssignedTo(workerID uuid.UUID) error {
	if !j.IsAssignedTo(workerID) {
		return Errorf(CodeReassigned, "the job is no longer assigned to the sender")
	}
	return nil
}

// CheckEditableBy returns an error unless the job is workerID's and active.
func (j *JobState) CheckEditableBy(workerID uuid.UUID) error {
	if err := j.CheckAssignedTo(workerID); err != nil {
		return err
	}
	return j.CheckActive()
}

// SetStatus records a status change that happened at occurredAt and reaches the server now.
func (j *JobState) SetStatus(status api.JobStatus, occurredAt, now time.Time) {
	j.Status, j.CompletedAt, j.ClosedAt = status, nil, nil
	if status == api.JobStatusCompleted {
		j.CompletedAt = &occurredAt
	}
	if !j.IsActive() {
		j.ClosedAt = &now
	}
	j.MarkChanged()
}
