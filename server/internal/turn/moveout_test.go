package turn_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
	"turnstead/internal/domain"
	"turnstead/internal/turn"
)

func TestJobLeavesNoticeBeforePropertyMidnight(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	scheduled := org.CreateTurn("2027-01-12")
	org.SetTime("2027-01-11T23:59:00-08:00")

	require.NoError(t, turn.RecordMoveOuts(t.Context(), org.Pool))

	assert.Equal(t, domain.StageNotice, scheduled.Reload().Stage)
}

func TestJobMovesNoticeToVacantAtPropertyMidnight(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	scheduled := org.CreateTurn("2027-01-12")
	org.SetTime("2027-01-12T00:00:00-08:00")

	require.NoError(t, turn.RecordMoveOuts(t.Context(), org.Pool))

	assert.Equal(t, domain.StageVacant, scheduled.Reload().Stage)
}

func TestConcurrentJobRunsWriteOneEntryWithoutActor(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	scheduled := org.CreateTurn("2027-01-12")
	org.AdvanceTime(apitest.Day)

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, turn.RecordMoveOuts(t.Context(), org.Pool)) })
	}
	group.Wait()

	entries := scheduled.ListAuditEntries()
	require.Len(t, entries, 2)
	assert.Nil(t, entries[0].ActorID)
}

func TestWorkFinishedEarlyIsReadyAtMoveOut(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	scheduled := org.CreateTurn("2027-01-12")
	scheduled.FinishAllTasks()
	org.AdvanceTime(apitest.Day)

	require.NoError(t, turn.RecordMoveOuts(t.Context(), org.Pool))

	assert.Equal(t, apitest.ParseTime("2027-01-12T00:00:00-08:00"), scheduled.Reload().ReadyAt.UTC())
}
