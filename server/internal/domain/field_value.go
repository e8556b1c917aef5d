package domain

import (
	"regexp"
	"slices"
	"time"

	"fielddispatch/internal/api"
)

// SignatureRequiredKey is the checkbox field that every organization has and that only dispatchers change.
const SignatureRequiredKey = "signature_required"

var plainDecimalPattern = regexp.MustCompile(`^-?[0-9]+(\.[0-9]+)?$`)

// ValidateFieldValue checks a value that actor sets. Nil and "" clear a field of any type.
//
// A worker's value is not checked against the options or the maximum length: the phone checked it against the
// definition that it had, and the office may have changed those since.
func ValidateFieldValue(actor Actor, definitions []api.FieldDefinition, key string, value *string) error {
	index := slices.IndexFunc(definitions, func(definition api.FieldDefinition) bool { return definition.Key == key })
	if index < 0 {
		return NewFieldError("fieldKey", "must be the key of a field definition")
	}
	if key == SignatureRequiredKey && !actor.IsDispatcher() {
		return NewFieldError("fieldKey", "%s can be changed only by a dispatcher", key)
	}
	if GetOrDefault(value, "") == "" {
		return nil
	}
	definition := definitions[index]
	var validator Validator
	validator.checkFieldType(definition, *value)
	maxLength := MaxLongTextLength
	if actor.IsDispatcher() {
		isListed := definition.Type != api.FieldTypePicklist || slices.Contains(definition.Options, *value)
		validator.Check(isListed, key, "must be one of the field's options")
		if definition.Type == api.FieldTypeText {
			maxLength = GetOrDefault(definition.MaxLength, maxLength)
		}
	}
	validator.CheckText(key, *value, maxLength)
	return validator.Err()
}

func (v *Validator) checkFieldType(definition api.FieldDefinition, value string) {
	switch definition.Type {
	case api.FieldTypeNumber:
		v.Check(plainDecimalPattern.MatchString(value), definition.Key, "must be a plain decimal such as -12.5")
	case api.FieldTypeDate:
		_, err := time.Parse(time.DateOnly, value)
		v.Check(err == nil, definition.Key, "must be a date in the form YYYY-MM-DD")
	case api.FieldTypeCheckbox:
		v.Check(value == "true" || value == "false", definition.Key, `must be "true" or "false"`)
	}
}
