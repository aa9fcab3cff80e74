import {
  answerDeviceCheck,
  confirmReview,
  createUser,
  expect,
  failRequests,
  goOffline,
  openSendReview,
  stallRequests,
  test,
} from '../support';

function createSender(contactName = 'Alex Silva', amountMinor = 1_250_00) {
  return createUser({ balances: [{ currency: 'USD', amountMinor }], contacts: [contactName] });
}

test('a send', async ({ page, capture }) => {
  await openSendReview(page, await createSender());
  await expect(page.getByText('Balance after')).toBeVisible();
  await capture('review');

  await page.getByRole('button', { name: /^Confirm/ }).click();
  await answerDeviceCheck(page, 'No passcode');
  await capture('no-passcode');

  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
  await capture('result-success');
});

test('a quote with a long name', async ({ page, capture }) => {
  const sender = await createSender('Maria Auxiliadora de Albuquerque Figueiredo', 987_654_321_00);
  await openSendReview(page, sender, { amountMinor: 1_234_567, currency: 'JPY' });
  await expect(page.getByTestId('review-sheet').getByRole('timer')).toBeVisible();
  await capture('quote');

  await page.clock.setSystemTime(Date.now() + 31_000);
  await expect(page.getByRole('button', { name: 'Refresh quote' })).toBeVisible();
  await capture('quote-expired');
});

test('a refusal', async ({ page, capture }) => {
  await openSendReview(page, await createSender('Alex Silva', 20_00));
  await expect(page.getByTestId('review-sheet').getByText('Insufficient balance')).toBeVisible();
  await capture('insufficient-balance');

  await goOffline(page);
  await capture('offline');
});

test('an unknown outcome', async ({ page, capture }) => {
  await openSendReview(page, await createSender());
  await failRequests(page, '/transactions');
  await confirmReview(page);
  await expect(page.getByTestId('result-pending')).toBeVisible();
  await capture('result-pending');

  await page.reload();
  await expect(page.getByTestId('result-failed')).toBeVisible();
  await capture('result-failed');
});

test('a preview that is loading', async ({ page, capture }) => {
  await stallRequests(page, '/transactions/preview');
  await openSendReview(page, await createSender());
  await capture('loading');
});

test('a preview that failed', async ({ page, capture }) => {
  await failRequests(page, '/transactions/preview');
  await openSendReview(page, await createSender());
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('error');
});
