import {
  callApi,
  createUser,
  createUserWithHistory,
  expect,
  failRequests,
  goOffline,
  matchApiPath,
  signIn,
  stallRequests,
  test,
} from '../support';

test('Activity with history', async ({ page, capture }) => {
  await signIn(page, await createUserWithHistory(), '/activity');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await capture('list');

  for (const [name, buttonName] of [
    ['type-filter', /^Type/],
    ['date-filter', /^Dates/],
    ['statement', /^Export statement/],
  ] as const) {
    await page.getByRole('button', { name: buttonName }).click();
    await capture(name);
    await page.getByRole('button', { name: 'Close', exact: true }).click();
  }

  await goOffline(page);
  await capture('offline');
});

test('Activity without a match', async ({ page, capture }) => {
  await signIn(page, await createUser(), '/activity?search=rent&type=send');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await capture('no-matches');
});

test('Activity while loading, after a failure and when empty', async ({ page, capture }) => {
  await stallRequests(page, '/transactions');
  await signIn(page, await createUser(), '/activity');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('loading');

  await failRequests(page, '/transactions');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No activity yet')).toBeVisible();
  await capture('empty');
});

test('transaction details', async ({ page, capture }) => {
  const sam = await createUserWithHistory();
  const [send, receive, , exchange] = (await callApi(sam, 'GET /transactions')).results;

  for (const [name, { id }] of Object.entries({ send, receive, exchange })) {
    await signIn(page, sam, `/transactions/${id}`);
    await expect(page.getByText('Reference')).toBeVisible();
    await capture(`detail-${name}`);
  }
});

test('a failed transaction with long content', async ({ page, capture }) => {
  const sam = await createUser({ balances: [{ currency: 'MXN', amountMinor: 987_654_321_00 }] });
  const [deposit] = (await callApi(sam, 'GET /transactions')).results;
  const json = {
    ...deposit,
    party: null,
    status: 'failed',
    failureReason: 'Your bank declined this card.',
    note: 'Deposit for the flat on Avenida Álvaro Obregón, including the first two months',
  };
  await page.route(matchApiPath(`/transactions/${deposit.id}`), (route) => route.fulfill({ json }));
  await signIn(page, sam, `/transactions/${deposit.id}`);
  await expect(page.getByText('Your bank declined this card.')).toBeVisible();
  await capture('detail-failed');
});
