paths:
  /billing:
    get:
      operationId: getSubscription
      responses:
        '200':
          description: The organization's plan and who can renew it.
          content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
        default: { $ref: '#/components/responses/Failure' }
  /billing/sync:
    post:
      operationId: syncSubscription
      description: >-
        For a pm only. Sets the plan status that the billing provider reports for the receipt. A server
        without a billing provider refuses every call with billing_unavailable.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SubscriptionSyncRequest' } } }
      responses:
        '200':
          description: The updated subscription.
          content: { application/json: { schema: { $ref: '#/components/schemas/Subscription' } } }
        default: { $ref: '#/components/responses/Failure' }
schemas:
  Subscription:
    type: object
    required: [plan_status, trial_ends_at, trial_days_left, contacts, support_email]
    properties:
      plan_status: { $ref: '#/components/schemas/PlanStatus' }
      trial_ends_at: { $ref: '#/components/schemas/Timestamp' }
      trial_days_left: { type: integer, description: Rounded up. It is 0 unless plan_status is trial. }
      contacts:
        type: array
        description: The active pms with all properties.
        items: { $ref: '#/components/schemas/BillingContact' }
      support_email: { type: string, description: Empty when the operator has set none. }
  BillingContact:
    type: object
    required: [user_id, display_name, phone]
    properties:
      user_id: { $ref: '#/components/schemas/ID' }
      display_name: { type: string }
      phone: { type: string }
  SubscriptionSyncRequest:
    type: object
    required: [receipt]
    properties:
      receipt: { type: string, maxLength: 100000 }
