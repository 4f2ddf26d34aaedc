package mail_test

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/config"
	"turnstead/internal/mail"
)

var testMessage = mail.Message{To: "luis@example.com", Subject: "Inspección", Body: "Acéptalo en la app."}

// smtpSession answers each command with its error, and records the messages that it accepts.
type smtpSession struct {
	senderError, recipientError, dataError error
	messages                               chan []byte
}

func (s smtpSession) Mail(string, *smtp.MailOptions) error { return s.senderError }
func (s smtpSession) Rcpt(string, *smtp.RcptOptions) error { return s.recipientError }
func (smtpSession) Reset()                                 {}
func (smtpSession) Logout() error                          { return nil }

func (s smtpSession) Data(reader io.Reader) error {
	if s.dataError != nil {
		return s.dataError
	}
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}

// startSMTPServer returns the settings of a server without TLS. createSession runs for each connection.
func startSMTPServer(t *testing.T, createSession func(*smtp.Conn) smtp.Session) config.SMTP {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return createSession(connection), nil
	}))
	serveErrors := make(chan error)
	go func() { serveErrors <- server.Serve(listener) }()
	t.Cleanup(func() {
		require.NoError(t, listener.Close())
		require.ErrorIs(t, <-serveErrors, net.ErrClosed)
	})
	return config.SMTP{From: "Turnstead <no-reply@example.com>", Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLS: "none"}
}

func (s smtpSession) startServer(t *testing.T) config.SMTP {
	t.Helper()
	return startSMTPServer(t, func(*smtp.Conn) smtp.Session { return s })
}

func sendMessage(t *testing.T, settings config.SMTP, message mail.Message) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func deliverMessage(t *testing.T, message mail.Message) *netmail.Message {
	t.Helper()
	session := smtpSession{messages: make(chan []byte, 1)}
	require.NoError(t, sendMessage(t, session.startServer(t), message))
	received, err := netmail.ReadMessage(bytes.NewReader(<-session.messages))
	require.NoError(t, err)
	return received
}

func TestSendDeliversAccentedText(t *testing.T) {
	t.Parallel()
	received := deliverMessage(t, testMessage)

	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	require.NoError(t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	require.NoError(t, err)
	assert.Equal(t, "<luis@example.com>", received.Header.Get("To"))
	assert.Equal(t, "Inspección", subject)
	assert.Equal(t, "Acéptalo en la app.\r\n", string(body))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	received := deliverMessage(t, mail.Message{To: "luis@example.com", Subject: "Unit 1\r\nBcc: other@example.com"})

	assert.Empty(t, received.Header.Get("Bcc"))
}

func TestSendTellsRejectionFromServerFailure(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		session     smtpSession
		isRejection bool
	}{
		"unknown recipient": {smtpSession{recipientError: &smtp.SMTPError{Code: 550}}, true},
		"full mailbox":      {smtpSession{recipientError: &smtp.SMTPError{Code: 452}}, true},
		"refused content":   {smtpSession{dataError: &smtp.SMTPError{Code: 554}}, true},
		"server shutdown":   {smtpSession{recipientError: &smtp.SMTPError{Code: 421}}, false},
		"refused sender":    {smtpSession{senderError: &smtp.SMTPError{Code: 550}}, false},
	} {
		t.Run(name, func(t *testing.T) {
			err := sendMessage(t, testCase.session.startServer(t), testMessage)

			require.Error(t, err)
			assert.Equal(t, testCase.isRejection, errors.Is(err, mail.ErrRejected), "error: %v", err)
		})
	}
}

// droppingSession closes the connection after it has accepted a message.
type droppingSession struct {
	smtpSession
	connection net.Conn
}

func (s droppingSession) Reset() {
	if len(s.messages) > 0 {
		_ = s.connection.Close()
	}
}

func TestSendSucceedsWhenConnectionDropsAfterAcceptance(t *testing.T) {
	t.Parallel()
	settings := startSMTPServer(t, func(connection *smtp.Conn) smtp.Session {
		return droppingSession{smtpSession{messages: make(chan []byte, 1)}, connection.Conn()}
	})

	assert.NoError(t, sendMessage(t, settings, testMessage))
}

func TestMandatoryTLSRefusesPlainServer(t *testing.T) {
	t.Parallel()
	settings := smtpSession{}.startServer(t)
	settings.TLS = "mandatory"

	assert.ErrorContains(t, sendMessage(t, settings, testMessage), "STARTTLS")
}
