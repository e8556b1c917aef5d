// Package mail composes and sends email.
package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// ErrUndeliverable marks a failure that a retry cannot fix, such as an unknown recipient.
var ErrUndeliverable = errors.New("message is undeliverable")

// Sender delivers messages.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Message is an email with a plain text body and its HTML alternative.
type Message struct {
	// ID is the local part of the Message-ID header. Retries reuse it, so that a mailbox can drop a duplicate.
	ID         string
	SenderName string
	Recipient  string
	Subject    string
	Text       string
	HTML       string
}

// BuildMIME returns the MIME form of the message. SenderName replaces the display name of from.
func (m Message) BuildMIME(from netmail.Address) (*gomail.Msg, error) {
	msg := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := msg.To(m.Recipient); err != nil {
		return nil, fmt.Errorf("%w: recipient is not an email address", ErrUndeliverable)
	}
	if m.SenderName != "" {
		from.Name = collapseWhitespace(m.SenderName)
	}
	msg.FromMailAddress(&from)
	msg.SetMessageIDWithValue(m.ID + from.Address[strings.LastIndex(from.Address, "@"):])
	msg.Subject(collapseWhitespace(m.Subject))
	msg.SetBodyString(gomail.TypeTextPlain, m.Text)
	msg.AddAlternativeString(gomail.TypeTextHTML, m.HTML)
	return msg, nil
}

// collapseWhitespace keeps a header value on one line.
func collapseWhitespace(value string) string {
	return strings.Join(strings.Fields(value), " ")
}
