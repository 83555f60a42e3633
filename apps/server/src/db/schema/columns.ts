import type { Place } from '@dlt/domain/contract/values';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType, jsonb, numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export const ownId = () => uuid().primaryKey().defaultRandom();

export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Exact, with room for the currencies that have three decimals. */
export const money = () => numeric({ precision: 15, scale: 3, mode: 'number' });

export const place = () => jsonb().$type<Place>();

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (stored) => Buffer.from(stored),
});

/** `column in (…)` with literals, which a partial index needs both to be defined and to be used. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams();
}
