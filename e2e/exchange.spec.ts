import type { Page } from '@playwright/test';

import { confirmReview, createUser, expect, getBalanceMinor, signIn, test } from './support';

async function reviewFiftyDollars(page: Page) {
  const sam = await createUser({ balances: [{ currency: 'USD', amountMinor: 100_00 }] });
  await signIn(page, sam, '/exchange');
  await page.getByRole('textbox', { name: 'You exchange' }).fill('50');
  await expect(page.getByRole('textbox', { name: 'You get' })).toHaveValue(/^46/);
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('button', { name: 'Confirm · €46.00' })).toBeEnabled();
  return sam;
}

test('an exchange moves the quoted amounts', async ({ page }) => {
  const sam = await reviewFiftyDollars(page);

  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(49_80);
  expect(await getBalanceMinor(sam, 'EUR')).toBe(46_00);
});

test('Acceptance check 6: Expired quote', async ({ page }) => {
  test.slow();
  await reviewFiftyDollars(page);

  await page.waitForTimeout(31_000);

  await expect(page.getByRole('button', { name: /^Confirm · / })).toHaveCount(0);
  await page.getByRole('button', { name: 'Refresh quote' }).click();
  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
});
