paths:
  /openings/{id}/applications:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Apply, or apply again after withdrawing
      description: 409 `already_applied`; 422 `opening_closed`; 403 `hidden_from_page`.
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    required: [profileId],
                    properties:
                      {
                        profileId: { $ref: 'common.yaml#/Id' },
                        note: { $ref: 'common.yaml#/Note' },
                      },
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
                  data: { $ref: '#/Application' }
        default: { $ref: 'common.yaml#/responses/refused' }
    get:
      summary: An opening's applicants, newest first, for its page's members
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
                  data: { type: array, items: { $ref: '#/Application' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /applications:
    get:
      summary: What the account's profiles sent or, acting as a page, what that page received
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
                  data: { type: array, items: { $ref: '#/Application' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /applications/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: An application. A member's first look marks it viewed.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Application' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: The page shortlists, offers or rejects; the candidate withdraws, unless rejected
      requestBody:
        content:
          {
            application/json:
              { schema: { required: [status], properties: { status: { $ref: '#/Status' } } } },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Application' }
        default: { $ref: 'common.yaml#/responses/refused' }

Status: { enum: [submitted, viewed, shortlisted, rejected, offered, withdrawn] }

Application:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    openingId: { $ref: 'common.yaml#/Id' }
    profileId: { $ref: 'common.yaml#/Id' }
    note: { $ref: 'common.yaml#/Note' }
    status: { $ref: '#/Status' }
    createdAt: { $ref: 'common.yaml#/Time' }
    updatedAt: { $ref: 'common.yaml#/Time' }
    side: { enum: [candidate, page], description: The viewer's side. }
    opening: { $ref: 'openings.yaml#/OpeningCard' }
    profile: { $ref: 'profiles.yaml#/ProfileCard' }
