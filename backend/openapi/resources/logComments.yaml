paths:
  /logs/{id}/comments:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listLogComments
      responses:
        200:
          description: Oldest first. A coach receives those written during the current connection only.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties: { items: { type: array, items: { $ref: '#/components/schemas/LogComment' } } }
    post:
      operationId: createLogComment
      description: Needs a client with a coach. Counts toward the limit of 120 messages and posts a minute.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LogCommentInput' } } }
      responses:
        201:
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/LogComment' } } }
  /log-comments/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    delete:
      operationId: deleteLogComment
      description: For the author only.
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  LogCommentInput:
    type: object
    required: [id, text]
    additionalProperties: false
    properties: &inputFields
      id: { $ref: '#/components/schemas/Id' }
      text: { type: string, maxLength: 1000 }
  LogComment:
    type: object
    description: '`userId` is the author.'
    required: [id, logId, userId, authorName, text, createdAt]
    properties:
      <<: *inputFields
      logId: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
      connectionId: { $ref: '#/components/schemas/NullableId' }
      authorName: { type: string, nullable: true }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
