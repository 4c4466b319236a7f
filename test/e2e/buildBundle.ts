import { type FullConfig, request } from '@playwright/test';

const BUNDLE_TIMEOUT_MS = 8 * 60_000;

/** Requests the bundle once, so that Metro's cold build does not count against a test's timeout. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const client = await request.newContext({
    baseURL: config.projects[0]?.use.baseURL,
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error('the dev server returned a page with no script');
  await client.get(bundlePath);
  await client.dispose();
}
