paths:
  /health-imports:
    post:
      operationId: createHealthImport
      description: |
        Upserts up to 1,000 records of each kind. Metrics and measurements are keyed by date, workouts and
        meals by `externalId`. A value out of range rejects its record only. An empty or shorter read
        deletes nothing, and an import never restores a record that the user deleted.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HealthImportInput' } } }
      responses:
        200:
          description: A result per record, in the order of the request.
          content: { application/json: { schema: { $ref: '#/components/schemas/HealthImportResults' } } }
  /device-links:
    get:
      operationId: listDeviceLinks
      parameters: [{ $ref: '#/components/parameters/UserId' }]
      responses:
        200:
          description: At most one link per provider and data group.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceLinkList' } } }
    post:
      operationId: saveDeviceLink
      description: Upserts by provider and data group. An absent value keeps the stored one.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DeviceLinkInput' } } }
      responses:
        201:
          description: The stored link.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeviceLink' } } }
schemas:
  HealthImportInput:
    type: object
    required: [provider]
    additionalProperties: false
    properties:
      provider: { $ref: '#/components/schemas/HealthProvider' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      hasAllMeals:
        type: boolean
        description: |
          `meals` holds every entry of its dates. A meal with a new `externalId` then replaces a stored
          one of the same date, meal type and name that is no longer listed.
      metrics:
        type: array
        maxItems: 1000
        items:
          type: object
          required: [date]
          additionalProperties: false
          properties:
            date: { $ref: '#/components/schemas/Date' }
            steps: { type: number, nullable: true }
            sleepMinutes: { type: number, nullable: true }
      workouts:
        type: array
        maxItems: 1000
        items:
          type: object
          required: [externalId, startedAt, durationSec]
          additionalProperties: false
          properties:
            externalId:
              &externalId { type: string, minLength: 1, maxLength: 200, description: The health store's id. }
            title: { type: string, maxLength: 200 }
            startedAt: { $ref: '#/components/schemas/Timestamp' }
            durationSec: { type: number }
      meals:
        type: array
        maxItems: 1000
        items:
          type: object
          required: [externalId, date, mealType, name, kcal]
          additionalProperties: false
          properties:
            externalId: *externalId
            date: { $ref: '#/components/schemas/Date' }
            mealType: { type: string, enum: [breakfast, lunch, dinner, snack] }
            name: { type: string, maxLength: 200 }
            kcal: { type: number }
            proteinG: { type: number, nullable: true }
            carbsG: { type: number, nullable: true }
            fatG: { type: number, nullable: true }
      measurements:
        type: array
        maxItems: 1000
        items:
          type: object
          required: [type, date, value]
          additionalProperties: false
          properties:
            type: { type: string, enum: [weight, bodyFat, leanMass, waist, hips, chest, arm, thigh] }
            date: { $ref: '#/components/schemas/Date' }
            value: { type: number, description: 'In kg, cm or percent.' }
  HealthImportResultList:
    type: array
    items:
      type: object
      required: [status]
      properties:
        status:
          type: string
          enum: [saved, unchanged, rejected]
          description: A record that the user deleted is `unchanged`.
        errors: { type: object, additionalProperties: { type: string }, description: Text by field. }
  HealthImportResults:
    type: object
    required: [metrics, workouts, meals, measurements]
    properties:
      metrics: { $ref: '#/components/schemas/HealthImportResultList' }
      workouts: { $ref: '#/components/schemas/HealthImportResultList' }
      meals: { $ref: '#/components/schemas/HealthImportResultList' }
      measurements: { $ref: '#/components/schemas/HealthImportResultList' }
  DeviceLinkInput:
    type: object
    required: [provider, dataGroup]
    additionalProperties: false
    properties: &linkFields
      provider: { $ref: '#/components/schemas/HealthProvider' }
      dataGroup: { type: string, enum: [activity, body, nutrition] }
      status: { type: string, enum: [linked, expired, revoked], description: A new link defaults to linked. }
      lastSyncAt: { type: string, format: date-time, nullable: true }
  DeviceLink:
    type: object
    required: [userId, provider, dataGroup, status, lastSyncAt]
    properties:
      <<: *linkFields
      userId: { $ref: '#/components/schemas/Id' }
  DeviceLinkList:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/DeviceLink' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  deviceLinks: { $ref: '#/components/schemas/DeviceLinkList' }
