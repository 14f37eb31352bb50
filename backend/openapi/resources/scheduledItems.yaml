paths:
  /scheduled-items:
    get:
      operationId: listScheduledItems
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Latest date first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduledItemPage' } } }
    post:
      operationId: createScheduledItem
      description: Schedules an activity at `date` and `time`, or at `dueAt`. A log completes it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ActivityInput' } } }
      responses:
        201:
          description: The activity.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduledItem' } } }
  /scheduled-items/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updateScheduledItem
      description: Moves an item, which undoes a skip. The other fields apply to activities.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ScheduledItemChanges' } } }
      responses:
        200:
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduledItem' } } }
    delete:
      operationId: deleteScheduledItem
      description: For activities only.
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /scheduled-items/{id}/skip:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: skipScheduledItem
      description: A skip counts as missed.
      responses:
        200:
          description: The item.
          content: { application/json: { schema: { $ref: '#/components/schemas/ScheduledItem' } } }
schemas:
  ScheduledItemChanges:
    type: object
    required: [date]
    additionalProperties: false
    properties: &editableFields
      date: { $ref: '#/components/schemas/Date' }
      time: { $ref: '#/components/schemas/Time' }
      title: { type: string, maxLength: 80 }
      durationMinutes: { type: integer, nullable: true }
      notes: { type: string, maxLength: 1000 }
  ActivityInput:
    type: object
    required: [id, title, durationMinutes]
    additionalProperties: false
    properties: &activityFields
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
      dueAt: { $ref: '#/components/schemas/Timestamp' }
  ScheduledItem:
    type: object
    required: [id, userId, kind, refId, title, date, time, dueAt, status, reminderMinutes]
    properties:
      <<: *activityFields
      kind: { type: string, enum: [workout, activity] }
      refId: { $ref: '#/components/schemas/Id' }
      enrollmentId: { $ref: '#/components/schemas/NullableId' }
      dayIndex: { type: integer, nullable: true }
      status: { type: string, enum: [pending, done, missed] }
      isSkipped: { type: boolean }
      reminderMinutes: { type: integer }
  ScheduledItemPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/ScheduledItem' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  scheduledItems: { $ref: '#/components/schemas/ScheduledItemPage' }
