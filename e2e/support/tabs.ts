import { randomUUID } from 'node:crypto';

import { callApi, type Caller, type TestUser } from './api';

export interface TestTab {
  id: string;
  members: { id: string }[];
}

/** Creates a USD tab of `creator` and all of their contacts, unless `fields` says otherwise. */
export function createTab(creator: TestUser, fields: object = {}): Promise<TestTab> {
  return callApi(creator, 'POST /tabs', {
    idempotencyKey: randomUUID(),
    name: 'Rio',
    currency: 'USD',
    contactIds: creator.contacts.map(({ id }) => id),
    ...fields,
  });
}

/** Adds a $90.00 equal expense that the member at `payerIndex` paid. */
export function addExpense(
  caller: Caller,
  tab: TestTab,
  { payerIndex = 0, ...fields }: { payerIndex?: number; [field: string]: unknown } = {},
): Promise<{ id: string; payerId: string; version: number }> {
  return callApi(caller, `POST /tabs/${tab.id}/expenses`, {
    idempotencyKey: randomUUID(),
    payerId: tab.members[payerIndex].id,
    amountMinor: 90_00,
    currency: 'USD',
    description: 'Dinner',
    splitMode: 'equal',
    ...fields,
  });
}
