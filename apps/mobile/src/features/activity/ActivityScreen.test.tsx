import {
  advanceTime,
  buildMoneyRequest,
  buildTransaction,
  pressButton,
  refuse,
  renderScreen,
  screen,
  SERVER_ERROR,
  setOffline,
  userEvent,
} from '@dev/testing';

import { ActivityScreen } from './ActivityScreen';

const SHEET_EXIT_MS = 300;

function renderActivity(handlers = {}, params = {}) {
  return renderScreen(<ActivityScreen />, {
    params,
    handlers: {
      'GET /transactions': { results: [buildTransaction()], next: null },
      'GET /requests': { results: [], next: null },
      ...handlers,
    },
  });
}

function getQueries(backend) {
  return backend.getRequests('GET /transactions').map(({ query }) => query);
}

it('opens a transaction', async () => {
  await renderActivity();

  await pressButton(/Alex/);

  expect(screen).toHavePathname('/transactions/transaction-1');
});

it('lists open requests', async () => {
  await renderActivity({ 'GET /requests': { results: [buildMoneyRequest()], next: null } });

  expect(await screen.findByText('Pay or decline')).toBeOnTheScreen();
});

it('searches once after typing pauses', async () => {
  const { backend } = await renderActivity();

  await userEvent.type(screen.getByLabelText('Name, note or amount'), 'café');
  await advanceTime(300);

  expect(getQueries(backend)).toEqual([{}, { search: 'café' }]);
});

it('filters by status', async () => {
  const { backend } = await renderActivity();

  await pressButton('Status: Any status');
  await userEvent.press(screen.getByRole('radio', { name: /Failed/ }));
  await advanceTime(SHEET_EXIT_MS);

  expect(getQueries(backend).at(-1)).toEqual({ status: 'failed' });
});

it('filters by the previous calendar month', async () => {
  const { backend } = await renderActivity();
  jest.setSystemTime(new Date(2027, 2, 31));

  await pressButton('Dates: Any time');
  await pressButton('Last month');

  expect(getQueries(backend).at(-1)).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28' });
});

it('takes valid filters from a link and ignores the others', async () => {
  const { backend } = await renderActivity({}, { currency: 'EUR', startDate: '2027-02-31' });

  expect(getQueries(backend)).toEqual([{ currency: 'EUR' }]);
});

it('clears filters that match nothing', async () => {
  await renderActivity(
    {
      'GET /transactions': ({ query }) => ({
        results: query.search ? [] : [buildTransaction()],
        next: null,
      }),
    },
    { search: 'rent' },
  );

  await pressButton('Clear filters');
  await advanceTime(300);

  expect(await screen.findByText('Alex')).toBeOnTheScreen();
});

it('does not pass cached rows off as the result of an offline search', async () => {
  await renderActivity();
  await screen.findByText('Alex');
  await setOffline(true);

  await userEvent.type(screen.getByLabelText('Name, note or amount'), 'rent');
  await advanceTime(300);

  expect(screen.queryByText('Alex')).toBeNull();
});

it('retries a page that failed to load', async () => {
  const firstPage = { results: [buildTransaction()], next: 'page-2' };
  const secondPage = { results: [buildTransaction({ id: 'older', title: 'Kenji' })], next: null };
  const { backend } = await renderActivity({
    'GET /transactions': ({ query }) => (query.cursor ? SERVER_ERROR : firstPage),
  });
  await screen.findByText('We couldn’t load more.');
  backend.setHandlers({ 'GET /transactions': secondPage });

  await pressButton('Retry');

  expect(await screen.findByText('Kenji')).toBeOnTheScreen();
});

it('shares the statement of the current filters', async () => {
  const { services } = await renderActivity(
    { 'GET /transactions/statement': ({ query }) => `Currency\n${query.currency}` },
    { currency: 'EUR' },
  );

  await pressButton('Export statement');
  await pressButton('Share CSV');

  expect(services.shareService.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ mimeType: 'text/csv', content: '\uFEFFCurrency\nEUR' }),
  );
});

it('shows why a statement was refused', async () => {
  await renderActivity({ 'GET /transactions/statement': refuse('throttled', 'Try again later.') });

  await pressButton('Export statement');
  await pressButton('Share CSV');

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen();
});
