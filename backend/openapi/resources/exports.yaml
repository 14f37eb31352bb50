paths:
  /me/exports:
    post:
      operationId: createExport
      description: Limited to 10 per hour.
      responses:
        201:
          description: A link to the archive of the caller's data, valid for 5 minutes.
          content: { application/json: { schema: { $ref: '#/components/schemas/ExportLink' } } }
  /exports/{id}:
    get:
      operationId: downloadExport
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: expires, in: query, required: true, schema: { type: integer } }
        - { name: signature, in: query, required: true, schema: { type: string, maxLength: 64 } }
      responses:
        200:
          description: One CSV file per kind of record, in metric units, and the uploaded files.
          content: { application/zip: {} }
schemas:
  ExportLink:
    type: object
    required: [path, expiresAt]
    properties:
      path: { type: string, description: Relative to the address of the API. }
      expiresAt: { $ref: '#/components/schemas/Timestamp' }
