import { confirmReview, createUser, expect, getBalanceMinor, signIn, test } from './support';

test('a request arrives live and is paid from another currency', async ({ page, secondPage }) => {
  const sam = await createUser({ name: 'Sam Taylor' });
  const alex = await createUser({ balances: [{ currency: 'EUR', amountMinor: 100_00 }] });
  await signIn(secondPage, alex);
  await signIn(page, sam, '/request');

  await page.getByRole('button', { name: /New contact/ }).click();
  await page.getByRole('textbox', { name: 'Handle or email' }).fill(alex.user.email);
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('20');
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Taxi');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await secondPage
    .getByRole('button', { name: /Sam Taylor.*Taxi/ })
    .first()
    .click();
  await secondPage.getByRole('button', { name: 'Pay $20.00' }).click();
  await confirmReview(secondPage);

  await expect(secondPage.getByTestId('result-success')).toBeVisible();
  await expect(page.getByText('+$20.00').first()).toBeVisible();
  expect(await getBalanceMinor(alex, 'EUR')).toBe(81_52);
});
