paths:
  /operator:
    get:
      summary: Who runs this site, for the terms and the privacy notice
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Operator' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/export:
    get:
      summary: Everything held about the account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Export' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/password:
    post:
      summary: Change the password, which ends every other session
      requestBody:
        content: { application/json: { schema: { $ref: '#/PasswordChange' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/email/change:
    post:
      summary: Mail a code to a new address. The response does not reveal whether it has an account.
      requestBody:
        content: { application/json: { schema: { $ref: '#/EmailChange' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/email/change/confirm:
    post:
      summary: Move the account to the address that received the code
      requestBody:
        content: { application/json: { schema: { $ref: '#/Confirmation' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'accounts.yaml#/Account' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/sessions:
    get:
      summary: The signed-in devices, newest first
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
                  data: { type: array, items: { $ref: '#/Device' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: End every session but this one
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/sessions/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    delete:
      summary: End one session
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

Operator:
  properties:
    name: { type: string }
    contact: { type: string }

Export:
  description: A list of rows for each table. Another profile or page is a row's `party`, as anyone sees it.
  properties:
    exportedAt: { $ref: 'common.yaml#/Time' }
  additionalProperties: { type: array, items: { type: object } }

PasswordChange:
  required: [password, newPassword]
  properties:
    password: { type: string }
    newPassword: { $ref: 'accounts.yaml#/Password' }

EmailChange:
  required: [email, password]
  properties:
    email: { $ref: 'accounts.yaml#/Email' }
    password: { type: string }

Confirmation:
  required: [code]
  properties:
    code: { $ref: 'accounts.yaml#/Code' }

Device:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    browser: { $ref: 'common.yaml#/OptionalText' }
    operatingSystem: { $ref: 'common.yaml#/OptionalText' }
    current: { type: boolean }
    createdAt: { $ref: 'common.yaml#/Time' }
