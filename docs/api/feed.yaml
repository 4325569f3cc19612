paths:
  /feed:
    get:
      summary: The posts of the acting profile or page and of those that it follows, newest first
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200': { $ref: '#/responses/posts' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /posts:
    post:
      summary: Publish as the acting profile or page. A post needs text, a file or a link.
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content: { application/json: { schema: { $ref: '#/PostInput' } } }
      responses:
        '201': { $ref: '#/responses/post' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /posts/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: A post
      responses:
        '200': { $ref: '#/responses/post' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Edit a post. 403 `edit_window_closed` once it is more than ten minutes old.
      requestBody:
        content: { application/json: { schema: { $ref: '#/PostInput' } } }
      responses:
        '200': { $ref: '#/responses/post' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Delete a post with its files, comments and reactions
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /posts/{id}/reaction:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    put:
      summary: Like a post
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Take the like back
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /posts/{id}/comments:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: A post's comments, newest first
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200': { $ref: '#/responses/comments' }
        default: { $ref: 'common.yaml#/responses/refused' }
    post:
      summary: Comment as the acting profile or page
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content: { application/json: { schema: { $ref: '#/CommentInput' } } }
      responses:
        '201': { $ref: '#/responses/comment' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /comments/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    patch:
      summary: Edit a comment. 403 `edit_window_closed` once it is more than ten minutes old.
      requestBody:
        content: { application/json: { schema: { $ref: '#/CommentInput' } } }
      responses:
        '200': { $ref: '#/responses/comment' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Delete a comment, as its author or the post's
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /actors/{id}/posts:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: The posts of a profile or page, newest first
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200': { $ref: '#/responses/posts' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /actors/{id}/stats:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: How many posts and followers a profile or page has. Followers are never listed.
      responses:
        '200': { $ref: '#/responses/stats' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /following:
    get:
      summary: Whom the acting profile or page follows
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200': { $ref: '#/responses/followees' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /following/ids:
    get:
      summary: The ids of all that it follows
      responses:
        '200': { $ref: '#/responses/followeeIds' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /following/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    put:
      summary: Follow a profile or page, up to 2,000 of them
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Unfollow
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

responses:
  post:
    description: OK
    content:
      application/json:
        schema:
          properties:
            data: { $ref: '#/Post' }
  posts:
    description: OK
    content:
      application/json:
        schema:
          properties:
            data: { type: array, items: { $ref: '#/Post' } }
            meta: { $ref: 'common.yaml#/Paging' }
  comment:
    description: OK
    content:
      application/json:
        schema:
          properties:
            data: { $ref: '#/Comment' }
  comments:
    description: OK
    content:
      application/json:
        schema:
          properties:
            data: { type: array, items: { $ref: '#/Comment' } }
            meta: { $ref: 'common.yaml#/Paging' }
  stats:
    description: OK
    content:
      application/json:
        schema:
          properties:
            data: { $ref: '#/ActorStats' }
  followees:
    description: OK
    content:
      application/json:
        schema:
          properties:
            data: { type: array, items: { $ref: 'privacy.yaml#/ListedParty' } }
            meta: { $ref: 'common.yaml#/Paging' }
  followeeIds:
    description: OK
    content:
      application/json:
        schema:
          properties:
            data: { type: array, items: { $ref: 'common.yaml#/Id' } }

PostInput:
  properties:
    text: { type: [string, 'null'], maxLength: 5000 }
    mediaUrl: { type: [string, 'null'], description: The `url` of `POST /media`. }
    posterUrl:
      { type: [string, 'null'], description: An uploaded photo to show before a video plays. }
    linkUrl: { type: [string, 'null'], description: http or https. The server never requests it. }

CommentInput:
  required: [text]
  properties: { text: { type: string, maxLength: 2000 } }

Authored:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    author: { $ref: 'accounts.yaml#/Party' }
    authorProfileId: { $ref: 'common.yaml#/OptionalId' }
    authorPageId: { $ref: 'common.yaml#/OptionalId' }
    text: { type: string }
    createdAt: { $ref: 'common.yaml#/Time' }
    editedAt: { $ref: 'common.yaml#/OptionalTime' }
    isOwn: { type: boolean, description: The viewer's account may act as the author. }
    editableForMs:
      type: [integer, 'null']
      description: How long the viewer can still edit it, by the server's clock; null if they cannot.

Post:
  allOf: [{ $ref: '#/Authored' }]
  properties:
    mediaUrl: { $ref: 'common.yaml#/PhotoUrl' }
    media:
      type: [object, 'null']
      properties:
        kind: { enum: [photo, video] }
        contentType: { enum: [image/webp, video/mp4, video/webm] }
        width: { type: [integer, 'null'] }
        height: { type: [integer, 'null'] }
        durationMs: { type: [integer, 'null'] }
        videoCodec: { type: [string, 'null'], description: An RFC 6381 codec string. }
        posterUrl: { $ref: 'common.yaml#/PhotoUrl' }
    linkUrl: { $ref: 'common.yaml#/OptionalText' }
    embed:
      type: [object, 'null']
      description: The player for a `linkUrl` that plays inline.
      properties:
        provider: { enum: [youtube, vimeo, dailymotion, tiktok, hudl] }
        url: { type: string }
    reactionCount: { type: integer }
    hasReacted: { type: boolean }
    commentCount: { type: integer }

Comment:
  allOf: [{ $ref: '#/Authored' }]
  properties:
    postId: { $ref: 'common.yaml#/Id' }
    canDelete: { type: boolean }

ActorStats:
  properties:
    postCount: { type: integer }
    followerCount: { type: integer }
