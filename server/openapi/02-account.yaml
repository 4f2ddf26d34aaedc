paths:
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
