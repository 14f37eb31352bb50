paths:
  /clients:
    get:
      operationId: listClients
      x-role: coach
      responses:
        200:
          description: Every client of the caller, by name, in one page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties: { items: { type: array, items: { $ref: '#/components/schemas/ClientSummary' } } }
  /clients/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getClient
      x-role: coach
      responses:
        200:
          description: The client.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClientDetail' } } }
    delete:
      operationId: disconnectClient
      x-role: coach
      description: Ends the connection, and deletes the caller's note. Repeating it changes nothing.
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /clients/{id}/note:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updateClientNote
      x-role: coach
      description: Only the caller can read the note.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClientNote' } } }
      responses:
        200:
          description: The note.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClientNote' } } }
  /clients/{id}/logs:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listClientLogs
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/LogSummaryPage' } } }
  /plan-assignments:
    post:
      operationId: createPlanAssignments
      x-role: coach
      description: |
        Assigns one plan to several clients. A client who has the plan open is skipped.
        If one id is not a client of the caller, the answer is 404 and nothing is assigned.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlanAssignmentInput' } } }
      responses:
        200:
          description: Who received the plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlanAssignmentResult' } } }
schemas:
  ClientSummary:
    type: object
    required: [id, displayName, timezone, today, compliancePercent, lastActivity, openPlans, attentionReasons]
    additionalProperties: false
    properties: &summaryFields
      id: { $ref: '#/components/schemas/Id' }
      displayName: { type: string, nullable: true }
      timezone: { $ref: '#/components/schemas/Timezone' }
      today: { $ref: '#/components/schemas/Date' }
      connectedAt: { $ref: '#/components/schemas/Timestamp' }
      doneCount: { type: integer, description: Scheduled items of the last 28 days. }
      missedCount: { type: integer }
      compliancePercent: { type: integer, nullable: true }
      lastActivity:
        type: object
        nullable: true
        properties:
          kind: { type: string, enum: [log, personalBest, meal, habitCheck, measurement, message, checkIn] }
          title: { type: string, nullable: true, description: The title of a log. }
          occurredAt: { $ref: '#/components/schemas/Timestamp' }
      inactiveDayCount: { type: integer }
      openPlans:
        type: array
        items:
          type: object
          properties:
            planId: { $ref: '#/components/schemas/Id' }
            title: { type: string }
            status: { type: string, enum: [assigned, active, paused] }
            endDate: { $ref: '#/components/schemas/NullableDate' }
      unreviewedCheckInCount: { type: integer }
      recentBestCount: { type: integer, description: Personal bests of the last 7 days. }
      attentionReasons:
        type: array
        description: Most urgent first.
        items: { type: string, enum: [lowCompliance, inactive, noPlan, planEnding, checkIn] }
  ClientDetail:
    type: object
    required: [id, displayName, injuries, equipment, note, enrollments, todayItems, recentLogs]
    additionalProperties: false
    properties:
      <<: *summaryFields
      preferredWorkoutTime: { $ref: '#/components/schemas/Time' }
      injuries: { type: string }
      equipment: { $ref: '#/components/schemas/Equipment' }
      note: { type: string }
      enrollments: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
      todayItems: { type: array, items: { $ref: '#/components/schemas/ScheduledItem' } }
      recentLogs: { type: array, items: { $ref: '#/components/schemas/LogSummary' } }
      tracking: { $ref: '#/components/schemas/ClientTracking' }
  ClientTracking:
    type: object
    description: The latest weight, and the figures of the client's current date.
    properties:
      weightKg: { type: number, nullable: true }
      goalWeightKg: { type: number, nullable: true }
      sharedPhotoCount: { type: integer }
      nutrition:
        type: object
        properties:
          mealCount: { type: integer }
          kcal: { type: number }
          proteinG: { type: number }
          targetKcal: { type: integer, nullable: true }
          targetProteinG: { type: integer, nullable: true }
      habits:
        type: array
        items:
          type: object
          properties: { title: { type: string }, isMet: { type: boolean }, currentStreak: { type: integer } }
  ClientNote:
    type: object
    required: [text]
    additionalProperties: false
    properties:
      text: { type: string, maxLength: 5000 }
  LogSummary:
    type: object
    required: [id, title, startedAt, date, durationSec, setCount, bests, commentCount]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
      title: { type: string }
      source: { type: string, enum: [manual, device] }
      provider: { $ref: '#/components/schemas/ImportProvider' }
      startedAt: { $ref: '#/components/schemas/Timestamp' }
      date: { $ref: '#/components/schemas/Date' }
      durationSec: { type: integer }
      effort: { type: integer, nullable: true }
      setCount: { type: integer }
      commentCount: { type: integer }
      bests:
        type: array
        items:
          type: object
          properties: { title: { type: string }, metric: { type: string }, value: { type: number } }
  LogSummaryPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/LogSummary' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  PlanAssignmentInput:
    type: object
    required: [planId, clientIds]
    additionalProperties: false
    properties:
      planId: { $ref: '#/components/schemas/Id' }
      clientIds:
        type: array
        minItems: 1
        maxItems: 1000
        items: { $ref: '#/components/schemas/Id' }
  PlanAssignmentResult:
    type: object
    required: [assignedClientIds, skippedClientIds]
    properties:
      assignedClientIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
      skippedClientIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
