import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY } from '@dlt/domain/time';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import manifest from '../../../../package.json' with { type: 'json' };
import { log } from '../../test/database';
import { stepTo } from '../../test/jobs';
import { test } from '../../test/machine';
import { rowsOf } from './backup/format';
import { restore } from './backup/restore';
import { visitDatabase } from './open';

/** An unzipped backup from each release, made by `npm run release-fixture`. */
const releases = new URL('../../test/releases/', import.meta.url);

async function restoreRelease(folder, release, edit = (text) => text) {
  const file = join(folder, 'backup');
  writeFileSync(file, gzipSync(edit(readFileSync(new URL(release, releases), 'utf8'))));
  await restore(file, folder, log);
  return file;
}

/** A migration may add columns. One that moves or rewrites a value must say here where it went. */
async function rowsLostFrom(file, db) {
  const lost = [];
  for await (const { table, json } of rowsOf(file)) {
    const { rows } = await db.execute(
      sql`select from ${sql.identifier(table)} t where to_jsonb(t) @> ${json}::jsonb`,
    );
    if (rows.length !== 1) lost.push({ table, json });
  }
  return lost;
}

test('this version has its fixture', () => {
  expect(readdirSync(releases)).toContain(`${manifest.version}.txt`);
});

test.for(readdirSync(releases))(
  'the data of %s opens whole, and its trips go on',
  async (release, { folder, start }) => {
    const file = await restoreRelease(folder, release);
    expect(await visitDatabase(folder, log, (db) => rowsLostFrom(file, db))).toEqual([]);

    const server = await start(
      'stand-in',
      '--empty',
      '--database',
      folder,
      '--now',
      '2027-01-11T09:00:00Z',
    );
    const signIn = async (subject) => ({
      api: server.client((await server.signIn(subject)).token),
    });
    const [customer, instructor] = [await signIn('sample-2'), await signIn('sample-4')];
    const [onTheWay] = (await instructor.api.listTrips()).items;
    await customer.api.confirmPickup({ params: onTheWay });
    await stepTo(instructor, onTheWay, 'completed');
    await server.advance(3 * DAY);

    expect((await instructor.api.exportMyData()).photos).toHaveLength(5);
    const { trips } = await customer.api.exportMyData();
    expect(
      trips.map(({ kind, status, endCause }) => `${kind} ${endCause ?? status}`).sort(),
    ).toEqual([
      'lesson completed',
      'lesson completed',
      'lesson not_held',
      'ride completed',
      'ride no_driver',
    ]);
  },
);

test("a newer release's data is refused", async ({ folder }) => {
  const withOneMoreMigration = (text) => text.replace(']}', ',9999999999999]}');
  await expect(restoreRelease(folder, '0.1.0.txt', withOneMoreMigration)).rejects.toThrow(
    'newer release',
  );
});
