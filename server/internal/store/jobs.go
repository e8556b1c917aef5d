package store

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// CreateJob creates a job on behalf of a dispatcher.
func (s *Store) CreateJob(ctx context.Context, actor domain.Actor, create api.JobCreate) (api.DispatchJob, error) {
	details := domain.GetCreateDetails(create)
	if err := domain.ValidateJobDetails(details); err != nil {
		return api.DispatchJob{}, err
	}
	jobID, err := uuid.NewV7()
	if err != nil {
		return api.DispatchJob{}, err
	}
	err = s.write(ctx, actor, func(tx *writeTx) error {
		if _, err := tx.getAssignee(ctx, create.AssigneeID); err != nil {
			return err
		}
		job := domain.NewJob(actor, jobID, details, create.AssigneeID)
		if err := tx.insertJobs(ctx, []*domain.JobState{job}); err != nil {
			return err
		}
		_, err := tx.setFieldValues(ctx, job, domain.GetOrDefault(create.FieldValues, nil))
		return err
	})
	if err != nil {
		return api.DispatchJob{}, err
	}
	return s.GetDispatchJob(ctx, actor.OrgID, jobID)
}

// UpdateJob edits, assigns, cancels, reopens or completes a job on behalf of a dispatcher.
func (s *Store) UpdateJob(ctx context.Context, actor domain.Actor, jobID uuid.UUID, patch api.JobUpdate) (api.DispatchJob, error) {
	err := s.write(ctx, actor, func(tx *writeTx) error {
		job, err := tx.lockJob(ctx, jobID)
		if err != nil {
			return err
		}
		update, err := tx.resolveJobUpdate(ctx, job, patch)
		if err != nil {
			return err
		}
		reports, err := update.Apply(job)
		if err != nil {
			return err
		}
		tx.queueReports(reports)
		if job.IsChanged && patch.Postcode.IsSpecified() {
			return tx.fillJobCoordinates(ctx, job)
		}
		return nil
	})
	if err != nil {
		return api.DispatchJob{}, err
	}
	return s.GetDispatchJob(ctx, actor.OrgID, jobID)
}

// resolveJobUpdate validates patch and reads the records that it refers to.
func (tx *writeTx) resolveJobUpdate(ctx context.Context, job *domain.JobState, patch api.JobUpdate) (domain.DispatcherUpdate, error) {
	assigneeID := domain.MergeNullable(job.AssigneeID, patch.AssigneeID)
	update := domain.DispatcherUpdate{
		Actor:             tx.actor,
		Now:               tx.now,
		Details:           domain.MergeJobUpdate(job.GetDetails(), patch),
		IsAssigneeChanged: (assigneeID == nil && job.AssigneeID != nil) || (assigneeID != nil && !job.IsAssignedTo(*assigneeID)),
		Status:            (*api.JobStatus)(patch.Status),
	}
	err := domain.ValidateJobDetails(update.Details)
	if err == nil && update.IsAssigneeChanged {
		update.Assignee, err = tx.getAssignee(ctx, assigneeID)
	}
	return update, err
}

// getAssignee returns the account that is to be assigned a job, or nil if workerID is nil.
func (tx *writeTx) getAssignee(ctx context.Context, workerID *uuid.UUID) (*api.Worker, error) {
	if workerID == nil {
		return nil, nil
	}
	worker, err := queryOne(ctx, tx, getWorkerTargets,
		`SELECT `+workerColumns+` FROM workers WHERE id = $1 AND org_id = $2`, workerID, tx.actor.OrgID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, domain.NewNotFoundError("assignee")
	}
	if err != nil {
		return nil, err
	}
	if worker.Role != api.RoleWorker || !worker.IsActive {
		return nil, domain.NewFieldError("assigneeId", "must be an active worker")
	}
	return &worker, nil
}
