package domain

import (
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// RejectedChange is an outbox entry or an upload that was not applied, kept for the dispatchers to read.
type RejectedChange struct {
	ID uuid.UUID
	// JobID is nil if the organization has no such job.
	JobID  *uuid.UUID
	Entity string
	Op     string
	// Payload is a JSON object.
	Payload json.RawMessage
	Reason  api.RejectionReason
	// FileKey and ContentType locate the image of an upload.
	FileKey     *string
	ContentType *string
	CreatedAt   time.Time
}
