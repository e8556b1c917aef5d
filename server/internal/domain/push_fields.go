package domain

import (
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// FieldRef identifies one field of one job.
type FieldRef struct {
	JobID uuid.UUID
	Key   string
}

// FieldPush is the field state of a Push.
type FieldPush struct {
	Definitions []api.FieldDefinition
	// UpdatedAt holds the time of each value that the jobs have.
	UpdatedAt map[FieldRef]time.Time
	Changed   map[FieldRef]api.FieldValue
}

// applyFieldValue lets the last writer win. It compares the timestamp as sent and stores it clamped,
// so a phone whose clock is fast cannot block later edits.
func (p *Push) applyFieldValue(entry Entry, job *JobState, _ *api.OutboxResult) error {
	payload, err := DecodePayload[api.FieldValuePayload](entry)
	if err != nil {
		return err
	}
	var validator Validator
	validator.CheckTime("updatedAt", payload.UpdatedAt)
	if err := validator.Err(); err != nil {
		return err
	}
	if err := ValidateFieldValue(p.Actor, p.Fields.Definitions, payload.FieldKey, payload.Value); err != nil {
		return err
	}
	if err := job.CheckEditableBy(p.Actor.WorkerID); err != nil {
		return err
	}
	field := FieldRef{JobID: job.ID, Key: payload.FieldKey}
	if !payload.UpdatedAt.After(p.Fields.UpdatedAt[field]) {
		return Errorf(CodeStaleValue, "updatedAt is not later than that of the stored value")
	}
	updatedAt := ClampTime(payload.UpdatedAt, p.Now)
	p.Fields.UpdatedAt[field] = updatedAt
	p.Fields.Changed[field] = api.FieldValue{JobID: job.ID, FieldKey: field.Key, Value: payload.Value, UpdatedAt: updatedAt}
	job.MarkChanged()
	return nil
}
