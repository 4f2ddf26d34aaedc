package importer

import (
	"context"

	"turnstead/internal/db"
	"turnstead/internal/importer/rentroll"
)

// plan is the difference between a report and the database.
type plan struct {
	groups []*group
	units  []*plannedUnit
	turns  []plannedTurn
	// problems holds those of the comparison, without the report's own.
	problems []rentroll.Problem
}

func buildPlan(ctx context.Context, tx *db.Tx, input importInput) (*plan, error) {
	planned := &plan{}
	if err := planned.planGroups(ctx, tx, input); err != nil {
		return nil, err
	}
	if err := planned.planUnits(ctx, tx); err != nil {
		return nil, err
	}
	return planned, planned.planTurns(ctx, tx)
}

func (p *plan) addProblem(unit *rentroll.Unit, code string) {
	p.problems = append(p.problems, rentroll.Problem{Position: unit.Position, Code: code, Value: unit.Number})
}
