import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  addExpense,
  callApi,
  createTab,
  createUser,
  expect,
  failRequests,
  goOffline,
  LONG_NAME,
  signIn,
  stallRequests,
  test,
} from '../support';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function createSampleTabs() {
  const sam = await createUser({
    name: 'Sam Taylor',
    contacts: ['Alex Silva', LONG_NAME],
    balances: [{ currency: 'USD', amountMinor: 2_480_55 }],
  });
  const guest = await callApi(sam, 'POST /contacts', {
    idempotencyKey: randomUUID(),
    name: 'Jordan',
  });
  const contactIds = [...sam.contacts, guest].map(({ id }) => id);
  const rio = await createTab(sam, { name: 'Rio trip', contactIds });
  await addExpense(sam, rio, { amountMinor: 640_00, description: 'Apartment in Ipanema' });
  await addExpense(sam, rio, { payerIndex: 2, amountMinor: 38_40, description: 'Taxi' });
  const dinner = await addExpense(sam, rio, {
    payerIndex: 1,
    amountMinor: 486_00,
    currency: 'BRL',
  });
  const flat = await createTab(sam, { name: 'Lisbon flat', currency: 'EUR' });
  for (const payerIndex of [1, 2]) {
    await addExpense(sam, flat, { payerIndex, currency: 'EUR', description: 'Groceries' });
  }
  return { sam, rio, flat, dinner };
}

test('list', async ({ page, capture }) => {
  const { sam } = await createSampleTabs();
  await createTab(sam, { name: 'Friday poker with the neighbours from upstairs', contactIds: [] });
  await signIn(page, sam, '/tabs');
  await expect(page.getByText('Lisbon flat')).toBeVisible();
  await capture('list');

  await goOffline(page);
  await capture('list-offline');
});

test('list without tabs', async ({ page, capture }) => {
  await signIn(page, await createUser({ kycStatus: 'none' }), '/tabs');
  await expect(page.getByRole('button', { name: /Verify/ })).toBeVisible();
  await capture('list-locked');
});

test('list that does not load', async ({ page, capture }) => {
  await stallRequests(page, '/tabs');
  await signIn(page, await createUser(), '/tabs');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('list-loading');

  await failRequests(page, '/tabs');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('list-error');
});

test('new tab', async ({ page, capture }) => {
  await signIn(page, await createUser({ contacts: ['Alex Silva', LONG_NAME] }), '/tabs');
  await expect(page.getByRole('button', { name: 'Start a tab' })).toBeVisible();
  await capture('list-empty');

  await pressButton(page, 'Start a tab');
  await page.getByRole('textbox', { name: 'Name' }).fill('Rio trip');
  await capture('new');

  await pressButton(page, 'Continue');
  await page.getByText('Alex Silva').click();
  await capture('new-people');

  await pressButton(page, /^Create tab/);
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await capture('detail-empty');

  await pressButton(page, 'Settle up');
  await expect(page.getByText('Everyone is settled up')).toBeVisible();
  await capture('settle-empty');
});

test('detail', async ({ page, capture }) => {
  const { sam, rio, dinner } = await createSampleTabs();
  await callApi(sam.contacts[0], `PUT /tabs/${rio.id}/expenses/${dinner.id}`, {
    ...dinner,
    idempotencyKey: randomUUID(),
    amountMinor: 540_00,
    shares: null,
  });
  await callApi(sam.contacts[1], `POST /tabs/${rio.id}/expenses/${dinner.id}/dispute`, {
    idempotencyKey: randomUUID(),
    reason: 'I stayed home that night',
  });
  await signIn(page, sam, `/tabs/${rio.id}`);
  await expect(page.getByText('Apartment in Ipanema')).toBeAttached();
  await capture('detail');

  await capture('detail-expenses', page.getByText('Apartment in Ipanema'));

  await page.getByRole('radio', { name: 'History' }).click();
  await capture('detail-history', page.getByText('You added “Taxi”'));

  await pressButton(page, 'People and settings');
  await expect(page.getByText('Tab name')).toBeVisible();
  await capture('members');

  await pressButton(page, /^Add people/);
  await expect(page.getByRole('button', { name: /New contact/ })).toBeVisible();
  await capture('add-members');

  await page.goto(`/tabs/${rio.id}/entries/${dinner.id}/edit`);
  await expect(page.getByRole('textbox', { name: 'Description' })).toBeVisible();
  await capture('form-edit');

  await page.goto(`/tabs/${rio.id}/entries/${dinner.id}`);
  await expect(page.getByText('In USD')).toBeVisible();
  await capture('expense');

  await capture('expense-history', page.getByText('You added “Dinner”'));

  await pressButton(page, 'Dispute my share');
  await capture('expense-dispute');
});

test('expense form', async ({ page, capture }) => {
  const { sam } = await createSampleTabs();
  await signIn(page, sam, '/add-expense');
  await expect(page.getByText('Rio trip')).toBeVisible();
  await capture('choose-tab');

  await pressButton(page, /Rio trip/);
  const amountField = page.getByRole('textbox', { name: 'Amount', exact: true });
  await amountField.fill('123456789');
  await expect(page.getByText(/The most you can move/)).toBeVisible();
  await capture('form-refused');

  await amountField.fill('100');
  await page.getByRole('textbox', { name: 'Description' }).fill('Dinner');
  await page.getByRole('checkbox', { name: /Jordan/ }).click();
  await expect(page.getByText('$33.34')).toBeVisible();
  await capture('form-equal', page.getByText('Alex Silva').last());

  await page.getByRole('radio', { name: 'Shares' }).click();
  await pressButton(page, 'More shares for Alex Silva');
  await expect(page.getByText('$50.00')).toBeVisible();
  await capture('form-shares', page.getByText('Alex Silva').last());

  await page.getByRole('radio', { name: 'Amounts' }).click();
  await page.getByRole('textbox', { name: 'Amount for Alex Silva' }).fill('62.50');
  await expect(page.getByText('$37.50 left to assign')).toBeVisible();
  await capture('form-exact', page.getByText('Alex Silva').last());
});

test('settle up', async ({ page, capture }) => {
  const { sam, rio, flat } = await createSampleTabs();
  await signIn(page, sam, `/tabs/${flat.id}/settle`);
  await expect(page.getByText('You pay Alex')).toBeVisible();
  await capture('settle-pay');

  await pressButton(page, /^Pay €/);
  await expect(page.getByText('To 2 people')).toBeVisible();
  await capture('settle-review');

  await page.goto(`/tabs/${rio.id}/settle`);
  await expect(page.getByText('Jordan pays you')).toBeVisible();
  await capture('settle-request');

  await pressButton(page, /Jordan pays you/);
  await capture('settle-cash');
});

test('repayments and a deleted expense', async ({ page, capture }) => {
  const { sam, rio, dinner } = await createSampleTabs();
  await callApi(sam, `POST /tabs/${rio.id}/entries/${dinner.id}/delete`, {
    idempotencyKey: randomUUID(),
  });
  await callApi(sam, `POST /tabs/${rio.id}/repayments`, {
    idempotencyKey: randomUUID(),
    debtorId: rio.members[3].id,
    creditorId: rio.members[0].id,
    amountMinor: 169_60,
  });
  await signIn(page, sam, `/tabs/${rio.id}/entries/${dinner.id}`);
  await expect(page.getByText('Deleted', { exact: true })).toBeVisible();
  await capture('expense-deleted');

  await page.goto(`/tabs/${rio.id}/members`);
  await expect(page.getByRole('button', { name: 'Remove Jordan' })).toBeVisible();
  await capture('members-removable');

  await page.goto(`/tabs/${rio.id}`);
  await pressButton(page, /Jordan paid you/);
  await expect(page.getByText('You added a repayment')).toBeAttached();
  await capture('repayment');

  await pressButton(page, 'Back');
  await goOffline(page);
  await capture('detail-offline');
});

test('tab that does not load', async ({ page, capture }) => {
  await signIn(page, await createUser(), `/tabs/${randomUUID()}`);
  await expect(page.getByRole('heading')).toHaveCount(2);
  await capture('detail-not-found');

  await failRequests(page, /^\/tabs\//);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('detail-error');
});
