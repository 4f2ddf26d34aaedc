package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

func TestManagerWithoutThePropertyCannotBeAssigned(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	path := org.CreateTurn("2027-01-11").GetTaskPath(domain.TradeMaintenance)
	org.PM.UpdateMember(org.SM, apitest.Body{"property_ids": []string{}}).RequireSuccess()

	org.PM.Send(http.MethodPatch, path, apitest.Body{"assignee_id": org.SM.UserID}).
		RequireError(http.StatusBadRequest, "assignee_lacks_property")
}

func TestReopenedTaskDoesNotReturnToManagerWithoutTheProperty(t *testing.T) {
	t.Parallel()
	org := apitest.NewServer(t).CreateOrganization()
	turn := org.CreateTurn("2027-01-11")
	turn.FinishTasks(domain.TradeInspection)
	org.PM.UpdateMember(org.SM, apitest.Body{"property_ids": []string{}}).RequireSuccess()

	turn.SetTaskStatus(org.PM, domain.TradeInspection, domain.StatusAssigned)

	assert.Nil(t, turn.GetTask(domain.TradeInspection).AssigneeID)
}
