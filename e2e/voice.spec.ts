import {
  confirmReview,
  callApi,
  createLaunchOptions,
  createUser,
  denyPermissions,
  expect,
  getBalanceMinor,
  getMessageInput,
  holdMicrophone,
  openProposalReview,
  signIn,
  test,
  writeSpeechRecording,
} from './support';

const RECORDING_SECONDS = 4;

test.use({
  launchOptions: createLaunchOptions({
    microphoneFile: writeSpeechRecording('send Alex fifty dollars'),
  }),
});

function createSender() {
  return createUser({ balances: [{ currency: 'USD', amountMinor: 100_00 }], contacts: ['Alex'] });
}

test('Acceptance check 2: Voice send', async ({ page }) => {
  const sam = await createSender();
  await signIn(page, sam, '/assistant');

  await holdMicrophone(page, RECORDING_SECONDS);
  await page.mouse.up();
  await expect(getMessageInput(page)).toHaveValue('Send Alex 50 dollars');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByTestId('proposal-proposed')).toContainText(/\$50\.00To Alex.*Free/);
  await openProposalReview(page);
  await confirmReview(page);

  await expect(page.getByTestId('result-success')).toBeVisible();
  expect(await getBalanceMinor(sam, 'USD')).toBe(50_00);
  const { results } = await callApi(sam, 'GET /transactions?type=send');
  expect(results).toMatchObject([{ status: 'completed', feeMinor: 0 }]);
});

test('sliding away cancels the recording', async ({ page }) => {
  await signIn(page, await createSender(), '/assistant');
  await holdMicrophone(page, 1);

  await page.mouse.move(100, 700);
  await expect(page.getByText('Release to cancel')).toBeVisible();
  await page.mouse.up();

  await expect(getMessageInput(page)).toHaveValue('');
  await expect(page.getByRole('button', { name: 'Talk' })).toBeEnabled();
});

test('a denied microphone leaves typing', async ({ page }) => {
  await signIn(page, await createSender(), '/assistant');
  await denyPermissions(page);

  await page.getByRole('button', { name: 'Talk' }).click();

  await expect(page.getByText('The microphone is off')).toBeVisible();
  await expect(getMessageInput(page)).toBeEditable();
});
