paths:
  /profiles/{id}/preview:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: Your profile as others see it
      parameters:
        - {
            name: as,
            in: query,
            schema: { enum: [anyone, verified_page, unlocking_page], default: anyone },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'profiles.yaml#/Profile' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /profiles/{id}/unlocks:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Unlock a verified profile, acting as a verified page. The person is told.
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data:
                    {
                      oneOf:
                        [{ $ref: 'profiles.yaml#/Profile' }, { $ref: 'profiles.yaml#/OwnProfile' }],
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: The pages that have unlocked your profile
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
                  data:
                    {
                      type: array,
                      items:
                        {
                          allOf: [{ $ref: '#/ListedParty' }],
                          properties: { revoked: { type: boolean } },
                        },
                    }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Revoke a page's unlock, for good
      parameters:
        - { name: pageId, in: query, required: true, schema: { $ref: 'common.yaml#/Id' } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /profiles/{id}/hidden-from:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: The pages that your profile hides from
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
                  data: { type: array, items: { $ref: '#/ListedParty' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /profiles/{id}/hidden-from/{pageId}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
      - { name: pageId, in: path, required: true, schema: { $ref: 'common.yaml#/Id' } }
    put:
      summary: Hide from a page and from all its members, whoever they act as. Nobody is told.
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Stop hiding from a page
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /blocks:
    get:
      summary: Whom the acting profile or page has blocked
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
                  data: { type: array, items: { $ref: '#/ListedParty' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /blocks/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    put:
      summary: Block a profile or page. The two no longer see each other, and nobody is told.
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Unblock
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /blocks/{id}/messages:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: What a blocked profile or page sent to the acting one, newest first
      description: Each message can be reported. The list is empty for anyone who is not in `GET /blocks`.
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
                  data: { type: array, items: { $ref: '#/BlockedMessage' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }

BlockedMessage:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    body: { type: string }
    createdAt: { $ref: 'common.yaml#/Time' }

ListedParty:
  allOf: [{ $ref: 'accounts.yaml#/Party' }]
  properties:
    since: { $ref: 'common.yaml#/Time' }
