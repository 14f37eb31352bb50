paths:
  /communities:
    get:
      operationId: listCommunities
      responses:
        200:
          description: A coach's communities, or those that a client belongs to or may join, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Community' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
    post:
      operationId: createCommunity
      x-role: coach
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommunityInput' } } }
      responses:
        201: &communityResponse
          description: The community.
          content: { application/json: { schema: { $ref: '#/components/schemas/Community' } } }
  /communities/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updateCommunity
      x-role: coach
      description: A field that is absent keeps its value.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CommunityChanges' } } }
      responses:
        200: *communityResponse
    delete:
      operationId: deleteCommunity
      x-role: coach
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /communities/{id}/membership:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: joinCommunity
      x-role: client
      responses:
        200: *communityResponse
    delete:
      operationId: leaveCommunity
      x-role: client
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /blocked-members:
    get:
      operationId: listBlockedMembers
      responses:
        200:
          description: The members whom the caller has blocked, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/BlockedMember' } }
  /blocked-members/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: blockMember
      x-role: client
      description: Neither of the two sees the other's posts and comments any more.
      responses:
        204: { $ref: '#/components/responses/Empty' }
    delete:
      operationId: unblockMember
      responses:
        204: { $ref: '#/components/responses/Empty' }
schemas:
  CommunityChanges:
    type: object
    required: [name]
    additionalProperties: false
    properties: &editableFields
      name: { type: string, maxLength: 80 }
      description: { type: string, maxLength: 300 }
      isOpen: { type: boolean, description: Any client of the coach may join. }
      memberIds: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
  CommunityInput:
    type: object
    required: [id, name]
    additionalProperties: false
    properties:
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
  Community:
    type: object
    required: [id, coachId, name, description, isOpen, isMember, memberCount, memberIds]
    properties:
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
      coachId: { $ref: '#/components/schemas/Id' }
      isMember: { type: boolean, description: True for the coach too. }
      memberCount: { type: integer }
      memberIds:
        type: array
        description: Empty until the caller has joined.
        items: { $ref: '#/components/schemas/Id' }
  BlockedMember:
    type: object
    required: [id, displayName]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      displayName: { type: string, nullable: true }
