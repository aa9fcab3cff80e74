import {
  buildPixParse,
  buildPixPreview,
  buildPixReceipt,
  buildQuote,
  confirmReview,
  fireEvent,
  pressButton,
  renderScreen,
  screen,
} from '@dev/testing';

import { PaymentScreen } from './PaymentScreen';

const OPEN_AMOUNT_PARSE = buildPixParse({ brlMinor: null, isAmountFixed: false });

function renderPayment({ parse = buildPixParse(), preview = buildPixPreview() } = {}) {
  return renderScreen(<PaymentScreen />, {
    params: { id: 'parse-1' },
    user: { pixReady: true },
    handlers: {
      'GET /pix/parse/:id': parse,
      'POST /quotes': buildQuote(),
      'POST /pix/payments/preview': preview,
      'POST /pix/payments': buildPixReceipt().transaction,
    },
  });
}

function getPaymentBody(backend) {
  return backend.getRequests('POST /pix/payments')[0].body;
}

it('opens Review with the payee, the masked key and the USD figures of a fixed amount', async () => {
  await renderPayment();

  for (const text of ['To Barraca do Coco', 'co•••@pix.example', '$0.04', '$4.67', /5\.40 BRL/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('has no amount field for a fixed amount', async () => {
  await renderPayment();

  await screen.findByText('Amount set by the payee');

  expect(screen.queryByLabelText('Amount')).toBeNull();
});

it('pays the parse result at the reviewed quote', async () => {
  const { backend } = await renderPayment();

  await confirmReview();

  expect(getPaymentBody(backend)).toMatchObject({ parseId: 'parse-1', quoteId: 'quote-1' });
});

it('pays the entered amount of a code without one', async () => {
  const { backend } = await renderPayment({ parse: OPEN_AMOUNT_PARSE });
  fireEvent.changeText(await screen.findByLabelText('Amount'), '12,50');

  await pressButton('Review');
  await confirmReview();

  expect(getPaymentBody(backend).brlMinor).toBe(12_50);
});

it.each([
  ['Add funds', '/add-funds'],
  ['Exchange to USD', '/exchange'],
])('offers %s when the USD balance is short', async (label, expectedPath) => {
  const refusal = { refusalCode: 'insufficient_balance', refusalMessage: 'Insufficient balance' };
  await renderPayment({ preview: buildPixPreview(refusal) });

  await pressButton(label);

  expect(screen).toHavePathname(expectedPath);
});

describe('a duplicate', () => {
  const refusal = { refusalCode: 'pix_duplicate', refusalMessage: 'Pay again?' };
  const preview = ({ body }) => buildPixPreview(body.allowDuplicate ? {} : refusal);

  it('cannot be confirmed before the user answers', async () => {
    await renderPayment({ preview });

    await screen.findByText('Pay again?');

    expect(screen.queryByRole('button', { name: /^Confirm/ })).toBeNull();
  });

  it('is paid after the user agrees', async () => {
    const { backend } = await renderPayment({ preview });

    await pressButton('Yes, pay again');
    await confirmReview();

    expect(getPaymentBody(backend).allowDuplicate).toBe(true);
  });
});

it('links Result to the receipt', async () => {
  await renderPayment();
  await confirmReview();

  await pressButton('Show receipt');

  expect(screen).toHavePathname('/pix/receipt/transaction-1');
});
