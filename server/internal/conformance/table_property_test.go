package conformance_test

import (
	"crypto/rand"
)

var propertyRows = []operationRow{
	{operationID: "listProperties", access: managerRead, buildSample: buildEmptySample},
	{operationID: "getSetupProgress", access: managerRead, buildSample: buildEmptySample},
	{operationID: "createProperty", access: managerWrite, buildSample: func(scenario) request {
		return request{"body": object{"name": "Oak Terrace", "time_zone": "America/Denver"}}
	}},
	{operationID: "updateProperty", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.property.ID, object{"address": rand.Text()})
	}},
	{operationID: "deleteProperty", access: managerRowWrite, buildSample: func(s scenario) request {
		property := s.org.CreateProperty("Pine Ridge", "America/Denver")
		s.org.PM.UpdateMember(s.org.SM, object{"property_ids": array{s.property.ID, property.ID}}).RequireSuccess()
		return createRequest(property.ID, nil)
	}},
	{operationID: "listUnits", access: managerRowRead, buildSample: func(s scenario) request {
		return createRequest(s.property.ID, nil)
	}},
	{operationID: "createUnit", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.property.ID, object{"number": rand.Text(), "market_rent_cents": 100000})
	}},
	{operationID: "createUnitRange", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.property.ID, object{"first_number": "1", "last_number": "3", "market_rent_cents": 100000})
	}},
	{operationID: "updateUnit", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createUnit(), object{"market_rent_cents": 100000})
	}},
	{operationID: "deleteUnit", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createUnit(), nil)
	}},
	{
		operationID: "previewImport",
		access:      managerRowRead,
		buildSample: buildImport,
		foreignIDs:  map[string]int{"body.options.template_id": allowed},
	},
	{operationID: "previewImport", access: managerRowRead, buildSample: buildGroupImport},
	{
		operationID: "applyImport",
		access:      managerRowWrite,
		buildSample: buildImport,
		foreignIDs:  map[string]int{"body.options.template_id": allowed},
	},
	{operationID: "applyImport", access: managerRowWrite, buildSample: buildGroupImport},
}

// unitFile has no move-out, so its import does not read template_id.
const unitFile = "Unit,Market Rent\n901,1460\n"

func buildImport(s scenario) request {
	return request{"body": object{"file": unitFile, "options": object{"property_id": s.property.ID, "template_id": s.getTemplateID()}}}
}

func buildGroupImport(s scenario) request {
	groups := array{object{"name": "", "property_id": s.property.ID}}
	return request{"body": object{"file": unitFile, "options": object{"groups": groups}}}
}
