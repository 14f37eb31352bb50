# Messages are sent over Socket.IO. The schemas whose names end in `Event` describe its payloads.
paths:
  /threads:
    get:
      operationId: listThreads
      responses:
        200:
          description: All of the caller's threads, the unread ones first and then the most recently active.
          content: { application/json: { schema: { $ref: '#/components/schemas/ThreadList' } } }
  /threads/{id}/messages:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listMessages
      description: With neither `after` nor `before`, the latest messages.
      parameters:
        - name: after
          in: query
          description: The page starts after this `sequenceNumber`.
          schema: { $ref: '#/components/schemas/SequenceNumber' }
        - name: before
          in: query
          description: The page ends before this `sequenceNumber`.
          schema: { $ref: '#/components/schemas/SequenceNumber' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Oldest first. `nextCursor` leads to newer messages with `after`, and to older ones without.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessagePage' } } }
schemas:
  SequenceNumber: { type: integer, minimum: 0, maximum: 2147483647 }
  SharedLog:
    type: object
    nullable: true
    description: A finished workout as it was when it was shared.
    required: [id, title, durationSec, setCount]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      title: { type: string }
      durationSec: { type: integer }
      setCount: { type: integer }
  Message:
    type: object
    required: [id, threadId, sequenceNumber, senderId, clientId, text, imageKey, sharedLog, sentAt, readAt]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      threadId: { $ref: '#/components/schemas/Id' }
      sequenceNumber: { type: integer, description: Counts from 1 in each thread and has no gaps. }
      senderId: { $ref: '#/components/schemas/Id' }
      clientId: { type: string }
      text: { type: string }
      imageKey: { $ref: '#/components/schemas/NullableId' }
      sharedLog: { $ref: '#/components/schemas/SharedLog' }
      sentAt: { $ref: '#/components/schemas/Timestamp' }
      readAt: { type: string, format: date-time, nullable: true }
  MessagePage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Message' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  Thread:
    type: object
    required: [id, memberIds, partnerName, isReadOnly, unreadCount, lastMessage]
    properties:
      id: { $ref: '#/components/schemas/Id' }
      memberIds:
        type: array
        description: The client and the coach.
        items: { $ref: '#/components/schemas/Id' }
      partnerName: { type: string, nullable: true, description: The display name of the other member. }
      isReadOnly: { type: boolean, description: The two have disconnected. }
      unreadCount: { type: integer }
      lastMessage:
        type: object
        nullable: true
        required: [sequenceNumber, senderId, text, sentAt]
        properties:
          sequenceNumber: { type: integer }
          senderId: { $ref: '#/components/schemas/Id' }
          text: { type: string, description: Its first 100 characters. }
          imageKey: { $ref: '#/components/schemas/NullableId' }
          sentAt: { $ref: '#/components/schemas/Timestamp' }
  ThreadList:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Thread' } }
  ThreadJoinEvent:
    type: object
    description: '`thread:join` subscribes the socket to `typing`. Acknowledged with `{ thread }`.'
    required: [threadId]
    additionalProperties: false
    properties:
      threadId: { $ref: '#/components/schemas/Id' }
  MessageSendEvent:
    type: object
    description: '`message:send`, 120 a minute with posts and comments. Acknowledged with `{ message }`.'
    required: [threadId, clientId]
    additionalProperties: false
    properties:
      threadId: { $ref: '#/components/schemas/Id' }
      clientId: { type: string, minLength: 1, maxLength: 64, description: A repeat stores nothing. }
      text: { type: string, default: '', description: 'Up to 2,000 characters.' }
      imageKey: { $ref: '#/components/schemas/NullableId' }
      logId: { $ref: '#/components/schemas/NullableId' }
  MessageReadEvent:
    type: object
    description: "`message:read` marks the other member's messages read, by default all of them."
    required: [threadId]
    additionalProperties: false
    properties:
      threadId: { $ref: '#/components/schemas/Id' }
      sequenceNumber: { $ref: '#/components/schemas/SequenceNumber' }
  TypingEvent:
    type: object
    required: [threadId]
    additionalProperties: false
    properties:
      threadId: { $ref: '#/components/schemas/Id' }
      isTyping: { type: boolean, default: true }
snapshotProperties:
  threads: { $ref: '#/components/schemas/ThreadList' }
  hasMoreThreads: { type: boolean, description: '`threads` holds only the first 60 of `GET /threads`.' }
