paths:
  /profiles/{id}/experience/{entryId}/confirmation:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
      - { name: entryId, in: path, required: true, schema: { $ref: 'common.yaml#/Id' } }
    post:
      summary: Ask a verified club to confirm an entry of your verified profile, and its level
      requestBody:
        content:
          {
            application/json:
              {
                schema: { required: [pageId], properties: { pageId: { $ref: 'common.yaml#/Id' } } },
              },
          }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'profiles.yaml#/OwnProfile' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /pages/{id}/confirmations:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: The requests to a club, for its members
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
                  data: { type: array, items: { $ref: '#/Request' } }
                  meta:
                    {
                      allOf: [{ $ref: 'common.yaml#/Paging' }],
                      properties: { pending: { type: integer } },
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
  /pages/{id}/confirmations/{requestId}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
      - { name: requestId, in: path, required: true, schema: { $ref: 'common.yaml#/Id' } }
    patch:
      summary: Confirm or decline. Not your own entry, and not above the club's level.
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  { required: [status], properties: { status: { enum: [confirmed, declined] } } },
              },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Request' }
        default: { $ref: 'common.yaml#/responses/refused' }

Request:
  description: Nothing in it leads to the profile.
  properties:
    id: { $ref: 'common.yaml#/Id' }
    status: { enum: [pending, confirmed, declined] }
    createdAt: { $ref: 'common.yaml#/Time' }
    checkedName: { type: string }
    entry: { $ref: 'profiles.yaml#/Experience' }
