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
      operationId: createLibraryPlan
      x-role: coach
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlanInput' } } }
      responses:
        201:
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/Plan' } } }
  /plans/{id}:
    put:
      operationId: updateLibraryPlan
      description: |
        Changes one of the caller's plans, and the future pending items of the current clients who follow it.
        An omitted field keeps its value, and an archived plan is restored.
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlanChange' } } }
      responses:
        200:
          description: The plan.
          content: { application/json: { schema: { $ref: '#/components/schemas/Plan' } } }
    delete:
      operationId: archiveLibraryPlan
      description: Archives the plan. Whatever refers to it keeps working.
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /plans/{id}/usage:
    get:
      operationId: getPlanUsage
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        200:
          description: How many clients an edit of the plan would affect.
          content: { application/json: { schema: { $ref: '#/components/schemas/PlanUsage' } } }
  /enrollments/{id}/plan:
    get:
      operationId: getEnrollmentPlan
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        200: &enrollmentPlan
          description: The plan that this enrollment follows.
          content: { application/json: { schema: { $ref: '#/components/schemas/EnrollmentPlan' } } }
    put:
      operationId: updateEnrollmentPlan
      description: |
        Customizes the plan for this enrollment only, without restarting it. The first call moves the
        enrollment to a copy of its plan. A completed enrollment gets a 409.
      x-role: coach
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PlanChange' } } }
      responses:
        200: *enrollmentPlan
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
  PlanChange:
    type: object
    required: [title, weeks, days]
    additionalProperties: false
    properties: *planFields
  Plan:
    type: object
    required: [id, ownerCoachId, title, weeks, days]
    properties:
      <<: *planFields
      ownerCoachId: { $ref: '#/components/schemas/NullableId' }
      isBuiltIn: { type: boolean }
      isArchived: { type: boolean }
      customizedForUserId: { $ref: '#/components/schemas/NullableId' }
      sourcePlanId: { $ref: '#/components/schemas/NullableId' }
  PlanUsage:
    type: object
    required: [clientCount]
    properties:
      clientCount: { type: integer }
  EnrollmentPlan:
    type: object
    required: [plan, workouts, lockedDayIndexes]
    properties:
      plan: { $ref: '#/components/schemas/Plan' }
      workouts:
        type: array
        items:
          type: object
          properties:
            id: { $ref: '#/components/schemas/Id' }
            title: { type: string }
            estMinutes: { type: integer }
      lockedDayIndexes: { $ref: '#/components/schemas/DayIndexes' }
  PlanPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Plan' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  libraryVersion:
    { type: string, description: 'Changes when the exercises, workouts or plans that the caller sees do.' }
