package domain

import (
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
)

// DefaultPageSize is the length of a page if the request has no `limit`.
const DefaultPageSize = 50

// PageCursor is the sort key of the last record of a page, in a list that is ordered by a time and then by id.
type PageCursor struct {
	Time time.Time
	ID   uuid.UUID
}

// Encode returns the opaque form that ParsePageCursor accepts.
func (c PageCursor) Encode() string {
	return strconv.FormatInt(c.Time.UnixMicro(), 10) + "_" + c.ID.String()
}

// ParsePageCursor returns nil, which means the first page, if encoded is nil or empty.
func ParsePageCursor(encoded *string) (*PageCursor, error) {
	if GetOrDefault(encoded, "") == "" {
		return nil, nil
	}
	timeText, idText, _ := strings.Cut(*encoded, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	cursor := PageCursor{Time: time.UnixMicro(microseconds).UTC(), ID: id}
	if timeErr != nil || idErr != nil || !IsPlausibleTime(cursor.Time) {
		return nil, NewFieldError("cursor", "must be the nextCursor of a previous page")
	}
	return &cursor, nil
}
