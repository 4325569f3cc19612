paths:
  /openings/{id}/applications:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    post:
      summary: Apply, or apply again after withdrawing
      description: 409 `already_applied`; 422 `opening_closed`; 403 `hidden_from_page`.
      requestBody:
        content:
          application/json:
            schema:
              required: [profileId]
              properties:
                profileId: { $ref: 'common.yaml#/Id' }
                note: { $ref: 'common.yaml#/Note' }
                shareDetails: { $ref: '#/ShareDetails' }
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
      summary: An opening's applicants, for its page's members
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { $ref: '#/parameters/status' }
        - { $ref: '#/parameters/sort' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/ApplicationCard' } }
                  meta: { $ref: '#/ListMeta' }
        default: { $ref: 'common.yaml#/responses/refused' }
    patch:
      summary: Set one decision on many applicants, as a member
      description: Withdrawn and unknown applications are skipped.
      requestBody:
        content:
          application/json:
            schema:
              required: [ids, status]
              properties:
                ids: { type: array, minItems: 1, maxItems: 100, items: { $ref: 'common.yaml#/Id' } }
                status: { enum: [shortlisted, offered, rejected] }
                message: { $ref: '#/StatusMessage' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data:
                    {
                      properties:
                        { updatedCount: { type: integer }, skippedCount: { type: integer } },
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
  /openings/{id}/application-preview:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: Your profile as the opening's page would see it after you apply
      parameters:
        - { $ref: '#/parameters/profileId' }
        - { name: shareDetails, in: query, schema: { $ref: '#/ShareDetails' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'profiles.yaml#/Profile' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /applications:
    get:
      summary: What the account's profiles sent or, acting as a page, what that page received
      description: '`sort` and `meta.funnel` are for a page only.'
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { $ref: '#/parameters/status' }
        - { $ref: '#/parameters/sort' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/ApplicationCard' } }
                  meta: { $ref: '#/ListMeta' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /applications/{id}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: An application with its timeline. A member's first read marks it viewed.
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
          application/json:
            schema:
              required: [status]
              properties:
                status: { $ref: '#/Status' }
                message: { $ref: '#/StatusMessage' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Application' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /applications/{id}/replies:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    post:
      summary: Send the applicant a message, always as the page
      description: A repeated `clientId` returns the first message.
      requestBody:
        content:
          application/json:
            schema:
              required: [body, clientId]
              properties:
                body: { type: string, maxLength: 5000 }
                clientId: { type: string }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'chat.yaml#/Message' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /openings/{id}/invitations:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    post:
      summary: Invite a person to apply, as a member
      description: 409 `already_invited` or `already_applied`; 422 `opening_closed`.
      requestBody:
        content:
          application/json:
            schema:
              required: [profileId]
              properties:
                profileId: { $ref: 'common.yaml#/Id' }
      responses:
        '201': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /pages/{id}/invitation-options:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: A page's open openings, with whether a person has applied or was invited
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { $ref: '#/parameters/profileId' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/InvitationOption' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /invitations:
    get:
      summary: The invitations to apply that the account's profiles can still act on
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
                  data: { type: array, items: { $ref: '#/Invitation' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /invitations/{id}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    delete:
      summary: Dismiss an invitation to apply. The page is not told.
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }

parameters:
  status:
    name: status
    in: query
    explode: false
    schema: { type: array, items: { $ref: '#/Status' } }
  sort: { name: sort, in: query, schema: { enum: [newest, fit], default: newest } }
  profileId: { name: profileId, in: query, required: true, schema: { $ref: 'common.yaml#/Id' } }

Status: { enum: [submitted, viewed, shortlisted, rejected, offered, withdrawn] }

ShareDetails:
  type: boolean
  default: false
  description: Shows the page the bio, experience, highlights and licences that are not hidden, until withdrawal or rejection.

StatusMessage:
  type: [string, 'null']
  maxLength: 5000
  description: Sent to the applicant as a chat message from the page.

ListMeta:
  allOf: [{ $ref: 'common.yaml#/Paging' }]
  properties:
    funnel: { $ref: 'common.yaml#/Counts' }

ApplicationValues:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    openingId: { $ref: 'common.yaml#/Id' }
    profileId: { $ref: 'common.yaml#/Id' }
    note: { $ref: 'common.yaml#/Note' }
    shareDetails: { $ref: '#/ShareDetails' }
    status: { $ref: '#/Status' }
    createdAt: { $ref: 'common.yaml#/Time' }
    updatedAt: { $ref: 'common.yaml#/Time' }
    side: { enum: [candidate, page], description: The viewer's side. }
    fit: { $ref: 'finding.yaml#/Fit' }
    opening: { $ref: 'openings.yaml#/OpeningCard' }

ApplicationCard:
  allOf: [{ $ref: '#/ApplicationValues' }]
  properties:
    profile: { $ref: 'profiles.yaml#/ProfileCard' }

Application:
  allOf: [{ $ref: '#/ApplicationValues' }]
  properties:
    profile: { $ref: 'profiles.yaml#/Profile' }
    timeline: { type: array, items: { $ref: '#/TimelineEvent' }, description: Oldest first. }

TimelineEvent:
  properties:
    kind: { anyOf: [{ $ref: '#/Status' }, { enum: [replied, closed] }] }
    createdAt: { $ref: 'common.yaml#/Time' }
    body: { $ref: 'common.yaml#/OptionalText' }
    conversationId: { $ref: 'common.yaml#/OptionalId' }

Invitation:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    profileId: { $ref: 'common.yaml#/Id' }
    createdAt: { $ref: 'common.yaml#/Time' }
    opening: { $ref: 'openings.yaml#/OpeningCard' }

InvitationOption:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    title: { type: string }
    applied: { type: boolean }
    invited: { type: boolean }
