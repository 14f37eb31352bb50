paths:
  /exercises:
    get:
      operationId: listExercises
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: The built-in exercises, the caller's own, and those shared with the caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExercisePage' } } }
    post:
      operationId: createLibraryExercise
      x-role: coach
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ExerciseInput' } } }
      responses:
        201:
          description: The exercise.
          content: { application/json: { schema: { $ref: '#/components/schemas/Exercise' } } }
  /exercises/{id}:
    put:
      operationId: updateLibraryExercise
      description: |
        Changes one of the caller's exercises.
        An omitted field keeps its value, and an archived exercise is restored.
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ExerciseChange' } } }
      responses:
        200:
          description: The exercise.
          content: { application/json: { schema: { $ref: '#/components/schemas/Exercise' } } }
    delete:
      operationId: archiveLibraryExercise
      description: Archives the exercise. Whatever refers to it keeps working.
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  ExerciseInput:
    type: object
    required: [id, name, category]
    additionalProperties: false
    properties: &exerciseFields
      id: { $ref: '#/components/schemas/Id' }
      name: { type: string, maxLength: 80 }
      category: { type: string, enum: [strength, cardio, core] }
      videoKey: { $ref: '#/components/schemas/NullableId' }
      demonstrationKey:
        { type: string, nullable: true, maxLength: 60, description: Names an animation of the figure. }
      instructions: { type: string, maxLength: 4000, description: One step per line. }
      formCue: { type: string, maxLength: 200 }
      equipment: { $ref: '#/components/schemas/Equipment' }
      muscles: { type: array, maxItems: 12, items: { type: string, maxLength: 40 } }
      isTimed: { type: boolean, description: 'Measured in seconds by default, not in reps.' }
      easierExerciseId: { $ref: '#/components/schemas/NullableId' }
      harderExerciseId: { $ref: '#/components/schemas/NullableId' }
  ExerciseChange:
    type: object
    required: [name, category]
    additionalProperties: false
    properties: *exerciseFields
  Exercise:
    type: object
    required: [id, ownerCoachId, name, category, videoKey, instructions, equipment]
    properties:
      <<: *exerciseFields
      ownerCoachId: { $ref: '#/components/schemas/NullableId' }
      isBuiltIn: { type: boolean }
      isArchived: { type: boolean }
  ExercisePage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
