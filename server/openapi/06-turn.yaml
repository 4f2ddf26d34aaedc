paths:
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
schemas:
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
    required: [id, property_id, property_name, time_zone, today, unit_id, unit_number, floor_plan, stage, move_out_date, deadline, original_deadline, lease_date, cancelled_date, ready_at, days_since_move_out, days_vacant, days_to_ready, days_overdue, market_rent_cents, daily_loss_cents, vacancy_loss_cents, projected_loss_cents, blocked, blocker_category, blocker_reason, blocked_at, blocked_by_name, forecast_ready_date, tasks, punch_items]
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
    required: [id, trade, scope, assignee_id, assignee_name, due_date, status, started_at, finished_at, declined_by_name, decline_reason, inspection_failed_at]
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
