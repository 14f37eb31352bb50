paths:
  /goals:
    get:
      operationId: listGoals
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/GoalPage' } } }
    post:
      operationId: createGoal
      description: A user keeps at most 50 goals; one more is a 400.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoalInput' } } }
      responses:
        201:
          description: The goal.
          content: { application/json: { schema: { $ref: '#/components/schemas/Goal' } } }
  /goals/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: replaceGoal
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/GoalChanges' } } }
      responses:
        200:
          description: The goal.
          content: { application/json: { schema: { $ref: '#/components/schemas/Goal' } } }
    delete:
      operationId: deleteGoal
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  GoalChanges:
    type: object
    additionalProperties: false
    properties: &editableFields
      startValue: { type: number, description: 'Defaults to 0, or to the latest measurement.' }
      targetValue: { type: number }
      deadline: { $ref: '#/components/schemas/NullableDate' }
      status:
        type: string
        enum: [active, achieved, abandoned]
        description: A request abandons or resumes a goal. The server decides whether it is achieved.
  GoalInput:
    type: object
    required: [id, type, targetValue]
    additionalProperties: false
    properties: &goalFields
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
      type: { type: string, enum: [weight, measurement, workoutsPerWeek, steps] }
      measurementType:
        type: string
        nullable: true
        maxLength: 20
        description: The MeasurementType that a `measurement` goal follows.
  Goal:
    type: object
    required: [id, userId, type, measurementType, startValue, targetValue, deadline, status, createdAt]
    properties:
      <<: *goalFields
      userId: { $ref: '#/components/schemas/Id' }
      achievedOn: { $ref: '#/components/schemas/NullableDate' }
      achievedMeasurementId: { $ref: '#/components/schemas/NullableId' }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
      currentValue: { type: number, description: Not in the snapshot. }
      progressPercent: { type: integer, minimum: 0, maximum: 100, description: Not in the snapshot. }
  GoalPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Goal' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  goals: { $ref: '#/components/schemas/GoalPage' }
