import { randomUUID } from 'node:crypto';

import {
  callApi,
  createUser,
  expect,
  failRequests,
  goOffline,
  signIn,
  signInOnAnotherDevice,
  stallRequests,
  test,
} from '../support';

test('profile', async ({ page, capture }) => {
  await signIn(page, await createUser({ name: 'Sam Taylor' }), '/profile');
  await expect(page.getByText('Verified')).toBeVisible();
  await capture('profile');
  await page.getByRole('button', { name: /Appearance/ }).click();
  await capture('appearance');
  await page.getByRole('radio', { name: 'Match your phone' }).click();
  await capture('profile-end', page.getByRole('button', { name: 'Sign out' }));

  await page.getByRole('button', { name: 'Name and handle' }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill('support');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('That handle is taken.')).toBeVisible();
  await capture('edit-refused');
});

test('unverified, with a long name', async ({ page, capture }) => {
  const user = await createUser({ kycStatus: 'none' });
  await callApi(user, 'PATCH /me', { name: 'Maria Eduarda Albuquerque dos Santos Figueiredo' });
  await signIn(page, user, '/profile');
  await expect(page.getByRole('button', { name: 'Verify identity' })).toBeVisible();
  await capture('profile-unverified');
});

test('notifications', async ({ page, capture }) => {
  const alex = await createUser({
    name: 'Alex Silva',
    balances: [{ currency: 'USD', amountMinor: 100_00 }],
    contacts: ['Sam Taylor'],
  });
  const [sam] = alex.contacts;
  await signIn(page, sam, '/profile/inbox');
  await expect(page.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
  await capture('inbox-empty');

  const body = { contactId: sam.id, amountMinor: 18_00, currency: 'USD', note: 'Pizza' };
  await callApi(alex, 'POST /transactions', {
    ...body,
    type: 'send',
    idempotencyKey: randomUUID(),
  });
  await callApi(alex, 'POST /requests', { ...body, note: '', idempotencyKey: randomUUID() });
  await page.reload();
  await expect(page.getByText('Alex Silva requested $18.00')).toBeVisible();
  await capture('inbox');

  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: /Savings/ }).click();
  await capture('notification-settings');
});

test('devices', async ({ page, capture }) => {
  const user = await createUser();
  await signInOnAnotherDevice(user, 'Pixel 9');
  await signIn(page, user, '/profile/devices');
  await expect(page.getByText('Pixel 9')).toBeVisible();
  await capture('devices');
  await goOffline(page);
  await capture('devices-offline');
});

test('limits', async ({ page, capture }) => {
  await stallRequests(page, '/limits');
  await signIn(page, await createUser(), '/profile/limits');
  await capture('limits-loading');
  await failRequests(page, '/limits');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('limits-error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Left to send today')).toBeVisible();
  await capture('limits');
});

test('deletion of an empty account', async ({ page, capture }) => {
  await signIn(page, await createUser(), '/profile/delete');
  await expect(page.getByText('Leaving Dito?')).toBeVisible();
  await capture('deletion');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await capture('deletion-confirm');
});

test('blocked deletion', async ({ page, capture }) => {
  const balances = [
    { currency: 'USD', amountMinor: 1_234_567_89 },
    { currency: 'EUR', amountMinor: 45_00 },
  ];
  const user = await createUser({ balances, savingsMinor: 500_00 });
  await callApi(user, 'POST /deletion-request', { idempotencyKey: randomUUID() });
  await signIn(page, user, '/profile/delete');
  await expect(page.getByText('Before it can close')).toBeVisible();
  await capture('deletion-requested');
});
