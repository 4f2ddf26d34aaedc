package conformance_test

import (
	"net/http"
)

var turnRows = []operationRow{
	{operationID: "listTurns", access: managerRead, buildSample: buildEmptySample},
	{
		operationID: "listTurns",
		access:      managerRead,
		buildSample: func(s scenario) request {
			turn := s.buildTurn("carpet")
			s.org.PM.Send(http.MethodPost, "/turns", turn).RequireSuccess()
			return request{"query": object{"unit_id": turn["unit_id"]}}
		},
		foreignIDs: map[string]int{"query.unit_id": allowed},
	},
	{
		operationID: "listTurns",
		access:      managerRead,
		buildSample: buildPropertyFilter,
		foreignIDs:  map[string]int{"query.property_id": allowed},
	},
	{
		operationID: "listTurns",
		access:      managerRead,
		buildSample: func(s scenario) request {
			return request{"query": object{"assignee_id": s.assignee.UserID}}
		},
		foreignIDs: map[string]int{"query.assignee_id": allowed},
	},
	{operationID: "getTurn", access: managerRowRead, buildSample: buildTurnSample},
	{operationID: "listAuditEntries", access: managerRowRead, buildSample: buildTurnSample},
	{operationID: "updateTurn", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().id, object{"lease_date": deadline})
	}},
	{operationID: "advanceTurn", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().id, object{"stage": "in_progress"})
	}},
	{operationID: "rollBackTurn", access: managerRowWrite, buildSample: func(s scenario) request {
		turn := s.createTurn()
		s.org.PM.Send(http.MethodPost, turn.path+"/advance", object{"stage": "in_progress"}).RequireSuccess()
		return createRequest(turn.id, object{"reason": managerMarker})
	}},
	{operationID: "cancelTurn", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().id, object{"reason": managerMarker})
	}},
	{operationID: "setBlocker", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().id, object{"reason": managerMarker})
	}},
	{operationID: "clearBlocker", access: managerRowWrite, buildSample: buildTurnSample},
	{operationID: "previewReschedule", access: managerRowRead, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().id, object{"reason": managerMarker})
	}},
	{operationID: "rescheduleTurn", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().id, object{"move_out_date": dueDate, "reason": managerMarker})
	}},
	{
		operationID: "addTask",
		access:      managerRowWrite,
		buildSample: func(s scenario) request {
			return createRequest(s.createTurn().id, object{"trade": "carpet", "assignee_id": s.org.Vendor.UserID, "due_date": dueDate})
		},
		foreignIDs: map[string]int{"body.assignee_id": invalid},
	},
}

func buildTurnSample(s scenario) request {
	return createRequest(s.createTurnWithRecords().id, nil)
}
