import type { Page } from '@playwright/test';

import {
  askAssistant,
  confirmReview,
  createLaunchOptions,
  createUser,
  denyPermissions,
  expect,
  failRequests,
  getMessageInput,
  goOffline,
  holdMicrophone,
  openProposalReview,
  signIn,
  stallRequests,
  test,
  writeSpeechRecording,
} from '../support';

const MESSAGES_PATH = '/assistant/messages';

test.use({
  launchOptions: createLaunchOptions({
    microphoneFile: writeSpeechRecording('send Maria fifty euros for dinner'),
  }),
});

async function openAssistant(page: Page, options: Parameters<typeof createUser>[0] = {}) {
  const user = await createUser({
    balances: [
      { currency: 'USD', amountMinor: 1250_00 },
      { currency: 'EUR', amountMinor: 382_40 },
    ],
    contacts: ['Alex Silva', 'Alex Chen', 'Maria Fernanda de Albuquerque Santos', 'Mom'],
    ...options,
  });
  await signIn(page, user, '/assistant');
}

test('a payment', async ({ page, capture }) => {
  await openAssistant(page);
  await expect(page.getByRole('button', { name: /^Send .* dollars/ })).toBeVisible();
  await capture('empty');

  await askAssistant(page, 'pay Alex 20 euros for lunch');
  await capture('clarification');

  await page.getByRole('button', { name: /Alex Silva/ }).click();
  await expect(page.getByTestId('proposal-proposed')).toBeVisible();
  await capture('proposal');

  await askAssistant(page, 'actually make it 25');
  await openProposalReview(page);
  await confirmReview(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByTestId('proposal-confirmed')).toBeVisible();
  await capture('proposal-confirmed');

  await page.getByRole('button', { name: 'New conversation' }).click();
  await capture('new-conversation');
});

test('other Proposals', async ({ page, capture }) => {
  await openAssistant(page);
  const requests = {
    exchange: 'convert 200 dollars to euros',
    split: 'split 90 dollars with Alex Silva and Maria',
    recurring: 'send Mom 100 dollars on the first of every month for 6 months',
  };

  for (const [name, text] of Object.entries(requests)) {
    await askAssistant(page, text);
    await capture(`proposal-${name}`);
  }
});

test('answers', async ({ page, capture }) => {
  await openAssistant(page);

  await askAssistant(page, 'what’s my balance?');
  await askAssistant(page, 'show my recent transactions');
  await capture('answers');

  await askAssistant(page, 'send Zoe 10 dollars');
  await capture('unknown-recipient');
});

test('voice', async ({ page, capture }) => {
  await openAssistant(page);

  await holdMicrophone(page, 4);
  await page.mouse.up();
  await expect(getMessageInput(page)).toHaveValue(/50 euros/);
  await capture('transcript');

  await getMessageInput(page).clear();
  await holdMicrophone(page, 2);
  await capture('recording');

  await failRequests(page, '/assistant/transcribe');
  await page.mouse.up();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('transcription-failed');

  await denyPermissions(page);
  await page.getByRole('button', { name: 'Talk' }).click();
  await expect(page.getByText('The microphone is off')).toBeVisible();
  await capture('microphone-denied');
});

test('sending', async ({ page, capture }) => {
  await openAssistant(page);
  await askAssistant(page, 'send Mom 10 dollars');

  await failRequests(page, MESSAGES_PATH);
  await getMessageInput(page).fill('make it 20');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('message-failed');

  await stallRequests(page, MESSAGES_PATH);
  await page.getByRole('button', { name: 'Retry' }).click();
  await capture('typing');

  await goOffline(page);
  await capture('offline');
});

test('loading and error', async ({ page, capture }) => {
  await stallRequests(page, MESSAGES_PATH);
  await openAssistant(page);
  await expect(getMessageInput(page)).toBeVisible();
  await capture('loading');

  await failRequests(page, MESSAGES_PATH);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('error');
});

test('locked', async ({ page, capture }) => {
  await openAssistant(page, { kycStatus: 'none', balances: [], contacts: [] });

  await expect(page.getByText('Verify your identity first')).toBeVisible();
  await capture('locked');
});
