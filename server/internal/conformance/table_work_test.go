package conformance_test

import (
	"net/http"

	"github.com/google/uuid"

	"turnstead/internal/apitest"
)

var workRows = []operationRow{
	{operationID: "listTasks", access: memberRead, buildSample: buildEmptySample},
	{operationID: "getTask", access: assigneeRowRead, buildSample: func(s scenario) request {
		return createRequest(s.createTurnWithRecords().taskID, nil)
	}},
	{
		operationID: "updateTask",
		access:      assigneeRowWrite,
		buildSample: func(s scenario) request {
			return createRequest(s.createTurn().taskID, object{"status": "accepted", "expected_assignee_id": s.assignee.UserID})
		},
		foreignIDs: map[string]int{"body.expected_assignee_id": conflict},
	},
	{
		operationID: "updateTask",
		access:      assigneeRowWrite.with(forbidden, tech, vendor),
		buildSample: func(s scenario) request {
			return createRequest(s.createTurn().taskID, object{"status": "withdrawn"})
		},
	},
	{
		operationID: "updateTask",
		access:      assigneeRowWrite.with(forbidden, tech, vendor),
		buildSample: func(s scenario) request {
			return createRequest(s.createTurn().taskID, object{"assignee_id": s.org.PM.UserID})
		},
		foreignIDs: map[string]int{"body.assignee_id": invalid},
	},
	{operationID: "reportProblem", access: assigneeRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().taskID, object{"category": "no_access"})
	}},
	{
		operationID: "addNote",
		access:      assigneeRowWrite,
		buildSample: func(s scenario) request {
			return request{"body": buildNote(s.createTurn())}
		},
		foreignIDs: map[string]int{"body.id": conflict},
	},
	{operationID: "retractNote", access: assigneeRowWrite.with(forbidden, pm, sm), buildSample: func(s scenario) request {
		return createRequest(apitest.Post[createdRow](s.assignee, "/audit", buildNote(s.createTurn())).ID, nil)
	}},
	{
		operationID: "addPunchItem",
		access:      assigneeRowWrite.with(allowed, otherAssignee),
		buildSample: func(s scenario) request {
			return request{"body": buildPunchItem(s.createTurn())}
		},
		// task_id is only a preference among the tasks of turn_id.
		foreignIDs: map[string]int{"body.id": conflict, "body.task_id": allowed},
	},
	{operationID: "updatePunchItem", access: assigneeRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createPunchItem(s.createTurn()), object{"done": true})
	}},
	{
		operationID: "assignPunchItem",
		access:      managerRowWrite,
		buildSample: func(s scenario) request {
			return createRequest(s.createPunchItem(s.createTurn()), object{"assignee_id": s.org.PM.UserID})
		},
		foreignIDs: map[string]int{"body.assignee_id": invalid},
	},
	{operationID: "failInspection", access: assigneeRowWrite, buildSample: func(s scenario) request {
		turn := s.createTurnWithTrade("inspection")
		s.createPunchItem(turn)
		s.org.PM.Send(http.MethodPatch, "/tasks/"+turn.taskID.String(), object{"status": "started"}).RequireSuccess()
		return createRequest(turn.taskID, object{})
	}},
	{
		operationID: "listWalks",
		access:      assigneeRowRead.with(allowed, otherAssignee).with(forbidden, vendor),
		buildSample: buildTurnSample,
	},
	{
		operationID: "saveWalk",
		access:      assigneeRowWrite.with(allowed, otherAssignee).with(forbidden, vendor),
		buildSample: func(s scenario) request {
			return request{"body": buildWalk(s.createTurn())}.withField("body.items.0.note", "Cracked")
		},
		// The photo is not uploaded yet, so its id names no row.
		foreignIDs: map[string]int{"body.id": conflict, "body.items.0.punch_item.id": conflict, "body.items.0.photo_ids.0": allowed},
	},
	{
		operationID: "uploadPhoto",
		access:      assigneeRowWrite,
		buildSample: func(s scenario) request {
			taskID := s.createTurn().taskID
			return request{"body": object{
				"id": uuid.New(), "owner_type": "task", "owner_id": taskID, "taken_at": apitest.StartTime,
				"file": apitest.BuildPhotoForm(s.t, "task", taskID)["file"],
			}}
		},
		foreignIDs: map[string]int{"body.id": conflict},
	},
	{operationID: "downloadPhoto", access: assigneeRowRead, buildSample: func(s scenario) request {
		return createRequest(s.createPhoto(s.createTurn()), nil)
	}},
	{operationID: "downloadThumbnail", access: assigneeRowRead, buildSample: func(s scenario) request {
		return createRequest(s.createPhoto(s.createTurn()), nil)
	}},
}
