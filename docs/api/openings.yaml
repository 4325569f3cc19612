paths:
  /pages/{id}/openings:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Draft or publish an opening, as a member
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    required: [title, category, role, level, country, contractType],
                    allOf: [{ $ref: '#/OpeningInput' }],
                  },
              },
          }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Opening' }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: A page's openings, newest first. Outsiders get the open ones.
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - {
            name: status,
            in: query,
            explode: false,
            schema: { type: array, items: { $ref: '#/Status' } },
          }
        - {
            name: level,
            in: query,
            explode: false,
            schema: { type: array, items: { $ref: 'vocabulary.yaml#/Level' } },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/OpeningCard' } }
                  meta:
                    {
                      allOf: [{ $ref: 'common.yaml#/Paging' }],
                      properties: { levels: { $ref: 'common.yaml#/Counts' } },
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
  /openings/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: An opening. Only members see a draft.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Opening' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Edit, publish, close or reopen an opening, as a member
      requestBody:
        content: { application/json: { schema: { $ref: '#/OpeningInput' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Opening' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Delete a draft, as a member
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /saved-openings:
    get:
      summary: The openings that the account saved, latest first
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
                  data: { type: array, items: { $ref: '#/OpeningCard' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /saved-openings/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    put:
      summary: Save an opening
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Forget a saved opening
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

Status: { enum: [draft, open, closed], default: draft }
Description: { type: string, maxLength: 20000, description: Plain text. Only a draft may lack it. }

Pay:
  type: [object, 'null']
  description: Either `unpaid`, or `min` with `currency`, `period` and perhaps `max`.
  properties:
    unpaid: { type: boolean }
    min: { type: [number, 'null'], minimum: 1 }
    max: { type: [number, 'null'], minimum: 1 }
    currency: { $ref: 'vocabulary.yaml#/Currency' }
    period: { enum: [hour, day, match, week, month, year, null] }

CardValues:
  properties:
    title: { type: string, maxLength: 200 }
    category: { $ref: 'vocabulary.yaml#/Category' }
    role: { $ref: 'vocabulary.yaml#/Role' }
    position: { anyOf: [{ $ref: 'vocabulary.yaml#/Position' }, { type: 'null' }] }
    level: { $ref: 'vocabulary.yaml#/Level' }
    game: { anyOf: [{ $ref: 'vocabulary.yaml#/Game' }, { type: 'null' }] }
    licence: { anyOf: [{ $ref: 'vocabulary.yaml#/Licence' }, { type: 'null' }] }
    country: { $ref: 'vocabulary.yaml#/Country' }
    city: { type: [string, 'null'], maxLength: 120 }
    contractType: { $ref: 'vocabulary.yaml#/ContractType' }
    pay: { $ref: '#/Pay' }
    closesOn:
      type: [string, 'null']
      format: date
      description: It closes once this day has ended in every time zone.
    status: { $ref: '#/Status' }

OpeningInput:
  allOf: [{ $ref: '#/CardValues' }]
  properties:
    description: { $ref: '#/Description' }

OpeningCard:
  allOf: [{ $ref: '#/CardValues' }]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    kind: { const: opening }
    pageId: { $ref: 'common.yaml#/Id' }
    page: { $ref: 'pages.yaml#/PageCard' }
    saved: { type: boolean }
    fit: { $ref: 'finding.yaml#/Fit' }
    applicantCount: { type: integer, description: For members only. }
    funnel:
      { $ref: 'common.yaml#/Counts', description: 'Applications by status, for members only.' }
    publishedAt: { $ref: 'common.yaml#/OptionalTime' }
    createdAt: { $ref: 'common.yaml#/Time' }

Opening:
  allOf: [{ $ref: '#/OpeningCard' }]
  properties:
    description: { $ref: '#/Description' }
    shareUrl: { type: [string, 'null'], description: Opens without an account. Null unless open. }
    answerRate: { $ref: 'pages.yaml#/AnswerRate' }
    ownApplications:
      type: array
      items:
        properties:
          id: { $ref: 'common.yaml#/Id' }
          profileId: { $ref: 'common.yaml#/Id' }
          status: { $ref: 'applications.yaml#/Status' }
