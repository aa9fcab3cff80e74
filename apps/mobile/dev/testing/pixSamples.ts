import { buildPreview, buildTransaction } from './samples';

const PAYEE = {
  pixKey: 'coco@pix.example',
  keyType: 'email',
  maskedKey: 'co•••@pix.example',
  payeeName: 'Barraca do Coco',
  institutionName: 'Banco Exemplo',
};

/** A static code of R$25.00. */
export function buildPixParse(overrides = {}) {
  return {
    ...PAYEE,
    id: 'parse-1',
    kind: 'static',
    brlMinor: 25_00,
    isAmountFixed: true,
    message: '',
    ...overrides,
  };
}

/** A user who can pay, and has paid one payee. `setup` overrides the checklist. */
export function buildPixOverview(setup = {}) {
  return {
    setup: {
      isAvailable: true,
      identity: 'complete',
      paymentSetup: 'complete',
      funds: 'complete',
      usdBalanceMinor: 50_00,
      ...setup,
    },
    recentPayees: [{ payee: PAYEE, lastPaidAt: '2027-01-05T12:00:00Z' }],
  };
}

export function buildPixPreview(overrides = {}) {
  return buildPreview({
    amountMinor: 25_00,
    currency: 'BRL',
    recipient: null,
    feeMinor: 4,
    totalMinor: 4_67,
    rate: '5.4',
    quote: { id: 'quote-1', expiresInSeconds: 30 },
    ...overrides,
  });
}

/** The receipt of a completed payment. `transaction` overrides its transaction. */
export function buildPixReceipt(transaction = {}) {
  return {
    transaction: buildTransaction({
      type: 'pix',
      title: PAYEE.payeeName,
      amountMinor: 4_63,
      feeMinor: 4,
      totalMinor: 4_67,
      counterAmountMinor: 25_00,
      counterCurrency: 'BRL',
      rate: '5.4',
      ...transaction,
    }),
    payee: PAYEE,
    payerName: 'Sam Sample',
    brlMinor: 25_00,
    endToEndId: 'E99999999202701051200Ab3dEf6hIj9',
    txid: '',
    refunds: [],
  };
}
