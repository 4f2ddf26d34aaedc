paths:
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
schemas:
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
    required: [id, turn_id, trade, scope, assignee_id, assignee_name, due_date, status, started_at, finished_at, inspection_failed_at, rework_count, unit_number, floor_plan, property_id, property_name, address, entry_instructions, contact_phone, time_zone, today, move_out_date, deadline, predecessor_tasks_finished, punch_items, photos, notes]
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
