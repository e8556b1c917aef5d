package events

import (
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

func subscribe(hub *Hub, orgID uuid.UUID, role api.Role) *Subscription {
	return hub.Subscribe(domain.Session{ID: uuid.New(), Actor: domain.Actor{WorkerID: uuid.New(), OrgID: orgID, Role: role}})
}

func requireBufferedEvents(t *testing.T, subscription *Subscription, expected ...api.EventType) {
	t.Helper()
	var actual []api.EventType
	for len(subscription.Events()) > 0 {
		actual = append(actual, (<-subscription.Events()).Type)
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Fatalf("events differ (-expected +actual):\n%s", diff)
	}
}

func requireClosed(t *testing.T, subscription *Subscription, expected CloseReason) {
	t.Helper()
	for len(subscription.Events()) > 0 {
		<-subscription.Events()
	}
	select {
	case <-subscription.Events():
	default:
		t.Fatal("the subscription is open")
	}
	if subscription.CloseReason() != expected {
		t.Fatalf("close reason = %d, expected %d", subscription.CloseReason(), expected)
	}
}

func TestAPhoneGetsOnlyItsOwnSyncEvents(t *testing.T) {
	hub, orgID := NewHub(), uuid.New()
	phone, colleague := subscribe(hub, orgID, api.RoleWorker), subscribe(hub, orgID, api.RoleWorker)

	hub.Deliver(NewJobMessage(orgID, uuid.New()))
	hub.Deliver(NewLocationMessage(orgID, api.WorkerLocation{WorkerID: phone.actor.WorkerID}))
	hub.Deliver(NewSyncMessage(phone.actor.WorkerID))

	requireBufferedEvents(t, phone, api.EventTypeSync)
	requireBufferedEvents(t, colleague)
}

func TestAnOrganizationEventReachesItsPhonesAsASyncEvent(t *testing.T) {
	hub, orgID := NewHub(), uuid.New()
	phone, console := subscribe(hub, orgID, api.RoleWorker), subscribe(hub, orgID, api.RoleDispatcher)
	foreignPhone := subscribe(hub, uuid.New(), api.RoleWorker)

	hub.Deliver(NewOrganizationMessage(orgID))

	requireBufferedEvents(t, phone, api.EventTypeSync)
	requireBufferedEvents(t, console, api.EventTypeOrganization)
	requireBufferedEvents(t, foreignPhone)
}

func TestABurstOfSyncEventsBecomesOneAndKeepsThePhoneSubscribed(t *testing.T) {
	hub := NewHub()
	phone := subscribe(hub, uuid.New(), api.RoleWorker)

	for range 2 {
		for range 100 {
			hub.Deliver(NewSyncMessage(phone.actor.WorkerID))
		}
		requireBufferedEvents(t, phone, api.EventTypeSync)
	}
}

func TestASlowDispatcherIsDroppedWithoutDelayingAnother(t *testing.T) {
	hub, orgID := NewHub(), uuid.New()
	slow, fast := subscribe(hub, orgID, api.RoleDispatcher), subscribe(hub, orgID, api.RoleDispatcher)

	for range dispatcherBufferSize + 1 {
		hub.Deliver(NewJobMessage(orgID, uuid.New()))
		requireBufferedEvents(t, fast, api.EventTypeJob)
	}

	requireClosed(t, slow, CloseReasonTooSlow)
}

func TestARevocationEndsOnlyItsSession(t *testing.T) {
	hub, orgID := NewHub(), uuid.New()
	revoked, other := subscribe(hub, orgID, api.RoleWorker), subscribe(hub, orgID, api.RoleWorker)

	hub.Deliver(NewRevocationMessage(revoked.sessionID))
	hub.Unsubscribe(revoked)

	requireClosed(t, revoked, CloseReasonRevoked)
	if diff := cmp.Diff([]uuid.UUID{other.sessionID}, hub.ListSessionIDs()); diff != "" {
		t.Fatal(diff)
	}
}

func TestAClosedHubEndsCurrentAndLaterSubscriptions(t *testing.T) {
	hub := NewHub()
	current := subscribe(hub, uuid.New(), api.RoleWorker)

	hub.Close()

	requireClosed(t, current, CloseReasonShutdown)
	requireClosed(t, subscribe(hub, uuid.New(), api.RoleWorker), CloseReasonShutdown)
}
