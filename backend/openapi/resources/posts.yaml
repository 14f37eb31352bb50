paths:
  /communities/{id}/posts:
    parameters: &idParameter [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: listPosts
      parameters: &pagingParameters
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest first. Only the coach receives hidden posts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostPage' } } }
    post:
      operationId: createPost
      description: Limited to 120 a minute, with messages and comments.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostInput' } } }
      responses:
        201: &postResponse
          description: The post.
          content: { application/json: { schema: { $ref: '#/components/schemas/Post' } } }
  /posts/{id}:
    parameters: *idParameter
    get:
      operationId: getPost
      responses:
        200: *postResponse
    delete:
      operationId: deletePost
      description: For its author and the coach.
      responses: &emptyResponses
        204: { $ref: '#/components/responses/Empty' }
  /posts/{id}/like:
    parameters: *idParameter
    put: { operationId: likePost, responses: *emptyResponses }
    delete: { operationId: unlikePost, responses: *emptyResponses }
  /posts/{id}/reports:
    parameters: *idParameter
    post:
      operationId: reportPost
      x-role: client
      description: Reports by three members other than the author hide the post.
      responses: *emptyResponses
    delete:
      operationId: restorePost
      x-role: coach
      description: Dismisses the reports and shows the post again.
      responses: *emptyResponses
  /posts/{id}/comments:
    parameters: *idParameter
    get:
      operationId: listPostComments
      parameters: *pagingParameters
      responses:
        200:
          description: Newest first. Only the coach receives hidden comments.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostCommentPage' } } }
    post:
      operationId: createPostComment
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PostCommentInput' } } }
      responses:
        201:
          description: The comment.
          content: { application/json: { schema: { $ref: '#/components/schemas/PostComment' } } }
  /post-comments/{id}:
    parameters: *idParameter
    delete:
      operationId: deletePostComment
      description: For its author and the coach.
      responses: *emptyResponses
  /post-comments/{id}/reports:
    parameters: *idParameter
    post: { operationId: reportPostComment, x-role: client, responses: *emptyResponses }
    delete: { operationId: restorePostComment, x-role: coach, responses: *emptyResponses }
  /reported-content:
    get:
      operationId: listReportedContent
      x-role: coach
      responses:
        200:
          description: Up to 100 posts and 100 comments that have reports, the hidden ones first.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReportedContent' } } }
schemas:
  PostInput:
    type: object
    required: [id]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      text: { type: string, maxLength: 1000, default: '' }
      imageKey: { $ref: '#/components/schemas/NullableId' }
  PostCommentInput:
    type: object
    required: [id, text]
    additionalProperties: false
    properties:
      id: { $ref: '#/components/schemas/Id' }
      text: { type: string, maxLength: 500 }
  PostComment:
    type: object
    required: [id, postId, authorId, authorName, text, createdAt, hidden, reportCount]
    properties:
      <<: &contentFields
        id: { $ref: '#/components/schemas/Id' }
        communityId: { $ref: '#/components/schemas/Id' }
        authorId: { $ref: '#/components/schemas/Id' }
        authorName: { type: string, nullable: true }
        isByCoach: { type: boolean }
        text: { type: string }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        hidden: { type: boolean }
        reportCount: { type: integer }
        isReported: { type: boolean, description: The caller has reported it. }
      postId: { $ref: '#/components/schemas/Id' }
  Post:
    type: object
    required: [id, communityId, authorId, authorName, text, imageKey, createdAt, hidden, reportCount]
    properties:
      <<: *contentFields
      imageKey: { $ref: '#/components/schemas/NullableId' }
      likeCount: { type: integer }
      isLiked: { type: boolean }
      commentCount: { type: integer }
      latestComment:
        type: object
        nullable: true
        properties:
          authorName: { type: string, nullable: true }
          text: { type: string }
  PostPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Post' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  PostCommentPage:
    type: object
    required: [items, nextCursor]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/PostComment' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  ReportedContent:
    type: object
    required: [posts, comments]
    properties:
      posts: { type: array, items: { $ref: '#/components/schemas/Post' } }
      comments: { type: array, items: { $ref: '#/components/schemas/PostComment' } }
