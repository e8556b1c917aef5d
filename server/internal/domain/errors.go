// Package domain holds the product's rules as pure functions over the API models.
package domain

import (
	"errors"
	"fmt"
	"net/http"
	"time"

	"fielddispatch/internal/api"
)

// Code is the stable, machine-readable cause of an Error. It is the `code` of a problem details reply.
type Code string

// Codes that are also the reason of a rejected outbox entry.
const (
	CodeInvalid        = Code(api.RejectionReasonInvalid)
	CodeNotFound       = Code(api.RejectionReasonNotFound)
	CodeStatusConflict = Code(api.RejectionReasonStatusConflict)
	CodeReassigned     = Code(api.RejectionReasonReassigned)
	CodeStaleValue     = Code(api.RejectionReasonStaleValue)
	CodeJobClosed      = Code(api.RejectionReasonJobClosed)
	CodeDocumentLocked = Code(api.RejectionReasonDocumentLocked)
	CodePhotoLimit     = Code(api.RejectionReasonPhotoLimit)
)

// Codes of whole requests.
const (
	CodeMalformed        Code = "malformed"
	CodeUnauthenticated  Code = "unauthenticated"
	CodeForbidden        Code = "forbidden"
	CodeMethodNotAllowed Code = "method_not_allowed"
	CodeConflict         Code = "conflict"
	CodeEpochChanged     Code = "epoch_changed"
	CodeTooLarge         Code = "too_large"
	CodeRateLimited      Code = "rate_limited"
	CodeUnavailable      Code = "unavailable"
	CodeInternal         Code = "internal"
)

// Error is a failure whose Message is safe to send to the client.
type Error struct {
	Code       Code
	Message    string
	Fields     []api.FieldError
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Message + ": " + e.Cause.Error()
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.Cause }

// Errorf returns an Error with a formatted message.
func Errorf(code Code, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewNotFoundError reports that the organization has no such record.
func NewNotFoundError(recordName string) error {
	return Errorf(CodeNotFound, "%s not found", recordName)
}

// NewFieldError reports one invalid property. The message follows the property's path: "must not be blank".
func NewFieldError(field, format string, args ...any) error {
	var validator Validator
	validator.Check(false, field, format, args...)
	return validator.Err()
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code Code) bool {
	coded, ok := errors.AsType[*Error](err)
	return ok && coded.Code == code
}

// HTTPStatus returns the status of a reply, or the statusCode of an outbox result, with this code.
func (c Code) HTTPStatus() int {
	switch c {
	case CodeMalformed:
		return http.StatusBadRequest
	case CodeUnauthenticated:
		return http.StatusUnauthorized
	case CodeForbidden:
		return http.StatusForbidden
	case CodeNotFound:
		return http.StatusNotFound
	case CodeMethodNotAllowed:
		return http.StatusMethodNotAllowed
	case CodeConflict, CodeStatusConflict, CodeReassigned, CodeStaleValue, CodeJobClosed, CodeDocumentLocked, CodePhotoLimit:
		return http.StatusConflict
	case CodeEpochChanged:
		return http.StatusPreconditionFailed
	case CodeTooLarge:
		return http.StatusRequestEntityTooLarge
	case CodeInvalid:
		return http.StatusUnprocessableEntity
	case CodeRateLimited:
		return http.StatusTooManyRequests
	case CodeUnavailable:
		return http.StatusServiceUnavailable
	default:
		return http.StatusInternalServerError
	}
}
