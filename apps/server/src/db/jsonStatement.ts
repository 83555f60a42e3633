import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from './database';
import { prepared } from './prepared';
import { onlyRow } from './rows';

/** A row as JSON carries it. Instants are epoch milliseconds, which cost less than text at both ends. */
export type Json<Row> = {
  [Key in keyof Row]: Date extends Row[Key] ? Exclude<Row[Key], Date> | number : Row[Key];
};

export const epochMs = (instant: SQLWrapper): SQL<number> =>
  sql`round(date_part('epoch', ${instant}) * 1000)`;

export const fromEpochMs = (milliseconds: SQLWrapper): SQL<Date> =>
  sql`to_timestamp(${milliseconds}::float8 / 1000)`;

/**
 * A prepared statement that takes a batch as one JSON array and answers with another. Its text is
 * the same for any size of batch, and the driver decodes one value in place of thousands.
 */
export function jsonStatement<Item, Row>(
  name: string,
  statement: (items: SQL) => SQL,
): (db: Db, items: Item[]) => Promise<Row[]> {
  const query = prepared((db) => {
    const answer = db.$with('answer', {}).as(statement(sql`${sql.placeholder('items')}::json`));
    const rows = sql<Row[]>`coalesce(json_agg(answer), '[]')`;
    return db
      .with(answer)
      .select({ rows })
      .from(sql`answer`)
      .prepare(name);
  });

  return async (db, items) => {
    if (items.length === 0) return [];
    return onlyRow(await query(db).execute({ items: JSON.stringify(items) })).rows;
  };
}
