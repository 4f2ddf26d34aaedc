package main

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"

	"github.com/jackc/pgx/v5"
)

type statement = pgx.TraceQueryStartData

// transactionRecorder is a pgx.QueryTracer that records statements up to a commit. It rolls the
// transaction back, so that the replay starts from the same rows as the handler did.
type transactionRecorder struct {
	statements  []statement
	hasCommit   bool
	rollbackErr error
}

func (r *transactionRecorder) recordRequest(handler http.Handler, request *http.Request) ([]statement, error) {
	*r = transactionRecorder{}
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	if !r.hasCommit {
		return nil, fmt.Errorf("handler returned status %d without a commit: %s", response.Code, response.Body)
	}
	return r.statements, r.rollbackErr
}

func (r *transactionRecorder) TraceQueryStart(ctx context.Context, connection *pgx.Conn, started statement) context.Context {
	if r.hasCommit {
		return ctx
	}
	r.statements = append(r.statements, started)
	if started.SQL == "commit" {
		r.hasCommit = true
		// The handler then commits an empty transaction.
		r.rollbackErr = connection.PgConn().Exec(ctx, "ROLLBACK AND CHAIN").Close()
	}
	return ctx
}

func (r *transactionRecorder) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}
