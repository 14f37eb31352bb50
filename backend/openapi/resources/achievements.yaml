paths:
  /personal-bests:
    get:
      operationId: listPersonalBests
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/Limit'
      responses:
        200:
          description: Every best, in one page.
          content: { application/json: { schema: { $ref: '#/components/schemas/PersonalBestPage' } } }
  /performances:
    get:
      operationId: listExercisePerformances
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - { name: exerciseId, in: query, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        200:
          description: The sets of one exercise in each log, newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/PerformancePage' } } }
  /badges:
    get:
      operationId: listBadges
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/BadgePage' } } }
schemas:
  PersonalBest:
    type: object
    required: [userId, exerciseId, metric, value, achievedAt]
    properties:
      userId: { $ref: '#/components/schemas/Id' }
      exerciseId: { $ref: '#/components/schemas/Id' }
      exerciseName: { type: string }
      metric: { type: string, enum: [maxWeight, maxReps, maxSeconds] }
      value: { type: number }
      weightKg: { type: number, nullable: true, description: The load of the set. }
      achievedAt: { $ref: '#/components/schemas/Timestamp' }
      logId: { $ref: '#/components/schemas/Id' }
      previous:
        type: object
        nullable: true
        description: The best that this one replaced.
        properties:
          value: { type: number }
          weightKg: { type: number, nullable: true }
          achievedAt: { $ref: '#/components/schemas/Timestamp' }
  Performance:
    type: object
    required: [logId, exerciseId, exerciseName, startedAt, date, sets]
    properties:
      logId: { $ref: '#/components/schemas/Id' }
      exerciseId: { $ref: '#/components/schemas/Id' }
      exerciseName: { type: string }
      startedAt: { $ref: '#/components/schemas/Timestamp' }
      date: { $ref: '#/components/schemas/Date' }
      sets: { type: array, items: { $ref: '#/components/schemas/SetValues' } }
  Badge:
    type: object
    required: [id, userId, kind, refId, title, earnedAt, date]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
      kind: { type: string, enum: [personalBest, streak7, streak30, streak100] }
      refId: { $ref: '#/components/schemas/Id' }
      title: { type: string, description: The name of the exercise or habit that `refId` identifies. }
      earnedAt: { $ref: '#/components/schemas/Timestamp' }
      date: { $ref: '#/components/schemas/Date' }
      logId: { $ref: '#/components/schemas/NullableId' }
      metric: { type: string, nullable: true }
      value: { type: number, nullable: true }
      previousValue: { type: number, nullable: true }
  PersonalBestPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/PersonalBest' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  PerformancePage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Performance' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  BadgePage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Badge' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  personalBests: { $ref: '#/components/schemas/PersonalBestPage' }
  lastPerformances: { $ref: '#/components/schemas/PerformancePage' }
  badges: { $ref: '#/components/schemas/BadgePage' }
