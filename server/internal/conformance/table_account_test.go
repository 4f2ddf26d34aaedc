package conformance_test

import (
	"net/http"

	"github.com/google/uuid"

	"turnstead/internal/apitest"
)

var accountRows = []operationRow{
	{operationID: "getLiveness", access: anyone, buildSample: buildEmptySample},
	{operationID: "getReadiness", access: anyone, buildSample: buildEmptySample},
	{operationID: "sendSignInCode", access: anyone, buildSample: func(scenario) request {
		return request{"body": object{"email": uuid.NewString() + "@example.com"}}
	}},
	{operationID: "verifySignInCode", access: anyone, buildSample: func(s scenario) request {
		email := uuid.NewString() + "@example.com"
		s.org.NewClient().Send(http.MethodPost, "/auth/code", object{"email": email}).RequireSuccess()
		return request{"body": object{"email": email, "code": s.org.Mailbox.FindSignInCode(email)}}
	}},
	{
		operationID: "refreshTokens",
		access:      anyone,
		buildSample: func(s scenario) request {
			return request{"body": object{"refresh_token": s.assignee.Tokens.RefreshToken, "membership_id": *s.assignee.MembershipID}}
		},
		foreignIDs: map[string]int{"body.membership_id": unauthenticated},
	},
	{operationID: "signOut", access: anyone, buildSample: func(s scenario) request {
		return request{"body": object{"refresh_token": s.org.SignInNewUser().Tokens.RefreshToken}}
	}},
	{operationID: "getAccount", access: memberRead.with(allowed, noMembership), buildSample: buildEmptySample},
	{operationID: "updateAccount", access: memberRead.with(allowed, noMembership), buildSample: func(scenario) request {
		return request{"body": object{"phone": "555-0100"}}
	}},
	{operationID: "listOwnMemberships", access: anyUser, buildSample: buildEmptySample},
	{operationID: "listSuccessions", access: anyUser, buildSample: buildEmptySample},
	// This row comes last, because it deletes every caller.
	{
		operationID: "deleteAccount",
		access:      anyUser,
		buildSample: func(s scenario) request {
			return request{"query": object{"successor_membership_ids": array{*s.org.PM.MembershipID}, "closed_org_ids": array{s.org.ID}}}
		},
		foreignIDs:   map[string]int{"query.successor_membership_ids.0": conflict, "query.closed_org_ids.0": conflict},
		createSender: func(s scenario) *apitest.Client { return s.org.CreateOrganization().PM },
	},
}
