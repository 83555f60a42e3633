import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { common } from '../vitest.config.ts';

export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  // Some of these take timings, so they run one at a time.
  test: { ...common, include: ['checks/*.test.ts'], fileParallelism: false },
});
