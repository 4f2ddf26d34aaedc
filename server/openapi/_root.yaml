openapi: 3.0.3
info:
  title: Turnstead API
  version: 1.0.0
  description: >-
    Dates are calendar dates in the property's time zone. Money is in cents, rounded down.
    A row outside the caller's access reads as 404. A member's write may carry an Idempotency-Key
    header of up to 100 characters: repeating the request returns the first response, and reusing
    the key for a different request is a 409. A JSON body is limited to 1 MiB unless the operation
    states x-max-body-bytes. Text is UTF-8 without NUL characters. A date in a JSON body is at most
    10 years from today. A request that PostgreSQL or the SMTP server cannot serve is a 503.
security:
  - accessToken: []
paths:
#PATHS
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathID: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    Cursor:
      name: cursor
      in: query
      description: The next_cursor of the previous page.
      schema: { type: string, maxLength: 200 }
  responses:
    Failure:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
  schemas:
    Error:
      type: object
      required: [code, message, field_errors]
      properties:
        code: { type: string, description: The key by which the app translates the error. }
        message: { type: string }
        field_errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
        details: { $ref: '#/components/schemas/Params' }
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field: { type: string, example: tasks.0.due_date }
        code: { type: string }
        message: { type: string }
    Params:
      type: object
      description: Named values for a translated sentence.
      additionalProperties: true
      x-go-type: map[string]any
      x-go-type-skip-optional-pointer: true
    ID: { type: string, format: uuid }
    NullableID: { type: string, format: uuid, nullable: true }
    ClearableID:
      description: Omit to keep the value, or send null to clear it.
      type: string
      format: uuid
      nullable: true
      x-go-type: nullable.Nullable[openapi_types.UUID]
      x-go-type-skip-optional-pointer: true
    Date:
      type: string
      format: date
      pattern: '^20'
      description: A calendar date from 2000 to 2099.
      x-go-type: civil.Date
    QueryDate:
      description: A Date in a query string, which the Go parameter binder cannot read into a civil.Date.
      type: string
      format: date
      pattern: '^20'
    NullableDate: { type: string, format: date, pattern: '^20', nullable: true, x-go-type: civil.Date }
    ClearableDate:
      description: Omit to keep the value, or send null to clear it.
      type: string
      format: date
      pattern: '^20'
      nullable: true
      x-go-type: nullable.Nullable[civil.Date]
      x-go-type-skip-optional-pointer: true
    Timestamp: { type: string, format: date-time }
    NullableTimestamp: { type: string, format: date-time, nullable: true }
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    Cents: { type: integer, format: int64 }
    RentCents: { type: integer, minimum: 0, maximum: 100000000 }
    Name: { type: string, maxLength: 100, pattern: '\S' }
    Phone: { type: string, maxLength: 30 }
    Reason: { type: string, maxLength: 500 }
    Language: { type: string, enum: [en, es], x-go-type: string }
    Role: { type: string, enum: [pm, sm, tech, vendor], x-go-type: domain.Role }
    PlanStatus: { type: string, enum: [trial, active, past_due, lapsed], x-go-type: domain.PlanStatus }
    Stage:
      type: string
      enum: [notice, vacant, in_progress, inspection, ready, leased, cancelled]
      x-go-type: domain.Stage
    TaskStatus:
      type: string
      enum: [assigned, accepted, declined, started, finished, withdrawn]
      x-go-type: domain.TaskStatus
    Trade:
      type: string
      enum: [maintenance, cleaning, carpet, paint, inspection, other]
      x-go-type: domain.Trade
    Trades: { type: array, maxItems: 6, uniqueItems: true, items: { $ref: '#/components/schemas/Trade' } }
    PropertyIDs: { type: array, maxItems: 2000, uniqueItems: true, items: { $ref: '#/components/schemas/ID' } }
#SCHEMAS
