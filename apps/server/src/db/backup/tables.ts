import { sql } from 'drizzle-orm';
import type { Statements } from '../database';

export async function tableNames(db: Statements): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}
