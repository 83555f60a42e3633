import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export const common = {
  globalSetup: 'apps/server/test/database.ts',
  setupFiles: 'apps/server/test/seed.ts',
  // Files share a worker's database, which each test empties.
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 60_000 } },
};

const NEED_POSTGRES = 'apps/server/**/*.pg.test.ts';
const FAULTS = 'apps/server/test/faults/*.test.ts';

export default defineConfig({
  test: {
    ...common,
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { name: 'domain', include: ['packages/domain/src/**/*.test.ts'] },
      {
        name: 'server',
        include: ['apps/server/{src,test}/**/*.test.ts'],
        exclude: [NEED_POSTGRES, FAULTS],
      },
      { name: 'postgres', include: [NEED_POSTGRES] },
      { name: 'faults', include: [FAULTS], testTimeout: 3_600_000 },
      { name: 'release', include: ['release/*.test.ts'], testTimeout: 900_000 },
    ].map((test) => ({ extends: true, test })),
  },
});
