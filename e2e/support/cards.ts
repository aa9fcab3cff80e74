import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { callApi, type Caller } from './api';

/** The numbers that the stand-in card gateway knows. */
export const SAMPLE_CARDS = {
  succeeds: '4242424242424242',
  mastercard: '5555555555554444',
  declined: '4000000000000002',
  requestTimesOut: '4000000000000119',
  cannotBeLinked: '4000000000000127',
};

/** Links a card through the API. */
export function linkCard(caller: Caller, number = SAMPLE_CARDS.succeeds): Promise<{ id: string }> {
  const details = { number, expiryMonth: 8, expiryYear: 2039, securityCode: '123' };
  return callApi(caller, 'POST /cards', { idempotencyKey: randomUUID(), ...details });
}

export async function submitCardForm(page: Page, number = SAMPLE_CARDS.succeeds): Promise<void> {
  await page.getByRole('textbox', { name: 'Card number' }).fill(number);
  await page.getByRole('textbox', { name: 'Expiry date' }).fill('0839');
  await page.getByRole('textbox', { name: 'Security code' }).fill('123');
  await page.getByRole('button', { name: 'Link card' }).click();
}
