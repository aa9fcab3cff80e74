import { buildTransaction } from '@dev/testing/samples';

import { getDisplayedAmounts } from './describeTransaction';

const EXCHANGE = buildTransaction({
  type: 'exchange',
  counterAmountMinor: 46_00,
  counterCurrency: 'EUR',
});

it('leads an exchange with what it bought', () => {
  expect(getDisplayedAmounts(EXCHANGE).primary).toEqual({ amountMinor: 46_00, currency: 'EUR' });
});

it('leads an exchange with what it spent in the list of that currency', () => {
  expect(getDisplayedAmounts(EXCHANGE, 'USD').primary).toEqual({
    amountMinor: -50_00,
    currency: 'USD',
  });
});
