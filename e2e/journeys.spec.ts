/** Flows that start in one feature and finish in another. */
import { randomUUID } from 'node:crypto';

import {
  addExpense,
  askAssistant,
  callApi,
  confirmReview,
  createPixUser,
  createTab,
  createUser,
  createUserWithHistory,
  expect,
  getBalanceMinor,
  openProposalReview,
  payPixCode,
  PIX_PAYLOADS,
  sendMoney,
  signIn,
  test,
} from './support';

const BALANCES = [{ currency: 'USD', amountMinor: 100_00 }];

test('a Pix receipt is split in a new tab, in reais', async ({ page }) => {
  const sam = await createPixUser();
  await callApi(sam, 'POST /contacts', { idempotencyKey: randomUUID(), name: 'Jordan' });
  await signIn(page, sam, `/pix/receipt/${await payPixCode(sam, PIX_PAYLOADS.static)}`);

  await page.getByRole('button', { name: 'Split this' }).click();
  await page.getByRole('button', { name: 'Start a tab' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Rio');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Jordan').click();
  await page.getByRole('button', { name: /^Create tab/ }).click();
  await page.getByRole('button', { name: 'Save expense' }).click();

  await expect(page.getByRole('button', { name: /Barraca do Coco.*You paid R\$/ })).toBeVisible();
});

test('Send again repeats a cross-border payment', async ({ page }) => {
  const sam = await createUserWithHistory();
  const [, joao] = sam.contacts;
  await signIn(page, sam, '/activity');

  await page.getByRole('button', { name: /Açaí/ }).click();
  await page.getByRole('button', { name: 'Send again' }).click();
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(joao, 'BRL')).toBe(360_00);
});

test('a savings Proposal resumes after the terms are accepted', async ({ page }) => {
  const sam = await createUser({ balances: BALANCES });
  await signIn(page, sam, '/assistant');
  await askAssistant(page, 'move 40 dollars into savings');

  await openProposalReview(page);
  await page.getByTestId('review-sheet').getByRole('button', { name: /terms/ }).click();
  await page.getByRole('button', { name: 'Accept terms' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('proposal-confirmed')).toBeVisible();
  expect((await callApi(sam, 'GET /savings')).balanceMinor).toBe(40_00);
});

test('a contact added from the assistant continues the payment', async ({ page }) => {
  const zoe = await createUser();
  await signIn(page, await createUser({ balances: BALANCES }), '/assistant');
  const reply = await askAssistant(page, 'send Zoe 10 dollars');

  await reply.getByRole('button', { name: 'Add Zoe as a contact' }).click();
  await page.getByRole('textbox', { name: 'Handle or email' }).fill(zoe.user.handle);
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByRole('button', { name: 'I’ve added Zoe' }).click();

  await expect(page.getByTestId('proposal-proposed')).toContainText('$10.00To Zoe');
});

test('a settlement request paid from Home settles the tab', async ({ page }) => {
  const sam = await createUser({ name: 'Sam Taylor', contacts: ['Alex'], balances: BALANCES });
  const [alex] = sam.contacts;
  await sendMoney(sam, alex.id, { amountMinor: 50_00, currency: 'USD' });
  const tab = await createTab(sam);
  await addExpense(sam, tab);
  await callApi(sam, `POST /tabs/${tab.id}/requests`, { idempotencyKey: randomUUID() });
  await signIn(page, alex);

  await page.getByRole('button', { name: /Sam Taylor.*Rio/ }).click();
  await page.getByRole('button', { name: 'Pay $45.00' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Tabs' }).click();

  await expect(page.getByRole('button', { name: /Rio.*settled up/i })).toBeVisible();
});
