import { callApi, createUser, expect, signIn, signInOnAnotherDevice, test } from './support';

const BALANCES = [{ currency: 'USD', amountMinor: 100_00 }];
const WELCOME_BUTTON = { name: 'Continue with email' };

test('the display currency changes the total on Home', async ({ page }) => {
  await signIn(page, await createUser({ balances: BALANCES }), '/profile');

  await page.getByRole('button', { name: /Display currency/ }).click();
  await page.getByRole('radio', { name: /Euro/ }).click();
  await page.getByRole('button', { name: /Display currency.*Euro/ }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('total')).toHaveText('€92.00');
});

test('a new name shows on Profile', async ({ page }) => {
  await signIn(page, await createUser(), '/profile');

  await page.getByRole('button', { name: 'Name and handle' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Samantha T');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('Samantha T').last()).toBeVisible();
});

test('a muted category is saved on the server', async ({ page }) => {
  const sam = await createUser();
  await signIn(page, sam, '/profile/notifications');

  await page.getByRole('switch', { name: /Savings/ }).click();

  await expect
    .poll(() => callApi(sam, 'GET /notification-settings'))
    .toMatchObject({ savings: false, payments: true });
});

test('revoking a device signs it out', async ({ page, secondPage }) => {
  const sam = await createUser();
  await signIn(secondPage, await signInOnAnotherDevice(sam, 'Pixel 9'));
  await expect(secondPage.getByTestId('total')).toBeVisible();
  await signIn(page, sam, '/profile/devices');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out device' }).click();

  await expect(secondPage.getByRole('button', WELCOME_BUTTON)).toBeVisible();
});

test('signing out revokes the token', async ({ page }) => {
  const sam = await createUser();
  await signIn(page, sam, '/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByTestId('sign-out-sheet').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', WELCOME_BUTTON)).toBeVisible();
  await expect.poll(() => callApi(sam, 'GET /me').catch(String)).toContain('answered 401');
});

test('an empty account is deleted at once', async ({ page }) => {
  await signIn(page, await createUser(), '/profile/delete');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', WELCOME_BUTTON)).toBeVisible();
  await expect(page.getByText('Your account is closed')).toBeVisible();
});

test('a deletion that a balance blocks can be withdrawn', async ({ page }) => {
  const sam = await createUser({ balances: BALANCES });
  await signIn(page, sam, '/profile/delete');
  await expect(page.getByText('Withdraw or send $100.00')).toBeVisible();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await page.getByRole('button', { name: 'Delete when empty' }).click();

  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByRole('button', { name: 'Request deletion' })).toBeVisible();
  expect(await callApi(sam, 'GET /deletion-request')).toMatchObject({ requestedAt: null });
});
