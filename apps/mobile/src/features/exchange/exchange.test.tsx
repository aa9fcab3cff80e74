import {
  advanceTime,
  buildQuote,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
} from '@dev/testing';

import { ExchangeScreen } from './ExchangeScreen';

async function renderExchange({ params = {}, quote = buildQuote() } = {}) {
  const { backend } = await renderScreen(<ExchangeScreen />, {
    params,
    handlers: { 'POST /quotes': quote },
  });
  await screen.findByLabelText('You exchange');
  return () => backend.getRequests('POST /quotes').map(({ body }) => body);
}

async function typeAmount(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(400);
  await advanceTime(1);
}

it('fills the other amount from the quote', async () => {
  await renderExchange();

  await typeAmount('You exchange', '50');

  expect(screen.getByLabelText('You get')).toHaveDisplayValue(/^46/);
});

it('fixes the side that the user typed', async () => {
  const getQuoteRequests = await renderExchange();

  await typeAmount('You get', '46');

  expect(getQuoteRequests()).toEqual([
    { fromCurrency: 'USD', toCurrency: 'EUR', amountMinor: 46_00, fixedSide: 'to' },
  ]);
});

it('keeps the typed amount with its currency on a swap', async () => {
  const getQuoteRequests = await renderExchange();
  await typeAmount('You exchange', '50');

  await pressButton('Swap currencies');
  await advanceTime(400);

  expect(getQuoteRequests().at(-1)).toMatchObject({ toCurrency: 'USD', fixedSide: 'to' });
});

it('includes the fee in Use all', async () => {
  const getQuoteRequests = await renderExchange();

  await pressButton('Use all');
  await advanceTime(400);

  expect(getQuoteRequests()).toMatchObject([{ amountMinor: 100_00, fixedSide: 'total' }]);
});

it('renews the quote when it expires', async () => {
  const getQuoteRequests = await renderExchange();
  await typeAmount('You exchange', '50');

  await advanceTime(30_000);

  expect(getQuoteRequests()).toHaveLength(2);
});

it('starts from another currency than the requested target', async () => {
  const getQuoteRequests = await renderExchange({ params: { to: 'USD' } });

  await typeAmount('You exchange', '5');

  expect(getQuoteRequests()).toMatchObject([{ fromCurrency: 'EUR', toCurrency: 'USD' }]);
});

it('shows why a quote was refused', async () => {
  await renderExchange({ quote: refuse('rate_unavailable', 'No rate for EUR.') });

  await typeAmount('You exchange', '50');

  expect(screen.getByText('No rate for EUR.')).toBeOnTheScreen();
});
