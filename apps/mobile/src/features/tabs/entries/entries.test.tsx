import { buildExpense, buildTab, pressButton, renderScreen, screen } from '@dev/testing';

import { getEventDetails, getEventTitle } from './describeEntry';
import { EntryScreen } from './EntryScreen';

function renderEntry(entry, handlers = {}) {
  return renderScreen(<EntryScreen />, {
    params: { id: 'tab-1', entryId: 'entry-1' },
    handlers: {
      'GET /tabs/:id': buildTab(),
      'GET /tabs/:id/entries/:entryId': entry,
      'GET /tabs/:id/events': { results: [], next: null },
      ...handlers,
    },
  });
}

it('shows the converted amount of a foreign expense', async () => {
  const conversion = { currency: 'BRL', tabAmountMinor: 18_52, rate: '0.1851851852' };

  await renderEntry(buildExpense({ amountMinor: 100_00, ...conversion }));

  expect(await screen.findByText('$18.52')).toBeVisible();
});

it('offers no dispute to the payer', async () => {
  await renderEntry(buildExpense({ payerId: 'sam' }));

  await screen.findByText('Dinner');

  expect(screen.queryByRole('button', { name: 'Dispute my share' })).toBeNull();
});

it('restores a deleted expense', async () => {
  const restore = 'POST /tabs/:id/entries/:entryId/restore';
  const { backend } = await renderEntry(buildExpense({ isDeleted: true, canDelete: false }), {
    [restore]: buildExpense(),
  });

  await pressButton('Restore expense');

  expect(backend.getRequests(restore)).toHaveLength(1);
});

it('lists only what an edit changed', () => {
  const event = {
    kind: 'entry_edited',
    before: buildExpense(),
    after: buildExpense({ amountMinor: 60_00, payerId: 'sam' }),
    shareChanges: [{ memberId: 'maria', beforeMinor: 30_00, afterMinor: 0 }],
  };

  expect(getEventDetails(buildTab(), event)).toEqual([
    'Amount: $90.00 → $60.00',
    'Paid by: Alex → You',
    'Maria: $30.00 → $0.00',
  ]);
});

it('names both sides of a payment in the history', () => {
  const after = buildExpense({ kind: 'payment', recipientId: 'sam' });

  expect(getEventTitle(buildTab(), { kind: 'entry_added', after })).toBe('Alex paid you');
});
