import { randomUUID } from 'node:crypto';

import { addMonths, format, parseISO } from 'date-fns';

import {
  callApi,
  confirmReview,
  createSchedule,
  createUser,
  expect,
  getBalanceMinor,
  getDateAfter,
  runJob,
  signIn,
  test,
} from './support';

function createSender() {
  return createUser({ balances: [{ currency: 'USD', amountMinor: 100_00 }], contacts: ['Alex'] });
}

test('Acceptance check 7: Recurring run', async ({ page }) => {
  const sam = await createSender();
  const nextMonth = addMonths(parseISO(getDateAfter(0)), 1);
  await signIn(page, sam, '/recurring');
  await page.getByRole('button', { name: 'New recurring transfer' }).click();
  await page.getByRole('button', { name: /Alex/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await runJob('recurring', sam, 0);

  const row = page.getByRole('button', { name: /Alex.*Monthly/ });
  await expect(row).toContainText('Sent');
  await expect(row).toContainText(`Next: ${format(nextMonth, 'MMM d')}`);
  const [schedule] = (await callApi(sam, 'GET /recurring')).results;
  expect(schedule.nextRun).toBe(format(nextMonth, 'yyyy-MM-dd'));
  const [sent] = (await callApi(sam, 'GET /transactions')).results;
  expect(sent).toMatchObject({ type: 'send', status: 'completed', amountMinor: 10_00 });
});

test('the form saves the dates that were picked', async ({ page }) => {
  const sam = await createSender();
  const dates = { startDate: getDateAfter(3), endDate: getDateAfter(40) };
  await signIn(page, sam, `/recurring/new?contactId=${sam.contacts[0].id}`);
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');

  for (const [label, date] of [
    ['Starts', dates.startDate],
    ['Ends', dates.endDate],
  ]) {
    await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
    await page.getByTestId('date-picker').fill(date);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByTestId('date-picker')).toBeHidden();
  }
  await page.getByRole('button', { name: 'Review' }).click();
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect((await callApi(sam, 'GET /recurring')).results).toMatchObject([dates]);
});

test('a paused schedule pays only after Resume', async ({ page }) => {
  const sam = await createSender();
  const { id } = await createSchedule(sam, { startDate: getDateAfter(1) });
  await signIn(page, sam, `/recurring/${id}`);

  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Resume', exact: true })).toBeVisible();
  await runJob('recurring', sam, 1);
  expect(await getBalanceMinor(sam, 'USD')).toBe(100_00);

  await page.getByRole('button', { name: 'Resume', exact: true }).click();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await runJob('recurring', sam, 1);
  expect(await getBalanceMinor(sam, 'USD')).toBe(90_00);
});

test('a deleted schedule leaves the list', async ({ page }) => {
  const sam = await createSender();
  await createSchedule(sam);
  await signIn(page, sam, '/recurring');

  await page.getByRole('button', { name: /Alex/ }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete transfer' }).click();

  await expect(page.getByText('Pay it on time, every time')).toBeVisible();
});

test('a failed run is found on Home and sent once the balance covers it', async ({ page }) => {
  const sam = await createUser({ savingsMinor: 10_00, contacts: ['Alex'] });
  await createSchedule(sam);
  await runJob('recurring', sam, 0);
  await callApi(sam, 'POST /savings/withdrawals', {
    idempotencyKey: randomUUID(),
    amountMinor: 10_00,
  });
  await signIn(page, sam);

  await page.getByRole('button', { name: /Failed transfer to Alex/ }).click();
  await page.getByRole('button', { name: 'Send it now' }).click();
  await confirmReview(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send it now' })).toBeHidden();
  expect(await getBalanceMinor(sam.contacts[0], 'USD')).toBe(10_00);
});
