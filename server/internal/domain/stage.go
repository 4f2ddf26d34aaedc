package domain

import "slices"

// Stage is a turn's position between notice and leased.
type Stage string

// The stages.
const (
	StageNotice     Stage = "notice"
	StageVacant     Stage = "vacant"
	StageInProgress Stage = "in_progress"
	StageInspection Stage = "inspection"
	StageReady      Stage = "ready"
	StageLeased     Stage = "leased"
	StageCancelled  Stage = "cancelled"
)

var stageOrder = []Stage{
	StageNotice, StageVacant, StageInProgress, StageInspection, StageReady, StageLeased, StageCancelled,
}

// IsClosed reports whether the stage is leased or cancelled.
func (s Stage) IsClosed() bool {
	return s == StageLeased || s == StageCancelled
}

// Before reports whether the stage precedes other. Cancelled follows every other stage.
func (s Stage) Before(other Stage) bool {
	return slices.Index(stageOrder, s) < slices.Index(stageOrder, other)
}

// Progress is the state of a turn's work.
type Progress struct {
	MoveOutReached     bool
	Tasks              []TaskState
	OpenPunchItemCount int
}

// EvaluateStage returns the stage of an open turn after its work changed. The stage only moves
// forward, so that a manual advance holds, unless workAdded reports new or reopened work.
func EvaluateStage(current Stage, progress Progress, workAdded bool) Stage {
	workStarted := !current.Before(StageInProgress)
	inspectionUnfinished, otherTaskUnfinished := false, false
	for _, task := range progress.Tasks {
		workStarted = workStarted || task.Status == StatusStarted || task.Status == StatusFinished
		if task.Status.IsUnfinished() {
			inspectionUnfinished = inspectionUnfinished || task.Trade == TradeInspection
			otherTaskUnfinished = otherTaskUnfinished || task.Trade != TradeInspection
		}
	}

	var matching Stage
	switch {
	case !workStarted && !progress.MoveOutReached:
		matching = StageNotice
	case !workStarted:
		matching = StageVacant
	case otherTaskUnfinished:
		matching = StageInProgress
	case inspectionUnfinished || progress.OpenPunchItemCount > 0 || !progress.MoveOutReached:
		matching = StageInspection
	default:
		matching = StageReady
	}

	if matching.Before(current) && !workAdded {
		return current
	}
	return matching
}

// FindRollbackStage returns the stage to which a rollback leads, or nil when there is none.
// Vacant has none, because it returns to notice only through a holdover.
func FindRollbackStage(current Stage, stageBeforeLease *Stage, moveOutReached bool) *Stage {
	switch {
	case current == StageLeased:
		return stageBeforeLease
	case current == StageReady:
		return new(StageInspection)
	case current == StageInspection:
		return new(StageInProgress)
	case current == StageInProgress && moveOutReached:
		return new(StageVacant)
	case current == StageInProgress:
		return new(StageNotice)
	default:
		return nil
	}
}
