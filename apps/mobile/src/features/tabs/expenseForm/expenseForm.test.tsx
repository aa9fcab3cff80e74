import {
  act,
  advanceTime,
  buildExpense,
  buildMember,
  buildSplitPreview,
  buildTab,
  FakeWebSocket,
  fireEvent,
  pressButton,
  refuse,
  renderScreen,
  screen,
  TIMEOUT,
} from '@dev/testing';

import { AddExpenseScreen } from './AddExpenseScreen';
import { EditExpenseScreen } from './EditExpenseScreen';

const CREATE = 'POST /tabs/:id/expenses';
const UPDATE = 'PUT /tabs/:id/expenses/:expenseId';
const PREVIEW = 'POST /tabs/:id/expenses/preview';
const HANDLERS = {
  'GET /tabs/:id': buildTab(),
  'GET /tabs/:id/entries/:entryId': buildExpense(),
  [PREVIEW]: buildSplitPreview(),
  [CREATE]: buildExpense(),
  [UPDATE]: buildExpense(),
};

async function renderFilledForm(handlers = {}) {
  const rendered = await renderScreen(<AddExpenseScreen />, {
    params: { tabId: 'tab-1' },
    handlers: { ...HANDLERS, ...handlers },
  });
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1');
  fireEvent.changeText(screen.getByLabelText('Description'), 'Gum');
  await advanceTime(300);
  return rendered;
}

function renderEditForm(handlers = {}) {
  return renderScreen(<EditExpenseScreen />, {
    params: { id: 'tab-1', entryId: 'entry-1' },
    handlers: { ...HANDLERS, ...handlers },
  });
}

it("shows the server's share for each person", async () => {
  await renderFilledForm();

  expect(await screen.findByText('$0.34')).toBeVisible();
  expect(screen.getAllByText('$0.33')).toHaveLength(2);
});

it('asks for one preview after a burst of typing', async () => {
  const { backend } = await renderFilledForm();

  for (const text of ['12', '120']) fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await advanceTime(300);
  await advanceTime(1);

  expect(backend.getRequests(PREVIEW).map(({ body }) => body.amountMinor)).toEqual([1_00, 120_00]);
});

it('leaves out an unchecked person', async () => {
  const { backend } = await renderFilledForm();
  fireEvent.press(screen.getByRole('checkbox', { name: /Alex/ }));

  await pressButton('Save expense');

  const [{ body }] = backend.getRequests(CREATE);
  expect(body.shares.map(({ memberId }) => memberId)).toEqual(['sam', 'maria']);
});

it('disables Save while an amount is left to assign', async () => {
  const preview = { unassignedMinor: 40, refusalCode: 'split_mismatch', shares: [] };
  await renderFilledForm({ [PREVIEW]: buildSplitPreview(preview) });

  fireEvent.press(screen.getByRole('radio', { name: 'Amounts' }));

  expect(await screen.findByText('$0.40 left to assign')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Save expense', disabled: true })).toBeVisible();
});

it('saves again with the same key after a timeout', async () => {
  const { backend } = await renderFilledForm({ [CREATE]: TIMEOUT });

  await pressButton('Save expense');
  await screen.findByText(/taking too long/);
  await pressButton('Save expense');

  const [first, second] = backend.getRequests(CREATE);
  expect(second.body.idempotencyKey).toBe(first.body.idempotencyKey);
});

it('keeps a former member as the payer of an edited expense', async () => {
  const members = [
    buildMember('Sam'),
    buildMember('Alex', 0, { hasLeft: true }),
    buildMember('Maria'),
  ];
  const { backend } = await renderEditForm({ 'GET /tabs/:id': buildTab({ members }) });
  fireEvent.changeText(await screen.findByLabelText('Description'), 'Lunch');

  await pressButton('Save');

  expect(backend.getRequests(UPDATE)).toMatchObject([
    { body: { description: 'Lunch', payerId: 'alex' } },
  ]);
});

it('saves against the version that was opened, even after a live change', async () => {
  const { backend } = await renderEditForm();
  await screen.findByLabelText('Description');
  backend.setHandlers({ 'GET /tabs/:id/entries/:entryId': buildExpense({ version: 2 }) });
  act(() => FakeWebSocket.latest.receive({ type: 'changed' }));
  await advanceTime(1000);
  expect(backend.getRequests('GET /tabs/:id/entries/:entryId')).toHaveLength(2);

  await pressButton('Save');

  expect(backend.getRequests(UPDATE)).toMatchObject([{ body: { version: 1 } }]);
});

it('shows why a save was refused', async () => {
  await renderEditForm({ [UPDATE]: refuse('expense_changed', 'Someone changed this expense.') });

  await pressButton('Save');

  expect(await screen.findByText('Someone changed this expense.')).toBeVisible();
});
