package export_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

func exportUnitNumbers(org *apitest.Organization, numbers ...string) string {
	for _, number := range numbers {
		body := apitest.Body{"number": number, "market_rent_cents": 146000}
		org.PM.Send(http.MethodPost, "/properties/"+org.Property.ID.String()+"/units", body).RequireSuccess()
	}
	return string(org.PM.Send(http.MethodGet, "/exports/units", nil).Body)
}

func TestOnlyUnitNumbersThatASpreadsheetWouldReformatAreEscaped(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	content := exportUnitNumbers(org, "0101", "3-12", "3-12-0010", "2E1", "1.10", "204", "2-204", "12B")

	for _, expected := range []string{"'0101", "'3-12", "'3-12-0010", "'2E1", "'1.10", "204", "2-204", "12B"} {
		assert.Contains(t, content, "Maple Court,"+expected+",")
	}
}

func TestImportReadsEscapedUnitNumbers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	org := server.CreateOrganization()
	contentType, body := apitest.PhotoForm{"file": exportUnitNumbers(server.CreateOrganization(), "0101", "3-12-0010")}.EncodeBody(t)

	org.PM.SendContent(http.MethodPost, "/imports", contentType, body).RequireSuccess()

	units := apitest.Get[api.UnitList](org.PM, "/properties/"+org.Property.ID.String()+"/units").Items
	assert.ElementsMatch(t, []string{"0101", "3-12-0010"}, db.ConvertRows(units, func(unit api.Unit) string { return unit.Number }))
}
