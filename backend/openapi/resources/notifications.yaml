paths:
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first. A notification is kept for 90 days, or until the connection ends.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      description: Marks the notifications about `subjectId` as read, or all of them without it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties: { subjectId: { $ref: '#/components/schemas/Id' } }
      responses:
        200:
          description: The new count.
          content:
            application/json:
              schema:
                type: object
                required: [unreadNotificationCount]
                properties: { unreadNotificationCount: { type: integer } }
schemas:
  NotificationKind:
    type: string
    description: The kind determines what `subjectId` identifies.
    enum:
      - planAssigned # a plan
      - habitAssigned # a habit
      - activityScheduled # a scheduled item
      - logComment # a log
      - personalBest # a log
      - checkIn # a check-in
      - checkInReply # a check-in
      - clientConnected # a client
  Notification:
    type: object
    required: [id, kind, clientId, senderName, subjectId, subjectTitle, excerpt, createdAt, isRead]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
      kind: { $ref: '#/components/schemas/NotificationKind' }
      clientId: { $ref: '#/components/schemas/Id' }
      senderName: { type: string, nullable: true }
      subjectId: { $ref: '#/components/schemas/Id' }
      subjectTitle: { type: string }
      excerpt: { type: string, description: The first 140 characters of what the sender wrote. }
      best:
        type: object
        nullable: true
        properties:
          title: { type: string }
          metric: { type: string }
          value: { type: number }
          otherCount: { type: integer, description: Further bests of the same log. }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
      isRead: { type: boolean }
  NotificationPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  unreadNotificationCount: { type: integer }
