paths:
  /audit:
    post:
      operationId: addNote
      description: >-
        A note with task_id is visible to managers and that task's assignee. Without it, a manager's
        note is visible to managers only, and a worker's note goes on their first task of the turn.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewNote' } } }
      responses:
        '201':
          description: The entry.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntry' } } }
        default: { $ref: '#/components/responses/Failure' }
  /audit/{id}/retraction:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: retractNote
      description: Only the author may retract a note, within 10 minutes of its receipt.
      responses:
        '201':
          description: The note, now retracted.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntry' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/audit:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: listAuditEntries
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Up to 100 entries, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/AuditEntryList' } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  NewNote:
    type: object
    required: [turn_id, body]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      turn_id: { $ref: '#/components/schemas/ID' }
      task_id: { $ref: '#/components/schemas/NullableID' }
      body: { type: string, maxLength: 2000, pattern: '\S' }
      occurred_at: { $ref: '#/components/schemas/Timestamp' }
  AuditEntry:
    type: object
    description: >-
      code and params describe the action, and body is text that a person typed. params has
      from_stage and to_stage when the action changed the stage. A job's entry has no actor_id.
    required: [id, turn_id, task_id, actor_id, actor_name, kind, code, params, body, retracted, occurred_at, created_at]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      turn_id: { $ref: '#/components/schemas/ID' }
      task_id: { $ref: '#/components/schemas/NullableID' }
      actor_id: { $ref: '#/components/schemas/NullableID' }
      actor_name: { type: string }
      kind:
        type: string
        enum: [note, note_retraction, stage_change, task_status, blocker, schedule_edit, walk, punch_item]
        x-go-type: domain.AuditKind
      code: { type: string }
      params: { $ref: '#/components/schemas/Params' }
      body: { type: string }
      retracted: { type: boolean }
      occurred_at: { $ref: '#/components/schemas/Timestamp' }
      created_at: { $ref: '#/components/schemas/Timestamp' }
  AuditEntryList:
    type: object
    required: [items, next_cursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
