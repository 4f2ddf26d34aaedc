package domain_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/domain"
)

func TestWorkerTransitions(t *testing.T) {
	t.Parallel()
	statuses := []domain.TaskStatus{"assigned", "accepted", "declined", "started", "finished", "withdrawn"}

	var actual []string
	for _, previous := range statuses {
		for _, next := range statuses {
			if domain.CanTransition(previous, next, domain.RoleTech) {
				actual = append(actual, fmt.Sprint(previous, " to ", next))
			}
		}
	}

	expected := []string{"assigned to accepted", "assigned to declined", "accepted to declined", "accepted to started", "started to finished"}
	assert.Equal(t, expected, actual)
}

func TestClampOccurredAt(t *testing.T) {
	t.Parallel()
	previousEventAt, receivedAt := time.Unix(100, 0), time.Unix(200, 0)
	for reportedSeconds, expectedSeconds := range map[int64]int64{50: 100, 150: 150, 250: 200} {
		assert.Equal(t, expectedSeconds, domain.ClampOccurredAt(new(time.Unix(reportedSeconds, 0)), previousEventAt, receivedAt).Unix())
	}
}
