import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  addExpense,
  askAssistant,
  callApi,
  createSchedule,
  createTab,
  createUser,
  createUserWithHistory,
  expect,
  runJob,
  signIn,
  test,
} from './support';

const BALANCES = [{ currency: 'USD', amountMinor: 100_00 }];

/** Earlier screens of the stack stay in the DOM, hidden. */
function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

test('each item of the action menu opens its screen', async ({ page }) => {
  const screenTitles = {
    Send: 'Send to',
    Request: 'Request from',
    Exchange: 'Exchange',
    'Add expense': 'Add expense',
    Recurring: 'Recurring',
    'Pay in Brazil': 'Pay in Brazil',
    'Ask Dito': 'Assistant',
  };
  await signIn(page, await createUser({ balances: BALANCES }), '/tabs');

  for (const [item, title] of Object.entries(screenTitles)) {
    await page.getByRole('button', { name: 'Open actions' }).click();
    await page.getByRole('button', { name: new RegExp(`^${item}`) }).click();
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await page.goBack();
  }
});

test.describe('a link in an assistant answer', () => {
  const links = [
    { question: 'what’s my euro balance?', link: /^Open euro/i, content: 'EUR balance' },
    { question: 'what did I send Alex?', link: /Dinner/, content: 'Send again' },
    { question: 'who owes what?', link: /Alex/, content: 'Alex Silva asked you to pay' },
    { question: 'what’s 200 dollars in yen?', link: 'Open Exchange', content: 'JPY' },
    { question: 'what’s the savings rate?', link: 'Open Savings', content: 'Earn every day' },
    { question: 'withdraw to my card', link: 'Withdraw', content: 'No card yet' },
    { question: 'pix 25 reais to ana@example.com', link: 'Set up Pix', content: /steps done/ },
  ];

  for (const { question, link, content } of links) {
    test(`“${question}” leads to ${content}`, async ({ page }) => {
      await signIn(page, await createUserWithHistory(), '/assistant');
      const reply = await askAssistant(page, question);

      await reply.getByRole('button', { name: link }).click();

      await expect(page).not.toHaveURL(/assistant/);
      await expect(getVisibleText(page, content)).toBeVisible();
    });
  }

  test('opens Activity with the filters of the question', async ({ page }) => {
    await signIn(page, await createUserWithHistory(), '/assistant');
    const reply = await askAssistant(page, 'what did I send Alex?');

    await reply.getByRole('button', { name: 'Open Activity' }).click();

    await expect(page.getByRole('searchbox')).toHaveValue('Alex Silva');
    await expect(page.getByRole('button', { name: 'Type: Sent' })).toBeVisible();
  });
});

test('each notification in the inbox opens its subject', async ({ page }) => {
  const alex = await createUser({ name: 'Alex Silva', balances: BALANCES, contacts: ['Sam'] });
  const [sam] = alex.contacts;
  await createSchedule(alex, { note: 'Gym' });
  await runJob('recurring', alex, 0);
  const request = { contactId: sam.id, amountMinor: 18_00, currency: 'USD' };
  await callApi(alex, 'POST /requests', { ...request, idempotencyKey: randomUUID() });
  await addExpense(alex, await createTab(alex));
  const subjects: [notification: RegExp, content: string][] = [
    [/sent you \$10\.00/, 'Reference'],
    [/requested \$18\.00/, 'Alex Silva asked you to pay'],
    [/added you/, '$90.00 spent in total'],
    [/Dinner/, 'Split equally'],
  ];
  await signIn(page, sam, '/profile/inbox');

  for (const [name, content] of subjects) {
    await page.getByRole('button', { name }).click();
    await expect(getVisibleText(page, content)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
