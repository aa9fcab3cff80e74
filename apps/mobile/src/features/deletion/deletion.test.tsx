import { pressButton, renderScreen, screen } from '@dev/testing';

import { DeletionScreen } from './DeletionScreen';

const EMPTY = { requestedAt: null, isClosed: false, blockers: [] };
const BLOCKED = {
  ...EMPTY,
  blockers: [
    { kind: 'balance', amountMinor: 45_00, currency: 'EUR', id: null, name: '' },
    { kind: 'tab', amountMinor: -30_00, currency: 'USD', id: 'tab-1', name: 'Rio' },
  ],
};
const REQUESTED = { ...BLOCKED, requestedAt: '2027-01-05T12:00:00Z' };

function renderDeletion(deletion, handlers = {}) {
  return renderScreen(<DeletionScreen />, {
    handlers: { 'GET /deletion-request': deletion, ...handlers },
  });
}

it('signs out once an empty account has closed', async () => {
  await renderDeletion(EMPTY, { 'POST /deletion-request': { ...EMPTY, isClosed: true } });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(screen).toHavePathname('/welcome');
});

it('shows a recorded request that cannot close the account yet', async () => {
  await renderDeletion(BLOCKED, { 'POST /deletion-request': REQUESTED });

  await pressButton('Request deletion');
  await pressButton('Delete when empty');

  expect(await screen.findByText('Deletion requested on Jan 5, 2027')).toBeOnTheScreen();
});

it.each([
  [/Withdraw or send €45.00/, '/withdraw'],
  [/Settle the \$30.00 you owe/, '/tabs/tab-1'],
])('leads from the blocker %p to %p', async (name, expectedPath) => {
  await renderDeletion(BLOCKED);

  await pressButton(name);

  expect(screen).toHavePathname(expectedPath);
});

it('withdraws the request', async () => {
  const { backend } = await renderDeletion(REQUESTED, { 'DELETE /deletion-request': BLOCKED });

  await pressButton('Keep my account');

  expect(backend.getRequests('DELETE /deletion-request')).toHaveLength(1);
});
