// Package emlsender is the development mail.Sender: it writes each message to an .eml file.
package emlsender

import (
	"context"
	"fmt"
	netmail "net/mail"
	"os"
	"path/filepath"

	"fielddispatch/internal/mail"
)

var fromAddress = netmail.Address{Address: "billing@example.com"}

// Sender writes messages into a directory.
type Sender struct {
	directory string
}

// New returns a Sender that creates directory on first use.
func New(directory string) *Sender {
	return &Sender{directory: directory}
}

// Send writes <message.ID>.eml. The file appears only when it is complete.
func (s *Sender) Send(_ context.Context, message mail.Message) error {
	msg, err := message.BuildMIME(fromAddress)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(s.directory, 0o750); err != nil {
		return fmt.Errorf("create mail directory: %w", err)
	}
	basePath := filepath.Join(s.directory, message.ID)
	if err := msg.WriteToFile(basePath + ".tmp"); err != nil {
		return fmt.Errorf("write message %s: %w", message.ID, err)
	}
	return os.Rename(basePath+".tmp", basePath+".eml")
}
