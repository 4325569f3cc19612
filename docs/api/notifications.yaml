paths:
  /notifications:
    get:
      summary: The notifications of all the account's profiles and pages, newest first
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
                  data: { type: array, items: { $ref: '#/Notification' } }
                  meta:
                    {
                      allOf: [{ $ref: 'common.yaml#/Paging' }],
                      properties: { unread: { type: integer } },
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
  /notifications/settings:
    get:
      summary: How each topic of notification is delivered
      responses:
        '200': { $ref: '#/responses/settings' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Change it for the topics given
      requestBody:
        content: { application/json: { schema: { $ref: '#/NotificationSettings' } } }
      responses:
        '200': { $ref: '#/responses/settings' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /notifications/read:
    post:
      summary: Mark them all read
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /notifications/{id}/read:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Mark one read
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

responses:
  settings:
    description: OK
    content:
      application/json: { schema: { properties: { data: { $ref: '#/NotificationSettings' } } } }

NotificationSettings:
  description: >-
    A mode for each `topic` of `domain/notifications.js`. `all` is in the app and by e-mail, for the
    topics that have e-mails.
  type: object
  additionalProperties: { enum: [all, app, 'off'] }

Notification:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    kind: { type: string, description: '`domain/notifications.js` lists the kinds.' }
    actorId: { $ref: 'common.yaml#/OptionalId' }
    source: { anyOf: [{ $ref: 'accounts.yaml#/Party' }, { type: 'null' }] }
    subjectId: { $ref: 'common.yaml#/OptionalId' }
    details:
      properties:
        title: { type: string }
        count: { type: integer }
        note: { $ref: 'common.yaml#/Note' }
    readAt: { $ref: 'common.yaml#/OptionalTime' }
    createdAt: { $ref: 'common.yaml#/Time' }
