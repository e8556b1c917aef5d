package events_test

import (
	"log/slog"
	"testing"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/events"
	"fielddispatch/internal/testsupport"
)

func TestMessagesBeyondOneNotifyPayloadArriveInOrder(t *testing.T) {
	server := testsupport.StartServer(t)
	company := server.CreateCompany()
	console := company.Dispatcher.OpenEvents()
	publisher := events.NewPublisher(server.Store.Pool(), slog.Default())

	jobIDs := make([]uuid.UUID, 500)
	for index := range jobIDs {
		jobIDs[index] = uuid.New()
		publisher.Publish(events.NewJobMessage(company.ID, jobIDs[index]))
	}

	for _, jobID := range jobIDs {
		testsupport.RequireEqual(t, console.WaitForEvent(api.EventTypeJob).JobID, &jobID)
	}
}
