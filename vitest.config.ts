import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/domain/**/*.test.ts', 'apps/server/src/**/*.test.ts'],
    globalSetup: 'apps/server/test/database.ts',
    setupFiles: 'apps/server/test/seed.ts',
    // Files share a worker's database, which each test empties.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
