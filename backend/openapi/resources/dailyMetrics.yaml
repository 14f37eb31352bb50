paths:
  /daily-metrics:
    get:
      operationId: listDailyMetrics
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first. A date has one record per source, and sources are never summed.
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyMetricPage' } } }
    post:
      operationId: saveDailyMetric
      description: Upserts by source and date. A value that is absent or null keeps the stored one.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DailyMetricInput' } } }
      responses:
        201:
          description: The stored record.
          content: { application/json: { schema: { $ref: '#/components/schemas/DailyMetric' } } }
schemas:
  HealthProvider: { type: string, enum: [appleHealth, healthConnect] }
  ImportProvider:
    type: string
    nullable: true
    enum: [appleHealth, healthConnect, null]
    description: The health store of an imported record.
  DailyMetricInput:
    type: object
    required: [date, source]
    additionalProperties: false
    properties:
      <<: &metricFields
        date: { $ref: '#/components/schemas/Date' }
        source: { $ref: '#/components/schemas/HealthProvider' }
        steps: { type: integer, nullable: true, description: '0 to 200,000.' }
        sleepMinutes: { type: integer, nullable: true, description: '0 to 1,440, on the wake date.' }
      timezone: { $ref: '#/components/schemas/Timezone' }
  DailyMetric:
    type: object
    required: [id, userId, date, source, steps, sleepMinutes]
    properties:
      <<: *metricFields
      id: { $ref: '#/components/schemas/Id' }
      userId: { $ref: '#/components/schemas/Id' }
  DailyMetricPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/DailyMetric' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  dailyMetrics: { $ref: '#/components/schemas/DailyMetricPage' }
