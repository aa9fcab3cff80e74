import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createCapture, type Capture } from './capture';

// Chromium logs every refused or dropped request, and tests cause those on purpose.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  /** Fails the test if any of its pages logs an error or throws. */
  watchConsole: (context: BrowserContext) => void;
  /** Another user's phone, with its own storage. */
  secondPage: Page;
  /** Saves the current screen of `page` for the contact sheets. */
  capture: Capture;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  watchConsole: async ({}, use) => {
    const errors: string[] = [];
    await use((context) => {
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isError = message.type() === 'error' && !NETWORK_LOG.test(message.text());
        if (isError) errors.push(message.text());
      });
    });
    expect(errors, 'console errors').toEqual([]);
  },

  context: async ({ context, watchConsole }, use) => {
    watchConsole(context);
    await use(context);
  },

  secondPage: async ({ browser, watchConsole }, use) => {
    const context = await browser.newContext();
    watchConsole(context);
    await use(await context.newPage());
    await context.close();
  },

  capture: async ({ page }, use, testInfo) => {
    await use(await createCapture(page, testInfo));
  },
});
