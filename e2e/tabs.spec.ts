import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  addExpense,
  callApi,
  confirmReview,
  createTab,
  createUser,
  expect,
  getBalanceMinor,
  signIn,
  test,
} from './support';

const CONTACTS = ['Alex', 'Maria'];

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getNet(page: Page) {
  return page.getByTestId('net').filter({ visible: true });
}

async function fillExpense(page: Page, amountText: string) {
  await page.getByRole('textbox', { name: 'Amount', exact: true }).fill(amountText);
  await page.getByRole('textbox', { name: 'Description' }).fill('Dinner');
}

test('Acceptance check 4: Equal split', async ({ page }) => {
  await signIn(page, await createUser({ contacts: CONTACTS }), '/tabs');
  await getButton(page, 'Start a tab').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rio');
  await getButton(page, 'Continue').click();
  for (const name of CONTACTS) await page.getByText(name, { exact: true }).click();
  await getButton(page, 'Create tab with 2 people').click();

  await getButton(page, 'Add expense').click();
  await fillExpense(page, '90');
  await getButton(page, 'Save expense').click();

  await expect(getNet(page)).toHaveText('+$60.00');
  await getButton(page, /Dinner/).click();
  await expect(page.getByTestId('shares').getByText('$30.00')).toHaveCount(3);
});

test('an exact split takes 2,55 and 2.55 as the same amount', async ({ page }) => {
  const sam = await createUser({ contacts: CONTACTS });
  await signIn(page, sam, `/add-expense?tabId=${(await createTab(sam)).id}`);
  await fillExpense(page, '5,10');
  await page.getByRole('radio', { name: 'Amounts' }).click();

  await page.getByRole('textbox', { name: 'Amount for Alex' }).fill('2,55');
  await expect(page.getByText('$2.55 left to assign')).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount for Maria' }).fill('2.55');
  await expect(page.getByText('All assigned')).toBeVisible();
  await getButton(page, 'Save expense').click();

  await expect(getNet(page)).toHaveText('+$5.10');
});

test('settling pays two creditors from another currency', async ({ page }) => {
  const balances = [{ currency: 'EUR', amountMinor: 100_00 }];
  const sam = await createUser({ contacts: CONTACTS, balances });
  const tab = await createTab(sam);
  for (const payerIndex of [1, 2]) await addExpense(sam, tab, { payerIndex });
  await signIn(page, sam, `/tabs/${tab.id}`);

  await getButton(page, 'Settle up').click();
  await getButton(page, 'Pay $60.00').click();
  await expect(page.getByTestId('review-sheet').getByText('€55.44')).toBeVisible();
  await confirmReview(page);
  await getButton(page, 'Done').click();

  await expect(getNet(page)).toHaveText('$0.00');
  expect(await getBalanceMinor(sam, 'EUR')).toBe(44_56);
  expect(await getBalanceMinor(sam.contacts[1], 'USD')).toBe(30_00);
});

test('part of a debt can be paid', async ({ page }) => {
  const balances = [{ currency: 'USD', amountMinor: 100_00 }];
  const sam = await createUser({ contacts: CONTACTS, balances });
  const tab = await createTab(sam);
  await addExpense(sam, tab, { payerIndex: 1 });
  await signIn(page, sam, `/tabs/${tab.id}/settle`);

  await getButton(page, /You pay Alex/).click();
  await page.getByRole('textbox', { name: 'You pay Alex' }).fill('10');
  await getButton(page, 'Review').click();
  await confirmReview(page);

  await expect(page.getByText('You still owe $20.00 in Rio.')).toBeVisible();
});

test('a second member sees an edit and its author live', async ({ page, secondPage }) => {
  const sam = await createUser({ name: 'Sam Taylor', contacts: CONTACTS });
  const tab = await createTab(sam);
  const expense = await addExpense(sam, tab);
  await signIn(secondPage, sam.contacts[0], `/tabs/${tab.id}`);
  await secondPage.getByRole('radio', { name: 'History' }).click();
  await expect(getNet(secondPage)).toHaveText('−$30.00');

  await signIn(page, sam, `/tabs/${tab.id}/entries/${expense.id}`);
  await getButton(page, 'Edit expense').click();
  await fillExpense(page, '60');
  await getButton(page, 'Save').click();

  await expect(getNet(secondPage)).toHaveText('−$20.00');
  await expect(getButton(secondPage, /Sam edited.*\$90\.00 → \$60\.00/)).toBeVisible();
});

test('a member who has disputed their only share can leave', async ({ page }) => {
  const sam = await createUser({ contacts: CONTACTS });
  const tab = await createTab(sam);
  await addExpense(sam, tab, { payerIndex: 1 });
  await signIn(page, sam, `/tabs/${tab.id}`);
  const sheet = page.getByTestId('confirm-sheet');

  await getButton(page, /Dinner/).click();
  await getButton(page, 'Dispute my share').click();
  await sheet.getByRole('button', { name: 'Dispute my share' }).click();
  await expect(getButton(page, 'Accept my share')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'People and settings').click();
  await getButton(page, 'Leave tab').click();
  await sheet.getByRole('button', { name: 'Leave tab' }).click();

  await expect(getButton(page, 'Start a tab')).toBeVisible();
});

test('Split this turns a payment into an expense', async ({ page }) => {
  const balances = [{ currency: 'USD', amountMinor: 100_00 }];
  const sam = await createUser({ contacts: CONTACTS, balances });
  await createTab(sam);
  const payment = await callApi(sam, 'POST /transactions', {
    idempotencyKey: randomUUID(),
    type: 'send',
    contactId: sam.contacts[0].id,
    amountMinor: 45_00,
    currency: 'USD',
    note: 'Taxi',
  });
  await signIn(page, sam, `/transactions/${payment.id}`);

  await getButton(page, 'Split this').click();
  await getButton(page, /Rio/).click();
  await getButton(page, 'Save expense').click();

  await expect(getButton(page, /Taxi.*You paid \$45\.00/)).toBeVisible();
});
