package property_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

func TestUnitNumberIsUniqueIgnoringCase(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := "/properties/" + org.Property.ID.String() + "/units"
	apitest.Post[api.Unit](org.SM, path, apitest.Body{"number": "12B", "market_rent_cents": 146000})

	org.SM.Send(http.MethodPost, path, apitest.Body{"number": " 12b", "market_rent_cents": 146000}).
		RequireError(http.StatusConflict, "unit_number_taken")
}

func TestDeletedUnitFreesItsNumber(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	unit := org.CreateUnit(org.Property)
	org.SM.Send(http.MethodDelete, "/units/"+unit.ID.String(), nil).RequireSuccess()

	org.SM.Send(http.MethodPost, "/properties/"+org.Property.ID.String()+"/units",
		apitest.Body{"number": unit.Number, "market_rent_cents": 146000}).RequireSuccess()
}

func TestUnitListNamesOpenTurn(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")

	units := apitest.Get[api.UnitList](org.SM, "/properties/"+org.Property.ID.String()+"/units").Items

	assert.Equal(t, &turn.ID, units[0].OpenTurnID)
}

func TestOpenTurnPreventsArchivingAndDeletingUnit(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := "/units/" + org.CreateTurn("2027-01-11").UnitID.String()

	org.SM.Send(http.MethodPatch, path, apitest.Body{"archived": true}).RequireError(http.StatusConflict, "unit_has_open_turn")
	org.SM.Send(http.MethodDelete, path, nil).RequireError(http.StatusConflict, "unit_has_open_turn")
}
