import { defineConfig } from '@playwright/test';
import path from 'node:path';

import e2eConfig from '../../playwright.config';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** `npm run screenshots -- --grep timers` takes only the cases whose name matches. */
export default defineConfig({
  ...e2eConfig,
  testDir: 'cases',
  testMatch: '*.ts',
  globalSetup: '../../test/e2e/buildBundle.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 180_000,
  use: {
    ...e2eConfig.use,
    screenshot: 'off',
    // Without a GPU, Chromium emulates one, which is slower than its software renderer.
    launchOptions: { ...e2eConfig.use?.launchOptions, args: ['--disable-gpu'] },
  },
  webServer: [e2eConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: PROJECT_DIRECTORY })),
});
