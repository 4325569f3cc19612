paths:
  /public/openings/{id}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: An open opening, without an account
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'openings.yaml#/Opening' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /public/pages/{id}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: A verified club, without an account
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'pages.yaml#/Page' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /public/pages/{id}/openings:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: A verified club's open openings, without an account
      security: []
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
                  data: { type: array, items: { $ref: 'openings.yaml#/OpeningCard' } }
                  meta:
                    {
                      allOf: [{ $ref: 'common.yaml#/Paging' }],
                      properties: { levels: { $ref: 'common.yaml#/Counts' } },
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
