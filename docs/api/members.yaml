paths:
  /pages/{id}/members:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    get:
      summary: A page's members and pending invitations, for its members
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
                        {
                          members: { type: array, items: { $ref: '#/Member' } },
                          invitations: { type: array, items: { $ref: '#/SentInvitation' } },
                        },
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
  /pages/{id}/members/{memberId}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
      - { name: memberId, in: path, required: true, schema: { $ref: 'common.yaml#/Id' } }
    patch:
      summary: Change a member's role, as an admin
      description: 409 `last_admin`.
      requestBody:
        content:
          application/json:
            schema:
              required: [role]
              properties:
                role: { $ref: '#/Role' }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
    delete:
      summary: Remove a member, as an admin, or leave the page
      description: 409 `last_admin`. The member's sockets are closed.
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /pages/{id}/member-invitations:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    post:
      summary: Invite an e-mail address to join, as an admin
      description: It lasts 14 days, and inviting again renews it. 409 `already_member`.
      requestBody:
        content:
          application/json:
            schema:
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
                role: { $ref: '#/Role' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/SentInvitation' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /pages/{id}/member-invitations/{invitationId}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
      - { name: invitationId, in: path, required: true, schema: { $ref: 'common.yaml#/Id' } }
    delete:
      summary: Revoke an invitation, as an admin
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /member-invitations:
    get:
      summary: The invitations sent to the account's confirmed e-mail
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/ReceivedInvitation' } }
        default: { $ref: 'common.yaml#/responses/refused' }
  /member-invitations/{id}:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    delete:
      summary: Decline an invitation
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /member-invitations/{id}/acceptance:
    parameters:
      - { $ref: 'common.yaml#/parameters/id' }
    post:
      summary: Accept an invitation
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'pages.yaml#/Page' }
        default: { $ref: 'common.yaml#/responses/refused' }

Role: { enum: [member, admin], default: member }

SentInvitation:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    email: { type: string }
    role: { $ref: '#/Role' }

Member:
  allOf: [{ $ref: '#/SentInvitation' }]
  properties:
    isSelf: { type: boolean }

ReceivedInvitation:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    role: { $ref: '#/Role' }
    page: { $ref: 'pages.yaml#/PageCard' }
