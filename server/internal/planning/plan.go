package planning

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

// PlanTurns implements POST /turn-plans.
func (h Handler) PlanTurns(ctx context.Context, request api.PlanTurnsRequestObject) (api.PlanTurnsResponseObject, error) {
	input := *request.Body
	plan, err := db.Read(ctx, h.Pool, db.Managers, func(tx *db.Tx) (api.TurnPlan, error) {
		planner, err := LoadPlanner(ctx, tx, input.PropertyID, input.TemplateID)
		if err != nil {
			return api.TurnPlan{}, err
		}
		planner.tasks = optional.GetOr(input.Tasks, planner.tasks)
		memberships, err := listMemberships(ctx, tx, input.PropertyID, planner.listAssigneeIDs(input.MoveOutDate))
		if err != nil {
			return api.TurnPlan{}, err
		}
		workload, err := loadWorkload(ctx, tx, memberships, input.MoveOutDate)
		if err != nil {
			return api.TurnPlan{}, fmt.Errorf("load workload from %s: %w", input.MoveOutDate, err)
		}
		return planner.buildPlan(input, workload), nil
	})
	return api.PlanTurns200JSONResponse(plan), err
}

func (p *Planner) listAssigneeIDs(moveOutDate civil.Date) []uuid.UUID {
	return db.ConvertRows(p.buildDraft(moveOutDate, nil).Tasks, func(task domain.DraftTask) uuid.UUID { return optional.Get(task.AssigneeID) })
}

// loadWorkload counts as the system role, because work at a property that the manager cannot see
// fills an assignee's day too.
func loadWorkload(ctx context.Context, tx *db.Tx, memberships []db.Membership, startDate civil.Date) (domain.Workload, error) {
	workload := domain.Workload{TaskCounts: map[domain.AssigneeDate]int{}, DailyCapacities: map[uuid.UUID]int{}}
	for _, membership := range memberships {
		workload.DailyCapacities[membership.UserID] = membership.DailyCapacity
	}
	err := tx.AsSystem(ctx, func() error {
		rows, err := tx.CountUnfinishedTasksByAssigneeAndDate(ctx, db.CountUnfinishedTasksByAssigneeAndDateParams{
			UserIDs: slices.Collect(maps.Keys(workload.DailyCapacities)), StartDate: startDate,
		})
		for _, row := range rows {
			workload.TaskCounts[domain.AssigneeDate{AssigneeID: row.AssigneeID, Date: row.DueDate}] = row.TaskCount
		}
		return err
	})
	return workload, err
}

// buildPlan plans for one unit while input has none, so that the form can show dates from the start.
func (p *Planner) buildPlan(input api.TurnPlanRequest, workload domain.Workload) api.TurnPlan {
	draft := p.buildDraft(input.MoveOutDate, input.LeaseDate)
	draft.Deadline = input.Deadline

	unitCount := max(1, len(input.UnitIDs))
	schedules := slices.Repeat([]domain.Schedule{draft.SuggestSchedule()}, unitCount)
	spreadSchedules := draft.SpreadSchedules(unitCount, workload)
	canSpread := !slices.EqualFunc(schedules, spreadSchedules, func(a, b domain.Schedule) bool {
		return slices.Equal(a.DueDates, b.DueDates)
	})
	if optional.Get(input.Spread) {
		schedules = spreadSchedules
	}

	turns := make([]api.NewTurn, len(input.UnitIDs))
	for index, unitID := range input.UnitIDs {
		turns[index] = p.buildTurn(unitID, draft, schedules[index])
	}
	tasks := summarizeTasks(draft.Tasks, schedules, workload)
	deadlines := db.ConvertRows(schedules, func(schedule domain.Schedule) civil.Date { return schedule.Deadline })
	lastDeadline := slices.MaxFunc(deadlines, civil.Date.Compare)
	readyDate := input.MoveOutDate
	for _, task := range tasks {
		readyDate = domain.MaxDate(readyDate, task.LastDueDate)
	}
	daysToReady := readyDate.DaysSince(input.MoveOutDate)

	return api.TurnPlan{
		Turns:          turns,
		Tasks:          tasks,
		FirstDeadline:  slices.MinFunc(deadlines, civil.Date.Compare),
		LastDeadline:   lastDeadline,
		DaysToReady:    daysToReady,
		DaysOverTarget: max(0, daysToReady-p.property.TargetDays),
		MoveInAtRisk:   domain.AssessRisk(readyDate, lastDeadline, input.LeaseDate) == domain.RiskMoveInAtRisk,
		NotifiedCount:  countOtherAssignees(draft.Tasks, p.managerID),
		CanSpread:      canSpread,
	}
}

func summarizeTasks(tasks []domain.DraftTask, schedules []domain.Schedule, workload domain.Workload) []api.PlannedTask {
	plannedWorkload := workload.AddSchedules(tasks, schedules)
	summaries := make([]api.PlannedTask, len(tasks))
	for index, task := range tasks {
		dueDates := db.ConvertRows(schedules, func(schedule domain.Schedule) civil.Date { return schedule.DueDates[index] })
		firstDueDate := slices.MinFunc(dueDates, civil.Date.Compare)
		summaries[index] = api.PlannedTask{
			AssigneeID:         task.AssigneeID,
			FirstDueDate:       firstDueDate,
			LastDueDate:        slices.MaxFunc(dueDates, civil.Date.Compare),
			ExistingTaskCounts: countTasksByAssignee(workload, firstDueDate),
			OverCapacity: task.AssigneeID != nil && slices.ContainsFunc(dueDates, func(dueDate civil.Date) bool {
				return plannedWorkload.GetFreeCapacity(domain.AssigneeDate{AssigneeID: *task.AssigneeID, Date: dueDate}) < 0
			}),
		}
	}
	return summaries
}

func countTasksByAssignee(workload domain.Workload, date civil.Date) map[uuid.UUID]int {
	taskCounts := map[uuid.UUID]int{}
	for day, taskCount := range workload.TaskCounts {
		if day.Date == date {
			taskCounts[day.AssigneeID] = taskCount
		}
	}
	return taskCounts
}

func countOtherAssignees(tasks []domain.DraftTask, managerID uuid.UUID) int {
	assigneeIDs := map[uuid.UUID]bool{}
	for _, task := range tasks {
		if task.AssigneeID != nil && *task.AssigneeID != managerID {
			assigneeIDs[*task.AssigneeID] = true
		}
	}
	return len(assigneeIDs)
}
