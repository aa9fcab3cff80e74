import { randomUUID } from 'node:crypto';

import {
  callApi,
  createUser,
  expect,
  readSignInCode,
  requestSignInCode,
  signIn,
  stallRequests,
  test,
} from './support';

test('Acceptance check 1: Sign-in', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await requestSignInCode(page, email);

  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));

  await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
  await expect(page).toHaveURL('/onboarding');
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await page.goto('/send');
  await expect(page.getByRole('heading', { name: 'Verify your identity first' })).toBeVisible();
});

test('a deep link opened while signed out is shown after sign-in', async ({ page }) => {
  const { user } = await createUser();
  await page.goto('/activity');
  await requestSignInCode(page, user.email);

  await page.getByLabel('Six-digit code').fill(await readSignInCode(user.email));

  await expect(page).toHaveURL('/activity');
});

test('a wrong code is refused with its reason', async ({ page }) => {
  const { user } = await createUser();
  await page.goto('/');
  await requestSignInCode(page, user.email);
  const wrongCode = (await readSignInCode(user.email)) === '000000' ? '111111' : '000000';

  await page.getByLabel('Six-digit code').fill(wrongCode);

  await expect(page.getByRole('alert')).toContainText('code');
});

test('a silent server times out after 15 seconds with Retry', async ({ page }) => {
  await stallRequests(page, '/auth/code');
  await page.goto('/');

  await requestSignInCode(page, 'slow@example.com');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 20_000 });
});

test('revoking the token signs the app out', async ({ page }) => {
  const sam = await createUser();
  const socketOpened = page.waitForEvent('websocket');
  await signIn(page, sam);
  await socketOpened;

  await callApi(sam, 'POST /auth/sign-out');

  await expect(page).toHaveURL('/welcome');
});
