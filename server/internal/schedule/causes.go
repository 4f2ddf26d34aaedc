package schedule

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
	"turnstead/internal/turnchange"
)

const acceptanceTimeout = 24 * time.Hour

type openTurn struct {
	db.ListBlockerCandidatesRow
	unfinishedTasks   []db.Task
	openPunchItems    []db.ListOpenPunchItemTasksRow
	forecastReadyDate civil.Date
	risk              domain.Risk
}

func (t openTurn) listBlockingCauses() []api.BlockerCause {
	var causes []api.BlockerCause
	if t.BlockedAt != nil {
		causes = append(causes, api.BlockerCause{
			Kind: api.BlockerCauseKindBlocked, ActorID: t.BlockedBy, Category: &t.BlockerCategory, Reason: &t.BlockerReason, OccurredAt: t.BlockedAt,
		})
	}
	for _, task := range t.unfinishedTasks {
		if task.Status == domain.StatusDeclined {
			cause := t.createTaskCause(api.BlockerCauseKindTaskDeclined, task)
			cause.ActorID, cause.Reason = task.DeclinedBy, &task.DeclineReason
			causes = append(causes, cause)
		} else if turnchange.ConvertTaskState(task).IsOverdueWithoutStart(t.Today) {
			causes = append(causes, t.createTaskCause(api.BlockerCauseKindTaskNotStarted, task))
		}
	}
	return causes
}

func (t openTurn) listRiskCauses(now time.Time) []api.BlockerCause {
	if t.Stage == domain.StageReady {
		return nil
	}
	var causes []api.BlockerCause
	if t.risk != domain.RiskOnTrack {
		causes = append(causes, api.BlockerCause{Kind: api.BlockerCauseKindForecast})
	}
	if slices.ContainsFunc(t.openPunchItems, t.lacksAssignee) {
		causes = append(causes, api.BlockerCause{Kind: api.BlockerCauseKindPunchItemUnassigned})
	}
	for _, task := range t.unfinishedTasks {
		switch {
		case task.InspectionFailedAt != nil:
			causes = append(causes, t.createTaskCause(api.BlockerCauseKindInspectionFailed, task))
		case task.AssigneeID == nil:
			causes = append(causes, t.createTaskCause(api.BlockerCauseKindTaskUnassigned, task))
		// The manager who scheduled the turn need not confirm their own task.
		case task.Status == domain.StatusAssigned && *task.AssigneeID != t.CreatedBy && now.Sub(task.StatusChangedAt) >= acceptanceTimeout:
			causes = append(causes, t.createTaskCause(api.BlockerCauseKindTaskNotAccepted, task))
		}
	}
	return causes
}

func (t openTurn) lacksAssignee(item db.ListOpenPunchItemTasksRow) bool {
	return !slices.ContainsFunc(t.unfinishedTasks, func(task db.Task) bool {
		return optional.Equal(item.TaskID, &task.ID) && task.AssigneeID != nil
	})
}

func (t openTurn) createTaskCause(kind api.BlockerCauseKind, task db.Task) api.BlockerCause {
	return api.BlockerCause{Kind: kind, Task: new(convertTask(task, t.Today)), OccurredAt: &task.StatusChangedAt}
}
