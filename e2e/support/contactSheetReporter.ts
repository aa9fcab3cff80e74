import { chromium } from '@playwright/test';
import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createLaunchOptions } from './browser';
import { OUTPUT_DIRECTORY } from './capture';

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;
const IMAGE_WIDTH = 300;

function renderSheet(imagePaths: string[]): string {
  const figures = imagePaths.map(
    (imagePath) => `<div>${path.basename(imagePath, '.png')}<br>
      <img width="${IMAGE_WIDTH}" src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">
    </div>`,
  );
  const columnCount = Math.min(COLUMN_COUNT, imagePaths.length);
  return `<main style="display: inline-grid; grid-template-columns: repeat(${columnCount}, auto);
    gap: 8px; padding: 8px; background: #666; color: #fff; font: 16px/24px sans-serif">
    ${figures.join('')}</main>`;
}

/** Joins the images of a run into `screenshots/<feature>-<variant>-<number>.png`. */
export default class ContactSheetReporter implements Reporter {
  private suite?: Suite;

  onBegin(_config: FullConfig, suite: Suite): void {
    this.suite = suite;
  }

  async onEnd(): Promise<void> {
    const imagePaths = (this.suite?.allTests() ?? [])
      .flatMap((test) => test.annotations)
      .flatMap(({ type, description }) => (type === 'capture' && description ? [description] : []));
    if (imagePaths.length === 0) return;

    const browser = await chromium.launch(createLaunchOptions());
    const page = await browser.newPage({ viewport: { width: 1600, height: 1400 } });
    for (const directory of new Set(imagePaths.map((imagePath) => path.dirname(imagePath)))) {
      const group = imagePaths.filter((imagePath) => path.dirname(imagePath) === directory);
      const name = path.relative(OUTPUT_DIRECTORY, directory).replace(path.sep, '-');
      for (let number = 1; group.length > 0; number += 1) {
        const sheetPath = path.join(OUTPUT_DIRECTORY, `${name}-${number}.png`);
        await page.setContent(renderSheet(group.splice(0, IMAGES_PER_SHEET)));
        await page.locator('main').screenshot({ path: sheetPath });
        console.log(sheetPath);
      }
    }
    await browser.close();
  }
}
