paths:
  /check-ins:
    get:
      operationId: listCheckIns
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first. A coach receives those sent during the current connection only.
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckInPage' } } }
    post:
      operationId: createCheckIn
      x-role: client
      description: Counts toward the limit of 120 messages and posts a minute.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CheckInInput' } } }
      responses:
        201:
          description: The check-in.
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckIn' } } }
  /unreviewed-check-ins:
    get:
      operationId: listUnreviewedCheckIns
      x-role: coach
      parameters: [{ $ref: '#/components/parameters/Limit' }]
      responses:
        200:
          description: The oldest unreviewed check-ins of all the caller's clients, with `clientName`.
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckInPage' } } }
  /check-ins/{id}/review:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: saveCheckInReview
      x-role: coach
      description: Marks the check-in as reviewed. `text`, unless it is empty, sets or replaces the reply.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [text]
              additionalProperties: false
              properties: { text: { type: string, maxLength: 2000 } }
      responses:
        200:
          description: The check-in.
          content: { application/json: { schema: { $ref: '#/components/schemas/CheckIn' } } }
schemas:
  CheckInInput:
    type: object
    description: |
      `connectionId` is the user's `coachConnectionId` when the check-in was written; it defaults to the
      current one. If that connection has ended, no coach sees the check-in.
    required: [id, energy, adherence]
    additionalProperties: false
    properties: &inputFields
      id: { $ref: '#/components/schemas/Id' }
      connectionId: { $ref: '#/components/schemas/NullableId' }
      date: { $ref: '#/components/schemas/Date' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      weightKg: { type: number, nullable: true }
      energy: { type: integer, description: 1 to 5. }
      adherence: { type: integer, description: 1 to 5. }
      note: { type: string, maxLength: 2000 }
  CheckIn:
    type: object
    required: [id, userId, date, weightKg, energy, adherence, note, createdAt, reviewedAt, reply]
    properties:
      <<: *inputFields
      userId: { $ref: '#/components/schemas/Id' }
      clientName: { type: string, nullable: true }
      previousWeightKg: { type: number, nullable: true }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
      reviewedAt: { type: string, format: date-time, nullable: true }
      reply:
        type: object
        nullable: true
        properties: { text: { type: string }, coachName: { type: string, nullable: true } }
  CheckInPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/CheckIn' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  checkIns: { $ref: '#/components/schemas/CheckInPage' }
