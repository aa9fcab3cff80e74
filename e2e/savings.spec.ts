import {
  confirmReview,
  createUser,
  expect,
  getBalanceMinor,
  runJob,
  signIn,
  test,
} from './support';

test('Acceptance check 11: Savings interest', async ({ page }) => {
  const sam = await createUser({ savingsMinor: 1_000_00 });
  await runJob('savings', sam, 1);
  await signIn(page, sam);

  await expect(page.getByTestId('savings-card')).toContainText(/5\.00%.*\$1,000\.00/);
  await page.getByTestId('savings-card').click();

  await expect(page.getByTestId('accrued-interest')).toContainText('$0.14');
});

test('the first deposit follows the terms', async ({ page }) => {
  const sam = await createUser({ balances: [{ currency: 'USD', amountMinor: 100_00 }] });
  await signIn(page, sam, '/savings');

  await page.getByRole('button', { name: 'Deposit' }).click();
  await page.getByRole('button', { name: 'Accept terms' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('40');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('savings-balance')).toHaveText('$40.00');
  expect(await getBalanceMinor(sam, 'USD')).toBe(60_00);
});

test('the terms open from the server', async ({ page }) => {
  await signIn(page, await createUser(), '/savings');

  const [termsPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: /Read the savings terms/ }).click(),
  ]);

  await expect(termsPage.getByRole('heading', { name: 'Savings terms' })).toBeVisible();
});

test('an ineligible user can still withdraw', async ({ page }) => {
  const sam = await createUser({ savingsMinor: 250_00, savingsEligible: false });
  await signIn(page, sam, '/savings');
  await expect(page.getByText('Savings isn’t available for your account.')).toBeVisible();

  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Use all' }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(250_00);
});

test('See all opens Activity with only the savings moves', async ({ page }) => {
  await signIn(page, await createUser({ savingsMinor: 250_00 }));
  await page.getByTestId('savings-card').click();
  await expect(page.getByTestId('savings-chart')).toBeVisible();

  await page.getByRole('button', { name: 'See all' }).click();

  await expect(page).toHaveURL(/\/activity/);
  await expect(page.getByRole('button', { name: /Moved to savings/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Added funds/ })).toBeHidden();
});
