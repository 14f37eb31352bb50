paths:
  /enrollments:
    get:
      operationId: listEnrollments
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first.
          content: { application/json: { schema: { $ref: '#/components/schemas/EnrollmentPage' } } }
    post:
      operationId: createEnrollment
      description: Assigning a plan that the client has open returns that enrollment.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EnrollmentInput' } } }
      responses:
        201:
          description: The enrollment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Enrollment' } } }
  /enrollments/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: deleteEnrollment
      description: Removes the pending items. An enrollment with past items stays, as completed.
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /enrollments/{id}/start:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: startEnrollment
      description: Creates the scheduled items. Repeating it changes nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EnrollmentStart' } } }
      responses:
        200:
          description: The enrollment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Enrollment' } } }
  /enrollments/{id}/pause:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: pauseEnrollment
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EffectiveDate' } } }
      responses:
        200:
          description: The enrollment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Enrollment' } } }
  /enrollments/{id}/resume:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: resumeEnrollment
      description: Shifts the pending items by the paused days.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EffectiveDate' } } }
      responses:
        200:
          description: The enrollment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Enrollment' } } }
  /enrollments/{id}/shift:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: shiftEnrollment
      description: Moves one item to `date`, and the open items after it by as many days.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/EnrollmentShift' } } }
      responses:
        200:
          description: The enrollment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Enrollment' } } }
schemas:
  EnrollmentInput:
    type: object
    required: [id, planId]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      planId: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
  EnrollmentStart:
    type: object
    required: [startDate]
    properties:
      startDate: { $ref: '#/components/schemas/Date' }
  EffectiveDate:
    type: object
    required: [effectiveDate]
    properties:
      effectiveDate: { $ref: '#/components/schemas/Date' }
  EnrollmentShift:
    type: object
    required: [scheduledItemId, date]
    properties:
      scheduledItemId: { $ref: '#/components/schemas/Id' }
      date: { $ref: '#/components/schemas/Date' }
  DayIndexes:
    { type: array, items: { type: integer }, description: 'Plan days, as (week − 1) × 7 + (day − 1).' }
  Enrollment:
    type: object
    required: [id, userId, planId, status, startDate]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
      planId: { $ref: '#/components/schemas/Id' }
      planTitle: { type: string }
      assignedBy: { $ref: '#/components/schemas/NullableId' }
      status: { type: string, enum: [assigned, active, paused, completed] }
      startDate: { $ref: '#/components/schemas/NullableDate' }
      pausedOn: { $ref: '#/components/schemas/NullableDate' }
      doneDayIndexes: { $ref: '#/components/schemas/DayIndexes' }
      missedDayIndexes: { $ref: '#/components/schemas/DayIndexes' }
      pendingDayIndexes: { $ref: '#/components/schemas/DayIndexes' }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
  EnrollmentPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Enrollment' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  enrollments: { $ref: '#/components/schemas/EnrollmentPage' }
