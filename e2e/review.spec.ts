import {
  answerDeviceCheck,
  confirmReview,
  createUser,
  expect,
  getBalanceMinor,
  linkCard,
  matchApiPath,
  openSendReview,
  stallRequests,
  test,
} from './support';

function createSender() {
  return createUser({ balances: [{ currency: 'USD', amountMinor: 200_00 }], contacts: ['Alex'] });
}

/** Lets the next payment reach the server and withholds the answer. Resolves once it is applied. */
async function withholdPaymentResponse(page) {
  let reportApplied;
  const applied = new Promise((resolve) => (reportApplied = resolve));
  await page.route(matchApiPath('/transactions'), async (route) => {
    if (route.request().method() !== 'POST' || !reportApplied) return route.fallback();
    await route.fetch();
    reportApplied();
    reportApplied = null;
  });
  return { applied };
}

test('a double tap on Confirm pays once', async ({ page }) => {
  const sam = await createSender();
  await openSendReview(page, sam);

  await page.getByRole('button', { name: /^Confirm/ }).evaluate((button) => {
    button.click();
    button.click();
  });
  await answerDeviceCheck(page, 'Approve');

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(150_00);
});

test('a refused device check pays nothing', async ({ page }) => {
  const sam = await createSender();
  await openSendReview(page, sam);

  await page.getByRole('button', { name: /^Confirm/ }).click();
  await answerDeviceCheck(page, 'Refuse');

  await expect(page.getByText('We couldn’t confirm it’s you')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(200_00);
});

test('Retry after a timeout pays once', async ({ page }) => {
  const sam = await createSender();
  await openSendReview(page, sam);
  await withholdPaymentResponse(page);
  await confirmReview(page);
  await expect(page.getByTestId('result-pending')).toBeVisible({ timeout: 25_000 });

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(150_00);
});

test('a restart after the server applied a payment shows it as sent once', async ({ page }) => {
  const sam = await createSender();
  await openSendReview(page, sam);
  const { applied } = await withholdPaymentResponse(page);
  await confirmReview(page);
  await applied;

  await page.goto('/');

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(150_00);
});

test('a restart before a payment reached the server cancels it for good', async ({ page }) => {
  const sam = await createSender();
  await openSendReview(page, sam);
  await stallRequests(page, '/transactions');
  const requestSent = page.waitForRequest((request) => request.url().endsWith('/transactions'));
  await confirmReview(page);
  const delayedRequest = await requestSent;

  await page.goto('/');
  await expect(page.getByTestId('result-failed')).toBeVisible();
  const lateResponse = await page.request.fetch(delayedRequest);

  expect(lateResponse.status()).toBe(409);
  expect(await getBalanceMinor(sam, 'USD')).toBe(200_00);
});

test('a payment that lacked funds resumes after Add funds', async ({ page }) => {
  const sam = await createSender();
  await linkCard(sam);
  await openSendReview(page, sam, { amountMinor: 250_00 });
  await page.getByTestId('review-sheet').getByRole('button', { name: 'Add funds' }).click();
  await page.getByRole('textbox', { name: /Amount/ }).fill('60');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();

  await page.getByRole('button', { name: 'Back to your payment' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toContainText('To Alex');
  expect(await getBalanceMinor(sam.contacts[0], 'USD')).toBe(250_00);
});
