paths:
  /properties:
    get:
      operationId: listProperties
      responses:
        '200':
          description: The caller's properties by name, archived ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/PropertyList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createProperty
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewProperty' } } }
      responses:
        '201':
          description: The property. Its creator has access to it.
          content: { application/json: { schema: { $ref: '#/components/schemas/Property' } } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    patch:
      operationId: updateProperty
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PropertyUpdate' } } }
      responses:
        '200':
          description: The property.
          content: { application/json: { schema: { $ref: '#/components/schemas/Property' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteProperty
      responses:
        '204':
          description: The property is hidden. Its turns and their audit trails are kept.
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}/units:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: listUnits
      responses:
        '200':
          description: The property's units, archived ones included.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createUnit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewUnit' } } }
      responses:
        '201':
          description: The unit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}/unit-ranges:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: createUnitRange
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewUnitRange' } } }
      responses:
        '201':
          description: The units were added. A number that the property already has is skipped.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnitRangeResult' } } }
        default: { $ref: '#/components/responses/Failure' }
  /setup-progress:
    get:
      operationId: getSetupProgress
      responses:
        '200':
          description: How far the set-up of the caller's properties and team has come.
          content: { application/json: { schema: { $ref: '#/components/schemas/SetupProgress' } } }
        default: { $ref: '#/components/responses/Failure' }
  /units/{id}:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    patch:
      operationId: updateUnit
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/UnitUpdate' } } }
      responses:
        '200':
          description: The unit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Unit' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteUnit
      responses:
        '204':
          description: The unit is hidden. Its turns and their audit trails are kept.
        default: { $ref: '#/components/responses/Failure' }
schemas:
  TimeZone: { type: string, maxLength: 64, description: An IANA time zone name., example: America/Chicago }
  TargetDays: { type: integer, minimum: 1, maximum: 365 }
  Address: { type: string, maxLength: 200 }
  EntryInstructions: { type: string, maxLength: 500 }
  WorkingDays:
    type: array
    description: Weekday numbers, 0 for Sunday to 6 for Saturday.
    minItems: 1
    maxItems: 7
    uniqueItems: true
    items: { type: integer, minimum: 0, maximum: 6 }
  NonWorkingDates: { type: array, maxItems: 366, uniqueItems: true, items: { $ref: '#/components/schemas/Date' } }
  NewProperty:
    type: object
    required: [name, time_zone]
    properties:
      name: { $ref: '#/components/schemas/Name' }
      time_zone: { $ref: '#/components/schemas/TimeZone' }
      target_days: { $ref: '#/components/schemas/TargetDays' }
      address: { $ref: '#/components/schemas/Address' }
      entry_instructions: { $ref: '#/components/schemas/EntryInstructions' }
      contact_phone: { $ref: '#/components/schemas/Phone' }
  PropertyUpdate:
    type: object
    properties:
      name: { $ref: '#/components/schemas/Name' }
      time_zone: { $ref: '#/components/schemas/TimeZone' }
      target_days: { $ref: '#/components/schemas/TargetDays' }
      address: { $ref: '#/components/schemas/Address' }
      entry_instructions: { $ref: '#/components/schemas/EntryInstructions' }
      contact_phone: { $ref: '#/components/schemas/Phone' }
      working_days: { $ref: '#/components/schemas/WorkingDays' }
      non_working_dates: { $ref: '#/components/schemas/NonWorkingDates' }
      archived: { type: boolean }
  Property:
    type: object
    required: [id, name, time_zone, today, target_days, address, entry_instructions, contact_phone, working_days, non_working_dates, archived, unit_count, open_turn_count]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      name: { type: string }
      time_zone: { $ref: '#/components/schemas/TimeZone' }
      today: { $ref: '#/components/schemas/Date' }
      target_days: { $ref: '#/components/schemas/TargetDays' }
      address: { $ref: '#/components/schemas/Address' }
      entry_instructions: { $ref: '#/components/schemas/EntryInstructions' }
      contact_phone: { $ref: '#/components/schemas/Phone' }
      working_days: { $ref: '#/components/schemas/WorkingDays' }
      non_working_dates: { $ref: '#/components/schemas/NonWorkingDates' }
      archived: { type: boolean }
      unit_count: { type: integer }
      open_turn_count: { type: integer }
  PropertyList:
    type: object
    required: [items, next_cursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Property' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
  UnitNumber: { type: string, maxLength: 40, pattern: '\S' }
  FloorPlan: { type: string, maxLength: 60 }
  NewUnit:
    type: object
    required: [number, market_rent_cents]
    properties:
      number: { $ref: '#/components/schemas/UnitNumber' }
      floor_plan: { $ref: '#/components/schemas/FloorPlan' }
      market_rent_cents: { $ref: '#/components/schemas/RentCents' }
  UnitUpdate:
    type: object
    properties:
      number: { $ref: '#/components/schemas/UnitNumber' }
      floor_plan: { $ref: '#/components/schemas/FloorPlan' }
      market_rent_cents: { $ref: '#/components/schemas/RentCents' }
      archived: { type: boolean }
  Unit:
    type: object
    required: [id, property_id, number, floor_plan, market_rent_cents, archived, open_turn_id]
    properties:
      id: { $ref: '#/components/schemas/ID' }
      property_id: { $ref: '#/components/schemas/ID' }
      number: { $ref: '#/components/schemas/UnitNumber' }
      floor_plan: { $ref: '#/components/schemas/FloorPlan' }
      market_rent_cents: { $ref: '#/components/schemas/RentCents' }
      archived: { type: boolean }
      open_turn_id: { $ref: '#/components/schemas/NullableID' }
      open_turn_stage: { $ref: '#/components/schemas/Stage' }
  UnitList:
    type: object
    required: [items, next_cursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Unit' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
  NewUnitRange:
    type: object
    description: >-
      Up to 500 consecutive units. The two numbers differ only in their last group of digits,
      such as 101 and 124, or B-01 and B-12.
    required: [first_number, last_number, market_rent_cents]
    properties:
      first_number: { $ref: '#/components/schemas/UnitNumber' }
      last_number: { $ref: '#/components/schemas/UnitNumber' }
      floor_plan: { $ref: '#/components/schemas/FloorPlan' }
      market_rent_cents: { $ref: '#/components/schemas/RentCents' }
  UnitRangeResult:
    type: object
    required: [created_count, skipped_count]
    properties:
      created_count: { type: integer }
      skipped_count: { type: integer }
  SetupProgress:
    type: object
    required: [has_team, has_turn]
    properties:
      has_team: { type: boolean, description: Another member is active or an invite is waiting. }
      has_turn: { type: boolean, description: A turn exists in any stage. }
