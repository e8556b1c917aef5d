package store

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

const selectFieldValues = `SELECT job_id, field_key, value, updated_at FROM field_values`

func getFieldValueTargets(value *api.FieldValue) []any {
	return []any{&value.JobID, &value.FieldKey, &value.Value, &value.UpdatedAt}
}

func compareFieldKeys(first, second api.FieldValue) int {
	return cmp.Compare(first.FieldKey, second.FieldKey)
}

// SetFieldValue sets a field of an active job on behalf of a dispatcher.
func (s *Store) SetFieldValue(
	ctx context.Context, actor domain.Actor, jobID uuid.UUID, input api.FieldValueCreate,
) (api.FieldValue, error) {
	var value api.FieldValue
	err := s.write(ctx, actor, func(tx *writeTx) error {
		job, err := tx.lockJob(ctx, jobID)
		if err != nil {
			return err
		}
		if err := job.CheckActive(); err != nil {
			return err
		}
		values, err := tx.setFieldValues(ctx, job, []api.FieldValueCreate{input})
		if err == nil {
			value = values[0]
		}
		return err
	})
	return value, err
}

// setFieldValues validates and stores a dispatcher's values.
func (tx *writeTx) setFieldValues(
	ctx context.Context, job *domain.JobState, inputs []api.FieldValueCreate,
) ([]api.FieldValue, error) {
	if len(inputs) == 0 {
		return nil, nil
	}
	definitions, err := queryAll(ctx, tx, getFieldDefinitionTargets, selectFieldDefinitions, tx.actor.OrgID)
	if err != nil {
		return nil, err
	}
	values := make([]api.FieldValue, len(inputs))
	isKeySet := map[string]bool{}
	for index, input := range inputs {
		if err := domain.ValidateFieldValue(tx.actor, definitions, input.FieldKey, input.Value); err != nil {
			return nil, err
		}
		if isKeySet[input.FieldKey] {
			return nil, domain.NewFieldError("fieldValues", "must not repeat the key %s", input.FieldKey)
		}
		isKeySet[input.FieldKey] = true
		values[index] = api.FieldValue{JobID: job.ID, FieldKey: input.FieldKey, Value: input.Value, UpdatedAt: tx.now}
	}
	tx.queueFieldValues(values)
	job.MarkChanged()
	return values, nil
}

// queueFieldValues stores values, of which no two have the same job and key.
func (tx *writeTx) queueFieldValues(values []api.FieldValue) {
	if len(values) == 0 {
		return
	}
	count := len(values)
	jobIDs, keys, texts, times := make([]uuid.UUID, count), make([]string, count), make([]*string, count), make([]time.Time, count)
	for index, value := range values {
		jobIDs[index], keys[index], texts[index], times[index] = value.JobID, value.FieldKey, value.Value, value.UpdatedAt
	}
	tx.queue(`
		INSERT INTO field_values (job_id, field_key, value, updated_at)
		SELECT * FROM unnest($1::uuid[], $2::text[], $3::text[], $4::timestamptz[])
		ON CONFLICT (job_id, field_key) DO UPDATE SET value = excluded.value, updated_at = excluded.updated_at`,
		jobIDs, keys, texts, times)
}
