package store

import (
	"context"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// ListFieldDefinitions returns an organization's definitions in form order, archived ones included.
func (s *Store) ListFieldDefinitions(ctx context.Context, orgID uuid.UUID) ([]api.FieldDefinition, error) {
	return queryAll(ctx, s.pool, getFieldDefinitionTargets, selectFieldDefinitions, orgID)
}

// CreateFieldDefinition adds a definition at the end of the form.
func (s *Store) CreateFieldDefinition(ctx context.Context, actor domain.Actor, input api.FieldDefinitionCreate) (api.FieldDefinition, error) {
	definition, err := domain.NewFieldDefinition(input)
	if err != nil {
		return definition, err
	}
	err = s.write(ctx, actor, func(tx *writeTx) (err error) {
		tx.markOrganizationChanged()
		definition, err = queryOne(ctx, tx, getFieldDefinitionTargets, `
			INSERT INTO field_definitions (org_id, key, label, type, options, required, max_length, position)
			VALUES ($1, $2, $3, $4, $5, $6, $7,
				(SELECT coalesce(max(position) + 1, 0) FROM field_definitions WHERE org_id = $1))
			RETURNING `+fieldDefinitionColumns,
			actor.OrgID, definition.Key, definition.Label, definition.Type, definition.Options, definition.Required,
			definition.MaxLength)
		return err
	})
	if isConstraintViolation(err, "field_definitions_key_key") {
		err = domain.Errorf(domain.CodeConflict, "a field with the key %q already exists", input.Key)
	}
	return definition, err
}

// UpdateFieldDefinition changes the properties that update has.
func (s *Store) UpdateFieldDefinition(ctx context.Context, actor domain.Actor, id uuid.UUID, update api.FieldDefinitionUpdate) (api.FieldDefinition, error) {
	var definition api.FieldDefinition
	err := s.write(ctx, actor, func(tx *writeTx) error {
		stored, err := queryOne(ctx, tx, getFieldDefinitionTargets,
			`SELECT `+fieldDefinitionColumns+` FROM field_definitions WHERE id = $1 AND org_id = $2 FOR UPDATE`, id, actor.OrgID)
		if err != nil {
			return mapNoRows(err, "field definition")
		}
		if definition, err = domain.MergeFieldDefinition(stored, update); err != nil {
			return err
		}
		tx.queue(`
			UPDATE field_definitions SET label = $2, options = $3, required = $4, max_length = $5, position = $6, is_archived = $7
			WHERE id = $1`,
			id, definition.Label, definition.Options, definition.Required, definition.MaxLength, definition.Position,
			definition.IsArchived)
		tx.markOrganizationChanged()
		return nil
	})
	return definition, err
}
