package realtime_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/db"
	"turnstead/internal/domain"
)

func formatTaskPacket(turn apitest.Turn, trade domain.Trade) string {
	return fmt.Sprintf(`42["task:updated",{"turn_id":"%s","task_id":"%s"}]`, turn.ID, turn.GetTask(trade).ID)
}

func formatTurnPacket(eventName string, turn apitest.Turn) string {
	return fmt.Sprintf(`42["%s",{"turn_id":"%s"}]`, eventName, turn.ID)
}

func TestServiceManagerReceivesStatusChange(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	socket := startInstance(t, org.Server).connectAs(org.SM)

	turn.SetTaskStatus(org.Tech, domain.TradeMaintenance, domain.StatusAccepted)

	assert.Equal(t, []string{
		formatTurnPacket("turn:updated", turn),
		formatTaskPacket(turn, domain.TradeMaintenance),
		formatTaskPacket(turn, domain.TradeInspection),
		formatTurnPacket("notification:new", turn),
	}, socket.listPackets(org))
}

func TestEveryInstanceForwardsAnEventOnce(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	sockets := []socketClient{startInstance(t, org.Server).connectAs(org.PM), startInstance(t, org.Server).connectAs(org.SM)}

	turn := org.CreateTurn("2027-01-11", apitest.Body{"tasks": []apitest.Body{
		{"trade": "inspection", "assignee_id": org.Tech.UserID, "due_date": "2027-01-12"},
	}})

	for _, socket := range sockets {
		assert.Equal(t, []string{formatTurnPacket("turn:updated", turn)}, socket.listPackets(org))
	}
}

func TestVendorReceivesOnlyOwnTask(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.Vendor)

	turn := org.CreateTurn("2027-01-11")

	expected := []string{formatTaskPacket(turn, domain.TradeCarpet), formatTurnPacket("notification:new", turn)}
	assert.Equal(t, expected, socket.listPackets(org))
}

func TestWorkerReceivesNothingAboutManagersNote(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	socket := startInstance(t, org.Server).connectAs(org.Tech)

	apitest.Post[api.AuditEntry](org.SM, "/audit", apitest.Body{"turn_id": turn.ID, "body": "For managers"})

	assert.Empty(t, socket.listPackets(org))
}

func TestManagerReceivesNothingAboutAnotherProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	unit := org.CreateUnit(org.CreateProperty("Cedar Ridge", "America/Denver"))
	socket := startInstance(t, org.Server).connectAs(org.SM)

	org.CreateTurnAs(org.PM, "2027-01-11", apitest.Body{"unit_id": unit.ID})

	assert.Empty(t, socket.listPackets(org))
}

func TestSocketReceivesNothingFromUsersOtherOrganization(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	org, otherOrg := server.CreateOrganization(), server.CreateOrganization()
	socket := startInstance(t, server).connectAs(org.Vendor)

	publishEvent(t, otherOrg, db.Event{Name: db.EventTaskUpdated, UserIDs: []uuid.UUID{org.Vendor.UserID}})

	assert.Empty(t, socket.listPackets(org))
}

func TestEventWithoutRecipientsReachesNoSocket(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.PM)

	payload := fmt.Sprintf(`{"name":"turn:updated","org_id":"%s","user_ids":[]}`, org.ID)
	org.ExecuteSQL("SELECT pg_notify($1, $2)", db.EventChannel, payload)

	assert.Empty(t, socket.listPackets(org))
}

func TestRolledBackEventReachesNoSocket(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.PM)

	err := org.Pool.RunAsSystem(t.Context(), org.ID, func(tx *db.Tx) error {
		tx.PublishAfterCommit(db.Event{Name: db.EventTurnUpdated, UserIDs: []uuid.UUID{org.PM.UserID}})
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Empty(t, socket.listPackets(org))
}

func TestMalformedPayloadKeepsSocketsConnected(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.PM)

	org.ExecuteSQL("SELECT pg_notify($1, 'not JSON')", db.EventChannel)

	assert.Empty(t, socket.listPackets(org))
}

func terminateListener(server *apitest.Server) {
	server.ExecuteSQL(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`)
}

func TestDatabaseInterruptionClosesSocketsWithoutRefusingTheirTokens(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	socket := startInstance(t, org.Server).connectAs(org.PM)

	terminateListener(org.Server)

	assert.Empty(t, socket.readPacket())
}

func TestEventsResumeAfterDatabaseInterruption(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	server := startInstance(t, org.Server)
	interruptedSocket := server.connectAs(org.PM)
	terminateListener(org.Server)
	interruptedSocket.readPacket()
	server.waitUntilListening()
	socket := server.connectAs(org.PM)

	turn := org.CreateTurn("2027-01-11")

	assert.Equal(t, []string{formatTurnPacket("turn:updated", turn)}, socket.listPackets(org))
}

func TestShutdownClosesSockets(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	server := startInstance(t, org.Server)
	socket := server.connectAs(org.PM)

	server.stop()

	assert.Empty(t, socket.readPacket())
}
