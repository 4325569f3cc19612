paths:
  /account/kyc:
    post:
      summary: Start an identity check, in place of any that is under way
      description: >-
        Needs a confirmed e-mail. `kycStatus` becomes `pending`, and the check must end within an
        hour. Refused with `already_verified`, or `identity_unavailable` while the provider is down.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { properties: { url: { type: string, format: uri } } }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: Where the account's identity check stands
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { properties: { kycStatus: { $ref: 'accounts.yaml#/CheckStatus' } } }
        default: { $ref: 'common.yaml#/responses/refused' }
  /kyc/callback:
    get:
      summary: Where the identity provider sends the browser, with the check's result
      description: A replayed, stale or foreign callback changes nothing.
      security: []
      parameters:
        - { name: state, in: query, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: iss, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '302':
          description: Always, to the app's `/verification` screen
          content: { text/plain: {} }
