import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { isNotNull, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { contentsOf } from '../../../test/contents';
import { log } from '../../../test/database';
import { lessonAt, rideAt } from '../../../test/jobs';
import { withFolder } from '../../../test/folder';
import { test as base } from '../../../test/town';
import { visitDatabase } from '../open';
import { notifications } from '../schema/notifications';
import { uploads } from '../schema/providers';
import { backUp } from './backUp';
import { restore } from './restore';

const test = base.extend({
  folder: ({}, use) => withFolder(use),
  file: async ({ town, database, folder }, use) => {
    await rideAt(town, 'completed');
    await lessonAt(town, 'in_progress');
    const { id } = await town.customer({ name: 'Zoë "Z" O\'Neil\t\\\n🚕' });
    await town.ctx.db
      .insert(uploads)
      .values({ ownerId: id, jpeg: randomBytes(300_000), createdAt: town.now() });
    // A notification's row changes once more, when it has been sent.
    await expect
      .poll(() => town.ctx.db.$count(notifications, isNotNull(notifications.retryAt)))
      .toBe(0);

    const file = join(folder, 'town.backup');
    await database.onOneConnection((db) => backUp(db, file));
    await use(file);
  },
});

const STRUCTURE = sql`
  select (select count(*) from pg_constraint where contype = 'f') as foreign_keys,
    nextval('notifications_serial_seq') > (select max(serial) from notifications) as counts_on`;

test('a restored database has the same rows, keys and counters, and is never overwritten', async ({
  town,
  folder,
  file,
}) => {
  const describe = async (db) => [await contentsOf(db), (await db.execute(STRUCTURE)).rows];
  const copy = join(folder, 'copy');

  await restore(file, copy, log);

  const again = () => expect(restore(file, copy, log)).rejects.toThrow('not empty');
  await again();
  expect(await visitDatabase(copy, log, (db) => again().then(() => describe(db)))).toEqual(
    await describe(town.ctx.db),
  );
});

test("a backup is for its owner's eyes, and replaces no file", async ({ town, file }) => {
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  await expect(backUp(town.ctx.db, file)).rejects.toThrow('exists already');
});

test('a file that is cut off, altered or foreign is refused before anything is made', async ({
  folder,
  file,
}) => {
  const whole = await readFile(file);
  const middle = whole.length >> 1;
  const altered = whole.with(middle, whole[middle] ^ 1);

  for (const bytes of [
    whole.subarray(0, -1),
    whole.subarray(0, middle),
    altered,
    '',
    gzipSync('{}\n'),
  ]) {
    await writeFile(file, bytes);
    await expect(restore(file, join(folder, 'copy'), log)).rejects.toThrow('Nothing was restored');
  }
  expect(existsSync(join(folder, 'copy'))).toBe(false);
});
