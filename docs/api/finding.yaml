paths:
  /people:
    get:
      summary: Find people by their public values. Needs a confirmed e-mail.
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { $ref: '#/parameters/q' }
        - { $ref: '#/parameters/literal' }
        - { $ref: '#/parameters/preferTyped' }
        - { $ref: '#/parameters/category' }
        - { $ref: '#/parameters/level' }
        - { $ref: '#/parameters/role' }
        - { $ref: '#/parameters/position' }
        - { $ref: '#/parameters/licence' }
        - { $ref: '#/parameters/contractType' }
        - { $ref: '#/parameters/country' }
        - { $ref: '#/parameters/game' }
        - { $ref: '#/parameters/verified' }
        - { $ref: '#/parameters/confirmed' }
        - { $ref: '#/parameters/readiness' }
        - { $ref: '#/parameters/movesTo' }
        - { $ref: '#/parameters/ageBand' }
        - { $ref: '#/parameters/foot' }
        - { name: sort, in: query, schema: { enum: [ready, fit] } }
        - name: openingId
          in: query
          description: An opening of one of your pages. Lists those who fit it at all, best fit first.
          schema: { $ref: 'common.yaml#/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/Person' } }
                  meta: { $ref: '#/Findings' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /board:
    get:
      summary: Find open openings and verified clubs, in one list
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { $ref: '#/parameters/q' }
        - { $ref: '#/parameters/literal' }
        - { $ref: '#/parameters/preferTyped' }
        - { $ref: '#/parameters/category' }
        - { $ref: '#/parameters/level' }
        - { $ref: '#/parameters/role' }
        - { $ref: '#/parameters/position' }
        - { $ref: '#/parameters/licence' }
        - { $ref: '#/parameters/contractType' }
        - { $ref: '#/parameters/country' }
        - { $ref: '#/parameters/game' }
        - { $ref: '#/parameters/verified' }
        - { name: sort, in: query, schema: { enum: [newest, fit, closing] } }
        - {
            name: kind,
            in: query,
            explode: false,
            schema: { type: array, items: { $ref: '#/Kind' } },
          }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/BoardItem' } }
                  meta: { $ref: '#/BoardFindings' }
        default: { $ref: 'common.yaml#/responses/refused' }

findPages:
  summary: Find any active page by its name, verified ones first
  parameters:
    - { $ref: 'common.yaml#/parameters/cursor' }
    - { $ref: 'common.yaml#/parameters/limit' }
    - { $ref: '#/parameters/q' }
    - { $ref: '#/parameters/verified' }
    - name: type
      in: query
      explode: false
      schema: { type: array, items: { enum: [club, scout, agency] } }
  responses:
    '200':
      description: OK
      content:
        application/json:
          schema:
            properties:
              data: { type: array, items: { $ref: 'pages.yaml#/PageCard' } }
              meta: { $ref: 'common.yaml#/Paging' }
    default: { $ref: 'common.yaml#/responses/refused' }

parameters:
  q: { name: q, in: query, schema: { type: string, maxLength: 200 } }
  literal:
    name: literal
    in: query
    description: Search `q` as text, and read no filters from it.
    schema: { type: boolean }
  preferTyped:
    name: preferTyped
    in: query
    description: Ignore a given filter that excludes the job or category in `q`.
    schema: { type: boolean }
  category:
    name: category
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/category' }
  level:
    name: level
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/level' }
  role:
    name: role
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/role' }
  position:
    name: position
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/position' }
  licence:
    name: licence
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/licence' }
  contractType:
    name: contractType
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/contractType' }
  country:
    name: country
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/country' }
  game:
    name: game
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/game' }
  verified:
    name: verified
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/verified' }
  confirmed:
    name: confirmed
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/confirmed' }
  readiness:
    name: readiness
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/readiness' }
  movesTo:
    name: movesTo
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/movesTo' }
  ageBand:
    name: ageBand
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/ageBand' }
  foot:
    name: foot
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/foot' }
  birthYear:
    name: birthYear
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/birthYear' }
  height:
    name: height
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/height' }
  sprint:
    name: sprint
    in: query
    explode: false
    schema: { $ref: '#/Filters/properties/sprint' }

Kind: { enum: [opening, club] }

Filters:
  description: OR within a filter, AND between filters.
  properties:
    category: { type: array, items: { $ref: 'vocabulary.yaml#/Category' } }
    level: { type: array, items: { $ref: 'vocabulary.yaml#/Level' } }
    role: { type: array, items: { $ref: 'vocabulary.yaml#/Role' } }
    position: { type: array, items: { $ref: 'vocabulary.yaml#/Position' } }
    licence:
      type: array
      items: { $ref: 'vocabulary.yaml#/Licence' }
      description: Also finds higher licences.
    contractType: { type: array, items: { $ref: 'vocabulary.yaml#/ContractType' } }
    country: { type: array, items: { $ref: 'vocabulary.yaml#/Country' } }
    game:
      type: array
      items: { $ref: 'vocabulary.yaml#/Game' }
      description: Men or women also finds both.
    verified: { type: array, items: { const: 'true' } }
    confirmed: { type: array, items: { const: 'true' } }
    readiness: { type: array, items: { $ref: 'vocabulary.yaml#/Readiness' } }
    movesTo:
      type: array
      items: { type: string }
      description: Countries or confederations. A confederation stands for its members.
    ageBand: { type: array, items: { $ref: 'vocabulary.yaml#/AgeBand' } }
    foot:
      type: array
      items: { $ref: 'vocabulary.yaml#/Foot' }
      description: Left or right also finds both.
    birthYear: { type: array, items: { type: string, pattern: '^20\d\d$' } }
    height:
      type: array
      items:
        {
          enum:
            [to_129, '130_139', '140_149', '150_159', '160_169', '170_179', '180_189', from_190],
        }
      description: Ranges in centimetres.
    sprint:
      type: array
      items:
        {
          enum:
            [to_3.99, 4.00_4.19, 4.20_4.39, 4.40_4.59, 4.60_4.79, 4.80_4.99, 5.00_5.49, from_5.50],
        }
      description: Ranges in seconds over 30 metres.

Search:
  allOf: [{ $ref: '#/Filters' }]
  properties:
    q: { type: string, maxLength: 200 }
    literal: { type: boolean }

Verdict: { enum: [match, near, miss, unknown] }

Fit:
  type: [object, 'null']
  description: Null in another category or game, and on an opening when acting as a page.
  properties:
    matches: { type: integer }
    nears: { type: integer }
    known: { type: integer, description: How many points are not `unknown`. }
    points:
      properties:
        level: { $ref: '#/Verdict' }
        role: { $ref: '#/Verdict' }
        position: { $ref: '#/Verdict' }
        place: { $ref: '#/Verdict' }
        contract: { $ref: '#/Verdict' }
        pay: { $ref: '#/Verdict' }

Person:
  allOf: [{ $ref: 'profiles.yaml#/ProfileCard' }]
  properties:
    fit: { $ref: '#/Fit' }

Club:
  allOf: [{ $ref: 'pages.yaml#/Identity' }]
  properties:
    kind: { const: club }
    openingCount: { type: integer, description: Its openings that match. }

BoardItem:
  anyOf: [{ $ref: 'openings.yaml#/OpeningCard' }, { $ref: '#/Club' }]

Findings:
  allOf: [{ $ref: 'common.yaml#/Paging' }]
  properties:
    total: { type: integer }
    sort: { enum: [ready, fit, newest, closing], description: The order that was used. }
    facets:
      description: >
        For each filter that applies to the chosen categories, how many results each option gives
        with all the other filters. Only `level` lists options with none.
      additionalProperties: { $ref: 'common.yaml#/Counts' }
    understood:
      $ref: '#/Filters'
      description: >-
        The filters read from `q`. They are added to the parameters, except that a category replaces
        `category`, and a parameter that applies to none of their categories is ignored.
    text: { type: string, description: The part of `q` that was searched as text. }
    suggestions:
      type: array
      items:
        properties:
          filter: { type: string }
          value: { type: string }
          text: { type: string, description: What is left of `q` once this is chosen. }
    nearest:
      type: array
      description: When `total` is 0, up to four searches close by that have results.
      items:
        properties:
          reason: { enum: [level_down, level_up, position, any, without_text, broader] }
          filter: { $ref: 'common.yaml#/OptionalText' }
          values: { type: array, items: { type: string }, description: The filter's new values. }
          total: { type: integer }
          search: { $ref: '#/Search' }

BoardFindings:
  allOf: [{ $ref: '#/Findings' }]
  description: '`total` and `facets` count openings, or clubs under `kind=club`.'
  properties:
    totals:
      properties:
        openings: { type: integer }
        clubs: { type: integer }
