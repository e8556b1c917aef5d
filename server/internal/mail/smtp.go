package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	smtpTimeout           = 30 * time.Second
	submissionPort        = 587
	implicitTLSPort       = 465
	minPermanentReplyCode = 500
)

// SMTPSender delivers messages through an SMTP relay, with one connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   netmail.Address
}

// NewSMTPSender validates its settings without connecting.
//
// smtpURL is smtp://[user:password@]host[:587] for STARTTLS or smtps://[user:password@]host[:465] for implicit TLS.
// STARTTLS is required, unless the host is a loopback address or the URL ends in ?starttls=optional.
func NewSMTPSender(smtpURL, from string) (*SMTPSender, error) {
	fromAddress, err := netmail.ParseAddress(from)
	if err != nil {
		return nil, fmt.Errorf("MAIL_FROM %q is not an email address: %w", from, err)
	}
	// The url.Parse error is dropped because it quotes the password.
	relayURL, err := url.Parse(smtpURL)
	if err != nil || relayURL.Hostname() == "" || (relayURL.Scheme != "smtp" && relayURL.Scheme != "smtps") {
		return nil, errors.New("SMTP_URL must have the form smtp[s]://[user:password@]host[:port]")
	}
	client, err := gomail.NewClient(relayURL.Hostname(), buildClientOptions(relayURL)...)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	return &SMTPSender{client: client, from: *fromAddress}, nil
}

// Send delivers the message. The error wraps ErrUndeliverable if the relay refused it permanently.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	msg, err := message.BuildMIME(s.from)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, msg)
	switch {
	case msg.IsDelivered():
		// A failure of RSET or QUIT after the relay accepted the message must not cause a second copy.
		return nil
	case isPermanentRefusal(err):
		return fmt.Errorf("%w: %w", ErrUndeliverable, err)
	default:
		return err
	}
}

// isPermanentRefusal excludes a refused sender or login, which the operator can correct while the message waits.
func isPermanentRefusal(err error) bool {
	sendError, isSendError := errors.AsType[*gomail.SendError](err)
	return isSendError && sendError.ErrorCode() >= minPermanentReplyCode && sendError.Reason != gomail.ErrSMTPMailFrom
}

func buildClientOptions(relayURL *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithTimeout(smtpTimeout), gomail.WithPort(getPort(relayURL))}
	if relayURL.Scheme == "smtps" {
		options = append(options, gomail.WithSSL())
	} else if isLoopback(relayURL.Hostname()) || relayURL.Query().Get("starttls") == "optional" {
		options = append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	}
	if password, hasPassword := relayURL.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(relayURL.User.Username()), gomail.WithPassword(password))
	}
	return options
}

func getPort(relayURL *url.URL) int {
	if port, err := strconv.Atoi(relayURL.Port()); err == nil {
		return port
	}
	if relayURL.Scheme == "smtps" {
		return implicitTLSPort
	}
	return submissionPort
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
