package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// An idle connection is pinged, because a failover can leave it open and silent.
	idleTimeout = 15 * time.Second
	pingTimeout = 5 * time.Second
)

// Listener passes the messages of all instances to this instance's Hub.
type Listener struct {
	config      *pgx.ConnConfig
	hub         *Hub
	logger      *slog.Logger
	isListening chan struct{}
}

// NewListener returns a Listener that opens a connection of its own from config.
func NewListener(config *pgx.ConnConfig, hub *Hub, logger *slog.Logger) *Listener {
	return &Listener{config: config, hub: hub, logger: logger, isListening: make(chan struct{})}
}

// Listening returns a channel that is closed once the first LISTEN has succeeded.
func (l *Listener) Listening() <-chan struct{} {
	return l.isListening
}

// Run listens until ctx is cancelled, and reconnects whenever the connection fails.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.listen(ctx)
		if ctx.Err() != nil {
			return
		}
		l.logger.Warn("listening for events failed", "error", err)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
		}
	}
}

func (l *Listener) listen(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "LISTEN "+notificationChannel); err != nil {
		return err
	}
	// Messages sent while nothing listened are lost, so every connected client must sync.
	l.hub.Deliver(NewSyncMessage(uuid.Nil))
	select {
	case <-l.isListening:
	default:
		close(l.isListening)
	}
	for {
		if err := l.receive(ctx, connection); err != nil {
			return err
		}
	}
}

func (l *Listener) receive(ctx context.Context, connection *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, idleTimeout)
	defer cancelWait()
	notification, err := connection.WaitForNotification(waitCtx)
	if pgconn.Timeout(err) {
		pingCtx, cancelPing := context.WithTimeout(ctx, pingTimeout)
		defer cancelPing()
		return connection.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	for decoder := json.NewDecoder(strings.NewReader(notification.Payload)); decoder.More(); {
		var message Message
		if err := decoder.Decode(&message); err != nil {
			return fmt.Errorf("decode event: %w", err)
		}
		l.hub.Deliver(message)
	}
	return nil
}
