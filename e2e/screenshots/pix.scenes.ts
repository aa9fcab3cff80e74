import {
  confirmReview,
  createLaunchOptions,
  createPixUser,
  createUser,
  denyPermissions,
  expect,
  failRequests,
  goOffline,
  pastePixCode,
  payPixCode,
  PIX_PAYLOADS,
  runPixPolls,
  signIn,
  stallRequests,
  test,
  writeQrCodeVideo,
} from '../support';

test.use({
  launchOptions: createLaunchOptions({ cameraFile: writeQrCodeVideo(PIX_PAYLOADS.invalid) }),
});

test('checklist', async ({ page, capture }) => {
  await signIn(page, await createUser({ kycStatus: 'pending' }), '/pix');
  await expect(page.getByText('In review')).toBeVisible();
  await capture('checklist-locked');

  await signIn(page, await createUser(), '/pix');
  await page.getByRole('button', { name: 'Set up payments' }).click();
  await capture('terms');

  await page.getByRole('button', { name: 'Accept and continue' }).click();
  await expect(page.getByRole('button', { name: 'Add funds' })).toBeVisible();
  await capture('checklist-funds');
});

test('pay options', async ({ page, capture }) => {
  const sam = await createPixUser([{ currency: 'USD', amountMinor: 1_234_567_89 }]);
  await failRequests(page, '/pix');
  await signIn(page, sam, '/pix');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('options-error');

  await stallRequests(page, '/pix');
  await page.reload();
  await capture('options-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Scan QR' })).toBeVisible();
  await capture('options-empty');

  await payPixCode(sam, PIX_PAYLOADS.dynamic);
  await payPixCode(sam, PIX_PAYLOADS.static);
  await expect(page.getByRole('button', { name: /^Barraca do Coco co•/ })).toBeVisible();
  await capture('options');

  await goOffline(page);
  await capture('options-offline');
});

test('scanner', async ({ page, capture }) => {
  const sam = await createPixUser();
  await stallRequests(page, '/pix/parse');
  await signIn(page, sam, '/pix/scan');
  await expect(page.getByText('Reading the code…')).toBeVisible();
  await capture('scanner');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Scan again' })).toBeVisible();
  await capture('scanner-invalid');

  await denyPermissions(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await capture('scanner-denied');
});

test('key and paste', async ({ page, capture }) => {
  const sam = await createPixUser();
  await signIn(page, sam, '/pix/key');
  const keyField = page.getByRole('textbox', { name: 'Pix key' });
  await expect(keyField).toBeVisible();
  await capture('key-empty');

  await keyField.fill('41987650069');
  await page.getByRole('radio', { name: /CPF/ }).click();
  await capture('key-ambiguous');

  await keyField.fill('notfound@pix.example');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(/No account is registered/)).toBeVisible();
  await capture('key-not-found');

  await pastePixCode(page, sam, PIX_PAYLOADS.invalid);
  await expect(page.getByText('Code not recognised')).toBeVisible();
  await capture('paste-invalid');
});

test('payment', async ({ page, capture }) => {
  const sam = await createPixUser();
  await pastePixCode(page, sam, PIX_PAYLOADS['static-no-amount']);
  await page.getByRole('textbox', { name: 'Amount' }).fill('25');
  await expect(page.getByText('$4.67')).toBeVisible();
  await capture('amount');

  await page.getByRole('button', { name: 'Review' }).click();
  await capture('review');

  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
  await capture('result');

  await pastePixCode(page, sam, PIX_PAYLOADS['static-large-amount']);
  await page.getByTestId('review-sheet').getByRole('button', { name: 'Close' }).click();
  await capture('fixed-amount');
});

test('review refusals', async ({ page, capture }) => {
  const sam = await createPixUser([{ currency: 'USD', amountMinor: 10_00 }]);
  await payPixCode(sam, PIX_PAYLOADS.static);
  await pastePixCode(page, sam, PIX_PAYLOADS.static);
  await expect(page.getByRole('button', { name: 'Yes, pay again' })).toBeVisible();
  await capture('review-duplicate');

  await pastePixCode(page, sam, PIX_PAYLOADS.dynamic);
  await expect(page.getByRole('button', { name: 'Exchange to USD' })).toBeVisible();
  await capture('review-short');
});

test('receipts', async ({ page, capture }) => {
  const sam = await createPixUser();
  const scenes = [
    ['receipt', 'dynamic', 'Pagamento concluído'],
    ['receipt-pending', 'timeout', 'Pagamento em processamento'],
    ['receipt-failed', 'rejected', 'Pagamento não realizado'],
  ];
  for (const [name, sample, status] of scenes) {
    await signIn(page, sam, `/pix/receipt/${await payPixCode(sam, PIX_PAYLOADS[sample])}`);
    await expect(page.getByText(status)).toBeVisible();
    await capture(name);
  }

  const refundedId = await payPixCode(sam, PIX_PAYLOADS['partial-refund']);
  await runPixPolls(sam);
  await signIn(page, sam, `/pix/receipt/${refundedId}`);
  await capture('receipt-refunded', page.getByText('R$12.50 refunded', { exact: true }));

  await page.getByRole('button', { name: 'Add a note' }).click();
  await capture('receipt-note');
});
