package importer

import (
	"fmt"
	"slices"

	"turnstead/internal/api"
	"turnstead/internal/db"
	"turnstead/internal/importer/rentroll"
	"turnstead/internal/optional"
)

const (
	maxPreviewRowCount    = 1000
	maxProblemCount       = 1000
	maxProblemValueLength = 60
)

func buildPreview(report rentroll.Report, planned *plan) api.ImportPreview {
	unitsByChange := planned.groupUnitsByChange()
	newUnits, changedUnits := unitsByChange[api.ImportRowChangeNew], unitsByChange[api.ImportRowChangeChanged]
	unchangedUnits := unitsByChange[api.ImportRowChangeUnchanged]
	problems := slices.Concat(report.Problems, planned.problems)
	rentroll.SortProblems(problems)

	return api.ImportPreview{
		UnitCount:              len(report.Units),
		TotalMarketRentCents:   int64(report.SumRentCents()),
		NewUnitCount:           len(newUnits),
		ChangedUnitCount:       len(changedUnits),
		UnchangedUnitCount:     len(unchangedUnits),
		MissingRentCount:       countMissingRents(newUnits),
		PrintedUnitCount:       report.PrintedUnitCount,
		PrintedMarketRentCents: report.PrintedRentCents,
		TotalsMatch:            compareTotals(report),
		Headers:                report.Headers,
		Columns:                convertColumns(report.Columns),
		Groups:                 db.ConvertRows(planned.groups, convertGroup),
		Rows:                   db.ConvertRows(limitItems(slices.Concat(changedUnits, newUnits, unchangedUnits), maxPreviewRowCount), convertUnit),
		Turns:                  db.ConvertRows(limitItems(planned.turns, maxTurnCount), convertTurn),
		TurnCount:              len(planned.turns),
		Problems:               db.ConvertRows(limitItems(problems, maxProblemCount), convertProblem),
		ProblemCount:           len(problems),
	}
}

func limitItems[T any](items []T, maxCount int) []T {
	return items[:min(len(items), maxCount)]
}

func countMissingRents(units []*plannedUnit) int {
	count := 0
	for _, unit := range units {
		if unit.rentCents == 0 {
			count++
		}
	}
	return count
}

// compareTotals returns nil when the file prints no total.
func compareTotals(report rentroll.Report) *bool {
	if report.PrintedUnitCount == nil && report.PrintedRentCents == nil {
		return nil
	}
	unitCount, rentCents := len(report.Units), report.SumRentCents()
	return new(optional.GetOr(report.PrintedUnitCount, unitCount) == unitCount && optional.GetOr(report.PrintedRentCents, rentCents) == rentCents)
}

func convertColumns(columns rentroll.Columns) []api.ImportColumn {
	return db.ConvertRows(rentroll.Fields, func(field rentroll.Field) api.ImportColumn {
		column := api.ImportColumn{Field: string(field)}
		if index, isUsed := columns[field]; isUsed {
			column.Index = &index
		}
		return column
	})
}

func convertGroup(current *group) api.ImportGroup {
	return api.ImportGroup{Name: current.source.Name, UnitCount: len(current.units), PropertyID: current.target.id, PropertyName: current.target.name}
}

func convertUnit(unit *plannedUnit) api.ImportRow {
	row := api.ImportRow{
		RowNumber:       unit.source.RowNumber,
		PropertyName:    unit.target.name,
		Number:          unit.number,
		FloorPlan:       unit.floorPlan,
		MarketRentCents: unit.rentCents,
		Change:          unit.getChange(),
	}
	if unit.existing != nil && unit.existing.FloorPlan != unit.floorPlan {
		row.PreviousFloorPlan = &unit.existing.FloorPlan
	}
	if unit.existing != nil && unit.existing.MarketRentCents != unit.rentCents {
		row.PreviousMarketRentCents = &unit.existing.MarketRentCents
	}
	return row
}

func convertTurn(planned plannedTurn) api.ImportTurn {
	turn := api.ImportTurn{
		Key:          planned.getKey(),
		PropertyName: planned.unit.target.name,
		UnitNumber:   planned.unit.number,
		MoveOutDate:  planned.moveOutDate,
		LeaseDate:    planned.leaseDate,
		Warnings:     planned.listWarnings(),
	}
	if existing := planned.existing; existing != nil {
		turn.TurnID, turn.PreviousMoveOutDate, turn.PreviousLeaseDate = &existing.ID, &existing.MoveOutDate, existing.LeaseDate
	}
	return turn
}

func convertProblem(problem rentroll.Problem) api.ImportProblem {
	value := fmt.Sprintf("%.*s", maxProblemValueLength, problem.Value)
	return api.ImportProblem{SheetName: problem.SheetName, RowNumber: problem.RowNumber, Code: problem.Code, Value: value}
}
