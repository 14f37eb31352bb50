paths:
  /habits:
    get:
      operationId: listHabits
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first, with the archived ones.
          content: { application/json: { schema: { $ref: '#/components/schemas/HabitPage' } } }
    post:
      operationId: createHabit
      description: Adds a habit for the caller, or for the caller's client `userId`. A user has up to 50.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HabitInput' } } }
      responses:
        201: &habitResponse
          description: The habit.
          content: { application/json: { schema: { $ref: '#/components/schemas/Habit' } } }
  /habits/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updateHabit
      description: Sets the given fields. The client and the current coach may call it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HabitChanges' } } }
      responses:
        200: *habitResponse
    delete:
      operationId: deleteHabit
      description: Deletes the caller's habit and its checks. Its badges stay.
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /habit-assignments:
    post:
      operationId: createHabitAssignments
      x-role: coach
      description: Gives one habit to several clients, or to none if one is refused.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HabitAssignments' } } }
      responses:
        201:
          description: The habits. A client who has another active habit with this title is left out.
          content: { application/json: { schema: { $ref: '#/components/schemas/HabitPage' } } }
  /habit-checks:
    get:
      operationId: listHabitChecks
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest date first.
          content: { application/json: { schema: { $ref: '#/components/schemas/HabitCheckPage' } } }
    post:
      operationId: setHabitCheck
      description: Sets the absolute count of a date. The latest `updatedAt` wins.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HabitCheckInput' } } }
      responses:
        201:
          description: The stored check.
          content: { application/json: { schema: { $ref: '#/components/schemas/HabitCheck' } } }
schemas:
  HabitInput:
    type: object
    required: [id, title]
    additionalProperties: false
    properties: &habitFields
      <<: &editableFields
        title: { type: string, maxLength: 80 }
        target: { type: integer, description: 'The count that meets a day, 1 to 100. Defaults to 1.' }
        reminderTime: { type: string, nullable: true, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
      frequency: { type: string, enum: [daily] }
  HabitChanges:
    type: object
    additionalProperties: false
    properties:
      <<: *editableFields
      isArchived: { type: boolean }
      effectiveDate:
        { type: string, format: date, description: The first day of a new target. Defaults to today. }
      timezone: { $ref: '#/components/schemas/Timezone' }
  HabitAssignments:
    type: object
    required: [title, assignments]
    additionalProperties: false
    properties:
      <<: *editableFields
      assignments:
        type: array
        minItems: 1
        maxItems: 200
        items:
          type: object
          required: [id, userId]
          additionalProperties: false
          properties:
            id: { $ref: '#/components/schemas/Id' }
            userId: { $ref: '#/components/schemas/Id' }
  Habit:
    type: object
    required: [id, userId, assignedBy, title, frequency, target, isArchived, currentStreak, recentRuns]
    properties:
      <<: *habitFields
      assignedBy: { $ref: '#/components/schemas/NullableId' }
      assignedByName: { type: string, nullable: true }
      isArchived: { type: boolean }
      currentStreak: { type: integer }
      longestStreak: { type: integer }
      earnedBadgeDays: { type: integer, description: 'The length of the longest badge earned, or 0.' }
      recentRuns:
        type: array
        description: The last 15 runs of consecutive met days, earliest first.
        items:
          type: object
          properties:
            startDate: { $ref: '#/components/schemas/Date' }
            endDate: { $ref: '#/components/schemas/Date' }
      previousTargets:
        type: array
        description: Earliest first. Each applies up to and including its `endDate`.
        items:
          type: object
          properties:
            target: { type: integer }
            endDate: { $ref: '#/components/schemas/Date' }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
  HabitPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Habit' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  HabitCheckInput:
    type: object
    required: [habitId, date, count]
    additionalProperties: false
    properties: &checkFields
      habitId: { $ref: '#/components/schemas/Id' }
      date: { $ref: '#/components/schemas/Date' }
      count: { type: integer, description: 0 to 1000. }
      updatedAt: { $ref: '#/components/schemas/Timestamp' }
      timezone: { $ref: '#/components/schemas/Timezone' }
  HabitCheck:
    type: object
    required: [habitId, date, count]
    properties:
      <<: *checkFields
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
  HabitCheckPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/HabitCheck' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  RecentHabitCounts:
    type: object
    required: [from, countsByHabitId]
    properties:
      from: { $ref: '#/components/schemas/Date' }
      countsByHabitId:
        type: object
        description: The count of each day, from `from` to the habit's last check.
        additionalProperties: { type: array, items: { type: integer } }
snapshotProperties:
  habits: { $ref: '#/components/schemas/HabitPage' }
  habitChecks: { $ref: '#/components/schemas/RecentHabitCounts' }
