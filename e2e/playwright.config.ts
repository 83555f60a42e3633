import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { onPath } from '../scripts/shell.js';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 4),
  // A test that passes only at its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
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
      executablePath: process.env.CHROMIUM ?? onPath('chromium'),
      args: [
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
});
