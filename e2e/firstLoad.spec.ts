import { gzipSync } from 'node:zlib';
import { sum } from 'es-toolkit';
import { expect, test } from './support/fixtures';
import { tap } from './support/gestures';

const BUDGET = 1_000_000;
const THE_MAP = /BrowserMap-|maplibre-gl-worker|\/tiles\//;

test('Sign-in and Home take under 1 MB of gzip, the map aside', async ({ town, page, request }) => {
  const fetched = new Set();
  page.on('request', (sent) => fetched.add(sent.url()));

  await page.goto(`${town.url}/app/`);
  await tap(page, 'Sign in');
  await tap(page, /New account/);
  await page.getByLabel('Name').fill('Sample Newcomer');
  await page.getByLabel('Phone number').fill('07700 900123');
  await tap(page, 'Continue');
  await expect(page.getByText('No upcoming bookings')).toBeVisible();
  await expect(page.getByRole('region', { name: /^Map/ })).toBeVisible();

  // Playwright does not report the request for the tab's icon.
  fetched.add(await page.locator('link[rel=icon]').evaluate((link) => link.href));
  const files = new Map();
  for (const url of fetched) {
    if (!url.startsWith(`${town.url}/app/`) || THE_MAP.test(url)) continue;
    files.set(new URL(url).pathname, await (await request.get(url)).body());
  }
  const total = sum([...files.values()].map((body) => gzipSync(body, { level: 9 }).length));

  console.log(`First load: ${Math.round(total / 1000)} kB of gzip in ${files.size} files`);
  expect([...files.keys()].join()).toMatch(/index-\w+\.js.*woff2/);
  expect(total).toBeLessThan(BUDGET);
  const hasGallery = [...files.values()].some((body) => body.includes('label:"SwipeConfirm"'));
  expect(hasGallery).toBe(false);
});
