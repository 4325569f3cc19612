paths:
  /pages/{id}/shortlists:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: A page's shortlists, newest first, for its members
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/ShortlistCard' } }
        default: { $ref: 'common.yaml#/responses/refused' }
    post:
      summary: Create a shortlist, as a member
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content:
          application/json:
            schema:
              required: [name]
              properties:
                name: { type: string, maxLength: 120 }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Shortlist' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /shortlists/{id}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: A shortlist. Anyone but a member of its page gets 404.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Shortlist' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Rename a shortlist
      requestBody:
        content:
          application/json:
            schema:
              required: [name]
              properties:
                name: { type: string, maxLength: 120 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Shortlist' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Delete a shortlist with its notes
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /shortlists/{id}/entries:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: The people on a shortlist whom the page may see now, latest first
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
                  data: { type: array, items: { $ref: '#/Entry' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /shortlists/{id}/entries/{profileId}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
      - { name: profileId, in: path, required: true, schema: { $ref: 'common.yaml#/Id' } }
    put:
      summary: Add a person, who is not told
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Set the page's private note on a person
      requestBody:
        content:
          application/json:
            schema:
              properties:
                note: { $ref: 'common.yaml#/Note' }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Remove a person and the note
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /shortlists/{id}/comparison:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: Up to four entries, each with as much of the profile as the page may see now
      parameters:
        - {
            name: profileIds,
            in: query,
            required: true,
            explode: false,
            schema: { type: array, maxItems: 4, items: { $ref: 'common.yaml#/Id' } },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/ComparedEntry' } }
        default: { $ref: 'common.yaml#/responses/refused' }

Shortlist:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    pageId: { $ref: 'common.yaml#/Id' }
    name: { type: string }
    profileIds: { type: array, items: { $ref: 'common.yaml#/Id' } }

ShortlistCard:
  allOf:
    - { $ref: '#/Shortlist' }
    - properties:
        newestProfiles:
          type: array
          maxItems: 3
          items: { $ref: 'profiles.yaml#/ProfileCard' }

Entry:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    note: { $ref: 'common.yaml#/Note' }
    profile: { $ref: 'profiles.yaml#/ProfileCard' }

ComparedEntry:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    note: { $ref: 'common.yaml#/Note' }
    profile: { $ref: 'profiles.yaml#/Profile' }
