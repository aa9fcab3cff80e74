import { buildHome, pressButton, renderScreen, screen, SERVER_ERROR } from '@dev/testing';

import { CurrencyScreen } from './CurrencyScreen';

function renderCurrency(code) {
  return renderScreen(<CurrencyScreen />, {
    params: { code },
    handlers: { 'GET /home': buildHome(), 'GET /transactions': { results: [], next: null } },
  });
}

it('shows the balance of the currency', async () => {
  await renderCurrency('EUR');

  expect(await screen.findByText('€45.00')).toBeOnTheScreen();
});

it('lists only the activity of the currency', async () => {
  const { backend } = await renderCurrency('EUR');

  expect(backend.getRequests('GET /transactions')[0].query).toEqual({ currency: 'EUR' });
});

it('exchanges into a currency that has no balance', async () => {
  await renderCurrency('JPY');
  await screen.findByText('¥0');

  await pressButton('Exchange');

  expect(screen).toHavePathnameWithParams('/exchange?to=JPY');
});

it('loads the balance on Retry after a failure', async () => {
  const { backend } = await renderScreen(<CurrencyScreen />, {
    params: { code: 'EUR' },
    handlers: { 'GET /home': SERVER_ERROR, 'GET /transactions': SERVER_ERROR },
  });
  await screen.findByRole('button', { name: 'Retry' }, { timeout: 10_000 });
  backend.setHandlers({ 'GET /home': buildHome() });

  await pressButton('Retry');

  expect(await screen.findByText('€45.00')).toBeOnTheScreen();
});

it('treats an unknown currency as a missing page', async () => {
  await renderCurrency('XYZ');

  expect(screen.getByText('This page doesn’t exist')).toBeOnTheScreen();
});
