package domain_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/domain"
)

func TestEvaluateStage(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		current, expected        domain.Stage
		paint, inspection        domain.TaskStatus
		beforeMoveOut, workAdded bool
		openPunchItemCount       int
	}{
		"notice before move-out":        {current: "notice", paint: "accepted", inspection: "assigned", beforeMoveOut: true, expected: "notice"},
		"vacant at move-out":            {current: "notice", paint: "accepted", inspection: "assigned", expected: "vacant"},
		"work starts before move-out":   {current: "notice", paint: "started", inspection: "assigned", beforeMoveOut: true, expected: "in_progress"},
		"declined work is unfinished":   {current: "in_progress", paint: "declined", inspection: "finished", expected: "in_progress"},
		"open punch item delays ready":  {current: "in_progress", paint: "finished", inspection: "finished", openPunchItemCount: 1, expected: "inspection"},
		"future move-out delays ready":  {current: "in_progress", paint: "finished", inspection: "finished", beforeMoveOut: true, expected: "inspection"},
		"new punch item reopens a turn": {current: "ready", paint: "finished", inspection: "finished", openPunchItemCount: 1, workAdded: true, expected: "inspection"},
	} {
		progress := domain.Progress{
			MoveOutReached:     !testCase.beforeMoveOut,
			Tasks:              []domain.TaskState{{Trade: "paint", Status: testCase.paint}, {Trade: "inspection", Status: testCase.inspection}},
			OpenPunchItemCount: testCase.openPunchItemCount,
		}
		assert.Equal(t, testCase.expected, domain.EvaluateStage(testCase.current, progress, testCase.workAdded), name)
	}
}
