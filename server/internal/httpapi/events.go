package httpapi

import (
	"context"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"fielddispatch/internal/api"
	"fielddispatch/internal/auth"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/events"
)

const (
	authenticationTimeout = 10 * time.Second
	socketWriteTimeout    = 10 * time.Second
	heartbeatInterval     = 30 * time.Second
	// pongTimeout drops a client that has missed two pings.
	pongTimeout         = 2*heartbeatInterval + socketWriteTimeout
	maxClientFrameBytes = 4096

	closeCodeUnauthenticated = 4401
)

var closeCodes = map[events.CloseReason]int{
	events.CloseReasonUnsubscribed: websocket.CloseNormalClosure,
	events.CloseReasonRevoked:      closeCodeUnauthenticated,
	events.CloseReasonTooSlow:      websocket.CloseTryAgainLater,
	events.CloseReasonShutdown:     websocket.CloseGoingAway,
}

// Small buffers, and write buffers that are held only during a write, keep an idle socket cheap.
var upgrader = websocket.Upgrader{
	HandshakeTimeout: socketWriteTimeout,
	ReadBufferSize:   512,
	WriteBufferSize:  512,
	WriteBufferPool:  &sync.Pool{},
	// OpenEvents has checked the origin.
	CheckOrigin: func(*http.Request) bool { return true },
}

// upgradeResponse takes over the connection instead of writing a reply.
type upgradeResponse func(w http.ResponseWriter)

func (upgrade upgradeResponse) VisitOpenEventsResponse(w http.ResponseWriter) error {
	upgrade(w)
	return nil
}

func (s *Server) OpenEvents(ctx context.Context, _ api.OpenEventsRequestObject) (api.OpenEventsResponseObject, error) {
	request := getExchange(ctx).request
	if err := s.options.Browsers.checkOrigin(request); err != nil {
		return nil, err
	}
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, domain.Errorf(domain.CodeMalformed, "the request is not a WebSocket handshake")
	}
	cookieToken := getSocketCookieToken(request)
	return upgradeResponse(func(w http.ResponseWriter) {
		// An HTTP shutdown does not wait for a hijacked connection, so it is counted from before the upgrade.
		s.sockets.Add(1)
		defer s.sockets.Done()
		// Upgrade replies to a failed handshake itself.
		if socket, err := upgrader.Upgrade(w, request, nil); err == nil {
			// Returning from the handler frees the HTTP connection's buffers and its grown stack.
			s.sockets.Go(func() { s.serveSocket(socket, cookieToken) })
		}
	}), nil
}

// CloseSockets tells every WebSocket client that the server is stopping, and waits until they are closed.
func (s *Server) CloseSockets() {
	s.hub.Close()
	s.sockets.Wait()
}

func (s *Server) serveSocket(socket *websocket.Conn, cookieToken string) {
	socket.SetReadLimit(maxClientFrameBytes)
	session, err := s.authenticateSocket(socket, cookieToken)
	switch {
	case domain.HasCode(err, domain.CodeUnauthenticated):
		closeSocket(socket, closeCodeUnauthenticated)
	case err != nil:
		closeSocket(socket, websocket.CloseTryAgainLater)
	default:
		subscription := s.hub.Subscribe(session)
		s.sockets.Go(func() {
			closeSocket(socket, writeEvents(socket, subscription))
		})
		discardFrames(socket)
		s.hub.Unsubscribe(subscription)
	}
}

func (s *Server) authenticateSocket(socket *websocket.Conn, cookieToken string) (domain.Session, error) {
	ctx, cancel := context.WithTimeout(context.Background(), 2*authenticationTimeout)
	defer cancel()
	if cookieToken != "" {
		return s.store.GetCookieSession(ctx, auth.HashToken(cookieToken))
	}
	if err := socket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return domain.Session{}, err
	}
	var frame api.EventAuthentication
	if err := socket.ReadJSON(&frame); err != nil {
		return domain.Session{}, domain.Errorf(domain.CodeUnauthenticated, "the first frame must hold an access token")
	}
	return s.authenticateAccessToken(ctx, frame.AccessToken)
}

// discardFrames reads, which processes control frames, until the socket closes or stops answering pings.
func discardFrames(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}

// writeEvents writes until the subscription ends or a write fails, and returns the close code.
func writeEvents(socket *websocket.Conn, subscription *events.Subscription) int {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for err := writeEvent(socket, api.Event{Type: api.EventTypeReady}); err == nil; {
		select {
		case event, isOpen := <-subscription.Events():
			if !isOpen {
				return closeCodes[subscription.CloseReason()]
			}
			err = writeEvent(socket, event)
		case <-heartbeat.C:
			err = writeHeartbeat(socket)
		}
	}
	return websocket.CloseTryAgainLater
}

// writeHeartbeat sends a ping, by which the server detects a dead client, and an event, by which the client detects
// a dead server: JavaScript cannot observe pings.
func writeHeartbeat(socket *websocket.Conn) error {
	if err := socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return writeEvent(socket, api.Event{Type: api.EventTypeHeartbeat})
}

func writeEvent(socket *websocket.Conn, event api.Event) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(event)
}

func closeSocket(socket *websocket.Conn, code int) {
	// The client may already be gone.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = socket.Close()
}
