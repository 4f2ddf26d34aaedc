paths:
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
schemas:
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
    required: [id, turn_id, task_id, description, trade, resident_damage, done, needs_assignee, created_at, done_at, photos]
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
