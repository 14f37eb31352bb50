paths:
  /logs:
    get:
      operationId: listLogs
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/LogPage' } } }
    post:
      operationId: createLog
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LogInput' } } }
      responses:
        201:
          description: The log.
          content: { application/json: { schema: { $ref: '#/components/schemas/Log' } } }
  /logs/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getLog
      responses:
        200:
          description: The log.
          content: { application/json: { schema: { $ref: '#/components/schemas/Log' } } }
    put:
      operationId: updateLog
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LogChanges' } } }
      responses:
        200:
          description: The log.
          content: { application/json: { schema: { $ref: '#/components/schemas/Log' } } }
    delete:
      operationId: deleteLog
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  SetValues:
    type: object
    additionalProperties: false
    properties: &setValues
      reps: { type: integer, nullable: true }
      weightKg: { type: number, nullable: true }
      seconds: { type: integer, nullable: true }
  LoggedSet:
    type: object
    required: [exerciseId]
    additionalProperties: false
    properties:
      <<: *setValues
      exerciseId: { $ref: '#/components/schemas/Id' }
      exerciseName: { type: string, maxLength: 80, description: Defaults to the current name. }
      blockIndex: { type: integer, minimum: 0, maximum: 1000 }
      target: { $ref: '#/components/schemas/SetValues' }
  LogChanges:
    type: object
    required: [startedAt, durationSec, sets]
    additionalProperties: false
    properties: &editableFields
      title: { type: string, maxLength: 80 }
      startedAt: { $ref: '#/components/schemas/Timestamp' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      durationSec: { type: integer }
      sets: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/LoggedSet' } }
      effort: { type: integer, nullable: true }
      note: { type: string, maxLength: 2000 }
  LogInput:
    type: object
    required: [id, startedAt, durationSec, sets]
    additionalProperties: false
    properties: &logFields
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
      workoutId: { $ref: '#/components/schemas/NullableId' }
      scheduledItemId: { $ref: '#/components/schemas/NullableId' }
      source: { type: string, enum: [manual, device] }
      shortenedToMinutes: { type: integer, nullable: true, minimum: 1, maximum: 1440 }
  Log:
    type: object
    required: [id, userId, workoutId, title, source, startedAt, date, durationSec, sets]
    properties:
      <<: *logFields
      userId: { $ref: '#/components/schemas/Id' }
      date: { $ref: '#/components/schemas/Date' }
      provider: { $ref: '#/components/schemas/ImportProvider' }
  LogPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Log' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  logs: { $ref: '#/components/schemas/LogPage' }
