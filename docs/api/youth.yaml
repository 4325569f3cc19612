paths:
  /youth:
    post:
      summary: Create a youth profile, represented by the acting profile. Needs the identity check.
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content: { application/json: { schema: { $ref: '#/NewYouth' } } }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/OwnYouth' }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: Search the youth space, as a verified page
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { $ref: 'finding.yaml#/parameters/q' }
        - { $ref: 'finding.yaml#/parameters/literal' }
        - { $ref: 'finding.yaml#/parameters/preferTyped' }
        - { $ref: 'finding.yaml#/parameters/level' }
        - { $ref: 'finding.yaml#/parameters/position' }
        - { $ref: 'finding.yaml#/parameters/country' }
        - { $ref: 'finding.yaml#/parameters/game' }
        - { $ref: 'finding.yaml#/parameters/foot' }
        - { $ref: 'finding.yaml#/parameters/birthYear' }
        - { $ref: 'finding.yaml#/parameters/height' }
        - { $ref: 'finding.yaml#/parameters/sprint' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/YouthResult' } }
                  meta: { $ref: 'finding.yaml#/Findings' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/youth:
    get:
      summary: The youth profiles that the account's profiles represent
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
                  data: { type: array, items: { $ref: '#/OwnYouth' } }
                  meta: { $ref: '#/OwnYouthMeta' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /youth/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: One youth profile, for its representative or a verified page
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Youth' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Edit, pause or resume it
      requestBody:
        content: { application/json: { schema: { $ref: '#/YouthPatch' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/OwnYouth' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Delete it, with its contact requests
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /youth/{id}/contact-requests:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Ask the representative for contact, as a verified page
      description: 409 while a request is pending or accepted, for 30 days after a decline, and after a stop.
      requestBody:
        content: { application/json: { schema: { $ref: '#/ContactRequestInput' } } }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/ContactRequest' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /contact-requests:
    get:
      summary: The requests about the account's youth profiles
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
                  data: { type: array, items: { $ref: '#/ReceivedRequest' } }
                  meta: { $ref: '#/ReceivedMeta' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /contact-requests/sent:
    get:
      summary: The requests that the acting verified page has sent
      parameters:
        - name: acceptedBy
          in: query
          description: Only the requests that this profile has accepted.
          schema: { $ref: 'common.yaml#/Id' }
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/SentRequest' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /contact-requests/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    patch:
      summary: Accept or decline, as the representative. Accepting opens a conversation.
      requestBody:
        content: { application/json: { schema: { $ref: '#/ContactAnswer' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/AnsweredRequest' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/contact-requests:
    get:
      summary: The moderators' queue. It never shows the representative.
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { name: status, in: query, schema: { enum: [open, resolved], default: open } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/QueuedRequest' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/contact-requests/{id}/review:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Mark a request reviewed, and leave the answer to the representative
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/contact-requests/{id}/stop:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Stop a pending request
      requestBody:
        content: { application/json: { schema: { $ref: 'moderation.yaml#/Reason' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

Relation: { enum: [guardian, academy] }
Status: { enum: [pending, accepted, declined] }

SportData:
  properties:
    birthYear: { type: integer, description: From 6 to 18 years before the current year. }
    positions: { type: array, items: { $ref: 'vocabulary.yaml#/Position' } }
    level: { $ref: 'vocabulary.yaml#/Level' }
    game: { anyOf: [{ $ref: 'vocabulary.yaml#/Game' }, { type: 'null' }] }
    country: { $ref: 'vocabulary.yaml#/Country' }
    metrics:
      properties:
        heightCm: { type: [integer, 'null'], minimum: 100, maximum: 215 }
        dominantFoot: { anyOf: [{ $ref: 'vocabulary.yaml#/Foot' }, { type: 'null' }] }
        sprint30mSec: { type: [number, 'null'], minimum: 3.5, maximum: 9 }

YouthPatch:
  allOf: [{ $ref: '#/SportData' }]
  properties:
    paused: { type: boolean }

NewYouth:
  allOf: [{ $ref: '#/YouthPatch' }]
  required: [birthYear, positions, level, country, relation, consent]
  properties:
    relation: { $ref: '#/Relation' }
    academyPageId:
      type: [string, 'null']
      format: uuid
      description: For `academy`. Defaults to the account's first verified club.
    consent: { const: true }

YouthCard:
  allOf: [{ $ref: '#/SportData' }]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    kind: { const: youth }
    alias: { type: string, description: A generated code. }

YouthResult:
  allOf: [{ $ref: '#/YouthCard' }]
  properties:
    request:
      type: [object, 'null']
      description: The acting page's latest request.
      properties:
        id: { $ref: 'common.yaml#/Id' }
        status: { $ref: '#/Status' }
        stopped: { type: boolean }
        answeredAt: { $ref: 'common.yaml#/OptionalTime' }
        conversationId: { $ref: 'common.yaml#/OptionalId' }

OwnYouth:
  allOf: [{ $ref: '#/YouthCard' }]
  properties:
    representativeProfileId: { $ref: 'common.yaml#/Id' }
    relation: { $ref: '#/Relation' }
    academyPageId: { $ref: 'common.yaml#/OptionalId' }
    paused: { type: boolean }
    state:
      enum: [listed, paused, aged_out, unrepresented]
      description: '`unrepresented`: the representative has left the club, or it is no longer verified.'
    consentedAt: { $ref: 'common.yaml#/Time' }

OwnYouthMeta:
  allOf: [{ $ref: 'common.yaml#/Paging' }]
  properties:
    total: { type: integer }

Youth:
  anyOf: [{ $ref: '#/OwnYouth' }, { $ref: '#/YouthResult' }]

ContactRequestInput:
  required: [message]
  properties:
    message: { type: string, maxLength: 2000 }

ContactAnswer:
  required: [status]
  properties:
    status: { enum: [accepted, declined] }

ContactRequest:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    youthProfileId: { $ref: 'common.yaml#/Id' }
    youthAlias: { type: string }
    pageId: { $ref: 'common.yaml#/Id' }
    message:
      type: [string, 'null']
      description: Null once its author's account is deleted, and for the representative once stopped.
    flags: { type: array, items: { enum: [agency, abroad] } }
    status: { $ref: '#/Status' }
    stopped: { type: boolean, description: Declined by a moderator. }
    createdAt: { $ref: 'common.yaml#/Time' }
    answeredAt: { $ref: 'common.yaml#/OptionalTime' }

AnsweredRequest:
  allOf: [{ $ref: '#/ContactRequest' }]
  properties:
    conversationId: { $ref: 'common.yaml#/OptionalId' }

SentRequest:
  allOf: [{ $ref: '#/AnsweredRequest' }]
  properties:
    youth: { anyOf: [{ $ref: '#/YouthResult' }, { type: 'null' }] }

QueuedRequest:
  allOf: [{ $ref: '#/ContactRequest' }]
  properties:
    youth: { $ref: '#/YouthCard' }
    page: { $ref: 'pages.yaml#/PageCard' }

ReceivedRequest:
  allOf: [{ $ref: '#/QueuedRequest' }, { $ref: '#/AnsweredRequest' }]
  properties:
    representativeProfileId: { $ref: 'common.yaml#/Id' }

ReceivedMeta:
  allOf: [{ $ref: 'common.yaml#/Paging' }]
  properties:
    pending: { type: integer }
