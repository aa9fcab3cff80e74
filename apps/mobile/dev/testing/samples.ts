export const SAMPLE_BALANCES = {
  balances: [
    { currency: 'USD', amountMinor: 100_00 },
    { currency: 'EUR', amountMinor: 45_00 },
  ],
  total: { currency: 'USD', amountMinor: 150_00 },
};

export function buildUser(overrides = {}) {
  return {
    id: 'user-1',
    email: 'sam@example.com',
    handle: 'sam',
    name: 'Sam Sample',
    legalName: 'Sam Sample',
    kycStatus: 'verified',
    country: 'US',
    displayCurrency: 'USD',
    timeZone: 'UTC',
    locale: 'en-US',
    pixReady: false,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

/** The preview of a free $50.00 send to Alex. */
export function buildPreview(overrides = {}) {
  return {
    amountMinor: 50_00,
    currency: 'USD',
    recipient: { name: 'Alex', verifiedName: 'Alex S.', handle: 'alex' },
    sourceCurrency: 'USD',
    feeMinor: 0,
    totalMinor: 50_00,
    rate: null,
    quote: null,
    balanceAfterMinor: 25_00,
    refusalCode: null,
    refusalMessage: null,
    ...overrides,
  };
}

/** A completed $50.00 send to Alex. */
export function buildTransaction(overrides = {}) {
  return {
    id: 'transaction-1',
    type: 'send',
    status: 'completed',
    title: 'Alex',
    amountMinor: 50_00,
    currency: 'USD',
    feeMinor: 0,
    totalMinor: 50_00,
    signedTotalMinor: -50_00,
    counterAmountMinor: null,
    counterCurrency: null,
    rate: null,
    counterpartyId: 'user-2',
    note: '',
    failureReason: '',
    referenceType: '',
    referenceId: null,
    idempotencyKey: null,
    createdAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}

export function buildContact(overrides = {}) {
  return {
    id: 'contact-1',
    name: 'Alex',
    email: '',
    userId: 'user-2',
    handle: 'alex',
    verifiedName: 'Alex S.',
    isPayable: true,
    ...overrides,
  };
}

/** A quote of €46.00 for $50.00. */
export function buildQuote(overrides = {}) {
  return {
    id: 'quote-1',
    fromCurrency: 'USD',
    toCurrency: 'EUR',
    fromAmountMinor: 50_00,
    toAmountMinor: 46_00,
    feeMinor: 20,
    totalMinor: 50_20,
    rate: '0.92',
    expiresAt: '2027-01-05T12:00:30Z',
    expiresInSeconds: 30,
    ...overrides,
  };
}

/** Maria's open request for €27.50. */
export function buildMoneyRequest(overrides = {}) {
  return {
    id: 'request-1',
    direction: 'incoming',
    counterparty: { name: 'Maria', verifiedName: 'Maria C.', handle: 'maria' },
    amountMinor: 27_50,
    currency: 'EUR',
    note: 'Fado night',
    status: 'open',
    canRemind: false,
    referenceType: '',
    referenceId: null,
    createdAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}

export function buildHome(overrides = {}) {
  return {
    ...SAMPLE_BALANCES,
    user: buildUser(),
    latestTransactions: [buildTransaction()],
    incomingRequests: [],
    incomingRequestCount: 0,
    savingsMinor: 0,
    savingsRateBps: 500,
    failedSchedules: [],
    ...overrides,
  };
}

export function buildProposal({ details = {}, ...overrides } = {}) {
  return {
    id: 'proposal-1',
    action: 'send',
    state: 'proposed',
    amountMinor: 50_00,
    currency: 'USD',
    sourceCurrency: 'USD',
    feeMinor: 0,
    rate: null,
    totalMinor: 50_00,
    recipients: [{ contactId: 'contact-1', name: 'Alex' }],
    details: { note: '', ...details },
    expiresInSeconds: 900,
    ...overrides,
  };
}

export function buildChatMessage(overrides = {}) {
  return {
    id: 'message-1',
    role: 'assistant',
    text: 'Here you go.',
    kind: 'answer',
    topic: null,
    options: [],
    rows: [],
    link: null,
    proposal: null,
    createdAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}
