// Command sqlreplay times the SQL of API requests without the server's other work, for `npm run bench`.
// It reads requests in vegeta's JSON target format from standard input, records the transaction that
// the real handler sends for each, replays it, and prints one duration in nanoseconds per line.
// A replayed write is committed.
package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"turnstead/internal/app"
	"turnstead/internal/auth"
	"turnstead/internal/config"
	"turnstead/internal/db"
	"turnstead/internal/httpserver"
)

type target struct {
	Method string      `json:"method"`
	URL    string      `json:"url"`
	Header http.Header `json:"header"`
	Body   []byte      `json:"body"`
}

func main() {
	app.RunCommand(replayTargets)
}

func replayTargets(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	replayPool, err := db.Open(ctx, settings.Database.URL, time.Now)
	if err != nil {
		return err
	}
	defer replayPool.Close()

	recorder := &transactionRecorder{}
	poolConfig := replayPool.Config()
	poolConfig.ConnConfig.Tracer = recorder
	recordedConnections, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return fmt.Errorf("create recorded connection pool: %w", err)
	}
	defer recordedConnections.Close()
	router, err := httpserver.NewRouter(httpserver.Dependencies{
		Settings:    settings,
		Pool:        &db.Pool{Pool: recordedConnections, Now: time.Now},
		TokenIssuer: auth.TokenIssuer{Secret: []byte(settings.JWTSecret), Now: time.Now},
	})
	if err != nil {
		return err
	}

	for decoder := json.NewDecoder(os.Stdin); decoder.More(); {
		var input target
		if err := decoder.Decode(&input); err != nil {
			return fmt.Errorf("decode target: %w", err)
		}
		request := httptest.NewRequestWithContext(ctx, input.Method, input.URL, bytes.NewReader(input.Body))
		request.Header = input.Header
		statements, err := recorder.recordRequest(router, request)
		if err != nil {
			return fmt.Errorf("record %s %s: %w", input.Method, input.URL, err)
		}
		duration, err := replayStatements(ctx, replayPool, statements)
		if err != nil {
			return fmt.Errorf("replay %s %s: %w", input.Method, input.URL, err)
		}
		fmt.Println(duration.Nanoseconds())
	}
	return nil
}

// replayStatements receives every result row and decodes none.
func replayStatements(ctx context.Context, pool *db.Pool, statements []statement) (time.Duration, error) {
	connection, err := pool.Acquire(ctx)
	if err != nil {
		return 0, fmt.Errorf("acquire connection: %w", err)
	}
	defer connection.Release()

	startTime := time.Now()
	for _, recorded := range statements {
		if _, err := connection.Exec(ctx, recorded.SQL, recorded.Args...); err != nil {
			return 0, fmt.Errorf("execute %q: %w", recorded.SQL, err)
		}
	}
	return time.Since(startTime), nil
}
