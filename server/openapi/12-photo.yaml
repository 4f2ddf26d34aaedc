paths:
schemas:
  PhotoOwnerType: { type: string, enum: [task, walk, punch], x-go-type: string }
  Photo:
    type: object
    required: [id, owner_type, owner_id, width, height, author_name, taken_at, upload_state]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      owner_type: { $ref: '#/components/schemas/PhotoOwnerType' }
      owner_id: { $ref: '#/components/schemas/ID' }
      width: { type: integer }
      height: { type: integer }
      author_name: { type: string }
      taken_at: { $ref: '#/components/schemas/Timestamp' }
      upload_state: { type: string, enum: [pending, uploaded, failed] }
