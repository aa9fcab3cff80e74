import { randomUUID } from 'node:crypto';

import { callApi, type TestUser } from './api';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the UTC date `dayCount` days from now, as an ISO date. */
export function getDateAfter(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Runs a periodic job for `user` as of noon UTC, `dayCount` days from now. */
export async function runJob(
  job: 'recurring' | 'savings',
  { user }: TestUser,
  dayCount: number,
): Promise<void> {
  const now = `${getDateAfter(dayCount)}T12:00:00Z`;
  await callApi(null, `POST /dev/jobs/${job}`, { userId: user.id, now });
}

/** By default, 10.00 USD a month to the sender's first contact, from today. */
export function createSchedule(sender: TestUser, overrides: object = {}): Promise<{ id: string }> {
  return callApi(sender, 'POST /recurring', {
    idempotencyKey: randomUUID(),
    contactId: sender.contacts[0].id,
    amountMinor: 10_00,
    currency: 'USD',
    frequency: 'monthly',
    startDate: getDateAfter(0),
    ...overrides,
  });
}
