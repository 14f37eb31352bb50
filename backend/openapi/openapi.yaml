# The root of the contract. Each file in resources/ adds `paths`, `schemas` and `snapshotProperties`
# to it; the server publishes the merged document at GET /openapi.json.
openapi: 3.0.3
info:
  title: Matside API
  version: 1.1.0
  description: |
    A JSON body is limited to 1 MB and 16 levels of nesting.
    Input past any limit gets a 400, 413 or 429 and stores nothing.
    A record that the caller may not see is a 404. An operation with `x-role` answers 403 to the other role.
    A create carries a client-generated `id`: a replay returns the stored record and changes nothing,
    or answers 410 if the record has since been deleted.
security:
  - accessToken: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        200:
          description: The database answers.
          content:
            application/json:
              schema: { type: object, properties: { status: { type: string } } }
  /snapshot:
    get:
      operationId: getSnapshot
      responses:
        200:
          description: The caller's current data. Its size does not grow with history.
          content: { application/json: { schema: { $ref: '#/components/schemas/Snapshot' } } }
components:
  securitySchemes:
    accessToken: { type: http, scheme: bearer }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    UserId:
      name: userId
      in: query
      description: One of the caller's clients. Defaults to the caller.
      schema: { $ref: '#/components/schemas/Id' }
    From: { name: from, in: query, description: Inclusive., schema: { $ref: '#/components/schemas/Date' } }
    To: { name: to, in: query, description: Inclusive., schema: { $ref: '#/components/schemas/Date' } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 100 } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 600 } }
  responses:
    Empty: { description: Done. }
    Problem:
      description: The request was refused or failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
  schemas:
    Id: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    NullableId: { type: string, nullable: true, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
    Date: { type: string, format: date }
    NullableDate: { type: string, format: date, nullable: true }
    Time: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
    Timestamp:
      type: string
      format: date-time
      # `format` alone admits a leap second and an offset without minutes, which Date cannot parse.
      pattern: '^.{10}T\d\d:\d\d:[0-5]\d(\.\d+)?(Z|[+-]\d\d:\d\d)$'
    Timezone: { type: string, format: timezone, maxLength: 64, description: An IANA name. }
    NextCursor: { type: string, nullable: true, description: Pass it as `cursor` for the next page. }
    Problem:
      type: object
      required: [status, code, detail, message, errors]
      properties:
        status: { type: integer }
        code: { type: string, description: Stable identifier. }
        detail: { type: string, description: Technical description. }
        message: { type: string, description: Text for the user. }
        errors: { type: object, additionalProperties: { type: string }, description: Text by field. }
        retryAfterSeconds: { type: integer }
    Snapshot:
      type: object
      description: |
        A collection is `{ items, from?, to? }` and holds every record of that date range,
        or every record when it has no range.
      required: [serverTime, user]
      additionalProperties: false
      properties:
        serverTime: { $ref: '#/components/schemas/Timestamp' }
        user: { $ref: '#/components/schemas/User' }
