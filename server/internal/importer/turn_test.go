package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

const moveOutHeader = "Unit,Move Out,Next Move In\n"

func (c importClient) listTurns() []string {
	c.t.Helper()
	return apitest.QueryColumn[string](c.Server, `
		SELECT concat_ws(' ', number, stage, move_out_date, lease_date) FROM turns JOIN units ON units.id = unit_id ORDER BY number`)
}

func (c importClient) getOnlyTurnPath() string {
	c.t.Helper()
	return "/turns/" + apitest.QueryColumn[string](c.Server, "SELECT id::text FROM turns")[0]
}

func TestNoticeAndUnreadyUnitsBecomeTurns(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)

	client.importFile(readSample(t, "vacancy-detail.csv"))

	assert.Equal(t, []string{"204 vacant 2027-01-02", "207 notice 2027-01-29 2027-02-08"}, client.listTurns())
}

func TestOccupiedUnitWithAnOldMoveOutGetsNoTurn(t *testing.T) {
	t.Parallel()
	assert.Empty(t, newImportClient(t).previewFile("Unit,Status,Last Move Out\n7,Current,3/1/2026", nil).Turns)
}

func TestOnlySelectedTurnsAreCreated(t *testing.T) {
	t.Parallel()
	client, content := newImportClient(t), readSample(t, "vacancy-detail.csv")

	client.applyFile(content, apitest.Body{"turn_keys": []string{client.previewFile(content, nil).Turns[1].Key}})

	assert.Equal(t, []string{"207 notice 2027-01-29 2027-02-08"}, client.listTurns())
}

func TestTurnIsScheduledFromTheChosenTemplate(t *testing.T) {
	t.Parallel()
	client, content := newImportClient(t), moveOutHeader+"7,1/18/2027"
	options := client.selectAllTurns(content)
	options["template_id"] = apitest.Post[api.Template](client.PM, "/templates", apitest.Body{
		"name": "Paint only", "tasks": []apitest.Body{
			{"trade": "paint", "scope": "", "working_day_offset": 1}, {"trade": "inspection", "scope": "", "working_day_offset": 2},
		},
	}).ID

	client.applyFile(content, options)

	tasks := apitest.QueryColumn[string](client.Server, "SELECT trade || ' ' || due_date FROM tasks ORDER BY due_date")
	assert.Equal(t, []string{"paint 2027-01-19", "inspection 2027-01-20"}, tasks)
}

func TestNewerFileMovesImportedDates(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.importFile(moveOutHeader + "7,1/8/2027\n8,1/20/2027,2/10/2027\n9,1/20/2027")

	client.importFile(moveOutHeader + "7,1/25/2027,2/5/2027\n8,1/22/2027")

	assert.Equal(t, []string{"7 notice 2027-01-25 2027-02-05", "8 notice 2027-01-22 2027-02-10", "9 notice 2027-01-20"}, client.listTurns())
}

func TestDatesThatAnImportMovedNeedNoWarning(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.importFile(moveOutHeader + "7,1/20/2027")
	client.importFile(moveOutHeader + "7,1/21/2027")

	assert.Empty(t, client.previewFile(moveOutHeader+"7,1/22/2027", nil).Turns[0].Warnings)
}

func TestDateChangesCarryWarnings(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	client.CreateTurn("2027-01-04").SetTaskStatus(client.Tech, domain.TradeMaintenance, domain.StatusAccepted, domain.StatusStarted)
	expectedByRow := map[string][]api.ImportWarning{
		"101,1/4/2027,2/1/2027":  {"dates_edited"},
		"101,1/5/2027":           {"dates_edited", "work_started"},
		"101,1/4/2027,1/11/2027": {"dates_edited", "closes_turn"},
	}

	for row, expected := range expectedByRow {
		assert.Equal(t, expected, client.previewFile(moveOutHeader+row, nil).Turns[0].Warnings, row)
	}
}

func TestDateEditedAfterThePreviewIsKept(t *testing.T) {
	t.Parallel()
	client, newerFile := newImportClient(t), moveOutHeader+"7,1/20/2027,2/1/2027"
	client.importFile(moveOutHeader + "7,1/20/2027")
	options := client.selectAllTurns(newerFile)
	apitest.Patch[api.Turn](client.PM, client.getOnlyTurnPath(), apitest.Body{"lease_date": "2027-02-15"})

	result := client.applyFile(newerFile, options)

	assert.Equal(t, api.ImportResult{SkippedTurnCount: 1}, result)
	assert.Equal(t, []string{"7 notice 2027-01-20 2027-02-15"}, client.listTurns())
}

func TestLeasedTurnIsNotProposedAgain(t *testing.T) {
	t.Parallel()
	client, content := newImportClient(t), moveOutHeader+"7,1/4/2027"
	client.importFile(content)

	apitest.Patch[api.Turn](client.PM, client.getOnlyTurnPath(), apitest.Body{"lease_date": "2027-01-10"})

	assert.Empty(t, client.previewFile(content, nil).Turns)
}

func TestLeaseDateBeforeMoveOutIsReported(t *testing.T) {
	t.Parallel()
	preview := newImportClient(t).previewFile(moveOutHeader+"7,1/20/2027,1/19/2027", nil)

	assert.Equal(t, []api.ImportProblem{{RowNumber: 2, Code: "lease_before_move_out", Value: "7"}}, preview.Problems)
}

func TestDateOverTenYearsAwayIsReported(t *testing.T) {
	t.Parallel()
	preview := newImportClient(t).previewFile(moveOutHeader+"7,1/20/2072", nil)

	assert.Equal(t, []api.ImportProblem{{RowNumber: 2, Code: "distant_date", Value: "7"}}, preview.Problems)
}

func TestArchivedUnitGetsNoTurn(t *testing.T) {
	t.Parallel()
	client := newImportClient(t)
	apitest.Patch[api.Unit](client.PM, "/units/"+client.CreateUnit(client.Property).ID.String(), apitest.Body{"archived": true})

	preview := client.previewFile(moveOutHeader+"101,1/20/2027", nil)

	assert.Equal(t, []api.ImportProblem{{RowNumber: 2, Code: "archived_unit", Value: "101"}}, preview.Problems)
}
