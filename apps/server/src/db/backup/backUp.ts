import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { SetupError } from '../../runtime/setupError';
import type { Statements } from '../database';
import { appliedMigrations } from '../migrations';
import { FORMAT, type Header } from './format';
import { tableNames } from './tables';

const CHARACTERS_PER_FETCH = 250_000;

async function* dump(db: Statements): AsyncGenerator<string> {
  const header: Header = { format: FORMAT, migrations: await appliedMigrations(db) };
  yield `${JSON.stringify(header)}\n`;

  const everyTable = (await tableNames(db)).map(
    (name) =>
      sql`select ${name}::text as name, to_jsonb(t.*)::text as json from ${sql.identifier(name)} t`,
  );
  // One statement sees one moment, and a held cursor is read with no transaction left open.
  const cursor = sql.identifier(randomUUID());
  await db.execute(
    sql`declare ${cursor} no scroll cursor with hold for ${sql.join(everyTable, sql` union all `)}`,
  );
  try {
    // Photos come first, a few at a time, and the fetches grow as the rows get smaller.
    for (let count = 1; ;) {
      const { rows } = await db.execute<{ name: string; json: string }>(
        sql`fetch ${sql.raw(String(count))} from ${cursor}`,
      );
      if (rows.length === 0) return;
      const lines = rows.map(({ name, json }) => `${name}\t${json}\n`).join('');
      count = Math.ceil(count * Math.min(2, CHARACTERS_PER_FETCH / lines.length));
      yield lines;
    }
  } finally {
    await db.execute(sql`close ${cursor}`);
  }
}

/** The file appears only once it is whole. */
export async function backUp(db: Statements, file: string): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  const draft = `${file}.${process.pid}.partial`;
  const output = await open(draft, 'w', 0o600);
  try {
    await pipeline(
      dump(db),
      createGzip({ level: constants.Z_BEST_SPEED }),
      output.createWriteStream({ flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
