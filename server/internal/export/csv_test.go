package export_test

import (
	"io"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/apitest"
)

func TestTurnsExportIsExcelCSV(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-01")

	response := org.SM.Send(http.MethodGet, "/exports/turns", nil)

	assert.Equal(t, "text/csv; charset=utf-8", response.Header.Get("Content-Type"))
	assert.Equal(t, "\uFEFFProperty,Unit,Move-out,Floor plan,Stage,Deadline,Original deadline,Ready,Lease date,Cancelled,"+
		"Days to ready,Target days,Days vacant,Days overdue,Market rent ($),Vacancy loss ($),Blocker,Turn ID\r\n"+
		"Maple Court,101,2027-01-01,1 bd / 1 ba,Vacant,2027-01-08,2027-01-08,,,,10,7,10,3,1460.00,480.00,,"+turn.ID.String()+"\r\n",
		string(response.Body))
}

func TestExportIsTranslated(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")

	assert.Equal(t, []string{"Mantenimiento", "Alfombra", "Inspección"}, downloadColumn(t, org.SM, "tasks?language=es", "Oficio"))
}

func TestUserTextNeverStartsAFormula(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	for _, body := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "＝1", "\u200B=1", "Said \"ok\",=1\nthen left"} {
		org.SM.Send(http.MethodPost, "/audit", apitest.Body{"turn_id": turn.ID, "body": body}).RequireSuccess()
	}

	assert.Equal(t,
		[]string{"", "'=1+1", "'+1", "'-1", "'@SUM(A1)", "'＝1", "'\u200B=1", "Said \"ok\",=1\nthen left"},
		downloadColumn(t, org.SM, "audit_entries", "Text"))
}

func TestDateRangeIncludesBothEnds(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	for _, moveOutDate := range []string{"2027-01-04", "2027-01-05", "2027-01-06", "2027-01-07"} {
		org.CreateTurn(moveOutDate)
	}

	assert.Equal(t, []string{"2027-01-05", "2027-01-06"}, downloadColumn(t, org.SM, "turns?from=2027-01-05&to=2027-01-06", "Move-out"))
}

func TestInvalidParametersAreRefused(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	for _, kindAndQuery := range []string{"turns?from=2027-01-06&to=2027-01-05", "turns?from=2027-02-30", "turns?language=fr", "users"} {
		assert.Equal(t, http.StatusBadRequest, org.SM.Send(http.MethodGet, "/exports/"+kindAndQuery, nil).Status, kindAndQuery)
	}
}

func createTurnsAtTwoProperties(t *testing.T) *apitest.Organization {
	t.Helper()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	unit := org.CreateUnit(org.CreateProperty("Cedar Ridge", "America/New_York"))
	org.CreateTurnAs(org.PM, "2027-01-11", apitest.Body{"unit_id": unit.ID, "tasks": []apitest.Body{}})
	return org
}

func TestPropertyFilterSelectsOneProperty(t *testing.T) {
	t.Parallel()
	org := createTurnsAtTwoProperties(t)

	for _, kind := range []string{"turns", "units"} {
		assert.Equal(t, []string{"Cedar Ridge", "Maple Court"}, slices.Compact(downloadColumn(t, org.PM, kind, "Property")))
		filtered := downloadColumn(t, org.PM, kind+"?property_id="+org.Property.ID.String(), "Property")
		assert.Equal(t, []string{"Maple Court"}, slices.Compact(filtered))
	}
}

func TestManagerExportsOnlyOwnProperties(t *testing.T) {
	t.Parallel()
	org := createTurnsAtTwoProperties(t)
	otherPM := org.CreateOrganization().PM

	for _, kind := range []string{"turns", "tasks", "audit_entries", "units"} {
		assert.Equal(t, []string{"Maple Court"}, slices.Compact(downloadColumn(t, org.SM, kind, "Property")), kind)
		assert.Empty(t, downloadRecords(t, otherPM, kind+"?property_id="+org.Property.ID.String()), kind)
	}
}

func TestWorkerCannotExportMoney(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()

	org.Vendor.Send(http.MethodGet, "/exports/turns", nil).RequireError(http.StatusForbidden, "forbidden")
	org.Tech.Send(http.MethodGet, "/exports/units", nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestLapsedPlanExports(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	org.ExecuteSQL("UPDATE organizations SET plan_status = 'lapsed'")

	assert.Equal(t, []string{"101"}, downloadColumn(t, org.SM, "turns", "Unit"))
}

func TestExportOfSeveralBatchesHasEachTurnOnceInOrder(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.ExecuteSQL(`
		WITH new_units AS (
			INSERT INTO units (org_id, property_id, number, market_rent_cents)
			SELECT $1, $2, generate_series(1, 250), 146000 RETURNING id
		)
		INSERT INTO turns (id, org_id, property_id, unit_id, stage, move_out_date, move_out_reached, deadline,
			original_deadline, market_rent_cents, created_by, created_at)
		SELECT id, $1, $2, id, 'vacant', '2027-01-04', true, '2027-01-11', '2027-01-11', 146000, $3, $4 FROM new_units`,
		org.ID, org.Property.ID, org.PM.UserID, org.Now())

	expected := apitest.QueryColumn[string](org.Server, "SELECT generate_series(1, 250)::text")
	assert.Equal(t, expected, downloadColumn(t, org.SM, "turns", "Unit"))
}

func TestFailedBatchAbortsTheDownload(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	org.ExecuteSQL("ALTER TABLE walks RENAME TO unavailable_walks")

	require.ErrorIs(t, getTransferError(t, org, "/exports/walks"), io.EOF)
}
