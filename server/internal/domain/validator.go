package domain

import (
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"fielddispatch/internal/api"
)

// Text limits, in Unicode code points.
const (
	MaxShortTextLength = 500
	MaxLongTextLength  = 5000
	MaxNoteLength      = 1000
)

// A time outside these years is a client defect, and may not survive conversion between time zones.
const (
	minYear = 1900
	maxYear = 9000
)

// Validator collects the invalid properties of one input. The zero value is ready to use.
type Validator struct {
	fieldErrors []api.FieldError
}

// Check records an error for field unless isValid.
func (v *Validator) Check(isValid bool, field, format string, args ...any) {
	if !isValid {
		v.fieldErrors = append(v.fieldErrors, api.FieldError{Field: field, Message: fmt.Sprintf(format, args...)})
	}
}

// CheckText checks that value is at most maxLength code points long and that PostgreSQL can store it.
func (v *Validator) CheckText(field, value string, maxLength int) {
	v.Check(utf8.RuneCountInString(value) <= maxLength, field, "must be at most %d characters", maxLength)
	v.Check(IsStorableText(value), field, "must be UTF-8 without NUL characters")
}

// CheckRequiredText is CheckText for a value that must not be blank.
func (v *Validator) CheckRequiredText(field, value string, maxLength int) {
	v.Check(!IsBlank(value), field, "must not be blank")
	v.CheckText(field, value, maxLength)
}

// CheckOptionalText is CheckText for a value that may be nil.
func (v *Validator) CheckOptionalText(field string, value *string, maxLength int) {
	if value != nil {
		v.CheckText(field, *value, maxLength)
	}
}

// CheckTime checks that value is present and plausible.
func (v *Validator) CheckTime(field string, value time.Time) {
	v.Check(IsPlausibleTime(value), field, "must be a time between the years %d and %d", minYear, maxYear)
}

// CheckCoordinates checks the optional properties `lat` and `lng`.
func (v *Validator) CheckCoordinates(lat, lng *float64) {
	v.Check(lat == nil || (*lat >= -90 && *lat <= 90), "lat", "must be between -90 and 90")
	v.Check(lng == nil || (*lng >= -180 && *lng <= 180), "lng", "must be between -180 and 180")
	v.Check(lat != nil || lng == nil, "lat", "is required with lng")
	v.Check(lng != nil || lat == nil, "lng", "is required with lat")
}

// Err returns an Error with CodeInvalid that lists the recorded errors, or nil if there are none.
func (v *Validator) Err() error {
	if len(v.fieldErrors) == 0 {
		return nil
	}
	messages := make([]string, len(v.fieldErrors))
	for index, fieldError := range v.fieldErrors {
		messages[index] = fieldError.Field + " " + fieldError.Message
	}
	return &Error{Code: CodeInvalid, Message: strings.Join(messages, "; "), Fields: v.fieldErrors}
}

// IsBlank reports whether value is empty or only white space.
func IsBlank(value string) bool {
	return strings.TrimSpace(value) == ""
}

// IsStorableText reports whether PostgreSQL accepts value as text.
func IsStorableText(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// IsPlausibleTime reports whether value is in the supported range, which excludes the zero time.
func IsPlausibleTime(value time.Time) bool {
	return value.Year() >= minYear && value.Year() <= maxYear
}

// NormalizeTime converts value to UTC and to milliseconds, the precision of the phone's timestamps.
func NormalizeTime(value time.Time) time.Time {
	return value.UTC().Truncate(time.Millisecond)
}

// ClampTime returns the time to store for a client's timestamp: never later than now.
func ClampTime(value, now time.Time) time.Time {
	if value.After(now) {
		return now
	}
	return NormalizeTime(value)
}

// GetOrDefault returns the value that pointer points to, or defaultValue if it is nil.
func GetOrDefault[T any](pointer *T, defaultValue T) T {
	if pointer == nil {
		return defaultValue
	}
	return *pointer
}
