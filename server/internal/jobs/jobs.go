// Package jobs runs periodic work through asynq. PostgreSQL records what is pending and every job is
// idempotent, so a run that Redis loses or that two instances both schedule is harmless.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9/logging"

	"turnstead/internal/db"
)

const (
	jobTimeout          = 10 * time.Minute
	healthCheckInterval = time.Second
)

// go-redis and asynq log every failed attempt to reach Redis. createOutageLogger reports an outage instead.
var disableRedisLogging = sync.OnceFunc(logging.Disable)

// Job is work that runs at least once per Interval, on any instance.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// GetQueueName returns the queue of the pool's database. The database's address is part of the name,
// so that a restored copy, which has the same deployment id, does not take the original's jobs.
func GetQueueName(ctx context.Context, pool *db.Pool) (string, error) {
	var deploymentID uuid.UUID
	err := pool.RunAsJobs(ctx, func(tx *db.Tx) (err error) {
		deploymentID, err = tx.GetDeploymentID(ctx)
		return err
	})
	if err != nil {
		return "", fmt.Errorf("get deployment id: %w", err)
	}
	connection := pool.Config().ConnConfig
	address := fmt.Appendf(nil, "%s:%d/%s", connection.Host, connection.Port, connection.Database)
	return "turnstead-" + uuid.NewSHA1(deploymentID, address).String(), nil
}

// Run schedules and processes jobs on queueName until ctx ends. While Redis is unreachable it keeps retrying.
func Run(ctx context.Context, redisURL, queueName string, jobs []Job) error {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	disableRedisLogging()
	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	server := asynq.NewServer(redisOptions, asynq.Config{
		LogLevel:            asynq.FatalLevel,
		Concurrency:         len(jobs),
		Queues:              map[string]int{queueName: 1},
		BaseContext:         func() context.Context { return ctx },
		ErrorHandler:        asynq.ErrorHandlerFunc(logJobError),
		HealthCheckFunc:     createOutageLogger(slog.Default()),
		HealthCheckInterval: healthCheckInterval,
	})

	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.Handle(job.Name, createHandler(job))
		task := asynq.NewTask(job.Name, nil,
			asynq.Queue(queueName), asynq.Unique(job.Interval), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
		if _, err := scheduler.Register("@every "+job.Interval.String(), task); err != nil {
			return fmt.Errorf("register job %s: %w", job.Name, err)
		}
	}

	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()
	<-ctx.Done()
	return nil
}

// createHandler skips a run while the previous one continues, so that a slow job occupies only one worker.
func createHandler(job Job) asynq.HandlerFunc {
	var runLock sync.Mutex
	return func(ctx context.Context, _ *asynq.Task) error {
		if !runLock.TryLock() {
			return nil
		}
		defer runLock.Unlock()
		if err := job.Run(ctx); err != nil {
			// The next run is the retry, so the failed task need not be archived in Redis.
			return fmt.Errorf("%w: %w", asynq.RevokeTask, err)
		}
		return nil
	}
}

func logJobError(ctx context.Context, task *asynq.Task, err error) {
	if !errors.Is(err, context.Canceled) {
		slog.ErrorContext(ctx, "run job", "job", task.Type(), "error", err)
	}
}

// createOutageLogger returns a function that takes each health check's result and logs the changes.
func createOutageLogger(logger *slog.Logger) func(error) {
	wasReachable := true
	return func(err error) {
		switch {
		case err != nil && wasReachable:
			logger.Warn("Redis is unreachable, so background jobs wait until it is back", "error", err)
		case err == nil && !wasReachable:
			logger.Info("Redis is reachable again")
		}
		wasReachable = err == nil
	}
}
