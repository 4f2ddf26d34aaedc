package app

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

// RunCommand runs command with a context that ends on SIGINT or SIGTERM, and exits with status 1 when it fails.
func RunCommand(command func(context.Context) error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := command(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "turnstead:", err)
		os.Exit(1)
	}
}
