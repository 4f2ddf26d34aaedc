package conformance_test

import (
	"context"

	"github.com/google/uuid"

	"turnstead/internal/api"
	"turnstead/internal/apitest"
	"turnstead/internal/domain"
)

var teamRows = []operationRow{
	{operationID: "createOrganization", access: anyUser, buildSample: func(scenario) request {
		return request{"body": object{"name": "Fir Residential", "display_name": "Kim Park"}}
	}},
	{operationID: "redeemInvite", access: anyUser, buildSample: func(s scenario) request {
		invite := apitest.Post[api.Invite](createOwner(s.org.Server), "/invites", object{"role": "tech"})
		return request{"body": object{"code": invite.Code, "display_name": "Kim Park"}}
	}},
	{
		operationID: "createInvite",
		access:      managerWrite.with(forbidden, otherProperty, otherOrganization),
		buildSample: func(s scenario) request {
			return request{"body": s.buildInvite()}
		},
		foreignIDs: map[string]int{"body.property_ids.0": forbidden},
	},
	{operationID: "listInvites", access: managerRead, buildSample: buildEmptySample},
	{operationID: "revokeInvite", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createInvite(), nil)
	}},
	{operationID: "sendInviteEmail", access: managerRowWrite, buildSample: func(s scenario) request {
		return createRequest(s.createInvite(), object{"email": "invitee@example.com"})
	}},
	{operationID: "listMembers", access: managerRead, buildSample: buildEmptySample},
	{
		operationID: "updateMember",
		access:      managerRowWrite.with(forbidden, otherProperty),
		buildSample: func(s scenario) request {
			member := s.org.AddMember("Eli Stone", domain.RoleTech)
			return request{"path": object{"user_id": member.UserID}, "body": object{"property_ids": array{s.property.ID}}}
		},
		foreignIDs: map[string]int{"body.property_ids.0": forbidden},
	},
	{
		operationID: "updateMember",
		access:      managerRead.with(notFound, otherOrganization),
		buildSample: func(s scenario) request {
			member := s.org.AddMember("Eli Stone", domain.RoleTech)
			return request{"path": object{"user_id": member.UserID}, "body": object{"active": false}}
		},
	},
	{
		operationID: "listMemberTasks",
		access:      managerRead.with(notFound, otherOrganization),
		buildSample: func(s scenario) request {
			return request{"path": object{"user_id": s.assignee.UserID}}
		},
	},
	{operationID: "getSubscription", access: memberRead, buildSample: buildEmptySample},
	{operationID: "syncSubscription", access: managerRead.with(forbidden, sm), buildSample: func(scenario) request {
		return request{"body": object{"receipt": "receipt"}}
	}},
}

type activeReceiptVerifier struct{}

func (activeReceiptVerifier) VerifyReceipt(context.Context, uuid.UUID, string) (domain.PlanStatus, error) {
	return domain.PlanActive, nil
}

func (s scenario) buildInvite() object {
	return object{"role": "tech", "property_ids": array{s.property.ID}}
}

func (s scenario) createInvite() uuid.UUID {
	return apitest.Post[createdRow](s.org.PM, "/invites", s.buildInvite()).ID
}
