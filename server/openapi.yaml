openapi: 3.0.3
info:
  title: Turnstead API
  version: 1.0.0
  description: >-
    Dates are calendar dates in the property's time zone. Money is in cents, rounded down.
    A row outside the caller's access reads as 404. A member's write may carry an Idempotency-Key
    header of up to 100 characters: repeating the request returns the first response, and reusing
    the key for a different request is a 409. A JSON body is limited to 1 MiB unless the operation
    states x-max-body-bytes. Text is UTF-8 without NUL characters. A date in a JSON body is at most
    10 years from today. A request that PostgreSQL or the SMTP server cannot serve is a 503.
security:
  - accessToken: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        '200':
          description: PostgreSQL answers, so the instance can serve requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/code:
    post:
      operationId: sendSignInCode
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '204':
          description: The code was sent. Known and unknown addresses get the same answer.
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: Tokens for the user's newest active membership, or for none.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: A refresh token stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: New tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignOutRequest' } } }
      responses:
        '204':
          description: The session and its access tokens have ended.
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getAccount
      responses:
        '200':
          description: The signed-in user and the token's membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AccountUpdate' } } }
      responses:
        '200':
          description: The updated account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      description: >-
        Erases the user's e-mail, name, phone and sessions, and deactivates their memberships. Each organization
        of GET /me/successions needs a successor or, when it has no candidate, must be closed.
      parameters:
        - name: successor_membership_ids
          in: query
          description: The candidates who become a pm with all properties.
          schema: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ID' } }
        - name: closed_org_ids
          in: query
          description: The organizations that the user agrees to close.
          schema: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ID' } }
      responses:
        '204':
          description: The account is deleted.
        default: { $ref: '#/components/responses/Failure' }
  /me/memberships:
    get:
      operationId: listOwnMemberships
      responses:
        '200':
          description: The user's active memberships.
          content: { application/json: { schema: { $ref: '#/components/schemas/MembershipSummaryList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/successions:
    get:
      operationId: listSuccessions
      responses:
        '200':
          description: The organizations in which the user is the last pm with all properties.
          content: { application/json: { schema: { $ref: '#/components/schemas/SuccessionList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /organizations:
    post:
      operationId: createOrganization
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewOrganization' } } }
      responses:
        '201':
          description: Tokens for the new pm membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /invites:
    get:
      operationId: listInvites
      responses:
        '200':
          description: The pending invites that the caller could have created, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/InviteList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvite
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewInvite' } } }
      responses:
        '201':
          description: A single-use invite that is valid for 7 days.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Failure' }
  /invites/redeem:
    post:
      operationId: redeemInvite
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteRedemption' } } }
      responses:
        '200':
          description: Tokens for the new membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /invites/{id}:
    delete:
      operationId: revokeInvite
      parameters: [{ $ref: '#/components/parameters/PathID' }]
      responses:
        '204':
          description: The code no longer works.
        default: { $ref: '#/components/responses/Failure' }
  /invites/{id}/email:
    post:
      operationId: sendInviteEmail
      parameters: [{ $ref: '#/components/parameters/PathID' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InviteEmailRequest' } } }
      responses:
        '200':
          description: The invite, with the address to which it was sent.
          content: { application/json: { schema: { $ref: '#/components/schemas/Invite' } } }
        default: { $ref: '#/components/responses/Failure' }
  /members:
    get:
      operationId: listMembers
      responses:
        '200':
          description: The organization's members, deactivated ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /members/{user_id}:
    patch:
      operationId: updateMember
      description: >-
        Deactivation unassigns the member's unfinished tasks. Deactivation, a lower role or fewer properties
        revokes their unused invites.
      parameters: [{ name: user_id, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MemberUpdate' } } }
      responses:
        '200':
          description: The updated member.
          content: { application/json: { schema: { $ref: '#/components/schemas/Member' } } }
        default: { $ref: '#/components/responses/Failure' }
  /members/{user_id}/tasks:
    get:
      operationId: listMemberTasks
      parameters: [{ name: user_id, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }]
      responses:
        '200':
          description: The member's unfinished tasks, which a deactivation would unassign.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberTaskList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /billing:
    get:
      operationId: getSubscription
      responses:
        '200':
          description: The organization's plan and who can renew it.
          content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
        default: { $ref: '#/components/responses/Failure' }
  /billing/sync:
    post:
      operationId: syncSubscription
      description: >-
        For a pm only. Sets the plan status that the billing provider reports for the receipt. A server
        without a billing provider refuses every call with billing_unavailable.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SubscriptionSyncRequest' } } }
      responses:
        '200':
          description: The updated subscription.
          content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
        default: { $ref: '#/components/responses/Failure' }
  /properties:
    get:
      operationId: listProperties
      responses:
        '200':
          description: The caller's properties by name, archived ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/PropertyList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createProperty
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewProperty' } } }
      responses:
        '201':
          description: The property. Its creator has access to it.
          content: { application/json: { schema: { $ref: '#/components/schemas/Property' } } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    patch:
      operationId: updateProperty
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PropertyUpdate' } } }
      responses:
        '200':
          description: The property.
          content: { application/json: { schema: { $ref: '#/components/schemas/Property' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteProperty
      responses:
        '204':
          description: The property is hidden. Its turns and their audit trails are kept.
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}/units:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: listUnits
      responses:
        '200':
          description: The property's units, archived ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createUnit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewUnit' } } }
      responses:
        '201':
          description: The unit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}/unit-ranges:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: createUnitRange
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewUnitRange' } } }
      responses:
        '201':
          description: The units were added. A number that the property already has is skipped.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitRangeResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /setup-progress:
    get:
      operationId: getSetupProgress
      responses:
        '200':
          description: How far the set-up of the caller's properties and team has come.
          content: { application/json: { schema: { $ref: '#/components/schemas/SetupProgress' } } }
        default: { $ref: '#/components/responses/Failure' }
  /units/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    patch:
      operationId: updateUnit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnitUpdate' } } }
      responses:
        '200':
          description: The unit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteUnit
      responses:
        '204':
          description: The unit is hidden. Its turns and their audit trails are kept.
        default: { $ref: '#/components/responses/Failure' }
  /turns:
    post:
      operationId: scheduleTurn
      description: A unit that has an open turn is a 409 whose details name turn_id and unit_number.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewTurn' } } }
      responses:
        '201':
          description: The turn. An inspection task is added when tasks has none.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listTurns
      description: Lists the turns that match every given filter.
      parameters:
        - { name: property_id, in: query, schema: { $ref: '#/components/schemas/ID' } }
        - { name: unit_id, in: query, schema: { $ref: '#/components/schemas/ID' } }
        - name: stage
          in: query
          description: Repeat it for several stages. The default is every open stage.
          schema: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/Stage' } }
        - name: search
          in: query
          description: A part of the unit number, in any letter case.
          schema: { type: string, maxLength: 40 }
        - name: assignee_id
          in: query
          description: Keeps the turns on which this user has a task that is not withdrawn.
          schema: { $ref: '#/components/schemas/ID' }
        - { name: overdue, in: query, description: True keeps only overdue turns., schema: { type: boolean } }
        - { name: blocked, in: query, description: True keeps only blocked turns., schema: { type: boolean } }
        - name: pre_leased
          in: query
          description: True keeps only open turns that have a lease date.
          schema: { type: boolean }
        - name: sort
          in: query
          description: >-
            Earliest deadline, earliest lease date, largest loss or latest move-out first.
            Equal turns are ordered by unit number.
          schema: { type: string, enum: [deadline, lease_date, loss, move_out_date], default: deadline }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 5000, default: 500 } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: One page of turns.
          content: { application/json: { schema: { $ref: '#/components/schemas/TurnList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: getTurn
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateTurn
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TurnUpdate' } } }
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/advance:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: advanceTurn
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StageAdvance' } } }
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/rollback:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: rollBackTurn
      description: Goes back one stage. A vacant turn goes back through reschedule, as a holdover.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: cancelTurn
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/blocker:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    put:
      operationId: setBlocker
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReasonRequest' } } }
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: clearBlocker
      parameters:
        - { name: reason, in: query, schema: { $ref: '#/components/schemas/Reason' } }
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/reschedule/preview:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: previewReschedule
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RescheduleRequest' } } }
      responses:
        '200':
          description: The dates that reschedule would set. Nothing is saved.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReschedulePreview' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/reschedule:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: rescheduleTurn
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RescheduleRequest' } } }
      responses:
        '200':
          description: The turn.
          content: { application/json: { schema: { $ref: '#/components/schemas/Turn' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/tasks:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: addTask
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewTask' } } }
      responses:
        '201':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks:
    get:
      operationId: listTasks
      responses:
        '200':
          description: The caller's unfinished tasks and those finished in the last 7 days, by due date.
          content: { application/json: { schema: { $ref: '#/components/schemas/TaskList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: getTask
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateTask
      description: A write by a former assignee is a 409.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TaskUpdate' } } }
      responses:
        '200':
          description: The task.
          content: { application/json: { schema: { $ref: '#/components/schemas/Task' } } }
        '204':
          description: The task was declined.
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}/problem:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: reportProblem
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProblemReport' } } }
      responses:
        '204':
          description: The turn is blocked and its service managers are notified.
        default: { $ref: '#/components/responses/Failure' }
  /audit:
    post:
      operationId: addNote
      description: >-
        A note with task_id is visible to managers and that task's assignee. Without it, a manager's
        note is visible to managers only, and a worker's note goes on their first task of the turn.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewNote' } } }
      responses:
        '201':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntry' } } }
        default: { $ref: '#/components/responses/Failure' }
  /audit/{id}/retraction:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: retractNote
      description: Only the author may retract a note, within 10 minutes of its receipt.
      responses:
        '201':
          description: The note, now retracted.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntry' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/audit:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: listAuditEntries
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Up to 100 entries, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /punch-items:
    post:
      operationId: addPunchItem
      description: >-
        Open to managers and to the turn's current assignees. The item attaches to an unfinished task
        of its trade, which is task_id when that task qualifies. A turn holds up to 1,000 items.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewPunchItem' } } }
      responses:
        '201':
          description: The item's id. A worker cannot read an item that went to another person's task.
          content: { application/json: { schema: { $ref: '#/components/schemas/PunchItemReference' } } }
        default: { $ref: '#/components/responses/Failure' }
  /punch-items/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    patch:
      operationId: updatePunchItem
      description: Open to everyone who can read the item. Only a manager may change its trade.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PunchItemUpdate' } } }
      responses:
        '204':
          description: The item is saved.
        default: { $ref: '#/components/responses/Failure' }
  /punch-items/{id}/assignment:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: assignPunchItem
      description: >-
        Gives an open item an unfinished task of its trade, by reopening or adding one if necessary.
        With assignee_id, that task goes to the named member. For managers.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PunchItemAssignment' } } }
      responses:
        '204':
          description: The item has an unfinished task.
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}/failure:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: failInspection
      description: >-
        Needs an open punch item. Reopens the finished tasks of the open items' trades and leaves the
        inspection unfinished. To pass an inspection, finish its task.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InspectionFailure' } } }
      responses:
        '204':
          description: The failure is recorded.
        default: { $ref: '#/components/responses/Failure' }
  /walks:
    post:
      operationId: saveWalk
      description: >-
        Open to managers, and to a technician or inspection assignee who was ever assigned to the turn.
        A closed turn keeps the walk but gets no punch items. A turn holds up to 100 walks.
        Upload the photos afterwards, with the walk as their owner.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewWalk' } } }
      responses:
        '201':
          description: The walk.
          content: { application/json: { schema: { $ref: '#/components/schemas/Walk' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/walks:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: listWalks
      responses:
        '200':
          description: The turn's walks, newest first. A worker gets only their own.
          content: { application/json: { schema: { $ref: '#/components/schemas/WalkList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /photos:
    post:
      operationId: uploadPhoto
      description: >-
        A task's photo comes from its assignee or a manager; a former assignee gets a 409. A walk's
        photo comes from its author, and one of its items must name the id. A task or punch item
        takes up to 50 photos. The id is the idempotency key: repeating it returns the stored photo,
        and reusing another user's or owner's id is a 409.
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '201':
          description: The photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}/file:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: downloadPhoto
      responses:
        '200':
          description: The upright photo, without metadata and at most 2,048 pixels on its longer side.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}/thumbnail:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: downloadThumbnail
      responses:
        '200':
          description: The photo at no more than 512 pixels on its longer side.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /templates:
    get:
      operationId: listTemplates
      responses:
        '200':
          description: The organization's templates, the default one first. There is at least one.
          content: { application/json: { schema: { $ref: '#/components/schemas/TemplateList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createTemplate
      description: An organization has up to 20 templates.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TemplateInput' } } }
      responses:
        '201':
          description: The template.
          content: { application/json: { schema: { $ref: '#/components/schemas/Template' } } }
        default: { $ref: '#/components/responses/Failure' }
  /templates/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    put:
      operationId: updateTemplate
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TemplateInput' } } }
      responses:
        '200':
          description: The template. Turns that were scheduled from it do not change.
          content: { application/json: { schema: { $ref: '#/components/schemas/Template' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTemplate
      description: Deleting the last template is a 409.
      responses:
        '204':
          description: The template is deleted.
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}/default-assignees:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: getDefaultAssignees
      responses:
        '200':
          description: The assignees that new turns at the property start with.
          content: { application/json: { schema: { $ref: '#/components/schemas/DefaultAssignees' } } }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: setDefaultAssignees
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DefaultAssigneesInput' } } }
      responses:
        '204':
          description: The property's default assignees are replaced.
        default: { $ref: '#/components/responses/Failure' }
  /turn-plans:
    post:
      operationId: planTurns
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TurnPlanRequest' } } }
      responses:
        '200':
          description: The request with a suggestion for each omitted value. Nothing is saved or validated.
          content: { application/json: { schema: { $ref: '#/components/schemas/TurnPlan' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turn-batches:
    post:
      operationId: scheduleTurns
      description: >-
        Schedules every turn or none. A unit that has an open turn is a 409 whose details name
        unit_id, unit_number and turn_id.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/TurnBatch' } } }
      responses:
        '201':
          description: The new turns.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduledTurnList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /blockers:
    get:
      operationId: listBlockers
      parameters:
        - { name: property_id, in: query, schema: { $ref: '#/components/schemas/ID' } }
      responses:
        '200':
          description: Open turns that need a manager, pre-leased ones first and then by daily loss.
          content: { application/json: { schema: { $ref: '#/components/schemas/BlockerList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /schedule:
    get:
      operationId: getScheduleWeek
      parameters:
        - { name: property_id, in: query, schema: { $ref: '#/components/schemas/ID' } }
        - {
            name: date,
            in: query,
            description: Any date of the week. Today by default.,
            schema: { $ref: '#/components/schemas/QueryDate' },
          }
      responses:
        '200':
          description: One week from Monday to Sunday.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduleWeek' } } }
        default: { $ref: '#/components/responses/Failure' }
  /tasks/{id}/reminder:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: sendReminder
      responses:
        '204':
          description: The task's assignee is notified.
        default: { $ref: '#/components/responses/Failure' }
  /notifications:
    get:
      operationId: listNotifications
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Up to 50 of the caller's notifications, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      description: Allowed on a lapsed plan.
      responses:
        '204': { description: The caller has no unread notification in this organization. }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/{id}/read:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: markNotificationRead
      description: Allowed on a lapsed plan.
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Failure' }
  /portfolio:
    get:
      operationId: getPortfolio
      responses:
        '200':
          description: The pm's properties that are not archived, slowest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/Portfolio' } } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}/insights:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: getPropertyInsights
      responses:
        '200':
          description: One property's results in the last 90 days.
          content: { application/json: { schema: { $ref: '#/components/schemas/PropertyInsights' } } }
        default: { $ref: '#/components/responses/Failure' }
  /scorecards:
    get:
      operationId: listScorecards
      responses:
        '200':
          description: Each assignee's results on the caller's properties in the last 90 days.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScorecardList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /exports:
    get:
      operationId: getExportOptions
      responses:
        '200':
          description: What the caller can export.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportOptions' } } }
        default: { $ref: '#/components/responses/Failure' }
  /exports/{kind}:
    get:
      operationId: downloadExport
      description: >-
        from and to select turns by their move-out date, inclusively, and do not apply to units.
        Only managers export turns and units. A failure during the response aborts the connection.
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/ExportKind' } }
        - { name: property_id, in: query, schema: { $ref: '#/components/schemas/ID' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/QueryDate' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/QueryDate' } }
        - {
            name: language,
            in: query,
            description: English by default.,
            schema: { $ref: '#/components/schemas/Language' },
          }
      responses:
        '200':
          description: >-
            The records that the caller may see, in UTF-8 with a byte order mark. Times are in each
            property's time zone and money is in dollars. Text that begins like a formula gets a
            leading apostrophe.
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/photo-archive:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: downloadPhotoArchive
      description: For managers. A failure during the response aborts the connection.
      responses:
        '200':
          description: Every photo of the turn.
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/report:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: getTurnReport
      responses:
        '200':
          description: For managers. With the turn's walks, this is the content of its report.
          content: { application/json: { schema: { $ref: '#/components/schemas/TurnReport' } } }
        default: { $ref: '#/components/responses/Failure' }
  /imports/preview:
    post:
      operationId: previewImport
      description: Reads a CSV, TSV or XLSX report and compares it with the caller's properties. It saves nothing.
      x-max-body-bytes: 11599872
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: What POST /imports would do with the same request.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }
        default: { $ref: '#/components/responses/Failure' }
  /imports:
    post:
      operationId: applyImport
      description: Reads the file again and saves it in one transaction. It never removes a unit or a turn.
      x-max-body-bytes: 11599872
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: What was saved.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathID: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    Cursor:
      name: cursor
      in: query
      description: The next_cursor of the previous page.
      schema: { type: string, maxLength: 200 }
  responses:
    Failure:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Error:
      type: object
      required: [code, message, field_errors]
      properties:
        code: { type: string, description: The key by which the app translates the error. }
        message: { type: string }
        field_errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        details: { $ref: '#/components/schemas/Params' }
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string, example: tasks.0.due_date }
        code: { type: string }
        message: { type: string }
    Params:
      type: object
      description: Named values for a translated sentence.
      additionalProperties: true
      x-go-type: map[string]any
      x-go-type-skip-optional-pointer: true
    ID: { type: string, format: uuid }
    NullableID: { type: string, format: uuid, nullable: true }
    ClearableID:
      description: Omit to keep the value, or send null to clear it.
      type: string
      format: uuid
      nullable: true
      x-go-type: nullable.Nullable[openapi_types.UUID]
      x-go-type-skip-optional-pointer: true
    Date:
      type: string
      format: date
      pattern: '^20'
      description: A calendar date from 2000 to 2099.
      x-go-type: civil.Date
    QueryDate:
      description: A Date in a query string, which the Go parameter binder cannot read into a civil.Date.
      type: string
      format: date
      pattern: '^20'
    NullableDate: { type: string, format: date, pattern: '^20', nullable: true, x-go-type: civil.Date }
    ClearableDate:
      description: Omit to keep the value, or send null to clear it.
      type: string
      format: date
      pattern: '^20'
      nullable: true
      x-go-type: nullable.Nullable[civil.Date]
      x-go-type-skip-optional-pointer: true
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: string, format: date-time, nullable: true }
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    Cents: { type: integer, format: int64 }
    RentCents: { type: integer, minimum: 0, maximum: 100000000 }
    Name: { type: string, maxLength: 100, pattern: '\S' }
    Phone: { type: string, maxLength: 30 }
    Reason: { type: string, maxLength: 500 }
    Language: { type: string, enum: [en, es], x-go-type: string }
    Role: { type: string, enum: [pm, sm, tech, vendor], x-go-type: domain.Role }
    PlanStatus: { type: string, enum: [trial, active, past_due, lapsed], x-go-type: domain.PlanStatus }
    Stage:
      type: string
      enum: [notice, vacant, in_progress, inspection, ready, leased, cancelled]
      x-go-type: domain.Stage
    TaskStatus:
      type: string
      enum: [assigned, accepted, declined, started, finished, withdrawn]
      x-go-type: domain.TaskStatus
    Trade:
      type: string
      enum: [maintenance, cleaning, carpet, paint, inspection, other]
      x-go-type: domain.Trade
    Trades: { type: array, maxItems: 6, uniqueItems: true, items: { $ref: '#/components/schemas/Trade' } }
    PropertyIDs: { type: array, maxItems: 2000, uniqueItems: true, items: { $ref: '#/components/schemas/ID' } }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    SignInRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, maxLength: 20 }
        language: { $ref: '#/components/schemas/Language' }
    RefreshRequest:
      type: object
      required: [refresh_token]
      properties:
        refresh_token: { type: string, maxLength: 100 }
        membership_id: { $ref: '#/components/schemas/NullableID' }
    SignOutRequest:
      type: object
      required: [refresh_token]
      properties:
        refresh_token: { type: string, maxLength: 100 }
    Tokens:
      type: object
      required: [access_token, refresh_token]
      properties:
        access_token:
          type: string
          description: A JWT with the claims sub, exp, sid and, for a member, membership_id and role.
        refresh_token: { type: string }
    Account:
      type: object
      description: organization, role and membership are absent when the token has no membership.
      required: [user]
      properties:
        user: { $ref: '#/components/schemas/User' }
        organization: { $ref: '#/components/schemas/Organization' }
        role: { $ref: '#/components/schemas/Role' }
        membership: { $ref: '#/components/schemas/Membership' }
    User:
      type: object
      required: [id, email, display_name, phone, language, email_work_updates, email_reminders, email_morning_summary]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        email: { type: string }
        display_name: { type: string }
        phone: { type: string }
        language: { $ref: '#/components/schemas/Language' }
        email_work_updates: { type: boolean }
        email_reminders: { type: boolean }
        email_morning_summary: { type: boolean }
    AccountUpdate:
      type: object
      properties:
        display_name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/Phone' }
        company: { type: string, maxLength: 100, description: Belongs to the token's membership. }
        language: { $ref: '#/components/schemas/Language' }
        email_work_updates: { type: boolean }
        email_reminders: { type: boolean }
        email_morning_summary: { type: boolean }
    Organization:
      type: object
      required: [id, name, plan_status, trial_ends_at]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        plan_status: { $ref: '#/components/schemas/PlanStatus' }
        trial_ends_at: { $ref: '#/components/schemas/Timestamp' }
    Membership:
      type: object
      required: [id, trades, company, property_ids]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        trades: { $ref: '#/components/schemas/Trades' }
        company: { type: string }
        property_ids: { $ref: '#/components/schemas/PropertyIDs' }
    MembershipSummary:
      type: object
      required: [id, org_name, role, open_task_count]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        org_name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        open_task_count: { type: integer, description: The user's own unfinished tasks. }
    MembershipSummaryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MembershipSummary' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Succession:
      type: object
      required: [org_id, org_name, candidates]
      properties:
        org_id: { $ref: '#/components/schemas/ID' }
        org_name: { type: string }
        candidates: { type: array, items: { $ref: '#/components/schemas/SuccessorCandidate' } }
    SuccessorCandidate:
      type: object
      required: [membership_id, display_name, role]
      properties:
        membership_id: { $ref: '#/components/schemas/ID' }
        display_name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    SuccessionList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Succession' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    NewOrganization:
      type: object
      required: [name, display_name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        display_name: { $ref: '#/components/schemas/Name' }
    NewInvite:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        trades: { $ref: '#/components/schemas/Trades' }
        property_ids: { $ref: '#/components/schemas/PropertyIDs' }
    Invite:
      type: object
      required: [id, code, role, trades, property_ids, expires_at, email]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        code: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        trades: { $ref: '#/components/schemas/Trades' }
        property_ids: { $ref: '#/components/schemas/PropertyIDs' }
        expires_at: { $ref: '#/components/schemas/Timestamp' }
        email: { type: string, description: The last address to which the code was sent. Empty when there is none. }
    InviteList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Invite' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    InviteEmailRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        language: { $ref: '#/components/schemas/Language' }
    InviteRedemption:
      type: object
      required: [code, display_name]
      properties:
        code: { type: string, maxLength: 20 }
        display_name: { $ref: '#/components/schemas/Name' }
        company: { type: string, maxLength: 100 }
    Member:
      type: object
      required:
        [
          user_id,
          name,
          display_name,
          email,
          phone,
          role,
          trades,
          company,
          property_ids,
          daily_capacity,
          active,
          editable,
        ]
      properties:
        user_id: { $ref: '#/components/schemas/ID' }
        name:
          type: string
          description: The name on tasks, which is the company for a vendor. Empty for a deleted account.
        display_name: { type: string }
        email: { type: string }
        phone: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        trades: { $ref: '#/components/schemas/Trades' }
        company: { type: string }
        property_ids: { $ref: '#/components/schemas/PropertyIDs' }
        daily_capacity: { type: integer }
        active: { type: boolean }
        editable: { type: boolean, description: Whether the caller may update this member. }
    MemberUpdate:
      type: object
      description: The member keeps the properties that the caller does not manage, whatever property_ids holds.
      properties:
        role: { $ref: '#/components/schemas/Role' }
        trades: { $ref: '#/components/schemas/Trades' }
        property_ids: { $ref: '#/components/schemas/PropertyIDs' }
        all_properties:
          type: boolean
          description: >-
            True gives a pm every property and empties property_ids. Without it, an update that leaves a
            limited pm with no property is refused.
        company: { type: string, maxLength: 100 }
        daily_capacity: { type: integer, minimum: 1, maximum: 99 }
        active: { type: boolean }
    MemberList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Member' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    MemberTask:
      type: object
      required: [id, turn_id, trade, status, due_date, unit_number, property_name]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        trade: { $ref: '#/components/schemas/Trade' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        due_date: { $ref: '#/components/schemas/Date' }
        unit_number: { type: string }
        property_name: { type: string }
    MemberTaskList:
      type: object
      required: [items, total_count]
      properties:
        items:
          type: array
          description: The first 50 by due date, at the caller's properties.
          items: { $ref: '#/components/schemas/MemberTask' }
        total_count: { type: integer, description: Counts the tasks at every property. }
    Subscription:
      type: object
      required: [plan_status, trial_ends_at, trial_days_left, contacts, support_email]
      properties:
        plan_status: { $ref: '#/components/schemas/PlanStatus' }
        trial_ends_at: { $ref: '#/components/schemas/Timestamp' }
        trial_days_left: { type: integer, description: Rounded up. It is 0 unless plan_status is trial. }
        contacts:
          type: array
          description: The active pms with all properties.
          items: { $ref: '#/components/schemas/BillingContact' }
        support_email: { type: string, description: Empty when the operator has set none. }
    BillingContact:
      type: object
      required: [user_id, display_name, phone]
      properties:
        user_id: { $ref: '#/components/schemas/ID' }
        display_name: { type: string }
        phone: { type: string }
    SubscriptionSyncRequest:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, maxLength: 100000 }
    TimeZone: { type: string, maxLength: 64, description: An IANA time zone name., example: America/Chicago }
    TargetDays: { type: integer, minimum: 1, maximum: 365 }
    Address: { type: string, maxLength: 200 }
    EntryInstructions: { type: string, maxLength: 500 }
    WorkingDays:
      type: array
      description: Weekday numbers, 0 for Sunday to 6 for Saturday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items: { type: integer, minimum: 0, maximum: 6 }
    NonWorkingDates: { type: array, maxItems: 366, uniqueItems: true, items: { $ref: '#/components/schemas/Date' } }
    NewProperty:
      type: object
      required: [name, time_zone]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        target_days: { $ref: '#/components/schemas/TargetDays' }
        address: { $ref: '#/components/schemas/Address' }
        entry_instructions: { $ref: '#/components/schemas/EntryInstructions' }
        contact_phone: { $ref: '#/components/schemas/Phone' }
    PropertyUpdate:
      type: object
      properties:
        name: { $ref: '#/components/schemas/Name' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        target_days: { $ref: '#/components/schemas/TargetDays' }
        address: { $ref: '#/components/schemas/Address' }
        entry_instructions: { $ref: '#/components/schemas/EntryInstructions' }
        contact_phone: { $ref: '#/components/schemas/Phone' }
        working_days: { $ref: '#/components/schemas/WorkingDays' }
        non_working_dates: { $ref: '#/components/schemas/NonWorkingDates' }
        archived: { type: boolean }
    Property:
      type: object
      required:
        [
          id,
          name,
          time_zone,
          today,
          target_days,
          address,
          entry_instructions,
          contact_phone,
          working_days,
          non_working_dates,
          archived,
          unit_count,
          open_turn_count,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        today: { $ref: '#/components/schemas/Date' }
        target_days: { $ref: '#/components/schemas/TargetDays' }
        address: { $ref: '#/components/schemas/Address' }
        entry_instructions: { $ref: '#/components/schemas/EntryInstructions' }
        contact_phone: { $ref: '#/components/schemas/Phone' }
        working_days: { $ref: '#/components/schemas/WorkingDays' }
        non_working_dates: { $ref: '#/components/schemas/NonWorkingDates' }
        archived: { type: boolean }
        unit_count: { type: integer }
        open_turn_count: { type: integer }
    PropertyList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Property' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    UnitNumber: { type: string, maxLength: 40, pattern: '\S' }
    FloorPlan: { type: string, maxLength: 60 }
    NewUnit:
      type: object
      required: [number, market_rent_cents]
      properties:
        number: { $ref: '#/components/schemas/UnitNumber' }
        floor_plan: { $ref: '#/components/schemas/FloorPlan' }
        market_rent_cents: { $ref: '#/components/schemas/RentCents' }
    UnitUpdate:
      type: object
      properties:
        number: { $ref: '#/components/schemas/UnitNumber' }
        floor_plan: { $ref: '#/components/schemas/FloorPlan' }
        market_rent_cents: { $ref: '#/components/schemas/RentCents' }
        archived: { type: boolean }
    Unit:
      type: object
      required: [id, property_id, number, floor_plan, market_rent_cents, archived, open_turn_id]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        property_id: { $ref: '#/components/schemas/ID' }
        number: { $ref: '#/components/schemas/UnitNumber' }
        floor_plan: { $ref: '#/components/schemas/FloorPlan' }
        market_rent_cents: { $ref: '#/components/schemas/RentCents' }
        archived: { type: boolean }
        open_turn_id: { $ref: '#/components/schemas/NullableID' }
        open_turn_stage: { $ref: '#/components/schemas/Stage' }
    UnitList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    NewUnitRange:
      type: object
      description: >-
        Up to 500 consecutive units. The two numbers differ only in their last group of digits,
        such as 101 and 124, or B-01 and B-12.
      required: [first_number, last_number, market_rent_cents]
      properties:
        first_number: { $ref: '#/components/schemas/UnitNumber' }
        last_number: { $ref: '#/components/schemas/UnitNumber' }
        floor_plan: { $ref: '#/components/schemas/FloorPlan' }
        market_rent_cents: { $ref: '#/components/schemas/RentCents' }
    UnitRangeResult:
      type: object
      required: [created_count, skipped_count]
      properties:
        created_count: { type: integer }
        skipped_count: { type: integer }
    SetupProgress:
      type: object
      required: [has_team, has_turn]
      properties:
        has_team: { type: boolean, description: Another member is active or an invite is waiting. }
        has_turn: { type: boolean, description: A turn exists in any stage. }
    NewTurn:
      type: object
      required: [unit_id, move_out_date, deadline, tasks]
      properties:
        unit_id: { $ref: '#/components/schemas/ID' }
        move_out_date: { $ref: '#/components/schemas/Date' }
        deadline: { $ref: '#/components/schemas/Date' }
        lease_date: { $ref: '#/components/schemas/NullableDate' }
        tasks: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/NewTask' } }
    TurnUpdate:
      type: object
      description: A later deadline needs a reason.
      properties:
        lease_date: { $ref: '#/components/schemas/ClearableDate' }
        deadline: { $ref: '#/components/schemas/Date' }
        market_rent_cents: { $ref: '#/components/schemas/RentCents' }
        reason: { $ref: '#/components/schemas/Reason' }
    StageAdvance:
      type: object
      description: Advancing to ready with unfinished work needs a reason and withdraws the unfinished tasks.
      required: [stage]
      properties:
        stage: { type: string, enum: [vacant, in_progress, inspection, ready], x-go-type: domain.Stage }
        reason: { $ref: '#/components/schemas/Reason' }
    ReasonRequest:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Reason' }
    RescheduleRequest:
      type: object
      description: >-
        move_out_date shifts the deadline and the unfinished tasks. A future date on a turn that has
        reached move-out is a holdover. first_due_date instead moves the first unfinished task there
        and shifts the others. With neither, a late first task moves to today, or else to the next working day.
      properties:
        move_out_date: { $ref: '#/components/schemas/Date' }
        first_due_date: { $ref: '#/components/schemas/Date' }
        lease_date: { $ref: '#/components/schemas/ClearableDate' }
        reason: { $ref: '#/components/schemas/Reason' }
    ReschedulePreview:
      type: object
      required: [move_out_date, deadline, holdover, reason_required, lease_date_conflict, risk, tasks]
      properties:
        move_out_date: { $ref: '#/components/schemas/Date' }
        deadline: { $ref: '#/components/schemas/Date' }
        holdover: { type: boolean }
        reason_required: { type: boolean }
        lease_date_conflict: { type: boolean, description: The lease date is before the new move-out date. }
        risk: { $ref: '#/components/schemas/Risk' }
        tasks: { type: array, items: { $ref: '#/components/schemas/RescheduledTask' } }
    RescheduledTask:
      type: object
      required: [id, trade, assignee_id, previous_due_date, due_date]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        trade: { $ref: '#/components/schemas/Trade' }
        assignee_id: { $ref: '#/components/schemas/NullableID' }
        previous_due_date: { $ref: '#/components/schemas/Date' }
        due_date: { $ref: '#/components/schemas/Date' }
    Risk: { type: string, enum: [on_track, at_risk, move_in_at_risk], x-go-type: domain.Risk }
    BlockerCategory:
      type: string
      enum: [no_access, waiting_for_part, unit_not_ready, other]
      x-go-type: string
    Delay:
      type: object
      description: The unfinished task that is the most working days late.
      required: [trade, working_day_count, later_task_count]
      properties:
        trade: { $ref: '#/components/schemas/Trade' }
        working_day_count: { type: integer }
        later_task_count: { type: integer }
    Turn:
      type: object
      description: forecast_ready_date is null, and risk absent, once the turn is ready or closed.
      required:
        [
          id,
          property_id,
          property_name,
          time_zone,
          today,
          unit_id,
          unit_number,
          floor_plan,
          stage,
          move_out_date,
          deadline,
          original_deadline,
          lease_date,
          cancelled_date,
          ready_at,
          days_since_move_out,
          days_vacant,
          days_to_ready,
          days_overdue,
          market_rent_cents,
          daily_loss_cents,
          vacancy_loss_cents,
          projected_loss_cents,
          blocked,
          blocker_category,
          blocker_reason,
          blocked_at,
          blocked_by_name,
          forecast_ready_date,
          tasks,
          punch_items,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        property_id: { $ref: '#/components/schemas/ID' }
        property_name: { type: string }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        today: { $ref: '#/components/schemas/Date' }
        unit_id: { $ref: '#/components/schemas/ID' }
        unit_number: { type: string }
        floor_plan: { type: string }
        stage: { $ref: '#/components/schemas/Stage' }
        rollback_stage: { $ref: '#/components/schemas/Stage' }
        move_out_date: { $ref: '#/components/schemas/Date' }
        deadline: { $ref: '#/components/schemas/Date' }
        original_deadline: { $ref: '#/components/schemas/Date' }
        lease_date: { $ref: '#/components/schemas/NullableDate' }
        cancelled_date: { $ref: '#/components/schemas/NullableDate' }
        ready_at: { $ref: '#/components/schemas/NullableTimestamp' }
        days_since_move_out: { type: integer, description: Negative before move-out. }
        days_vacant: { type: integer, description: The days that vacancy_loss_cents covers. }
        days_to_ready: { type: integer, description: The days so far for a turn that is not ready. }
        days_overdue: { type: integer }
        market_rent_cents: { $ref: '#/components/schemas/RentCents' }
        daily_loss_cents: { $ref: '#/components/schemas/Cents' }
        vacancy_loss_cents: { $ref: '#/components/schemas/Cents' }
        projected_loss_cents: { type: integer, format: int64, description: The total loss by the lease date. }
        blocked: { type: boolean }
        blocker_category: { $ref: '#/components/schemas/BlockerCategory' }
        blocker_reason: { type: string }
        blocked_at: { $ref: '#/components/schemas/NullableTimestamp' }
        blocked_by_name: { type: string }
        forecast_ready_date: { $ref: '#/components/schemas/NullableDate' }
        risk: { $ref: '#/components/schemas/Risk' }
        delay: { $ref: '#/components/schemas/Delay' }
        tasks: { type: array, items: { $ref: '#/components/schemas/TurnTask' } }
        punch_items: { type: array, items: { $ref: '#/components/schemas/PunchItem' } }
    TurnTask:
      type: object
      required:
        [
          id,
          trade,
          scope,
          assignee_id,
          assignee_name,
          due_date,
          status,
          started_at,
          finished_at,
          declined_by_name,
          decline_reason,
          inspection_failed_at,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        trade: { $ref: '#/components/schemas/Trade' }
        scope: { type: string }
        assignee_id: { $ref: '#/components/schemas/NullableID' }
        assignee_name: { type: string }
        due_date: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        started_at: { $ref: '#/components/schemas/NullableTimestamp' }
        finished_at: { $ref: '#/components/schemas/NullableTimestamp' }
        declined_by_name: { type: string }
        decline_reason: { type: string }
        inspection_failed_at: { $ref: '#/components/schemas/NullableTimestamp' }
    TurnList:
      type: object
      required: [items, next_cursor, stage_totals]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BoardTurn' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        stage_totals:
          type: array
          description: >-
            On the first page, one item for each requested stage, which covers the matching turns of
            every page. Empty on later pages.
          items: { $ref: '#/components/schemas/StageTotal' }
    StageTotal:
      type: object
      required: [stage, turn_count, vacancy_loss_cents]
      properties:
        stage: { $ref: '#/components/schemas/Stage' }
        turn_count: { type: integer }
        vacancy_loss_cents: { $ref: '#/components/schemas/Cents' }
    BoardTurn:
      type: object
      description: The fields of Turn that a card shows. tasks omits withdrawn tasks.
      required:
        [
          id,
          property_id,
          property_name,
          today,
          unit_id,
          unit_number,
          floor_plan,
          stage,
          move_out_date,
          deadline,
          lease_date,
          cancelled_date,
          days_since_move_out,
          days_vacant,
          days_to_ready,
          days_overdue,
          vacancy_loss_cents,
          blocked,
          blocker_category,
          blocker_reason,
          forecast_ready_date,
          tasks,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        property_id: { $ref: '#/components/schemas/ID' }
        property_name: { type: string }
        today: { $ref: '#/components/schemas/Date' }
        unit_id: { $ref: '#/components/schemas/ID' }
        unit_number: { type: string }
        floor_plan: { type: string }
        stage: { $ref: '#/components/schemas/Stage' }
        move_out_date: { $ref: '#/components/schemas/Date' }
        deadline: { $ref: '#/components/schemas/Date' }
        lease_date: { $ref: '#/components/schemas/NullableDate' }
        cancelled_date: { $ref: '#/components/schemas/NullableDate' }
        days_since_move_out: { type: integer }
        days_vacant: { type: integer }
        days_to_ready: { type: integer }
        days_overdue: { type: integer }
        vacancy_loss_cents: { $ref: '#/components/schemas/Cents' }
        blocked: { type: boolean }
        blocker_category: { $ref: '#/components/schemas/BlockerCategory' }
        blocker_reason: { type: string }
        forecast_ready_date: { $ref: '#/components/schemas/NullableDate' }
        risk: { $ref: '#/components/schemas/Risk' }
        tasks: { type: array, items: { $ref: '#/components/schemas/BoardTask' } }
    BoardTask:
      type: object
      required: [trade, status, has_assignee]
      properties:
        trade: { $ref: '#/components/schemas/Trade' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        has_assignee: { type: boolean }
    Scope: { type: string, maxLength: 100, example: Full paint }
    NewTask:
      type: object
      description: On an existing turn, a due_date after the deadline extends it and needs a reason.
      required: [trade, due_date]
      properties:
        trade: { $ref: '#/components/schemas/Trade' }
        scope: { $ref: '#/components/schemas/Scope' }
        assignee_id: { $ref: '#/components/schemas/NullableID' }
        due_date: { $ref: '#/components/schemas/Date' }
        reason: { $ref: '#/components/schemas/Reason' }
    TaskUpdate:
      type: object
      description: >-
        Either status, or any of assignee_id, due_date and scope, which only managers may send.
        With expected_assignee_id, a status for a task that now has another assignee is a 409.
        A manager reopens a task with the status assigned and withdraws it with withdrawn.
        A due_date after the deadline extends it and needs a reason.
      properties:
        status: { $ref: '#/components/schemas/TaskStatus' }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
        expected_assignee_id: { $ref: '#/components/schemas/ID' }
        assignee_id: { $ref: '#/components/schemas/ClearableID' }
        due_date: { $ref: '#/components/schemas/Date' }
        scope: { $ref: '#/components/schemas/Scope' }
        reason: { $ref: '#/components/schemas/Reason' }
    ProblemReport:
      type: object
      required: [category]
      properties:
        category: { $ref: '#/components/schemas/BlockerCategory' }
        reason: { $ref: '#/components/schemas/Reason' }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
    Task:
      type: object
      description: Everything that the assignee needs to work offline. It holds no money.
      required:
        [
          id,
          turn_id,
          trade,
          scope,
          assignee_id,
          assignee_name,
          due_date,
          status,
          started_at,
          finished_at,
          inspection_failed_at,
          rework_count,
          unit_number,
          floor_plan,
          property_id,
          property_name,
          address,
          entry_instructions,
          contact_phone,
          time_zone,
          today,
          move_out_date,
          deadline,
          predecessor_tasks_finished,
          punch_items,
          photos,
          notes,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        trade: { $ref: '#/components/schemas/Trade' }
        scope: { type: string }
        assignee_id: { $ref: '#/components/schemas/NullableID' }
        assignee_name: { type: string }
        due_date: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        started_at: { $ref: '#/components/schemas/NullableTimestamp' }
        finished_at: { $ref: '#/components/schemas/NullableTimestamp' }
        inspection_failed_at: { $ref: '#/components/schemas/NullableTimestamp' }
        rework_count: { type: integer }
        unit_number: { type: string }
        floor_plan: { type: string }
        property_id: { $ref: '#/components/schemas/ID' }
        property_name: { type: string }
        address: { type: string }
        entry_instructions: { type: string }
        contact_phone: { type: string }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        today: { $ref: '#/components/schemas/Date' }
        move_out_date: { $ref: '#/components/schemas/Date' }
        deadline: { $ref: '#/components/schemas/Date' }
        predecessor_tasks_finished: { type: boolean }
        punch_items: { type: array, items: { $ref: '#/components/schemas/PunchItem' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        notes: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
    TaskList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Task' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    NewNote:
      type: object
      required: [turn_id, body]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        task_id: { $ref: '#/components/schemas/NullableID' }
        body: { type: string, maxLength: 2000, pattern: '\S' }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
    AuditEntry:
      type: object
      description: >-
        code and params describe the action, and body is text that a person typed. params has
        from_stage and to_stage when the action changed the stage. A job's entry has no actor_id.
      required:
        [id, turn_id, task_id, actor_id, actor_name, kind, code, params, body, retracted, occurred_at, created_at]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        task_id: { $ref: '#/components/schemas/NullableID' }
        actor_id: { $ref: '#/components/schemas/NullableID' }
        actor_name: { type: string }
        kind:
          type: string
          enum: [note, note_retraction, stage_change, task_status, blocker, schedule_edit, walk, punch_item]
          x-go-type: domain.AuditKind
        code: { type: string }
        params: { $ref: '#/components/schemas/Params' }
        body: { type: string }
        retracted: { type: boolean }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
        created_at: { $ref: '#/components/schemas/Timestamp' }
    AuditEntryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    PunchDescription: { type: string, maxLength: 1000, pattern: '\S' }
    NewPunchItem:
      type: object
      required: [turn_id, description, trade]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        task_id: { $ref: '#/components/schemas/NullableID' }
        description: { $ref: '#/components/schemas/PunchDescription' }
        trade: { $ref: '#/components/schemas/Trade' }
        resident_damage: { type: boolean }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
    PunchItemUpdate:
      type: object
      properties:
        description: { $ref: '#/components/schemas/PunchDescription' }
        trade: { $ref: '#/components/schemas/Trade' }
        resident_damage: { type: boolean }
        done: { type: boolean }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
    PunchItemAssignment:
      type: object
      properties:
        assignee_id: { $ref: '#/components/schemas/ID' }
    InspectionFailure:
      type: object
      properties:
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
    PunchItemReference:
      type: object
      required: [id]
      properties:
        id: { $ref: '#/components/schemas/ID' }
    PunchItem:
      type: object
      description: >-
        For a worker, task_id is null unless the task is their own, and needs_assignee is false.
        photos starts with those of the walk item from which the punch item was made.
      required:
        [id, turn_id, task_id, description, trade, resident_damage, done, needs_assignee, created_at, done_at, photos]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        task_id: { $ref: '#/components/schemas/NullableID' }
        description: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        resident_damage: { type: boolean }
        done: { type: boolean }
        needs_assignee: { type: boolean, description: The item is open and has no unfinished task with an assignee. }
        created_at: { $ref: '#/components/schemas/Timestamp' }
        done_at: { $ref: '#/components/schemas/NullableTimestamp' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
    WalkKind: { type: string, enum: [pre_move_out, move_out, final], x-go-type: string }
    WalkCondition: { type: string, enum: [good, needs_work, replace], x-go-type: string }
    NewWalk:
      type: object
      required: [turn_id, items]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        kind: { $ref: '#/components/schemas/WalkKind' }
        rooms:
          description: The unit's rooms, which the next walk of this floor plan starts with.
          type: array
          minItems: 1
          maxItems: 30
          uniqueItems: true
          items: { $ref: '#/components/schemas/Name' }
        items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/NewWalkItem' } }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
    NewWalkItem:
      type: object
      description: The app translates a room or item that is a key of its checklist, and shows any other as text.
      required: [room, item, condition]
      properties:
        room: { $ref: '#/components/schemas/Name' }
        item: { $ref: '#/components/schemas/Name' }
        condition: { $ref: '#/components/schemas/WalkCondition' }
        note: { type: string, maxLength: 800 }
        resident_damage: { type: boolean }
        photo_ids: { type: array, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/ID' } }
        punch_item: { $ref: '#/components/schemas/WalkPunchItem' }
    WalkPunchItem:
      type: object
      description: The punch item to make from a walk item whose condition is not good.
      required: [description, trade]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        description: { $ref: '#/components/schemas/PunchDescription' }
        trade: { $ref: '#/components/schemas/Trade' }
    Walk:
      type: object
      required: [id, turn_id, kind, walked_by, walked_by_name, walked_at, items]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        turn_id: { $ref: '#/components/schemas/ID' }
        kind: { $ref: '#/components/schemas/WalkKind' }
        walked_by: { $ref: '#/components/schemas/ID' }
        walked_by_name: { type: string }
        walked_at: { $ref: '#/components/schemas/Timestamp' }
        items: { type: array, items: { $ref: '#/components/schemas/WalkItem' } }
    WalkItem:
      type: object
      description: photos holds those of photo_ids that are uploaded.
      required: [room, item, condition, note, resident_damage, photo_ids, photos]
      properties:
        room: { type: string }
        item: { type: string }
        condition: { $ref: '#/components/schemas/WalkCondition' }
        note: { type: string }
        resident_damage: { type: boolean }
        photo_ids: { type: array, items: { $ref: '#/components/schemas/ID' } }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
    WalkList:
      type: object
      required: [items, next_cursor, unit_number, time_zone, suggested_kind, rooms]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Walk' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        unit_number: { type: string }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        suggested_kind: { $ref: '#/components/schemas/WalkKind' }
        rooms:
          description: The rooms of the latest walk of this floor plan at this property. Empty without one.
          type: array
          items: { type: string }
    PhotoPhase: { type: string, enum: [before, after], x-go-type: string }
    PhotoUpload:
      type: object
      description: The parts may come in any order. A taken_at before 2000 or in the future counts as now.
      required: [id, owner_type, owner_id, taken_at, file]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        owner_type: { $ref: '#/components/schemas/PhotoOwnerType' }
        owner_id: { $ref: '#/components/schemas/ID' }
        taken_at: { $ref: '#/components/schemas/Timestamp' }
        phase: { $ref: '#/components/schemas/PhotoPhase' }
        file:
          type: string
          format: binary
          maxLength: 10485760
          description: A JPEG or PNG of up to 10 MiB, 25 megapixels and 12,000 pixels on a side.
    PhotoOwnerType: { type: string, enum: [task, walk, punch], x-go-type: string }
    Photo:
      type: object
      required: [id, owner_type, owner_id, width, height, author_name, taken_at, upload_state]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        owner_type: { $ref: '#/components/schemas/PhotoOwnerType' }
        owner_id: { $ref: '#/components/schemas/ID' }
        phase: { $ref: '#/components/schemas/PhotoPhase' }
        width: { type: integer }
        height: { type: integer }
        author_name: { type: string }
        taken_at: { $ref: '#/components/schemas/Timestamp' }
        upload_state: { type: string, enum: [pending, uploaded, failed] }
    WorkingDayOffset:
      type: integer
      minimum: 0
      maximum: 60
      description: The working days from move-out to the due date.
    TemplateTask:
      type: object
      required: [trade, scope, working_day_offset]
      properties:
        trade: { $ref: '#/components/schemas/Trade' }
        scope: { $ref: '#/components/schemas/Scope' }
        working_day_offset: { $ref: '#/components/schemas/WorkingDayOffset' }
    TemplateInput:
      type: object
      description: The tasks are stored by offset. An inspection is added on the last day when they have none.
      required: [name, tasks]
      properties:
        name: { type: string, maxLength: 40, pattern: '\S' }
        make_default: { type: boolean }
        tasks: { type: array, minItems: 1, maxItems: 20, items: { $ref: '#/components/schemas/TemplateTask' } }
    Template:
      type: object
      required: [id, name, is_default, tasks]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        is_default: { type: boolean }
        tasks: { type: array, items: { $ref: '#/components/schemas/TemplateTask' } }
    TemplateList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Template' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    AssigneeIDsByTrade:
      type: object
      description: Each key is a trade.
      maxProperties: 6
      additionalProperties: { $ref: '#/components/schemas/ID' }
      x-go-type: map[domain.Trade]openapi_types.UUID
    DefaultAssigneesInput:
      type: object
      required: [assignee_ids]
      properties:
        assignee_ids: { $ref: '#/components/schemas/AssigneeIDsByTrade' }
    DefaultAssignees:
      type: object
      description: >-
        assignee_ids holds the saved defaults who can still take their trade. fallback_assignee_ids holds
        the only technician or vendor of a trade, who is suggested when the trade has no default.
      required: [assignee_ids, fallback_assignee_ids]
      properties:
        assignee_ids: { $ref: '#/components/schemas/AssigneeIDsByTrade' }
        fallback_assignee_ids: { $ref: '#/components/schemas/AssigneeIDsByTrade' }
    DraftTask:
      type: object
      description: >-
        An omitted assignee_id is suggested, and a null one leaves the task unassigned. An omitted or
        null due_date is suggested.
      required: [trade, scope, working_day_offset]
      properties:
        trade: { $ref: '#/components/schemas/Trade' }
        scope: { $ref: '#/components/schemas/Scope' }
        working_day_offset: { $ref: '#/components/schemas/WorkingDayOffset' }
        assignee_id: { $ref: '#/components/schemas/ClearableID' }
        due_date: { $ref: '#/components/schemas/NullableDate' }
    TurnPlanRequest:
      type: object
      description: Without tasks, those of template_id are planned, or else those of the default template.
      required: [property_id, unit_ids, move_out_date]
      properties:
        property_id: { $ref: '#/components/schemas/ID' }
        unit_ids: { type: array, maxItems: 100, uniqueItems: true, items: { $ref: '#/components/schemas/ID' } }
        move_out_date: { $ref: '#/components/schemas/Date' }
        deadline: { $ref: '#/components/schemas/NullableDate' }
        lease_date: { $ref: '#/components/schemas/NullableDate' }
        template_id: { $ref: '#/components/schemas/ID' }
        tasks: { type: array, minItems: 1, maxItems: 30, items: { $ref: '#/components/schemas/DraftTask' } }
        spread: { type: boolean, description: Postpones work that exceeds its assignee's daily_capacity. }
    PlannedTask:
      type: object
      description: One task across all units. Its first and last due date differ only in a spread plan.
      required: [assignee_id, first_due_date, last_due_date, existing_task_counts, over_capacity]
      properties:
        assignee_id: { $ref: '#/components/schemas/NullableID' }
        first_due_date: { $ref: '#/components/schemas/Date' }
        last_due_date: { $ref: '#/components/schemas/Date' }
        existing_task_counts:
          type: object
          description: By user id, the unfinished tasks that are due on first_due_date at any property.
          additionalProperties: { type: integer }
          x-go-type: map[openapi_types.UUID]int
        over_capacity: { type: boolean, description: The plan exceeds the assignee's daily_capacity on a due date. }
    TurnPlan:
      type: object
      required:
        [
          turns,
          tasks,
          first_deadline,
          last_deadline,
          days_to_ready,
          days_over_target,
          move_in_at_risk,
          notified_count,
          can_spread,
        ]
      properties:
        turns:
          {
            type: array,
            description: The turns to send to /turn-batches.,
            items: { $ref: '#/components/schemas/NewTurn' },
          }
        tasks:
          {
            type: array,
            description: In the order of the request's tasks.,
            items: { $ref: '#/components/schemas/PlannedTask' },
          }
        first_deadline: { $ref: '#/components/schemas/Date' }
        last_deadline: { $ref: '#/components/schemas/Date' }
        days_to_ready: { type: integer, description: The days from move-out to the last due date of any unit. }
        days_over_target: { type: integer }
        move_in_at_risk: { type: boolean }
        notified_count: { type: integer, description: The number of assignees other than the caller. }
        can_spread: { type: boolean, description: Whether the spread option changes any date. }
    TurnBatch:
      type: object
      required: [turns]
      properties:
        turns: { type: array, minItems: 1, maxItems: 100, items: { $ref: '#/components/schemas/NewTurn' } }
    ScheduledTurn:
      type: object
      required: [id, unit_id, stage]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        unit_id: { $ref: '#/components/schemas/ID' }
        stage: { $ref: '#/components/schemas/Stage' }
    ScheduledTurnList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ScheduledTurn' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    BlockerCause:
      type: object
      description: The first three kinds block a turn. The others put it at risk.
      required: [kind]
      properties:
        kind:
          type: string
          enum:
            [
              blocked,
              task_declined,
              task_not_started,
              inspection_failed,
              forecast,
              task_unassigned,
              punch_item_unassigned,
              task_not_accepted,
            ]
        task: { $ref: '#/components/schemas/ScheduledTask' }
        actor_id: { $ref: '#/components/schemas/ID' }
        category: { $ref: '#/components/schemas/BlockerCategory' }
        reason: { type: string }
        occurred_at: { $ref: '#/components/schemas/Timestamp' }
    Blocker:
      type: object
      required:
        [
          turn_id,
          property_id,
          unit_number,
          property_name,
          today,
          deadline,
          lease_date,
          forecast_ready_date,
          risk,
          daily_loss_cents,
          causes,
        ]
      properties:
        turn_id: { $ref: '#/components/schemas/ID' }
        property_id: { $ref: '#/components/schemas/ID' }
        unit_number: { type: string }
        property_name: { type: string }
        today: { $ref: '#/components/schemas/Date' }
        deadline: { $ref: '#/components/schemas/Date' }
        lease_date: { $ref: '#/components/schemas/NullableDate' }
        forecast_ready_date: { $ref: '#/components/schemas/Date' }
        risk: { $ref: '#/components/schemas/Risk' }
        daily_loss_cents: { $ref: '#/components/schemas/Cents' }
        causes: { type: array, items: { $ref: '#/components/schemas/BlockerCause' } }
    BlockerList:
      type: object
      required: [items, next_cursor, daily_loss_cents, at_risk_items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Blocker' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        daily_loss_cents: { type: integer, format: int64, description: The sum over items. }
        at_risk_items:
          {
            type: array,
            description: Turns that are at risk and not in items.,
            items: { $ref: '#/components/schemas/Blocker' },
          }
    ScheduledTask:
      type: object
      required: [id, trade, scope, assignee_id, due_date, status, blocking]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        trade: { $ref: '#/components/schemas/Trade' }
        scope: { type: string }
        assignee_id: { $ref: '#/components/schemas/NullableID' }
        due_date: { $ref: '#/components/schemas/Date' }
        status: { $ref: '#/components/schemas/TaskStatus' }
        blocking: { type: boolean, description: 'Declined, or overdue without a start.' }
    WeekTurn:
      type: object
      required:
        [
          turn_id,
          unit_number,
          property_name,
          stage,
          move_out_date,
          lease_date,
          days_since_move_out,
          days_overdue,
          tasks,
        ]
      properties:
        turn_id: { $ref: '#/components/schemas/ID' }
        unit_number: { type: string }
        property_name: { type: string }
        stage: { $ref: '#/components/schemas/Stage' }
        move_out_date: { $ref: '#/components/schemas/Date' }
        lease_date: { $ref: '#/components/schemas/NullableDate' }
        days_since_move_out: { type: integer }
        days_overdue: { type: integer }
        tasks: { type: array, items: { $ref: '#/components/schemas/ScheduledTask' } }
    ScheduleWeek:
      type: object
      description: >-
        items are the turns with a task, move-out or move-in in the week. The current week also has the
        unfinished tasks that were due before it.
      required: [today, start_date, working_dates, items, next_cursor]
      properties:
        today: { $ref: '#/components/schemas/Date' }
        start_date: { $ref: '#/components/schemas/Date' }
        working_dates:
          {
            type: array,
            description: The dates on which any of the properties works.,
            items: { $ref: '#/components/schemas/Date' },
          }
        items: { type: array, items: { $ref: '#/components/schemas/WeekTurn' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    Notification:
      type: object
      description: >-
        With a task_id, params has trade, due_date, status and by_assignee. params.body is text that
        the actor typed. A job's notification has no actor_id. Dates are in the property's time_zone.
      required:
        - id
        - event
        - turn_id
        - task_id
        - actor_id
        - actor_name
        - params
        - unit_number
        - property_name
        - time_zone
        - read
        - created_at
        - created_date
        - today
      properties:
        id: { $ref: '#/components/schemas/ID' }
        event:
          type: string
          enum:
            - task_assigned
            - task_unassigned
            - task_status_changed
            - task_declined
            - task_reopened
            - task_withdrawn
            - task_rescheduled
            - task_reminder
            - predecessor_tasks_finished
            - inspection_failed
            - punch_items_added
            - note_added
            - blocker_set
            - blocker_cleared
            - turn_rescheduled
            - turn_cancelled
            - turn_ready
          x-go-type: domain.NotificationEvent
        turn_id: { $ref: '#/components/schemas/ID' }
        task_id: { $ref: '#/components/schemas/NullableID' }
        actor_id: { $ref: '#/components/schemas/NullableID' }
        actor_name: { type: string }
        params: { $ref: '#/components/schemas/Params' }
        unit_number: { type: string }
        property_name: { type: string }
        time_zone: { type: string }
        read: { type: boolean }
        created_at: { $ref: '#/components/schemas/Timestamp' }
        created_date: { $ref: '#/components/schemas/Date' }
        today: { $ref: '#/components/schemas/Date' }
    NotificationList:
      type: object
      required: [items, next_cursor, unread_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        unread_count: { type: integer, description: The count across all pages. }
    AverageDays: { type: number, format: double, nullable: true, description: Unrounded. Null without data. }
    PortfolioItem:
      type: object
      description: >-
        The average covers turn_count turns: those made ready in the last 90 days, today included, and
        the unfinished ones that have reached move-out. Cancelled turns never count.
      required:
        [
          property_id,
          property_name,
          target_days,
          average_days_to_ready,
          turn_count,
          active_turn_count,
          overdue_count,
          open_loss_cents,
          over_target,
          needs_attention,
        ]
      properties:
        property_id: { $ref: '#/components/schemas/ID' }
        property_name: { type: string }
        target_days: { type: integer }
        average_days_to_ready: { $ref: '#/components/schemas/AverageDays' }
        turn_count: { type: integer }
        active_turn_count: { type: integer }
        overdue_count: { type: integer }
        open_loss_cents: { $ref: '#/components/schemas/Cents' }
        over_target: { type: boolean }
        needs_attention: { type: boolean }
    PortfolioTotals:
      type: object
      description: target_days is the average target of the turns in the average.
      required: [target_days, average_days_to_ready, turn_count, active_turn_count, overdue_count, open_loss_cents]
      properties:
        target_days: { $ref: '#/components/schemas/AverageDays' }
        average_days_to_ready: { $ref: '#/components/schemas/AverageDays' }
        turn_count: { type: integer }
        active_turn_count: { type: integer }
        overdue_count: { type: integer }
        open_loss_cents: { $ref: '#/components/schemas/Cents' }
    TrendWeek:
      type: object
      description: The turns made ready in the 7 days up to end_date.
      required: [end_date, average_days_to_ready]
      properties:
        end_date: { $ref: '#/components/schemas/Date' }
        average_days_to_ready: { $ref: '#/components/schemas/AverageDays' }
    Trend:
      type: object
      description: change_days is the average of the last 4 weeks minus that of the earlier ones.
      required: [weeks, change_days]
      properties:
        weeks:
          {
            type: array,
            description: Oldest first. Empty without properties.,
            items: { $ref: '#/components/schemas/TrendWeek' },
          }
        change_days: { $ref: '#/components/schemas/AverageDays' }
    Portfolio:
      type: object
      required: [items, next_cursor, totals, trend]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PortfolioItem' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
        totals: { $ref: '#/components/schemas/PortfolioTotals' }
        trend: { $ref: '#/components/schemas/Trend' }
    DurationSegment:
      type: object
      required: [segment, average_days]
      properties:
        segment:
          type: string
          enum: [waiting_to_start, maintenance, paint, cleaning, carpet, other, between_trades, inspection]
          x-go-type: domain.Segment
        average_days: { type: number, format: double }
    PropertyInsights:
      type: object
      description: >-
        duration_breakdown adds up to finished_average_days. The two losses cover the turns in the
        summary's average.
      required:
        [
          summary,
          trend,
          finished_turn_count,
          finished_average_days,
          on_time_turn_count,
          duration_breakdown,
          loss_before_ready_cents,
          loss_while_ready_cents,
        ]
      properties:
        summary: { $ref: '#/components/schemas/PortfolioItem' }
        trend: { $ref: '#/components/schemas/Trend' }
        finished_turn_count: { type: integer }
        finished_average_days: { $ref: '#/components/schemas/AverageDays' }
        on_time_turn_count: { type: integer, description: Finished turns that met their original deadline. }
        duration_breakdown: { type: array, items: { $ref: '#/components/schemas/DurationSegment' } }
        loss_before_ready_cents: { $ref: '#/components/schemas/Cents' }
        loss_while_ready_cents: { $ref: '#/components/schemas/Cents' }
    Scorecard:
      type: object
      description: Each count is of distinct tasks.
      required:
        [
          user_id,
          assigned_count,
          accepted_count,
          average_hours_to_accept,
          declined_count,
          finished_count,
          on_time_count,
          rework_count,
        ]
      properties:
        user_id: { $ref: '#/components/schemas/ID' }
        assigned_count: { type: integer }
        accepted_count: { type: integer }
        average_hours_to_accept: { type: number, format: double, description: 0 when accepted_count is 0. }
        declined_count: { type: integer }
        finished_count: { type: integer }
        on_time_count: { type: integer }
        rework_count: { type: integer }
    ScorecardList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Scorecard' } }
        next_cursor: { $ref: '#/components/schemas/NextCursor' }
    ExportKind: { type: string, enum: [turns, tasks, punch_items, walks, audit_entries, units] }
    ExportOptions:
      type: object
      required: [kinds, properties, today]
      properties:
        kinds: { type: array, items: { $ref: '#/components/schemas/ExportKind' } }
        properties:
          description: A manager's properties, or those at which a worker has tasks.
          type: array
          items: { $ref: '#/components/schemas/ExportProperty' }
        today: { $ref: '#/components/schemas/Date' }
    ExportProperty:
      type: object
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
    TurnReport:
      type: object
      description: A former resident may receive the report, so it holds no money, lease date, blocker or note.
      required:
        [
          organization_name,
          property_name,
          address,
          time_zone,
          today,
          unit_number,
          floor_plan,
          move_out_date,
          ready_at,
          photo_count,
          tasks,
          punch_items,
        ]
      properties:
        organization_name: { type: string }
        property_name: { type: string }
        address: { type: string }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        today: { $ref: '#/components/schemas/Date' }
        unit_number: { type: string }
        floor_plan: { type: string }
        move_out_date: { $ref: '#/components/schemas/Date' }
        ready_at: { $ref: '#/components/schemas/NullableTimestamp' }
        photo_count: { type: integer, description: The number of photos in the turn's archive. }
        tasks:
          { type: array, description: Without withdrawn tasks., items: { $ref: '#/components/schemas/ReportTask' } }
        punch_items: { type: array, items: { $ref: '#/components/schemas/ReportPunchItem' } }
    ReportTask:
      type: object
      required: [trade, scope, assignee_id, assignee_name, status, started_at, finished_at, photos]
      properties:
        trade: { $ref: '#/components/schemas/Trade' }
        scope: { type: string }
        assignee_id: { $ref: '#/components/schemas/NullableID' }
        assignee_name: { type: string }
        status: { $ref: '#/components/schemas/TaskStatus' }
        started_at: { $ref: '#/components/schemas/NullableTimestamp' }
        finished_at: { $ref: '#/components/schemas/NullableTimestamp' }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
    ReportPunchItem:
      type: object
      required: [description, trade, resident_damage, done_at, done_by_name, photos]
      properties:
        description: { type: string }
        trade: { $ref: '#/components/schemas/Trade' }
        resident_damage: { type: boolean }
        done_at: { $ref: '#/components/schemas/NullableTimestamp' }
        done_by_name: { type: string }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, maxLength: 10485760 }
        options: { $ref: '#/components/schemas/ImportOptions' }
    ImportOptions:
      type: object
      description: The user's choices, as a JSON part of up to 1 MiB.
      properties:
        columns: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/ImportColumn' } }
        groups: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ImportGroupChoice' } }
        property_id:
          description: The property for units whose property the file does not name.
          type: string
          format: uuid
        time_zone:
          description: The IANA time zone of new properties. It is required when the import creates one.
          type: string
          maxLength: 64
        template_id: { $ref: '#/components/schemas/ID' }
        turn_keys:
          description: The key of each proposed turn to create or update. Without it, no turn changes.
          type: array
          maxItems: 2000
          items: { type: string, maxLength: 200 }
        reason: { $ref: '#/components/schemas/Reason' }
    ImportColumn:
      type: object
      required: [field, index]
      properties:
        field:
          type: string
          enum: [unit, floor_plan, market_rent, status, move_out, next_move_in, move_in, rent_ready, property, building]
          x-go-type: string
        index:
          { type: integer, nullable: true, minimum: 0, maximum: 16383, description: Null when the field is unused. }
    ImportGroupChoice:
      type: object
      description: Sends the group called name to property_id, or else to a property called property_name.
      required: [name]
      properties:
        name: { type: string, maxLength: 100 }
        property_id: { $ref: '#/components/schemas/ID' }
        property_name: { $ref: '#/components/schemas/Name' }
    ImportPreview:
      type: object
      required:
        [
          unit_count,
          total_market_rent_cents,
          new_unit_count,
          changed_unit_count,
          unchanged_unit_count,
          missing_rent_count,
          printed_unit_count,
          printed_market_rent_cents,
          totals_match,
          headers,
          columns,
          groups,
          rows,
          turns,
          turn_count,
          problems,
          problem_count,
        ]
      properties:
        unit_count: { type: integer, description: The file's valid units. }
        total_market_rent_cents: { $ref: '#/components/schemas/Cents' }
        new_unit_count: { type: integer }
        changed_unit_count: { type: integer }
        unchanged_unit_count: { type: integer }
        missing_rent_count: { type: integer, description: New units that get a rent of 0. }
        printed_unit_count: { type: integer, nullable: true }
        printed_market_rent_cents: { type: integer, nullable: true }
        totals_match: { type: boolean, nullable: true, description: Null when the file prints no total. }
        headers: { type: array, items: { type: string } }
        columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        groups: { type: array, items: { $ref: '#/components/schemas/ImportGroup' } }
        rows:
          {
            type: array,
            description: 'The first 1,000 units: changed, then new, then unchanged.',
            items: { $ref: '#/components/schemas/ImportRow' },
          }
        turns:
          {
            type: array,
            description: 'The first 2,000 of turn_count.',
            items: { $ref: '#/components/schemas/ImportTurn' },
          }
        turn_count: { type: integer }
        problems:
          {
            type: array,
            description: 'The first 1,000 of problem_count.',
            items: { $ref: '#/components/schemas/ImportProblem' },
          }
        problem_count: { type: integer }
    ImportGroup:
      type: object
      description: The units that the file lists under one property name.
      required: [name, unit_count, property_id, property_name]
      properties:
        name: { type: string, description: Empty when the file names no property. }
        unit_count: { type: integer }
        property_id: { type: string, format: uuid, nullable: true, description: Null for a new property. }
        property_name: { type: string, description: Empty until the user chooses a property. }
    ImportRow:
      type: object
      required: [row_number, property_name, number, floor_plan, market_rent_cents, change]
      properties:
        row_number: { type: integer }
        property_name: { type: string }
        number: { type: string }
        floor_plan: { type: string }
        market_rent_cents: { $ref: '#/components/schemas/RentCents' }
        change: { type: string, enum: [new, changed, unchanged] }
        previous_floor_plan: { type: string, description: Present when it changes. }
        previous_market_rent_cents: { type: integer, description: Present when it changes. }
    ImportTurn:
      type: object
      description: A turn to create, or new dates for the open turn turn_id.
      required:
        [
          key,
          property_name,
          unit_number,
          turn_id,
          move_out_date,
          lease_date,
          previous_move_out_date,
          previous_lease_date,
          warnings,
        ]
      properties:
        key: { type: string, description: It changes when the open turn's dates or the warnings change. }
        property_name: { type: string }
        unit_number: { type: string }
        turn_id: { $ref: '#/components/schemas/NullableID' }
        move_out_date: { $ref: '#/components/schemas/Date' }
        lease_date: { $ref: '#/components/schemas/NullableDate' }
        previous_move_out_date: { $ref: '#/components/schemas/NullableDate' }
        previous_lease_date: { $ref: '#/components/schemas/NullableDate' }
        warnings:
          {
            type: array,
            description: Reasons not to select it by default.,
            items: { $ref: '#/components/schemas/ImportWarning' },
          }
    ImportWarning: { type: string, enum: [dates_edited, work_started, closes_turn] }
    ImportProblem:
      type: object
      required: [sheet_name, row_number, code, value]
      properties:
        sheet_name: { type: string, description: Empty in a file with one sheet. }
        row_number: { type: integer }
        code:
          type: string
          enum:
            [
              invalid_rent,
              negative_rent,
              ambiguous_rent,
              conflicting_rent,
              invalid_date,
              ambiguous_date,
              distant_date,
              conflicting_move_out,
              lease_before_move_out,
              missing_unit,
              converted_unit,
              duplicate_unit,
              archived_unit,
              text_too_long,
              undecodable_text,
              duplicate_column,
              summary_row,
              sheet_skipped,
            ]
          x-go-type: string
        value: { type: string, description: Up to 60 characters of the cell or the unit number. }
    ImportResult:
      type: object
      required:
        [
          created_property_count,
          created_unit_count,
          updated_unit_count,
          created_turn_count,
          updated_turn_count,
          skipped_turn_count,
        ]
      properties:
        created_property_count: { type: integer }
        created_unit_count: { type: integer }
        updated_unit_count: { type: integer }
        created_turn_count: { type: integer }
        updated_turn_count: { type: integer }
        skipped_turn_count: { type: integer, description: Selected turns that changed after the preview. }
