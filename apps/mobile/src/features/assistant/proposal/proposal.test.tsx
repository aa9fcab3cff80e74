import {
  advanceTime,
  buildChatMessage,
  buildPreview,
  buildProposal,
  buildTransaction,
  confirmReview,
  pressButton,
  renderScreen,
  screen,
  SERVER_ERROR,
  setOffline,
} from '@dev/testing';

import { AssistantScreen } from '../AssistantScreen';

function buildHistory(overrides) {
  const results = [buildChatMessage({ kind: 'proposal', proposal: buildProposal(overrides) })];
  return { 'GET /assistant/messages': { results, next: null } };
}

async function renderProposal(overrides = {}, { handlers = {}, ...options } = {}) {
  const result = await renderScreen(<AssistantScreen />, {
    ...options,
    handlers: {
      ...buildHistory(overrides),
      'POST /transactions/preview': buildPreview(),
      'POST /transactions': buildTransaction(),
      ...handlers,
    },
  });
  await screen.findByTestId(/^proposal-/);
  return result;
}

it('shows the type, amount, recipient, rate, fee and total', async () => {
  await renderProposal({ currency: 'EUR', rate: '0.92', feeMinor: 27, totalMinor: 54_62 });

  const card = screen.getByTestId('proposal-proposed');
  for (const text of [/Send/, /€50\.00/, /To Alex/, /0\.92/, /\$0\.27/, /\$54\.62/]) {
    expect(card).toHaveTextContent(text);
  }
});

it('abbreviates a long list of recipients', async () => {
  const recipients = ['Ana', 'Ben', 'Cy', 'Di', 'Ed'].map((name) => ({ contactId: name, name }));

  await renderProposal({ action: 'split', recipients });

  expect(screen.getByText('With Ana, Ben, Cy and 2 more')).toBeVisible();
});

it('moves no money on Confirm, which only opens Review', async () => {
  const { backend } = await renderProposal();

  await pressButton('Confirm');

  expect(await screen.findByRole('button', { name: /^Confirm · / })).toBeEnabled();
  expect(backend.getRequests('POST /transactions')).toEqual([]);
});

it('pays the terms of the Proposal after Review', async () => {
  const { backend } = await renderProposal();
  await pressButton('Confirm');

  await confirmReview();

  expect(backend.getRequests('POST /transactions')[0].body).toMatchObject({
    proposalId: 'proposal-1',
    contactId: 'contact-1',
    amountMinor: 50_00,
    currency: 'USD',
  });
});

it('is cancelled by Cancel', async () => {
  const { backend } = await renderProposal();
  backend.setHandlers({
    'POST /proposals/:id/cancel': {},
    ...buildHistory({ state: 'cancelled' }),
  });

  await pressButton('Cancel');

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

it('stays open, with the reason, when Cancel fails', async () => {
  await renderProposal({}, { handlers: { 'POST /proposals/:id/cancel': SERVER_ERROR } });

  await pressButton('Cancel');

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeEnabled();
});

it('expires on screen', async () => {
  await renderProposal({ expiresInSeconds: 5 });

  await advanceTime(5500);

  expect(screen.getByText('Expired')).toBeVisible();
});

it.each(['confirmed', 'cancelled', 'expired'])('has no buttons once %s', async (state) => {
  await renderProposal({ state });

  expect(screen.queryByRole('button', { name: /Confirm|Cancel/ })).toBeNull();
});

it('disables Confirm while offline', async () => {
  await renderProposal();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

it('disables Confirm for an unverified user', async () => {
  await renderProposal({}, { user: { kycStatus: 'pending' } });

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});
