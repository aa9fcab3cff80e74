import {
  buildPreview,
  buildTransaction,
  confirmReview,
  pressButton,
  renderScreen,
  screen,
} from '@dev/testing';

import { RequestScreen } from './RequestScreen';

function renderRequest(overrides = {}) {
  const request = {
    id: 'request-1',
    direction: 'incoming',
    counterparty: { name: 'Alex', verifiedName: 'Alex S.', handle: 'alex' },
    amountMinor: 50_00,
    currency: 'USD',
    note: 'Taxi',
    status: 'open',
    canRemind: true,
    referenceType: '',
    referenceId: null,
    createdAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
  return renderScreen(<RequestScreen />, {
    params: { id: request.id },
    handlers: {
      'GET /requests/:id': request,
      'POST /requests/:id/preview': buildPreview({ quote: { id: 'q-1', expiresInSeconds: 30 } }),
      'POST /requests/:id/pay': buildTransaction(),
      'POST /requests/:id/decline': { ...request, status: 'declined' },
    },
  });
}

it('pays a request with the quote that Review showed', async () => {
  const { backend } = await renderRequest({ currency: 'BRL' });

  await pressButton(/^Pay (?!from)/);
  await confirmReview();

  expect(backend.getRequests('POST /requests/:id/pay')[0].body.quoteId).toBe('q-1');
});

it('declines only after a confirmation', async () => {
  const { backend } = await renderRequest();

  await pressButton('Decline');
  expect(backend.getRequests('POST /requests/:id/decline')).toHaveLength(0);
  await pressButton('Decline request');

  expect(backend.getRequests('POST /requests/:id/decline')).toHaveLength(1);
});

it('disables a second reminder on the same day', async () => {
  await renderRequest({ direction: 'outgoing', canRemind: false });

  expect(await screen.findByRole('button', { name: 'Send a reminder' })).toBeDisabled();
});

it('offers no payment for a closed request', async () => {
  await renderRequest({ status: 'cancelled' });

  await screen.findByText('Cancelled');

  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});
