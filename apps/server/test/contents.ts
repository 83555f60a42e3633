import { sql } from 'drizzle-orm';
import { tableNames } from '../src/db/backup/tables';

/** Every row of every table, in PostgreSQL's own text form. */
export async function contentsOf(db) {
  const contents = {};
  for (const name of await tableNames(db)) {
    const { rows } = await db.execute(sql`select t::text from ${sql.identifier(name)} t`);
    contents[name] = rows.map(({ t }) => t).sort();
  }
  return contents;
}
