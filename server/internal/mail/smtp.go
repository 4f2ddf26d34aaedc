// Package mail composes and sends e-mail.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"turnstead/internal/config"
)

const (
	sendTimeout = 10 * time.Second
	// statusServiceUnavailable is the reply of an SMTP server that is closing the connection, to any command.
	statusServiceUnavailable = 421
)

// ErrRejected marks a failure that concerns one message or its recipient, so other messages can still be sent.
var ErrRejected = errors.New("message rejected")

// Message is a plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers a message, or returns an error when it was not accepted.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender is a Sender that opens one SMTP connection per message.
type SMTPSender struct {
	client *gomail.Client
	from   string
}

// NewSMTPSender validates settings and returns a sender. It does not connect.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	switch settings.TLS {
	case "mandatory":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "implicit":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_TLS is %q, expected mandatory, implicit or none", settings.TLS)
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	if err := gomail.NewMsg().From(settings.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}

	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for %s: %w", settings.Host, err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage := gomail.NewMsg()
	if err := mimeMessage.From(s.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := mimeMessage.To(message.To); err != nil {
		return fmt.Errorf("%w: set recipient: %w", ErrRejected, err)
	}
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, mimeMessage)
	switch {
	case mimeMessage.IsDelivered():
		// A failure to end the connection must not cause a second delivery.
		return nil
	case isRejection(err):
		return fmt.Errorf("%w: %w", ErrRejected, err)
	default:
		return err
	}
}

// isRejection reports whether err is the server's reply to the recipient or the content of a message.
func isRejection(err error) bool {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	if !ok || sendError.ErrorCode() == 0 || sendError.ErrorCode() == statusServiceUnavailable {
		return false
	}
	return sendError.Reason == gomail.ErrSMTPRcptTo || sendError.Reason == gomail.ErrSMTPData ||
		sendError.Reason == gomail.ErrSMTPDataClose
}
