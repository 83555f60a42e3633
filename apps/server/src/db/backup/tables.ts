import { sql } from 'drizzle-orm';
import type { Statements } from '../database';

/** Those that hold files come first. */
export async function tableNames(db: Statements): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select table_name as name
      from information_schema.tables natural join information_schema.columns
      where table_schema = 'public' and table_type = 'BASE TABLE'
      group by 1 order by bool_or(data_type = 'bytea') desc, 1`,
  );
  return rows.map(({ name }) => name);
}
