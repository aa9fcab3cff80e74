import { randomUUID } from 'node:crypto';

import { callApi, createUser, type Caller, type TestUser } from './api';
import { sendMoney } from './payments';

/** Wider than a row at every screen width. */
export const LONG_NAME = 'Maria Eduarda Gonçalves de Albuquerque Cavalcanti';

/** Adds `user` to the contacts of `owner`, and returns the contact's id. */
async function addContact(owner: Caller, { user }: TestUser): Promise<string> {
  const body = { identifier: user.handle, idempotencyKey: randomUUID() };
  return (await callApi(owner, 'POST /contacts', body)).id;
}

function createQuote(caller: Caller, toCurrency: string, amountMinor: number) {
  const body = { fromCurrency: 'USD', toCurrency, amountMinor, fixedSide: 'to' };
  return callApi(caller, 'POST /quotes', body);
}

/** Creates a user with three balances, one transaction of each common kind and an open request. */
export async function createUserWithHistory(): Promise<TestUser> {
  const sam = await createUser({
    name: 'Sam Carter',
    balances: [
      { currency: 'USD', amountMinor: 2480_00 },
      { currency: 'BRL', amountMinor: 930_00 },
    ],
    contacts: ['Alex Silva', 'João Pereira'],
  });
  const [alex, joao] = sam.contacts;
  const idempotencyKey = randomUUID();

  const { id: quoteId } = await createQuote(sam, 'EUR', 400_00);
  await callApi(sam, 'POST /transactions', { type: 'exchange', quoteId, idempotencyKey });
  await sendMoney(sam, alex.id, { amountMinor: 54_30, currency: 'USD', note: 'Dinner' });

  const contactId = await addContact(alex, sam);
  await sendMoney(alex, contactId, { amountMinor: 18_00, currency: 'USD', note: 'Pizza' });
  const request = { contactId, amountMinor: 27_50, currency: 'EUR', note: 'Concert tickets' };
  await callApi(alex, 'POST /requests', { ...request, idempotencyKey });

  const quote = await createQuote(sam, 'BRL', 180_00);
  await sendMoney(sam, joao.id, {
    amountMinor: 180_00,
    currency: 'BRL',
    note: 'Açaí',
    quoteId: quote.id,
  });
  return sam;
}
