// Package events delivers live events to WebSocket clients on every server instance.
//
// A Publisher sends messages by NOTIFY, Listen receives them on each instance, and a Hub fans them out.
// Delivery is best effort: an event only tells a client to make a request that it would make later anyway.
package events

import (
	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

const notificationChannel = "fielddispatch_events"

// Message is an event with its audience, or the revocation of a session.
type Message struct {
	// Topic is a worker's id for that worker's phones, an organization's id for its dispatchers,
	// and zero for every client.
	Topic            uuid.UUID `json:"topic,omitzero"`
	Event            api.Event `json:"event,omitzero"`
	RevokedSessionID uuid.UUID `json:"revokedSessionId,omitzero"`
}

// NewSyncMessage asks the clients of topic to pull or reload.
func NewSyncMessage(topic uuid.UUID) Message {
	return Message{Topic: topic, Event: api.Event{Type: api.EventTypeSync}}
}

// NewJobMessage tells an organization's dispatchers that a job changed.
func NewJobMessage(orgID, jobID uuid.UUID) Message {
	return Message{Topic: orgID, Event: api.Event{Type: api.EventTypeJob, JobID: &jobID}}
}

// NewWorkerMessage tells an organization's dispatchers that an account, its sharing or its sync state changed.
func NewWorkerMessage(orgID, workerID uuid.UUID) Message {
	return Message{Topic: orgID, Event: api.Event{Type: api.EventTypeWorker, WorkerID: &workerID}}
}

// NewLocationMessage sends a worker's latest position to an organization's dispatchers.
func NewLocationMessage(orgID uuid.UUID, location api.WorkerLocation) Message {
	event := api.Event{Type: api.EventTypeLocation, WorkerID: &location.WorkerID, Location: &location}
	return Message{Topic: orgID, Event: event}
}

// NewOrganizationMessage tells an organization's dispatchers that its settings, definitions or price list changed.
// The organization's phones receive it as a sync event.
func NewOrganizationMessage(orgID uuid.UUID) Message {
	return Message{Topic: orgID, Event: api.Event{Type: api.EventTypeOrganization}}
}

// NewRevocationMessage disconnects the clients of a session.
func NewRevocationMessage(sessionID uuid.UUID) Message {
	return Message{RevokedSessionID: sessionID}
}
