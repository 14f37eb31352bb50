paths:
  /me:
    get:
      operationId: getCurrentUser
      responses:
        200: &user
          description: The caller.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    patch:
      operationId: patchProfile
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileChanges' } } }
      responses:
        200: *user
    delete:
      operationId: deleteAccount
      description: Revokes every session at once. A job then removes the user's records and media.
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /me/password:
    put:
      operationId: changePassword
      description: Revokes the other sessions. A wrong current password counts like one at sign-in.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { $ref: '#/components/schemas/Password' }
                newPassword: { $ref: '#/components/schemas/Password' }
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /me/onboarding:
    post:
      operationId: completeOnboarding
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Onboarding' } } }
      responses:
        200: *user
  /me/invite:
    post:
      operationId: redeemInvite
      description: Makes the caller a coach. Wrong codes are limited to 10 in 15 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode]
              properties: { inviteCode: { $ref: '#/components/schemas/Code' } }
      responses:
        200: *user
  /me/coach:
    put:
      operationId: connectCoach
      requestBody: &connectCode
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [connectCode]
              properties: { connectCode: { $ref: '#/components/schemas/Code' } }
      responses:
        200: *user
    delete:
      operationId: disconnectCoach
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /me/connect-code:
    post:
      operationId: regenerateConnectCode
      x-role: coach
      responses:
        200: *user
  /coach-lookups:
    post:
      operationId: createCoachLookup
      description: Wrong connect codes are limited to 10 per account in 15 minutes.
      requestBody: *connectCode
      responses:
        200:
          description: The coach who has the code.
          content:
            application/json:
              schema:
                type: object
                required: [displayName]
                properties: { displayName: { type: string, nullable: true } }
schemas:
  Units: { type: string, enum: [metric, imperial] }
  Equipment: { type: array, maxItems: 20, items: { type: string, minLength: 1, maxLength: 40 } }
  Onboarding:
    type: object
    required: [displayName, units, timezone]
    additionalProperties: false
    properties:
      displayName: { type: string, maxLength: 60 }
      units: { $ref: '#/components/schemas/Units' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      inviteCode: { type: string, nullable: true, maxLength: 40 }
      connectCode: { type: string, nullable: true, maxLength: 40 }
  ProfileChanges:
    type: object
    additionalProperties: false
    properties:
      displayName: { type: string, maxLength: 60 }
      units: { $ref: '#/components/schemas/Units' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      preferredWorkoutTime: { $ref: '#/components/schemas/Time' }
      reminderMinutes: { type: integer }
      hasWorkoutReminders: { type: boolean }
      hasHabitReminders: { type: boolean }
      hasMessageEmails: { type: boolean }
      injuries: { type: string, maxLength: 1000 }
      equipment: { $ref: '#/components/schemas/Equipment' }
  User:
    type: object
    required: [id, authId, email, role, displayName, units, timezone, coachId, connectCode, createdAt]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      authId: { $ref: '#/components/schemas/Id' }
      email: { type: string }
      role: { type: string, enum: [client, coach] }
      displayName: { type: string, nullable: true, description: Null until Onboarding is complete. }
      units: { $ref: '#/components/schemas/Units' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      coachId: { $ref: '#/components/schemas/NullableId' }
      coachName: { type: string, nullable: true }
      coachConnectionId: { $ref: '#/components/schemas/NullableId' }
      connectCode: { type: string, nullable: true, description: Null for a client. }
      preferredWorkoutTime: { $ref: '#/components/schemas/Time' }
      reminderMinutes: { type: integer }
      hasWorkoutReminders: { type: boolean }
      hasHabitReminders: { type: boolean }
      hasMessageEmails: { type: boolean }
      injuries: { type: string }
      equipment: { $ref: '#/components/schemas/Equipment' }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
