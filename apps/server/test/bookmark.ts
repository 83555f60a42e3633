import { sql } from 'drizzle-orm';

const WRITABLE_COLUMNS = sql`
  select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER'
  group by 1`;

/** Answers with a function that puts the town's rows and clock back as they are now. */
export async function bookmark({ ctx: { db, clock } }) {
  const now = clock.now();
  const [deletes, inserts] = [[], []];
  for (const { name, columns } of (await db.execute(WRITABLE_COLUMNS)).rows) {
    const [table, list] = [sql.identifier(name), sql.raw(columns)];
    const { rows } = await db.execute(sql`select json_agg(t)::text as json from ${table} t`);
    deletes.push(sql`${table} as (delete from ${table})`);
    inserts.push(sql`${table} as (insert into ${table} (${list})
      select ${list} from json_populate_recordset(null::${table}, ${rows[0].json}))`);
  }
  return async () => {
    // Foreign keys are checked as a statement ends, so within one the tables need no order.
    for (const steps of [deletes, inserts]) {
      await db.execute(sql`with ${sql.join(steps, sql`, `)} select`);
    }
    clock.set(now);
  };
}
