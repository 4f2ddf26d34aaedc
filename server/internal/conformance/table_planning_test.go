package conformance_test

import (
	"crypto/rand"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

var planningRows = []operationRow{
	{operationID: "listTemplates", access: managerRead, buildSample: buildEmptySample},
	{operationID: "createTemplate", access: managerWrite, buildSample: func(scenario) request {
		return request{"body": buildTemplate()}
	}},
	{
		operationID: "updateTemplate",
		access:      managerWrite.with(notFound, otherOrganization),
		buildSample: func(s scenario) request {
			return createRequest(s.getTemplateID(), buildTemplate())
		},
	},
	{
		operationID: "deleteTemplate",
		access:      managerWrite.with(notFound, otherOrganization),
		buildSample: func(s scenario) request {
			return createRequest(apitest.Post[createdRow](s.org.PM, "/templates", buildTemplate()).ID, nil)
		},
	},
	{operationID: "getDefaultAssignees", access: managerRowRead, buildSample: func(s scenario) request {
		return createRequest(s.property.ID, nil)
	}},
	{
		operationID: "setDefaultAssignees",
		access:      managerRowWrite,
		buildSample: func(s scenario) request {
			return createRequest(s.property.ID, object{"assignee_ids": object{"carpet": s.org.Vendor.UserID}})
		},
		foreignIDs: map[string]int{"body.assignee_ids.carpet": invalid},
	},
	{
		operationID: "planTurns",
		access:      managerRowRead,
		buildSample: func(s scenario) request {
			return request{"body": object{
				"property_id": s.property.ID, "unit_ids": array{s.createUnit()}, "move_out_date": today, "template_id": s.getTemplateID(),
				"tasks": array{object{"trade": "carpet", "scope": "", "working_day_offset": 1, "assignee_id": s.org.Vendor.UserID}},
			}}
		},
		// A plan only repeats these ids. Scheduling checks them.
		foreignIDs: map[string]int{"body.unit_ids.0": allowed, "body.tasks.0.assignee_id": allowed},
	},
	{
		operationID: "scheduleTurn",
		access:      managerRowWrite,
		buildSample: func(s scenario) request {
			return request{"body": s.buildVendorTurn()}
		},
		foreignIDs: map[string]int{"body.tasks.0.assignee_id": invalid},
	},
	{
		operationID: "scheduleTurns",
		access:      managerRowWrite,
		buildSample: func(s scenario) request {
			return request{"body": object{"turns": array{s.buildVendorTurn()}}}
		},
		foreignIDs: map[string]int{"body.turns.0.tasks.0.assignee_id": invalid},
	},
	{
		operationID: "listBlockers",
		access:      managerRead,
		buildSample: buildPropertyFilter,
		foreignIDs:  map[string]int{"query.property_id": allowed},
	},
	{
		operationID: "getScheduleWeek",
		access:      managerRead,
		buildSample: buildPropertyFilter,
		foreignIDs:  map[string]int{"query.property_id": allowed},
	},
	{operationID: "sendReminder", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createTurn().taskID, nil)
	}},
}

func buildTemplate() object {
	return object{"name": rand.Text(), "tasks": array{object{"trade": "paint", "scope": "", "working_day_offset": 1}}}
}

func buildPropertyFilter(s scenario) request {
	return request{"query": object{"property_id": s.property.ID}}
}

func (s scenario) buildVendorTurn() object {
	s.assignee = s.org.Vendor
	return s.buildTurn("carpet")
}

func (s scenario) getTemplateID() uuid.UUID {
	return apitest.Get[struct{ Items []api.Template }](s.org.PM, "/templates").Items[0].ID
}
