package testsupport

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"fielddispatch/internal/api"
)

// Socket is a client of /events.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// DialEvents opens a socket with the client's headers and does not authenticate.
// It returns the status of the handshake, and nil if that failed.
func (c *Client) DialEvents() (*Socket, int) {
	t := c.server.t
	t.Helper()
	url := "ws" + strings.TrimPrefix(c.server.URL, "http") + "/events"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, c.Header)
	if errors.Is(err, websocket.ErrBadHandshake) {
		return nil, response.StatusCode
	}
	RequireNoError(t, err)
	defer response.Body.Close()
	t.Cleanup(func() { _ = connection.Close() })
	return &Socket{Connection: connection, t: t}, response.StatusCode
}

// OpenEvents opens a socket, sends the client's access token and waits for `ready`.
func (c *Client) OpenEvents() *Socket {
	t := c.server.t
	t.Helper()
	socket, status := c.DialEvents()
	RequireEqual(t, status, http.StatusSwitchingProtocols)
	RequireNoError(t, socket.Connection.WriteJSON(api.EventAuthentication{AccessToken: c.IssueAccessToken()}))
	RequireEqual(t, socket.ReadEvent().Type, api.EventTypeReady)
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.Event {
	s.t.Helper()
	event, err := s.read(time.Now().Add(waitTimeout))
	RequireNoError(s.t, err)
	return event
}

// WaitForEvent skips events until one of eventType arrives.
func (s *Socket) WaitForEvent(eventType api.EventType) api.Event {
	s.t.Helper()
	for deadline := time.Now().Add(waitTimeout); ; {
		event, err := s.read(deadline)
		RequireNoError(s.t, err)
		if event.Type == eventType {
			return event
		}
	}
}

// WaitForClose skips events until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for deadline := time.Now().Add(waitTimeout); ; {
		_, err := s.read(deadline)
		if closeError, ok := errors.AsType[*websocket.CloseError](err); ok {
			return closeError.Code
		}
		RequireNoError(s.t, err)
	}
}

func (s *Socket) read(deadline time.Time) (event api.Event, err error) {
	if err = s.Connection.SetReadDeadline(deadline); err == nil {
		err = s.Connection.ReadJSON(&event)
	}
	return event, err
}
