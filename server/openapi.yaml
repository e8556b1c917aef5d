openapi: '3.0.3'

info:
  title: Field Dispatch API
  version: '1.0.0'
  description: Every request is scoped to the organization of its account; an id of another organization is 404. String lengths count Unicode code points. A JSON body is at most 2 MiB.

tags:
  - { name: public, description: 'Needs no access token.' }
  - { name: account, description: 'Any signed-in account.' }
  - { name: worker, description: 'Workers only; a dispatcher gets 403.' }
  - { name: dispatcher, description: 'Dispatchers only; a worker gets 403.' }

security:
  - { bearerToken: [] }
  - { sessionCookie: [] }

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [public]
      summary: Report that the process serves
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Problem' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [public]
      summary: Report that PostgreSQL answers
      security: []
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Health' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/login:
    post:
      operationId: login
      tags: [public]
      summary: Sign in
      description: '401 for wrong credentials. 429 with Retry-After after 10 failures in 15 minutes per username and client address.'
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [public]
      summary: Get a new access token
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Problem' }

  /auth/logout:
    post:
      operationId: logout
      tags: [public]
      summary: Revoke a refresh token
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses: { '204': { description: 'No content' }, default: { $ref: '#/components/responses/Problem' } }

  /auth/session:
    post:
      operationId: createConsoleSession
      tags: [public]
      summary: Sign a dispatcher in with a session cookie
      description: Sets an HttpOnly, SameSite cookie. A worker gets 403.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Credentials' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsoleSession' } } }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: getConsoleSession
      tags: [dispatcher]
      summary: Get the signed-in dispatcher
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ConsoleSession' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteConsoleSession
      tags: [public]
      summary: Revoke and clear the session cookie
      security: []
      responses: { '204': { description: 'No content' }, default: { $ref: '#/components/responses/Problem' } }

  /events:
    get:
      operationId: openEvents
      tags: [public]
      summary: Open the event WebSocket
      description: The client authenticates with the session cookie or an EventAuthentication frame, then receives Event frames. Close code 4401 means that the credentials are invalid or revoked.
      security: []
      responses:
        '101': { description: 'Switching protocols' }
        default: { $ref: '#/components/responses/Problem' }

  /sync:
    get:
      operationId: pullChanges
      tags: [worker]
      summary: Pull the changes after a cursor
      parameters:
        - name: since
          in: query
          description: The cursor of the last stored page; it also confirms that page.
          schema: { type: string }
        - name: pendingCount
          in: query
          description: Unsent entries on the phone.
          schema: { type: integer, minimum: 0, maximum: 1000000 }
        - name: failedCount
          in: query
          description: Entries in the failed list.
          schema: { type: integer, minimum: 0, maximum: 1000000 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/SyncPage' } } }
        default: { $ref: '#/components/responses/Problem' }

  /sync/outbox:
    post:
      operationId: pushOutbox
      x-handler-validates-body: true
      tags: [worker]
      summary: Apply outbox entries exactly once
      description: An invalid entry is rejected alone. A replay returns the stored result.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OutboxBatch' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/OutboxResults' } } }
        default: { $ref: '#/components/responses/Problem' }

  /jobs/{id}/photos:
    post:
      operationId: uploadPhoto
      x-handler-validates-body: true
      x-max-body-mib: 10.25
      tags: [worker]
      summary: Upload a photo
      description: Idempotent by `id`. 404, 409 and 422 are final, and their `code` is a RejectionReason. 503 means that file storage is unavailable.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/PhotoUpload' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Problem' }

  /jobs/{id}/photos/{photoId}:
    get:
      operationId: getPhotoFile
      tags: [account]
      summary: Download a photo
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { 'image/*': { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Problem' }

  /jobs/{id}/signature:
    post:
      operationId: uploadSignature
      x-handler-validates-body: true
      x-max-body-mib: 10.25
      tags: [worker]
      summary: Upload a signature
      description: Idempotent by `id`. 404, 409 and 422 are final, and their `code` is a RejectionReason. 503 means that file storage is unavailable.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: '#/components/schemas/SignatureUpload' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Signature' } } }
        default: { $ref: '#/components/responses/Problem' }

  /jobs/{id}/signatures/{signatureId}:
    get:
      operationId: getSignatureFile
      tags: [account]
      summary: Download a signature
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: signatureId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200': { description: OK, content: { image/png: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Problem' }

  /geo/postcode/{code}:
    get:
      operationId: lookupPostcode
      tags: [account]
      summary: Look up a postcode in the organization's country
      parameters: [{ name: code, in: path, required: true, schema: { type: string, maxLength: 500 } }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PostcodeLookup' } } }
        default: { $ref: '#/components/responses/Problem' }

  /location/pings:
    post:
      operationId: createPings
      x-handler-checks-session: true
      x-handler-validates-body: true
      tags: [worker]
      summary: Store location pings
      description: An invalid ping is skipped. A replay changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: array
              maxItems: 1000
              items: { $ref: '#/components/schemas/LocationPing' }
              x-go-type: '[]json.RawMessage'
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PingBatchResult' } } }
        default: { $ref: '#/components/responses/Problem' }

  /location/sharing:
    put:
      operationId: setLocationSharing
      tags: [worker]
      summary: Go on or off shift
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LocationSharing' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/LocationSharing' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/organization:
    get:
      operationId: getOrganization
      tags: [dispatcher]
      summary: Get the organization
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateOrganization
      tags: [dispatcher]
      summary: Change the organization
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OrganizationUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Organization' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/workers:
    get:
      operationId: listWorkers
      tags: [dispatcher]
      summary: List accounts
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMemberList' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createWorker
      tags: [dispatcher]
      summary: Create an account
      description: '409 if the username is taken.'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkerCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMember' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/workers/{id}:
    get:
      operationId: getWorker
      tags: [dispatcher]
      summary: Get an account
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMember' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateWorker
      tags: [dispatcher]
      summary: Rename, deactivate or reactivate an account
      description: '409 for deactivating the last active dispatcher.'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/WorkerUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TeamMember' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/workers/{id}/password:
    put:
      operationId: resetWorkerPassword
      tags: [dispatcher]
      summary: Reset a password and revoke the account's sessions
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordReset' } } }
      responses: { '204': { description: 'No content' }, default: { $ref: '#/components/responses/Problem' } }

  /dispatch/workers/{id}/pings:
    get:
      operationId: listWorkerPings
      tags: [dispatcher]
      summary: List a worker's positions of one day, oldest first
      parameters: [{ $ref: '#/components/parameters/Id' }, { $ref: '#/components/parameters/Day' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkerLocationList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/workers/{id}/rejected-changes:
    get:
      operationId: listRejectedChanges
      tags: [dispatcher]
      summary: List a worker's rejected changes
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/RejectedChangeList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/rejected-changes/{id}/file:
    get:
      operationId: getRejectedFile
      tags: [dispatcher]
      summary: Download the image of a rejected upload
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { description: OK, content: { 'image/*': { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/jobs:
    get:
      operationId: listJobs
      tags: [dispatcher]
      summary: Search jobs, latest scheduled start first
      parameters:
        - { $ref: '#/components/parameters/JobSearch' }
        - { $ref: '#/components/parameters/JobStatusFilter' }
        - { $ref: '#/components/parameters/JobAssigneeFilter' }
        - { $ref: '#/components/parameters/JobUnassignedFilter' }
        - { $ref: '#/components/parameters/JobFromDate' }
        - { $ref: '#/components/parameters/JobToDate' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobPage' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createJob
      tags: [dispatcher]
      summary: Create a job
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JobCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/DispatchJob' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/jobs/{id}:
    get:
      operationId: getJob
      tags: [dispatcher]
      summary: Get a whole job
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DispatchJob' } } }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateJob
      tags: [dispatcher]
      summary: Edit, assign, reschedule, cancel, reopen or complete a job
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/JobUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DispatchJob' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/jobs/{id}/fields/{key}:
    put:
      operationId: setJobFieldValue
      tags: [dispatcher]
      summary: Set a field value
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { name: key, in: path, required: true, schema: { type: string } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FieldValueUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FieldValue' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/jobs/{id}/notes:
    post:
      operationId: createJobNote
      tags: [dispatcher]
      summary: Add a note to a job's log
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NoteCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/ProgressReport' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/job-imports:
    post:
      operationId: importJobs
      x-handler-validates-body: true
      x-max-body-mib: 20
      tags: [dispatcher]
      summary: Preview or import a CSV file of at most 20 MiB
      description: All new rows are imported, or none. Rows that were imported before are skipped.
      parameters:
        - { name: isPreview, in: query, schema: { type: boolean } }
        - { name: dateOrder, in: query, schema: { type: string, enum: [day_first, month_first] } }
      requestBody: { required: true, content: { text/csv: { schema: { type: string, format: binary } } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/JobImport' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/job-exports:
    get:
      operationId: exportJobs
      tags: [dispatcher]
      summary: Export jobs as CSV
      parameters:
        - { $ref: '#/components/parameters/JobSearch' }
        - { $ref: '#/components/parameters/JobStatusFilter' }
        - { $ref: '#/components/parameters/JobAssigneeFilter' }
        - { $ref: '#/components/parameters/JobUnassignedFilter' }
        - { $ref: '#/components/parameters/JobFromDate' }
        - { $ref: '#/components/parameters/JobToDate' }
      responses:
        '200': { description: OK, content: { text/csv: { schema: { type: string, format: binary } } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/board:
    get:
      operationId: getBoard
      tags: [dispatcher]
      summary: Get one day's schedule
      parameters: [{ $ref: '#/components/parameters/Day' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Board' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/activity:
    get:
      operationId: listActivity
      tags: [dispatcher]
      summary: List recent activity
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/ActivityList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/field-definitions:
    get:
      operationId: listFieldDefinitions
      tags: [dispatcher]
      summary: List field definitions
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FieldDefinitionList' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createFieldDefinition
      tags: [dispatcher]
      summary: Create a field definition
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FieldDefinitionCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/FieldDefinition' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/field-definitions/{id}:
    patch:
      operationId: updateFieldDefinition
      tags: [dispatcher]
      summary: Change or archive a field definition
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FieldDefinitionUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/FieldDefinition' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/price-list-items:
    get:
      operationId: listPriceListItems
      tags: [dispatcher]
      summary: List the price list
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PriceListItemList' } } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPriceListItem
      tags: [dispatcher]
      summary: Add a price list item
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PriceListItemCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/PriceListItem' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/price-list-items/{id}:
    patch:
      operationId: updatePriceListItem
      tags: [dispatcher]
      summary: Change a price list item
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PriceListItemUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/PriceListItem' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePriceListItem
      tags: [dispatcher]
      summary: Delete a price list item
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses: { '204': { description: 'No content' }, default: { $ref: '#/components/responses/Problem' } }

  /dispatch/documents:
    get:
      operationId: listDocuments
      tags: [dispatcher]
      summary: Search issued documents, newest first
      parameters:
        - name: q
          in: query
          description: Matches the number, the original number or the customer.
          schema: { type: string, maxLength: 500 }
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/DocumentKind' } }
        - { name: paymentState, in: query, schema: { $ref: '#/components/schemas/PaymentState' } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/DocumentPage' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/documents/{id}:
    get:
      operationId: getDocument
      tags: [dispatcher]
      summary: Get a document
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/documents/{id}/emails:
    post:
      operationId: sendDocumentEmail
      tags: [dispatcher]
      summary: Queue an email of an issued document
      description: '409 for a draft, or if the server has no mailer.'
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DocumentEmailCreate' } } }
      responses:
        '201':
          description: Created
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/documents/{id}/payment:
    put:
      operationId: setDocumentPayment
      tags: [dispatcher]
      summary: Record an issued invoice as paid, void or unpaid
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PaymentUpdate' } } }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/Document' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/locations:
    get:
      operationId: listLocations
      tags: [dispatcher]
      summary: List the latest position of each worker on shift
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkerLocationList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/towns:
    get:
      operationId: listTowns
      tags: [dispatcher]
      summary: List up to 200 towns in a bounding box, those with the most postcodes first
      parameters:
        - name: south
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: west
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
        - name: north
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: east
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: OK
          content: { application/json: { schema: { $ref: '#/components/schemas/TownList' } } }
        default: { $ref: '#/components/responses/Problem' }

  /dispatch/basemap:
    get:
      operationId: getBasemap
      tags: [dispatcher]
      summary: Download the PMTiles basemap; supports Range requests
      responses:
        '200':
          description: OK
          content: { application/octet-stream: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
    sessionCookie: { type: apiKey, in: cookie, name: fd_session }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 500 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 200, default: 50 } }
    Day:
      name: date
      in: query
      required: true
      description: A calendar day in the organization's time zone.
      schema: { type: string, format: date }
    JobSearch:
      name: q
      in: query
      description: Matches the job number, customer, address, town, postcode, phone or a document number.
      schema: { type: string, maxLength: 500 }
    JobStatusFilter:
      name: status
      in: query
      schema: { type: array, items: { $ref: '#/components/schemas/JobStatus' } }
    JobAssigneeFilter: { name: assigneeId, in: query, schema: { type: string, format: uuid } }
    JobUnassignedFilter: { name: isUnassigned, in: query, schema: { type: boolean } }
    JobFromDate:
      name: from
      in: query
      description: First scheduled day, in the organization's time zone.
      schema: { type: string, format: date }
    JobToDate:
      name: to
      in: query
      description: Last scheduled day, inclusive.
      schema: { type: string, format: date }
  responses:
    Problem:
      description: Problem details
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
  schemas:
    Problem:
      type: object
      description: RFC 9457 problem details.
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code:
          type: string
          description: Stable machine-readable cause, such as `invalid`, `not_found` or `epoch_changed`.
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }

    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string, description: 'Property path, such as `customerName`.' }
        message: { type: string }
    Health: { type: object, required: [status], properties: { status: { type: string, enum: [ok] } } }
    Role: { type: string, enum: [worker, dispatcher] }

    Worker:
      type: object
      required: [id, orgId, username, displayName, role, shortId, sharingLocation, isActive]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        username: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        shortId: { type: string, description: 'Unique in the organization; part of document numbers.' }
        sharingLocation: { type: boolean }
        isActive: { type: boolean }

    TeamMember:
      x-go-type: composedTeamMember
      allOf:
        - { $ref: '#/components/schemas/Worker' }
        - type: object
          required: [lastSyncAt, pendingCount, failedCount]
          properties:
            lastSyncAt: { type: string, format: date-time, nullable: true }
            pendingCount: { type: integer, description: 'As last reported by the phone.' }
            failedCount: { type: integer, description: 'As last reported by the phone.' }

    TeamMemberList:
      type: object
      required: [workers]
      properties:
        workers: { type: array, items: { $ref: '#/components/schemas/TeamMember' } }

    WorkerCreate:
      type: object
      additionalProperties: false
      required: [username, displayName, password, role]
      properties:
        username: { type: string, minLength: 1, maxLength: 500 }
        displayName: { type: string, minLength: 1, maxLength: 500 }
        password: { type: string, format: password, description: '8 characters to 72 bytes.' }
        role: { $ref: '#/components/schemas/Role' }

    WorkerUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { type: string, minLength: 1, maxLength: 500 }
        isActive: { type: boolean }

    PasswordReset:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { type: string, format: password, description: '8 characters to 72 bytes.' }

    Credentials:
      type: object
      required: [username, password]
      properties:
        username: { type: string }
        password: { type: string, format: password }
    RefreshRequest: { type: object, required: [refreshToken], properties: { refreshToken: { type: string } } }

    Session:
      type: object
      required: [accessToken, refreshToken, worker]
      properties:
        accessToken: { type: string, description: 'Valid for 15 minutes.' }
        refreshToken: { type: string, description: 'Valid for 60 days from its last use. It does not rotate.' }
        worker: { $ref: '#/components/schemas/Worker' }

    ConsoleSession:
      type: object
      required: [worker, hasBasemap]
      properties:
        worker: { $ref: '#/components/schemas/Worker' }
        hasBasemap: { type: boolean, description: 'Whether `BASEMAP_FILE` is set.' }

    Organization:
      type: object
      required:
        [
          id,
          name,
          country,
          currency,
          timeZone,
          defaultTaxRatePct,
          address,
          phone,
          taxId,
          paymentTerms,
          footer,
          signatureRequiredDefault,
          canSendEmail,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 500 }
        country: { type: string, description: 'ISO 3166-1 alpha-2 code.' }
        currency: { type: string, description: 'ISO 4217 code.' }
        timeZone: { type: string, description: 'IANA time zone name.' }
        defaultTaxRatePct: { type: string, description: 'Decimal from 0 to 100, at most 3 decimal places.' }
        address: { type: string, maxLength: 500 }
        phone: { type: string, maxLength: 500 }
        taxId: { type: string, maxLength: 500 }
        paymentTerms: { type: string, maxLength: 5000 }
        footer: { type: string, maxLength: 5000 }
        signatureRequiredDefault: { type: boolean, description: 'The `signature_required` value of new jobs.' }
        canSendEmail: { type: boolean, description: 'Whether the server has a mailer.' }

    OrganizationUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 500 }
        country: { type: string, description: 'ISO 3166-1 alpha-2 code.' }
        currency: { type: string, description: 'ISO 4217 code.' }
        timeZone: { type: string, description: 'IANA time zone name.' }
        defaultTaxRatePct: { type: string, description: 'Decimal from 0 to 100, at most 3 decimal places.' }
        address: { type: string, maxLength: 500 }
        phone: { type: string, maxLength: 500 }
        taxId: { type: string, maxLength: 500 }
        paymentTerms: { type: string, maxLength: 5000 }
        footer: { type: string, maxLength: 5000 }
        signatureRequiredDefault: { type: boolean, description: 'The `signature_required` value of new jobs.' }
    FieldType: { type: string, enum: [text, number, date, picklist, checkbox] }

    FieldDefinition:
      type: object
      required: [id, orgId, key, label, type, options, required, maxLength, position, isArchived]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        key: { type: string }
        label: { type: string }
        type: { $ref: '#/components/schemas/FieldType' }
        options: { type: array, items: { type: string } }
        required: { type: boolean }
        maxLength: { type: integer, nullable: true }
        position: { type: integer, description: 'Sort order in forms.' }
        isArchived: { type: boolean, description: 'An archived field leaves the forms; its recorded values stay.' }

    FieldDefinitionList:
      type: object
      required: [fieldDefinitions]
      properties:
        fieldDefinitions: { type: array, items: { $ref: '#/components/schemas/FieldDefinition' } }

    FieldDefinitionCreate:
      type: object
      additionalProperties: false
      required: [key, label, type]
      properties:
        key: { type: string, pattern: '^[A-Za-z][A-Za-z0-9_-]{0,63}$' }
        label: { type: string, minLength: 1, maxLength: 500 }
        type: { $ref: '#/components/schemas/FieldType' }
        options: { type: array, maxItems: 1000, items: { type: string, minLength: 1, maxLength: 500 } }
        required: { type: boolean }
        maxLength: { type: integer, minimum: 1, maximum: 5000, nullable: true }

    FieldDefinitionUpdate:
      type: object
      description: '`key` and `type` never change, so recorded values keep their meaning.'
      additionalProperties: false
      properties:
        label: { type: string, minLength: 1, maxLength: 500 }
        options: { type: array, maxItems: 1000, items: { type: string, minLength: 1, maxLength: 500 } }
        required: { type: boolean }
        maxLength:
          type: integer
          minimum: 1
          maximum: 5000
          nullable: true
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        position: { type: integer, minimum: 0, maximum: 100000 }
        isArchived: { type: boolean }

    PriceListItem:
      type: object
      required: [id, description, unitPriceCents, taxRatePct]
      properties:
        id: { type: string, format: uuid }
        description: { type: string }
        unitPriceCents: { type: integer, format: int64 }
        taxRatePct:
          type: string
          description: Decimal from 0 to 100. Null means the default rate of the organization.
          nullable: true

    PriceListItemList:
      type: object
      required: [priceListItems]
      properties:
        priceListItems: { type: array, items: { $ref: '#/components/schemas/PriceListItem' } }

    PriceListItemCreate:
      type: object
      additionalProperties: false
      required: [description, unitPriceCents]
      properties:
        description: { type: string, minLength: 1, maxLength: 500 }
        unitPriceCents:
          type: integer
          format: int64
          minimum: 0
          maximum: 99999999
          description: In the minor unit of the currency.
        taxRatePct:
          type: string
          description: Decimal from 0 to 100. Null means the default rate of the organization.
          nullable: true

    PriceListItemUpdate:
      type: object
      additionalProperties: false
      properties:
        description: { type: string, minLength: 1, maxLength: 500 }
        unitPriceCents:
          type: integer
          format: int64
          minimum: 0
          maximum: 99999999
          description: In the minor unit of the currency.
        taxRatePct:
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
          type: string
          description: Decimal from 0 to 100. Null means the default rate of the organization.
          nullable: true
    JobStatus: { type: string, enum: [assigned, en_route, on_site, paused, completed, cancelled] }

    JobHeader:
      type: object
      description: A job without its child records.
      required:
        [
          id,
          orgId,
          assigneeId,
          number,
          customerName,
          contactPhone,
          contactEmail,
          address,
          town,
          postcode,
          lat,
          lng,
          description,
          scheduledStart,
          durationMin,
          status,
          createdInField,
          completedAt,
          updatedAt,
          version,
          dispatchVersion,
        ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        assigneeId: { type: string, format: uuid, nullable: true }
        number: { type: string, description: 'Assigned by the server, such as J-1042.' }
        customerName: { type: string }
        contactPhone: { type: string, nullable: true }
        contactEmail: { type: string, nullable: true }
        address: { type: string }
        town: { type: string, nullable: true }
        postcode: { type: string, nullable: true }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        description: { type: string }
        scheduledStart: { type: string, format: date-time }
        durationMin: { type: integer }
        status: { $ref: '#/components/schemas/JobStatus' }
        createdInField: { type: boolean }
        completedAt:
          type: string
          format: date-time
          description: When the work was completed, not when it synced.
          nullable: true
        updatedAt: { type: string, format: date-time }
        version: { type: integer, description: 'Increases with every change to the job or a child record.' }
        dispatchVersion:
          type: integer
          description: The `version` of the latest change by a dispatcher; 0 if there was none.

    Job:
      x-go-type: composedJob
      allOf:
        - { $ref: '#/components/schemas/JobHeader' }
        - type: object
          required: [fieldValues, reports, photos, signatures, documents]
          properties:
            fieldValues: { type: array, items: { $ref: '#/components/schemas/FieldValue' } }
            reports:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/ProgressReport' }
            photos:
              type: array
              description: Oldest first, without deleted photos.
              items: { $ref: '#/components/schemas/Photo' }
            signatures:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/Signature' }
            documents:
              type: array
              description: Oldest first.
              items: { $ref: '#/components/schemas/Document' }

    JobDelivery:
      type: object
      required: [assigneeName, isOnPhone]
      properties:
        assigneeName: { type: string, nullable: true }
        isOnPhone:
          type: boolean
          description: Whether the assignee's phone has confirmed the latest change by a dispatcher. False if the job is unassigned.

    JobSummary:
      x-go-type: composedJobSummary
      allOf:
        - { $ref: '#/components/schemas/JobHeader' }
        - { $ref: '#/components/schemas/JobDelivery' }
        - { type: object, required: [rejectedChangeCount], properties: { rejectedChangeCount: { type: integer } } }

    DispatchJob:
      x-go-type: composedDispatchJob
      allOf:
        - { $ref: '#/components/schemas/Job' }
        - { $ref: '#/components/schemas/JobDelivery' }
        - type: object
          required: [rejectedChanges]
          properties:
            rejectedChanges: { type: array, items: { $ref: '#/components/schemas/RejectedChange' } }

    JobPage:
      type: object
      required: [jobs, nextCursor]
      properties:
        jobs: { type: array, items: { $ref: '#/components/schemas/JobSummary' } }
        nextCursor:
          type: string
          description: Pass as `cursor` for the next page; null on the last page.
          nullable: true

    Board:
      type: object
      required: [jobs, unassignedJobs, hasMoreUnassignedJobs]
      properties:
        jobs:
          type: array
          description: Assigned jobs that overlap the day.
          items: { $ref: '#/components/schemas/JobSummary' }
        unassignedJobs:
          type: array
          description: The first 200 active unassigned jobs of any day, by scheduled start.
          items: { $ref: '#/components/schemas/JobSummary' }
        hasMoreUnassignedJobs: { type: boolean }

    JobDetails:
      type: object
      description: The payload of a `job` `create` entry.
      required: [customerName, address, scheduledStart, durationMin]
      properties:
        customerName: { type: string, minLength: 1, maxLength: 500 }
        contactPhone: { type: string, maxLength: 500, nullable: true }
        contactEmail: { type: string, maxLength: 500, nullable: true }
        address: { type: string, minLength: 1, maxLength: 500 }
        town: { type: string, maxLength: 500, nullable: true }
        postcode: { type: string, maxLength: 500, nullable: true }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        description: { type: string, maxLength: 5000 }
        scheduledStart: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 1, maximum: 10080 }

    JobCreate:
      type: object
      additionalProperties: false
      required: [customerName, address, scheduledStart, durationMin]
      properties:
        customerName: { type: string, minLength: 1, maxLength: 500 }
        contactPhone: { type: string, maxLength: 500, nullable: true }
        contactEmail: { type: string, maxLength: 500, nullable: true }
        address: { type: string, minLength: 1, maxLength: 500 }
        town: { type: string, maxLength: 500, nullable: true }
        postcode: { type: string, maxLength: 500, nullable: true }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
        description: { type: string, maxLength: 5000 }
        scheduledStart: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 1, maximum: 10080 }
        assigneeId: { type: string, format: uuid, nullable: true }
        fieldValues: { type: array, items: { $ref: '#/components/schemas/FieldValueCreate' } }

    FieldValueCreate:
      type: object
      required: [fieldKey, value]
      properties:
        fieldKey: { type: string }
        value: { type: string, maxLength: 5000, nullable: true }

    JobUpdate:
      type: object
      additionalProperties: false
      properties:
        customerName: { type: string, minLength: 1, maxLength: 500 }
        contactPhone:
          type: string
          maxLength: 500
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        contactEmail:
          type: string
          maxLength: 500
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        address: { type: string, minLength: 1, maxLength: 500 }
        town:
          type: string
          maxLength: 500
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        postcode:
          type: string
          maxLength: 500
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          nullable: true
          x-go-type: nullable.Nullable[float64]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        description: { type: string, maxLength: 5000 }
        scheduledStart: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 1, maximum: 10080 }
        assigneeId:
          type: string
          format: uuid
          nullable: true
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        status: { type: string, enum: [assigned, completed, cancelled] }

    NoteCreate:
      type: object
      additionalProperties: false
      required: [note]
      properties:
        note: { type: string, minLength: 1, maxLength: 1000 }

    FieldValue:
      type: object
      required: [jobId, fieldKey, value, updatedAt]
      properties:
        jobId: { type: string, format: uuid }
        fieldKey: { type: string }
        value:
          type: string
          description: A number is a plain decimal, a date is `YYYY-MM-DD`, a checkbox is `true` or `false`.
          nullable: true
        updatedAt: { type: string, format: date-time }

    FieldValueUpdate:
      type: object
      additionalProperties: false
      required: [value]
      properties:
        value: { type: string, maxLength: 5000, nullable: true }

    ProgressReport:
      type: object
      required:
        [id, jobId, authorId, authorName, authorRole, note, statusFrom, statusTo, createdAt, lat, lng, isApplied]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        authorName: { type: string }
        authorRole: { $ref: '#/components/schemas/Role' }
        note: { type: string }
        statusFrom: { $ref: '#/components/schemas/JobStatus' }
        statusTo: { allOf: [{ $ref: '#/components/schemas/JobStatus' }], nullable: true }
        createdAt: { type: string, format: date-time }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        isApplied: { type: boolean, description: 'False if the status change in this report was rejected.' }

    Photo:
      type: object
      required: [id, jobId, authorId, caption, takenAt, remotePath]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        caption: { type: string, nullable: true }
        takenAt: { type: string, format: date-time }
        remotePath:
          type: string
          description: Path of the image on this API; null until the upload arrives.
          nullable: true

    PhotoUpload:
      type: object
      required: [id, file]
      properties:
        id: { type: string, format: uuid }
        takenAt: { type: string, format: date-time }
        caption: { type: string, maxLength: 500 }
        file: { type: string, format: binary, description: 'JPEG or PNG, at most 10 MiB and 40 megapixels.' }

    Signature:
      type: object
      required: [id, jobId, authorId, signerName, signedAt, remotePath]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        signerName: { type: string }
        signedAt: { type: string, format: date-time }
        remotePath: { type: string, description: 'Path of the PNG on this API.' }

    SignatureUpload:
      type: object
      required: [id, signerName, file]
      properties:
        id: { type: string, format: uuid }
        signerName: { type: string, minLength: 1, maxLength: 500 }
        signedAt: { type: string, format: date-time }
        file: { type: string, format: binary, description: 'PNG, at most 10 MiB and 40 megapixels.' }
    DocumentKind: { type: string, enum: [quote, invoice] }
    DocumentState: { type: string, enum: [draft, issued, converted] }
    EmailState: { type: string, enum: [queued, sent, failed] }
    PaymentState: { type: string, enum: [unpaid, paid, void] }

    LineItem:
      type: object
      required: [id, description, quantity, unitPriceCents, taxRatePct]
      properties:
        id: { type: string, format: uuid }
        description: { type: string, minLength: 1, maxLength: 500 }
        quantity: { type: string, description: 'Decimal over 0 and up to 99999, at most 3 decimal places.' }
        unitPriceCents:
          type: integer
          format: int64
          minimum: 0
          maximum: 99999999
          description: In the minor unit of the currency.
        taxRatePct: { type: string, description: 'Decimal from 0 to 100, at most 3 decimal places.' }

    DocumentIssuer:
      type: object
      description: The organization's details when the document was issued.
      required: [name, address, phone, taxId, paymentTerms, footer]
      properties:
        name: { type: string }
        address: { type: string }
        phone: { type: string }
        taxId: { type: string }
        paymentTerms: { type: string }
        footer: { type: string }

    DocumentCustomer:
      type: object
      description: The customer's details when the document was issued.
      required: [name, address, town, postcode, phone, email]
      properties:
        name: { type: string }
        address: { type: string }
        town: { type: string, nullable: true }
        postcode: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        email: { type: string, nullable: true }

    Document:
      type: object
      description: '`paymentState` is set on issued invoices only. Amounts are in the minor unit of `currency`.'
      required:
        [
          id,
          jobId,
          authorId,
          kind,
          number,
          originalNumber,
          state,
          currency,
          subtotal,
          tax,
          total,
          lineItems,
          issuedAt,
          sourceQuoteId,
          issuer,
          customer,
          recipientEmail,
          emailState,
          paymentState,
          needsReview,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DocumentKind' }
        number: { type: string, description: 'Null for a draft.', nullable: true }
        originalNumber:
          type: string
          description: The number that the phone issued, if the server corrected it.
          nullable: true
        state: { $ref: '#/components/schemas/DocumentState' }
        currency: { type: string }
        subtotal: { type: integer, format: int64 }
        tax: { type: integer, format: int64 }
        total: { type: integer, format: int64 }
        lineItems: { type: array, items: { $ref: '#/components/schemas/LineItem' } }
        issuedAt: { type: string, format: date-time, nullable: true }
        sourceQuoteId: { type: string, format: uuid, nullable: true }
        issuer: { allOf: [{ $ref: '#/components/schemas/DocumentIssuer' }], nullable: true }
        customer: { allOf: [{ $ref: '#/components/schemas/DocumentCustomer' }], nullable: true }
        recipientEmail: { type: string, nullable: true }
        emailState: { allOf: [{ $ref: '#/components/schemas/EmailState' }], nullable: true }
        paymentState: { allOf: [{ $ref: '#/components/schemas/PaymentState' }], nullable: true }
        needsReview:
          type: boolean
          description: True if it was issued after its draft was deleted or issued with other content.
        createdAt: { type: string, format: date-time }

    DocumentSummary:
      type: object
      required:
        [
          id,
          jobId,
          jobNumber,
          customerName,
          authorName,
          kind,
          number,
          originalNumber,
          state,
          currency,
          total,
          issuedAt,
          recipientEmail,
          emailState,
          paymentState,
          needsReview,
        ]
      properties:
        id: { type: string, format: uuid }
        jobId: { type: string, format: uuid }
        jobNumber: { type: string }
        customerName: { type: string }
        authorName: { type: string }
        kind: { $ref: '#/components/schemas/DocumentKind' }
        number: { type: string }
        originalNumber: { type: string, nullable: true }
        state: { $ref: '#/components/schemas/DocumentState' }
        currency: { type: string }
        total: { type: integer, format: int64 }
        issuedAt: { type: string, format: date-time }
        recipientEmail: { type: string, nullable: true }
        emailState: { allOf: [{ $ref: '#/components/schemas/EmailState' }], nullable: true }
        paymentState: { allOf: [{ $ref: '#/components/schemas/PaymentState' }], nullable: true }
        needsReview: { type: boolean }

    OutstandingTotal:
      type: object
      required: [currency, total, invoiceCount]
      properties:
        currency: { type: string }
        total: { type: integer, format: int64 }
        invoiceCount: { type: integer }

    DocumentPage:
      type: object
      required: [documents, nextCursor, outstanding]
      properties:
        documents: { type: array, items: { $ref: '#/components/schemas/DocumentSummary' } }
        nextCursor:
          type: string
          description: Pass as `cursor` for the next page; null on the last page.
          nullable: true
        outstanding:
          type: array
          description: Unpaid invoices of the whole organization, per currency.
          items: { $ref: '#/components/schemas/OutstandingTotal' }

    DocumentEmailCreate:
      type: object
      additionalProperties: false
      properties:
        recipientEmail:
          type: string
          maxLength: 500
          description: Defaults to the document's last recipient, then the customer's address.

    PaymentUpdate:
      type: object
      additionalProperties: false
      required: [paymentState]
      properties:
        paymentState: { $ref: '#/components/schemas/PaymentState' }

    DocumentSequences:
      type: object
      description: The highest sequence that the worker has issued, per kind.
      required: [quote, invoice]
      properties:
        quote: { type: integer }
        invoice: { type: integer }

    SyncPage:
      type: object
      description: '`organization`, `fieldDefinitions` and `priceListItems` come together, on a full pull and when one of them changed.'
      required: [cursor, epoch, hasMore, isFullSync, startsFullSync, serverTime, jobs, removedJobIds, documentSequences]
      properties:
        cursor: { type: string, description: 'Opaque. Pass as `since` in the next pull and as `cursor` in a push.' }
        epoch: { type: string, description: 'Changes when the operator runs `rotate-sync-epoch`.' }
        hasMore: { type: boolean }
        isFullSync: { type: boolean, description: 'True on every page of a full pull.' }
        startsFullSync: { type: boolean, description: 'True on the first page of a full pull.' }
        serverTime: { type: string, format: date-time }
        jobs: { type: array, items: { $ref: '#/components/schemas/Job' } }
        removedJobIds: { type: array, items: { type: string, format: uuid } }
        documentSequences: { $ref: '#/components/schemas/DocumentSequences' }
        organization: { $ref: '#/components/schemas/Organization' }
        fieldDefinitions: { type: array, items: { $ref: '#/components/schemas/FieldDefinition' } }
        priceListItems: { type: array, items: { $ref: '#/components/schemas/PriceListItem' } }
    OutboxEntity: { type: string, enum: [job, fieldValue, progressReport, document, photo] }
    OutboxOperation: { type: string, enum: [create, update, delete] }

    OutboxEntry:
      type: object
      required: [id, entity, recordId, op, payload, createdAt]
      properties:
        id: { type: string, format: uuid }
        entity: { $ref: '#/components/schemas/OutboxEntity' }
        recordId: { type: string, format: uuid, description: "The record's id; the job's id for `fieldValue`." }
        op: { $ref: '#/components/schemas/OutboxOperation' }
        payload:
          x-go-type: json.RawMessage
          anyOf:
            - { $ref: '#/components/schemas/JobDetails' }
            - { $ref: '#/components/schemas/JobChangesPayload' }
            - { $ref: '#/components/schemas/FieldValuePayload' }
            - { $ref: '#/components/schemas/ProgressReportPayload' }
            - { $ref: '#/components/schemas/DocumentPayload' }
            - { $ref: '#/components/schemas/PhotoPayload' }
        createdAt: { type: string, format: date-time }

    JobChangesPayload:
      type: object
      required: [changes]
      properties:
        changes:
          type: object
          description: Keyed by a property of JobDetails.
          additionalProperties: { $ref: '#/components/schemas/PropertyChange' }

    PropertyChange:
      type: object
      required: [oldValue, newValue]
      properties:
        oldValue: { nullable: true }
        newValue: { nullable: true }

    FieldValuePayload:
      type: object
      required: [jobId, fieldKey, value, updatedAt]
      properties:
        jobId: { type: string, format: uuid }
        fieldKey: { type: string }
        value: { type: string, maxLength: 5000, nullable: true }
        updatedAt: { type: string, format: date-time }

    ProgressReportPayload:
      type: object
      required: [jobId, note, statusFrom, createdAt]
      properties:
        jobId: { type: string, format: uuid }
        note: { type: string, maxLength: 1000, description: 'May be empty only with `statusTo`.' }
        statusFrom: { $ref: '#/components/schemas/JobStatus' }
        statusTo: { allOf: [{ $ref: '#/components/schemas/JobStatus' }], nullable: true }
        createdAt: { type: string, format: date-time }
        lat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        lng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }

    DocumentPayload:
      type: object
      description: A `delete` needs only `jobId`. `issuer` and `customer` are what the customer saw at issue; they default to the current details.
      required: [jobId]
      properties:
        jobId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/DocumentKind' }
        number: { type: string, nullable: true }
        state: { $ref: '#/components/schemas/DocumentState' }
        currency: { type: string }
        lineItems: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/LineItem' } }
        issuedAt: { type: string, format: date-time, nullable: true }
        sourceQuoteId: { type: string, format: uuid, nullable: true }
        recipientEmail: { type: string, maxLength: 500, nullable: true }
        issuer: { $ref: '#/components/schemas/DocumentIssuer' }
        customer: { $ref: '#/components/schemas/DocumentCustomer' }

    PhotoPayload:
      type: object
      required: [jobId]
      properties:
        jobId: { type: string, format: uuid }
        caption: { type: string, maxLength: 500, nullable: true }

    OutboxBatch:
      type: object
      required: [entries]
      properties:
        cursor:
          type: string
          description: A cursor of another epoch applies nothing and gets 412.
          nullable: true
        entries:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/OutboxEntry' }
          x-go-type: '[]json.RawMessage'

    RejectionReason:
      type: string
      enum: [status_conflict, reassigned, stale_value, job_closed, document_locked, photo_limit, not_found, invalid]

    OutboxResult:
      type: object
      required: [id, result, statusCode]
      properties:
        id: { type: string }
        result: { type: string, enum: [accepted, rejected] }
        statusCode:
          type: integer
          description: '200 if accepted; 409 for a conflict, 422 for `invalid`, 404 for `not_found`.'
        reason: { $ref: '#/components/schemas/RejectionReason' }
        detail: { type: string, description: 'Names the invalid property.' }
        serverVersion: { type: integer, description: "The job's version after the batch." }
        documentNumber: { type: string, description: 'The stored number of an issued document.' }

    OutboxResults:
      type: object
      required: [results]
      properties:
        results:
          type: array
          description: In the order of the entries.
          items: { $ref: '#/components/schemas/OutboxResult' }

    RejectedChange:
      type: object
      required: [id, jobId, workerId, workerName, entity, op, payload, reason, remotePath, createdAt, receivedAt]
      properties:
        id: { type: string, format: uuid, description: 'The id of the outbox entry or upload.' }
        jobId:
          type: string
          format: uuid
          description: Null if the job does not exist in the organization.
          nullable: true
        workerId: { type: string, format: uuid }
        workerName: { type: string }
        entity: { type: string, description: 'An OutboxEntity, or `signature`.' }
        op: { type: string }
        payload: { type: object, additionalProperties: true, x-go-type: json.RawMessage }
        reason: { $ref: '#/components/schemas/RejectionReason' }
        remotePath: { type: string, description: 'Path of the image of a rejected upload.', nullable: true }
        createdAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }

    RejectedChangeList:
      type: object
      required: [rejectedChanges]
      properties:
        rejectedChanges:
          type: array
          description: The latest 200, newest first.
          items: { $ref: '#/components/schemas/RejectedChange' }

    Activity:
      type: object
      required: [id, kind, jobId, jobNumber, customerName, actorName, occurredAt]
      properties:
        id: { type: string }
        kind:
          type: string
          enum:
            [job_created, status_changed, note_added, photo_added, signature_added, document_issued, change_rejected]
        jobId: { type: string, format: uuid }
        jobNumber: { type: string }
        customerName: { type: string }
        actorName: { type: string }
        occurredAt: { type: string, format: date-time }
        statusFrom: { $ref: '#/components/schemas/JobStatus' }
        statusTo: { $ref: '#/components/schemas/JobStatus' }
        note: { type: string }
        signerName: { type: string }
        documentNumber: { type: string }
        total: { type: integer, format: int64 }
        currency: { type: string }

    ActivityList:
      type: object
      required: [activities]
      properties:
        activities:
          type: array
          description: The latest 50, newest first.
          items: { $ref: '#/components/schemas/Activity' }

    JobImportError:
      type: object
      required: [row, column, message]
      properties:
        row: { type: integer, description: 'Row number in the file, from 1.' }
        column: { type: string, description: 'The header as written in the file.' }
        message: { type: string }

    JobImportRow:
      type: object
      required: [row, job, assigneeName, isDuplicate]
      properties:
        row: { type: integer }
        job: { $ref: '#/components/schemas/JobDetails' }
        assigneeName: { type: string, nullable: true }
        isDuplicate: { type: boolean }

    JobImportColumn:
      type: object
      required: [header, property]
      properties:
        header: { type: string }
        property: { type: string, description: 'Null if the column is ignored.', nullable: true }

    JobImport:
      type: object
      required: [isImported, newCount, duplicateCount, errorCount, ambiguousDate, columns, errors, rows]
      properties:
        isImported:
          type: boolean
          description: False for a preview, and whenever there is an error or an ambiguous date.
        newCount: { type: integer }
        duplicateCount: { type: integer }
        errorCount: { type: integer }
        ambiguousDate:
          type: string
          description: A cell whose day and month order is ambiguous. Repeat the request with `dateOrder`.
          nullable: true
        columns: { type: array, items: { $ref: '#/components/schemas/JobImportColumn' } }
        errors:
          type: array
          description: The first 200.
          items: { $ref: '#/components/schemas/JobImportError' }
        rows:
          type: array
          description: The first 100 valid rows.
          items: { $ref: '#/components/schemas/JobImportRow' }

    Town:
      type: object
      required: [town, lat, lng]
      properties:
        town: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }

    TownList:
      type: object
      required: [towns]
      properties:
        towns: { type: array, items: { $ref: '#/components/schemas/Town' } }

    PostcodeLookup:
      type: object
      required: [town, lat, lng, towns]
      properties:
        town: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        towns:
          type: array
          description: Every town that has this postcode.
          items: { $ref: '#/components/schemas/Town' }

    LocationPing:
      type: object
      required: [id, lat, lng, accuracyM, recordedAt]
      properties:
        id: { type: string, format: uuid }
        workerId: { type: string, format: uuid, description: 'Ignored; the access token decides.' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        accuracyM: { type: number, format: double, minimum: 0 }
        recordedAt: { type: string, format: date-time }
        batteryPct: { type: integer, minimum: 0, maximum: 100, nullable: true }

    PingBatchResult:
      type: object
      required: [skippedCount]
      properties:
        skippedCount: { type: integer, description: 'The number of invalid pings.' }

    LocationSharing:
      type: object
      required: [sharingLocation]
      properties:
        sharingLocation: { type: boolean }

    WorkerLocation:
      type: object
      required: [workerId, lat, lng, accuracyM, recordedAt, batteryPct]
      properties:
        workerId: { type: string, format: uuid }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        accuracyM: { type: number, format: double }
        recordedAt: { type: string, format: date-time }
        batteryPct: { type: integer, nullable: true }

    WorkerLocationList:
      type: object
      required: [locations]
      properties:
        locations: { type: array, items: { $ref: '#/components/schemas/WorkerLocation' } }

    EventAuthentication:
      type: object
      description: The first WebSocket frame of a client that has no session cookie.
      required: [accessToken]
      properties:
        accessToken: { type: string }

    Event:
      type: object
      description: '`ready` follows authentication and `heartbeat` comes every 30 seconds. `sync` asks a worker to pull, and a dispatcher to reload everything. Only dispatchers get `job` (`jobId`), `worker` (`workerId`: account, sharing or sync state), `location` and `organization`.'
      required: [type]
      properties:
        type: { type: string, enum: [ready, heartbeat, sync, job, worker, location, organization] }
        jobId: { type: string, format: uuid }
        workerId: { type: string, format: uuid }
        location: { $ref: '#/components/schemas/WorkerLocation' }
