import type { Page } from '@playwright/test';

import {
  callApi,
  confirmReview,
  createLaunchOptions,
  createPixUser,
  createUser,
  denyPermissions,
  expect,
  getBalanceMinor,
  linkCard,
  pastePixCode,
  payPixCode,
  PIX_PAYLOADS,
  runPixPolls,
  signIn,
  test,
  writeQrCodeVideo,
} from './support';

// R$25.00 at the sample rate is $4.63, plus a fee of $0.04.
const DEBITED_BALANCE_MINOR = 50_00 - 4_67;

test.use({
  launchOptions: createLaunchOptions({ cameraFile: writeQrCodeVideo(PIX_PAYLOADS.static) }),
});

test('Acceptance check 8: Brazilian QR payment', async ({ page }) => {
  const sam = await createPixUser();
  await signIn(page, sam);

  await page.getByRole('button', { name: 'Pay in Brazil' }).click();
  await page.getByRole('button', { name: 'Scan QR' }).click();

  const review = page.getByTestId('review-sheet');
  await expect(review.getByText('To Barraca do Coco')).toBeVisible();
  await expect(review.getByText('R$25.00', { exact: true })).toBeVisible();
  await expect(review.getByText('$4.67', { exact: true })).toBeVisible();

  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  const { results } = await callApi(sam, 'GET /transactions');
  expect(results[0]).toMatchObject({ type: 'pix', status: 'completed', counterAmountMinor: 25_00 });
  expect(await getBalanceMinor(sam, 'USD')).toBe(DEBITED_BALANCE_MINOR);
});

async function addFunds(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add funds' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('20');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);
}

test('the checklist leads through set-up and funds to the pay options', async ({ page }) => {
  const sam = await createUser();
  await linkCard(sam);
  await signIn(page, sam, '/pix');

  await page.getByRole('button', { name: 'Set up payments' }).click();
  await page.getByRole('button', { name: 'Accept and continue' }).click();
  await addFunds(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /Enter key/ }).click();

  await expect(page.getByRole('textbox', { name: 'Pix key' })).toBeVisible();
});

test('a code pasted from the clipboard is paid and has a receipt', async ({ page }) => {
  await signIn(page, await createPixUser(), '/pix/paste');
  await page.evaluate((code) => navigator.clipboard.writeText(code), PIX_PAYLOADS.dynamic);

  await page.getByRole('button', { name: 'Paste from clipboard' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Show receipt' }).click();

  await expect(page.getByText('Pagamento concluído')).toBeVisible();
  await expect(page.getByText('R$42,90')).toBeVisible();
  await expect(page.getByText(/^E\d{20}\w{11}$/)).toBeVisible();
});

test('eleven ambiguous digits are paid as the type that the user chooses', async ({ page }) => {
  await signIn(page, await createPixUser(), '/pix/key');

  await page.getByRole('textbox', { name: 'Pix key' }).fill('41987650069');
  await page.getByRole('radio', { name: /Mobile number/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('25');
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByTestId('review-sheet').getByText('+55 41 •••••-0069')).toBeVisible();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
});

test('a denied camera leaves key entry, paste and a link to Settings', async ({ page }) => {
  await denyPermissions(page);

  await signIn(page, await createPixUser(), '/pix/scan');

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Enter key/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Paste code/ })).toBeVisible();
});

test('a rejected payment is refunded in full', async ({ page }) => {
  const sam = await createPixUser();
  await pastePixCode(page, sam, PIX_PAYLOADS.rejected);

  await confirmReview(page);

  await expect(page.getByTestId('result-failed')).toContainText('declined this payment');
  expect(await getBalanceMinor(sam, 'USD')).toBe(50_00);
});

test('Result follows a payment whose submission timed out', async ({ page }) => {
  const sam = await createPixUser();
  await pastePixCode(page, sam, PIX_PAYLOADS.timeout);
  await confirmReview(page);
  await expect(page.getByTestId('result-pending')).toBeVisible();

  await runPixPolls(sam);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(DEBITED_BALANCE_MINOR);
});

test('paying the same code again asks first', async ({ page }) => {
  const sam = await createPixUser();
  await payPixCode(sam, PIX_PAYLOADS.static);
  await pastePixCode(page, sam, PIX_PAYLOADS.static);

  await page.getByRole('button', { name: 'Yes, pay again' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
});

test('Add funds returns to the same payment', async ({ page }) => {
  const sam = await createPixUser([]);
  await linkCard(sam);
  await pastePixCode(page, sam, PIX_PAYLOADS.static);

  await addFunds(page);
  await page.getByRole('button', { name: 'Back to your payment' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toContainText('Barraca do Coco');
});

test('Exchange to USD returns to the same payment', async ({ page }) => {
  const sam = await createPixUser([{ currency: 'EUR', amountMinor: 50_00 }]);
  await pastePixCode(page, sam, PIX_PAYLOADS.static);

  await page.getByRole('button', { name: 'Exchange to USD' }).click();
  await page.getByRole('textbox', { name: 'You exchange' }).fill('20');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Back to your payment' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toContainText('Barraca do Coco');
});

test("a payee's refund appears on the open receipt", async ({ page }) => {
  const sam = await createPixUser();
  await signIn(page, sam, `/pix/receipt/${await payPixCode(sam, PIX_PAYLOADS.refund)}`);
  await expect(page.getByText('Pagamento concluído')).toBeVisible();

  await runPixPolls(sam);

  await expect(page.getByText('R$25.00 refunded')).toBeVisible();
});
