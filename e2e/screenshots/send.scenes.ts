import { randomUUID } from 'node:crypto';

import {
  callApi,
  confirmReview,
  createUser,
  expect,
  failRequests,
  goOffline,
  LONG_NAME,
  signIn,
  stallRequests,
  test,
} from '../support';

const BALANCES = [
  { currency: 'USD', amountMinor: 2_480_55 },
  { currency: 'EUR', amountMinor: 612_10 },
];

test('contacts', async ({ page, capture }) => {
  const sam = await createUser({ contacts: [LONG_NAME, 'Kenji Mori', 'Alex Silva'] });
  await callApi(sam, 'POST /contacts', {
    idempotencyKey: randomUUID(),
    name: 'Jordan',
    identifier: `${randomUUID().slice(0, 8)}@example.com`,
  });
  await signIn(page, sam, '/contacts');
  await expect(page.getByText('Kenji Mori')).toBeVisible();
  await capture('contacts');

  await page.getByRole('button', { name: /New contact/ }).click();
  await page.getByRole('textbox', { name: 'Handle or email' }).fill('@nobody');
  await page.getByRole('button', { name: 'Add contact' }).click();
  await expect(page.getByText(/Nobody on Dito/)).toBeVisible();
  await capture('contact-new-refused');

  await page.goto(`/contacts/${sam.contacts[0].id}`);
  await expect(page.getByText('Verified name')).toBeVisible();
  await capture('contact');

  await page.goto('/send');
  await page.getByRole('button', { name: /Jordan/ }).click();
  await expect(page.getByText('Share an invitation')).toBeVisible();
  await capture('send-invitation');

  await page.goto('/my-code');
  await expect(page.getByText('Share my link')).toBeVisible();
  await capture('my-code');
});

test('contact picker states', async ({ page, capture }) => {
  await stallRequests(page, '/contacts');
  await signIn(page, await createUser(), '/send');
  await expect(page.getByText('New contact')).toBeVisible();
  await capture('picker-loading');

  await failRequests(page, '/contacts');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('picker-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No contacts yet')).toBeVisible();
  await capture('picker-empty');
});

test('locked', async ({ page, capture }) => {
  await signIn(page, await createUser({ kycStatus: 'pending' }), '/send');
  await expect(page.getByText('See status').last()).toBeVisible();
  await capture('send-locked');
});

test('send', async ({ page, capture }) => {
  const sam = await createUser({ balances: BALANCES, contacts: [LONG_NAME, 'Alex Silva'] });
  await signIn(page, sam, `/send?contactId=${sam.contacts[1].id}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('50');
  await capture('send');

  await page.getByRole('textbox', { name: 'Amount' }).fill('10.555');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('send-invalid-amount');

  await page.goto(`/send?contactId=${sam.contacts[0].id}&currency=BRL&amountMinor=125000`);
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('send-cross-border');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Balance after')).toBeVisible();
  await capture('send-cross-border-review');

  await page.goto(`/send?contactId=${sam.contacts[1].id}&amountMinor=99999999999`);
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText(/The most you can move/)).toBeVisible();
  await capture('send-over-limit');
});

test('a pay link', async ({ page, capture }) => {
  const { user } = await createUser({ name: LONG_NAME });
  await signIn(page, await createUser({ balances: BALANCES }), `/pay/${user.handle}`);
  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeVisible();
  await capture('pay-link');

  await page.getByRole('button', { name: /^Change currency/ }).click();
  await capture('currency-picker');

  await page.goto('/pay/nobody');
  await expect(page.getByRole('button', { name: 'Choose a contact' })).toBeVisible();
  await capture('pay-link-unknown');
});

test('exchange', async ({ page, capture }) => {
  await signIn(page, await createUser({ balances: BALANCES }), '/exchange');
  await expect(page.getByText('You get')).toBeVisible();
  await capture('exchange-empty');

  await page.getByRole('textbox', { name: 'You exchange' }).fill('200');
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('exchange');

  await goOffline(page);
  await capture('exchange-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Balance after')).toBeVisible();
  await capture('exchange-review');

  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
  await capture('exchange-result');
});

test('requests', async ({ page, capture }) => {
  const sam = await createUser({ contacts: ['Alex Silva'] });
  const [alex] = sam.contacts;
  await signIn(page, sam, `/request?contactId=${alex.id}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('27.50');
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Fado night');
  await capture('request-new');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Verified as')).toBeVisible();
  await capture('request-review');

  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
  const [request] = (await callApi(sam, 'GET /requests')).results;
  await page.goto(`/requests/${request.id}`);
  await expect(page.getByText('Send a reminder')).toBeVisible();
  await capture('request-outgoing');

  await signIn(page, alex, `/requests/${request.id}`);
  await expect(page.getByText('Pay from')).toBeVisible();
  await capture('request-incoming');

  await callApi(alex, `POST /requests/${request.id}/decline`, { idempotencyKey: randomUUID() });
  await expect(page.getByText('Declined')).toBeVisible();
  await capture('request-declined');
});
