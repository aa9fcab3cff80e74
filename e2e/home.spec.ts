import { createUser, expect, signIn, stallRequests, test, waitUntilCached } from './support';

const BALANCES = [{ currency: 'USD', amountMinor: 100_00 }];

test('Home paints from the cache before the server answers', async ({ page }) => {
  await signIn(page, await createUser({ balances: BALANCES }));
  await waitUntilCached(page, 'getHome');

  await stallRequests(page, /.*/);
  await page.reload();

  await expect(page.getByTestId('total')).toHaveText('$100.00');
});

test('hidden balances stay hidden after a restart', async ({ page }) => {
  await signIn(page, await createUser({ balances: BALANCES }));
  await page.getByText('$100.00').first().click();

  await page.reload();

  await expect(page.getByTestId('balance-USD')).toContainText('••••');
  await expect(page.getByText(/100\.00/)).toHaveCount(0);
});

test('a currency card opens its balance and activity', async ({ page }) => {
  await signIn(page, await createUser({ balances: BALANCES }));

  await page.getByTestId('balance-USD').click();

  await expect(page.getByTestId('transaction-list').getByText('+$100.00')).toBeVisible();
});
