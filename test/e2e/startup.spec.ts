import { expect, test } from './fixtures';

test('a fresh install opens on the empty zone list', async ({ page }) => {
  await page.goto('/?scenario=fresh&panel=hidden');
  await expect(page.getByText('No zones yet')).toBeVisible();
});

test('the sample office connects to its simulated lights', async ({ page }) => {
  await page.goto('/?scenario=office&panel=hidden');
  await page.getByText('Second Floor').click();
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});
