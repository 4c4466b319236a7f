import { test as baseTest, expect, type Page } from '@playwright/test';

import { AppUser } from './AppUser';

export { expect };

/** Runs the test with `page`, and fails it on an uncaught error or a request to another host. */
async function runWithUser(
  page: Page,
  baseURL: string | undefined,
  runTest: (user: AppUser) => Promise<void>,
): Promise<void> {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') problems.push(`console error: ${message.text()}`);
  });
  page.on('request', (request) => {
    const url = new URL(request.url());
    const isRemote = url.protocol.startsWith('http') && url.origin !== baseURL;
    if (isRemote) problems.push(`request to ${url.origin}`);
  });
  // Keeps Fast Refresh from reloading the page when a file changes during the test.
  await page.routeWebSocket(/.*/, () => {});

  await runTest(new AppUser(page));
  expect(problems).toEqual([]);
}

/** `coworker` has a second phone: a browser context with storage of its own. */
export const test = baseTest.extend<{ user: AppUser; coworker: AppUser }>({
  user: ({ page, baseURL }, runTest) => runWithUser(page, baseURL, runTest),
  coworker: async ({ browser, baseURL }, runTest) => {
    const page = await browser.newPage();
    await runWithUser(page, baseURL, runTest);
    await page.close();
  },
});
