package export_test

import (
	"encoding/csv"
	"errors"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

// downloadRecords returns the records of an export, each by its column labels.
func downloadRecords(t *testing.T, client *apitest.Client, kindAndQuery string) []map[string]string {
	t.Helper()
	response := client.Send(http.MethodGet, "/exports/"+kindAndQuery, nil)
	response.RequireSuccess()
	rows, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(response.Body), "\uFEFF"))).ReadAll()
	require.NoError(t, err)

	var records []map[string]string
	for _, row := range rows[1:] {
		record := map[string]string{}
		for index, cell := range row {
			record[rows[0][index]] = cell
		}
		records = append(records, record)
	}
	return records
}

func downloadColumn(t *testing.T, client *apitest.Client, kindAndQuery, label string) []string {
	t.Helper()
	var cells []string
	for _, record := range downloadRecords(t, client, kindAndQuery) {
		require.Contains(t, record, label)
		cells = append(cells, record[label])
	}
	return cells
}

// getTransferError returns the error with which the pm's download of path breaks off, if it does.
func getTransferError(t *testing.T, org *apitest.Organization, path string) error {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, org.URL+path, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+org.PM.Tokens.AccessToken)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	_, err = io.Copy(io.Discard, response.Body)
	return errors.Join(err, response.Body.Close())
}

func TestManagerOptionsListOwnProperties(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateProperty("Cedar Ridge", "America/New_York")
	org.SetTime("2027-01-12T06:00:00Z")

	assert.Equal(t, api.ExportOptions{
		Kinds:      []api.ExportKind{"turns", "tasks", "punch_items", "walks", "audit_entries", "units"},
		Properties: []api.ExportProperty{{ID: org.Property.ID, Name: "Maple Court"}},
		Today:      apitest.ParseDate("2027-01-11"),
	}, apitest.Get[api.ExportOptions](org.SM, "/exports"))
}

func TestWorkerOptionsOmitTurnsAndUnits(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")
	org.CreateTurn("2027-01-12")

	options := apitest.Get[api.ExportOptions](org.Vendor, "/exports")

	assert.Equal(t, []api.ExportKind{"tasks", "punch_items", "walks", "audit_entries"}, options.Kinds)
	assert.Equal(t, []api.ExportProperty{{ID: org.Property.ID, Name: "Maple Court"}}, options.Properties)
}
