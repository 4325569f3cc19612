# Everything under /admin answers 403 `moderators_only` to others. A decision answers 409
# `already_decided` to all but the first moderator, and 403 `own_case` to the one it concerns.
paths:
  /reports:
    post:
      summary: Report something that you can see. The same report, while it is open, is filed once.
      requestBody:
        content: { application/json: { schema: { $ref: '#/ReportInput' } } }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data:
                    {
                      properties: { id: { $ref: 'common.yaml#/Id' }, status: { $ref: '#/Status' } },
                    }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/overview:
    get:
      summary: What waits in each queue, and the site's totals
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: '#/Overview' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/page-requests:
    get:
      summary: Pages that wait for verification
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
                  data: { type: array, items: { $ref: '#/Page' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/pages:
    get:
      summary: Every page, by a part of its name or by its id
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { name: q, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/Page' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/pages/{id}/decision:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Approve or reject a page's request
      description: Refused with `request_outdated` if the page's checked details changed since it asked.
      requestBody:
        content: { application/json: { schema: { $ref: '#/PageDecision' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'verification.yaml#/Verification' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/pages/{id}/withdrawal:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Withdraw a page's verification. Its status becomes `rejected`.
      requestBody:
        content: { application/json: { schema: { $ref: '#/Reason' } } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { $ref: 'verification.yaml#/Verification' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/identity-results:
    get:
      summary: Results of identity checks. `shared` lists open passes by someone who also passed for another account.
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { name: status, in: query, schema: { enum: [open, shared, resolved], default: open } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/IdentityResult' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/identity-results/{id}/review:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Mark a result reviewed. `kycStatus` never changes.
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/reports:
    get:
      summary: Reports, without their reporters
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { name: status, in: query, schema: { enum: [open, resolved], default: open } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/Report' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/reports/{id}/decision:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Remove the content, suspend its author (a page's admins), do both, or with neither dismiss
      requestBody:
        content: { application/json: { schema: { $ref: '#/ReportDecision' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/reports/{id}/restoration:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Lift the suspensions that a report's decision made, unless another report also holds them
      requestBody:
        content: { application/json: { schema: { $ref: '#/Remark' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/accounts:
    get:
      summary: Accounts by the start of their e-mail
      parameters:
        - { $ref: 'common.yaml#/parameters/cursor' }
        - { $ref: 'common.yaml#/parameters/limit' }
        - { name: q, in: query, required: true, schema: { type: string, minLength: 3 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                properties:
                  data: { type: array, items: { $ref: '#/Account' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/accounts/{id}/suspension:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Suspend an account, which ends its sessions and unlists its profiles
      requestBody:
        content: { application/json: { schema: { $ref: '#/Reason' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/accounts/{id}/restoration:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    post:
      summary: Restore a suspended account
      requestBody:
        content: { application/json: { schema: { $ref: '#/Remark' } } }
      responses:
        '200': { $ref: 'common.yaml#/responses/done' }
        default: { $ref: 'common.yaml#/responses/refused' }
  /admin/audit:
    get:
      summary: Every decision, newest first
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
                  data: { type: array, items: { $ref: '#/AuditEntry' } }
                  meta: { $ref: 'common.yaml#/Paging' }
        default: { $ref: 'common.yaml#/responses/refused' }

Status: { enum: [open, resolved] }
TargetType: { enum: [profile, page, opening, post, comment, message, contact_request] }
Remark: { properties: { note: { $ref: 'common.yaml#/Note' } } }
Reason: { required: [note], properties: { note: { type: string, maxLength: 2000 } } }

ReportInput:
  required: [targetType, targetId, reason]
  properties:
    targetType: { $ref: '#/TargetType' }
    targetId: { $ref: 'common.yaml#/Id' }
    reason:
      type: string
      maxLength: 2000
      description: One of `REPORT_REASONS` in `domain/inputs/report.js`, or your own words.
    details: { $ref: 'common.yaml#/Note' }

PageDecision:
  required: [approve]
  properties:
    approve: { type: boolean }
    note: { type: [string, 'null'], maxLength: 2000, description: Required to reject. }
    requestId:
      type: [string, 'null']
      format: uuid
      description: The request that you read. With it, a newer request is never decided unseen.

ReportDecision:
  required: [remove, suspend]
  properties:
    remove: { type: boolean }
    suspend: { type: boolean }
    note: { type: [string, 'null'], maxLength: 2000, description: Required unless dismissing. }

Queue:
  properties:
    count: { type: integer }
    oldestAt: { $ref: 'common.yaml#/OptionalTime' }

Overview:
  properties:
    queues:
      properties:
        contactRequests: { $ref: '#/Queue' }
        pageRequests: { $ref: '#/Queue' }
        identityResults: { $ref: '#/Queue' }
        sharedIdentities: { $ref: '#/Queue' }
        reports: { $ref: '#/Queue' }
    totals:
      properties:
        accounts: { type: integer }
        checkedAccounts: { type: integer }
        verifiedPages: { type: integer }
        suspendedAccounts: { type: integer }

Account:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    email: { $ref: 'accounts.yaml#/Email' }
    emailVerified: { type: boolean }
    kycStatus: { $ref: 'accounts.yaml#/CheckStatus' }
    checkedName: { $ref: 'common.yaml#/OptionalText' }
    moderator: { type: boolean }
    suspended: { type: boolean }
    sameIdentityAs:
      description: The other accounts whose identity check the same person passed.
      type: array
      items: { $ref: 'accounts.yaml#/Email' }

Page:
  allOf: [{ $ref: 'pages.yaml#/PageCard' }, { $ref: 'pages.yaml#/Details' }]
  properties:
    requestId: { $ref: 'common.yaml#/OptionalId' }
    verification: { $ref: 'verification.yaml#/Verification' }
    members:
      type: array
      items:
        properties:
          role: { enum: [admin, member] }
          asked: { type: boolean, description: This member sent the request. }
          account: { $ref: '#/Account' }

IdentityResult:
  properties:
    id: { $ref: 'common.yaml#/Id' }
    outcome:
      { enum: [passed, declined, no_claims, low_assurance, no_birth_date, under_age, no_name] }
    status: { $ref: '#/Status' }
    account: { $ref: '#/Account' }
    createdAt: { $ref: 'common.yaml#/Time' }

Content:
  type: [object, 'null']
  properties:
    title: { $ref: 'common.yaml#/OptionalText' }
    photoUrl: { $ref: 'common.yaml#/PhotoUrl' }
    videoUrl: { $ref: 'common.yaml#/PhotoUrl' }
    role: { $ref: 'vocabulary.yaml#/Role' }
    level: { $ref: 'vocabulary.yaml#/OptionalLevel' }
    texts: { type: array, items: { type: string } }

Report:
  description: '`content` is as it stands now, or null once deleted. `snapshot` is as it was reported, if that differs.'
  allOf: [{ $ref: '#/ReportInput' }]
  properties:
    id: { $ref: 'common.yaml#/Id' }
    status: { $ref: '#/Status' }
    author: { $ref: 'accounts.yaml#/Party' }
    content: { $ref: '#/Content' }
    snapshot: { $ref: '#/Content' }
    removed: { type: boolean }
    suspended: { type: boolean }
    restorable: { type: boolean, description: A suspension that it led to still holds. }
    createdAt: { $ref: 'common.yaml#/Time' }
    resolvedAt: { $ref: 'common.yaml#/OptionalTime' }

AuditEntry:
  description: Whatever concerned an account, profile or page that has since been deleted is null.
  properties:
    id: { $ref: 'common.yaml#/Id' }
    action: { type: string }
    moderatorEmail: { $ref: 'common.yaml#/OptionalText' }
    accountEmail: { $ref: 'common.yaml#/OptionalText' }
    party: { anyOf: [{ $ref: 'accounts.yaml#/Party' }, { type: 'null' }] }
    note: { $ref: 'common.yaml#/Note' }
    createdAt: { $ref: 'common.yaml#/Time' }
