// Package jobs runs periodic work through asynq. PostgreSQL records what is pending and every job is
// idempotent, so a run that Redis loses or that two instances both schedule is harmless.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const jobTimeout = 10 * time.Minute

// Job is work that runs once per Interval across all instances.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// Run schedules and processes jobs until ctx ends. While Redis is unreachable it keeps retrying.
func Run(ctx context.Context, redisURL string, jobs []Job) error {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	scheduler := asynq.NewScheduler(redisOptions, &asynq.SchedulerOpts{
		LogLevel: asynq.FatalLevel, PostEnqueueFunc: logEnqueueError,
	})
	// asynq logs every failed poll of Redis at the error level. logEnqueueError reports an outage instead.
	server := asynq.NewServer(redisOptions, asynq.Config{
		LogLevel: asynq.FatalLevel, Concurrency: len(jobs), ErrorHandler: asynq.ErrorHandlerFunc(logJobError),
	})

	mux := asynq.NewServeMux()
	for _, job := range jobs {
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		task := asynq.NewTask(job.Name, nil, asynq.Unique(job.Interval), asynq.MaxRetry(0), asynq.Timeout(jobTimeout))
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

func logEnqueueError(_ *asynq.TaskInfo, err error) {
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		slog.Warn("enqueue job", "error", err)
	}
}

func logJobError(ctx context.Context, task *asynq.Task, err error) {
	slog.ErrorContext(ctx, "run job", "job", task.Type(), "error", err)
}
