paths:
  /auth/accounts:
    post:
      operationId: createAccount
      description: Limited to 100 per IP address per hour. The password has 10 to 128 characters.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        201:
          description: The account.
          content:
            application/json:
              schema:
                type: object
                required: [id, email]
                properties: { id: { $ref: '#/components/schemas/Id' }, email: { type: string } }
  /auth/session:
    post:
      operationId: startSession
      description: |
        Wrong passwords are limited, in 15 minutes, to 10 per account and IP address,
        100 per account and 100 per IP address.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        200:
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
    delete:
      operationId: endSession
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: The presented token stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties: { refreshToken: { type: string, maxLength: 200 } }
      responses:
        200:
          description: A new token pair.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
  /auth/password-resets:
    post:
      operationId: requestPasswordReset
      description: Emails a code if the address is registered. Limited to 5 per address in 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties: { email: { type: string, maxLength: 300 } }
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /auth/password-resets/confirm:
    post:
      operationId: confirmPasswordReset
      description: Revokes every session. Wrong codes are limited to 10 per account in 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, password]
              properties:
                email: { type: string, maxLength: 300 }
                code: { $ref: '#/components/schemas/Code' }
                password: { $ref: '#/components/schemas/Password' }
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  Code: { type: string, maxLength: 40, description: 'Case, spaces and hyphens are ignored.' }
  Password: { type: string, maxLength: 128 }
  Credentials:
    type: object
    required: [email, password]
    properties:
      email: { type: string, maxLength: 300, description: Case and surrounding spaces are ignored. }
      password: { $ref: '#/components/schemas/Password' }
  Tokens:
    type: object
    required: [accessToken, refreshToken]
    properties:
      accessToken: { type: string, description: Valid for 15 minutes. }
      refreshToken: { type: string, description: Valid for 90 days. }
  Session:
    allOf:
      - $ref: '#/components/schemas/Tokens'
      - { type: object, required: [user], properties: { user: { $ref: '#/components/schemas/User' } } }
