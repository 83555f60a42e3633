import { spanOf, type Span } from '@dlt/domain/spans';
import { and, gt, lt, type Column, type SQL } from 'drizzle-orm';

type Timed<Value> = Record<'startsAt' | 'endsAt', Value>;

export function spanOfRow({ startsAt, endsAt }: Timed<Date>): Span {
  return spanOf(startsAt, endsAt);
}

export function columnsOf({ start, end }: Span): Timed<Date> {
  return { startsAt: new Date(start), endsAt: new Date(end) };
}

export function overlapping(table: Timed<Column>, span: Span): SQL | undefined {
  const { startsAt, endsAt } = columnsOf(span);
  return and(gt(table.endsAt, startsAt), lt(table.startsAt, endsAt));
}

export type WithStartAndEnd<Row> = Row & { start: Date; end: Date };

/** A row under the names that the API gives its times. */
export function withStartAndEnd<Row extends Timed<Date>>(row: Row): WithStartAndEnd<Row> {
  return { ...row, start: row.startsAt, end: row.endsAt };
}
