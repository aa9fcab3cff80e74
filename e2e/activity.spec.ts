import { readFile } from 'node:fs/promises';

import { createUser, createUserWithHistory, expect, sendMoney, signIn, test } from './support';

test('search finds a payment without its accents', async ({ page }) => {
  await signIn(page, await createUserWithHistory(), '/activity');
  const list = page.getByTestId('transaction-list');
  await expect(list.getByText(/Dinner/)).toBeVisible();

  await page.getByRole('searchbox').fill('joao acai');

  await expect(list.getByText(/Dinner/)).toBeHidden();
  await expect(list.getByText('João Pereira')).toBeVisible();
});

test('the type filter keeps only that type', async ({ page }) => {
  await signIn(page, await createUserWithHistory(), '/activity');
  const list = page.getByTestId('transaction-list');

  await page.getByRole('button', { name: /^Type/ }).click();
  await page.getByRole('radio', { name: 'Received' }).click();

  await expect(list.getByText(/Dinner/)).toBeHidden();
  await expect(list.getByText(/Pizza/)).toBeVisible();
});

test('scrolling loads older transactions', async ({ page }) => {
  const sam = await createUser({
    balances: [{ currency: 'USD', amountMinor: 100_00 }],
    contacts: ['Alex'],
  });
  for (let index = 0; index < 30; index += 1) {
    const payment = { amountMinor: 1_00, currency: 'USD', note: `Coffee ${index}` };
    await sendMoney(sam, sam.contacts[0].id, payment);
  }
  await signIn(page, sam, '/activity');
  const list = page.getByTestId('transaction-list');
  await list.getByText(/Coffee 29/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(list.getByText(/Coffee 0/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the statement is a UTF-8 CSV of the transactions', async ({ page }) => {
  await signIn(page, await createUserWithHistory(), '/activity');
  await page.getByRole('button', { name: 'Export statement' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV' }).click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,.*,Send,Completed,Alex Silva,Dinner,-54\.30,USD,/s);
});

test('Send again opens Send with the same amount', async ({ page }) => {
  await signIn(page, await createUserWithHistory());

  await page.getByRole('button', { name: /Dinner/ }).click();
  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(page.getByRole('textbox').first()).toHaveValue('54.30');
});
