package importer_test

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
)

// importClient imports as one member of an organization whose property is Maple Court.
type importClient struct {
	*apitest.Organization
	t      testing.TB
	member *apitest.Client
}

func newImportClient(t testing.TB) importClient {
	t.Helper()
	org := apitest.NewServer(t).CreateOrganization()
	return importClient{Organization: org, t: t, member: org.SM}
}

func readSample(t *testing.T, fileName string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return string(content)
}

func (c importClient) sendFile(path, content string, options apitest.Body) apitest.Response {
	c.t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(c.t, writer.WriteField("file", content))
	if options != nil {
		encodedOptions, err := json.Marshal(options)
		require.NoError(c.t, err)
		require.NoError(c.t, writer.WriteField("options", string(encodedOptions)))
	}
	require.NoError(c.t, writer.Close())
	return c.member.SendContent(http.MethodPost, path, writer.FormDataContentType(), &body)
}

func (c importClient) previewFile(content string, options apitest.Body) api.ImportPreview {
	c.t.Helper()
	return apitest.Decode[api.ImportPreview](c.sendFile("/imports/preview", content, options))
}

func (c importClient) applyFile(content string, options apitest.Body) api.ImportResult {
	c.t.Helper()
	return apitest.Decode[api.ImportResult](c.sendFile("/imports", content, options))
}

// selectAllTurns returns the options that confirm everything in the preview of content.
func (c importClient) selectAllTurns(content string) apitest.Body {
	c.t.Helper()
	turnKeys := db.ConvertRows(c.previewFile(content, nil).Turns, func(turn api.ImportTurn) string { return turn.Key })
	return apitest.Body{"time_zone": "America/Chicago", "turn_keys": turnKeys}
}

func (c importClient) importFile(content string) api.ImportResult {
	c.t.Helper()
	return c.applyFile(content, c.selectAllTurns(content))
}

func (c importClient) listUnits() []string {
	c.t.Helper()
	return apitest.QueryColumn[string](c.Server, `
		SELECT concat_ws(' ', name, number, nullif(floor_plan, ''), market_rent_cents)
		FROM units JOIN properties ON properties.id = property_id ORDER BY name, number`)
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)

	preview := client.previewFile(readSample(t, "rent-roll-grouped.csv"), nil)

	assert.Equal(t, 3, preview.UnitCount)
	assert.Equal(t, int64(443500), preview.TotalMarketRentCents)
	assert.Empty(t, client.listUnits())
}

func TestPreviewComparesPrintedTotals(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)

	assert.Equal(t, new(true), client.previewFile(readSample(t, "rent-roll-charges.xlsx"), nil).TotalsMatch)
	assert.Equal(t, new(false), client.previewFile("Unit,Rent\n7,900\nTotal,1850", nil).TotalsMatch)
	assert.Nil(t, client.previewFile("Unit,Rent\n7,900", nil).TotalsMatch)
}

func TestPreviewUsesChosenColumns(t *testing.T) {
	t.Parallel()
	options := apitest.Body{"columns": []apitest.Body{{"field": "market_rent", "index": 7}}}

	preview := newImportClient(t).previewFile(readSample(t, "rent-roll-grouped.csv"), options)

	assert.Equal(t, int64(318500), preview.TotalMarketRentCents)
}

func TestImportingAFileAgainChangesNothing(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	for _, fileName := range []string{"units-clean.csv", "rent-roll-grouped.csv", "vacancy-detail.csv", "rent-roll-titled.csv", "rent-roll-charges.xlsx"} {
		client.importFile(readSample(t, fileName))

		assert.Equal(t, api.ImportResult{}, client.importFile(readSample(t, fileName)), fileName)
	}
}

func TestFailedImportSavesNothing(t *testing.T) {
	t.Parallel()
	client, content := newImportClient(t), readSample(t, "rent-roll-grouped.csv")
	options := client.selectAllTurns(content)
	options["template_id"] = client.ID

	client.sendFile("/imports", content, options).RequireError(http.StatusNotFound, "not_found")

	assert.Empty(t, client.listUnits())
}

func TestResidentsAreNotStored(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.member = client.SM.WithHeader("Idempotency-Key", "import-1")

	client.importFile("Unit,Floor Plan,Tenant,Move Out\n7,Loft,Quill Loft,1/31/2027")

	const query = `SELECT tablename::text FROM pg_tables
		WHERE schemaname = current_schema AND query_to_xml(format('TABLE %I.%I', schemaname, tablename), true, false, '')::text LIKE $1`
	assert.Contains(t, apitest.QueryColumn[string](client.Server, query, "%Loft%"), "units")
	assert.Empty(t, apitest.QueryColumn[string](client.Server, query, "%Quill%"))
}

func TestIdempotencyKeyIsRefusedForAnotherFile(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.member = client.SM.WithHeader("Idempotency-Key", "import-1")
	client.applyFile("Unit\n7", nil)

	client.sendFile("/imports", "Unit\n8", nil).RequireError(http.StatusConflict, "idempotency_key_reused")
}

func TestWorkerCannotImport(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.member = client.Tech

	client.sendFile("/imports/preview", "Unit\n7", nil).RequireError(http.StatusForbidden, "forbidden")
	client.sendFile("/imports", "Unit\n7", nil).RequireError(http.StatusForbidden, "forbidden")
}

func TestLapsedPlanRefusesImport(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.ExecuteSQL("UPDATE organizations SET plan_status = 'lapsed'")

	client.sendFile("/imports", "Unit\n7", nil).RequireError(http.StatusPaymentRequired, "plan_lapsed")
}

func TestFileOver10MBIsRefused(t *testing.T) {
	t.Parallel()
	newImportClient(t).sendFile("/imports/preview", strings.Repeat("a", 10<<20+1), nil).
		RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestInvalidOptionsAreRefused(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	for _, options := range []apitest.Body{
		{"columns": []apitest.Body{{"field": "unit", "index": -2}}},
		{"columns": []apitest.Body{{"field": "resident", "index": 0}}},
		{"groups": []apitest.Body{{"name": "", "property_name": strings.Repeat("a", 101)}}},
		{"property_id": "Maple Court"},
		{"reason": "a\x00b"},
		{"time_zone": strings.Repeat("a", 65)},
	} {
		client.sendFile("/imports/preview", "Unit\n7", options).RequireError(http.StatusBadRequest, "invalid_value")
	}
}
