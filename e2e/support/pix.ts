import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../../scripts/environment';
import { signIn } from './actions';
import { callApi, createUser, type TestUser } from './api';

/** The payloads of the stand-in's sample QR images, by file name. */
export const PIX_PAYLOADS: Record<string, string> = JSON.parse(
  readFileSync(path.join(SERVER_DIRECTORY, 'dev/pix/sample_codes/payloads.json'), 'utf8'),
);

export function createPixUser(balances = [{ currency: 'USD', amountMinor: 50_00 }]) {
  return createUser({ pixReady: true, balances });
}

export async function pastePixCode(page: Page, user: TestUser, payload: string): Promise<void> {
  await signIn(page, user, '/pix/paste');
  await page.getByRole('textbox', { name: 'Pix copia e cola' }).fill(payload);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Pays a code with a fixed amount through the API, and returns the transaction's id. */
export async function payPixCode(user: TestUser, qrPayload: string): Promise<string> {
  const { id: parseId } = await callApi(user, 'POST /pix/parse', { qrPayload });
  const { quote } = await callApi(user, 'POST /pix/payments/preview', { parseId });
  const body = { idempotencyKey: randomUUID(), parseId, quoteId: quote.id };
  return (await callApi(user, 'POST /pix/payments', body)).id;
}

/** Polls the gateway for the user's payments and refunds, as the periodic tasks do. */
export async function runPixPolls({ user }: TestUser): Promise<void> {
  await callApi(null, 'POST /dev/jobs/pix', { userId: user.id });
}
