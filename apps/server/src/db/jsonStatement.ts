import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { onlyRow } from './rows';

/** A row as JSON carries it, with its instants as ISO strings. */
export type Json<Row> = {
  [Key in keyof Row]: Date extends Row[Key] ? Exclude<Row[Key], Date> | string : Row[Key];
};

/**
 * A prepared statement that takes a batch as one JSON array and answers with another. Its text is
 * the same for any size of batch, and the driver decodes one value in place of thousands.
 */
export function jsonStatement<Item, Row>(
  name: string,
  statement: (items: SQL) => SQL,
): (db: Db, items: Item[]) => Promise<Row[]> {
  function prepare(db: Db) {
    const answer = db
      .$with('answer', {})
      .as(statement(sql`${sql.placeholder('items')}::text::json`));
    const rows = sql<Row[]>`coalesce(json_agg(answer), '[]')`;
    return db
      .with(answer)
      .select({ rows })
      .from(sql`answer`)
      .prepare(name);
  }
  const prepared = new WeakMap<Db, ReturnType<typeof prepare>>();

  return async (db, items) => {
    if (items.length === 0) return [];
    const query = prepared.get(db) ?? prepare(db);
    prepared.set(db, query);
    return onlyRow(await query.execute({ items: JSON.stringify(items) })).rows;
  };
}
