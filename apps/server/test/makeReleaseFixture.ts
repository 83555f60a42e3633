// Keeps a small database of this version, as an unzipped backup, for later versions to open.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import manifest from '../../../package.json' with { type: 'json' };
import { backUp } from '../src/db/backup/backUp';
import { openForServer } from '../src/db/open';
import { sampleRegion } from '../src/region/region';
import { signUp } from './accounts';
import { contentsOf } from './contents';
import { log } from './database';
import { withFolder } from './folder';
import { openTown } from './openTown';
import { busyScene } from './scene';

const fixture = fileURLToPath(new URL(`releases/${manifest.version}.txt`, import.meta.url));

const database = await openForServer('stand-in', undefined, log);
const town = await openTown({ db: database.db, region: await sampleRegion() });
await busyScene(town);
await (await signUp(town, 'Sample Newcomer', '07700 900123')).api.markRead({ body: {} });
await town.app.close();

for (const [table, rows] of Object.entries(await contentsOf(database.db))) {
  if (rows.length === 0) throw new Error(`${table} is empty. Give it a row in test/scene.ts.`);
}
await withFolder(async (folder) => {
  const file = join(folder, 'backup');
  await database.onOneConnection((db) => backUp(db, file));
  await writeFile(fixture, gunzipSync(await readFile(file)));
});
await database.close();
console.log(`Wrote ${fixture}`);
