import {
  act,
  advanceTime,
  buildTransaction,
  FakeWebSocket,
  fireEvent,
  renderScreen,
  screen,
  setAppState,
} from '@dev/testing';

import { ActivityScreen } from './ActivityScreen';

function buildTransactions(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTransaction({ id: `transaction-${index}`, title: `Payee ${index}` }),
  );
}

function paginate(transactions, pageSize) {
  return ({ query: { cursor = 0 } }) => {
    const endIndex = Number(cursor) + pageSize;
    return {
      results: transactions.slice(Number(cursor), endIndex),
      next: endIndex < transactions.length ? String(endIndex) : null,
    };
  };
}

async function renderHistory(transactions, pageSize) {
  const { backend } = await renderScreen(<ActivityScreen />, {
    handlers: {
      'GET /transactions': paginate(transactions, pageSize),
      'GET /requests': { results: [], next: null },
    },
  });
  const firstRow = await screen.findByText('Payee 0');
  for (let count = pageSize; count < transactions.length; count += pageSize) {
    fireEvent(firstRow, 'endReached');
    await advanceTime(10);
  }
  return backend;
}

async function receiveChange() {
  act(() => FakeWebSocket.latest.receive({ type: 'changed' }));
  await advanceTime(100);
}

it('mounts a bounded number of rows for 10,000 transactions', async () => {
  await renderHistory(buildTransactions(10_000), 10_000);

  expect(screen.getAllByText(/^Payee/).length).toBeLessThan(40);
});

it('refreshes ten loaded pages in one request on a live event', async () => {
  const backend = await renderHistory(buildTransactions(200), 20);
  expect(backend.getRequests('GET /transactions')).toHaveLength(10);

  await receiveChange();

  expect(backend.getRequests('GET /transactions')).toHaveLength(11);
});

it('shows a new transaction above ten loaded pages', async () => {
  const transactions = buildTransactions(200);
  await renderHistory(transactions, 20);
  transactions.unshift(buildTransaction({ id: 'new', title: 'Maria' }));

  await receiveChange();

  expect(screen.getByText('Maria')).toBeOnTheScreen();
});

it('does not refetch ten loaded pages on return to the foreground', async () => {
  const backend = await renderHistory(buildTransactions(200), 20);

  setAppState('background');
  setAppState('active');
  await advanceTime(100);

  expect(backend.getRequests('GET /transactions')).toHaveLength(10);
});
