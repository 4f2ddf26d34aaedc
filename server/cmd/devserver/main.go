// Command devserver is the Turnstead server for development. It accepts FakeBilling receipts, so any
// property manager can give their organization a plan: never deploy it.
package main

import (
	"context"

	"turnstead/internal/app"
	"turnstead/internal/config"
)

func main() {
	app.RunCommand(func(ctx context.Context) error {
		settings, err := config.LoadServer()
		if err != nil {
			return err
		}
		return app.Serve(ctx, settings, fakeReceiptVerifier{})
	})
}
