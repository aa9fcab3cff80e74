import { expect, type Locator, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const WAVE_HEADER_BYTES = 44;
const ONE_SECOND_OF_SILENCE = Buffer.alloc(2 * 16_000);

/** Speaks `text` with flite and returns the WAV file's path, for use as `microphoneFile`. */
export function writeSpeechRecording(text: string): string {
  const audioPath = path.join(mkdtempSync(path.join(tmpdir(), 'dito-microphone-')), 'speech.wav');
  execFileSync('flite', ['-voice', 'rms', '-t', text, '-o', audioPath]);

  // The file plays from when the microphone opens, which is before the recorder starts.
  const wave = readFileSync(audioPath);
  const header = wave.subarray(0, WAVE_HEADER_BYTES);
  const samples = Buffer.concat([ONE_SECOND_OF_SILENCE, wave.subarray(WAVE_HEADER_BYTES)]);
  header.writeUInt32LE(WAVE_HEADER_BYTES - 8 + samples.length, 4);
  header.writeUInt32LE(samples.length, WAVE_HEADER_BYTES - 4);
  writeFileSync(audioPath, Buffer.concat([header, samples]));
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
