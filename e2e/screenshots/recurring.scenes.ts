import { randomUUID } from 'node:crypto';

import {
  callApi,
  confirmReview,
  createSchedule,
  createUser,
  expect,
  failRequests,
  getDateAfter,
  goOffline,
  LONG_NAME,
  runJob,
  signIn,
  stallRequests,
  test,
} from '../support';

const BALANCES = [{ currency: 'USD', amountMinor: 2_480_55 }];

test('list states', async ({ page, capture }) => {
  await stallRequests(page, '/recurring');
  await signIn(page, await createUser(), '/recurring');
  await expect(page.getByText('New recurring transfer')).toBeVisible();
  await capture('list-loading');

  await failRequests(page, '/recurring');
  await page.reload();
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await capture('list-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Pay it on time, every time')).toBeVisible();
  await capture('list-empty');
});

test('locked', async ({ page, capture }) => {
  await signIn(page, await createUser({ kycStatus: 'pending' }), '/recurring');
  await expect(page.getByText('Pay it on time, every time')).toBeVisible();
  await capture('list-locked');
});

test('schedules', async ({ page, capture }) => {
  const sam = await createUser({ balances: BALANCES, contacts: ['Alex Silva', LONG_NAME, 'Mom'] });
  const [, maria, mom] = sam.contacts;
  const weekly = await createSchedule(sam, { frequency: 'weekly', note: 'Five-a-side' });
  await createSchedule(sam, { contactId: mom.id, amountMinor: 100_00, endDate: getDateAfter(1) });
  const failed = await createSchedule(sam, {
    contactId: maria.id,
    amountMinor: 179_999_99,
    currency: 'MXN',
  });
  const paused = await createSchedule(sam, { contactId: mom.id, note: 'Phone plan' });
  await callApi(sam, `POST /recurring/${paused.id}/pause`, { idempotencyKey: randomUUID() });
  for (const dayCount of [0, 14]) await runJob('recurring', sam, dayCount);

  await signIn(page, sam);
  await expect(page.getByText('Needs attention')).toBeVisible();
  await capture('home-failed-run');

  await page.goto('/recurring');
  await expect(page.getByText('Paused')).toBeVisible();
  await capture('list');

  await page.goto(`/recurring/${failed.id}`);
  await expect(page.getByText('Send it now')).toBeVisible();
  await capture('schedule-failed');

  await page.goto(`/recurring/${paused.id}`);
  await expect(page.getByText('Nothing sent yet')).toBeVisible();
  await capture('schedule-paused');

  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('schedule-delete');

  await page.goto(`/recurring/${weekly.id}`);
  await expect(page.getByText(/^Missed/)).toBeVisible();
  await capture('schedule');

  await goOffline(page);
  await capture('schedule-offline');
});

test('creation', async ({ page, capture }) => {
  const sam = await createUser({ balances: BALANCES, contacts: ['Alex Silva'] });
  await signIn(page, sam, `/recurring/new?contactId=${sam.contacts[0].id}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('3000');
  await capture('form-low-balance');

  await page.getByRole('textbox', { name: 'Amount' }).fill('850');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('First transfer', { exact: true })).toBeVisible();
  await capture('review');

  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
  await capture('result');
});
