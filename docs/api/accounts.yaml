paths:
  /healthz:
    get:
      summary: 200 while the database answers. Also served outside `/api`.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { properties: { status: { const: ok } } }
        default: { $ref: 'common.yaml#/responses/refused' }
  /auth/signup:
    post:
      summary: Create an account and mail it a confirmation code
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/SignUp' } } }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Session' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /auth/login:
    post:
      summary: Sign in with a password
      security: []
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    required: [email, password],
                    properties: { email: { $ref: '#/Email' }, password: { type: string } },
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
                  data: { $ref: '#/Session' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /auth/code:
    post:
      summary: Mail a sign-in code. The answer is the same for an address with no account.
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/Address' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /auth/code/login:
    post:
      summary: Sign in with a code
      description: If the address was not confirmed yet, it now is, and the password and other sessions end.
      security: []
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    required: [email, code],
                    properties: { email: { $ref: '#/Email' }, code: { $ref: '#/Code' } },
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
                  data: { $ref: '#/Session' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /auth/password/code:
    post:
      summary: Mail a reset code. The answer is the same for an address with no account.
      security: []
      requestBody:
        content: { application/json: { schema: { $ref: '#/Address' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /auth/password/reset:
    post:
      summary: Set a new password, end every session and start a new one
      security: []
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    required: [email, code, password],
                    properties:
                      {
                        email: { $ref: '#/Email' },
                        code: { $ref: '#/Code' },
                        password: { $ref: '#/Password' },
                      },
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
                  data: { $ref: '#/Session' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /auth/logout:
    post:
      summary: End this session
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account:
    get:
      summary: The account, with its profiles and pages
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Account' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Choose the language, or the active profile or page
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    properties:
                      { language: { type: string }, activeProfileId: { $ref: 'common.yaml#/Id' } },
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
                  data: { $ref: '#/Account' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Delete the account and everything it owns. Sent messages stay, from "Deleted user".
      requestBody:
        content:
          application/json:
            schema: { required: [password], properties: { password: { type: string } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/email/confirm:
    post:
      summary: Confirm the e-mail address
      requestBody:
        content:
          {
            application/json:
              { schema: { required: [code], properties: { code: { $ref: '#/Code' } } } },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Account' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /account/email/resend:
    post:
      summary: Mail a new confirmation code
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

Email: { type: string, maxLength: 254 }
Password: { type: string, minLength: 8, description: At most 72 bytes. }
Code: { type: string, description: 'Six digits: good once, for 10 minutes and five tries.' }
Address: { required: [email], properties: { email: { $ref: '#/Email' } } }
CheckStatus: { enum: [none, pending, verified, rejected] }

SignUp:
  required: [email, password, acceptTerms]
  properties:
    email: { $ref: '#/Email' }
    password: { $ref: '#/Password' }
    language: { type: string, default: en }
    acceptTerms: { const: true, description: The holder is an adult and accepts the terms. }

Session:
  properties:
    token: { type: string, description: Lasts 90 days. }
    account: { $ref: '#/Account' }

Party:
  description: A profile or a page, as the viewer may see it.
  properties:
    id: { $ref: 'common.yaml#/Id' }
    kind: { enum: [profile, page] }
    name: { type: string }
    photoUrl: { $ref: 'common.yaml#/PhotoUrl' }
    verified: { type: boolean }

Account:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    email: { $ref: '#/Email' }
    emailVerified: { type: boolean }
    kycStatus: { $ref: '#/CheckStatus' }
    checkedName: { $ref: 'common.yaml#/OptionalText' }
    language: { type: string }
    activeProfileId: { $ref: 'common.yaml#/OptionalId' }
    moderator: { type: boolean }
    createdAt: { $ref: 'common.yaml#/Time' }
    actors:
      type: array
      items:
        oneOf:
          - allOf: [{ $ref: 'profiles.yaml#/ProfileCard' }]
            properties:
              searchable: { type: boolean }
              guardian: { type: boolean }
          - $ref: 'pages.yaml#/PageCard'
