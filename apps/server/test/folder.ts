import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function withFolder(use) {
  const folder = await mkdtemp(join(tmpdir(), 'dlt-test-'));
  await use(folder);
  await rm(folder, { recursive: true, maxRetries: 5 });
}
