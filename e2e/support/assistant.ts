import { expect, type Locator, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Speaks `text` with flite and returns the WAV file's path, for use as `microphoneFile`. */
export function writeSpeechRecording(text: string): string {
  const audioPath = path.join(mkdtempSync(path.join(tmpdir(), 'dito-microphone-')), 'speech.wav');
  // The file plays from when the microphone opens, which is before the recorder starts.
  const markup = `<speak><break time="1s"/>${text}</speak>`;
  execFileSync('flite', ['-voice', 'rms', '-ssml', '-t', markup, '-o', audioPath]);
  return audioPath;
}

export function getMessageInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Types a message on the Assistant screen and returns the reply to it. */
export async function askAssistant(page: Page, text: string): Promise<Locator> {
  await getMessageInput(page).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByTestId('chat-message').nth(1)).toContainText(text);
  return page.getByTestId('chat-reply').first();
}

/** Presses the microphone and returns after `seconds` of recording, with the press still held. */
export async function holdMicrophone(page: Page, seconds: number): Promise<void> {
  await page.getByRole('button', { name: 'Talk' }).hover();
  await page.mouse.down();
  await expect
    .poll(async () => Number((await page.getByTestId('recording-timer').innerText()).slice(2)))
    .toBeGreaterThanOrEqual(seconds);
}

/** Presses Confirm on the open Proposal card, which opens Review. */
export async function openProposalReview(page: Page): Promise<void> {
  await page.getByTestId('proposal-proposed').getByRole('button', { name: 'Confirm' }).click();
}
