import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { sql } from 'drizzle-orm';
import { afterEach, expect, vi } from 'vitest';
import { log } from '../../../test/database';
import { customerOn, test as base } from '../../../test/machine';
import { MAX_WAIT_FOR_CONNECTION, openInMemory } from './engine';
import { openFolder } from './folder';
import { FolderInUse, lockFolder } from './folderLock';
import { UPKEEP_INTERVAL } from './upkeep';

const test = base.extend({
  db: async ({}, use) => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
    const database = await openInMemory(log);
    await use(database.db);
    await database.close();
    vi.useRealTimers();
  },
});
afterEach(() => vi.restoreAllMocks());

test('a commit syncs the write-ahead log to the disk', async ({ folder }) => {
  const { db, close } = await openFolder(folder, log);
  await db.execute(sql`create table kept (n int)`);
  const synced = [];
  vi.spyOn(fs, 'fsyncSync').mockImplementation((file) => synced.push(fs.fstatSync(file).ino));

  await db.execute(sql`insert into kept values (1)`);

  const { rows } = await db.execute(sql`select pg_walfile_name(pg_current_wal_lsn()) as file`);
  expect(synced).toContain(fs.statSync(join(folder, 'pgdata/pg_wal', rows[0].file)).ino);
  await close();
});

test('a commit that the disk refuses is not acknowledged, and stops the process', async ({
  folder,
}) => {
  const script = `
    import fs from 'node:fs';
    import { openFolder } from '${new URL('folder.ts', import.meta.url)}';
    const { db } = await openFolder(process.argv[1], { fatal: console.error });
    fs.fsyncSync = () => { throw new Error('No space left on device'); };
    console.log(await db.execute('create table lost ()'));`;
  const args = ['--import', 'tsx', '--input-type', 'module', '--eval', script, folder];

  await expect(promisify(execFile)(process.execPath, args)).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('The embedded database has stopped'),
  });
});

test('replies are not kept in memory', async ({ db }) => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const megabytesHeld = () => (collectGarbage(), process.memoryUsage().heapUsed / 1e6);
  const before = megabytesHeld();

  for (let count = 0; count < 1000; count++) await db.execute(sql`select repeat('x', 100000)`);

  expect(megabytesHeld() - before).toBeLessThan(30);
});

test('one of many contenders gets a folder, however long its path', async ({ folder }) => {
  const deep = join(folder, 'a long name '.repeat(15));
  fs.mkdirSync(deep);
  const tries = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(deep)));

  expect(tries.filter(({ reason }) => reason instanceof FolderInUse)).toHaveLength(3);
  await tries.find(({ value }) => value).value.release();
});

test('a paused server keeps its folder; a killed one frees it and loses nothing', async ({
  folder,
  start,
}) => {
  const first = await start('stand-in', '--empty', '--database', folder);
  const { api, token, home } = await customerOn(first);
  const saved = await api.addPickup({ body: { label: 'Home', place: home } });

  first.child.kill('SIGSTOP');
  await expect(openFolder(folder, log)).rejects.toThrow(FolderInUse);
  await first.stop('SIGKILL');

  const second = await start('stand-in', '--empty', '--database', folder);
  expect((await second.client(token).listPickups()).items).toEqual([saved]);
});

test('dead rows are reclaimed, statistics gathered and the log checkpointed', async ({ db }) => {
  await db.execute(sql`create table churned as select generate_series(1, 5000) as n`);
  const { rows } = await db.execute(
    sql`delete from churned where n > 10 returning pg_current_wal_lsn() as lsn`,
  );
  const state = sql`
    select pg_relation_size('churned')::int as bytes,
      exists (select from pg_stats where tablename = 'churned') as analyzed,
      redo_lsn > ${rows[0].lsn} as checkpointed
    from pg_control_checkpoint()`;

  await vi.advanceTimersByTimeAsync(UPKEEP_INTERVAL);

  await expect
    .poll(async () => (await db.execute(state)).rows)
    .toEqual([{ bytes: 8192, analyzed: true, checkpointed: true }]);
});

test('a run of queries lets the event loop turn', async ({ db }) => {
  let turned = false;
  setImmediate(() => (turned = true));
  for (let count = 0; count < 10_000 && !turned; count++) await db.execute(sql`select`);
  expect(turned).toBe(true);
});

test('the outer handle fails inside a transaction, and the database goes on', async ({ db }) => {
  const misuse = db.transaction(() =>
    Promise.all([
      db.execute(sql`select`),
      vi.advanceTimersByTimeAsync(2 * MAX_WAIT_FOR_CONNECTION),
    ]),
  );
  await expect(misuse).rejects.toHaveProperty('cause.message', expect.stringContaining('timeout'));
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
});
