import { test as baseTest } from '@playwright/test';
import path from 'node:path';

import { AppDriver, type StartOptions } from './AppDriver';
import { ALL_VARIANTS, applyVariant, BASIC_VARIANTS } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

interface ScreenshotCase extends StartOptions {
  /** Brings the opened screen into the state to capture. */
  act?: (app: AppDriver) => Promise<void>;
  /** The case fails unless this is visible, so a file never shows another state than its name. */
  expectedText: string | RegExp;
  /** Also captured at full length, at 320 pt, with 200% text and on a tablet. */
  isMainScreen?: boolean;
}

const test = baseTest.extend<object, { app: AppDriver }>({
  app: [
    async ({ browser }, runCases, { project }) => {
      const { baseURL } = project.use;
      const page = await browser.newPage({ baseURL, locale: 'en-US', reducedMotion: 'reduce' });
      const app = new AppDriver(page, await page.context().newCDPSession(page));
      await app.load();
      await runCases(app);
    },
    { scope: 'worker' },
  ],
});

/** Each case writes screenshots/<featureName>/<case name>.<variant name>.png. */
export function defineCases(featureName: string, cases: Record<string, ScreenshotCase>): void {
  for (const [caseName, { act, expectedText, isMainScreen, ...start }] of Object.entries(cases)) {
    test(`${featureName}/${caseName}`, async ({ app }) => {
      await applyVariant(app);
      await app.startApp(start);
      await act?.(app);
      await app.waitForText(expectedText);
      if (!isMainScreen) await app.findText(expectedText).scrollIntoViewIfNeeded();
      for (const variant of isMainScreen ? ALL_VARIANTS : BASIC_VARIANTS) {
        await applyVariant(app, variant);
        const fileName = `${caseName}.${variant.name}.png`;
        await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, featureName, fileName) });
      }
    });
  }
}
