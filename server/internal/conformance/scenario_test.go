package conformance_test

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

const (
	today    = "2027-01-11"
	dueDate  = "2027-01-12"
	deadline = "2027-01-18"
)

// Markers are text in stored rows whose appearance in a response shows a leak.
const (
	managerMarker  = "for-managers-only"
	assigneeMarker = "for-the-assignee-only"
)

// scenario creates rows at one property. Each create method returns new rows.
type scenario struct {
	t   *testing.T
	org *apitest.Organization
	// property has a name that is also the marker of its units.
	property      api.Property
	assignee      *apitest.Client
	otherAssignee *apitest.Client
}

// scheduledTurn is a vacant turn. taskID is the assignee's task.
type scheduledTurn struct {
	id     uuid.UUID
	taskID uuid.UUID
	path   string
}

type createdRow struct {
	ID uuid.UUID `json:"id"`
}

func createScenario(t *testing.T, org *apitest.Organization, propertyName string) scenario {
	t.Helper()
	return scenario{
		t:             t,
		org:           org,
		property:      org.CreateProperty(propertyName, "America/Los_Angeles"),
		assignee:      org.AddMember("Ana Ruiz", domain.RoleTech),
		otherAssignee: org.AddMember("Ben Cole", domain.RoleTech),
	}
}

func (s scenario) createUnit() uuid.UUID {
	return apitest.Post[createdRow](s.org.PM, "/properties/"+s.property.ID.String()+"/units", object{
		"number": s.property.Name + rand.Text(), "floor_plan": "A1", "market_rent_cents": 146000,
	}).ID
}

func (s scenario) buildTurn(trade string) object {
	return object{"unit_id": s.createUnit(), "move_out_date": today, "deadline": deadline, "tasks": array{
		object{"trade": trade, "scope": assigneeMarker, "assignee_id": s.assignee.UserID, "due_date": dueDate},
		object{"trade": "paint", "assignee_id": s.otherAssignee.UserID, "due_date": dueDate},
	}}
}

func (s scenario) createTurn() scheduledTurn {
	return s.createTurnWithTrade("carpet")
}

func (s scenario) createTurnWithTrade(trade string) scheduledTurn {
	turn := apitest.Post[api.Turn](s.org.PM, "/turns", s.buildTurn(trade))
	scheduled := scheduledTurn{id: turn.ID, path: "/turns/" + turn.ID.String()}
	for _, task := range turn.Tasks {
		if task.Scope == assigneeMarker {
			scheduled.taskID = task.ID
		}
	}
	return scheduled
}

func buildNote(turn scheduledTurn) object {
	return object{"id": uuid.New(), "turn_id": turn.id, "task_id": turn.taskID, "body": assigneeMarker}
}

func buildPunchItem(turn scheduledTurn) object {
	return object{"id": uuid.New(), "turn_id": turn.id, "task_id": turn.taskID, "description": assigneeMarker, "trade": "carpet"}
}

func buildWalk(turn scheduledTurn) object {
	return object{"id": uuid.New(), "turn_id": turn.id, "rooms": array{"bath"}, "items": array{object{
		"room": "bath", "item": "floor", "condition": "replace", "note": assigneeMarker, "photo_ids": array{uuid.New()},
		"punch_item": object{"id": uuid.New(), "description": assigneeMarker, "trade": "carpet"},
	}}}
}

func (s scenario) createPunchItem(turn scheduledTurn) uuid.UUID {
	return apitest.Post[createdRow](s.assignee, "/punch-items", buildPunchItem(turn)).ID
}

func (s scenario) createPhoto(turn scheduledTurn) uuid.UUID {
	return apitest.Decode[createdRow](s.assignee.UploadPhoto(apitest.BuildPhotoForm(s.t, "task", turn.taskID))).ID
}

// createTurnWithRecords creates a blocked turn with every kind of record, so that every list has rows to leak.
func (s scenario) createTurnWithRecords() scheduledTurn {
	turn := s.createTurn()
	s.createPhoto(turn)
	s.assignee.Send(http.MethodPost, "/audit", buildNote(turn)).RequireSuccess()
	s.createPunchItem(turn)
	if s.assignee != s.org.Vendor {
		s.assignee.Send(http.MethodPost, "/walks", buildWalk(turn)).RequireSuccess()
	}
	s.org.PM.Send(http.MethodPost, "/audit", object{"turn_id": turn.id, "body": managerMarker}).RequireSuccess()
	s.org.PM.Send(http.MethodPut, turn.path+"/blocker", object{"reason": managerMarker}).RequireSuccess()
	s.org.PM.Send(http.MethodPatch, turn.path, object{"market_rent_cents": 150000}).RequireSuccess()
	return turn
}
