package emlsender_test

import (
	netmail "net/mail"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"fielddispatch/dev/emlsender"
	"fielddispatch/internal/mail"
)

func TestSendWritesAnEMLFile(t *testing.T) {
	t.Parallel()
	directory := filepath.Join(t.TempDir(), "mail")
	message := mail.Message{ID: "message-1", Recipient: "sam@example.com", Subject: "Invoice", Text: "Text", HTML: "<p>HTML</p>"}

	if err := emlsender.New(directory).Send(t.Context(), message); err != nil {
		t.Fatal(err)
	}

	data, err := os.ReadFile(filepath.Join(directory, "message-1.eml"))
	if err != nil {
		t.Fatal(err)
	}
	parsed, err := netmail.ReadMessage(strings.NewReader(string(data)))
	if err != nil {
		t.Fatal(err)
	}
	if subject := parsed.Header.Get("Subject"); subject != message.Subject {
		t.Errorf("Subject = %q, expected %q", subject, message.Subject)
	}
}
