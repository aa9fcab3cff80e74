import type { Page } from '@playwright/test';

import { buildChatMessage } from '../apps/mobile/dev/testing/samples';
import {
  addExpense,
  askAssistant,
  callApi,
  confirmReview,
  createTab,
  createUser,
  expect,
  getBalanceMinor,
  matchApiPath,
  openProposalReview,
  signIn,
  test,
} from './support';

async function openAssistant(page: Page, options: Parameters<typeof createUser>[0] = {}) {
  const user = await createUser({
    balances: [{ currency: 'USD', amountMinor: 100_00 }],
    contacts: ['Alex', 'Maria'],
    ...options,
  });
  await signIn(page, user, '/assistant');
  return user;
}

async function confirmRequest(page: Page, text: string) {
  await askAssistant(page, text);
  await openProposalReview(page);
  await confirmReview(page);
  await expect(page.getByTestId('result-success')).toBeVisible();
}

test('Acceptance check 2: Voice send, typed', async ({ page }) => {
  const sam = await openAssistant(page);

  await confirmRequest(page, 'send Alex 50 dollars');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('proposal-confirmed')).toContainText('$50.00To Alex');
  expect(await getBalanceMinor(sam, 'USD')).toBe(50_00);
});

test('Acceptance check 3: Insufficient balance', async ({ page }) => {
  await openAssistant(page, { balances: [{ currency: 'USD', amountMinor: 20_00 }] });

  await askAssistant(page, 'send Alex 50 dollars');
  await openProposalReview(page);

  await expect(page.getByTestId('review-sheet')).toContainText('Insufficient balance');
  await expect(page.getByRole('button', { name: /^Confirm · / })).toBeDisabled();
});

test('Acceptance check 5: Ambiguous recipient', async ({ page }) => {
  await openAssistant(page, { contacts: ['Alex Silva', 'Alex Chen'] });

  const reply = await askAssistant(page, 'pay Alex 10');

  await expect(reply).toContainText('Which Alex');
  await expect(reply.getByRole('button')).toHaveCount(2);
  await expect(page.getByTestId(/^proposal-/)).toHaveCount(0);
});

test('Acceptance check 10: Balance question', async ({ page }) => {
  await openAssistant(page, {
    balances: [
      { currency: 'USD', amountMinor: 100_00 },
      { currency: 'EUR', amountMinor: 82_40 },
    ],
  });

  const reply = await askAssistant(page, "what's my euro balance?");
  await expect(reply).toContainText('€82.40');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('balance-EUR')).toContainText('€82.40');
});

test('a chip answers the question', async ({ page }) => {
  await openAssistant(page, { contacts: ['Alex Silva', 'Alex Chen'] });
  await askAssistant(page, 'pay Alex 10');

  await page.getByRole('button', { name: /Alex Chen/ }).click();

  await expect(page.getByTestId('proposal-proposed')).toContainText('$10.00To Alex Chen');
});

test('a correction replaces the open Proposal', async ({ page }) => {
  await openAssistant(page);
  await askAssistant(page, 'send Alex 50 dollars');

  await askAssistant(page, 'actually make it 60');

  await expect(page.getByTestId('proposal-proposed')).toContainText('$60.00');
  await expect(page.getByTestId('proposal-expired')).toContainText('$50.00');
});

test('scrolling up loads older messages and unmounts the newest', async ({ page }) => {
  const pageSize = 50;
  await page.route(matchApiPath('/assistant/messages'), (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const results = Array.from({ length: pageSize }, (_, index) =>
      buildChatMessage({ id: `message-${offset + index}`, text: `Reply ${offset + index}.` }),
    );
    return route.fulfill({ json: { results, next: String(offset + pageSize) } });
  });
  await openAssistant(page);
  await page.getByText('Reply 0.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Reply 300.')).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [100], timeout: 60_000 });

  await expect(page.getByText('Reply 50.')).not.toBeAttached();
  expect(await page.getByTestId('chat-message').count()).toBeLessThan(200);
});

test.describe('a confirmed Proposal', () => {
  test('requests money', async ({ page }) => {
    const sam = await openAssistant(page);

    await confirmRequest(page, 'ask Alex for 15');

    const { incomingRequests } = await callApi(sam.contacts[0], 'GET /home');
    expect(incomingRequests).toMatchObject([{ amountMinor: 15_00 }]);
  });

  test('exchanges', async ({ page }) => {
    const sam = await openAssistant(page);

    await confirmRequest(page, 'buy 100 reais');

    expect(await getBalanceMinor(sam, 'BRL')).toBe(100_00);
  });

  test('splits with contacts', async ({ page }) => {
    const sam = await openAssistant(page);

    await confirmRequest(page, 'split 90 with Alex and Maria');

    expect((await callApi(sam, 'GET /tabs')).results).toMatchObject([{ netMinor: 60_00 }]);
  });

  test('adds an expense to a tab', async ({ page }) => {
    const sam = await openAssistant(page);
    const tab = await createTab(sam);

    await confirmRequest(page, 'add 30 dollars for dinner to the Rio tab');

    expect((await callApi(sam, `GET /tabs/${tab.id}`)).members[0].netMinor).toBe(20_00);
  });

  test('settles a tab', async ({ page }) => {
    const sam = await openAssistant(page);
    const tab = await createTab(sam);
    await addExpense(sam.contacts[0], tab, { payerIndex: 1 });

    await confirmRequest(page, 'settle up the Rio tab');

    expect(await getBalanceMinor(sam, 'USD')).toBe(70_00);
  });

  test('schedules a transfer', async ({ page }) => {
    const sam = await openAssistant(page);

    await confirmRequest(page, 'send Maria 10 on the first of every month');

    const { results } = await callApi(sam, 'GET /recurring');
    expect(results).toMatchObject([{ amountMinor: 10_00, frequency: 'monthly' }]);
  });

  test('pays by Pix', async ({ page }) => {
    const sam = await openAssistant(page, { pixReady: true });

    await confirmRequest(page, 'pix 25 reais to ana@example.com');

    expect((await callApi(sam, 'GET /transactions?type=pix')).results).toHaveLength(1);
  });

  test('moves money into savings', async ({ page }) => {
    const sam = await openAssistant(page, { savingsMinor: 30_00 });

    await confirmRequest(page, 'move 50 into savings');

    expect((await callApi(sam, 'GET /savings')).balanceMinor).toBe(80_00);
  });

  test('takes money out of savings', async ({ page }) => {
    const sam = await openAssistant(page, { savingsMinor: 30_00 });

    await confirmRequest(page, 'take 20 out of savings');

    expect((await callApi(sam, 'GET /savings')).balanceMinor).toBe(10_00);
  });
});
