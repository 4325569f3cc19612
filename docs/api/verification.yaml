paths:
  /pages/{id}/verification:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Ask moderators to verify a page, as its identity-checked admin
      description: >-
        Refused with `identity_unchecked`, `level_needed` (a club without one), `already_requested`
        or `already_verified`.
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    required: [evidence],
                    properties: { evidence: { type: string, maxLength: 2000 } },
                  },
              },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Verification' }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: Where a page's verification stands, for its members
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Verification' }
        default: { $ref: 'common.yaml#/responses/refused' }

Verification:
  properties:
    status: { $ref: 'accounts.yaml#/CheckStatus' }
    evidence: { $ref: 'common.yaml#/Note' }
    note:
      type: [string, 'null']
      description: The moderator's reason, if the last decision was a rejection or a withdrawal.
    requestedAt: { $ref: 'common.yaml#/OptionalTime' }
    decidedAt: { $ref: 'common.yaml#/OptionalTime' }
