paths:
  /media:
    post:
      operationId: uploadMedia
      description: |
        The type is read from the content. An image (JPEG, PNG or WebP) is limited to 15 MB and 50 megapixels,
        and is stored upright, without metadata and at most 2,560 pixels long. A video (MP4 or QuickTime)
        is limited to 200 MB and 20,000 boxes, and is stored with its metadata boxes erased.
        An upload that no record refers to within 30 days is removed.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        201:
          description: The key, which only the uploader can attach to a record.
          content: { application/json: { schema: { $ref: '#/components/schemas/Upload' } } }
  /media/{key}:
    get:
      operationId: getMediaLinks
      parameters:
        - &key { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        200:
          description: Signed URLs, for the uploader and for those who may see a record that refers to the key.
          content: { application/json: { schema: { $ref: '#/components/schemas/MediaLinks' } } }
  /media/{key}/{variant}:
    get:
      operationId: downloadMedia
      description: The target of a signed URL. An altered or expired one gets a 403.
      security: []
      parameters: &linkParameters
        - *key
        - { name: variant, in: path, required: true, schema: { type: string, enum: [original, thumbnail] } }
        - { name: expires, in: query, required: true, schema: { type: integer } }
        - { name: signature, in: query, required: true, schema: { type: string, maxLength: 128 } }
      responses:
        200:
          description: The file.
          content: &file { '*/*': { schema: { type: string, format: binary } } }
        206:
          description: The part that the `Range` header asks for.
          content: *file
    head:
      operationId: inspectMedia
      security: []
      parameters: *linkParameters
      responses:
        200: { description: The headers of the file. }
schemas:
  Upload:
    type: object
    required: [key]
    properties:
      key: { $ref: '#/components/schemas/Id' }
  MediaLinks:
    type: object
    required: [url, thumbnailUrl, expiresAt, byteCount]
    properties:
      url: { type: string }
      thumbnailUrl: { type: string, nullable: true, description: Null for a video. }
      expiresAt: { $ref: '#/components/schemas/Timestamp' }
      byteCount: { type: integer }
      width: { type: integer, nullable: true, description: Null for a video. }
      height: { type: integer, nullable: true, description: Null for a video. }
