package importer_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

func TestImportUsesExistingPropertyAndCreatesMissingOne(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)

	result := client.importFile(readSample(t, "rent-roll-grouped.csv"))

	assert.Equal(t, api.ImportResult{CreatedPropertyCount: 1, CreatedUnitCount: 3, CreatedTurnCount: 1}, result)
	assert.Equal(t, []string{"Cedar Ridge 101 115000", "Maple Court 101 1 bd / 1 ba 146000", "Maple Court 102 2 bd / 2 ba 182500"}, client.listUnits())
}

func TestConcurrentImportsCreateOneProperty(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)

	var imports sync.WaitGroup
	for range 2 {
		imports.Go(func() { client.sendFile("/imports", "Property,Unit\nElm,7", apitest.Body{"time_zone": "UTC"}) })
	}
	imports.Wait()

	assert.Equal(t, []string{"Elm 7 0"}, client.listUnits())
}

func TestNewerFileShowsItsDifferences(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.importFile("Unit,Rent\n7,900\n8b,900")

	preview := client.previewFile("Unit,Rent\n7,900\n8B,950\n9,990", nil)

	assert.Equal(t, []api.ImportRow{
		{RowNumber: 3, PropertyName: "Maple Court", Number: "8b", Change: "changed", MarketRentCents: 95000, PreviousMarketRentCents: new(90000)},
		{RowNumber: 4, PropertyName: "Maple Court", Number: "9", Change: "new", MarketRentCents: 99000},
		{RowNumber: 2, PropertyName: "Maple Court", Number: "7", Change: "unchanged", MarketRentCents: 90000},
	}, preview.Rows)
}

func TestAbsentRowsAndCellsChangeNothing(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.importFile("Unit,Floor Plan,Rent\n7,A1,900\n8,A1,900\n9,A1,900")

	client.importFile("Unit,Floor Plan,Rent\n7,,950\n8,B2,")

	assert.Equal(t, []string{"Maple Court 7 A1 95000", "Maple Court 8 B2 90000", "Maple Court 9 A1 90000"}, client.listUnits())
}

func TestMoveOutReportMatchesTheUnitsOfARentRoll(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.importFile(readSample(t, "rent-roll-titled.csv"))

	assert.Equal(t, api.ImportResult{CreatedTurnCount: 1}, client.importFile(readSample(t, "pending-move-outs.csv")))
}

func TestBuildingFindsAQualifiedUnit(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.importFile("Building,Unit\nA,1\nB,1")

	client.importFile("Building,Unit,Rent\nB,1,900")

	assert.Equal(t, []string{"Maple Court A-1 0", "Maple Court B-1 90000"}, client.listUnits())
}

func TestChosenPropertyIsRemembered(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.applyFile("Property,Unit\nmc01,7", apitest.Body{"groups": []apitest.Body{{"name": "mc01", "property_id": client.Property.ID}}})

	preview := client.previewFile("Property,Unit\nMC01,7", nil)

	assert.Equal(t, &client.Property.ID, preview.Groups[0].PropertyID)
}

func TestUnnamedGroupNeedsAChoiceAmongSeveralProperties(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.member = client.PM
	client.CreateProperty("Cedar Ridge", "UTC")

	client.sendFile("/imports", "Unit\n7", nil).RequireError(http.StatusBadRequest, "import_property_required")
}

func TestPropertyOutsideTheCallersAccessIsNotFound(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)

	for _, property := range []api.Property{client.CreateProperty("Cedar Ridge", "UTC"), client.CreateOrganization().Property} {
		client.sendFile("/imports", "Unit\n7", apitest.Body{"property_id": property.ID}).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestUnitRepeatedAcrossMergedGroupsIsReported(t *testing.T) {
	t.Parallel()
	options := apitest.Body{"groups": []apitest.Body{{"name": "Oak", "property_name": "Elm"}}}

	preview := newImportClient(t).previewFile("Property,Unit\nElm,7\nOak,7", options)

	assert.Equal(t, []api.ImportProblem{{RowNumber: 3, Code: "duplicate_unit", Value: "7"}}, preview.Problems)
}
