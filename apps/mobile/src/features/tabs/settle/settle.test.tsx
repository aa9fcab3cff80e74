import {
  buildPreview,
  buildTab,
  confirmReview,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  SAMPLE_BALANCES,
  screen,
} from '@dev/testing';

import { SettleScreen } from './SettleScreen';

const SETTLE = 'POST /tabs/:id/settlements';
const PAYMENT = { memberId: 'alex', amountMinor: 30_00, quoteId: 'quote-1' };
const STEP = { amountMinor: 30_00, requestId: null, canPay: false, canRequest: false };
const DEBTOR_PLAN = {
  steps: [{ ...STEP, debtorId: 'sam', creditorId: 'alex', canPay: true }],
  payableMinor: 30_00,
  requestableMinor: 0,
};
const CREDITOR_PLAN = {
  steps: [{ ...STEP, debtorId: 'alex', creditorId: 'sam', canRequest: true, canRecord: true }],
  payableMinor: 0,
  requestableMinor: 30_00,
};

function renderPlan(plan, handlers = {}) {
  return renderScreen(<SettleScreen />, {
    params: { id: 'tab-1' },
    handlers: {
      'GET /balances': SAMPLE_BALANCES,
      'GET /tabs/:id': buildTab(),
      'GET /tabs/:id/plan': plan,
      'POST /tabs/:id/settlements/preview': buildPreview({ payments: [PAYMENT] }),
      ...handlers,
    },
  });
}

it('pays exactly the previewed payments', async () => {
  const { backend } = await renderPlan(DEBTOR_PLAN, { [SETTLE]: buildTab({ netMinor: 0 }) });
  await pressButton('Pay $30.00');

  await confirmReview();

  expect(await screen.findByText('You’re settled up in Rio.')).toBeVisible();
  expect(backend.getRequests(SETTLE)[0].body.payments).toEqual([PAYMENT]);
});

it('fails with the reason when the debt shrank during Review', async () => {
  await renderPlan(DEBTOR_PLAN, { [SETTLE]: refuse('amount_exceeds_debt', 'More than is owed.') });
  await pressButton('Pay $30.00');

  await confirmReview();

  expect(await screen.findByText('More than is owed.')).toBeVisible();
});

it('requests what the user is owed', async () => {
  await renderPlan(CREDITOR_PLAN, { 'POST /tabs/:id/requests': CREDITOR_PLAN });

  await pressButton('Request $30.00');

  expect(await screen.findByText('Request sent')).toBeVisible();
});

it('records part of a debt as paid in cash', async () => {
  const { backend } = await renderPlan(CREDITOR_PLAN, { 'POST /tabs/:id/repayments': {} });
  await pressButton(/Alex pays you/);
  fireEvent.changeText(await screen.findByLabelText('Alex pays you'), '12,50');

  await pressButton('Record payment');

  expect(backend.getRequests('POST /tabs/:id/repayments')).toMatchObject([
    { body: { debtorId: 'alex', creditorId: 'sam', amountMinor: 12_50 } },
  ]);
});

it('says so when everyone is settled up', async () => {
  await renderPlan({ steps: [], payableMinor: 0, requestableMinor: 0 });

  expect(await screen.findByText('Everyone is settled up')).toBeVisible();
});
