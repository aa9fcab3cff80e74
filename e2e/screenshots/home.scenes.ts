import {
  createUser,
  createUserWithHistory,
  expect,
  failRequests,
  goOffline,
  signIn,
  stallRequests,
  test,
} from '../support';

test('Home with history', async ({ page, capture }) => {
  await signIn(page, await createUserWithHistory());
  await expect(page.getByTestId('balance-USD')).toBeVisible();
  await capture('home');

  await page.getByRole('button', { name: 'Open actions' }).click();
  await capture('action-menu');
  await page.getByRole('button', { name: 'Close actions' }).click();

  await page.getByRole('button', { name: 'Hide balances' }).click();
  await capture('hidden-balances');

  await page.getByRole('button', { name: 'Show balances' }).click();
  await goOffline(page);
  await capture('offline');
});

test('Home of a new user', async ({ page, capture }) => {
  await signIn(page, await createUser({ name: 'Sam Carter', kycStatus: 'none' }));
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await capture('locked');

  await page.getByRole('button', { name: 'Open actions' }).click();
  await capture('action-menu-locked');
});

test('Home without money', async ({ page, capture }) => {
  await signIn(page, await createUser({ name: 'Sam Carter' }));
  await expect(page.getByText('Add your first funds')).toBeVisible();
  await capture('empty');
});

test('Home with a long name and nine-digit amounts', async ({ page, capture }) => {
  const user = await createUser({
    name: 'Maximiliana Wolfeschlegelsteinhausen-Montgomery',
    balances: [
      { currency: 'USD', amountMinor: 123_456_789_00 },
      { currency: 'MXN', amountMinor: 987_654_321_00 },
    ],
  });
  await signIn(page, user);
  await expect(page.getByTestId('balance-USD')).toBeVisible();
  await capture('long-content');

  await page.getByTestId('balance-MXN').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await capture('currency-long-content');
});

test('Home while loading and after a failure', async ({ page, capture }) => {
  await stallRequests(page, '/home');
  await signIn(page, await createUser({ name: 'Sam Carter' }));
  await expect(page.getByText('Total balance')).toBeVisible();
  await capture('loading');

  await failRequests(page, '/home');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('error');
});

test('a currency', async ({ page, capture }) => {
  await signIn(page, await createUserWithHistory(), '/currency/USD');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await capture('currency');

  await page.goto('/currency/JPY');
  await expect(page.getByText('No JPY activity yet')).toBeVisible();
  await capture('currency-empty');
});

test('an unknown link', async ({ page, capture }) => {
  await signIn(page, await createUser(), '/no/such/page');
  await expect(page.getByText('This page doesn’t exist')).toBeVisible();
  await capture('not-found');
});
