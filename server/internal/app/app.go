// Package app assembles and runs the server.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"
	_ "time/tzdata" // Property time zones must resolve on hosts without a time zone database.

	"golang.org/x/sync/errgroup"

	"turnstead/internal/auth"
	"turnstead/internal/billing"
	"turnstead/internal/config"
	"turnstead/internal/db"
	"turnstead/internal/httpserver"
	"turnstead/internal/jobs"
	"turnstead/internal/mail"
	"turnstead/internal/notification"
	"turnstead/internal/realtime"
	"turnstead/internal/storage"
	"turnstead/internal/turn"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout allows a 10 MB upload on a weak mobile connection.
	readTimeout     = 5 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 30 * time.Second
)

// Serve migrates the database, then serves requests and runs jobs until ctx ends. receiptVerifier may be nil.
func Serve(ctx context.Context, settings config.Server, receiptVerifier billing.ReceiptVerifier) (err error) {
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	mailCatalog, err := mail.LoadCatalog()
	if err != nil {
		return err
	}
	photoStorage, err := storage.OpenDirectory(settings.PhotoDirectory)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, photoStorage.Close()) }()
	if err := db.Migrate(settings.Database.URL); err != nil {
		return err
	}
	pool, err := db.Open(ctx, settings.Database.URL, time.Now)
	if err != nil {
		return err
	}
	defer pool.Close()
	queueName, err := jobs.GetQueueName(ctx, pool)
	if err != nil {
		return err
	}

	tokenIssuer := auth.TokenIssuer{Secret: []byte(settings.JWTSecret), Now: time.Now}
	hub := realtime.NewHub(pool, tokenIssuer)
	dependencies := httpserver.Dependencies{
		Settings:        settings,
		Pool:            pool,
		TokenIssuer:     tokenIssuer,
		MailSender:      mailSender,
		MailCatalog:     mailCatalog,
		PhotoStorage:    photoStorage,
		ReceiptVerifier: receiptVerifier,
		SocketHandler:   hub,
	}
	router, err := httpserver.NewRouter(dependencies)
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, settings.HTTPAddr, router) })
	group.Go(func() error { return jobs.Run(ctx, settings.RedisURL, queueName, listJobs(dependencies)) })
	group.Go(func() error {
		hub.Run(ctx)
		return nil
	})
	return group.Wait()
}

func listJobs(dependencies httpserver.Dependencies) []jobs.Job {
	pool := dependencies.Pool
	mailer := notification.Mailer{Pool: pool, Sender: dependencies.MailSender, Catalog: dependencies.MailCatalog}
	recordMoveOuts := func(ctx context.Context) error { return turn.RecordMoveOuts(ctx, pool) }
	deleteExpiredRows := func(ctx context.Context) error { return jobs.DeleteExpiredRows(ctx, pool) }
	return []jobs.Job{
		{Name: "record_move_outs", Interval: time.Minute, Run: recordMoveOuts},
		{Name: "create_reminders", Interval: 5 * time.Minute, Run: mailer.CreateReminders},
		{Name: "queue_morning_summaries", Interval: 5 * time.Minute, Run: mailer.QueueMorningSummaries},
		{Name: "queue_update_emails", Interval: 15 * time.Second, Run: mailer.QueueUpdateEmails},
		{Name: "deliver_emails", Interval: 15 * time.Second, Run: mailer.DeliverEmails},
		{Name: "delete_expired_rows", Interval: time.Hour, Run: deleteExpiredRows},
	}
}

// serveHTTP lets running requests finish when ctx ends.
func serveHTTP(ctx context.Context, address string, handler http.Handler) error {
	server := &http.Server{
		Addr:              address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
	}
	listenErrors := make(chan error, 1)
	go func() { listenErrors <- server.ListenAndServe() }()
	slog.InfoContext(ctx, "serve HTTP", "address", address)

	select {
	case err := <-listenErrors:
		return fmt.Errorf("listen on HTTP_ADDR %s: %w", address, err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
