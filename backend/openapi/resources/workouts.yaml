paths:
  /workouts:
    get:
      operationId: listWorkouts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: The built-in workouts, the caller's own, and those shared with the caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkoutPage' } } }
    post:
      operationId: createLibraryWorkout
      x-role: coach
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkoutInput' } } }
      responses:
        201:
          description: The workout.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workout' } } }
  /workouts/{id}:
    put:
      operationId: updateLibraryWorkout
      description: |
        Changes one of the caller's workouts. A new title reaches future pending items only.
        An omitted field keeps its value, and an archived workout is restored.
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkoutChange' } } }
      responses:
        200:
          description: The workout.
          content: { application/json: { schema: { $ref: '#/components/schemas/Workout' } } }
    delete:
      operationId: archiveLibraryWorkout
      description: Archives the workout. Whatever refers to it keeps working.
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  Block:
    type: object
    required: [exerciseId, format]
    additionalProperties: false
    properties:
      exerciseId: { $ref: '#/components/schemas/Id' }
      format: { type: string, enum: [sets, emom, timed] }
      sets: { type: integer, minimum: 1, maximum: 20 }
      reps: { type: integer, nullable: true }
      seconds: { type: integer, nullable: true }
      rounds: { type: integer, nullable: true }
      restSeconds: { type: integer, nullable: true }
      weightKg: { type: number, nullable: true }
      perSide: { type: boolean }
      isWarmUp: { type: boolean }
      notes: { type: string, nullable: true, maxLength: 500 }
      circuitId:
        { type: string, nullable: true, maxLength: 40, description: Adjacent blocks that share it alternate. }
  WorkoutInput:
    type: object
    required: [id, title, blocks]
    additionalProperties: false
    properties: &workoutFields
      id: { $ref: '#/components/schemas/Id' }
      title: { type: string, maxLength: 80 }
      blocks: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Block' } }
      videoKey: { $ref: '#/components/schemas/NullableId' }
  WorkoutChange:
    type: object
    required: [title, blocks]
    additionalProperties: false
    properties: *workoutFields
  Workout:
    type: object
    required: [id, ownerCoachId, title, blocks, estMinutes]
    properties:
      <<: *workoutFields
      estMinutes: { type: integer, description: Estimated from the blocks. }
      ownerCoachId: { $ref: '#/components/schemas/NullableId' }
      isBuiltIn: { type: boolean }
      isArchived: { type: boolean }
  WorkoutPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Workout' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
