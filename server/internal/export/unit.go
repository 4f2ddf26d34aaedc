package export

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"turnstead/internal/db"
	"turnstead/internal/optional"
)

// planUnitTable has one batch for each property, or only for propertyID when that is not nil.
func planUnitTable(ctx context.Context, tx *db.Tx, propertyID *uuid.UUID, labels labelCatalog) (table, error) {
	properties, err := tx.ListExportProperties(ctx)
	if err != nil {
		return table{}, fmt.Errorf("list properties: %w", err)
	}
	result := table{columns: []string{"property", "unit", "floor_plan", "market_rent_cents", "open_turn_stage", "archived"}}
	for _, property := range properties {
		if propertyID != nil && property.ID != *propertyID {
			continue
		}
		result.batches = append(result.batches, func(tx *db.Tx) ([][]string, error) {
			units, err := tx.ListExportUnits(ctx, property.ID)
			return db.ConvertRows(units, func(unit db.ListExportUnitsRow) []string {
				return []string{
					property.Name, unit.Number, unit.FloorPlan, formatDollars(int64(unit.MarketRentCents)),
					labels.getLabel("stages", string(optional.Get(unit.OpenTurnStage))), labels.formatBoolean(unit.Archived),
				}
			}), err
		})
	}
	return result, nil
}
