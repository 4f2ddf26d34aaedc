package export_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func addPunchItem(client *apitest.Client, turn apitest.Turn, trade domain.Trade, description string) api.PunchItem {
	return apitest.Post[api.PunchItem](client, "/punch-items", apitest.Body{
		"turn_id": turn.ID, "trade": trade, "description": description, "resident_damage": true,
	})
}

func saveWalk(client *apitest.Client, turn apitest.Turn) {
	client.Send(http.MethodPost, "/walks", apitest.Body{
		"turn_id": turn.ID,
		"kind":    "move_out",
		"items":   []apitest.Body{{"room": "bath_2", "item": "tub", "condition": "needs_work", "note": "Chipped"}},
	}).RequireSuccess()
}

func TestTaskRecordHasPropertyTimes(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted, domain.StatusStarted)
	org.SetTime("2027-01-12T02:00:00Z")
	turn.FinishTasks(domain.TradeMaintenance)

	assert.Subset(t, downloadRecords(t, org.SM, "tasks")[0], map[string]string{
		"Unit": "101", "Trade": "Maintenance", "Assignee": "Luis Vega", "Due date": "2027-01-12", "Status": "Finished",
		"Started": "2027-01-11 09:00", "Finished": "2027-01-11 18:00", "Times sent back": "0",
	})
}

func TestPunchItemRecord(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	addPunchItem(org.SM, org.CreateTurn("2027-01-11"), domain.TradeCarpet, "Stain")

	assert.Subset(t, downloadRecords(t, org.SM, "punch_items")[0], map[string]string{
		"Description": "Stain", "Trade": "Carpet", "Resident damage": "Yes",
		"Added": "2027-01-11 09:00", "Added by": "Dana Ortiz", "Done": "", "Done by": "",
	})
}

func TestWalkRecordHasChecklistLabels(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	saveWalk(org.Tech, org.CreateTurn("2027-01-11"))

	assert.Subset(t, downloadRecords(t, org.SM, "walks")[0], map[string]string{
		"Walk": "Move-out", "Walked": "2027-01-11 09:00", "Walked by": "Luis Vega", "Room": "Bath 2",
		"Item": "Tub and shower", "Condition": "Needs work", "Note": "Chipped", "Resident damage": "No", "Photos": "0",
	})
}

func TestAuditRecordsDescribeChanges(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.SetTaskStatus(org.SM, domain.TradeMaintenance, domain.StatusStarted)
	org.PM.Send(http.MethodPatch, turn.Path, apitest.Body{"market_rent_cents": 150050}).RequireSuccess()

	records := downloadRecords(t, org.SM, "audit_entries")

	assert.Subset(t, records[1], map[string]string{
		"Time": "2027-01-11 09:00", "Person": "Dana Ortiz", "Action": "Task started",
		"Details": "Assignee: Luis Vega; Previous stage: Vacant; New stage: In progress; Trade: Maintenance",
	})
	assert.Equal(t, "Market rent ($): 1500.50; Previous market rent ($): 1460.00", records[2]["Details"])
}

func TestUnitRecord(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	org.CreateTurn("2027-01-11")

	assert.Equal(t, []map[string]string{{
		"Property": "Maple Court", "Unit": "101", "Floor plan": "1 bd / 1 ba",
		"Market rent ($)": "1460.00", "Active turn": "Vacant", "Archived": "No",
	}}, downloadRecords(t, org.SM, "units"))
}

func TestVendorExportsOnlyOwnWork(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	saveWalk(org.Tech, turn)
	addPunchItem(org.SM, turn, domain.TradeMaintenance, "Leak")
	addPunchItem(org.SM, turn, domain.TradeCarpet, "Stain")
	org.SM.Send(http.MethodPost, "/audit", apitest.Body{"turn_id": turn.ID, "body": "For managers"}).RequireSuccess()
	taskNote := apitest.Body{"turn_id": turn.ID, "task_id": turn.GetTask(domain.TradeCarpet).ID, "body": "Key in office"}
	org.SM.Send(http.MethodPost, "/audit", taskNote).RequireSuccess()

	assert.Equal(t, []string{"Carpet"}, downloadColumn(t, org.Vendor, "tasks", "Trade"))
	assert.Equal(t, []string{"Stain"}, downloadColumn(t, org.Vendor, "punch_items", "Description"))
	assert.Equal(t, []string{"Key in office"}, downloadColumn(t, org.Vendor, "audit_entries", "Text"))
	assert.Empty(t, downloadRecords(t, org.Vendor, "walks"))
}

func TestWorkerExportNamesNobodyElseOnPunchItems(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	addPunchItem(org.SM, turn, domain.TradeMaintenance, "Leak")
	addPunchItem(org.Tech, turn, domain.TradeMaintenance, "Loose hinge")

	assert.Equal(t, []string{"", "Luis Vega"}, downloadColumn(t, org.Tech, "punch_items", "Added by"))
}

func TestFormerAssigneeExportsOwnWalkButNotTheTask(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	saveWalk(org.Tech, turn)
	org.SM.Send(http.MethodPatch, turn.GetTaskPath(domain.TradeMaintenance), apitest.Body{"assignee_id": org.SM.UserID}).RequireSuccess()

	assert.Equal(t, []string{"101"}, downloadColumn(t, org.Tech, "walks", "Unit"))
	assert.Empty(t, downloadRecords(t, org.Tech, "tasks"))
}
