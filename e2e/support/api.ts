import { expect } from '@playwright/test';

import { API_URL } from './environment';

interface UserOptions {
  name?: string;
  kycStatus?: 'none' | 'pending' | 'verified' | 'rejected';
  pixReady?: boolean;
  savingsEligible?: boolean;
  timeZone?: string;
  balances?: { currency: string; amountMinor: number }[];
  savingsMinor?: number;
  contacts?: string[];
}

/** Whoever a call is made as: a `TestUser`, one of their contacts or another device's session. */
export interface Caller {
  token: string;
}

export interface TestUser {
  user: { id: string; handle: string; email: string };
  token: string;
  /** Each contact is a verified user, who can be passed to `signIn` and `callApi`. */
  contacts: { id: string; name: string; userId: string; token: string }[];
}

/** Calls the real API as `caller`, and throws unless it succeeds: `callApi(user, 'GET /me')`. */
export async function callApi(
  caller: Caller | null,
  operation: string,
  body?: object,
): Promise<any> {
  const [method, path] = operation.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(caller && { Authorization: `Bearer ${caller.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${operation} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** Creates a user that no other test knows. Verified and without money by default. */
export function createUser(options: UserOptions = {}): Promise<TestUser> {
  return callApi(null, 'POST /dev/users', options);
}

export async function getBalanceMinor(caller: Caller, currency: string): Promise<number> {
  const { balances } = await callApi(caller, 'GET /balances');
  return balances.find((row: { currency: string }) => row.currency === currency)?.amountMinor ?? 0;
}

/** Waits for a sign-in email to `email` and returns the code in the newest one. */
export async function readSignInCode(email: string): Promise<string> {
  let code = '';
  await expect(async () => {
    const { results } = await callApi(null, `GET /dev/emails?to=${encodeURIComponent(email)}`);
    [code] = results[0].body.match(/\b\d{6}\b/);
  }).toPass({ timeout: 15_000 });
  return code;
}

/** Signs `user` in with an emailed code, and returns the new device's session. */
export async function signInOnAnotherDevice(
  { user: { email } }: TestUser,
  deviceName: string,
): Promise<Caller> {
  await callApi(null, 'POST /auth/code', { email });
  const code = await readSignInCode(email);
  return callApi(null, 'POST /auth/verify', { email, code, deviceName });
}
