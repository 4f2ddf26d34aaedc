package export_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestReportSaysWhoDidWhat(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	item := addPunchItem(org.SM, turn, domain.TradeCarpet, "Stain")
	org.Vendor.Send(http.MethodPatch, "/punch-items/"+item.ID.String(), apitest.Body{"done": true}).RequireSuccess()
	turn.FinishTasks(domain.TradeMaintenance)

	report := apitest.Get[api.TurnReport](org.SM, turn.Path+"/report")

	assert.Equal(t, "Alder Living", report.OrganizationName)
	assert.Equal(t, "Luis Vega", report.Tasks[0].AssigneeName)
	assert.Len(t, report.Tasks[0].Photos, 1)
	assert.Equal(t, 1, report.PhotoCount)
	assert.Equal(t, "Metro Floors", report.PunchItems[0].DoneByName)
}

func TestReportHoldsNoMoneyOrInternalText(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")
	org.SM.Send(http.MethodPost, "/audit", apitest.Body{"turn_id": turn.ID, "body": "internal note"}).RequireSuccess()
	org.SM.Send(http.MethodPut, turn.Path+"/blocker", apitest.Body{"reason": "internal blocker"}).RequireSuccess()

	response := org.SM.Send(http.MethodGet, turn.Path+"/report", nil)

	response.RequireSuccess()
	assert.NotRegexp(t, "cents|internal|lease", string(response.Body))
}

func TestOnlyTheTurnsManagersGetReportAndArchive(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	otherPM := org.CreateOrganization().PM

	for _, path := range []string{turn.Path + "/report", turn.Path + "/photo-archive"} {
		org.Tech.Send(http.MethodGet, path, nil).RequireError(http.StatusForbidden, "forbidden")
		otherPM.Send(http.MethodGet, path, nil).RequireError(http.StatusNotFound, "not_found")
	}
}
