import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const onPath = process.env.PATH?.split(delimiter)
  .map((folder) => join(folder, 'chromium'))
  .find(existsSync);

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'stories', testIgnore: 'acceptance/**' },
  ],
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from the town's own zone, so that a time shown by the phone's clock stands out.
    timezoneId: 'Pacific/Auckland',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? onPath,
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
