paths:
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
schemas:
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
    required: [user_id, name, display_name, email, phone, role, trades, company, property_ids, daily_capacity, active, editable]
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
