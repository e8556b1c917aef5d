package domain

import (
	"time"

	"fielddispatch/internal/api"
)

// PhotoChange is a new caption or a deletion. It may arrive before its photo's upload.
type PhotoChange struct {
	RecordRef
	Caption    *string
	IsDeletion bool
	// CreatedAt is the photo's time until the upload brings the real one.
	CreatedAt time.Time
}

// PhotoPush is the photo state of a Push.
type PhotoPush struct {
	// Changes are in the order of their entries.
	Changes []PhotoChange
}

// applyPhotoChange has no conflict: like the upload, it is accepted whatever the job's status and assignee now are.
func (p *Push) applyPhotoChange(entry Entry, job *JobState, _ *api.OutboxResult) error {
	payload, err := DecodePayload[api.PhotoPayload](entry)
	if err != nil {
		return err
	}
	change := PhotoChange{
		RecordRef:  RecordRef{JobID: job.ID, ID: entry.RecordID},
		Caption:    NormalizeCaption(GetOrDefault(payload.Caption, "")),
		IsDeletion: entry.Op == api.OutboxOperationDelete,
		CreatedAt:  ClampTime(entry.CreatedAt, p.Now),
	}
	var validator Validator
	validator.CheckOptionalText("caption", change.Caption, MaxShortTextLength)
	if err := validator.Err(); err != nil {
		return err
	}
	p.Photos.Changes = append(p.Photos.Changes, change)
	job.MarkChanged()
	return nil
}
