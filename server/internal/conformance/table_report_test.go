package conformance_test

import (
	"turnstead/internal/api"
	"turnstead/internal/apitest"
)

var reportRows = []operationRow{
	{operationID: "listNotifications", access: memberRead, buildSample: buildEmptySample},
	{
		operationID: "markNotificationRead",
		access:      assigneeRowRead.with(notFound, pm, sm, lapsedPlan),
		buildSample: func(s scenario) request {
			s.createTurn()
			return createRequest(apitest.Get[api.NotificationList](s.assignee, "/notifications").Items[0].ID, nil)
		},
	},
	{operationID: "markAllNotificationsRead", access: memberRead, buildSample: buildEmptySample},
	{operationID: "getPortfolio", access: managerRead.with(forbidden, sm), buildSample: buildEmptySample},
	{operationID: "getPropertyInsights", access: managerRowRead, buildSample: func(s scenario) request {
		return createRequest(s.property.ID, nil)
	}},
	{operationID: "listScorecards", access: managerRead, buildSample: buildEmptySample},
	{operationID: "downloadPhotoArchive", access: managerRowRead, buildSample: buildTurnSample},
	{operationID: "getTurnReport", access: managerRowRead, buildSample: buildTurnSample},
	{operationID: "getExportOptions", access: memberRead, buildSample: buildEmptySample},
	createExportRow("turns", managerRead),
	createExportRow("units", managerRead),
	createExportRow("tasks", memberRead),
	createExportRow("punch_items", memberRead),
	createExportRow("walks", memberRead),
	createExportRow("audit_entries", memberRead),
}

func createExportRow(kind string, access outcomes) operationRow {
	return operationRow{
		operationID: "downloadExport",
		access:      access,
		buildSample: func(s scenario) request { return buildPropertyFilter(s).withField("path.kind", kind) },
		foreignIDs:  map[string]int{"query.property_id": allowed},
	}
}
