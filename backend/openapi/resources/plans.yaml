paths:
  /plans:
    get:
      operationId: listPlans
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: The built-in plans, the caller's own, and those shared with the caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlanPage' } } }
    post:
      operationId: addPlan
      x-role: coach
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlanInput' } } }
      responses:
        201:
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/Plan' } } }
schemas:
  PlanDay:
    type: object
    required: [week, day, workoutId]
    additionalProperties: false
    properties:
      week: { type: integer }
      day: { type: integer }
      workoutId: { $ref: '#/components/schemas/Id' }
  PlanInput:
    type: object
    required: [id, title, weeks, days]
    additionalProperties: false
    properties: &planFields
      id: { $ref: '#/components/schemas/Id' }
      title: { type: string, maxLength: 80 }
      description: { type: string, maxLength: 1000 }
      goal: { type: string, enum: [general, strength, conditioning, core] }
      level: { type: string, enum: [beginner, intermediate, advanced] }
      weeks: { type: integer }
      days: { type: array, maxItems: 364, items: { $ref: '#/components/schemas/PlanDay' } }
      isPublished: { type: boolean, description: All of the coach's clients can browse and start it. }
  Plan:
    type: object
    required: [id, ownerCoachId, title, weeks, days]
    properties:
      <<: *planFields
      ownerCoachId: { $ref: '#/components/schemas/NullableId' }
      isBuiltIn: { type: boolean }
      isArchived: { type: boolean }
  PlanPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Plan' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  libraryVersion:
    { type: string, description: 'Changes when the exercises, workouts or plans that the caller sees do.' }
