import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect } from 'vitest';
import { log } from '../../test/database';
import { test } from '../../test/machine';
import { restore } from './backup/restore';

/** An unzipped backup of a small stand-in from each release. Add one whenever the tables change. */
const releases = new URL('../../test/releases/', import.meta.url);

async function restoreRelease(folder, release, edit = (text) => text) {
  const file = join(folder, 'backup');
  writeFileSync(file, gzipSync(edit(readFileSync(new URL(release, releases), 'utf8'))));
  await restore(file, folder, log);
}

test.for(readdirSync(releases))(
  'the data of %s still opens',
  async (release, { folder, start }) => {
    await restoreRelease(folder, release);
    const server = await start(
      'stand-in',
      '--empty',
      '--database',
      folder,
      '--now',
      '2027-01-11T06:00:00Z',
    );

    const api = server.client((await server.signIn('sample-1')).token);
    const trips = async (when) => (await api.listTrips({ query: { when } })).items;
    expect(await trips('past')).toMatchObject([{ kind: 'ride', status: 'completed' }]);
    expect(await trips('upcoming')).toMatchObject([{ status: 'confirmed', priceCash: 40 }]);
  },
);

test("a newer release's data is refused", async ({ folder }) => {
  const withOneMoreMigration = (text) => text.replace(']}', ',9999999999999]}');
  await expect(restoreRelease(folder, '0.1.0.txt', withOneMoreMigration)).rejects.toThrow(
    'newer release',
  );
});
