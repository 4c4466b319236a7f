import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/findChromium';

/** Set E2E_PORT to the port of a running `npm run dev` to test against that server. */
const port = process.env.E2E_PORT ?? '8099';
const baseURL = `http://localhost:${port}`;

/** A time zone in which it is now about noon, when none of the sample office's timers runs. */
const hoursAfterNoonUtc = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursAfterNoonUtc >= 0 ? '+' : ''}${hoursAfterNoonUtc}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/buildBundle.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `node dev/start.mjs --localhost --port ${port}`,
    url: `${baseURL}/status`,
    reuseExistingServer: process.env.E2E_PORT !== undefined,
    timeout: 120_000,
  },
});
