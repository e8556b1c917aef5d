package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// publishDelay collects the messages of concurrent requests into one statement.
	publishDelay   = 20 * time.Millisecond
	publishTimeout = 5 * time.Second
	// maxPayloadBytes is below PostgreSQL's limit of 8000 bytes for a NOTIFY payload.
	maxPayloadBytes = 7900
)

// Publisher sends messages to every instance. It sends outside the transaction that caused them,
// because NOTIFY takes a database-wide lock at commit, which would serialize all writers.
type Publisher struct {
	pool   *pgxpool.Pool
	logger *slog.Logger

	// flushMutex keeps messages in order.
	flushMutex sync.Mutex
	queueMutex sync.Mutex
	queue      []Message
}

// NewPublisher returns a Publisher that sends through pool.
func NewPublisher(pool *pgxpool.Pool, logger *slog.Logger) *Publisher {
	return &Publisher{pool: pool, logger: logger}
}

// Publish queues messages and returns without waiting. Call it after the commit.
func (p *Publisher) Publish(messages ...Message) {
	p.queueMutex.Lock()
	defer p.queueMutex.Unlock()
	if len(p.queue) == 0 && len(messages) > 0 {
		time.AfterFunc(publishDelay, p.Flush)
	}
	p.queue = append(p.queue, messages...)
}

// Flush sends the queued messages. If that fails, they are dropped.
func (p *Publisher) Flush() {
	p.flushMutex.Lock()
	defer p.flushMutex.Unlock()
	p.queueMutex.Lock()
	messages := p.queue
	p.queue = nil
	p.queueMutex.Unlock()

	if len(messages) == 0 {
		return
	}
	if err := p.notify(messages); err != nil {
		p.logger.Warn("publishing events failed", "message_count", len(messages), "error", err)
	}
}

func (p *Publisher) notify(messages []Message) error {
	payloads, err := encodePayloads(messages)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	_, err = p.pool.Exec(ctx, `SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload`,
		notificationChannel, payloads)
	return err
}

// encodePayloads packs messages, as consecutive JSON values, into as few payloads as possible.
func encodePayloads(messages []Message) ([]string, error) {
	var payloads []string
	var payload []byte
	for _, message := range messages {
		encoded, err := json.Marshal(message)
		if err != nil {
			return nil, fmt.Errorf("encode event: %w", err)
		}
		if len(payload)+len(encoded) > maxPayloadBytes {
			payloads, payload = append(payloads, string(payload)), payload[:0]
		}
		payload = append(payload, encoded...)
	}
	return append(payloads, string(payload)), nil
}
