package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"

	"turnstead/internal/api"
	"turnstead/internal/apperror"
	"turnstead/internal/db"
	"turnstead/internal/importer/rentroll"
	"turnstead/internal/optional"
	"turnstead/internal/planning"
	"turnstead/internal/property"
	"turnstead/internal/turn"
	"turnstead/internal/turnchange"
)

const defaultReason = "Dates from an imported report."

var errPropertyRequired = apperror.NewInvalidField("options", "import_property_required", "Choose a property for these units.")

// planWriter saves a plan and counts what it saved.
type planWriter struct {
	tx       *db.Tx
	options  api.ImportOptions
	planners map[uuid.UUID]*planning.Planner
	result   api.ImportResult
}

func applyImport(ctx context.Context, tx *db.Tx, input importInput) (api.ImportResult, error) {
	if err := tx.LockImports(ctx); err != nil {
		return api.ImportResult{}, fmt.Errorf("lock imports: %w", err)
	}
	if err := tx.ReloadActorProperties(ctx); err != nil {
		return api.ImportResult{}, fmt.Errorf("reload properties of user %s: %w", tx.Actor.UserID, err)
	}
	planned, err := buildPlan(ctx, tx, input)
	if err != nil {
		return api.ImportResult{}, err
	}

	writer := &planWriter{tx: tx, options: input.options, planners: map[uuid.UUID]*planning.Planner{}}
	for _, current := range planned.groups {
		if err := writer.saveProperty(ctx, current); err != nil {
			return api.ImportResult{}, err
		}
	}
	if err := writer.saveUnits(ctx, planned); err != nil {
		return api.ImportResult{}, err
	}
	if err := writer.saveSelectedTurns(ctx, planned.turns); err != nil {
		return api.ImportResult{}, err
	}
	return writer.result, nil
}

func (w *planWriter) saveProperty(ctx context.Context, current *group) error {
	target := current.target
	if target.name == "" {
		return errPropertyRequired
	}
	if target.id == nil {
		input := api.NewProperty{Name: target.name, Address: &current.source.Address, TimeZone: optional.Get(w.options.TimeZone)}
		propertyID, err := property.Create(ctx, w.tx, input)
		if err != nil {
			return err
		}
		target.id = &propertyID
		w.result.CreatedPropertyCount++
	}
	if _, err := w.tx.LockProperty(ctx, *target.id); err != nil {
		return fmt.Errorf("lock property %s: %w", target.id, err)
	}
	if current.source.Name == "" {
		return nil
	}
	return w.tx.SavePropertyAlias(ctx, db.SavePropertyAliasParams{PropertyID: *target.id, NormalizedName: rentroll.NormalizeName(current.source.Name)})
}

func (w *planWriter) saveUnits(ctx context.Context, planned *plan) error {
	unitsByChange := planned.groupUnitsByChange()
	newUnits, changedUnits := unitsByChange[api.ImportRowChangeNew], unitsByChange[api.ImportRowChangeChanged]
	w.result.CreatedUnitCount, w.result.UpdatedUnitCount = len(newUnits), len(changedUnits)

	units := slices.Concat(newUnits, changedUnits)
	err := w.tx.SaveImportedUnits(ctx, db.SaveImportedUnitsParams{
		UnitIDs:         db.ConvertRows(units, getUnitID),
		PropertyIDs:     db.ConvertRows(units, func(unit *plannedUnit) uuid.UUID { return *unit.target.id }),
		Numbers:         db.ConvertRows(units, func(unit *plannedUnit) string { return unit.number }),
		FloorPlans:      db.ConvertRows(units, func(unit *plannedUnit) string { return unit.floorPlan }),
		MarketRentCents: db.ConvertRows(units, func(unit *plannedUnit) int { return unit.rentCents }),
	})
	if err != nil {
		return fmt.Errorf("save %d units: %w", len(units), err)
	}
	return nil
}

func (w *planWriter) saveSelectedTurns(ctx context.Context, turns []plannedTurn) error {
	isSelected := map[string]bool{}
	for _, key := range optional.Get(w.options.TurnKeys) {
		isSelected[key] = true
	}
	for _, planned := range turns {
		var err error
		switch {
		case !isSelected[planned.getKey()]:
		case planned.existing == nil:
			err = w.createTurn(ctx, planned)
		default:
			err = turnchange.Apply(ctx, w.tx, planned.existing.ID, func(change *turnchange.Change) (turnchange.Entry, error) {
				return w.updateDates(change, planned)
			})
		}
		if err != nil {
			return fmt.Errorf("save turn of row %d: %w", planned.unit.source.RowNumber, err)
		}
	}
	w.result.SkippedTurnCount = len(isSelected) - w.result.CreatedTurnCount - w.result.UpdatedTurnCount
	return nil
}

func (w *planWriter) createTurn(ctx context.Context, planned plannedTurn) (err error) {
	propertyID := *planned.unit.target.id
	if w.planners[propertyID] == nil {
		if w.planners[propertyID], err = planning.LoadPlanner(ctx, w.tx, propertyID, w.options.TemplateID); err != nil {
			return err
		}
	}
	w.result.CreatedTurnCount++
	input := w.planners[propertyID].PlanTurn(planned.unit.id, planned.moveOutDate, planned.leaseDate)
	_, err = turn.Schedule(ctx, w.tx, input, turn.DatesFromImport)
	return err
}

// updateDates does nothing when the turn changed between the plan and its lock.
func (w *planWriter) updateDates(change *turnchange.Change, planned plannedTurn) (turnchange.Entry, error) {
	locked, current := change.Turn, planned
	current.existing = &existingTurn{
		ID: locked.ID, Stage: locked.Stage, MoveOutDate: locked.MoveOutDate, LeaseDate: locked.LeaseDate, DatesEdited: locked.DatesEdited,
	}
	if current.getKey() != planned.getKey() {
		return turnchange.Entry{}, nil
	}

	request := api.RescheduleRequest{MoveOutDate: &planned.moveOutDate, Reason: new(cmp.Or(optional.GetTrimmed(w.options.Reason), defaultReason))}
	if planned.leaseDate != nil {
		request.LeaseDate = nullable.NewNullableWithValue(*planned.leaseDate)
	}
	entry, err := turn.Reschedule(change, request)

	// A date that a person chose stays marked until the file has replaced it.
	source := planned.unit.source
	hasOnlyImportedDates := optional.Equal(source.MoveOutDate, &planned.moveOutDate) && optional.Equal(source.LeaseDate, planned.leaseDate)
	change.Turn.DatesEdited = locked.DatesEdited && !hasOnlyImportedDates
	w.result.UpdatedTurnCount++
	return entry, err
}
