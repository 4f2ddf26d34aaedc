paths:
  /healthz:
    get:
      operationId: getLiveness
      security: []
      responses:
        '200':
          description: The process is running.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /readyz:
    get:
      operationId: getReadiness
      security: []
      responses:
        '200':
          description: PostgreSQL answers, so the instance can serve requests.
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/code:
    post:
      operationId: sendSignInCode
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeRequest' } } }
      responses:
        '204':
          description: The code was sent. Known and unknown addresses get the same answer.
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInRequest' } } }
      responses:
        '200':
          description: Tokens for the user's newest active membership, or for none.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: A refresh token stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: New tokens.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignOutRequest' } } }
      responses:
        '204':
          description: The session and its access tokens have ended.
        default: { $ref: '#/components/responses/Failure' }
schemas:
  Health:
    type: object
    required: [status]
    properties:
      status: { type: string }
  SignInCodeRequest:
    type: object
    required: [email]
    properties:
      email: { type: string, maxLength: 254 }
      language: { $ref: '#/components/schemas/Language' }
  SignInRequest:
    type: object
    required: [email, code]
    properties:
      email: { type: string, maxLength: 254 }
      code: { type: string, maxLength: 20 }
      language: { $ref: '#/components/schemas/Language' }
  RefreshRequest:
    type: object
    required: [refresh_token]
    properties:
      refresh_token: { type: string, maxLength: 100 }
      membership_id: { $ref: '#/components/schemas/NullableID' }
  SignOutRequest:
    type: object
    required: [refresh_token]
    properties:
      refresh_token: { type: string, maxLength: 100 }
  Tokens:
    type: object
    required: [access_token, refresh_token]
    properties:
      access_token:
        type: string
        description: A JWT with the claims sub, exp, sid and, for a member, membership_id and role.
      refresh_token: { type: string }
