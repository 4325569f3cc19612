paths:
  /profiles:
    post:
      summary: Create a profile. It starts searchable and anonymous.
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  {
                    required: [category, role, alias, country],
                    allOf: [{ $ref: '#/ProfileInput' }],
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
                  data: { $ref: '#/OwnProfile' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /profiles/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: A profile, as the viewer may see it
      parameters: [{ $ref: 'common.yaml#/parameters/skipView' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { oneOf: [{ $ref: '#/Profile' }, { $ref: '#/OwnProfile' }] }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Edit your profile
      requestBody:
        content: { application/json: { schema: { $ref: '#/ProfileInput' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/OwnProfile' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /profiles/{id}/experience:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Add an experience entry
      parameters: [{ $ref: 'common.yaml#/parameters/idempotencyKey' }]
      requestBody:
        content:
          {
            application/json:
              {
                schema:
                  { required: [title, organization, fromDate], allOf: [{ $ref: '#/Experience' }] },
              },
          }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/OwnProfile' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /profiles/{id}/experience/{entryId}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
      - { name: entryId, in: path, required: true, schema: { $ref: 'common.yaml#/Id' } }
    patch:
      summary: Edit an entry, which clears a club's confirmation of it
      requestBody:
        content: { application/json: { schema: { $ref: '#/Experience' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/OwnProfile' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Remove an entry
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/OwnProfile' }
        default: { $ref: 'common.yaml#/responses/refused' }

Visibility: { enum: [public, unlocked, hidden] }

FieldVisibility:
  description: All start `public` but `salary`, which starts `unlocked`.
  properties:
    realName: { $ref: '#/Visibility' }
    photo: { $ref: '#/Visibility' }
    bio: { $ref: '#/Visibility' }
    experience: { $ref: '#/Visibility' }
    highlights: { $ref: '#/Visibility' }
    licences: { $ref: '#/Visibility' }
    country: { $ref: '#/Visibility' }
    age: { $ref: '#/Visibility' }
    expectations: { $ref: '#/Visibility' }
    salary: { $ref: '#/Visibility' }

Experience:
  properties:
    title: { type: string, maxLength: 120 }
    organization: { type: string, maxLength: 120 }
    level: { $ref: 'vocabulary.yaml#/OptionalLevel' }
    fromDate: { type: string, format: date }
    toDate: { type: [string, 'null'], format: date }

CardValues:
  description: Role, positions and licences must be of the category.
  properties:
    alias: { type: string, maxLength: 40 }
    category: { $ref: 'vocabulary.yaml#/Category' }
    role: { $ref: 'vocabulary.yaml#/Role' }
    positions: { type: array, maxItems: 6, items: { $ref: 'vocabulary.yaml#/Position' } }
    level: { $ref: 'vocabulary.yaml#/OptionalLevel' }
    readiness: { anyOf: [{ $ref: 'vocabulary.yaml#/Readiness' }, { type: 'null' }] }
    game: { anyOf: [{ $ref: 'vocabulary.yaml#/Game' }, { type: 'null' }] }
    foot: { anyOf: [{ $ref: 'vocabulary.yaml#/Foot' }, { type: 'null' }] }
    anonymous: { type: boolean }
    realName: { type: [string, 'null'], maxLength: 120 }
    photoUrl: { $ref: 'common.yaml#/PhotoUrl' }
    licences: { type: array, items: { $ref: 'vocabulary.yaml#/Licence' } }
    country: { anyOf: [{ $ref: 'vocabulary.yaml#/Country' }, { type: 'null' }] }
    area: { type: [string, 'null'], maxLength: 120 }

Details:
  properties:
    bio: { $ref: 'common.yaml#/Note' }
    highlights:
      type: array
      maxItems: 12
      items:
        required: [url]
        properties:
          url: { type: string, maxLength: 2000 }
          title: { type: [string, 'null'], maxLength: 120 }
    expectations:
      properties:
        salaryMin: { type: [integer, 'null'], minimum: 1, description: A month. }
        currency: { $ref: 'vocabulary.yaml#/Currency' }
        regions:
          type: array
          maxItems: 40
          items: { type: string }
          description: Countries, or UEFA, CONMEBOL, CONCACAF, CAF, AFC and OFC.
        contractTypes: { type: array, items: { $ref: 'vocabulary.yaml#/ContractType' } }

Settings:
  properties:
    birthYear: { type: [integer, 'null'], description: Players only. Others see the age band. }
    searchable: { type: boolean }
    guardian: { type: boolean, description: The profile exists to represent a young player. }
    fieldVisibility: { $ref: '#/FieldVisibility' }

ProfileInput:
  allOf: [{ $ref: '#/CardValues' }, { $ref: '#/Details' }, { $ref: '#/Settings' }]

ProfileCard:
  allOf: [{ $ref: '#/CardValues' }]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    kind: { const: profile }
    name: { type: string, description: 'The real name if the viewer may see it, else the alias.' }
    ageBand: { anyOf: [{ $ref: 'vocabulary.yaml#/AgeBand' }, { type: 'null' }] }
    verified: { type: boolean }
    confirmed: { type: boolean, description: A verified club has confirmed the level. }
    unlocked: { type: boolean, description: The acting page has unlocked this profile. }

ProfileView:
  allOf: [{ $ref: '#/ProfileCard' }, { $ref: '#/Details' }]
  properties:
    lockedFields:
      type: array
      items: { type: string }
      description: For a verified page, the fields that unlocking would show.

Profile:
  allOf: [{ $ref: '#/ProfileView' }]
  properties:
    experience: { type: array, items: { $ref: '#/Experience' } }

OwnProfile:
  allOf: [{ $ref: '#/ProfileView' }, { $ref: '#/Settings' }]
  required: [completionPct]
  properties:
    experience:
      type: array
      items:
        allOf: [{ $ref: '#/Experience' }]
        properties:
          id: { $ref: 'common.yaml#/Id' }
          confirmation: { enum: [pending, confirmed, declined, null] }
    readinessInDoubt:
      type: boolean
      description: It ranks lower until a `PATCH` states its `readiness` again.
    completionPct: { type: integer }
    missing: { type: array, items: { type: string } }
    createdAt: { $ref: 'common.yaml#/Time' }
