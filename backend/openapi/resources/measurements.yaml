paths:
  /measurements:
    get:
      operationId: listMeasurements
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
        - { name: type, in: query, schema: { $ref: '#/components/schemas/MeasurementType' } }
      responses:
        200:
          description: Latest date first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MeasurementPage' } } }
    post:
      operationId: createMeasurement
      description: A device value replaces the device value of the same type and date, and keeps that one's id.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MeasurementInput' } } }
      responses:
        201:
          description: The measurement.
          content: { application/json: { schema: { $ref: '#/components/schemas/Measurement' } } }
  /measurements/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updateMeasurement
      description: Answers 409 for a device value, which the next import would overwrite.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MeasurementChanges' } } }
      responses:
        200:
          description: The measurement.
          content: { application/json: { schema: { $ref: '#/components/schemas/Measurement' } } }
    delete:
      operationId: deleteMeasurement
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  MeasurementType: { type: string, enum: [weight, bodyFat, leanMass, waist, hips, chest, arm, thigh] }
  MeasurementChanges:
    type: object
    additionalProperties: false
    properties: &editableFields
      type: { $ref: '#/components/schemas/MeasurementType' }
      value: { type: number, description: 'In kg, cm or percent.' }
      date: { $ref: '#/components/schemas/Date' }
      timezone: { $ref: '#/components/schemas/Timezone' }
  MeasurementInput:
    type: object
    required: [id, type, value, date]
    additionalProperties: false
    properties: &measurementFields
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
      source: { type: string, enum: [manual, device] }
  Measurement:
    type: object
    required: [id, userId, type, value, date, source, provider, createdAt]
    properties:
      <<: *measurementFields
      userId: { $ref: '#/components/schemas/Id' }
      provider: { type: string, nullable: true, description: The health store of a device value. }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
  MeasurementPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Measurement' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
snapshotProperties:
  measurements: { $ref: '#/components/schemas/MeasurementPage' }
