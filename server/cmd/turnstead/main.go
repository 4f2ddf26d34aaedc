// Command turnstead runs the Turnstead server and its operator commands.
package main

import (
	"context"
	"errors"
	"os"

	"turnstead/internal/app"
	"turnstead/internal/config"
	"turnstead/internal/db"
)

var errUsage = errors.New("usage: turnstead serve | migrate")

func main() {
	app.RunCommand(func(ctx context.Context) error { return runSubcommand(ctx, os.Args[1:]) })
}

func runSubcommand(ctx context.Context, arguments []string) error {
	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServer(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return migrateDatabase()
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
