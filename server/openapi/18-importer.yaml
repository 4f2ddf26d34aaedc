paths:
  /imports/preview:
    post:
      operationId: previewImport
      description: Reads a CSV, TSV or XLSX report and compares it with the caller's properties. It saves nothing.
      x-max-body-bytes: 11599872
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: What POST /imports would do with the same request.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportPreview' } } }
        default: { $ref: '#/components/responses/Failure' }
  /imports:
    post:
      operationId: applyImport
      description: Reads the file again and saves it in one transaction. It never removes a unit or a turn.
      x-max-body-bytes: 11599872
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/ImportUpload' } } }
      responses:
        '200':
          description: What was saved.
          content: { application/json: { schema: { $ref: '#/components/schemas/ImportResult' } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  ImportUpload:
    type: object
    required: [file]
    properties:
      file: { type: string, format: binary, maxLength: 10485760 }
      options: { $ref: '#/components/schemas/ImportOptions' }
  ImportOptions:
    type: object
    description: The user's choices, as a JSON part of up to 1 MiB.
    properties:
      columns: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/ImportColumn' } }
      groups: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/ImportGroupChoice' } }
      property_id:
        description: The property for units whose property the file does not name.
        type: string
        format: uuid
      time_zone:
        description: The IANA time zone of new properties. It is required when the import creates one.
        type: string
        maxLength: 64
      template_id: { $ref: '#/components/schemas/ID' }
      turn_keys:
        description: The key of each proposed turn to create or update. Without it, no turn changes.
        type: array
        maxItems: 2000
        items: { type: string, maxLength: 200 }
      reason: { $ref: '#/components/schemas/Reason' }
  ImportColumn:
    type: object
    required: [field, index]
    properties:
      field:
        type: string
        enum: [unit, floor_plan, market_rent, status, move_out, next_move_in, move_in, rent_ready, property, building]
        x-go-type: string
      index: { type: integer, nullable: true, minimum: 0, maximum: 16383, description: Null when the field is unused. }
  ImportGroupChoice:
    type: object
    description: Sends the group called name to property_id, or else to a property called property_name.
    required: [name]
    properties:
      name: { type: string, maxLength: 100 }
      property_id: { $ref: '#/components/schemas/ID' }
      property_name: { $ref: '#/components/schemas/Name' }
  ImportPreview:
    type: object
    required: [unit_count, total_market_rent_cents, new_unit_count, changed_unit_count, unchanged_unit_count, missing_rent_count, printed_unit_count, printed_market_rent_cents, totals_match, headers, columns, groups, rows, turns, turn_count, problems, problem_count]
    properties:
      unit_count: { type: integer, description: The file's valid units. }
      total_market_rent_cents: { $ref: '#/components/schemas/Cents' }
      new_unit_count: { type: integer }
      changed_unit_count: { type: integer }
      unchanged_unit_count: { type: integer }
      missing_rent_count: { type: integer, description: New units that get a rent of 0. }
      printed_unit_count: { type: integer, nullable: true }
      printed_market_rent_cents: { type: integer, nullable: true }
      totals_match: { type: boolean, nullable: true, description: Null when the file prints no total. }
      headers: { type: array, items: { type: string } }
      columns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
      groups: { type: array, items: { $ref: '#/components/schemas/ImportGroup' } }
      rows: { type: array, description: 'The first 1,000 units: changed, then new, then unchanged.', items: { $ref: '#/components/schemas/ImportRow' } }
      turns: { type: array, description: 'The first 2,000 of turn_count.', items: { $ref: '#/components/schemas/ImportTurn' } }
      turn_count: { type: integer }
      problems: { type: array, description: 'The first 1,000 of problem_count.', items: { $ref: '#/components/schemas/ImportProblem' } }
      problem_count: { type: integer }
  ImportGroup:
    type: object
    description: The units that the file lists under one property name.
    required: [name, unit_count, property_id, property_name]
    properties:
      name: { type: string, description: Empty when the file names no property. }
      unit_count: { type: integer }
      property_id: { type: string, format: uuid, nullable: true, description: Null for a new property. }
      property_name: { type: string, description: Empty until the user chooses a property. }
  ImportRow:
    type: object
    required: [row_number, property_name, number, floor_plan, market_rent_cents, change]
    properties:
      row_number: { type: integer }
      property_name: { type: string }
      number: { type: string }
      floor_plan: { type: string }
      market_rent_cents: { $ref: '#/components/schemas/RentCents' }
      change: { type: string, enum: [new, changed, unchanged] }
      previous_floor_plan: { type: string, description: Present when it changes. }
      previous_market_rent_cents: { type: integer, description: Present when it changes. }
  ImportTurn:
    type: object
    description: A turn to create, or new dates for the open turn turn_id.
    required: [key, property_name, unit_number, turn_id, move_out_date, lease_date, previous_move_out_date, previous_lease_date, warnings]
    properties:
      key: { type: string, description: It changes when the open turn's dates or the warnings change. }
      property_name: { type: string }
      unit_number: { type: string }
      turn_id: { $ref: '#/components/schemas/NullableID' }
      move_out_date: { $ref: '#/components/schemas/Date' }
      lease_date: { $ref: '#/components/schemas/NullableDate' }
      previous_move_out_date: { $ref: '#/components/schemas/NullableDate' }
      previous_lease_date: { $ref: '#/components/schemas/NullableDate' }
      warnings: { type: array, description: Reasons not to select it by default., items: { $ref: '#/components/schemas/ImportWarning' } }
  ImportWarning: { type: string, enum: [dates_edited, work_started, closes_turn] }
  ImportProblem:
    type: object
    required: [sheet_name, row_number, code, value]
    properties:
      sheet_name: { type: string, description: Empty in a file with one sheet. }
      row_number: { type: integer }
      code:
        type: string
        enum: [invalid_rent, negative_rent, ambiguous_rent, conflicting_rent, invalid_date, ambiguous_date, distant_date, conflicting_move_out, lease_before_move_out, missing_unit, converted_unit, duplicate_unit, archived_unit, text_too_long, undecodable_text, duplicate_column, summary_row, sheet_skipped]
        x-go-type: string
      value: { type: string, description: Up to 60 characters of the cell or the unit number. }
  ImportResult:
    type: object
    required: [created_property_count, created_unit_count, updated_unit_count, created_turn_count, updated_turn_count, skipped_turn_count]
    properties:
      created_property_count: { type: integer }
      created_unit_count: { type: integer }
      updated_unit_count: { type: integer }
      created_turn_count: { type: integer }
      updated_turn_count: { type: integer }
      skipped_turn_count: { type: integer, description: Selected turns that changed after the preview. }
