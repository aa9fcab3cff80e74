import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './e2e/support/browser';
import { API_URL, PREVIEW_URL } from './e2e/support/environment';
import { STORAGE_KEYS } from './apps/mobile/dev/services/storageKeys';

const gracefulShutdown = { signal: 'SIGTERM', timeout: 5_000 } as const;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: [['list'], ['./e2e/support/contactSheetReporter.ts']],
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: createLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: STORAGE_KEYS.apiUrl, value: API_URL }] },
      ],
    },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', timeout: 180_000 },
  ],
  webServer: [
    {
      name: 'preview',
      command: 'tsx e2e/support/servePreview.ts',
      url: PREVIEW_URL,
      timeout: 600_000,
      gracefulShutdown,
    },
    {
      name: 'api',
      command: 'tsx e2e/support/serveApi.ts',
      url: `${API_URL}/health`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
      stdout: 'pipe',
      gracefulShutdown,
    },
  ],
});
