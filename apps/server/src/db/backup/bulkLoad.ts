import { sql } from 'drizzle-orm';
import type { Db } from '../database';

const CONSTRAINTS_AND_INDEXES = sql`
  select format('drop index %I', indexname) as drop, indexdef as add
  from pg_indexes
  where schemaname = 'public' and indexname not in (select conname from pg_constraint)
  union all
  select format('alter table %s drop constraint %I', conrelid::regclass, conname),
    format('alter table %s add constraint %I %s', conrelid::regclass, conname,
      pg_get_constraintdef(oid))
  from pg_constraint where contype in ('f', 'x') and connamespace = 'public'::regnamespace`;

/**
 * Sets foreign keys, exclusion constraints and indexes aside while `fill` runs. Tables can then
 * come in any order, and building each once is far faster than keeping it up row by row.
 */
export async function bulkLoad<Result>(db: Db, fill: () => Promise<Result>): Promise<Result> {
  const { rows } = await db.execute<Record<'drop' | 'add', string>>(CONSTRAINTS_AND_INDEXES);
  for (const { drop } of rows) await db.execute(drop);
  const result = await fill();
  for (const { add } of rows) await db.execute(add);
  return result;
}
