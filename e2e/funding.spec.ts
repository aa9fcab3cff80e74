import type { Page } from '@playwright/test';

import {
  callApi,
  confirmReview,
  createUser,
  expect,
  getBalanceMinor,
  linkCard,
  openSendReview,
  SAMPLE_CARDS,
  signIn,
  submitCardForm,
  test,
} from './support';

async function addFundsWithCard(page: Page, number: string) {
  const sam = await createUser();
  await linkCard(sam, number);
  await signIn(page, sam, '/add-funds?currency=JPY&amountMinor=5000');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);
  return sam;
}

test('a deposit arrives in the chosen currency', async ({ page }) => {
  const sam = await addFundsWithCard(page, SAMPLE_CARDS.succeeds);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'JPY')).toBe(5_000);
});

test('a declined deposit shows the reason and credits nothing', async ({ page }) => {
  const sam = await addFundsWithCard(page, SAMPLE_CARDS.declined);

  await expect(page.getByTestId('result-failed')).toContainText('Your bank declined');
  expect(await getBalanceMinor(sam, 'JPY')).toBe(0);
});

test('a deposit that times out is pending until it is resubmitted', async ({ page }) => {
  const sam = await addFundsWithCard(page, SAMPLE_CARDS.requestTimesOut);
  await expect(page.getByTestId('result-pending')).toBeVisible();

  await callApi(null, 'POST /dev/jobs/payments', { userId: sam.user.id });

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'JPY')).toBe(5_000);
});

test('a payment that lacks funds resumes after a first card and a deposit', async ({ page }) => {
  const sam = await createUser({ contacts: ['Alex'] });
  await openSendReview(page, sam);
  await page.getByTestId('review-sheet').getByRole('button', { name: 'Add funds' }).click();
  await page.getByRole('button', { name: 'Link a card' }).click();
  await submitCardForm(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await page.getByRole('button', { name: /^Back to/ }).click();
  await confirmReview(page);

  await expect.poll(() => getBalanceMinor(sam.contacts[0], 'USD')).toBe(50_00);
});

test('a withdrawal leaves the balance', async ({ page }) => {
  const sam = await createUser({ balances: [{ currency: 'EUR', amountMinor: 100_00 }] });
  await linkCard(sam);
  await signIn(page, sam, '/withdraw');

  await page.getByRole('textbox', { name: 'Amount' }).fill('40');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toContainText('To Visa •••• 4242');
  expect(await getBalanceMinor(sam, 'EUR')).toBe(60_00);
});

test('a removed card leaves the list', async ({ page }) => {
  const sam = await createUser();
  await linkCard(sam);
  await signIn(page, sam, '/cards');

  await page.getByRole('button', { name: /^Remove Visa/ }).click();
  await page.getByRole('button', { name: 'Remove card' }).click();

  await expect(page.getByText('No cards yet')).toBeVisible();
});
