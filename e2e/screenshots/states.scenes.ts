/** The loading, error, offline and locked states that a feature's own scenes leave out. */
import { randomUUID } from 'node:crypto';

import {
  createUser,
  expect,
  failRequests,
  goOffline,
  signIn,
  stallRequests,
  test,
} from '../support';

const SCREEN_DATA_PATHS = /^\/(?!me$|health$)/;
const UNKNOWN_ID = randomUUID();

const DATA_SCREENS = {
  currency: '/currency/USD',
  transaction: `/transactions/${UNKNOWN_ID}`,
  request: `/requests/${UNKNOWN_ID}`,
  contact: `/contacts/${UNKNOWN_ID}`,
  'pay-link': '/pay/alex',
  exchange: '/exchange',
  'add-funds': '/add-funds',
  cards: '/cards',
  tab: `/tabs/${UNKNOWN_ID}`,
  expense: `/tabs/${UNKNOWN_ID}/entries/${UNKNOWN_ID}`,
  settle: `/tabs/${UNKNOWN_ID}/settle`,
  schedule: `/recurring/${UNKNOWN_ID}`,
  'pix-receipt': `/pix/receipt/${UNKNOWN_ID}`,
  inbox: '/profile/inbox',
  'notification-settings': '/profile/notifications',
  devices: '/profile/devices',
  deletion: '/profile/delete',
};

const MONEY_SCREENS = {
  request: '/request',
  exchange: '/exchange',
  withdraw: '/withdraw',
  'add-expense': '/add-expense',
  'new-schedule': '/recurring/new',
  'savings-deposit': '/savings/deposit',
};

for (const [name, path] of Object.entries(DATA_SCREENS)) {
  test(`${name} while loading and after a failure`, async ({ page, capture }) => {
    await stallRequests(page, SCREEN_DATA_PATHS);
    await signIn(page, await createUser(), path);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await capture(`${name}-loading`);

    await failRequests(page, SCREEN_DATA_PATHS);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
    await capture(`${name}-error`);
  });
}

test('money screens before verification', async ({ page, capture }) => {
  const user = await createUser({ kycStatus: 'none' });

  for (const [name, path] of Object.entries(MONEY_SCREENS)) {
    await signIn(page, user, path);
    await expect(page.getByRole('button', { name: 'Verify identity' })).toBeVisible();
    await capture(`${name}-locked`);
  }
});

test('an object that does not exist', async ({ page, capture }) => {
  await signIn(page, await createUser(), DATA_SCREENS.transaction);
  await expect(page.getByText('This isn’t available')).toBeVisible();
  await capture('not-available');
});

test('offline without a cached result', async ({ page, capture }) => {
  await signIn(page, await createUser(), '/profile');
  await expect(page.getByText('Verified')).toBeVisible();
  await goOffline(page);
  await page.getByRole('button', { name: 'Inbox' }).click();
  await expect(page.getByText(/as soon as you’re connected/)).toBeVisible();
  await capture('offline-uncached');
});
