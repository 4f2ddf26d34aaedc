package property_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

func sendRange(client *apitest.Client, property api.Property, firstNumber, lastNumber string) apitest.Response {
	return client.Send(http.MethodPost, "/properties/"+property.ID.String()+"/unit-ranges",
		apitest.Body{"first_number": firstNumber, "last_number": lastNumber, "market_rent_cents": 146000})
}

func TestUnitRangeKeepsPrefixAndZeroPadding(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	sendRange(org.SM, org.Property, "3-B08", "3-b11").RequireSuccess()

	units := apitest.Get[api.UnitList](org.SM, "/properties/"+org.Property.ID.String()+"/units").Items
	numbers := db.ConvertRows(units, func(unit api.Unit) string { return unit.Number })
	assert.Equal(t, []string{"3-B08", "3-B09", "3-B10", "3-B11"}, numbers)
}

func TestUnitRangeSkipsExistingNumbers(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateUnit(org.Property)

	result := apitest.Decode[api.UnitRangeResult](sendRange(org.SM, org.Property, "101", "124"))

	assert.Equal(t, api.UnitRangeResult{CreatedCount: 23, SkippedCount: 1}, result)
}

func TestUnitRangeMustCountUp(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for _, bounds := range [][2]string{{"124", "101"}, {"A1", "B9"}, {"A", "F"}, {"1", "99999999999999999999"}} {
		sendRange(org.SM, org.Property, bounds[0], bounds[1]).RequireError(http.StatusBadRequest, "invalid_unit_range")
	}
}

func TestUnitRangeIsLimitedTo500Units(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	sendRange(org.SM, org.Property, "1", "500").RequireSuccess()
	sendRange(org.SM, org.Property, "1", "501").RequireError(http.StatusBadRequest, "unit_range_too_long")
}

func TestUnitRangeNeedsAccessToTheProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	sendRange(org.SM, org.CreateProperty("Cedar Ridge", "UTC"), "1", "2").RequireError(http.StatusNotFound, "not_found")
}
