import {
  callApi,
  confirmReview,
  createUser,
  expect,
  getBalanceMinor,
  signIn,
  test,
} from './support';

const HUNDRED_DOLLARS = [{ currency: 'USD', amountMinor: 100_00 }];

test('a new contact is added and paid in one flow', async ({ page }) => {
  const sam = await createUser({ balances: HUNDRED_DOLLARS });
  const maria = await createUser({ name: 'Maria Costa' });
  await signIn(page, sam, '/send');

  await page.getByRole('button', { name: /New contact/ }).click();
  await page.getByRole('textbox', { name: 'Handle or email' }).fill(`@${maria.user.handle}`);
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).pressSequentially('15,38');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(maria, 'USD')).toBe(15_38);
});

test('a cross-border send delivers the currency that Review showed', async ({ page }) => {
  const sam = await createUser({ balances: HUNDRED_DOLLARS, contacts: ['Alex'] });
  const [alex] = sam.contacts;
  await signIn(page, sam, `/send?contactId=${alex.id}&currency=BRL&amountMinor=27000`);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByTestId('review-sheet')).toContainText(
    /1 USD = 5\.40 BRL.*\$0\.40.*\$50\.40/,
  );
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(alex, 'BRL')).toBe(270_00);
  expect(await getBalanceMinor(sam, 'USD')).toBe(49_60);
});

test('a pay link opens Send for its handle and pays after Review', async ({ page }) => {
  const sam = await createUser({ balances: HUNDRED_DOLLARS });
  const maria = await createUser({ name: 'Maria Costa' });
  await signIn(page, sam, `/pay/${maria.user.handle}`);

  await page.getByRole('textbox', { name: 'Amount' }).fill('12');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(maria, 'USD')).toBe(12_00);
});

test('Done closes a sent form that has a note without a question', async ({ page }) => {
  const sam = await createUser({ balances: HUNDRED_DOLLARS, contacts: ['Alex'] });
  await signIn(page, sam, `/send?contactId=${sam.contacts[0].id}&amountMinor=500`);
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Lunch');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page).toHaveURL('/');
});

test('a contact is renamed', async ({ page }) => {
  const sam = await createUser({ contacts: ['Alex'] });
  await signIn(page, sam, '/contacts');

  await page.getByRole('button', { name: /Alex/ }).click();
  await page.getByRole('button', { name: 'Edit contact' }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Lex');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Lex', exact: true })).toBeVisible();
});

test('a contact is removed', async ({ page }) => {
  const sam = await createUser({ contacts: ['Alex'] });
  await signIn(page, sam, '/contacts');

  await page.getByRole('button', { name: /Alex/ }).click();
  await page.getByRole('button', { name: 'Remove contact' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No contacts yet')).toBeVisible();
  expect((await callApi(sam, 'GET /contacts')).results).toEqual([]);
});
