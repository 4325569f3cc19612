paths: {}

# The Socket.IO events that a client can send. docs/chat.md describes them.
events:
  message:send:
    required: [conversationId, body, clientId]
    allOf: [{ $ref: '#/Target' }]
    properties:
      body: { type: string, maxLength: 5000 }
      clientId: { type: string, maxLength: 100 }
  message:read:
    required: [conversationId]
    allOf: [{ $ref: '#/Target' }]
    properties:
      sequence: { type: integer, minimum: 1 }
  identity:reveal:
    required: [conversationId]
    allOf: [{ $ref: '#/Target' }]

Target:
  properties:
    conversationId: { $ref: 'common.yaml#/Id' }
    senderId: { $ref: 'common.yaml#/OptionalId' }
