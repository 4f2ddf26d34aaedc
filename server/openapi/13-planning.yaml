paths:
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
schemas:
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
    required: [turns, tasks, first_deadline, last_deadline, days_to_ready, days_over_target, move_in_at_risk, notified_count, can_spread]
    properties:
      turns: { type: array, description: The turns to send to /turn-batches., items: { $ref: '#/components/schemas/NewTurn' } }
      tasks: { type: array, description: In the order of the request's tasks., items: { $ref: '#/components/schemas/PlannedTask' } }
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
