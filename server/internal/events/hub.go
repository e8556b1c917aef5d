package events

import (
	"sync"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
)

// A dispatcher receives every position and job change of an organization; a phone only sync events.
const (
	dispatcherBufferSize = 4096
	workerBufferSize     = 1
)

// CloseReason says why the Hub ended a subscription.
type CloseReason int

// The reasons for which a subscription ends.
const (
	CloseReasonUnsubscribed CloseReason = iota
	CloseReasonRevoked
	CloseReasonTooSlow
	CloseReasonShutdown
)

// Subscription is one client's stream of events.
type Subscription struct {
	sessionID   uuid.UUID
	actor       domain.Actor
	events      chan api.Event
	closeReason CloseReason
}

// Events returns the stream, which is closed when the subscription ends.
func (s *Subscription) Events() <-chan api.Event { return s.events }

// CloseReason is valid once Events is closed.
func (s *Subscription) CloseReason() CloseReason { return s.closeReason }

func (s *Subscription) topic() uuid.UUID {
	if s.actor.IsDispatcher() {
		return s.actor.OrgID
	}
	return s.actor.WorkerID
}

type subscriptionSet map[*Subscription]struct{}

// Hub fans messages out to this instance's subscriptions. It never blocks on one.
type Hub struct {
	mutex         sync.Mutex
	subscriptions subscriptionSet
	byTopic       map[uuid.UUID]subscriptionSet
	isClosed      bool
}

// NewHub returns an empty Hub.
func NewHub() *Hub {
	return &Hub{subscriptions: subscriptionSet{}, byTopic: map[uuid.UUID]subscriptionSet{}}
}

// Subscribe starts a stream of the events that session may see.
func (h *Hub) Subscribe(session domain.Session) *Subscription {
	bufferSize := workerBufferSize
	if session.Actor.IsDispatcher() {
		bufferSize = dispatcherBufferSize
	}
	subscription := &Subscription{sessionID: session.ID, actor: session.Actor, events: make(chan api.Event, bufferSize)}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	topic := subscription.topic()
	if h.byTopic[topic] == nil {
		h.byTopic[topic] = subscriptionSet{}
	}
	h.byTopic[topic][subscription] = struct{}{}
	h.subscriptions[subscription] = struct{}{}
	if h.isClosed {
		h.remove(subscription, CloseReasonShutdown)
	}
	return subscription
}

// Unsubscribe ends a subscription, unless it has already ended.
func (h *Hub) Unsubscribe(subscription *Subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.remove(subscription, CloseReasonUnsubscribed)
}

// Deliver passes message to its audience on this instance.
func (h *Hub) Deliver(message Message) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	switch {
	case message.RevokedSessionID != uuid.Nil:
		for subscription := range h.subscriptions {
			if subscription.sessionID == message.RevokedSessionID {
				h.remove(subscription, CloseReasonRevoked)
			}
		}
	case message.Topic == uuid.Nil:
		h.sendToAll(h.subscriptions, message.Event)
	default:
		h.sendToAll(h.byTopic[message.Topic], message.Event)
		if message.Event.Type == api.EventTypeOrganization {
			h.sendSyncToPhones(message.Topic)
		}
	}
}

// ListSessionIDs returns the session of each subscription.
func (h *Hub) ListSessionIDs() []uuid.UUID {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	sessionIDs := make([]uuid.UUID, 0, len(h.subscriptions))
	for subscription := range h.subscriptions {
		sessionIDs = append(sessionIDs, subscription.sessionID)
	}
	return sessionIDs
}

// CountSubscriptions returns the number of open subscriptions.
func (h *Hub) CountSubscriptions() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.subscriptions)
}

// Close ends every current and later subscription.
func (h *Hub) Close() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isClosed = true
	for subscription := range h.subscriptions {
		h.remove(subscription, CloseReasonShutdown)
	}
}

func (h *Hub) sendSyncToPhones(orgID uuid.UUID) {
	for subscription := range h.subscriptions {
		if subscription.actor.OrgID == orgID && !subscription.actor.IsDispatcher() {
			h.send(subscription, api.Event{Type: api.EventTypeSync})
		}
	}
}

func (h *Hub) sendToAll(subscriptions subscriptionSet, event api.Event) {
	for subscription := range subscriptions {
		h.send(subscription, event)
	}
}

// send drops a dispatcher whose buffer is full. A phone's full buffer already holds a sync event, which covers this one.
func (h *Hub) send(subscription *Subscription, event api.Event) {
	select {
	case subscription.events <- event:
	default:
		if subscription.actor.IsDispatcher() {
			h.remove(subscription, CloseReasonTooSlow)
		}
	}
}

func (h *Hub) remove(subscription *Subscription, reason CloseReason) {
	if _, isOpen := h.subscriptions[subscription]; !isOpen {
		return
	}
	delete(h.subscriptions, subscription)
	topic := subscription.topic()
	delete(h.byTopic[topic], subscription)
	if len(h.byTopic[topic]) == 0 {
		delete(h.byTopic, topic)
	}
	subscription.closeReason = reason
	close(subscription.events)
}
