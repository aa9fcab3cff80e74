import type { Page } from '@playwright/test';

import {
  confirmReview,
  createUser,
  expect,
  failRequests,
  getDateAfter,
  goOffline,
  matchApiPath,
  runJob,
  signIn,
  stallRequests,
  test,
} from '../support';

// Index of the day: the change of the balance in cents.
const SAMPLE_MOVES = { 0: 1_600_00, 24: 450_00, 45: -300_00, 63: 600_00, 74: 250_00, 84: 350_00 };

/** Replaces parts of a real response with what only months of use, or the staff, can produce. */
async function overrideFields(page: Page, path: string, fields: object): Promise<void> {
  await page.route(matchApiPath(path), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

function buildPoints(dayCount: number) {
  return Array.from({ length: dayCount }, (_, dayIndex) => ({
    date: getDateAfter(dayIndex - dayCount + 1),
    balanceMinor: Object.entries(SAMPLE_MOVES)
      .filter(([moveIndex]) => Number(moveIndex) <= dayIndex)
      .reduce((sum, [, changeMinor]) => sum + changeMinor, 0),
  }));
}

test('states', async ({ page, capture }) => {
  await stallRequests(page, '/savings');
  await signIn(page, await createUser({ kycStatus: 'pending' }), '/savings');
  await expect(page.getByRole('heading', { name: 'Savings' })).toBeVisible();
  await capture('loading');

  await failRequests(page, '/savings');
  await page.reload();
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await capture('error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Earn every day')).toBeVisible();
  await capture('locked');
});

test('first deposit', async ({ page, capture }) => {
  const sam = await createUser({ balances: [{ currency: 'USD', amountMinor: 2_480_55 }] });
  await signIn(page, sam, '/savings');
  await expect(page.getByText('Earn every day')).toBeVisible();
  await capture('empty');

  await page.getByRole('button', { name: 'Deposit' }).click();
  await expect(page.getByText('Accept terms')).toBeVisible();
  await capture('terms');

  await page.getByRole('button', { name: 'Accept terms' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('1000');
  await capture('deposit');

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Savings after')).toBeVisible();
  await capture('deposit-review');

  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
  await capture('deposit-result');
});

test('saver', async ({ page, capture }) => {
  const sam = await createUser({ savingsMinor: 2_950_00 });
  await runJob('savings', sam, 1);
  await overrideFields(page, '/savings/history', { points: buildPoints(90) });
  await signIn(page, sam);
  await expect(page.getByTestId('savings-card')).toBeVisible();
  await capture('home-card');

  await page.getByTestId('savings-card').click();
  await expect(page.getByTestId('savings-chart')).toBeVisible();
  await capture('savings');

  await capture('savings-activity', page.getByText('Read the savings terms'));

  await page.getByText('Savings balance').scrollIntoViewIfNeeded();
  await goOffline(page);
  await capture('offline');
});

test('ineligible saver', async ({ page, capture }) => {
  const sam = await createUser({ savingsMinor: 123_456_789_00, savingsEligible: false });
  const rateChange = { rateBps: 475, effectiveDate: getDateAfter(1) };
  await overrideFields(page, '/savings', { rateChange });
  await signIn(page, sam, '/savings');
  await expect(page.getByText(/The rate changes/)).toBeVisible();
  await capture('ineligible-rate-change');

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Use all' }).click();
  await capture('withdraw');
});
