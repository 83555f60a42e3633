import type { Page } from '@dlt/domain/contract/values';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { Refusal } from './refusal';

export const badCursor = (): Refusal =>
  new Refusal(
    400,
    'malformed',
    { en: 'That cursor is not from this list.', es: 'Ese cursor no es de esta lista.' },
    { field: 'cursor' },
  );

/** Cuts a page from rows that were fetched with `limit + 1`. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  cursorOf: (last: Row) => string,
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), cursor: last === undefined ? null : cursorOf(last) };
}

/** The cursor of a list that is ordered by an instant and then by id. */
export const timeCursor = (instant: Date, id: string): string => `${instant.getTime()}.${id}`;

/** The rows that follow a `timeCursor`, which an index finds however deep the page is. */
export function following(
  cursor: string | undefined,
  order: 'asc' | 'desc',
  instant: SQLWrapper,
  id: SQLWrapper,
): SQL | undefined {
  if (!cursor) return undefined;
  const [, time, lastId] =
    /^(\d{1,13})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/.exec(cursor) ?? [];
  if (!lastId) throw badCursor();
  const last = sql`(${new Date(Number(time)).toISOString()}::timestamptz, ${lastId}::uuid)`;
  return order === 'asc' ? sql`(${instant}, ${id}) > ${last}` : sql`(${instant}, ${id}) < ${last}`;
}

/** A list whose size a rule already limits. */
export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, cursor: null };
}
