package domain

import (
	"strings"

	"fielddispatch/internal/api"
)

// NewFieldDefinition returns a valid, unsaved definition. The store assigns its id and position.
func NewFieldDefinition(input api.FieldDefinitionCreate) (api.FieldDefinition, error) {
	return normalizeFieldDefinition(api.FieldDefinition{
		Key:       input.Key,
		Label:     input.Label,
		Type:      input.Type,
		Options:   GetOrDefault(input.Options, nil),
		Required:  GetOrDefault(input.Required, false),
		MaxLength: input.MaxLength,
	})
}

// MergeFieldDefinition returns definition with the properties that update has.
func MergeFieldDefinition(definition api.FieldDefinition, update api.FieldDefinitionUpdate) (api.FieldDefinition, error) {
	definition.Label = GetOrDefault(update.Label, definition.Label)
	definition.Options = GetOrDefault(update.Options, definition.Options)
	definition.Required = GetOrDefault(update.Required, definition.Required)
	definition.MaxLength = MergeNullable(definition.MaxLength, update.MaxLength)
	definition.Position = GetOrDefault(update.Position, definition.Position)
	definition.IsArchived = GetOrDefault(update.IsArchived, definition.IsArchived)
	return normalizeFieldDefinition(definition)
}

// normalizeFieldDefinition trims and validates definition, and drops the properties that its type does not use.
func normalizeFieldDefinition(definition api.FieldDefinition) (api.FieldDefinition, error) {
	var validator Validator
	definition.Label = strings.TrimSpace(definition.Label)
	validator.CheckRequiredText("label", definition.Label, MaxShortTextLength)

	if definition.Type == api.FieldTypePicklist {
		definition.Options = validator.normalizeOptions(definition.Options)
	} else {
		definition.Options = []string{}
	}
	if definition.Type != api.FieldTypeText {
		definition.MaxLength = nil
	}
	if definition.Key == SignatureRequiredKey {
		validator.Check(!definition.Required, "required", "must be false for %s", SignatureRequiredKey)
		validator.Check(!definition.IsArchived, "isArchived", "must be false for %s", SignatureRequiredKey)
	}
	return definition, validator.Err()
}

func (v *Validator) normalizeOptions(options []string) []string {
	trimmedOptions := make([]string, len(options))
	distinctOptions := make(map[string]bool, len(options))
	for index, option := range options {
		trimmedOptions[index] = strings.TrimSpace(option)
		distinctOptions[trimmedOptions[index]] = true
	}
	v.Check(len(options) > 0, "options", "must have at least one option for a pick list")
	v.Check(!distinctOptions[""], "options", "must not have a blank option")
	v.Check(len(distinctOptions) == len(options), "options", "must not have the same option twice")
	return trimmedOptions
}
