import { randomUUID } from 'node:crypto';

import {
  askAssistant,
  confirmReview,
  createUser,
  expect,
  openProposalReview,
  readSignInCode,
  requestSignInCode,
  signIn,
  submitCardForm,
  submitIdentity,
  test,
} from './support';

test('a new user signs in, verifies, adds funds and pays by asking', async ({
  page,
  secondPage,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const alex = await createUser({ name: 'Alex Silva' });
  await signIn(secondPage, alex);

  await test.step('sign in with the emailed code', async () => {
    await page.goto('/');
    await requestSignInCode(page, email);
    await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  });

  await test.step('pass onboarding', async () => {
    await submitIdentity(page, { legalName: 'Sam Taylor' });
    await expect(page.getByTestId('verification-verified')).toBeVisible();
  });

  await test.step('add funds', async () => {
    await page.getByRole('button', { name: 'Add funds', exact: true }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('120');
    await page.getByRole('button', { name: 'Link a card' }).click();
    await submitCardForm(page);
    await page.getByRole('button', { name: 'Review' }).click();
    await confirmReview(page);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByTestId('total')).toHaveText('$120.00');
  });

  await test.step('add a contact', async () => {
    await page.getByRole('button', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Contacts' }).click();
    await page.getByRole('button', { name: /New contact/ }).click();
    await page.getByRole('textbox', { name: 'Handle or email' }).fill(alex.user.email);
    await page.getByRole('textbox', { name: 'Nickname' }).fill('Alex');
    await page.getByRole('button', { name: 'Add contact' }).click();
    await expect(page).toHaveURL('/contacts');
    await page.goBack();
    await expect(page).toHaveURL('/profile');
    await page.goBack();
  });

  await test.step('ask the assistant, review and pass the device check', async () => {
    await page.getByRole('tab', { name: 'Assistant' }).click();
    await askAssistant(page, 'send Alex 50 dollars');
    await openProposalReview(page);
    await expect(page.getByTestId('review-sheet')).toContainText(/\$50\.00.*To Alex.*Alex S\./);
    await confirmReview(page);
    await expect(page.getByTestId('result-success')).toBeVisible();
    await page.getByRole('button', { name: 'Done' }).click();
  });

  for (const { role, phone, balance, row } of [
    { role: 'sender', phone: page, balance: '$70.00', row: /Alex.*−\$50\.00/ },
    { role: 'recipient', phone: secondPage, balance: '$50.00', row: /Sam Taylor.*\+\$50\.00/ },
  ]) {
    await test.step(`the ${role} sees the balance and the payment`, async () => {
      await phone.getByRole('tab', { name: 'Home' }).click();
      await expect(phone.getByTestId('balance-USD')).toContainText(balance);
      await phone.getByRole('tab', { name: 'Activity' }).click();
      await expect(phone.getByTestId('transaction-list')).toContainText(row);
    });
  }
});
