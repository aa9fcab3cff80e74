import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { signIn } from './actions';
import { callApi, type Caller, type TestUser } from './api';

type Payment = { amountMinor: number; currency: string; note?: string; quoteId?: string };

export function sendMoney(sender: Caller, contactId: string, payment: Payment) {
  const body = { type: 'send', contactId, idempotencyKey: randomUUID(), ...payment };
  return callApi(sender, 'POST /transactions', body);
}

/** Signs `sender` in and opens Review for a send to their first contact. */
export async function openSendReview(
  page: Page,
  sender: TestUser,
  { amountMinor = 50_00, currency = 'USD' } = {},
): Promise<void> {
  const query = `contactId=${sender.contacts[0].id}&currency=${currency}&amountMinor=${amountMinor}`;
  await signIn(page, sender, `/send?${query}`);
  await page.getByRole('button', { name: /^Review/ }).click();
}
