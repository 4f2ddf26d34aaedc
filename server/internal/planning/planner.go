package planning

import (
	"context"
	"fmt"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/domain"
	"turnstead/internal/optional"
)

// Planner suggests turns from one template at one property. Its methods perform no I/O.
type Planner struct {
	property         db.PropertyDetail
	tasks            []api.DraftTask
	defaultAssignees api.DefaultAssignees
	managerID        uuid.UUID
}

// LoadPlanner returns the acting manager's Planner. A nil templateID means the default template.
func LoadPlanner(ctx context.Context, tx *db.Tx, propertyID uuid.UUID, templateID *uuid.UUID) (*Planner, error) {
	property, err := tx.GetPropertyDetail(ctx, propertyID)
	if err != nil {
		return nil, fmt.Errorf("get property %s: %w", propertyID, err)
	}
	template, err := loadTemplate(ctx, tx, templateID)
	if err != nil {
		return nil, err
	}
	savedDefaults, err := tx.ListDefaultAssignees(ctx, propertyID)
	if err != nil {
		return nil, fmt.Errorf("list default assignees of property %s: %w", propertyID, err)
	}
	defaultIDs := db.ConvertRows(savedDefaults, func(saved db.ListDefaultAssigneesRow) uuid.UUID { return saved.AssigneeID })
	memberships, err := listMemberships(ctx, tx, propertyID, defaultIDs)
	if err != nil {
		return nil, err
	}
	return &Planner{
		property: property,
		tasks: db.ConvertRows(template.Tasks, func(task api.TemplateTask) api.DraftTask {
			return api.DraftTask{Trade: task.Trade, Scope: task.Scope, WorkingDayOffset: task.WorkingDayOffset}
		}),
		defaultAssignees: resolveDefaultAssignees(propertyID, savedDefaults, memberships),
		managerID:        tx.Actor.UserID,
	}, nil
}

// PlanTurn returns the input of turn.Schedule with a suggested deadline, due dates and assignees.
// leaseDate is optional.
func (p *Planner) PlanTurn(unitID uuid.UUID, moveOutDate civil.Date, leaseDate *civil.Date) api.NewTurn {
	draft := p.buildDraft(moveOutDate, leaseDate)
	return p.buildTurn(unitID, draft, draft.SuggestSchedule())
}

func (p *Planner) buildDraft(moveOutDate civil.Date, leaseDate *civil.Date) domain.Draft {
	return domain.Draft{
		Calendar:    domain.Calendar{WorkingDays: p.property.WorkingDays, NonWorkingDates: p.property.NonWorkingDates},
		Today:       p.property.Today,
		TargetDays:  p.property.TargetDays,
		MoveOutDate: moveOutDate,
		LeaseDate:   leaseDate,
		Tasks: db.ConvertRows(p.tasks, func(task api.DraftTask) domain.DraftTask {
			return domain.DraftTask{WorkingDayOffset: task.WorkingDayOffset, DueDate: task.DueDate, AssigneeID: p.resolveAssignee(task)}
		}),
	}
}

// resolveAssignee gives an inspection without an assignee to the manager, as turn.Schedule will.
func (p *Planner) resolveAssignee(task api.DraftTask) *uuid.UUID {
	assigneeID := optional.ApplyPatch(task.AssigneeID, p.suggestAssignee(task.Trade))
	if assigneeID == nil && task.Trade == domain.TradeInspection {
		return &p.managerID
	}
	return assigneeID
}

func (p *Planner) suggestAssignee(trade domain.Trade) *uuid.UUID {
	if assigneeID, ok := p.defaultAssignees.AssigneeIDs[trade]; ok {
		return &assigneeID
	}
	if assigneeID, ok := p.defaultAssignees.FallbackAssigneeIDs[trade]; ok {
		return &assigneeID
	}
	return nil
}

func (p *Planner) buildTurn(unitID uuid.UUID, draft domain.Draft, schedule domain.Schedule) api.NewTurn {
	turn := api.NewTurn{UnitID: unitID, MoveOutDate: draft.MoveOutDate, Deadline: schedule.Deadline, LeaseDate: draft.LeaseDate}
	for index, task := range p.tasks {
		turn.Tasks = append(turn.Tasks, api.NewTask{
			Trade: task.Trade, Scope: &task.Scope, AssigneeID: draft.Tasks[index].AssigneeID, DueDate: schedule.DueDates[index],
		})
	}
	return turn
}
