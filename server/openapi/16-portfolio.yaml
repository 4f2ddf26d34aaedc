paths:
  /portfolio:
    get:
      operationId: getPortfolio
      responses:
        '200':
          description: The pm's properties that are not archived, slowest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/Portfolio' } } }
        default: { $ref: '#/components/responses/Failure' }
  /properties/{id}/insights:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    get:
      operationId: getPropertyInsights
      responses:
        '200':
          description: One property's results in the last 90 days.
          content: { application/json: { schema: { $ref: '#/components/schemas/PropertyInsights' } } }
        default: { $ref: '#/components/responses/Failure' }
  /scorecards:
    get:
      operationId: listScorecards
      responses:
        '200':
          description: Each assignee's results on the caller's properties in the last 90 days.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScorecardList' } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  AverageDays: { type: number, format: double, nullable: true, description: Unrounded. Null without data. }
  PortfolioItem:
    type: object
    description: >-
      The average covers turn_count turns: those made ready in the last 90 days, today included, and
      the unfinished ones that have reached move-out. Cancelled turns never count.
    required: [property_id, property_name, target_days, average_days_to_ready, turn_count, active_turn_count, overdue_count, open_loss_cents, over_target, needs_attention]
    properties:
      property_id: { $ref: '#/components/schemas/ID' }
      property_name: { type: string }
      target_days: { type: integer }
      average_days_to_ready: { $ref: '#/components/schemas/AverageDays' }
      turn_count: { type: integer }
      active_turn_count: { type: integer }
      overdue_count: { type: integer }
      open_loss_cents: { $ref: '#/components/schemas/Cents' }
      over_target: { type: boolean }
      needs_attention: { type: boolean }
  PortfolioTotals:
    type: object
    description: target_days is the average target of the turns in the average.
    required: [target_days, average_days_to_ready, turn_count, active_turn_count, overdue_count, open_loss_cents]
    properties:
      target_days: { $ref: '#/components/schemas/AverageDays' }
      average_days_to_ready: { $ref: '#/components/schemas/AverageDays' }
      turn_count: { type: integer }
      active_turn_count: { type: integer }
      overdue_count: { type: integer }
      open_loss_cents: { $ref: '#/components/schemas/Cents' }
  TrendWeek:
    type: object
    description: The turns made ready in the 7 days up to end_date.
    required: [end_date, average_days_to_ready]
    properties:
      end_date: { $ref: '#/components/schemas/Date' }
      average_days_to_ready: { $ref: '#/components/schemas/AverageDays' }
  Trend:
    type: object
    description: change_days is the average of the last 4 weeks minus that of the earlier ones.
    required: [weeks, change_days]
    properties:
      weeks: { type: array, description: Oldest first. Empty without properties., items: { $ref: '#/components/schemas/TrendWeek' } }
      change_days: { $ref: '#/components/schemas/AverageDays' }
  Portfolio:
    type: object
    required: [items, next_cursor, totals, trend]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/PortfolioItem' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
      totals: { $ref: '#/components/schemas/PortfolioTotals' }
      trend: { $ref: '#/components/schemas/Trend' }
  DurationSegment:
    type: object
    required: [segment, average_days]
    properties:
      segment:
        type: string
        enum: [waiting_to_start, maintenance, paint, cleaning, carpet, other, between_trades, inspection]
        x-go-type: domain.Segment
      average_days: { type: number, format: double }
  PropertyInsights:
    type: object
    description: >-
      duration_breakdown adds up to finished_average_days. The two losses cover the turns in the
      summary's average.
    required: [summary, trend, finished_turn_count, finished_average_days, on_time_turn_count, duration_breakdown, loss_before_ready_cents, loss_while_ready_cents]
    properties:
      summary: { $ref: '#/components/schemas/PortfolioItem' }
      trend: { $ref: '#/components/schemas/Trend' }
      finished_turn_count: { type: integer }
      finished_average_days: { $ref: '#/components/schemas/AverageDays' }
      on_time_turn_count: { type: integer, description: Finished turns that met their original deadline. }
      duration_breakdown: { type: array, items: { $ref: '#/components/schemas/DurationSegment' } }
      loss_before_ready_cents: { $ref: '#/components/schemas/Cents' }
      loss_while_ready_cents: { $ref: '#/components/schemas/Cents' }
  Scorecard:
    type: object
    description: Each count is of distinct tasks.
    required: [user_id, assigned_count, accepted_count, average_hours_to_accept, declined_count, finished_count, on_time_count, rework_count]
    properties:
      user_id: { $ref: '#/components/schemas/ID' }
      assigned_count: { type: integer }
      accepted_count: { type: integer }
      average_hours_to_accept: { type: number, format: double, description: 0 when accepted_count is 0. }
      declined_count: { type: integer }
      finished_count: { type: integer }
      on_time_count: { type: integer }
      rework_count: { type: integer }
  ScorecardList:
    type: object
    required: [items, next_cursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Scorecard' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
