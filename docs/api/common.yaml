parameters:
  id: { name: id, in: path, required: true, schema: { $ref: '#/Id' } }
  cursor: { name: cursor, in: query, schema: { type: string } }
  limit:
    { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100, default: 20 } }
  skipView:
    name: skipView
    in: query
    description: Reads without counting a view.
    schema: { type: boolean, default: false }
  idempotencyKey:
    name: Idempotency-Key
    in: header
    description: >-
      Any unique text. A repeat of a request with its key creates nothing, and returns what the first
      created. A different request with that key gets 409 `already_saved`.
    schema: { type: string }

responses:
  done:
    description: Done
    content: { application/json: { schema: { properties: { data: { type: 'null' } } } } }
  refused:
    description: Refused. `domain/refusals.js` lists every code with its status.
    content: { application/json: { schema: { properties: { error: { $ref: '#/Error' } } } } }

Id: { type: string, format: uuid }
OptionalId: { type: [string, 'null'], format: uuid }
OptionalText: { type: [string, 'null'] }
Note: { type: [string, 'null'], maxLength: 2000 }
Time: { type: string, format: date-time }
OptionalTime: { type: [string, 'null'], format: date-time }
PhotoUrl:
  type: [string, 'null']
  description: A signed URL that lasts 5 to 10 minutes. To set one, pass the `url` of `POST /media`.
Paging:
  properties:
    nextCursor: { type: [string, 'null'] }
Counts: { type: object, additionalProperties: { type: integer } }

Error:
  required: [code, message]
  properties:
    code: { type: string }
    message: { type: string }
    limit: { type: number, description: The limit that was passed. }
    retryInMinutes: { type: integer }
    id: { type: string, description: 'What was created, with `already_saved`.' }
    contact: { type: string, description: "The operator's contact, with `suspended`." }
    fields:
      description: The fault of each field, by its path, such as `pay.max`.
      additionalProperties:
        properties:
          code: { type: string }
          limit: { type: number }
