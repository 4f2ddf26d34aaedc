package apitest

import (
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/domain"
)

// Turn is a scheduled turn, as it was when CreateTurn returned.
type Turn struct {
	api.Turn
	// Path is the turn's URL path.
	Path string

	org *Organization
}

// BuildTurnRequest returns a POST /turns body for a new unit, with a deadline 7 days after
// moveOutDate, maintenance by Tech on day 1 and carpet by Vendor on day 2.
func (o *Organization) BuildTurnRequest(moveOutDate string) Body {
	o.t.Helper()
	date := ParseDate(moveOutDate)
	return Body{
		"unit_id":       o.CreateUnit(o.Property).ID,
		"move_out_date": date,
		"deadline":      date.AddDays(7),
		"tasks": []Body{
			{"trade": "maintenance", "assignee_id": o.Tech.UserID, "due_date": date.AddDays(1)},
			{"trade": "carpet", "assignee_id": o.Vendor.UserID, "due_date": date.AddDays(2)},
		},
	}
}

// CreateTurn schedules BuildTurnRequest as the sm, who gets the inspection on the deadline.
// Each of overrides replaces fields of the request.
func (o *Organization) CreateTurn(moveOutDate string, overrides ...Body) Turn {
	o.t.Helper()
	return o.CreateTurnAs(o.SM, moveOutDate, overrides...)
}

// CreateTurnAs is CreateTurn by another manager.
func (o *Organization) CreateTurnAs(manager *Client, moveOutDate string, overrides ...Body) Turn {
	o.t.Helper()
	request := o.BuildTurnRequest(moveOutDate)
	for _, override := range overrides {
		maps.Copy(request, override)
	}
	turn := Post[api.Turn](manager, "/turns", request)
	return Turn{Turn: turn, Path: "/turns/" + turn.ID.String(), org: o}
}

// Reload returns the turn's current state.
func (t Turn) Reload() api.Turn {
	t.org.t.Helper()
	return Get[api.Turn](t.org.PM, t.Path)
}

// GetTask returns the current state of the turn's first task of trade.
func (t Turn) GetTask(trade domain.Trade) api.TurnTask {
	t.org.t.Helper()
	for _, task := range t.Reload().Tasks {
		if task.Trade == trade {
			return task
		}
	}
	require.FailNow(t.org.t, "task not found", "turn %s has no %s task", t.ID, trade)
	return api.TurnTask{}
}

// GetTaskPath returns the URL path of the turn's first task of trade.
func (t Turn) GetTaskPath(trade domain.Trade) string {
	t.org.t.Helper()
	return "/tasks/" + t.GetTask(trade).ID.String()
}

// SetTaskStatus records each of statuses, in order, as client.
func (t Turn) SetTaskStatus(client *Client, trade domain.Trade, statuses ...domain.TaskStatus) {
	t.org.t.Helper()
	for _, status := range statuses {
		client.Send(http.MethodPatch, t.GetTaskPath(trade), Body{"status": status}).RequireSuccess()
	}
}

// InsertTaskPhoto inserts a photo row, without a file, so that the task of trade can be finished.
func (t Turn) InsertTaskPhoto(trade domain.Trade) {
	t.org.t.Helper()
	t.org.ExecuteSQL(`
		INSERT INTO photos (id, org_id, property_id, turn_id, owner_type, owner_id, storage_key, width, height, taken_by, taken_at, created_at)
		VALUES ($1, $2, $3, $4, 'task', $5, '', 1, 1, $6, $7, $7)`,
		uuid.New(), t.org.ID, t.PropertyID, t.ID, t.GetTask(trade).ID, t.org.PM.UserID, t.org.Now())
}

// FinishTasks records, as the pm, that the tasks of trades are finished.
func (t Turn) FinishTasks(trades ...domain.Trade) {
	t.org.t.Helper()
	for _, trade := range trades {
		t.InsertTaskPhoto(trade)
		t.SetTaskStatus(t.org.PM, trade, domain.StatusFinished)
	}
}

// FinishAllTasks finishes every task with which the turn was scheduled.
func (t Turn) FinishAllTasks() {
	t.org.t.Helper()
	for _, task := range t.Tasks {
		t.FinishTasks(task.Trade)
	}
}

// ListAuditEntries returns the first page of the audit trail, newest first.
func (t Turn) ListAuditEntries() []api.AuditEntry {
	t.org.t.Helper()
	return Get[api.AuditEntryList](t.org.PM, t.Path+"/audit").Items
}
