openapi: 3.0.3
info:
  title: Dito API
  version: 1.0.0
paths:
  /actions/resolve:
    post:
      operationId: resolveAction
      tags:
      - actions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ActionResolution'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/messages:
    get:
      operationId: listChatMessages
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessagePage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createChatMessage
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateChatMessageRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatMessage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: clearChatMessages
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/suggestions:
    get:
      operationId: listChatSuggestions
      tags:
      - assistant
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChatSuggestions'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/transcribe:
    post:
      operationId: transcribeRecording
      tags:
      - assistant
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/RecordingRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transcript'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: sendCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '202':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /balances:
    get:
      operationId: getBalances
      tags:
      - balances
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BalanceSummary'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards:
    get:
      operationId: listCards
      tags:
      - cards
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardList'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: linkCard
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkCardRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /cards/{id}:
    delete:
      operationId: removeCard
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contacts:
    get:
      operationId: listContacts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactPage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createContact
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateContactRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contacts/{id}:
    get:
      operationId: getContact
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateContact
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateContactRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: removeContact
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contacts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /contacts/lookup:
    post:
      operationId: lookUpHandle
      tags:
      - contacts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandleQueryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HandleOwner'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /countries:
    get:
      operationId: listCountries
      tags:
      - countries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Country'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /currencies:
    get:
      operationId: listCurrencies
      tags:
      - currencies
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CurrencyRate'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deletion-request:
    get:
      operationId: getDeletion
      tags:
      - deletion-request
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: requestDeletion
      tags:
      - deletion-request
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: withdrawDeletionRequest
      tags:
      - deletion-request
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Deletion'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deposits:
    post:
      operationId: createDeposit
      tags:
      - deposits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCardPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /deposits/preview:
    post:
      operationId: previewDeposit
      tags:
      - deposits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /home:
    get:
      operationId: getHome
      tags:
      - home
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /kyc:
    get:
      operationId: getVerification
      tags:
      - kyc
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: submitIdentity
      tags:
      - kyc
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SubmitIdentityRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Verification'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /limits:
    get:
      operationId: getLimits
      tags:
      - limits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Limits'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateMeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notification-settings:
    get:
      operationId: getNotificationSettings
      tags:
      - notification-settings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateNotificationSettings
      tags:
      - notification-settings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedNotificationSettingsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix:
    get:
      operationId: getPixOverview
      tags:
      - pix
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixOverview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/keys/detect:
    post:
      operationId: detectPixKey
      tags:
      - pix
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DetectPixKeyRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixKeyCandidates'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/parse:
    post:
      operationId: parsePix
      tags:
      - pix
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ParsePixRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixParse'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/parse/{id}:
    get:
      operationId: getPixParse
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pix
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixParse'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/payments:
    post:
      operationId: createPixPayment
      tags:
      - pix
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePixPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/payments/{id}:
    get:
      operationId: getPixReceipt
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pix
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixReceipt'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/payments/{id}/note:
    put:
      operationId: updatePixNote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - pix
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdatePixNoteRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixReceipt'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/payments/preview:
    post:
      operationId: previewPixPayment
      tags:
      - pix
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewPixPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /pix/setup:
    post:
      operationId: completePixSetup
      tags:
      - pix
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompletePixSetupRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixSetup'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /proposals/{id}/cancel:
    post:
      operationId: cancelProposal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - proposals
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Proposal'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /push-tokens:
    post:
      operationId: registerPushToken
      tags:
      - push-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterPushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /quotes:
    post:
      operationId: createQuote
      tags:
      - quotes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateQuoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring:
    get:
      operationId: listSchedules
      tags:
      - recurring
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleList'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createSchedule
      tags:
      - recurring
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateScheduleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/{id}:
    get:
      operationId: getSchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteSchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/{id}/dismiss:
    post:
      operationId: dismissScheduleFailure
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/{id}/pause:
    post:
      operationId: pauseSchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/{id}/resume:
    post:
      operationId: resumeSchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Schedule'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/{id}/retry:
    post:
      operationId: retrySchedule
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/{id}/retry/preview:
    post:
      operationId: previewScheduleRetry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/{id}/runs:
    get:
      operationId: listScheduleRuns
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleRunPage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recurring/preview:
    post:
      operationId: previewSchedule
      tags:
      - recurring
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewScheduleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests:
    get:
      operationId: listRequests
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: direction
        schema:
          enum:
          - incoming
          - outgoing
          type: string
          x-spec-enum-id: e8366c42fa26542f
          minLength: 1
      - in: query
        name: status
        schema:
          enum:
          - open
          - paid
          - declined
          - cancelled
          type: string
          x-spec-enum-id: f6b128abc1db5fbf
          minLength: 1
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyRequestPage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createRequest
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateMoneyRequestRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyRequest'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/{id}:
    get:
      operationId: getRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyRequest'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/{id}/cancel:
    post:
      operationId: cancelRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyRequest'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/{id}/decline:
    post:
      operationId: declineRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyRequest'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/{id}/pay:
    post:
      operationId: payRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PayMoneyRequestRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/{id}/preview:
    post:
      operationId: previewRequestPayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewRequestPaymentRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/{id}/remind:
    post:
      operationId: remindRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MoneyRequest'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /requests/preview:
    post:
      operationId: previewRequest
      tags:
      - requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewMoneyRequestRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /savings:
    get:
      operationId: getSavings
      tags:
      - savings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Savings'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /savings/deposits:
    post:
      operationId: createSavingsDeposit
      tags:
      - savings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSavingsMoveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /savings/deposits/preview:
    post:
      operationId: previewSavingsDeposit
      tags:
      - savings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewSavingsMoveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavingsPreview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /savings/history:
    get:
      operationId: getSavingsHistory
      parameters:
      - in: query
        name: period
        schema:
          enum:
          - month
          - quarter
          - year
          type: string
          x-spec-enum-id: df0985230f19eef0
          default: month
          minLength: 1
      tags:
      - savings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavingsHistory'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /savings/terms/accept:
    post:
      operationId: acceptSavingsTerms
      tags:
      - savings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Savings'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /savings/withdrawals:
    post:
      operationId: createSavingsWithdrawal
      tags:
      - savings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateSavingsMoveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /savings/withdrawals/preview:
    post:
      operationId: previewSavingsWithdrawal
      tags:
      - savings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewSavingsMoveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavingsPreview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions:
    get:
      operationId: listSessions
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DeviceSession'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sessions/{id}:
    delete:
      operationId: revokeSession
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sessions
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits:
    post:
      operationId: createContactSplit
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateContactSplitRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /splits/preview:
    post:
      operationId: previewContactSplit
      tags:
      - splits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewContactSplitRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SplitPreview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs:
    get:
      operationId: listTabs
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - tabs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabList'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createTab
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTabRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tab'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}:
    get:
      operationId: getTab
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tab'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/entries:
    get:
      operationId: listTabEntries
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntrySummaryPage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/entries/{entryId}:
    get:
      operationId: getTabEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/entries/{entryId}/delete:
    post:
      operationId: deleteTabEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/entries/{entryId}/restore:
    post:
      operationId: restoreTabEntry
      parameters:
      - in: path
        name: entryId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/events:
    get:
      operationId: listTabEvents
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: entryId
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEventPage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/expenses:
    post:
      operationId: createExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/expenses/{expenseId}:
    put:
      operationId: updateExpense
      parameters:
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/expenses/{expenseId}/accept:
    post:
      operationId: acceptShare
      parameters:
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/expenses/{expenseId}/dispute:
    post:
      operationId: disputeShare
      parameters:
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisputeShareRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/expenses/preview:
    post:
      operationId: previewExpense
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewExpenseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SplitPreview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/members:
    post:
      operationId: addTabMembers
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddMembersRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tab'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/members/{memberId}/remove:
    post:
      operationId: removeTabMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/plan:
    get:
      operationId: getSettlementPlan
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SettlementPlan'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/rename:
    post:
      operationId: renameTab
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenameTabRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tab'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/repayments:
    post:
      operationId: recordRepayment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecordRepaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TabEntry'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/requests:
    post:
      operationId: requestSettlement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ActionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SettlementPlan'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/settlements:
    post:
      operationId: settleTab
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SettleTabRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tab'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tabs/{id}/settlements/preview:
    post:
      operationId: previewSettlement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tabs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewSettlementRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SettlementPreview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions:
    get:
      operationId: listTransactions
      parameters:
      - in: query
        name: currency
        schema:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
          minLength: 1
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          enum:
          - pending
          - completed
          - failed
          - cancelled
          type: string
          x-spec-enum-id: aa4abb6f2204bbbc
          minLength: 1
      - in: query
        name: type
        schema:
          type: array
          items:
            enum:
            - deposit
            - send
            - receive
            - exchange
            - pix
            - savings_in
            - savings_out
            - interest
            - withdrawal
            - refund
            type: string
            x-spec-enum-id: be3ae181e24ee301
          maxItems: 10
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionPage'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createTransaction
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTransactionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/{id}:
    get:
      operationId: getTransaction
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionDetail'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/preview:
    post:
      operationId: previewTransaction
      tags:
      - transactions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewTransactionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transactions/statement:
    get:
      operationId: getStatement
      parameters:
      - in: query
        name: currency
        schema:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
          minLength: 1
      - in: query
        name: endDate
        schema:
          type: string
          format: date
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: startDate
        schema:
          type: string
          format: date
      - in: query
        name: status
        schema:
          enum:
          - pending
          - completed
          - failed
          - cancelled
          type: string
          x-spec-enum-id: aa4abb6f2204bbbc
          minLength: 1
      - in: query
        name: type
        schema:
          type: array
          items:
            enum:
            - deposit
            - send
            - receive
            - exchange
            - pix
            - savings_in
            - savings_out
            - interest
            - withdrawal
            - refund
            type: string
            x-spec-enum-id: be3ae181e24ee301
          maxItems: 10
      tags:
      - transactions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /withdrawals:
    post:
      operationId: createWithdrawal
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCardPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transaction'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /withdrawals/preview:
    post:
      operationId: previewWithdrawal
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardPaymentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Preview'
          description: ''
        default:
          description: A refusal or failure
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    ActionRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
      required:
      - idempotencyKey
    ActionResolution:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        status:
          enum:
          - applied
          - cancelled
          type: string
          x-spec-enum-id: 38d67f42e61de722
        transaction:
          allOf:
          - $ref: '#/components/schemas/Transaction'
          nullable: true
      required:
      - status
      - transaction
    AddMembersRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        contactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - contactIds
      - idempotencyKey
    BalancePoint:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        date:
          type: string
          format: date
        balanceMinor:
          type: integer
      required:
      - balanceMinor
      - date
    BalanceSummary:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        balances:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        total:
          allOf:
          - $ref: '#/components/schemas/Money'
          nullable: true
      required:
      - balances
      - total
    Blocker:
      type: object
      description: Money that keeps the account open. `id` and `name` are a tab's
        or a transaction's.
      properties:
        kind:
          enum:
          - balance
          - savings
          - interest
          - tab
          - pending_payment
          type: string
          x-spec-enum-id: affcd3313a045a21
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        id:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
      required:
      - amountMinor
      - currency
      - id
      - kind
      - name
    Card:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        brand:
          enum:
          - visa
          - mastercard
          - amex
          - other
          type: string
          x-spec-enum-id: 8283d6eeaee2172e
        lastFour:
          type: string
        expiryMonth:
          type: integer
        expiryYear:
          type: integer
        isExpired:
          type: boolean
      required:
      - brand
      - expiryMonth
      - expiryYear
      - id
      - isExpired
      - lastFour
    CardList:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        cards:
          type: array
          items:
            $ref: '#/components/schemas/Card'
        isProviderAvailable:
          type: boolean
      required:
      - cards
      - isProviderAvailable
    CardPaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        cardId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
      required:
      - amountMinor
      - cardId
      - currency
    ChatAmountRow:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        label:
          type: string
        detail:
          type: string
        amountMinor:
          type: integer
          description: Negative for money that went out.
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        link:
          type: string
          nullable: true
          description: A route of the app.
      required:
      - amountMinor
      - currency
      - detail
      - label
      - link
    ChatLink:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        label:
          type: string
        path:
          type: string
          description: A route of the app.
      required:
      - label
      - path
    ChatMessage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        role:
          enum:
          - user
          - assistant
          type: string
          x-spec-enum-id: 2e2e12641bb6632e
        text:
          type: string
        kind:
          enum:
          - proposal
          - clarification
          - answer
          - unsupported
          - null
          type: string
          x-spec-enum-id: 3f6ce12733858675
          nullable: true
        topic:
          enum:
          - balance
          - transactions
          - spending
          - savings_rate
          - exchange_rate
          - debts
          - upcoming
          - limits
          - navigation
          - null
          type: string
          x-spec-enum-id: ab8e8941249f5397
          nullable: true
        options:
          type: array
          items:
            $ref: '#/components/schemas/ChatOption'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ChatAmountRow'
        link:
          allOf:
          - $ref: '#/components/schemas/ChatLink'
          nullable: true
        proposal:
          allOf:
          - $ref: '#/components/schemas/Proposal'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - kind
      - link
      - options
      - proposal
      - role
      - rows
      - text
      - topic
    ChatMessagePage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChatMessage'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    ChatOption:
      type: object
      description: A chip. A tap sends `text` as the user's next message.
      properties:
        label:
          type: string
        text:
          type: string
      required:
      - label
      - text
    ChatSuggestions:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/ChatOption'
      required:
      - suggestions
    CompletePixSetupRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        acceptsTerms:
          type: boolean
      required:
      - acceptsTerms
      - idempotencyKey
    Contact:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        userId:
          type: string
          format: uuid
          nullable: true
        handle:
          type: string
          nullable: true
        verifiedName:
          type: string
          nullable: true
        isPayable:
          type: boolean
      required:
      - email
      - handle
      - id
      - isPayable
      - name
      - userId
      - verifiedName
    ContactPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Contact'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    Country:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        code:
          type: string
        name:
          type: string
      required:
      - code
      - name
    CreateCardPaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        cardId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
      required:
      - amountMinor
      - cardId
      - currency
      - idempotencyKey
    CreateChatMessageRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - idempotencyKey
      - text
    CreateContactRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        name:
          type: string
          default: ''
          maxLength: 80
        identifier:
          type: string
          default: ''
          description: A handle or an email address.
          maxLength: 254
      required:
      - idempotencyKey
    CreateContactSplitRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        contactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        description:
          type: string
          minLength: 1
          default: Shared expense
          maxLength: 140
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - contactIds
      - currency
      - idempotencyKey
    CreateExpenseRequest:
      type: object
      description: Validates its own fields into one `split_input` value.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        splitMode:
          enum:
          - equal
          - exact
          - shares
          type: string
          x-spec-enum-id: 84eee33b31025337
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          nullable: true
          description: Without it, every current member takes part.
          maxItems: 100
        payerId:
          type: string
          format: uuid
        description:
          type: string
          minLength: 1
          maxLength: 140
        expectedTabAmountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - currency
      - description
      - idempotencyKey
      - payerId
      - splitMode
    CreateMoneyRequestRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        note:
          type: string
          default: ''
          maxLength: 140
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - contactId
      - currency
      - idempotencyKey
    CreatePixPaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        parseId:
          type: string
          format: uuid
        brlMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
          nullable: true
          description: Defaults to the code's.
        allowDuplicate:
          type: boolean
          default: false
        quoteId:
          type: string
          format: uuid
        note:
          type: string
          default: ''
          maxLength: 140
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - idempotencyKey
      - parseId
      - quoteId
    CreateQuoteRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        fromCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        toCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        fixedSide:
          enum:
          - from
          - to
          - total
          type: string
          x-spec-enum-id: 466d87f772f098ab
          default: from
      required:
      - amountMinor
      - fromCurrency
      - toCurrency
    CreateSavingsMoveRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - idempotencyKey
    CreateScheduleRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        frequency:
          enum:
          - weekly
          - monthly
          type: string
          x-spec-enum-id: 1e9f8e24d555225e
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        note:
          type: string
          default: ''
          maxLength: 140
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - contactId
      - currency
      - frequency
      - idempotencyKey
      - startDate
    CreateTabRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        contactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - currency
      - idempotencyKey
      - name
    CreateTransactionRequest:
      type: object
      description: A send, whose amount and currency are what the recipient gets,
        or an exchange.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        type:
          enum:
          - send
          - exchange
          type: string
          x-spec-enum-id: 6f1f255f64c7dda0
        contactId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        quoteId:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
          default: ''
          maxLength: 140
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - idempotencyKey
      - type
    CurrencyRate:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        unitsPerUsd:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
        feeBps:
          type: integer
      required:
      - currency
      - feeBps
      - unitsPerUsd
    Deletion:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        requestedAt:
          type: string
          format: date-time
          nullable: true
        isClosed:
          type: boolean
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/Blocker'
      required:
      - blockers
      - isClosed
      - requestedAt
    DetectPixKeyRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        pixKey:
          type: string
      required:
      - pixKey
    DeviceSession:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    DisputeShareRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        reason:
          type: string
          default: ''
          maxLength: 140
      required:
      - idempotencyKey
    EntrySnapshot:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        kind:
          enum:
          - expense
          - payment
          - cash
          type: string
          x-spec-enum-id: 21c4dd0ab1105347
        description:
          type: string
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        splitMode:
          enum:
          - equal
          - exact
          - shares
          type: string
          x-spec-enum-id: 84eee33b31025337
        payerId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - currency
      - description
      - kind
      - payerId
      - recipientId
      - splitMode
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    HandleOwner:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        handle:
          type: string
        verifiedName:
          type: string
        contactId:
          type: string
          format: uuid
          nullable: true
      required:
      - contactId
      - handle
      - verifiedName
    HandleQueryRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        handle:
          type: string
          minLength: 1
      required:
      - handle
    Home:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        balances:
          type: array
          items:
            $ref: '#/components/schemas/Money'
        total:
          allOf:
          - $ref: '#/components/schemas/Money'
          nullable: true
        user:
          $ref: '#/components/schemas/User'
        savingsMinor:
          type: integer
          description: In USD.
        savingsRateBps:
          type: integer
        failedSchedules:
          type: array
          items:
            $ref: '#/components/schemas/Schedule'
        latestTransactions:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        incomingRequests:
          type: array
          items:
            $ref: '#/components/schemas/MoneyRequest'
        incomingRequestCount:
          type: integer
      required:
      - balances
      - failedSchedules
      - incomingRequestCount
      - incomingRequests
      - latestTransactions
      - savingsMinor
      - savingsRateBps
      - total
      - user
    Limits:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        transactionLimitUsdMinor:
          type: integer
        dailyLimitUsdMinor:
          type: integer
        remainingUsdMinor:
          type: integer
        resetsAt:
          type: string
          format: date-time
      required:
      - dailyLimitUsdMinor
      - remainingUsdMinor
      - resetsAt
      - transactionLimitUsdMinor
    LinkCardRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        number:
          type: string
          minLength: 1
        expiryMonth:
          type: integer
          maximum: 12
          minimum: 1
        expiryYear:
          type: integer
          maximum: 2099
          minimum: 2000
        securityCode:
          type: string
          minLength: 1
          pattern: ^[0-9]{3,4}$
      required:
      - expiryMonth
      - expiryYear
      - idempotencyKey
      - number
      - securityCode
    Member:
      type: object
      description: A member as the actor of `context["state"]` sees them.
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
          readOnly: true
        netMinor:
          type: integer
        hasLeft:
          type: boolean
        canRemove:
          type: boolean
          readOnly: true
          description: Removal also needs a zero net.
      required:
      - canRemove
      - hasLeft
      - id
      - name
      - netMinor
      - userId
    Money:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        amountMinor:
          type: integer
      required:
      - amountMinor
      - currency
    MoneyRequest:
      type: object
      description: A request as the user in `context["user"]` sees it.
      properties:
        id:
          type: string
          format: uuid
        direction:
          enum:
          - incoming
          - outgoing
          type: string
          x-spec-enum-id: e8366c42fa26542f
          readOnly: true
        counterparty:
          allOf:
          - $ref: '#/components/schemas/Person'
          readOnly: true
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        note:
          type: string
        status:
          enum:
          - open
          - paid
          - declined
          - cancelled
          type: string
          x-spec-enum-id: f6b128abc1db5fbf
        canRemind:
          type: boolean
        referenceType:
          enum:
          - request
          - tab
          - recurring
          - transaction
          - ''
          type: string
          x-spec-enum-id: 84eaf190b7fee793
        referenceId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amountMinor
      - canRemind
      - counterparty
      - createdAt
      - currency
      - direction
      - id
      - note
      - referenceId
      - referenceType
      - status
    MoneyRequestPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MoneyRequest'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NetSummary:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        owedMinor:
          type: integer
          description: What others owe the user.
        owingMinor:
          type: integer
          description: What the user owes.
        netMinor:
          type: integer
      required:
      - currency
      - netMinor
      - owedMinor
      - owingMinor
    Notification:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        category:
          enum:
          - payments
          - requests
          - tabs
          - recurring
          - savings
          - contacts
          - account
          type: string
          x-spec-enum-id: 7590a0a77b27aa63
        title:
          type: string
        body:
          type: string
        link:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - category
      - createdAt
      - id
      - link
      - title
    NotificationPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    NotificationSettings:
      type: object
      description: Whether each category is enabled. Account notifications cannot
        be muted.
      properties:
        payments:
          type: boolean
        requests:
          type: boolean
        tabs:
          type: boolean
        recurring:
          type: boolean
        savings:
          type: boolean
        contacts:
          type: boolean
      required:
      - contacts
      - payments
      - recurring
      - requests
      - savings
      - tabs
    ParsePixRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        qrPayload:
          type: string
          nullable: true
        pixKey:
          type: string
          nullable: true
        keyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          - null
          type: string
          x-spec-enum-id: 5941b69c548003f2
          nullable: true
    PatchedNotificationSettingsRequest:
      type: object
      description: Whether each category is enabled. Account notifications cannot
        be muted.
      properties:
        payments:
          type: boolean
        requests:
          type: boolean
        tabs:
          type: boolean
        recurring:
          type: boolean
        savings:
          type: boolean
        contacts:
          type: boolean
    PatchedUpdateContactRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        name:
          type: string
          default: ''
          maxLength: 80
        identifier:
          type: string
          default: ''
          description: A handle or an email address.
          maxLength: 254
    PatchedUpdateMeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        handle:
          type: string
          minLength: 1
        displayCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        timeZone:
          type: string
          minLength: 1
        locale:
          type: string
          minLength: 1
          maxLength: 35
    PayMoneyRequestRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        quoteId:
          type: string
          format: uuid
          nullable: true
      required:
      - idempotencyKey
    PaymentPreview:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        memberId:
          type: string
          format: uuid
        recipient:
          $ref: '#/components/schemas/Person'
        amountMinor:
          type: integer
        quoteId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - memberId
      - quoteId
      - recipient
    Person:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        name:
          type: string
        verifiedName:
          type: string
        handle:
          type: string
      required:
      - handle
      - name
      - verifiedName
    PixKey:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        keyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          type: string
          x-spec-enum-id: 5941b69c548003f2
        formattedKey:
          type: string
      required:
      - formattedKey
      - keyType
    PixKeyCandidates:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        candidates:
          type: array
          items:
            $ref: '#/components/schemas/PixKey'
      required:
      - candidates
    PixOverview:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        setup:
          $ref: '#/components/schemas/PixSetup'
        recentPayees:
          type: array
          items:
            $ref: '#/components/schemas/RecentPixPayee'
      required:
      - recentPayees
      - setup
    PixParse:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        pixKey:
          type: string
        keyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          type: string
          x-spec-enum-id: 5941b69c548003f2
        maskedKey:
          type: string
        payeeName:
          type: string
        institutionName:
          type: string
        id:
          type: string
          format: uuid
        kind:
          enum:
          - static
          - dynamic
          - key
          type: string
          x-spec-enum-id: 9647ce40e82085f6
        brlMinor:
          type: integer
          nullable: true
        isAmountFixed:
          type: boolean
        message:
          type: string
      required:
      - brlMinor
      - id
      - institutionName
      - isAmountFixed
      - keyType
      - kind
      - maskedKey
      - message
      - payeeName
      - pixKey
    PixPayee:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        pixKey:
          type: string
        keyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          type: string
          x-spec-enum-id: 5941b69c548003f2
        maskedKey:
          type: string
        payeeName:
          type: string
        institutionName:
          type: string
      required:
      - institutionName
      - keyType
      - maskedKey
      - payeeName
      - pixKey
    PixReceipt:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        transaction:
          $ref: '#/components/schemas/Transaction'
        payee:
          $ref: '#/components/schemas/PixPayee'
        payerName:
          type: string
        brlMinor:
          type: integer
        endToEndId:
          type: string
        txid:
          type: string
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/PixRefund'
      required:
      - brlMinor
      - endToEndId
      - payee
      - payerName
      - refunds
      - transaction
      - txid
    PixRefund:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        transactionId:
          type: string
          format: uuid
          nullable: true
        brlMinor:
          type: integer
        usdMinor:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - brlMinor
      - createdAt
      - id
      - transactionId
      - usdMinor
    PixSetup:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        isAvailable:
          type: boolean
        identity:
          enum:
          - locked
          - required
          - in_review
          - rejected
          - complete
          type: string
          x-spec-enum-id: 7490b455fabae1c4
        paymentSetup:
          enum:
          - locked
          - required
          - in_review
          - rejected
          - complete
          type: string
          x-spec-enum-id: 7490b455fabae1c4
        funds:
          enum:
          - locked
          - required
          - in_review
          - rejected
          - complete
          type: string
          x-spec-enum-id: 7490b455fabae1c4
        usdBalanceMinor:
          type: integer
      required:
      - funds
      - identity
      - isAvailable
      - paymentSetup
      - usdBalanceMinor
    PlanStep:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        debtorId:
          type: string
          format: uuid
        creditorId:
          type: string
          format: uuid
        amountMinor:
          type: integer
        requestId:
          type: string
          format: uuid
          nullable: true
        canPay:
          type: boolean
        canRequest:
          type: boolean
        canRecord:
          type: boolean
      required:
      - amountMinor
      - canPay
      - canRecord
      - canRequest
      - creditorId
      - debtorId
      - requestId
    Preview:
      type: object
      description: The figures of Review. The fee, total and balance are in `sourceCurrency`.
      properties:
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        recipient:
          allOf:
          - $ref: '#/components/schemas/Person'
          nullable: true
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        feeMinor:
          type: integer
        totalMinor:
          type: integer
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        quote:
          allOf:
          - $ref: '#/components/schemas/PreviewQuote'
          nullable: true
        balanceAfterMinor:
          type: integer
          nullable: true
        refusalCode:
          type: string
          nullable: true
        refusalMessage:
          type: string
          nullable: true
      required:
      - amountMinor
      - balanceAfterMinor
      - currency
      - feeMinor
      - quote
      - rate
      - recipient
      - refusalCode
      - refusalMessage
      - sourceCurrency
      - totalMinor
    PreviewContactSplitRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        contactIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
      required:
      - amountMinor
      - contactIds
      - currency
    PreviewExpenseRequest:
      type: object
      description: Validates its own fields into one `split_input` value.
      properties:
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        splitMode:
          enum:
          - equal
          - exact
          - shares
          type: string
          x-spec-enum-id: 84eee33b31025337
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          nullable: true
          description: Without it, every current member takes part.
          maxItems: 100
        expenseId:
          type: string
          format: uuid
          description: The expense being edited.
      required:
      - amountMinor
      - currency
      - splitMode
    PreviewMoneyRequestRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        contactId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
      required:
      - amountMinor
      - contactId
      - currency
    PreviewPixPaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        parseId:
          type: string
          format: uuid
        brlMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
          nullable: true
          description: Defaults to the code's.
        allowDuplicate:
          type: boolean
          default: false
        quoteId:
          type: string
          format: uuid
          nullable: true
      required:
      - parseId
    PreviewQuote:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        expiresInSeconds:
          type: integer
      required:
      - expiresInSeconds
      - id
    PreviewRequestPaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
    PreviewSavingsMoveRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
      required:
      - amountMinor
    PreviewScheduleRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        contactId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        frequency:
          enum:
          - weekly
          - monthly
          type: string
          x-spec-enum-id: 1e9f8e24d555225e
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
      required:
      - amountMinor
      - contactId
      - currency
      - frequency
      - startDate
    PreviewSettlementRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        payments:
          type: array
          items:
            $ref: '#/components/schemas/SettlementPaymentRequest'
          description: Without it, the user's debts in the plan.
          maxItems: 100
    PreviewTransactionRequest:
      type: object
      description: A send, whose amount and currency are what the recipient gets,
        or an exchange.
      properties:
        type:
          enum:
          - send
          - exchange
          type: string
          x-spec-enum-id: 6f1f255f64c7dda0
        contactId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        quoteId:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
          default: ''
          maxLength: 140
        proposalId:
          type: string
          format: uuid
          nullable: true
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          - null
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
          nullable: true
          description: Without `quoteId`, gets a send a new quote.
      required:
      - type
    Proposal:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        action:
          enum:
          - send
          - request
          - split
          - settle
          - exchange
          - recurring
          - pix
          - savings_in
          - savings_out
          type: string
          x-spec-enum-id: 95cdf29f5759526d
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/ProposalRecipient'
        details:
          $ref: '#/components/schemas/ProposalDetails'
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        feeMinor:
          type: integer
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        totalMinor:
          type: integer
        state:
          enum:
          - proposed
          - confirmed
          - cancelled
          - expired
          type: string
          x-spec-enum-id: 3aef48d9646793f6
        expiresAt:
          type: string
          format: date-time
        expiresInSeconds:
          type: integer
      required:
      - action
      - amountMinor
      - currency
      - details
      - expiresAt
      - expiresInSeconds
      - feeMinor
      - id
      - rate
      - recipients
      - sourceCurrency
      - state
      - totalMinor
    ProposalDetails:
      type: object
      description: The other parameters of the action's own endpoint. Those of other
        actions are null.
      properties:
        note:
          type: string
          default: ''
        fromCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          - null
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
          nullable: true
        toCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          - null
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
          nullable: true
        fixedSide:
          enum:
          - from
          - to
          - null
          type: string
          x-spec-enum-id: 4e173b272122bf72
          nullable: true
        tabId:
          type: string
          format: uuid
          nullable: true
        tabName:
          type: string
          nullable: true
        payerId:
          type: string
          format: uuid
          nullable: true
          description: The user as a member of the tab.
        frequency:
          enum:
          - weekly
          - monthly
          - null
          type: string
          x-spec-enum-id: a4654523283ec9db
          nullable: true
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
        pixParseId:
          type: string
          format: uuid
          nullable: true
      required:
      - endDate
      - fixedSide
      - frequency
      - fromCurrency
      - payerId
      - pixParseId
      - startDate
      - tabId
      - tabName
      - toCurrency
    ProposalRecipient:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        contactId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
      required:
      - contactId
      - name
    Quote:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        fromCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        toCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        fromAmountMinor:
          type: integer
        toAmountMinor:
          type: integer
        feeMinor:
          type: integer
        totalMinor:
          type: integer
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
        expiresAt:
          type: string
          format: date-time
        expiresInSeconds:
          type: integer
      required:
      - expiresAt
      - expiresInSeconds
      - feeMinor
      - fromAmountMinor
      - fromCurrency
      - id
      - rate
      - toAmountMinor
      - toCurrency
      - totalMinor
    RateChange:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        rateBps:
          type: integer
        effectiveDate:
          type: string
          format: date
      required:
      - effectiveDate
      - rateBps
    RecentPixPayee:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        payee:
          $ref: '#/components/schemas/PixPayee'
        lastPaidAt:
          type: string
          format: date-time
      required:
      - lastPaidAt
      - payee
    RecordRepaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        debtorId:
          type: string
          format: uuid
        creditorId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
      required:
      - amountMinor
      - creditorId
      - debtorId
      - idempotencyKey
    RecordingRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        audio:
          type: string
          format: binary
          description: AAC or WebM, of at most 30 seconds and 2 MB.
      required:
      - audio
    RegisterPushTokenRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        token:
          type: string
          minLength: 1
          maxLength: 512
      required:
      - platform
      - token
    RenameTabRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - idempotencyKey
      - name
    Savings:
      type: object
      description: Amounts are in USD.
      properties:
        balanceMinor:
          type: integer
        currentRateBps:
          type: integer
        rateChange:
          allOf:
          - $ref: '#/components/schemas/RateChange'
          nullable: true
        accruedMinor:
          type: integer
          description: Rounded to the nearest cent.
        earnedMinor:
          type: integer
          description: All interest credited so far.
        nextCreditDate:
          type: string
          format: date
        hasAcceptedTerms:
          type: boolean
        termsUrl:
          type: string
          readOnly: true
        ineligibilityCode:
          type: string
          nullable: true
        ineligibilityMessage:
          type: string
          nullable: true
      required:
      - accruedMinor
      - balanceMinor
      - currentRateBps
      - earnedMinor
      - hasAcceptedTerms
      - ineligibilityCode
      - ineligibilityMessage
      - nextCreditDate
      - rateChange
      - termsUrl
    SavingsHistory:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        points:
          type: array
          items:
            $ref: '#/components/schemas/BalancePoint'
        latestTransactions:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
      required:
      - latestTransactions
      - points
    SavingsPreview:
      type: object
      description: The figures of Review. The fee, total and balance are in `sourceCurrency`.
      properties:
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        recipient:
          allOf:
          - $ref: '#/components/schemas/Person'
          nullable: true
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        feeMinor:
          type: integer
        totalMinor:
          type: integer
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        quote:
          allOf:
          - $ref: '#/components/schemas/PreviewQuote'
          nullable: true
        balanceAfterMinor:
          type: integer
          nullable: true
        refusalCode:
          type: string
          nullable: true
        refusalMessage:
          type: string
          nullable: true
        savingsAfterMinor:
          type: integer
        rateBps:
          type: integer
        yearlyInterestMinor:
          type: integer
          description: What `savingsAfterMinor` would earn in a year at `rateBps`.
      required:
      - amountMinor
      - balanceAfterMinor
      - currency
      - feeMinor
      - quote
      - rate
      - rateBps
      - recipient
      - refusalCode
      - refusalMessage
      - savingsAfterMinor
      - sourceCurrency
      - totalMinor
      - yearlyInterestMinor
    Schedule:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        contactId:
          type: string
          format: uuid
        recipientName:
          type: string
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        note:
          type: string
        frequency:
          enum:
          - weekly
          - monthly
          type: string
          x-spec-enum-id: 1e9f8e24d555225e
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
          nullable: true
        nextRun:
          type: string
          format: date
          nullable: true
          description: Null once the schedule has ended.
        status:
          enum:
          - active
          - paused
          - ended
          type: string
          x-spec-enum-id: 6d8ea943f044b524
        lastRun:
          allOf:
          - $ref: '#/components/schemas/ScheduleRun'
          nullable: true
        needsAttention:
          type: boolean
      required:
      - amountMinor
      - contactId
      - currency
      - endDate
      - frequency
      - id
      - lastRun
      - needsAttention
      - nextRun
      - note
      - recipientName
      - startDate
      - status
    ScheduleList:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Schedule'
      required:
      - results
    ScheduleRun:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        dueDate:
          type: string
          format: date
        status:
          enum:
          - completed
          - failed
          - missed
          type: string
          x-spec-enum-id: 14006b4ae03ceffc
        failureCode:
          type: string
        failureReason:
          type: string
        transactionId:
          type: string
          format: uuid
          nullable: true
      required:
      - dueDate
      - failureCode
      - failureReason
      - id
      - status
      - transactionId
    ScheduleRunPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleRun'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    SendCodeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SettleTabRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        payments:
          type: array
          items:
            $ref: '#/components/schemas/SettlementPaymentRequest'
          description: As previewed.
          maxItems: 100
        proposalId:
          type: string
          format: uuid
          nullable: true
      required:
      - idempotencyKey
      - payments
    SettlementPaymentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        memberId:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        quoteId:
          type: string
          format: uuid
          nullable: true
      required:
      - amountMinor
      - memberId
    SettlementPlan:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        steps:
          type: array
          items:
            $ref: '#/components/schemas/PlanStep'
        payableMinor:
          type: integer
        requestableMinor:
          type: integer
      required:
      - currency
      - payableMinor
      - requestableMinor
      - steps
    SettlementPreview:
      type: object
      description: The sums over `payments`. `recipient` is set only when there is
        one payment.
      properties:
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        recipient:
          allOf:
          - $ref: '#/components/schemas/Person'
          nullable: true
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        feeMinor:
          type: integer
        totalMinor:
          type: integer
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        quote:
          allOf:
          - $ref: '#/components/schemas/PreviewQuote'
          nullable: true
        balanceAfterMinor:
          type: integer
          nullable: true
        refusalCode:
          type: string
          nullable: true
        refusalMessage:
          type: string
          nullable: true
        payments:
          type: array
          items:
            $ref: '#/components/schemas/PaymentPreview'
      required:
      - amountMinor
      - balanceAfterMinor
      - currency
      - feeMinor
      - payments
      - quote
      - rate
      - recipient
      - refusalCode
      - refusalMessage
      - sourceCurrency
      - totalMinor
    Share:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        memberId:
          type: string
          format: uuid
        weight:
          type: integer
          description: 1, the number of shares, or the exact amount in the expense's
            currency.
        amountMinor:
          type: integer
          description: In the tab's currency.
        isDisputed:
          type: boolean
      required:
      - amountMinor
      - isDisputed
      - memberId
      - weight
    ShareChange:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        memberId:
          type: string
          format: uuid
        beforeMinor:
          type: integer
        afterMinor:
          type: integer
      required:
      - afterMinor
      - beforeMinor
      - memberId
    ShareInputRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        memberId:
          type: string
          format: uuid
        weight:
          type: integer
          maximum: 1000
          minimum: 0
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 0
          format: int64
      required:
      - memberId
    SharePreview:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        memberId:
          type: string
          format: uuid
          nullable: true
        name:
          type: string
        isSelf:
          type: boolean
        amountMinor:
          type: integer
      required:
      - amountMinor
      - isSelf
      - memberId
      - name
    SignIn:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    SplitPreview:
      type: object
      description: Shares are in `tabCurrency`; `unassignedMinor` is in `currency`.
      properties:
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        recipient:
          allOf:
          - $ref: '#/components/schemas/Person'
          nullable: true
        sourceCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        feeMinor:
          type: integer
        totalMinor:
          type: integer
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        quote:
          allOf:
          - $ref: '#/components/schemas/PreviewQuote'
          nullable: true
        balanceAfterMinor:
          type: integer
          nullable: true
        refusalCode:
          type: string
          nullable: true
        refusalMessage:
          type: string
          nullable: true
        tabCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        tabAmountMinor:
          type: integer
        tabRate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        unassignedMinor:
          type: integer
        shares:
          type: array
          items:
            $ref: '#/components/schemas/SharePreview'
      required:
      - amountMinor
      - balanceAfterMinor
      - currency
      - feeMinor
      - quote
      - rate
      - recipient
      - refusalCode
      - refusalMessage
      - shares
      - sourceCurrency
      - tabAmountMinor
      - tabCurrency
      - tabRate
      - totalMinor
      - unassignedMinor
    Submission:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        legalName:
          type: string
        dateOfBirth:
          type: string
          format: date
        country:
          type: string
        state:
          enum:
          - checking
          - in_review
          - approved
          - rejected
          type: string
          x-spec-enum-id: dfe3435613795369
        rejectionReason:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - country
      - createdAt
      - dateOfBirth
      - legalName
      - rejectionReason
      - state
    SubmitIdentityRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        legalName:
          type: string
          minLength: 1
          maxLength: 80
        dateOfBirth:
          type: string
          format: date
        country:
          type: string
          minLength: 1
          description: ISO 3166-1 alpha-2
        idPhoto:
          type: string
          format: binary
        selfie:
          type: string
          format: binary
      required:
      - country
      - dateOfBirth
      - idPhoto
      - idempotencyKey
      - legalName
      - selfie
    Tab:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        spentMinor:
          type: integer
        ownMemberId:
          type: string
          format: uuid
        netMinor:
          type: integer
        members:
          type: array
          items:
            $ref: '#/components/schemas/Member'
      required:
      - currency
      - id
      - members
      - name
      - netMinor
      - ownMemberId
      - spentMinor
    TabEntry:
      type: object
      description: An expense or a repayment, as the actor of `context["state"]` sees
        it.
      properties:
        kind:
          enum:
          - expense
          - payment
          - cash
          type: string
          x-spec-enum-id: 21c4dd0ab1105347
        description:
          type: string
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        splitMode:
          enum:
          - equal
          - exact
          - shares
          type: string
          x-spec-enum-id: 84eee33b31025337
        payerId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
        netMinor:
          type: integer
          description: The effect on the user's net.
        disputedMinor:
          type: integer
        createdAt:
          type: string
          format: date-time
        tabId:
          type: string
          format: uuid
        tabAmountMinor:
          type: integer
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        shares:
          type: array
          items:
            $ref: '#/components/schemas/Share'
          readOnly: true
        version:
          type: integer
        isDeleted:
          type: boolean
        canDelete:
          type: boolean
          readOnly: true
      required:
      - amountMinor
      - canDelete
      - createdAt
      - currency
      - description
      - disputedMinor
      - id
      - isDeleted
      - kind
      - netMinor
      - payerId
      - rate
      - recipientId
      - shares
      - splitMode
      - tabAmountMinor
      - tabId
      - version
    TabEntrySummary:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        kind:
          enum:
          - expense
          - payment
          - cash
          type: string
          x-spec-enum-id: 21c4dd0ab1105347
        description:
          type: string
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        splitMode:
          enum:
          - equal
          - exact
          - shares
          type: string
          x-spec-enum-id: 84eee33b31025337
        payerId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
          nullable: true
        id:
          type: string
          format: uuid
        netMinor:
          type: integer
          description: The effect on the user's net.
        disputedMinor:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - amountMinor
      - createdAt
      - currency
      - description
      - disputedMinor
      - id
      - kind
      - netMinor
      - payerId
      - recipientId
      - splitMode
    TabEntrySummaryPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TabEntrySummary'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    TabEvent:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - tab_created
          - tab_renamed
          - member_added
          - member_joined
          - member_left
          - member_removed
          - entry_added
          - entry_edited
          - entry_deleted
          - entry_restored
          - share_disputed
          - dispute_withdrawn
          type: string
          x-spec-enum-id: d0b07fa7fcdb66bd
        actorId:
          type: string
          format: uuid
        memberId:
          type: string
          format: uuid
          nullable: true
        entryId:
          type: string
          format: uuid
          nullable: true
        text:
          type: string
        before:
          allOf:
          - $ref: '#/components/schemas/EntrySnapshot'
          nullable: true
        after:
          allOf:
          - $ref: '#/components/schemas/EntrySnapshot'
          nullable: true
        shareChanges:
          type: array
          items:
            $ref: '#/components/schemas/ShareChange'
        createdAt:
          type: string
          format: date-time
      required:
      - actorId
      - after
      - before
      - createdAt
      - entryId
      - id
      - kind
      - memberId
      - shareChanges
      - text
    TabEventPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TabEvent'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    TabList:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TabSummary'
        next:
          type: string
          nullable: true
        summary:
          allOf:
          - $ref: '#/components/schemas/NetSummary'
          nullable: true
          description: Null when a rate is missing.
      required:
      - next
      - results
      - summary
    TabSummary:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        memberCount:
          type: integer
        netMinor:
          type: integer
          description: Positive when the user is owed.
        lastActivityAt:
          type: string
          format: date-time
      required:
      - currency
      - id
      - lastActivityAt
      - memberCount
      - name
      - netMinor
    Transaction:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - deposit
          - send
          - receive
          - exchange
          - pix
          - savings_in
          - savings_out
          - interest
          - withdrawal
          - refund
          type: string
          x-spec-enum-id: be3ae181e24ee301
        status:
          enum:
          - pending
          - completed
          - failed
          - cancelled
          type: string
          x-spec-enum-id: aa4abb6f2204bbbc
        title:
          type: string
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        feeMinor:
          type: integer
        totalMinor:
          type: integer
        signedTotalMinor:
          type: integer
          description: Negative for money out.
        counterAmountMinor:
          type: integer
          nullable: true
        counterCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          - null
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
          nullable: true
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        counterpartyId:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
        failureReason:
          type: string
        referenceType:
          enum:
          - request
          - tab
          - recurring
          - transaction
          - ''
          type: string
          x-spec-enum-id: 84eaf190b7fee793
        referenceId:
          type: string
          format: uuid
          nullable: true
        idempotencyKey:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - amountMinor
      - counterAmountMinor
      - counterCurrency
      - counterpartyId
      - createdAt
      - currency
      - failureReason
      - feeMinor
      - id
      - idempotencyKey
      - note
      - rate
      - referenceId
      - referenceType
      - signedTotalMinor
      - status
      - title
      - totalMinor
      - type
    TransactionDetail:
      type: object
      description: A transaction with its other user, which `context["party"]` provides.
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - deposit
          - send
          - receive
          - exchange
          - pix
          - savings_in
          - savings_out
          - interest
          - withdrawal
          - refund
          type: string
          x-spec-enum-id: be3ae181e24ee301
        status:
          enum:
          - pending
          - completed
          - failed
          - cancelled
          type: string
          x-spec-enum-id: aa4abb6f2204bbbc
        title:
          type: string
        amountMinor:
          type: integer
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        feeMinor:
          type: integer
        totalMinor:
          type: integer
        signedTotalMinor:
          type: integer
          description: Negative for money out.
        counterAmountMinor:
          type: integer
          nullable: true
        counterCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          - null
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
          nullable: true
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          nullable: true
        counterpartyId:
          type: string
          format: uuid
          nullable: true
        note:
          type: string
        failureReason:
          type: string
        referenceType:
          enum:
          - request
          - tab
          - recurring
          - transaction
          - ''
          type: string
          x-spec-enum-id: 84eaf190b7fee793
        referenceId:
          type: string
          format: uuid
          nullable: true
        idempotencyKey:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
        party:
          allOf:
          - $ref: '#/components/schemas/TransactionParty'
          nullable: true
          readOnly: true
      required:
      - amountMinor
      - counterAmountMinor
      - counterCurrency
      - counterpartyId
      - createdAt
      - currency
      - failureReason
      - feeMinor
      - id
      - idempotencyKey
      - note
      - party
      - rate
      - referenceId
      - referenceType
      - signedTotalMinor
      - status
      - title
      - totalMinor
      - type
    TransactionPage:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        next:
          type: string
          nullable: true
      required:
      - next
      - results
    TransactionParty:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        person:
          $ref: '#/components/schemas/Person'
        contactId:
          type: string
          format: uuid
          nullable: true
      required:
      - contactId
      - person
    Transcript:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        text:
          type: string
        alternatives:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptAlternative'
      required:
      - alternatives
      - text
    TranscriptAlternative:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        text:
          type: string
        amount:
          type: string
          description: The number that differs from the transcript's.
      required:
      - amount
      - text
    UpdateExpenseRequest:
      type: object
      description: Validates its own fields into one `split_input` value.
      properties:
        idempotencyKey:
          type: string
          format: uuid
        amountMinor:
          type: integer
          maximum: 1000000000000
          minimum: 1
          format: int64
        currency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        splitMode:
          enum:
          - equal
          - exact
          - shares
          type: string
          x-spec-enum-id: 84eee33b31025337
        shares:
          type: array
          items:
            $ref: '#/components/schemas/ShareInputRequest'
          nullable: true
          description: Without it, every current member takes part.
          maxItems: 100
        payerId:
          type: string
          format: uuid
        description:
          type: string
          minLength: 1
          maxLength: 140
        version:
          type: integer
          minimum: 1
      required:
      - amountMinor
      - currency
      - description
      - idempotencyKey
      - payerId
      - splitMode
      - version
    UpdatePixNoteRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        note:
          type: string
          default: ''
          maxLength: 140
    User:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        handle:
          type: string
        name:
          type: string
        legalName:
          type: string
        kycStatus:
          enum:
          - none
          - pending
          - verified
          - rejected
          type: string
          x-spec-enum-id: cd0f8ec1262e0032
        country:
          type: string
        displayCurrency:
          enum:
          - USD
          - EUR
          - GBP
          - BRL
          - MXN
          - CAD
          - AUD
          - CHF
          - JPY
          type: string
          x-spec-enum-id: d8cc9be6f6d9d182
        timeZone:
          type: string
        locale:
          type: string
        pixReady:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - country
      - createdAt
      - displayCurrency
      - email
      - handle
      - id
      - kycStatus
      - legalName
      - locale
      - name
      - pixReady
      - timeZone
    Verification:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        status:
          enum:
          - none
          - pending
          - verified
          - rejected
          type: string
          x-spec-enum-id: cd0f8ec1262e0032
        submission:
          allOf:
          - $ref: '#/components/schemas/Submission'
          nullable: true
      required:
      - status
      - submission
    VerifyCodeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
        name, so validate a single field with `validators` instead.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 12
        deviceName:
          type: string
          minLength: 1
          default: A new device
          maxLength: 80
      required:
      - code
      - email
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
