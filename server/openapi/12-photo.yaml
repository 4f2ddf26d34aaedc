paths:
  /photos:
    post:
      operationId: uploadPhoto
      description: >-
        A task's photo comes from its assignee or a manager; a former assignee gets a 409. A walk's
        photo comes from its author, and one of its items must name the id. A task or punch item
        takes up to 50 photos. The id is the idempotency key: repeating it returns the stored photo,
        and reusing another user's or owner's id is a 409.
      x-max-body-bytes: 10551296
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '201':
          description: The photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}/file:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: downloadPhoto
      responses:
        '200':
          description: The upright photo, without metadata and at most 2,048 pixels on its longer side.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /photos/{id}/thumbnail:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: downloadThumbnail
      responses:
        '200':
          description: The photo at no more than 512 pixels on its longer side.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  PhotoPhase: { type: string, enum: [before, after], x-go-type: string }
  PhotoUpload:
    type: object
    description: The parts may come in any order. A taken_at before 2000 or in the future counts as now.
    required: [id, owner_type, owner_id, taken_at, file]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      owner_type: { $ref: '#/components/schemas/PhotoOwnerType' }
      owner_id: { $ref: '#/components/schemas/ID' }
      taken_at: { $ref: '#/components/schemas/Timestamp' }
      phase: { $ref: '#/components/schemas/PhotoPhase' }
      file:
        type: string
        format: binary
        maxLength: 10485760
        description: A JPEG or PNG of up to 10 MiB, 25 megapixels and 12,000 pixels on a side.
  PhotoOwnerType: { type: string, enum: [task, walk, punch], x-go-type: string }
  Photo:
    type: object
    required: [id, owner_type, owner_id, width, height, author_name, taken_at, upload_state]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      owner_type: { $ref: '#/components/schemas/PhotoOwnerType' }
      owner_id: { $ref: '#/components/schemas/ID' }
      phase: { $ref: '#/components/schemas/PhotoPhase' }
      width: { type: integer }
      height: { type: integer }
      author_name: { type: string }
      taken_at: { $ref: '#/components/schemas/Timestamp' }
      upload_state: { type: string, enum: [pending, uploaded, failed] }
