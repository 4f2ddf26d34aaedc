paths:
  /me:
    get:
      operationId: getAccount
      responses:
        '200':
          description: The signed-in user and the token's membership.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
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
    required: [id, email, display_name, phone, language]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      email: { type: string }
      display_name: { type: string }
      phone: { type: string }
      language: { $ref: '#/components/schemas/Language' }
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
