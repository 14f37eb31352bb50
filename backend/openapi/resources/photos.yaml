paths:
  /photos:
    get:
      operationId: listPhotos
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Latest date first. A coach receives the shared photos only.
          content: { application/json: { schema: { $ref: '#/components/schemas/PhotoPage' } } }
    post:
      operationId: createPhoto
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhotoInput' } } }
      responses:
        201:
          description: The photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
  /photos/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updatePhoto
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhotoChanges' } } }
      responses:
        200:
          description: The photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
    delete:
      operationId: deletePhoto
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  PhotoChanges:
    type: object
    additionalProperties: false
    properties: &editableFields
      pose: { type: string, enum: [front, side, back] }
      date: { $ref: '#/components/schemas/Date' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      sharedWithCoach: { type: boolean, description: A new photo is private by default. }
      coachConnectionId:
        allOf: [{ $ref: '#/components/schemas/NullableId' }]
        description: |
          The connection to share with, by default the current one.
          If it has ended by the time the request arrives, the photo stays private.
  PhotoInput:
    type: object
    required: [id, pose, date, mediaKey]
    additionalProperties: false
    properties: &photoFields
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
      mediaKey: { $ref: '#/components/schemas/Id' }
  Photo:
    type: object
    required: [id, userId, pose, date, mediaKey, sharedWithCoach, coachConnectionId, createdAt]
    properties:
      <<: *photoFields
      userId: { $ref: '#/components/schemas/Id' }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
  PhotoPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Photo' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  photos: { $ref: '#/components/schemas/PhotoPage' }
