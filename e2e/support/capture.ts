import type { Locator, Page, TestInfo } from '@playwright/test';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/environment';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// Longer than the longest animation, so that a capture shows its end state.
const SETTLE_TIME_MS = 600;
const DEVICES = [
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

const LARGE_TEXT_VARIANT = {
  width: 390,
  height: 844,
  insets: { top: 47, bottom: 34 },
  colorScheme: 'light',
  fontScale: 2,
  name: 'large-text',
} as const;

const VARIANTS = [
  ...DEVICES.flatMap((device) =>
    COLOR_SCHEMES.map((colorScheme) => ({
      ...device,
      colorScheme,
      fontScale: 1,
      name: `${colorScheme}-${device.width}`,
    })),
  ),
  LARGE_TEXT_VARIANT,
].filter(({ name }) => process.env.VARIANTS?.split(',').includes(name) ?? true);

/** `subject` is scrolled into view at each size. */
export type Capture = (name: string, subject?: Locator) => Promise<void>;

/** Returns a function that saves the current screen in each theme, width and text size. */
export async function createCapture(page: Page, testInfo: TestInfo): Promise<Capture> {
  const feature = path.basename(testInfo.file, '.scenes.ts');
  const devTools = await page.context().newCDPSession(page);

  async function applyVariant(variant: (typeof VARIANTS)[number]) {
    const { width, height, insets, colorScheme, fontScale } = variant;
    await page.emulateMedia({ colorScheme });
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    // The preview reads the root font size on each resize event.
    await page.evaluate(`
      document.documentElement.style.fontSize = '${fontScale * 100}%';
      visualViewport.dispatchEvent(new Event('resize'));
    `);
  }

  await applyVariant(VARIANTS[0]);

  return async (name, subject) => {
    for (const variant of VARIANTS) {
      await applyVariant(variant);
      await subject?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await page.waitForTimeout(SETTLE_TIME_MS);
      const imagePath = path.join(OUTPUT_DIRECTORY, feature, variant.name, `${name}.png`);
      await page.screenshot({ path: imagePath });
      testInfo.annotations.push({ type: 'capture', description: imagePath });
    }
    await applyVariant(VARIANTS[0]);
  };
}
