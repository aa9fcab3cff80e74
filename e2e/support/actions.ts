import { expect, type Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../apps/mobile/dev/services/storageKeys';
import { type Caller } from './api';
import { API_URL } from './environment';

/** Opens `path` with the caller's token already on the device. */
export async function signIn(page: Page, caller: Caller, path = '/'): Promise<void> {
  // A static file gives access to the origin's storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    ([key, token]) => localStorage.setItem(key, token),
    [STORAGE_KEYS.token, caller.token],
  );
  await page.goto(path);
}

export async function answerDeviceCheck(
  page: Page,
  answer: 'Approve' | 'Refuse' | 'No passcode' | 'Cancel',
): Promise<void> {
  const dialog = page.getByRole('dialog', { name: 'Device check' });
  await dialog.getByRole('button', { name: answer }).click();
}

/** Presses Confirm in the Review sheet and passes the device check. */
export async function confirmReview(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Confirm · / }).click();
  await answerDeviceCheck(page, 'Approve');
}

/** Returns a URL matcher for `page.route`. A string must equal the API path. */
export function matchApiPath(path: string | RegExp): (url: URL) => boolean {
  return ({ origin, pathname }) =>
    origin === API_URL && (typeof path === 'string' ? pathname === path : path.test(pathname));
}

/** The loading state: requests to `path` get no answer. `page.unrouteAll()` ends it. */
export async function stallRequests(page: Page, path: string | RegExp): Promise<void> {
  await page.route(matchApiPath(path), () => {});
}

/** The error state: requests to `path` get a 500. `page.unrouteAll()` ends it. */
export async function failRequests(page: Page, path: string | RegExp): Promise<void> {
  await page.route(matchApiPath(path), (route) => route.fulfill({ status: 500 }));
}

/** The offline state, as in airplane mode. `page.context().setOffline(false)` ends it. */
export async function goOffline(page: Page): Promise<void> {
  // The preview loads its icon font over the network, where a phone has it in the app.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  await page.context().setOffline(true);
}

/** The permission-denied state. Call it before the screen asks for the camera or microphone. */
export async function denyPermissions(page: Page): Promise<void> {
  await page.context().clearPermissions();
}

/** Waits until a query of `operationId` is in the on-device cache, which is written lazily. */
export async function waitUntilCached(page: Page, operationId: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('dito.queryCache')))
    .toContain(operationId);
}

/** Goes from Welcome to the screen that asks for the emailed code. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}
