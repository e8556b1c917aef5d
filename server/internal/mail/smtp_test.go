package mail_test

import (
	"errors"
	"net"
	"net/textproto"
	"strings"
	"testing"

	"fielddispatch/internal/mail"
)

const fromAddress = "billing@example.com"

var sampleMessage = mail.Message{
	ID: "message-1", SenderName: "Canyon Plumbing", Recipient: "sam@example.com",
	Subject: "Invoice I-7K2-0012", Text: "Total: $119.00", HTML: "<p>Total: $119.00</p>",
}

// startRelay starts an SMTP server for one connection. replies overrides the reply to a command verb.
func startRelay(t *testing.T, replies map[string]string) (smtpURL string, received <-chan string) {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { _ = listener.Close() })
	messages := make(chan string, 1)
	go func() {
		if connection, err := listener.Accept(); err == nil {
			serveSMTP(textproto.NewConn(connection), replies, messages)
		}
	}()
	return "smtp://" + listener.Addr().String(), messages
}

func serveSMTP(connection *textproto.Conn, replies map[string]string, messages chan<- string) {
	defer func() { _ = connection.Close() }()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		line, err := connection.ReadLine()
		if err != nil {
			return
		}
		verb, _, _ := strings.Cut(line, " ")
		switch {
		case replies[verb] != "":
			reply = replies[verb]
		case verb == "DATA":
			_ = connection.PrintfLine("354 continue")
			data, _ := connection.ReadDotBytes()
			messages <- string(data)
			reply = "250 queued"
		case verb == "QUIT":
			reply = "221 closing"
		default:
			reply = "250 OK"
		}
	}
}

func sendMessage(t *testing.T, smtpURL string, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(smtpURL, fromAddress)
	if err != nil {
		t.Fatal(err)
	}
	return sender.Send(t.Context(), message)
}

func TestSendDeliversPlainTextAndHTML(t *testing.T) {
	t.Parallel()
	smtpURL, received := startRelay(t, nil)

	if err := sendMessage(t, smtpURL, sampleMessage); err != nil {
		t.Fatal(err)
	}

	data := <-received
	for _, expected := range []string{
		`From: "Canyon Plumbing" <billing@example.com>`, "To: <sam@example.com>", "Subject: Invoice I-7K2-0012",
		"Message-ID: <message-1@example.com>", "multipart/alternative", "text/plain", "<p>Total: $119.00</p>",
	} {
		if !strings.Contains(data, expected) {
			t.Errorf("message lacks %q:\n%s", expected, data)
		}
	}
}

func TestSendKeepsLineBreaksOutOfHeaders(t *testing.T) {
	t.Parallel()
	smtpURL, received := startRelay(t, nil)
	message := sampleMessage
	message.SenderName = "Canyon\r\nBcc: other@example.com"
	message.Subject = "Invoice\r\nBcc: other@example.com"

	if err := sendMessage(t, smtpURL, message); err != nil {
		t.Fatal(err)
	}

	if data := <-received; strings.Contains(data, "\nBcc:") {
		t.Errorf("message has a Bcc header:\n%s", data)
	}
}

func TestSendSeparatesPermanentFromTemporaryFailures(t *testing.T) {
	t.Parallel()
	cases := []struct {
		name, verb, reply string
		isPermanent       bool
	}{
		{"unknown recipient", "RCPT", "550 no such user", true},
		{"greylisting", "RCPT", "451 try again later", false},
		{"refused sender", "MAIL", "530 authentication required", false},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			smtpURL, _ := startRelay(t, map[string]string{testCase.verb: testCase.reply})

			err := sendMessage(t, smtpURL, sampleMessage)

			if err == nil || errors.Is(err, mail.ErrUndeliverable) != testCase.isPermanent {
				t.Errorf("error = %v, expected a failure with isPermanent = %t", err, testCase.isPermanent)
			}
		})
	}
}

func TestSendSucceedsIfTheRelayFailsAfterAcceptingTheMessage(t *testing.T) {
	t.Parallel()
	smtpURL, _ := startRelay(t, map[string]string{"RSET": "421 shutting down"})

	if err := sendMessage(t, smtpURL, sampleMessage); err != nil {
		t.Errorf("error = %v, expected nil", err)
	}
}

func TestNewSMTPSenderRefusesInvalidURLWithoutQuotingIt(t *testing.T) {
	t.Parallel()
	for _, smtpURL := range []string{"http://user:secret@127.0.0.1", "smtp://user:secret@", "smtp://user:secret@127.0.0.1:port"} {
		_, err := mail.NewSMTPSender(smtpURL, fromAddress)
		if err == nil || strings.Contains(err.Error(), "secret") {
			t.Errorf("NewSMTPSender(%q) error = %v, expected an error without the password", smtpURL, err)
		}
	}
}
