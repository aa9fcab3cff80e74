import { installFakeBackend, NETWORK_ERROR, refuse, SERVER_ERROR, TIMEOUT } from '@dev/testing';

import { getMe, setFormErrors, toApiError } from '.';

function catchError(answer) {
  installFakeBackend({ 'GET /me': answer });
  return getMe().catch((error) => error);
}

function createForm() {
  return { getValues: () => ({ handle: '' }), setError: jest.fn() };
}

it.each([
  ['timeout', false, TIMEOUT],
  ['network_error', false, NETWORK_ERROR],
  ['unexpected_error', false, SERVER_ERROR],
  ['unexpected_error', false, refuse('service_unavailable', 'Busy.', { status: 503 })],
  ['provider_unavailable', true, refuse('provider_unavailable', 'No cards.', { status: 503 })],
  ['insufficient_balance', true, refuse('insufficient_balance', 'Insufficient balance')],
])('describes a failure as %s with isRefusal=%s', async (code, isRefusal, answer) => {
  expect(toApiError(await catchError(answer))).toMatchObject({ code, isRefusal });
});

it('keeps the message of a programming error from the user', () => {
  expect(toApiError(new TypeError('x is undefined')).message).not.toContain('undefined');
});

it('sets a field error on its field', async () => {
  const form = createForm();
  const error = await catchError(refuse('taken', 'Taken.', { fields: { handle: ['Taken.'] } }));

  setFormErrors(form, error);

  expect(form.setError.mock.calls).toEqual([['handle', { message: 'Taken.' }]]);
});

it('sets the error of a field that the form lacks on the root', async () => {
  const form = createForm();
  const error = await catchError(
    refuse('invalid', 'Too long.', { fields: { note: ['Too long.'] } }),
  );

  setFormErrors(form, error);

  expect(form.setError.mock.calls).toEqual([['root', { message: 'Too long.' }]]);
});
