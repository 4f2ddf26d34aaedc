paths:
  /notifications:
    get:
      operationId: listNotifications
      parameters: [{ $ref: '#/components/parameters/Cursor' }]
      responses:
        '200':
          description: Up to 50 of the caller's notifications, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      description: Allowed on a lapsed plan.
      responses:
        '204': { description: The caller has no unread notification in this organization. }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/{id}/read:
    parameters: [{ $ref: '#/components/parameters/PathID' }]
    post:
      operationId: markNotificationRead
      description: Allowed on a lapsed plan.
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  Notification:
    type: object
    description: >-
      With a task_id, params has trade, due_date, status and by_assignee. params.body is text that
      the actor typed. A job's notification has no actor_id. Dates are in the property's time_zone.
    required:
      - id
      - event
      - turn_id
      - task_id
      - actor_id
      - actor_name
      - params
      - unit_number
      - property_name
      - time_zone
      - read
      - created_at
      - created_date
      - today
    properties:
      id: { $ref: '#/components/schemas/ID' }
      event:
        type: string
        enum:
          - task_assigned
          - task_unassigned
          - task_status_changed
          - task_declined
          - task_reopened
          - task_withdrawn
          - task_rescheduled
          - task_reminder
          - predecessor_tasks_finished
          - inspection_failed
          - punch_items_added
          - note_added
          - blocker_set
          - blocker_cleared
          - turn_rescheduled
          - turn_cancelled
          - turn_ready
        x-go-type: domain.NotificationEvent
      turn_id: { $ref: '#/components/schemas/ID' }
      task_id: { $ref: '#/components/schemas/NullableID' }
      actor_id: { $ref: '#/components/schemas/NullableID' }
      actor_name: { type: string }
      params: { $ref: '#/components/schemas/Params' }
      unit_number: { type: string }
      property_name: { type: string }
      time_zone: { type: string }
      read: { type: boolean }
      created_at: { $ref: '#/components/schemas/Timestamp' }
      created_date: { $ref: '#/components/schemas/Date' }
      today: { $ref: '#/components/schemas/Date' }
  NotificationList:
    type: object
    required: [items, next_cursor, unread_count]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
      next_cursor: { $ref: '#/components/schemas/NextCursor' }
      unread_count: { type: integer, description: The count across all pages. }
