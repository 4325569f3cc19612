paths:
  /saved-searches:
    post:
      summary: Save a search as the acting profile or page, to be told of its new matches
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content:
          {
            application/json:
              { schema: { required: [name, list, search], allOf: [{ $ref: '#/Values' }] } },
          }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/SavedSearch' }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: The searches that you saved as the acting profile or page, newest first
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
                  data: { type: array, items: { $ref: '#/SavedSearch' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /saved-searches/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: Any of the account's saved searches
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/SavedSearch' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Rename a saved search, switch its e-mail, or mark its matches seen
      requestBody:
        content: { application/json: { schema: { $ref: '#/Patch' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/SavedSearch' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Delete a saved search and its notifications
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /unsubscribe:
    post:
      summary: Stop the daily e-mail of all an account's searches, with the token from that e-mail
      security: []
      parameters: [{ name: token, in: query, required: true, schema: { type: string } }]
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

Settings:
  properties:
    name: { type: string, maxLength: 120 }
    dailyEmail: { type: boolean }

Patch:
  allOf: [{ $ref: '#/Settings' }]
  properties:
    seen: { type: boolean, description: Clears `newCount` and reads the notification. }

Values:
  allOf: [{ $ref: '#/Settings' }]
  properties:
    list: { enum: [people, board] }
    search:
      allOf: [{ $ref: 'finding.yaml#/Search' }]
      properties:
        kind: { $ref: 'finding.yaml#/Kind' }

SavedSearch:
  allOf: [{ $ref: '#/Values' }]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    newCount: { type: integer, description: New matches that have not been marked seen. }
    createdAt: { $ref: 'common.yaml#/Time' }
