paths:
schemas:
  PunchItem:
    type: object
    required: [id, turn_id, task_id, description, trade, resident_damage, done, photos]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      turn_id: { $ref: '#/components/schemas/ID' }
      task_id: { $ref: '#/components/schemas/NullableID' }
      description: { type: string }
      trade: { $ref: '#/components/schemas/Trade' }
      resident_damage: { type: boolean }
      done: { type: boolean }
      photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
