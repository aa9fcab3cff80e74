import {
  createUser,
  denyPermissions,
  enterIdentityDetails,
  expect,
  failRequests,
  signIn,
  submitIdentity,
  takePhoto,
  test,
} from '../support';

test.beforeEach(async ({ page }) => {
  await signIn(page, await createUser({ kycStatus: 'none' }), '/onboarding');
  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
});

test('details', async ({ page, capture }) => {
  await capture('start');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('details-invalid');
  await enterIdentityDetails(page, {
    legalName: 'Maria Eduarda Albuquerque dos Santos Figueiredo',
  });
  await capture('details');
  await page.getByRole('button', { name: /^Country of residence/ }).click();
  await capture('country');
});

test('photos', async ({ page, capture }) => {
  await page.getByRole('button', { name: 'Get started' }).click();
  await enterIdentityDetails(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await capture('id-camera');
  await takePhoto(page);
  await capture('id-photo');
  await page.getByRole('button', { name: 'Use photo' }).click();
  await capture('selfie-camera');
  await takePhoto(page);
  await page.getByRole('button', { name: 'Use photo' }).click();
  await capture('summary');

  await failRequests(page, '/kyc');
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('summary-error');
});

test('camera denied', async ({ page, capture }) => {
  await denyPermissions(page);
  await page.getByRole('button', { name: 'Get started' }).click();
  await enterIdentityDetails(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Dito needs your camera')).toBeVisible();
  await capture('camera-denied');
});

for (const [name, legalName, heading] of [
  ['checking', 'Sam Timeout', 'Checking your details'],
  ['in-review', 'Sam Review', 'We’re taking a closer look'],
  ['rejected', 'Sam Reject', 'We couldn’t verify you'],
  ['verified', 'Sam Taylor', 'You’re verified'],
]) {
  test(name, async ({ page, capture }) => {
    await submitIdentity(page, { legalName });
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await capture(name);
  });
}
