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
  /members:
    get:
      operationId: listMembers
      responses:
        '200':
          description: The organization's members, deactivated ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/MemberList' } } }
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
    required: [id, code, role, trades, property_ids, expires_at]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      code: { type: string }
      role: { $ref: '#/components/schemas/Role' }
      trades: { $ref: '#/components/schemas/Trades' }
      property_ids: { $ref: '#/components/schemas/PropertyIDs' }
      expires_at: { $ref: '#/components/schemas/Timestamp' }
  InviteRedemption:
    type: object
    required: [code, display_name]
    properties:
      code: { type: string, maxLength: 20 }
      display_name: { $ref: '#/components/schemas/Name' }
      company: { type: string, maxLength: 100 }
  Member:
    type: object
    required: [user_id, name, display_name, email, phone, role, trades, company, property_ids, daily_capacity, active]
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
  MemberList:
    type: object
    required: [items, next_cursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Member' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
