import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { common } from '../vitest.config';

if (!process.env.REAL_DATA) throw new Error('Set REAL_DATA to the folder of real maps and traces.');

export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  // Some of these take timings, so they run one at a time.
  test: { ...common, include: ['checks/*.test.ts'], fileParallelism: false },
});
