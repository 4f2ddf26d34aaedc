package jobs

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/url"
	"os"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
)

const (
	testTimeout  = 60 * time.Second
	pollInterval = 10 * time.Millisecond
)

func getRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// startJob runs a job every second, on a new queue, until the test ends. The job returns jobError
// and reports the queue that each of its runs came from.
func startJob(t *testing.T, redisURL string, jobError error) (queueName string, runs <-chan string) {
	t.Helper()
	queueName = "turnstead-test-" + uuid.NewString()
	runQueues := make(chan string, 100)
	job := Job{Name: "test_job", Interval: time.Second, Run: func(ctx context.Context) error {
		runQueue, _ := asynq.GetQueueName(ctx)
		runQueues <- runQueue
		return jobError
	}}
	runErrors := make(chan error)
	go func() { runErrors <- Run(t.Context(), redisURL, queueName, []Job{job}) }()
	t.Cleanup(func() {
		require.NoError(t, <-runErrors)
		deleteQueue(t, queueName)
	})
	return queueName, runQueues
}

func deleteQueue(t *testing.T, queueName string) {
	t.Helper()
	options, err := asynq.ParseRedisURI(getRedisURL())
	require.NoError(t, err)
	inspector := asynq.NewInspector(options)
	require.NoError(t, errors.Join(inspector.DeleteQueue(queueName, true), inspector.Close()))
}

func waitForRun(t *testing.T, runs <-chan string) string {
	t.Helper()
	require.Eventually(t, func() bool { return len(runs) > 0 }, testTimeout, pollInterval, "no job ran on REDIS_URL")
	return <-runs
}

// redisProxy forwards connections to Redis while isAvailable is true, and closes them otherwise.
type redisProxy struct {
	url          string
	isAvailable  atomic.Bool
	refusalCount atomic.Int64
}

func startRedisProxy(t *testing.T) *redisProxy {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	proxyURL, err := url.Parse(getRedisURL())
	require.NoError(t, err)
	redisAddress := proxyURL.Host
	proxyURL.Host = listener.Addr().String()

	proxy := &redisProxy{url: proxyURL.String()}
	go func() {
		for client, err := listener.Accept(); err == nil; client, err = listener.Accept() {
			go proxy.forwardConnection(client, redisAddress)
		}
	}()
	return proxy
}

// forwardConnection ignores errors, because each one ends the connection, which the Redis client then reports.
func (p *redisProxy) forwardConnection(client net.Conn, redisAddress string) {
	defer func() { _ = client.Close() }()
	if !p.isAvailable.Load() {
		p.refusalCount.Add(1)
		return
	}
	redis, err := new(net.Dialer).DialContext(context.Background(), "tcp", redisAddress)
	if err != nil {
		return
	}
	defer func() { _ = redis.Close() }()
	go func() { _, _ = io.Copy(client, redis) }()
	_, _ = io.Copy(redis, client)
}

func TestFailedJobRunsAgain(t *testing.T) {
	t.Parallel()
	queueName, runs := startJob(t, getRedisURL(), assert.AnError)
	waitForRun(t, runs)

	assert.Equal(t, queueName, waitForRun(t, runs))
}

func TestDeploymentsOnOneRedisRunOnlyTheirOwnJobs(t *testing.T) {
	t.Parallel()
	firstQueue, firstRuns := startJob(t, getRedisURL(), nil)
	secondQueue, secondRuns := startJob(t, getRedisURL(), nil)

	for range 2 {
		assert.Equal(t, firstQueue, waitForRun(t, firstRuns))
		assert.Equal(t, secondQueue, waitForRun(t, secondRuns))
	}
}

func TestJobsStartWhenRedisBecomesReachable(t *testing.T) {
	t.Parallel()
	proxy := startRedisProxy(t)
	queueName, runs := startJob(t, proxy.url, nil)
	require.Eventually(t, func() bool { return proxy.refusalCount.Load() >= 20 }, testTimeout, pollInterval)

	proxy.isAvailable.Store(true)

	assert.Equal(t, queueName, waitForRun(t, runs))
}

func TestQueueNameBelongsToOneDatabase(t *testing.T) {
	t.Parallel()
	firstServer, secondServer := apitest.NewServer(t), apitest.NewServer(t)
	var names []string

	for _, server := range []*apitest.Server{firstServer, firstServer, secondServer} {
		name, err := GetQueueName(t.Context(), server.Pool)
		require.NoError(t, err)
		names = append(names, name)
	}

	assert.Equal(t, names[0], names[1])
	assert.NotEqual(t, names[0], names[2])
}

func TestRunIsSkippedWhilePreviousRunContinues(t *testing.T) {
	t.Parallel()
	runCount := 0
	var handler asynq.HandlerFunc
	handler = createHandler(Job{Run: func(ctx context.Context) error {
		runCount++
		return handler(ctx, nil)
	}})

	require.NoError(t, handler(t.Context(), nil))

	assert.Equal(t, 1, runCount)
}

func TestEachOutageLogsOneWarning(t *testing.T) {
	t.Parallel()
	var output bytes.Buffer
	recordHealthCheck := createOutageLogger(slog.New(slog.NewTextHandler(&output, nil)))

	for _, err := range []error{nil, assert.AnError, assert.AnError, nil, nil, assert.AnError} {
		recordHealthCheck(err)
	}

	assert.Equal(t, []string{"WARN", "INFO", "WARN"}, regexp.MustCompile("WARN|INFO").FindAllString(output.String(), -1))
}
