package apitest

import (
	"context"
	"regexp"
	"slices"
	"sync"

	"turnstead/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailbox is a mail.Sender that records messages.
type Mailbox struct {
	mutex     sync.Mutex
	messages  []mail.Message
	sendError error
}

// Send implements mail.Sender.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError == nil {
		m.messages = append(m.messages, message)
	}
	return m.sendError
}

// SetSendError makes Send fail with err, or succeed again when err is nil.
func (m *Mailbox) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// ListMessages returns the messages sent to recipient, oldest first.
func (m *Mailbox) ListMessages(recipient string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(m.messages), func(message mail.Message) bool { return message.To != recipient })
}

// FindSignInCode returns the code in the latest message to recipient.
func (m *Mailbox) FindSignInCode(recipient string) string {
	messages := m.ListMessages(recipient)
	return signInCodePattern.FindString(messages[len(messages)-1].Body)
}
