paths:
  /exports:
    get:
      operationId: getExportOptions
      responses:
        '200':
          description: What the caller can export.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportOptions' } } }
        default: { $ref: '#/components/responses/Failure' }
  /exports/{kind}:
    get:
      operationId: downloadExport
      description: >-
        from and to select turns by their move-out date, inclusively, and do not apply to units.
        Only managers export turns and units. A failure during the response aborts the connection.
      parameters:
        - { name: kind, in: path, required: true, schema: { $ref: '#/components/schemas/ExportKind' } }
        - { name: property_id, in: query, schema: { $ref: '#/components/schemas/ID' } }
        - { name: from, in: query, schema: { $ref: '#/components/schemas/QueryDate' } }
        - { name: to, in: query, schema: { $ref: '#/components/schemas/QueryDate' } }
        - { name: language, in: query, description: English by default., schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: >-
            The records that the caller may see, in UTF-8 with a byte order mark. Times are in each
            property's time zone and money is in dollars. Text that begins like a formula gets a
            leading apostrophe.
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/photo-archive:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: downloadPhotoArchive
      description: For managers. A failure during the response aborts the connection.
      responses:
        '200':
          description: Every photo of the turn.
          content: { application/zip: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /turns/{id}/report:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: getTurnReport
      responses:
        '200':
          description: For managers. With the turn's walks, this is the content of its report.
          content: { application/json: { schema: { $ref: '#/components/schemas/TurnReport' } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  ExportKind: { type: string, enum: [turns, tasks, punch_items, walks, audit_entries, units] }
  ExportOptions:
    type: object
    required: [kinds, properties, today]
    properties:
      kinds: { type: array, items: { $ref: '#/components/schemas/ExportKind' } }
      properties:
        description: A manager's properties, or those at which a worker has tasks.
        type: array
        items: { $ref: '#/components/schemas/ExportProperty' }
      today: { $ref: '#/components/schemas/Date' }
  ExportProperty:
    type: object
    required: [id, name]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      name: { type: string }
  TurnReport:
    type: object
    description: A former resident may receive the report, so it holds no money, lease date, blocker or note.
    required: [organization_name, property_name, address, time_zone, today, unit_number, floor_plan, move_out_date, ready_at, photo_count, tasks, punch_items]
    properties:
      organization_name: { type: string }
      property_name: { type: string }
      address: { type: string }
      time_zone: { $ref: '#/components/schemas/TimeZone' }
      today: { $ref: '#/components/schemas/Date' }
      unit_number: { type: string }
      floor_plan: { type: string }
      move_out_date: { $ref: '#/components/schemas/Date' }
      ready_at: { $ref: '#/components/schemas/NullableTimestamp' }
      photo_count: { type: integer, description: The number of photos in the turn's archive. }
      tasks: { type: array, description: Without withdrawn tasks., items: { $ref: '#/components/schemas/ReportTask' } }
      punch_items: { type: array, items: { $ref: '#/components/schemas/ReportPunchItem' } }
  ReportTask:
    type: object
    required: [trade, scope, assignee_id, assignee_name, status, started_at, finished_at, photos]
    properties:
      trade: { $ref: '#/components/schemas/Trade' }
      scope: { type: string }
      assignee_id: { $ref: '#/components/schemas/NullableID' }
      assignee_name: { type: string }
      status: { $ref: '#/components/schemas/TaskStatus' }
      started_at: { $ref: '#/components/schemas/NullableTimestamp' }
      finished_at: { $ref: '#/components/schemas/NullableTimestamp' }
      photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
  ReportPunchItem:
    type: object
    required: [description, trade, resident_damage, done_at, done_by_name, photos]
    properties:
      description: { type: string }
      trade: { $ref: '#/components/schemas/Trade' }
      resident_damage: { type: boolean }
      done_at: { $ref: '#/components/schemas/NullableTimestamp' }
      done_by_name: { type: string }
      photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
