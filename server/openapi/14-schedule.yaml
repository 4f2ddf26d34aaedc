paths:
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
        - { name: date, in: query, description: Any date of the week. Today by default., schema: { $ref: '#/components/schemas/QueryDate' } }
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
schemas:
  BlockerCause:
    type: object
    description: The first three kinds block a turn. The others put it at risk.
    required: [kind]
    properties:
      kind:
        type: string
        enum: [blocked, task_declined, task_not_started, inspection_failed, forecast, task_unassigned, punch_item_unassigned, task_not_accepted]
      task: { $ref: '#/components/schemas/ScheduledTask' }
      actor_id: { $ref: '#/components/schemas/ID' }
      category: { $ref: '#/components/schemas/BlockerCategory' }
      reason: { type: string }
      occurred_at: { $ref: '#/components/schemas/Timestamp' }
  Blocker:
    type: object
    required: [turn_id, unit_number, property_name, today, deadline, lease_date, forecast_ready_date, risk, daily_loss_cents, causes]
    properties:
      turn_id: { $ref: '#/components/schemas/ID' }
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
      at_risk_items: { type: array, description: Turns that are at risk and not in items., items: { $ref: '#/components/schemas/Blocker' } }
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
    required: [turn_id, unit_number, property_name, stage, move_out_date, lease_date, days_since_move_out, days_overdue, tasks]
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
      working_dates: { type: array, description: The dates on which any of the properties works., items: { $ref: '#/components/schemas/Date' } }
      items: { type: array, items: { $ref: '#/components/schemas/WeekTurn' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
