import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error or a request to another host. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      const isRemote = url.protocol.startsWith('http') && url.origin !== baseURL;
      if (isRemote) problems.push(`request to ${url.origin}`);
    });
    // Keeps Fast Refresh from reloading the page when a file changes during the test.
    await page.routeWebSocket(/.*/, () => {});

    await runTest(page);
    expect(problems).toEqual([]);
  },
});
