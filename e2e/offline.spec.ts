import {
  createUser,
  expect,
  goOffline,
  matchApiPath,
  signIn,
  test,
  waitUntilCached,
} from './support';

const ANY_PATH = /./;

async function openCachedHome(page) {
  await signIn(page, await createUser({ balances: [{ currency: 'USD', amountMinor: 123_45 }] }));
  await waitUntilCached(page, 'getHome');
}

function getSendButton(page) {
  return page.getByRole('button', { name: 'Send', exact: true });
}

test('Acceptance check 9: Offline', async ({ page }) => {
  await openCachedHome(page);

  await goOffline(page);

  await expect(page.getByText(/as of \d/)).toBeVisible();
  await expect(page.getByText('$123.45').first()).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
});

test('money actions come back with the network', async ({ page }) => {
  await openCachedHome(page);
  await goOffline(page);
  await expect(getSendButton(page)).toBeDisabled();

  await page.context().setOffline(false);

  await expect(getSendButton(page)).toBeEnabled();
});

test('cached balances survive a restart while the server is unreachable', async ({ page }) => {
  await openCachedHome(page);
  await page.route(matchApiPath(ANY_PATH), (route) => route.abort());

  await page.reload();

  await expect(page.getByText(/as of \d/)).toBeVisible();
  await expect(page.getByText('$123.45').first()).toBeVisible();
});

test('the app recovers by itself when the server is back', async ({ page }) => {
  await openCachedHome(page);
  await page.route(matchApiPath(ANY_PATH), (route) => route.abort());
  await page.reload();
  await expect(getSendButton(page)).toBeDisabled();

  await page.unrouteAll();

  await expect(getSendButton(page)).toBeEnabled();
  await expect(page.getByText(/as of \d/)).toBeHidden();
});
