paths:
  /walks:
    post:
      operationId: saveWalk
      description: >-
        Open to managers, and to a technician or inspection assignee who was ever assigned to the turn.
        A closed turn keeps the walk but gets no punch items. A turn holds up to 100 walks.
        Upload the photos afterwards, with the walk as their owner.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewWalk' } } }
      responses:
        '201':
          description: The walk.
          content: { application/json: { schema: { $ref: '#/components/schemas/Walk' } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/walks:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: listWalks
      responses:
        '200':
          description: The turn's walks, newest first. A worker gets only their own.
          content: { application/json: { schema: { $ref: '#/components/schemas/WalkList' } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  WalkKind: { type: string, enum: [pre_move_out, move_out, final], x-go-type: string }
  WalkCondition: { type: string, enum: [good, needs_work, replace], x-go-type: string }
  NewWalk:
    type: object
    required: [turn_id, items]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      turn_id: { $ref: '#/components/schemas/ID' }
      kind: { $ref: '#/components/schemas/WalkKind' }
      rooms:
        description: The unit's rooms, which the next walk of this floor plan starts with.
        type: array
        minItems: 1
        maxItems: 30
        uniqueItems: true
        items: { $ref: '#/components/schemas/Name' }
      items: { type: array, minItems: 1, maxItems: 500, items: { $ref: '#/components/schemas/NewWalkItem' } }
      occurred_at: { $ref: '#/components/schemas/Timestamp' }
  NewWalkItem:
    type: object
    description: The app translates a room or item that is a key of its checklist, and shows any other as text.
    required: [room, item, condition]
    properties:
      room: { $ref: '#/components/schemas/Name' }
      item: { $ref: '#/components/schemas/Name' }
      condition: { $ref: '#/components/schemas/WalkCondition' }
      note: { type: string, maxLength: 800 }
      resident_damage: { type: boolean }
      photo_ids: { type: array, maxItems: 20, uniqueItems: true, items: { $ref: '#/components/schemas/ID' } }
      punch_item: { $ref: '#/components/schemas/WalkPunchItem' }
  WalkPunchItem:
    type: object
    description: The punch item to make from a walk item whose condition is not good.
    required: [description, trade]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      description: { $ref: '#/components/schemas/PunchDescription' }
      trade: { $ref: '#/components/schemas/Trade' }
  Walk:
    type: object
    required: [id, turn_id, kind, walked_by, walked_by_name, walked_at, items]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      turn_id: { $ref: '#/components/schemas/ID' }
      kind: { $ref: '#/components/schemas/WalkKind' }
      walked_by: { $ref: '#/components/schemas/ID' }
      walked_by_name: { type: string }
      walked_at: { $ref: '#/components/schemas/Timestamp' }
      items: { type: array, items: { $ref: '#/components/schemas/WalkItem' } }
  WalkItem:
    type: object
    description: photos holds those of photo_ids that are uploaded.
    required: [room, item, condition, note, resident_damage, photo_ids, photos]
    properties:
      room: { type: string }
      item: { type: string }
      condition: { $ref: '#/components/schemas/WalkCondition' }
      note: { type: string }
      resident_damage: { type: boolean }
      photo_ids: { type: array, items: { $ref: '#/components/schemas/ID' } }
      photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
  WalkList:
    type: object
    required: [items, next_cursor, unit_number, time_zone, suggested_kind, rooms]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Walk' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
      unit_number: { type: string }
      time_zone: { $ref: '#/components/schemas/TimeZone' }
      suggested_kind: { $ref: '#/components/schemas/WalkKind' }
      rooms:
        description: The rooms of the latest walk of this floor plan at this property. Empty without one.
        type: array
        items: { type: string }
