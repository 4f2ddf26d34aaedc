// Command turnstead runs the Turnstead server and its operator commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"github.com/google/uuid"

	"turnstead/internal/app"
	"turnstead/internal/billing"
	"turnstead/internal/config"
	"turnstead/internal/db"
)

var errUsage = errors.New("usage: turnstead serve | migrate | set-plan ORG_ID STATUS")

func main() {
	app.RunCommand(func(ctx context.Context) error { return runSubcommand(ctx, os.Args[1:]) })
}

func runSubcommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServer(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrateDatabase()
	case len(arguments) == 3 && arguments[0] == "set-plan":
		return setPlan(ctx, arguments[1], arguments[2])
	default:
		return errUsage
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	return app.Serve(ctx, settings, nil)
}

func migrateDatabase() error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	return db.Migrate(settings.URL)
}

func setPlan(ctx context.Context, orgIDArgument, statusArgument string) error {
	orgID, err := uuid.Parse(orgIDArgument)
	if err != nil {
		return fmt.Errorf("parse ORG_ID %q: %w", orgIDArgument, err)
	}
	status, err := billing.ParsePlanStatus(statusArgument)
	if err != nil {
		return err
	}
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	pool, err := db.Open(ctx, settings.URL, time.Now)
	if err != nil {
		return err
	}
	defer pool.Close()
	return billing.SetPlanStatus(ctx, pool, orgID, status)
}
