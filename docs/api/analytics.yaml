paths:
  /analytics/views:
    get:
      summary: The views of the acting profile or page, by day, with its viewers
      description: >-
        Another account's `GET` of a profile, page or opening records a view. A viewer counts once a
        minute for a profile or page, and once in 24 hours for a post or opening. `cursor` and
        `limit` apply to `viewers`.
      parameters:
        - { name: days, in: query, schema: { enum: [7, 30, 90], default: 7 } }
        - name: subject
          in: query
          description: The profile or page itself, its posts, or its openings.
          schema: { enum: [actor, post, opening], default: actor }
        - name: timeZone
          in: query
          description: The IANA time zone whose calendar days are counted.
          schema: { type: string, default: UTC }
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/ViewSummary' }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /analytics/posts:
    get:
      summary: The acting profile's or page's posts, newest first, with their views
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
                    type: array
                    items: { allOf: [{ $ref: 'feed.yaml#/Post' }, { $ref: '#/Viewed' }] }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /analytics/openings:
    get:
      summary: The acting page's published openings, newest first, with their views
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
                    type: array
                    items: { allOf: [{ $ref: 'openings.yaml#/OpeningCard' }, { $ref: '#/Viewed' }] }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /impressions:
    post:
      summary: Record that posts were on screen. Unknown ids are ignored.
      requestBody:
        content:
          application/json:
            schema:
              required: [postIds]
              properties:
                postIds: { type: array, maxItems: 100, items: { $ref: 'common.yaml#/Id' } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

Viewed:
  properties:
    viewCount: { type: integer }

Viewer:
  description: >-
    A named viewer, or all anonymous viewers of a `kind`, with no `id`. A person is never named to a
    page, and nobody is named for a post or an opening.
  properties:
    id: { $ref: 'common.yaml#/OptionalId' }
    kind: { enum: [profile, page] }
    name: { type: string, examples: [anonymous organization, anonymous profile] }
    photoUrl: { $ref: 'common.yaml#/PhotoUrl' }
    verified: { type: boolean }
    anonymous: { type: boolean }
    viewCount: { type: integer }
    lastViewedAt: { $ref: 'common.yaml#/Time' }

ViewSummary:
  properties:
    total: { type: integer }
    previousTotal: { type: integer, description: The total of the period before. }
    series:
      type: array
      description: Every day of the period, ending today.
      items:
        properties:
          date: { type: string, format: date }
          count: { type: integer }
    viewers: { type: array, items: { $ref: '#/Viewer' } }
