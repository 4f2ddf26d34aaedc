paths:
  /turns:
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
schemas:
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
    required: [id, property_id, property_name, today, unit_id, unit_number, floor_plan, stage, move_out_date, deadline, lease_date, cancelled_date, days_since_move_out, days_vacant, days_to_ready, days_overdue, vacancy_loss_cents, blocked, blocker_category, blocker_reason, forecast_ready_date, tasks]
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
