import {
  confirmReview,
  createUser,
  expect,
  linkCard,
  matchApiPath,
  SAMPLE_CARDS,
  signIn,
  submitCardForm,
  test,
} from '../support';

test('first card', async ({ page, capture }) => {
  await signIn(page, await createUser(), '/add-funds');
  await expect(page.getByText('No card yet')).toBeVisible();
  await capture('add-funds-no-card');

  await page.getByRole('button', { name: 'Link a card' }).click();
  await capture('card-form');
  await page.getByRole('button', { name: 'Link card' }).click();
  await capture('card-form-invalid');
  await submitCardForm(page, SAMPLE_CARDS.cannotBeLinked);
  await expect(page.getByText(/Your bank didn’t accept/)).toBeVisible();
  await capture('card-refused');
});

test('add funds', async ({ page, capture }) => {
  const user = await createUser({ balances: [{ currency: 'EUR', amountMinor: 1_240_50 }] });
  await linkCard(user, SAMPLE_CARDS.mastercard);
  await linkCard(user);
  await signIn(page, user, '/add-funds');
  await page.getByRole('button', { name: '€100' }).click();
  await capture('add-funds');

  await page.getByRole('button', { name: /Pay with/ }).click();
  await capture('choose-card');
  await page.getByRole('radio', { name: /Mastercard/ }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await capture('add-funds-review');
  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
  await capture('add-funds-result');
});

test('withdraw and linked cards', async ({ page, capture }) => {
  const user = await createUser({ balances: [{ currency: 'USD', amountMinor: 1_234_567_89 }] });
  await signIn(page, user, '/cards');
  await expect(page.getByText('No cards yet')).toBeVisible();
  await capture('cards-empty');

  await linkCard(user, SAMPLE_CARDS.mastercard);
  await linkCard(user);
  await expect(page.getByText('Visa •••• 4242')).toBeVisible();
  await capture('cards');
  await page.getByRole('button', { name: /Remove Visa/ }).click();
  await capture('remove-card');

  await page.goto('/withdraw');
  await page.getByRole('button', { name: 'Use all' }).click();
  await capture('withdraw');
});

test('provider unavailable', async ({ page, capture }) => {
  const json = { cards: [], isProviderAvailable: false };
  await page.route(matchApiPath('/cards'), (route) => route.fulfill({ json }));
  await signIn(page, await createUser(), '/add-funds');
  await expect(page.getByText('Cards aren’t available right now')).toBeVisible();
  await capture('provider-unavailable');
});

test('locked', async ({ page, capture }) => {
  await signIn(page, await createUser({ kycStatus: 'pending' }), '/add-funds');
  await expect(page.getByRole('heading', { name: 'We’re checking your details' })).toBeVisible();
  await capture('locked');
});
