package testsupport

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
)

// Pull returns the page after cursor. An empty cursor starts a full pull.
func (c *Client) Pull(cursor string) api.SyncPage {
	c.server.t.Helper()
	return Decode[api.SyncPage](c.Get("/sync?since="+cursor), http.StatusOK)
}

// Push sends entries in one batch and returns their results.
func (c *Client) Push(entries ...Object) []api.OutboxResult {
	c.server.t.Helper()
	return Decode[api.OutboxResults](c.Post("/sync/outbox", Object{"entries": entries}), http.StatusOK).Results
}

// RequireAccepted pushes entries, and stops the test unless all are accepted.
func (c *Client) RequireAccepted(entries ...Object) []api.OutboxResult {
	c.server.t.Helper()
	results := c.Push(entries...)
	for index, result := range results {
		if result.Result != api.OutboxResultResultAccepted {
			c.server.t.Fatalf("entry %d was rejected as %s: %s", index, *result.Reason, *result.Detail)
		}
	}
	return results
}

// RequireRejected pushes entry, and stops the test unless it is rejected for the expected reason.
func (c *Client) RequireRejected(entry Object, expected api.RejectionReason) api.OutboxResult {
	c.server.t.Helper()
	result := c.Push(entry)[0]
	RequireEqual(c.server.t, result.Reason, &expected)
	return result
}

// BuildEntry returns an outbox entry with a new id.
func BuildEntry(entity api.OutboxEntity, op api.OutboxOperation, recordID uuid.UUID, payload any) Object {
	return Object{"id": uuid.New(), "entity": entity, "op": op, "recordId": recordID, "payload": payload, "createdAt": time.Now()}
}

// BuildStatusEntry returns the entry of a status change.
func BuildStatusEntry(jobID uuid.UUID, from, to api.JobStatus, occurredAt time.Time) Object {
	payload := Object{"jobId": jobID, "note": "", "statusFrom": from, "statusTo": to, "createdAt": occurredAt}
	return BuildEntry(api.OutboxEntityProgressReport, api.OutboxOperationCreate, uuid.New(), payload)
}

// BuildNoteEntry returns the entry of a note.
func BuildNoteEntry(jobID uuid.UUID, note string) Object {
	payload := Object{"jobId": jobID, "note": note, "statusFrom": api.JobStatusAssigned, "createdAt": time.Now()}
	return BuildEntry(api.OutboxEntityProgressReport, api.OutboxOperationCreate, uuid.New(), payload)
}
