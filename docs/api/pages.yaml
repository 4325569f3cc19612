paths:
  /pages:
    get: { $ref: 'finding.yaml#/findPages' }
    post:
      summary: Create a page, with you as its admin
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content:
          {
            application/json:
              { schema: { required: [type, name, country], allOf: [{ $ref: '#/PageInput' }] } },
          }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Page' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /pages/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: A page
      parameters: [{ $ref: 'common.yaml#/parameters/skipView' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Page' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Edit a page, as its admin. A new name, type, country or level ends its verification.
      requestBody:
        content: { application/json: { schema: { $ref: '#/PageInput' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Page' }
        default: { $ref: 'common.yaml#/responses/refused' }

CardValues:
  properties:
    type: { enum: [club, scout, agency] }
    name: { type: string, maxLength: 120 }
    country: { $ref: 'vocabulary.yaml#/Country' }
    level: { $ref: 'vocabulary.yaml#/OptionalLevel' }
    city: { type: [string, 'null'], maxLength: 120 }
    photoUrl: { $ref: 'common.yaml#/PhotoUrl' }

Details:
  properties:
    about: { $ref: 'common.yaml#/Note' }
    website: { type: [string, 'null'], maxLength: 2000 }

PageInput:
  allOf: [{ $ref: '#/CardValues' }, { $ref: '#/Details' }]
  properties:
    browsesAnonymously: { type: boolean, description: Its views do not name it. An unlock does. }

Identity:
  allOf: [{ $ref: '#/CardValues' }]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    verified: { type: boolean }

PageCard:
  allOf: [{ $ref: '#/Identity' }]
  properties:
    kind: { const: page }

AnswerRate:
  type: [object, 'null']
  description: The share of applications that the page answered. Null until it has five.
  properties:
    percent: { type: integer }
    usualDays: { type: [integer, 'null'] }

Page:
  allOf: [{ $ref: '#/PageCard' }, { $ref: '#/Details' }]
  description: '`memberRole`, `verificationStatus` and `browsesAnonymously` are for its members only.'
  properties:
    shareUrl:
      {
        type: [string, 'null'],
        description: "A verified club's link, which opens without an account.",
      }
    answerRate: { $ref: '#/AnswerRate' }
    browsesAnonymously: { type: boolean }
    memberRole: { enum: [admin, member] }
    verificationStatus: { $ref: 'accounts.yaml#/CheckStatus' }
