paths:
  /conversations:
    post:
      summary: Open the acting profile's or page's one conversation with another
      description: The recipient sees it from the first message. `docs/chat.md` has the socket events.
      requestBody:
        content:
          application/json:
            schema:
              required: [recipientId]
              properties: { recipientId: { $ref: 'common.yaml#/Id' } }
      responses:
        '201': { $ref: '#/responses/conversation' }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: The acting profile's or page's conversations, the most recently active first
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/Conversation' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /conversations/unread:
    get:
      summary: The number of unread messages, by the id of each of the account's profiles and pages
      description: Each number covers at most 100 conversations.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { properties: { data: { $ref: 'common.yaml#/Counts' } } }
        default: { $ref: 'common.yaml#/responses/refused' }
  /conversations/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: A conversation of any of the account's profiles and pages
      responses:
        '200': { $ref: '#/responses/conversation' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /conversations/{id}/messages:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: Its messages, newest first
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/Message' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }

responses:
  conversation:
    description: OK
    content: { application/json: { schema: { properties: { data: { $ref: '#/Conversation' } } } } }

Conversation:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    actorId: { $ref: 'common.yaml#/Id', description: The account's own side. }
    party:
      description: The other side; null once it is deleted.
      anyOf: [{ $ref: 'accounts.yaml#/Party' }, { type: 'null' }]
    participants:
      type: array
      items:
        properties:
          profileId: { $ref: 'common.yaml#/Id' }
          pageId: { $ref: 'common.yaml#/Id' }
    identityRevealed: { type: object, additionalProperties: { type: boolean } }
    unreadCount: { type: integer }
    lastMessage: { anyOf: [{ $ref: '#/Message' }, { type: 'null' }] }
    lastMessageAt: { $ref: 'common.yaml#/OptionalTime' }

Message:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    conversationId: { $ref: 'common.yaml#/Id' }
    sequence: { type: integer, description: '1, 2, 3… within the conversation, with no gaps.' }
    senderId: { $ref: 'common.yaml#/OptionalId', description: Null once the sender is deleted. }
    clientId: { type: [string, 'null'], maxLength: 100 }
    body: { type: [string, 'null'], maxLength: 5000, description: Null if a moderator removed it. }
    createdAt: { $ref: 'common.yaml#/Time' }
    readAt: { $ref: 'common.yaml#/OptionalTime' }
